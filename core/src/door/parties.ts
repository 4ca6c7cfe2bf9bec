import {sumBy} from 'es-toolkit';
import {isActiveReservation, isFreeAt, isListedOn} from '../arrivals';
import type {
  DoorEntry,
  DoorReservation,
  DoorTicket,
} from '../contract/doorRows';
import {minutesIntoNight, nightOf, type Instant} from '../nights';
import {matchesSearch, searchTerms} from '../search';
import type {Book} from './Book';
import {checkInsOf, isUndoable} from './checkIns';
import {coverInForce} from './offers';
import {admittingEvents} from './verdicts';

/** Anyone who can be found at the door and swiped in. */
export type Party =
  | {source: 'ticket'; row: DoorTicket}
  | {source: 'guest_list'; row: DoorEntry}
  | {source: 'reservation'; row: DoorReservation};

const MAX_SEARCH_RESULTS = 50;

const byName = ({row: a}: Party, {row: b}: Party) =>
  (a.searchText === b.searchText ? a.id < b.id : a.searchText < b.searchText)
    ? -1
    : 1;

export const listedParties = (book: Book, night: string): Party[] =>
  book.entries
    .all()
    .filter(entry => isListedOn(entry, night))
    .map(row => ({source: 'guest_list', row}) as const)
    .sort(byName);

export const reservedParties = (book: Book, night: string): Party[] => {
  const minuteOf = ({time}: DoorReservation) =>
    minutesIntoNight(time, book.venue.nightCutoff);
  return book.reservations
    .all()
    .filter(reservation => reservation.night === night)
    .map(row => ({source: 'reservation', row}) as const)
    .sort((a, b) => minuteOf(a.row) - minuteOf(b.row) || byName(a, b));
};

/** One search across reservations, the guest list and tickets, in that order. */
export const searchParties = (
  book: Book,
  query: string,
  at: Instant,
): Party[] => {
  const terms = searchTerms(query);
  if (terms.length === 0) return [];
  const night = nightOf(at, book.venue);
  const eventIds = admittingEvents(book, at).map(event => event.id);

  const firstMatches = <Row extends Party['row']>(
    rows: Iterable<Row>,
    isForNow: (row: Row) => boolean,
  ) => {
    const matches: Row[] = [];
    for (const row of rows) {
      if (matchesSearch(row.searchText, terms) && isForNow(row))
        matches.push(row);
      if (matches.length === MAX_SEARCH_RESULTS) break;
    }
    return matches;
  };

  const groups: Party[][] = [
    firstMatches(book.reservations.values(), row => row.night === night).map(
      row => ({source: 'reservation', row}),
    ),
    firstMatches(book.entryIndex.candidates(terms), row =>
      isListedOn(row, night),
    ).map(row => ({source: 'guest_list', row})),
    firstMatches(book.ticketIndex.candidates(terms), row =>
      eventIds.includes(row.eventId),
    ).map(row => ({source: 'ticket', row})),
  ];
  return groups.flatMap(group => group.sort(byName));
};

export const markOf = (
  book: Book,
  customerId: string | null,
  night: string,
) => {
  const mark = book.marks.get(customerId);
  return mark && (mark.lastNight === null || night <= mark.lastNight)
    ? mark
    : undefined;
};

const costsCover = (book: Book, at: Instant) => {
  const cover = coverInForce(book, 'guest_list', at);
  return cover !== undefined && cover.priceMenCents + cover.priceWomenCents > 0;
};

/** Heads that came in under a cover and outside their comp, and are not yet paid for. */
export const headsDue = (book: Book, entry: DoorEntry, night: string) => {
  const paying = checkInsOf(book, {
    source: 'guest_list',
    refId: entry.id,
    night,
  }).filter(({at}) => costsCover(book, at) && !isFreeAt(entry, at, book.venue));
  const paid = book.paidHeads
    .inGroup(entry.id)
    .filter(cover => cover.night === night);
  return Math.max(
    0,
    sumBy(paying, ({count}) => count) - sumBy(paid, ({heads}) => heads),
  );
};

const isExpected = ({source, row}: Party, night: string) => {
  if (source === 'ticket') return row.status === 'valid';
  if (source === 'guest_list') return isListedOn(row, night);
  return row.night === night && isActiveReservation(row.status);
};

/** What a party's row shows, and what a swipe on it would do. */
export const partyState = (book: Book, party: Party, at: Instant) => {
  const night = nightOf(at, book.venue);
  const checkIns = checkInsOf(book, {
    source: party.source,
    refId: party.row.id,
    night,
  });
  const size = party.source === 'ticket' ? 1 : party.row.partySize;
  const arrived = sumBy(checkIns, ({count}) => count);
  const latest = checkIns[checkIns.length - 1];
  return {
    size,
    arrived,
    awaited: isExpected(party, night) ? Math.max(0, size - arrived) : 0,
    headsDue:
      party.source === 'guest_list' ? headsDue(book, party.row, night) : 0,
    lastArrivalAt: latest?.at ?? null,
    undoableId: latest && isUndoable(latest, at) ? latest.id : null,
    mark: markOf(book, party.row.customerId, night),
  };
};
