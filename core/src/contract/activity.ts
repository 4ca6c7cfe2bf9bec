import {z} from 'zod';
import {ROLES} from '../permissions';
import {checkInSource, promotionKind} from './enums';

const of = <const Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({kind: z.literal(kind), ...shape});

const text = z.string();
const number = z.int();
const role = z.enum(ROLES);
const change = z.enum(['added', 'changed', 'removed']);

/** The log can never be edited, so it holds no guest's details. */
export const activityDetail = z.discriminatedUnion('kind', [
  of('refund', {saleId: text, amountCents: number}),
  of('void', {ticketId: text, eventName: text}),
  of('comp_tickets', {eventName: text, count: number}),
  of('comp_guests', {night: text.nullable(), count: number}),
  of('undo', {source: checkInSource, count: number}),
  of('event_cancelled', {eventName: text}),
  of('ticket_price', {
    eventName: text,
    typeName: text,
    fromCents: number,
    toCents: number,
  }),
  of('cover', {
    change,
    fromTime: text,
    toTime: text,
    priceMenCents: number,
    priceWomenCents: number,
  }),
  of('promotion', {change, name: text, promotionKind, value: number}),
  of('promoter_rate', {
    memberName: text,
    perArrivalCents: number,
    perTicketCents: number,
  }),
  of('invite', {memberName: text, role}),
  of('role', {memberName: text, from: role, to: role}),
  of('access', {memberName: text, active: z.boolean()}),
  of('payment_account', {
    change: z.enum([
      'gateway_connected',
      'gateway_removed',
      'terminal_on',
      'terminal_off',
    ]),
  }),
  of('customer_erased', {}),
]);
export type ActivityDetail = z.infer<typeof activityDetail>;
