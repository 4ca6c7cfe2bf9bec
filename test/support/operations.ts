import {randomUUID} from 'node:crypto';
import {newTicketCode} from '@ropeline/core/ticketCodes';
import {friday} from './times';

// Door operations at Friday 23:00, unless `fields` says otherwise.

const operation = (kind, fields) => ({
  kind,
  localId: randomUUID(),
  at: friday('23:00'),
  ...fields,
});

export const admit = (ticket, fields?) =>
  operation('admit', {ticket: {id: ticket.id}, ...fields});
export const scan = (code, fields?) =>
  operation('admit', {ticket: {code}, question: true, ...fields});
export const arrive = (entry, count, fields?) =>
  operation('arrive', {
    source: 'guest_list',
    refId: entry.id,
    count,
    ...fields,
  });
export const seat = (reservation, count, fields?) =>
  arrive(reservation, count, {source: 'reservation', ...fields});
export const undo = (checkIn, fields?) =>
  operation('undo', {checkInId: checkIn.localId, ...fields});
export const tap = (gender, delta = 1, fields?) =>
  operation('count', {gender, delta, ...fields});
export const pass = (delta, fields?) => operation('pass', {delta, ...fields});
export const withdraw = ({localId, at}) => operation('withdraw', {localId, at});

export const cashCover = (men, women, amountCents, fields?) =>
  operation('cash_sale', {
    item: {kind: 'cover_ga', men, women},
    amountCents,
    ...fields,
  });

export const walkUp = (ticketType, quantity = 1, fields?) =>
  operation('cash_sale', {
    item: {kind: 'walkup_ticket', ticketTypeId: ticketType.id, quantity},
    amountCents: ticketType.priceCents * quantity,
    tickets: Array.from({length: quantity}, () => ({
      id: randomUUID(),
      code: newTicketCode(),
    })),
    ...fields,
  });

/** Uploads operations as a member, and gives their results. */
export const send = async (staff, ...operations) =>
  (await staff.post('/sync', {cursor: null, operations})).results;
