import type {CardSale, NewCardSale} from '@ropeline/core/contract/cardSales';
import type {DoorSale} from '@ropeline/core/contract/doorRows';
import {can} from '@ropeline/core/permissions';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {runPrepared} from '../db/prepared';
import {concludeCardSale, reserveCardSale} from '../door/cardSales';
import {rowsAsJson} from '../door/sets';
import {conflict, found, notFound} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {callOffCard, giveUpOnCard} from './abandonedCards';
import {readPaymentOptions} from './accounts';
import {newCharge} from './charges';
import {waitBriefly} from './pacing';
import type {GatewayStatus} from './payments';
import {settleCharge, settleChargeById, startCharge} from './settleCharge';

const READER_MINUTES = 3;

const FIND = `
  select ${rowsAsJson('sales', 'id = $2')} as sales,
    (select json_build_object('id', id, 'status', status)
      from charges where venue_id = $1 and sale_id = $2) as charge,
    exists(select from sales
      where venue_id = $1 and replaces_sale_id = $2 and member_id = $3) as is_replaced`;

type Found = {
  sales: DoorSale[];
  charge: {id: string; status: GatewayStatus} | null;
  isReplaced: boolean;
};

const lookUp = async (db: Db, {venue, member}: Actor, id: string) =>
  found((await runPrepared<Found>(db, FIND, [venue.id, id, member.id]))[0]);

const findCard = async (db: Db, actor: Actor, id: string) => {
  const {member} = actor;
  const {sales, charge} = await lookUp(db, actor, id);
  const [sale] = sales;
  if (
    sale?.method !== 'card' ||
    sale.kind === 'presale_ticket' ||
    (sale.memberId !== member.id && !can(member.role, 'sales.all'))
  )
    throw notFound();
  const mayBeCharged =
    sale.status === 'failed' && charge !== null && charge.status !== 'failed';
  return {sale: {...sale, mayBeCharged}, charge};
};

const resultOf = async (db: Db, actor: Actor, id: string): Promise<CardSale> =>
  (await findCard(db, actor, id)).sale;

/** The gateway account and reader to charge on, or null for the own terminal. */
const chooseReader = async (
  services: Services,
  venueId: string,
  readerId: string | null,
) => {
  const {gateway, ownTerminal} = await readPaymentOptions(services, venueId);
  if (readerId === null && ownTerminal) return null;
  if (readerId !== null && gateway?.readers.some(({id}) => id === readerId))
    return {accountId: gateway.accountId, readerId};
  throw conflict(
    'reader_off',
    'This card reader is no longer set up. Choose another, or take cash.',
  );
};

export const startCard = async (
  services: Services,
  actor: Actor,
  request: NewCardSale,
) => {
  const {venue, now} = actor;
  const id = request.localId;
  const unsent = await changeVenue(services, venue.id, async trx => {
    const {sales, isReplaced} = await lookUp(trx, actor, id);
    if (sales.length > 0) return null;
    if (isReplaced)
      throw conflict('replaced', 'This was already charged another way.');
    const reader = await chooseReader(
      {...services, db: trx},
      venue.id,
      request.readerId,
    );
    const {amountCents, kind} = await reserveCardSale(trx, actor, request);
    const charge =
      reader &&
      newCharge(
        {
          ...reader,
          venueId: venue.id,
          saleId: id,
          amountCents,
          currency: venue.currency,
          description: `${venue.name}: ${kind === 'walkup_ticket' ? 'tickets' : 'cover'}`,
        },
        now,
        READER_MINUTES,
      );
    if (charge) await trx.insertInto('charges').values(charge).execute();
    await trx
      .updateTable('sales')
      .set({
        paymentRef: charge?.id,
        staffConfirmed: !charge,
        replacesSaleId: request.replaces,
      })
      .where('venueId', '=', venue.id)
      .where('id', '=', id)
      .execute();
    return charge;
  });
  if (!unsent) return checkCard(services, actor, id);
  await waitBriefly(services, () => startCharge(services, unsent));
  return resultOf(services.db, actor, id);
};

export const checkCard = async (
  services: Services,
  actor: Actor,
  id: string,
) => {
  const {sale, charge} = await findCard(services.db, actor, id);
  if (sale.status !== 'pending' || !charge) return sale;
  await waitBriefly(services, () => settleChargeById(services, charge.id));
  return resultOf(services.db, actor, id);
};

/** Never answers pending, so that the door is free to charge again at once. */
export const cancelCard = async (
  services: Services,
  actor: Actor,
  id: string,
) => {
  const sale = await resultOf(services.db, actor, id);
  if (sale.status !== 'pending') return sale;
  const key = {venueId: actor.venue.id, id};
  const charge = await callOffCard(services.db, key);
  if (charge) await waitBriefly(services, () => settleCharge(services, charge));
  await giveUpOnCard(services, key);
  return resultOf(services.db, actor, id);
};

export const confirmTerminalCard = (
  services: Services,
  actor: Actor,
  id: string,
  approved: boolean,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {sale, charge} = await findCard(trx, actor, id);
    if (charge)
      throw conflict('gateway_decides', 'Only the gateway settles this card.');
    if (approved && sale.status === 'failed')
      throw conflict(
        'sale_closed',
        'This sale was closed meanwhile. Start it again and press Approved, without running the card again.',
      );
    await concludeCardSale(trx, actor, id, approved ? 'paid' : 'failed');
    return resultOf(trx, actor, id);
  });
