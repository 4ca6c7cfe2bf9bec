import {receiptNumber} from '@ropeline/core/charges';
import type {SaleQuery} from '@ropeline/core/contract/sales';
import {orderBy} from 'es-toolkit';
import {useTonight} from '../../store/clock';
import {useCan} from '../../store/hooks';
import {useBook} from '../../sync/useDoor';
import {useIsOffline} from '../Door/queue/useIsOffline';
import {fromCopy} from './shownSale';

/**
 * The member's Sales from the phone's copy, queued ones too. Null when the
 * server should be asked: for other people's Sales, or for another night.
 */
export const useOwnSales = ({night, search = '', ...filters}: SaleQuery) => {
  const book = useBook();
  const tonight = useTonight();
  const seesAll = useCan('sales.all');
  const online = !useIsOffline();
  if (!book || (online && (seesAll || night !== tonight))) return null;

  const sales = book.sales.all().filter(sale => sale.night === night);
  if (night !== tonight && sales.length === 0) return null;
  const matches = sales.filter(
    sale =>
      receiptNumber(sale.id).startsWith(search.toUpperCase()) &&
      (['kind', 'method', 'status', 'memberId'] as const).every(
        field => !filters[field] || filters[field] === sale[field],
      ),
  );
  return orderBy(matches, ['createdAt'], ['desc']).map(sale =>
    fromCopy(book, sale),
  );
};
