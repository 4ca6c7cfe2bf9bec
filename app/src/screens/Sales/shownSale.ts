import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {SaleDetail} from '@ropeline/core/contract/sales';
import type {Book} from '@ropeline/core/door/Book';
import {i18n} from '../../locales/i18n';
import {joinDetails} from '../../utils/format';

/** A Sale from the server, or from this phone's copy, which has no ticket ids. */
export type ShownSale = Omit<SaleDetail, 'tickets'> & {
  tickets: {id?: string; code: string}[];
};

export const fromCopy = (book: Book | null, sale: DoorSale): ShownSale => ({
  ...sale,
  localId: sale.id,
  promotionName: book?.promotions.get(sale.promotionId)?.name ?? null,
  memberName: book?.members.get(sale.memberId)?.displayName ?? null,
  eventName: book?.events.get(sale.eventId)?.name ?? null,
  typeName: book?.ticketTypes.get(sale.ticketTypeId)?.name ?? null,
  guestName: book?.entries.get(sale.entryId)?.name ?? null,
  tickets: sale.ticketCodes.map(code => ({code})),
  paymentRef: null,
  staffConfirmed: false,
  refundStatus: null,
  refundedAt: null,
  refundedByName: null,
  refundReason: null,
});

/** What a Sale's screen and its receipt both list. */
export const itemsOf = (sale: ShownSale) => {
  const {t} = i18n;
  const {heads, amountCents, discountCents} = sale;
  const line = (label: string, quantity: number, unitPriceCents: number) =>
    quantity > 0 ? [{label, quantity, unitPriceCents}] : [];
  return {
    lines: sale.eventId
      ? line(
          joinDetails(sale.eventName, sale.typeName) ||
            t(`sales.kinds.${sale.kind}`),
          heads,
          (amountCents + discountCents) / heads,
        )
      : [
          ...line(t('sales.lines.men'), sale.men, sale.priceMenCents),
          ...line(t('sales.lines.women'), sale.women, sale.priceWomenCents),
        ],
    promotion:
      discountCents > 0
        ? {name: sale.promotionName ?? t('sales.promotion'), discountCents}
        : null,
  };
};
