import {receiptNumber} from '@ropeline/core/charges';
import type {DoorSale} from '@ropeline/core/contract/doorRows';
import {usePrinting} from '../../components/usePrinting';
import {saleReceipt} from '../../printing/receipts';
import {useVenue} from '../../store/hooks';
import {useDoor} from '../../sync/useDoor';
import {fromCopy, itemsOf, type ShownSale} from './shownSale';

/** Prints a Sale's receipt, offline too. It never throws, and toasts how it went. */
export const usePrintSale = () => {
  const venue = useVenue();
  const door = useDoor();
  const {print, printing} = usePrinting();

  const printSale = (given: DoorSale | ShownSale, {reprint = false} = {}) => {
    const sale =
      'tickets' in given ? given : fromCopy(door?.book() ?? null, given);
    const refunded = sale.status === 'refunded';
    const isBlocked = refunded || sale.refundStatus !== null;
    return print(
      saleReceipt({
        ...itemsOf(sale),
        venue,
        at: sale.createdAt,
        number: receiptNumber(sale.id),
        totalCents: sale.amountCents,
        method: sale.method,
        cashier: sale.memberName,
        ticketCodes: isBlocked ? [] : sale.tickets.map(ticket => ticket.code),
        reprint,
        refunded,
      }),
    );
  };

  return {printSale, printing};
};
