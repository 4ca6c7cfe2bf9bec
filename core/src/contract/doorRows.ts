import {z} from 'zod';
import {
  audience,
  checkInSource,
  eventStatus,
  gender,
  paymentMethod,
  promotionKind,
  reservationStatus,
  saleKind,
  saleStatus,
  ticketStatus,
} from './enums';

const text = z.string();
const optionalText = text.nullable();
const number = z.int();
const yesOrNo = z.boolean();

const row = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.array(z.object({id: text, ...shape}));
const person = {
  name: text,
  phone: optionalText,
  searchText: text,
  customerId: optionalText,
};
const happening = {night: text, memberId: text, at: text};
const coverPrices = {priceMenCents: number, priceWomenCents: number};

/** These reach a phone row by row. */
export const largeSets = z.object({
  tickets: row({
    ...person,
    eventId: text,
    ticketTypeId: optionalText,
    importedType: optionalText,
    codeHash: text,
    status: ticketStatus,
  }),
  entries: row({
    ...person,
    night: optionalText,
    partySize: number,
    promoterMemberId: optionalText,
    comp: yesOrNo,
    compUntil: optionalText,
    note: text,
    removed: yesOrNo,
  }),
  checkIns: row({
    ...happening,
    source: checkInSource,
    refId: optionalText,
    customerId: optionalText,
    gender: gender.nullable(),
    claimed: number,
    count: number,
    undone: yesOrNo,
    undoneBy: optionalText,
  }),
  passages: row({...happening, delta: number}),
  paidHeads: row({night: text, entryId: optionalText, heads: number}).describe(
    "Every door's covers, without their money.",
  ),
  sales: row({
    ...coverPrices,
    night: text,
    kind: saleKind,
    heads: number,
    men: number,
    women: number,
    discountCents: number,
    amountCents: number,
    promotionId: optionalText,
    method: paymentMethod,
    status: saleStatus,
    memberId: text,
    eventId: optionalText,
    ticketTypeId: optionalText,
    entryId: optionalText,
    customerId: optionalText,
    replacesSaleId: optionalText,
    createdAt: text,
    ticketCodes: z.array(text),
  }).describe("The member's own."),
});

/** These reach a phone whole, whenever one of their rows changes. */
const smallSets = z.object({
  events: row({
    name: text,
    night: text,
    startsAt: text,
    endsAt: text,
    status: eventStatus,
  }),
  ticketTypes: row({
    eventId: text,
    name: text,
    position: number,
    priceCents: number,
    remaining: number,
    saleStart: optionalText,
    saleEnd: optionalText,
  }),
  reservations: row({
    ...person,
    night: text,
    time: text,
    partySize: number,
    tableId: optionalText,
    serverMemberId: optionalText,
    minSpendCents: number,
    depositCents: number,
    status: reservationStatus,
    seatedFrom: z.enum(['booked', 'confirmed']).nullable(),
    note: text,
  }),
  tables: row({label: text, section: text}),
  schedules: row({
    ...coverPrices,
    daysOfWeek: z.array(number),
    specificDate: optionalText,
    fromTime: text,
    toTime: text,
    appliesTo: audience,
  }),
  promotions: row({
    name: text,
    kind: promotionKind,
    value: number,
    validFrom: text,
    validTo: text,
    maxUses: number.nullable(),
    uses: number,
    retired: yesOrNo,
  }),
  members: row({displayName: text}),
  marks: row({
    kind: z.enum(['banned', 'vip']),
    reason: text,
    lastNight: optionalText,
  }).describe("By the customer's id."),
});

export const doorSets = largeSets.extend(smallSets.shape);

export type DoorSets = z.infer<typeof doorSets>;
export type SetName = keyof DoorSets;
export type RowOf<Name extends SetName> = DoorSets[Name][number];

export const LARGE_SETS = largeSets.keyof().options;
export const SMALL_SETS = smallSets.keyof().options;
export type LargeSet = (typeof LARGE_SETS)[number];

export type DoorTicket = RowOf<'tickets'>;
export type DoorEntry = RowOf<'entries'>;
export type DoorReservation = RowOf<'reservations'>;
export type DoorEvent = RowOf<'events'>;
export type DoorSale = RowOf<'sales'>;
export type CheckIn = RowOf<'checkIns'>;
