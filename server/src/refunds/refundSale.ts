import type {NewRefund, RefundResult} from '@ropeline/core/contract/refunds';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, found} from '../http/errors';
import {waitBriefly} from '../payments/pacing';
import type {Services} from '../services';
import {findMember} from '../staff/members';
import {changeVenue} from '../venues/lock';
import {beginRefunds} from './beginRefunds';
import {settleRefund} from './settleRefund';

const findSale = async (db: Db, venueId: string, id: string) =>
  found(
    await db
      .selectFrom('sales')
      .selectAll()
      .where('venueId', '=', venueId)
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export const refundSale = async (
  services: Services,
  {venue, member, now}: Actor,
  saleId: string,
  {reason, drawerMemberId}: NewRefund,
): Promise<RefundResult> => {
  const {db} = services;
  const drawer = await findMember(db, venue.id, drawerMemberId ?? member.id);
  await changeVenue(services, venue.id, async trx => {
    const sale = await findSale(trx, venue.id, saleId);
    if (sale.status === 'refunded' || sale.refundStatus === 'pending') return;
    if (sale.status !== 'paid')
      throw conflict('not_paid', 'Only a paid sale can be refunded.');
    await beginRefunds(trx, [sale], {
      venue,
      now,
      memberId: member.id,
      reason,
      drawerId: sale.method === 'cash' ? drawer.id : undefined,
    });
  });

  const refund = await db
    .selectFrom('refunds')
    .select('id')
    .where('venueId', '=', venue.id)
    .where('saleId', '=', saleId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (refund)
    await waitBriefly(services, () => settleRefund(services, refund.id));

  const {amountCents, refundStatus} = await findSale(db, venue.id, saleId);
  return {saleId, amountCents, status: refundStatus ?? 'refunded'};
};

export const refundTicket = async (
  services: Services,
  actor: Actor,
  ticketId: string,
  refund: NewRefund,
) => {
  const {saleId} = found(
    await services.db
      .selectFrom('tickets')
      .select('saleId')
      .where('venueId', '=', actor.venue.id)
      .where('id', '=', ticketId)
      .executeTakeFirst(),
  );
  if (!saleId)
    throw conflict(
      'not_sold_here',
      'This ticket was not sold here, so there is nothing to refund. Void it instead.',
    );
  return refundSale(services, actor, saleId, refund);
};
