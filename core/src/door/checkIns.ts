import {sortBy, sumBy} from 'es-toolkit';
import {isActiveReservation, isListedOn} from '../arrivals';
import type {CheckIn} from '../contract/doorRows';
import type {OperationOf, Refusal} from '../contract/operations';
import {MINUTE_MS, toMillis, type Instant} from '../nights';
import {admits} from '../soldTickets';
import type {Book, Happening} from './Book';
import {judgeScan, standingScan} from './verdicts';

const UNDO_WINDOW_MS = 10 * MINUTE_MS;

export type Outcome = Refusal | undefined;

/** A ticket, a list entry on one night, or a reservation. */
export type PartyKey = Pick<CheckIn, 'source' | 'refId' | 'night'>;

export const checkInsOf = (book: Book, {source, refId, night}: PartyKey) =>
  sortBy(
    book.checkIns
      .inGroup(refId ?? '')
      .filter(
        checkIn =>
          !checkIn.undone &&
          (source !== 'guest_list' || checkIn.night === night),
      ),
    ['at', 'id'],
  );

export const isUndoable = (checkIn: CheckIn, at: Instant) =>
  toMillis(at) - toMillis(checkIn.at) <= UNDO_WINDOW_MS;

const findParty = (book: Book, {source, refId}: Omit<PartyKey, 'night'>) =>
  source === 'guest_list'
    ? book.entries.get(refId)
    : book.reservations.get(refId);

const followStatus = (book: Book, {source, refId}: PartyKey, isIn: boolean) => {
  const ticket = source === 'ticket' && book.tickets.get(refId);
  if (ticket) {
    book.tickets.change(
      admits(ticket)
        ? {...ticket, status: isIn ? 'checked_in' : 'valid'}
        : ticket,
    );
  }

  const reservation = source === 'reservation' && book.reservations.get(refId);
  if (!reservation) return;
  const {status, seatedFrom} = reservation;
  if (isIn && (status === 'booked' || status === 'confirmed')) {
    book.reservations.change({
      ...reservation,
      status: 'seated',
      seatedFrom: status,
    });
  } else if (!isIn && status === 'seated') {
    book.reservations.change({
      ...reservation,
      status: seatedFrom ?? 'booked',
      seatedFrom: null,
    });
  }
};

/**
 * Shares a party's places among its check-ins, earliest first, so the result is
 * the same in whatever order they sync. Returns those that were left short.
 */
export const recount = (book: Book, key: PartyKey) => {
  const checkIns = checkInsOf(book, key);
  const size =
    key.source === 'ticket' ? 1 : (findParty(book, key)?.partySize ?? Infinity);
  // An all-time party may have been made smaller since that night.
  let places = Math.max(
    size,
    sumBy(checkIns, ({count}) => count),
  );
  const short = checkIns.filter(checkIn => {
    const count = Math.min(checkIn.claimed, places);
    places -= count;
    if (count !== checkIn.count) book.checkIns.change({...checkIn, count});
    return count < checkIn.claimed;
  });
  followStatus(book, key, checkIns.length > 0);
  return short;
};

const blank = {
  refId: null,
  customerId: null,
  gender: null,
  count: 0,
  undone: false,
  undoneBy: null,
};

export const checkIn = (
  book: Book,
  happening: Happening,
  party: Pick<CheckIn, 'source' | 'refId' | 'customerId' | 'claimed'>,
) => {
  const row = {...blank, ...happening, ...party};
  book.checkIns.change(row);
  return recount(book, row);
};

export const takeBack = (book: Book, row: CheckIn, undoneBy: string | null) => {
  book.checkIns.change({...row, count: 0, undone: true, undoneBy});
  recount(book, row);
};

export const admit = (
  book: Book,
  operation: OperationOf<'admit'>,
  happening: Happening,
): Outcome => {
  const {ticket, reason} = judgeScan(book, operation);
  if (!ticket || (reason && operation.question)) return reason;

  if (reason && reason !== 'already_used')
    book.flag('invalid_ticket', happening, ticket.id, {reason});
  const duplicates = checkIn(book, happening, {
    source: 'ticket',
    refId: ticket.id,
    customerId: ticket.customerId,
    claimed: 1,
  });
  const first = standingScan(book, ticket.id);
  for (const duplicate of duplicates) {
    book.flag('duplicate_scan', duplicate, ticket.id, {
      firstAt: first?.at,
      firstMemberId: first?.memberId,
    });
  }
};

export const arrive = (
  book: Book,
  {source, refId, count}: OperationOf<'arrive'>,
  happening: Happening,
): Outcome => {
  const party = findParty(book, {source, refId});
  if (!party) return 'not_found';

  const isActive =
    'status' in party ? isActiveReservation(party.status) : !party.removed;
  if (!isActive || !isListedOn(party, happening.night))
    book.flag('party_not_expected', happening, refId, {claimed: count});

  const short = checkIn(book, happening, {
    source,
    refId,
    customerId: party.customerId,
    claimed: count,
  });
  for (const row of short) {
    book.flag('over_party_size', row, refId, {
      partySize: party.partySize,
      claimed: sumBy(checkInsOf(book, row), ({claimed}) => claimed),
    });
  }
};

export const undo = (
  book: Book,
  {checkInId}: OperationOf<'undo'>,
  {at, memberId}: Happening,
): Outcome => {
  const row = book.checkIns.get(checkInId);
  if (!row || row.source === 'ga') return 'not_found';
  if (row.undone) return;
  if (!isUndoable(row, at)) return 'undo_too_late';
  takeBack(book, row, memberId);
};

/** Two doors may both take back the last head, and the count still stops at 0. */
export const countHead = (
  book: Book,
  {gender, delta}: OperationOf<'count'>,
  happening: Happening,
): undefined => {
  const count = book.tally(happening.night)[gender] + delta < 0 ? 0 : delta;
  book.checkIns.change({
    ...blank,
    ...happening,
    source: 'ga',
    gender,
    claimed: delta,
    count,
  });
};
