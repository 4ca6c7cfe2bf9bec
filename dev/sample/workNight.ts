import {randomUUID} from 'node:crypto';
import type {Operation, SaleItem} from '@ropeline/core/contract/operations';
import {applyOperation} from '@ropeline/core/door/applyOperation';
import {Book} from '@ropeline/core/door/Book';
import {
  headsDue,
  listedParties,
  reservedParties,
} from '@ropeline/core/door/parties';
import {quoteSale, saleFrom} from '@ropeline/core/door/quotes';
import {DAY_MS, instantInNight, MINUTE_MS} from '@ropeline/core/nights';
import {newTicketCode} from '@ropeline/core/ticketCodes';
import type {Actor} from '../../server/src/accounts/authorize';
import type {Db} from '../../server/src/db/database';
import {downloadCodes, downloadRows} from '../../server/src/door/download';
import {readChanges} from '../../server/src/door/readChanges';
import {writeBook} from '../../server/src/door/writeBook';
import type {SampleNight} from './planNight';

const RUSH_MS = 300 * MINUTE_MS;
const FLAGGED_MS = 8 * DAY_MS;

/** A sample night is small enough for one page of each set. */
const readNight = async (trx: Db, actor: Actor) => {
  const {changes, cursor} = await readChanges(trx, actor, null);
  const book = new Book(changes);
  for (const eventId of cursor.eventIds)
    book.tickets.load((await downloadCodes(trx, actor, eventId)).tickets);
  book.load({
    venue: actor.venue,
    ...(await downloadRows(trx, actor, 'entries')),
  });
  return book;
};

type Action<Each = Operation> = Each extends Operation
  ? Omit<Each, 'localId' | 'at'>
  : never;

const clearTables = (trx: Db, venueId: string, night: string) =>
  trx
    .updateTable('reservations')
    .set(row => ({
      status: row
        .case('status')
        .when('seated')
        .then('completed' as const)
        .else('no_show' as const)
        .end(),
    }))
    .where('venueId', '=', venueId)
    .where('night', '=', night)
    .execute();

/** Plays the night at the door, up to now, through the door's own rules. */
export const workNight = async (
  trx: Db,
  {venue, night, opensAt, closesAt, now, size, dice, someone}: SampleNight,
) => {
  const book = await readNight(trx, {
    venue,
    member: someone('owner'),
    now: opensAt,
  });
  const promotions = book.promotions.all();

  /** One guest's moment at the door, or none if they stay away or have yet to come. */
  const moment = (odds: number, share = dice.bell()) => {
    const time = new Date(opensAt.getTime() + share * RUSH_MS);
    if (!dice.chance(odds) || time > now) return null;
    const [at, member] = [time.toISOString(), someone('door')];
    return {
      act: (action: Action) =>
        applyOperation(book, {...action, localId: randomUUID(), at}, member),
      charge: (item: SaleItem, promotionId?: string) => {
        const quote = quoteSale(book, {item, promotionId}, at);
        const method = dice.oneOf(['cash', 'card'] as const);
        if (quote)
          book.sales.change(
            saleFrom(
              quote,
              {id: randomUUID(), night, at, memberId: member.id},
              {method, status: 'paid'},
            ),
          );
      },
    };
  };
  const shortlyAfter = (time: string) =>
    (instantInNight(night, time, venue).getTime() -
      opensAt.getTime() +
      dice.between(0, 75) * MINUTE_MS) /
    RUSH_MS;
  const split = (heads: number) => {
    const men = dice.between(0, heads);
    return {men, women: heads - men};
  };

  for (const {id, eventId} of book.tickets.all()) {
    if (book.events.get(eventId)?.night !== night) continue;
    moment(0.88)?.act({kind: 'admit', ticket: {id}});
  }

  for (const party of [
    ...listedParties(book, night),
    ...reservedParties(book, night),
  ]) {
    const arrival =
      party.source === 'reservation'
        ? moment(0.85, shortlyAfter(party.row.time))
        : moment(0.8);
    if (!arrival || party.source === 'ticket') continue;
    const {id, partySize} = party.row;
    arrival.act({
      kind: 'arrive',
      source: party.source,
      refId: id,
      count: dice.chance(0.7) ? partySize : dice.between(1, partySize),
    });
    const due =
      party.source === 'guest_list' ? headsDue(book, party.row, night) : 0;
    if (due > 0)
      arrival.charge({kind: 'cover_guest_list', entryId: id, ...split(due)});
  }

  for (let group = 0; group < size * 0.6; group++) {
    const arrival = moment(1);
    const heads = split(dice.between(1, 4));
    for (const gender of ['men', 'women'] as const) {
      for (let head = 0; head < heads[gender]; head++)
        arrival?.act({kind: 'count', gender, delta: 1});
    }
    arrival?.charge(
      {kind: 'cover_ga', ...heads},
      promotions.length > 0 && dice.chance(0.12)
        ? dice.oneOf(promotions).id
        : undefined,
    );
  }

  const general = book.ticketTypes
    .all()
    .find(
      ({eventId, name}) =>
        name === 'General' && book.events.get(eventId)?.night === night,
    );
  for (let guest = 0; general && guest < size * 0.12; guest++)
    moment(1)?.act({
      kind: 'cash_sale',
      item: {kind: 'walkup_ticket', ticketTypeId: general.id, quantity: 1},
      amountCents: general.priceCents,
      tickets: [{id: randomUUID(), code: newTicketCode()}],
    });

  for (let guest = 0; guest < size * 0.5; guest++)
    moment(1, dice.between(45, 110) / 100)?.act({kind: 'pass', delta: -1});

  // What offline doors get wrong now and then, so that the manager has flags to review.
  if (now.getTime() - opensAt.getTime() < FLAGGED_MS) {
    const used = book.tickets.all().find(({status}) => status === 'checked_in');
    if (used) moment(1)?.act({kind: 'admit', ticket: {id: used.id}});
    moment(0.5)?.act({
      kind: 'cash_sale',
      item: {kind: 'cover_ga', men: 2, women: 1},
      amountCents: 3500,
    });
  }

  await writeBook(trx, book);
  if (closesAt < now) await clearTables(trx, venue.id, night);
};
