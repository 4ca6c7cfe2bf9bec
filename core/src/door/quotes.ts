import {chargeFor, promotionRefusal} from '../charges';
import type {DoorSale} from '../contract/doorRows';
import type {Refusal, SaleItem} from '../contract/operations';
import {coverAt} from '../covers';
import {nightOf, type Instant} from '../nights';
import {saleStateOf} from '../ticketSales';
import type {Book, Happening} from './Book';

export type SaleRequest = {
  item: SaleItem;
  promotionId?: string | null;
  replaces?: string | null;
};

const nothing = {
  men: 0,
  women: 0,
  priceMenCents: 0,
  priceWomenCents: 0,
  eventId: null,
  ticketTypeId: null,
  entryId: null,
  customerId: null,
};

const quoteCover = (
  book: Book,
  item: Exclude<SaleItem, {kind: 'walkup_ticket'}>,
  at: Instant,
) => {
  const entry =
    item.kind === 'cover_guest_list' ? book.entries.get(item.entryId) : null;
  if (entry === undefined) return null;
  const {men, women} = item;
  const schedule = coverAt(
    book.schedules.all(),
    entry ? 'guest_list' : 'ga',
    at,
    book.venue,
  );
  const {priceMenCents, priceWomenCents} = schedule ?? nothing;
  return {
    figures: {
      ...nothing,
      heads: men + women,
      men,
      women,
      priceMenCents,
      priceWomenCents,
      entryId: entry?.id ?? null,
      customerId: entry?.customerId ?? null,
    },
    groups: [
      {count: men, priceCents: priceMenCents},
      {count: women, priceCents: priceWomenCents},
    ],
    isPriced: schedule !== undefined,
    stockRefusal: null,
  };
};

const quoteWalkUp = (
  book: Book,
  {ticketTypeId, quantity}: Extract<SaleItem, {kind: 'walkup_ticket'}>,
  at: Instant,
  replaced?: DoorSale,
) => {
  const type = book.ticketTypes.get(ticketTypeId);
  const event = book.events.get(type?.eventId);
  if (!type || !event) return null;
  const remaining =
    type.remaining + (replaced?.ticketTypeId === type.id ? replaced.heads : 0);
  let stockRefusal: Refusal | null = remaining < quantity ? 'sold_out' : null;
  if (
    saleStateOf(event, type, at) !== 'on_sale' ||
    event.night > nightOf(at, book.venue)
  )
    stockRefusal = 'not_on_sale';
  return {
    figures: {...nothing, heads: quantity, eventId: event.id, ticketTypeId},
    groups: [{count: quantity, priceCents: type.priceCents}],
    isPriced: true,
    stockRefusal,
  };
};

/** What a sale costs now and what speaks against it. Null when it names an unknown row. */
export const quoteSale = (
  book: Book,
  {item, promotionId, replaces}: SaleRequest,
  at: Instant,
) => {
  // The card Sale that this one replaces gives back what it had reserved.
  const card = book.sales.get(replaces);
  const isStanding = card?.status === 'pending' || card?.status === 'paid';
  const replaced = isStanding && card.method === 'card' ? card : undefined;

  const quoted =
    item.kind === 'walkup_ticket'
      ? quoteWalkUp(book, item, at, replaced)
      : quoteCover(book, item, at);
  const promotion = book.promotions.get(promotionId);
  if (!quoted || (promotionId && !promotion)) return null;

  const returnedUses = Number(
    replaced !== undefined && replaced.promotionId === promotionId,
  );
  return {
    figures: {
      ...quoted.figures,
      ...chargeFor(quoted.groups, promotion),
      kind: item.kind,
      promotionId: promotion?.id ?? null,
    },
    /** False when no cover is set. */
    isPriced: quoted.isPriced,
    stockRefusal: quoted.stockRefusal,
    promotionRefusal: promotion
      ? promotionRefusal(
          {...promotion, uses: promotion.uses - returnedUses},
          nightOf(at, book.venue),
        )
      : null,
  } as const;
};

type Quote = NonNullable<ReturnType<typeof quoteSale>>;

/** Why money should not be taken for this amount, if there is a reason. */
export const quoteRefusal = (
  quote: Quote | null,
  amountCents: number,
): Refusal | undefined => {
  if (!quote) return 'not_found';
  return (
    quote.stockRefusal ??
    quote.promotionRefusal ??
    (quote.figures.amountCents === amountCents ? undefined : 'price_changed')
  );
};

export const saleFrom = (
  quote: Quote,
  {id, night, memberId, at}: Happening,
  payment: Pick<DoorSale, 'method' | 'status'>,
): DoorSale => ({
  ...quote.figures,
  ...payment,
  id,
  night,
  memberId,
  createdAt: at,
  replacesSaleId: null,
  ticketCodes: [],
});
