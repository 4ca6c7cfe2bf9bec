import type {DoorSale} from '../contract/doorRows';
import type {OperationOf} from '../contract/operations';
import {searchTextOf} from '../search';
import {hashTicketCode} from '../ticketCodes';
import type {Book, Happening} from './Book';
import {checkIn, takeBack, type Outcome} from './checkIns';
import {quoteRefusal, quoteSale, saleFrom} from './quotes';

/** Moves the book's counters as the database's triggers will move its own. */
const countSale = (
  book: Book,
  {id, night, entryId, heads, promotionId, ticketTypeId}: DoorSale,
  sign: 1 | -1,
) => {
  const promotion = book.promotions.get(promotionId);
  if (promotion)
    book.promotions.change({...promotion, uses: promotion.uses + sign});
  const type = book.ticketTypes.get(ticketTypeId);
  if (type)
    book.ticketTypes.change({
      ...type,
      remaining: type.remaining - sign * heads,
    });
  if (!ticketTypeId)
    book.paidHeads.change({id, night, entryId, heads: sign > 0 ? heads : 0});
};

/** A walk-up ticket is checked in at once, under the ticket's own id. */
export const admitWalkUps = (
  book: Book,
  {eventId, ticketTypeId, night, memberId, createdAt}: DoorSale,
  tickets: {id: string; code: string}[],
) => {
  if (!eventId) return;
  for (const {id, code} of tickets) {
    book.tickets.change({
      id,
      eventId,
      ticketTypeId,
      importedType: null,
      codeHash: hashTicketCode(code),
      status: 'valid',
      name: '',
      phone: null,
      searchText: searchTextOf('', null),
      customerId: null,
    });
    checkIn(
      book,
      {id, night, memberId, at: createdAt},
      {source: 'ticket', refId: id, customerId: null, claimed: 1},
    );
  }
};

/** Cash that was taken is recorded and flagged, never repriced or dropped. */
export const takeCash = (
  book: Book,
  operation: OperationOf<'cash_sale'>,
  happening: Happening,
): Outcome => {
  const {amountCents, tickets = []} = operation;
  const quote = quoteSale(book, operation, happening.at);
  const refusal = quoteRefusal(quote, amountCents);
  if (!quote || (refusal && operation.question)) return refusal;
  if (tickets.some(({id}) => book.tickets.get(id) ?? book.checkIns.get(id)))
    return 'malformed';

  const {figures, stockRefusal, promotionRefusal} = quote;
  if (stockRefusal)
    book.flag('oversold', happening, figures.ticketTypeId, {
      reason: stockRefusal,
      amountCents,
    });
  if (promotionRefusal)
    book.flag('promotion_misused', happening, figures.promotionId, {
      reason: promotionRefusal,
      amountCents,
    });
  if (amountCents !== figures.amountCents) {
    book.flag(
      'price_mismatch',
      happening,
      figures.entryId ?? figures.ticketTypeId,
      {amountCents, expectedCents: figures.amountCents},
    );
  }

  const sale = {
    ...saleFrom(quote, happening, {method: 'cash', status: 'paid'}),
    amountCents,
    priceMenCents: operation.priceMenCents ?? figures.priceMenCents,
    priceWomenCents: operation.priceWomenCents ?? figures.priceWomenCents,
    discountCents: operation.discountCents ?? figures.discountCents,
    replacesSaleId: operation.replaces ?? null,
    ticketCodes: tickets.map(({code}) => code).sort(),
  };
  book.sales.change(sale);
  countSale(book, sale, 1);
  admitWalkUps(book, sale, tickets);
};

/** The server had agreed to a sale, and the door then took no cash. */
export const withdrawSale = (
  book: Book,
  sale: DoorSale,
  happening: Happening,
) => {
  book.sales.change({...sale, status: 'failed'});
  countSale(book, sale, -1);
  for (const ticket of sale.ticketCodes.flatMap(code =>
    book.tickets.inGroup(hashTicketCode(code)),
  )) {
    book.tickets.change({...ticket, status: 'void'});
    const admission = book.checkIns.get(ticket.id);
    if (admission && !admission.undone) takeBack(book, admission, null);
  }
  book.flag('sale_withdrawn', happening, sale.entryId ?? sale.ticketTypeId, {
    amountCents: sale.amountCents,
  });
};
