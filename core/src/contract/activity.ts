import {z} from 'zod';
import {ROLES} from '../permissions';
import {checkInSource, promotionKind} from './enums';
import {after, page} from './fields';
import {route} from './route';

const of = <const Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({kind: z.literal(kind), ...shape});

const text = z.string();
const number = z.int();
const role = z.enum(ROLES);
const drawer = {memberName: text, night: text};

/** The log can never be edited, so it holds no guest's details. */
const activityDetail = z.discriminatedUnion('kind', [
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
    change: z.enum(['added', 'changed', 'removed']),
    daysOfWeek: z.array(number),
    specificDate: text.nullable(),
    fromTime: text,
    toTime: text,
    priceMenCents: number,
    priceWomenCents: number,
  }),
  of('promotion', {
    change: z.enum(['added', 'changed', 'retired', 'restored']),
    name: text,
    promotionKind,
    value: number,
  }),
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
  of('float', {...drawer, amountCents: number}),
  of('drop', {
    ...drawer,
    change: z.enum(['added', 'removed']),
    amountCents: number,
  }),
  of('close_out', {...drawer, differenceCents: number}),
]);
export type ActivityDetail = z.infer<typeof activityDetail>;

export const activityGroup = z.enum([
  'refunds',
  'comps',
  'undos',
  'cash',
  'prices',
  'staff',
  'venue',
]);
export type ActivityGroup = z.infer<typeof activityGroup>;

export const GROUP_OF_ACTIVITY: Record<ActivityDetail['kind'], ActivityGroup> =
  {
    refund: 'refunds',
    void: 'refunds',
    event_cancelled: 'refunds',
    comp_tickets: 'comps',
    comp_guests: 'comps',
    undo: 'undos',
    float: 'cash',
    drop: 'cash',
    close_out: 'cash',
    ticket_price: 'prices',
    cover: 'prices',
    promotion: 'prices',
    promoter_rate: 'prices',
    invite: 'staff',
    role: 'staff',
    access: 'staff',
    payment_account: 'venue',
    customer_erased: 'venue',
  };

const activity = z.object({
  id: text,
  at: text,
  memberName: text.nullable().describe('Null when the server acted by itself.'),
  detail: activityDetail,
});
export type Activity = z.infer<typeof activity>;

export const activityRoutes = {
  list: route({
    method: 'GET',
    path: '/activity',
    summary: 'List who changed money, prices or access, newest first',
    access: 'reports.read',
    query: z.object({group: activityGroup.optional(), after}),
    response: page(activity),
  }),
};
