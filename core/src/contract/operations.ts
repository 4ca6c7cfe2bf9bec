import {z} from 'zod';
import {MAX_CODE_LENGTH, OWN_CODE} from '../ticketCodes';
import {gender} from './enums';
import {
  amount,
  id,
  instant,
  MAX_PARTY_SIZE,
  partySize,
  wholeNumber,
} from './fields';

export const MAX_WALK_UP_TICKETS = 20;

const heads = wholeNumber(0, MAX_PARTY_SIZE);
const cover = {men: heads, women: heads};

/** What a door sells, for cash or by card. */
export const saleItem = z
  .discriminatedUnion('kind', [
    z.object({kind: z.literal('cover_ga'), ...cover}),
    z.object({kind: z.literal('cover_guest_list'), entryId: id, ...cover}),
    z.object({
      kind: z.literal('walkup_ticket'),
      ticketTypeId: id,
      quantity: wholeNumber(1, MAX_WALK_UP_TICKETS),
    }),
  ])
  .refine(
    item => item.kind === 'walkup_ticket' || item.men + item.women > 0,
    'tooSmall',
  );
export type SaleItem = z.infer<typeof saleItem>;

const of = <const Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) =>
  z.object({
    kind: z.literal(kind),
    localId: id,
    at: instant,
    question: z
      .boolean()
      .optional()
      .describe(
        'Asks first: a refusal changes nothing, and leaves the localId unspent.',
      ),
    ...shape,
  });

const step = z.literal([1, -1]);

export const operation = z.discriminatedUnion('kind', [
  of('admit', {
    ticket: z.union([
      z.object({id}),
      z.object({code: z.string().max(MAX_CODE_LENGTH)}),
    ]),
    eventIds: z
      .array(id)
      .max(100)
      .optional()
      .describe(
        "The events that this door admits. Left out, all of tonight's.",
      ),
  }),
  of('arrive', {
    source: z.enum(['guest_list', 'reservation']),
    refId: id,
    count: partySize,
  }),
  of('undo', {
    checkInId: id.describe('The localId of the admission or arrival.'),
  }),
  of('count', {gender, delta: step}),
  of('pass', {delta: step.describe('Out is -1, and Back in is 1.')}),
  of('cash_sale', {
    item: saleItem,
    promotionId: id.nullish(),
    amountCents: amount.describe('The cash that was taken.'),
    replaces: id
      .nullish()
      .describe(
        'The first card for this charge whose result never came. The server cancels or refunds it, and any card that names it.',
      ),
    // What the phone showed and printed. Left out, the server's own prices.
    priceMenCents: amount.optional(),
    priceWomenCents: amount.optional(),
    discountCents: amount.optional(),
    tickets: z
      .array(z.object({id, code: z.string().regex(OWN_CODE)}))
      .max(MAX_WALK_UP_TICKETS)
      .optional()
      .describe(
        'One for each walk-up, made by the phone so that it can print offline.',
      ),
  }).refine(({item, tickets = []}) => {
    const quantity = item.kind === 'walkup_ticket' ? item.quantity : 0;
    return (
      tickets.length === quantity &&
      new Set(tickets.map(ticket => ticket.id)).size === quantity
    );
  }),
  of('withdraw', {}).describe(
    'The door did not do what it had asked under this localId.',
  ),
]);

export type Operation = z.infer<typeof operation>;
export type OperationOf<Kind extends Operation['kind']> = Extract<
  Operation,
  {kind: Kind}
>;

export const refusal = z.enum([
  'malformed',
  'forbidden',
  'not_found',
  'unknown_code',
  'already_used',
  'refunded',
  'void',
  'wrong_event',
  'event_cancelled',
  'event_ended',
  'sold_out',
  'not_on_sale',
  'promotion_not_valid',
  'promotion_used_up',
  'price_changed',
  'undo_too_late',
]);
export type Refusal = z.infer<typeof refusal>;
