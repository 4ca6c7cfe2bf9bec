import {DAY_MS, MINUTE_MS} from '@ropeline/core/nights';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {beginRefunds} from '../refunds/beginRefunds';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {readVenue} from '../venues/readVenue';
import {abandonCard, type SaleKey} from './abandonedCards';
import {sweep} from './pacing';

// Every later try at one charge names its first unanswered card. Of those
// tries, the cash stands, or else the last card.
const REPLACES = sql<boolean>`(
  card.id = later.replaces_sale_id
  or card.replaces_sale_id = later.replaces_sale_id
    and (later.method = 'cash' or later.created_at > card.created_at)
)`;

/** Card Sales that still stand, although the same member was paid again in their place. */
export const replacedCards = (db: Db) =>
  db
    .selectFrom('sales as later')
    .innerJoin('sales as card', join =>
      join
        .onRef('card.venueId', '=', 'later.venueId')
        .on(REPLACES)
        .onRef('card.memberId', '=', 'later.memberId'),
    )
    .selectAll('card')
    .where('later.replacesSaleId', 'is not', null)
    .whereRef('card.id', '<>', 'later.id')
    .where('later.status', 'in', ['paid', 'refunded'])
    .where('card.method', '=', 'card')
    .where('card.status', 'in', ['pending', 'paid'])
    .where('card.refundStatus', 'is', null);

/** The later Sale admitted the same people again, on tickets of its own. */
const takeBackWalkUps = async (trx: Db, {venueId, id}: SaleKey) => {
  const tickets = await trx
    .updateTable('tickets')
    .set({checkedInAt: null, checkedInBy: null})
    .where('venueId', '=', venueId)
    .where('saleId', '=', id)
    .returning('id')
    .execute();
  if (tickets.length === 0) return;
  await trx
    .updateTable('checkIns')
    .set({undone: true, count: 0})
    .where('venueId', '=', venueId)
    .where(
      'refId',
      'in',
      tickets.map(ticket => ticket.id),
    )
    .execute();
};

const undoReplacedCard = (services: Services, {venueId, id}: SaleKey) =>
  changeVenue(services, venueId, async trx => {
    const now = services.clock.now();
    const card = await replacedCards(trx)
      .where('card.venueId', '=', venueId)
      .where('card.id', '=', id)
      .executeTakeFirst();
    if (card?.status === 'pending') await abandonCard(trx, card, now);
    if (card?.status !== 'paid') return;
    await beginRefunds(trx, [card], {
      venue: await readVenue(trx, venueId),
      now,
      memberId: card.memberId,
      reason: 'Paid another way',
    });
    await takeBackWalkUps(trx, card);
  });

const replacedLately = ({db, clock}: Services) =>
  replacedCards(db)
    .where(
      'later.createdAt',
      '>',
      new Date(clock.now().getTime() - DAY_MS).toJSON(),
    )
    .execute();

export const sweepReplacedCards = (services: Services) => {
  const name = 'undoing a replaced card';
  sweep(services, name, replacedLately, undoReplacedCard);
  // Cash can sync days late, but all history is too much to read every second.
  sweep(
    services,
    name,
    ({db}) => replacedCards(db).execute(),
    undoReplacedCard,
    MINUTE_MS,
  );
};
