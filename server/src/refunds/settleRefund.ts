import {MINUTE_MS} from '@ropeline/core/nights';
import {sql, type Selectable} from 'kysely';
import type {Db, Tables} from '../db/database';
import {batched} from '../payments/batched';
import {accessGateway} from '../payments/gatewayAccess';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {readVenue} from '../venues/readVenue';
import {confirmRefunds} from './beginRefunds';

const RETRY_MS = 60 * MINUTE_MS;

/** Gives those that nobody had closed before. */
const closeRefunds = (trx: Db, ids: string[], status: 'paid' | 'failed') =>
  trx
    .updateTable('refunds')
    .set({status})
    .where('id', 'in', ids)
    .where('status', '=', 'pending')
    .returningAll()
    .execute();

const recordPaid = batched((services, venueId, ids: string[]) =>
  changeVenue(services, venueId, async trx => {
    const refunds = await closeRefunds(trx, ids, 'paid');
    await confirmRefunds(
      trx,
      refunds.flatMap(({saleId}) => saleId ?? []),
      {venue: await readVenue(trx, venueId), now: services.clock.now()},
    );
  }),
);

const isReplaced = sql<boolean>`exists (
  select from sales later where later.venue_id = sales.venue_id and later.id <> sales.id
    and later.replaces_sale_id in (sales.id, sales.replaces_sale_id))`;

/** A manager retries what they asked for. Money that bought nothing, or was paid twice, falls to us. */
const followUpFailure = async (
  trx: Db,
  {id, status, ...refund}: Selectable<Tables['refunds']>,
  now: Date,
) => {
  const leftToManager = await trx
    .updateTable('sales')
    .set({refundStatus: 'failed'})
    .where('venueId', '=', refund.venueId)
    .where('id', '=', refund.saleId)
    .where(({not}) => not(isReplaced))
    .returning('id')
    .executeTakeFirst();
  if (leftToManager) return;
  await trx
    .insertInto('refunds')
    .values({
      ...refund,
      createdAt: now,
      checkAt: new Date(now.getTime() + RETRY_MS),
    })
    .execute();
};

const recordFailed = batched((services, venueId, ids: string[]) =>
  changeVenue(services, venueId, async trx => {
    for (const refund of await closeRefunds(trx, ids, 'failed')) {
      services.log.warn({refundId: refund.id}, 'the gateway refused a refund');
      await followUpFailure(trx, refund, services.clock.now());
    }
  }),
);

/** Acts on the gateway's own answer. Safe to repeat, from any process. */
export const settleRefund = async (services: Services, id: string) => {
  const pending = await services.db
    .selectFrom('refunds as refund')
    .innerJoin('charges', 'charges.id', 'refund.chargeId')
    .select([
      'refund.id',
      'refund.chargeId',
      'refund.amountCents',
      'refund.currency',
      'refund.venueId',
      'charges.accountId',
    ])
    .where('refund.id', '=', id)
    .where('refund.status', '=', 'pending')
    .executeTakeFirst();
  if (!pending) return;

  const {venueId, accountId, ...request} = pending;
  const {gateway, credentials} = await accessGateway(services, pending);
  const {status, amountCents, currency} =
    (await gateway.getRefund(credentials, id)) ??
    (await gateway.putRefund(credentials, request));
  if (status === 'failed') await recordFailed(services, venueId, id);
  if (status !== 'paid') return;
  if (amountCents !== request.amountCents || currency !== request.currency)
    throw new Error(`The gateway confirmed another amount for refund ${id}`);
  await recordPaid(services, venueId, id);
};
