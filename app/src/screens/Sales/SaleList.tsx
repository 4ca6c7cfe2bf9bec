import {skipToken} from '@reduxjs/toolkit/query/react';
import type {Sale, SaleQuery} from '@ropeline/core/contract/sales';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSalesInfiniteQuery} from '../../api/sales';
import {List} from '../../components/List';
import {Notice} from '../../components/Notice';
import {PagedList} from '../../components/PagedList';
import {useCan} from '../../store/hooks';
import {SaleRow} from './SaleRow';
import {useOwnSales} from './useOwnSales';

type Props = {
  wanted: SaleQuery;
  selectedId?: string;
  empty: ReactElement;
  onOpen: (id: string) => void;
};

export const SaleList = ({wanted, selectedId, empty, onOpen}: Props) => {
  const {t} = useTranslation();
  const seesAll = useCan('sales.all');
  const own = useOwnSales(wanted);
  const query = useSalesInfiniteQuery(own ? skipToken : {query: wanted});
  const renderSale = (sale: Sale) => (
    <SaleRow sale={sale} selected={sale.id === selectedId} onOpen={onOpen} />
  );

  return own ? (
    <List
      items={own}
      keyOf={sale => sale.id}
      renderItem={renderSale}
      header={seesAll && <Notice tone="amber" message={t('sales.ownOnly')} />}
      empty={empty}
    />
  ) : (
    <PagedList query={query} renderItem={renderSale} empty={empty} />
  );
};
