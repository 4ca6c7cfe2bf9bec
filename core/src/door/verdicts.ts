import type {ScannedTicket} from '../contract/door';
import type {DoorEvent, DoorTicket} from '../contract/doorRows';
import type {OperationOf, Refusal} from '../contract/operations';
import {hasEnded} from '../eventStates';
import {nightOf, toMillis, type Instant} from '../nights';
import {candidateHashes} from '../ticketCodes';
import type {Book} from './Book';

type Scan = Pick<OperationOf<'admit'>, 'ticket' | 'eventIds' | 'at'>;

/** Green has no reason, amber is `already_used`, and any other reason is red. */
export type Verdict = {reason?: Refusal; ticket?: ScannedTicket};

const eventRefusal = (
  book: Book,
  event: DoorEvent | undefined,
  at: Instant,
) => {
  if (!event || event.status === 'draft') return 'wrong_event';
  if (event.status === 'cancelled') return 'event_cancelled';
  if (hasEnded(event, at)) return 'event_ended';
  return event.night > nightOf(at, book.venue) ? 'wrong_event' : undefined;
};

/** The events whose tickets pass now: tonight's, and any that is still running. */
export const admittingEvents = (book: Book, at: Instant) =>
  book.events
    .all()
    .filter(event => !eventRefusal(book, event, at))
    .sort((a, b) => toMillis(a.startsAt) - toMillis(b.startsAt));

export const standingScan = (book: Book, ticketId: string) =>
  book.checkIns.inGroup(ticketId).find(checkIn => checkIn.count > 0);

const ticketRefusal = (
  book: Book,
  ticket: DoorTicket,
  {eventIds, at}: Scan,
): Refusal | undefined => {
  const refusal = eventRefusal(book, book.events.get(ticket.eventId), at);
  if (refusal) return refusal;
  if (ticket.status === 'refunded' || ticket.status === 'void')
    return ticket.status;
  if (eventIds && !eventIds.includes(ticket.eventId)) return 'wrong_event';
  return ticket.status === 'checked_in' || standingScan(book, ticket.id)
    ? 'already_used'
    : undefined;
};

export const describeTicket = (
  book: Book,
  ticket: DoorTicket,
): ScannedTicket => {
  const first = standingScan(book, ticket.id);
  return {
    id: ticket.id,
    name: ticket.name,
    typeName:
      book.ticketTypes.get(ticket.ticketTypeId)?.name ??
      ticket.importedType ??
      '',
    eventName: book.events.get(ticket.eventId)?.name ?? '',
    customerId: ticket.customerId,
    firstScan: first ? {at: first.at, memberId: first.memberId} : null,
  };
};

export const judgeScan = (book: Book, scan: Scan): Verdict => {
  const candidates =
    'id' in scan.ticket
      ? [book.tickets.get(scan.ticket.id)].filter(
          ticket => ticket !== undefined,
        )
      : candidateHashes(scan.ticket.code).flatMap(hash =>
          book.tickets.inGroup(hash),
        );
  const judged = candidates.map(ticket => ({
    ticket,
    reason: ticketRefusal(book, ticket, scan),
  }));
  // An imported barcode can belong to several events.
  const best =
    judged.find(({reason}) => !reason) ??
    judged.find(({reason}) => reason === 'already_used') ??
    judged[0];
  return best
    ? {reason: best.reason, ticket: describeTicket(book, best.ticket)}
    : {reason: 'unknown_code'};
};
