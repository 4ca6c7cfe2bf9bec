import type {DoorSets} from '@ropeline/core/contract/doorRows';
import type {Operation, Refusal} from '@ropeline/core/contract/operations';
import type {Venue} from '@ropeline/core/contract/venues';
import {Book} from '@ropeline/core/door/Book';
import type {SaleRequest} from '@ropeline/core/door/quotes';
import {nightOf} from '@ropeline/core/nights';
import {candidateHashes} from '@ropeline/core/ticketCodes';
import {compact, memoize, without} from 'es-toolkit';
import type {Db} from '../db/database';
import {runPrepared} from '../db/prepared';
import {lockStock} from '../events/stock';
import {found} from '../http/errors';
import {rowsAsJson} from './sets';

const NEEDS = [
  'localIds',
  'codeHashes',
  'refIds',
  'checkInIds',
  'saleIds',
  'promotionIds',
  'ticketTypeIds',
  'coverNights',
  'minusNights',
] as const;

/** The keys of the rows that a decision depends on. */
export type Needs = Partial<
  Record<(typeof NEEDS)[number], (string | null | undefined)[]>
>;

export const needsOfSale = (
  {item, promotionId, replaces}: SaleRequest,
  night: string,
): Needs => ({
  promotionIds: [promotionId],
  saleIds: [replaces],
  ...(item.kind === 'walkup_ticket'
    ? {ticketTypeIds: [item.ticketTypeId]}
    : {coverNights: [night]}),
  ...(item.kind === 'cover_guest_list' && {refIds: [item.entryId]}),
});

export const needsOf = (operation: Operation, venue: Venue): Needs => {
  switch (operation.kind) {
    case 'admit':
      return 'id' in operation.ticket
        ? {refIds: [operation.ticket.id]}
        : {codeHashes: candidateHashes(operation.ticket.code)};
    case 'arrive':
      return {refIds: [operation.refId]};
    case 'undo':
      return {checkInIds: [operation.checkInId]};
    case 'withdraw':
      return {checkInIds: [operation.localId], saleIds: [operation.localId]};
    case 'cash_sale':
      return needsOfSale(operation, nightOf(operation.at, venue));
    case 'count':
      return operation.delta < 0
        ? {minusNights: [nightOf(operation.at, venue)]}
        : {};
    case 'pass':
      return {};
  }
};

const inList = (column: string, list: string) =>
  `${column} = any((select ids from ${list})::uuid[])`;

// Ids are gathered by their own indexes, and only then held against the venue.
// The planner drops each part whose `others` is false, which saves setting it up.
const readStatement = memoize(
  (others: boolean) => `
  with refs as materialized (
    select $4::uuid[]
      || array(select id from tickets where code_hash = any($3))
      || array(select id from tickets where sale_id = any($6))
      || array(select ref_id from check_ins where venue_id = $1 and id = any($5)) as ids
  ), scanned as materialized (
    select event_id, ticket_type_id from tickets where venue_id = $1 and ${inList('id', 'refs')}
  ), type_ids as materialized (
    select $8::uuid[] || array(select distinct ticket_type_id from scanned) as ids
  ), event_ids as materialized (
    select array(select event_id from scanned union select event_id from ticket_types where id = any($8)) as ids
  )
  select
    (select coalesce(json_agg(json_build_object('localId', local_id, 'memberId', member_id,
      'question', question, 'refusal', refusal)), '[]')
      from operations where venue_id = $1 and local_id = any($2)) as seen,
    (select coalesce(json_agg(r), '[]') from (
      select night, sum(men) as men, sum(women) as women from door_totals
      where ${others} and venue_id = $1 and night = any($10) group by 1) r) as ga_counts,
    ${rowsAsJson('tickets', inList('id', 'refs'))} as tickets,
    ${rowsAsJson('entries', `${others} and ${inList('id', 'refs')}`)} as entries,
    ${rowsAsJson('reservations', `${others} and ${inList('id', 'refs')}`)} as reservations,
    ${rowsAsJson('checkIns', inList('ref_id', 'refs'))} as check_ins,
    ${rowsAsJson('events', inList('id', 'event_ids'))} as events,
    ${rowsAsJson('ticketTypes', inList('id', 'type_ids'))} as ticket_types,
    ${rowsAsJson('sales', `${others} and id = any($6)`)} as sales,
    ${rowsAsJson('promotions', `${others} and id = any($7)`)} as promotions,
    ${rowsAsJson('schedules', `${others} and cardinality($9::date[]) > 0 and (specific_date is null or specific_date = any($9))`)} as schedules`,
);

export type SeenOperation = {
  localId: string;
  memberId: string;
  question: boolean;
  refusal: Refusal | null;
};

type Read = DoorSets & {
  seen: SeenOperation[];
  gaCounts: {night: string; men: number; women: number}[];
};

/** Reads all that a batch needs in one statement. Call it under the venue lock. */
export const readBook = async (
  trx: Db,
  {venue, now}: {venue: Venue; now: Date},
  needs: Needs[],
) => {
  const keysOf = (need: keyof Needs) => [
    ...new Set(compact(needs.flatMap(each => each[need] ?? []))),
  ];
  const beyondScans = without(NEEDS, 'localIds', 'codeHashes').some(
    need => keysOf(need).length > 0,
  );
  const [row] = await runPrepared<Read>(trx, readStatement(beyondScans), [
    venue.id,
    ...NEEDS.map(keysOf),
  ]);
  const {seen, gaCounts, ...sets} = found(row);

  const book = new Book({...sets, venue});
  for (const {night, ...counts} of gaCounts)
    Object.assign(book.tally(night), counts);

  // Buyers' holds take no venue lock, so a walk-up must also lock its stock.
  const soldTypeIds = keysOf('ticketTypeIds');
  const stock =
    soldTypeIds.length > 0
      ? await lockStock(trx, venue.id, soldTypeIds, now)
      : [];
  for (const {id, unsold, held} of stock)
    book.ticketTypes.load([
      {...found(book.ticketTypes.get(id)), remaining: unsold - held},
    ]);

  return {book, seen};
};
