import type {MarkKind} from '@ropeline/core/contract/customers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomersInfiniteQuery} from '../../api/customers';
import {EmptyState} from '../../components/EmptyState';
import {ListDetail} from '../../components/ListDetail';
import {NoMatches} from '../../components/NoMatches';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Segments} from '../../components/Segments';
import {usePickedRow} from '../../navigation/usePickedRow';
import {useDebounced} from '../../utils/useDebounced';
import {useLayout} from '../../utils/useLayout';
import {CustomerDetail} from './CustomerDetail';
import {CustomerRow} from './CustomerRow';

export const CustomersScreen = () => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [mark, setMark] = useState<MarkKind>();
  const {pickedId, open} = usePickedRow('Customer');
  const search = useDebounced(typed.trim());
  const query = useCustomersInfiniteQuery({query: {search, mark}});

  const {split} = useLayout();
  const shownId = pickedId ?? query.data?.pages[0]?.items[0]?.id;

  const list = (
    <PagedList
      query={query}
      header={
        <>
          <SearchField
            label={t('common.searchPeople')}
            value={typed}
            onChange={setTyped}
          />
          <Segments
            label={t('common.show')}
            options={[
              {value: undefined, label: t('common.all')},
              {value: 'vip', label: t('customers.marks.vip')},
              {value: 'banned', label: t('customers.marks.banned')},
            ]}
            value={mark}
            onChange={setMark}
          />
        </>
      }
      renderItem={customer => (
        <CustomerRow
          customer={customer}
          selected={split && customer.id === shownId}
          onOpen={open}
        />
      )}
      empty={
        search ? (
          <NoMatches />
        ) : (
          <EmptyState
            picture="people"
            title={t(`customers.empty.${mark ?? 'all'}.title`)}
            message={t(`customers.empty.${mark ?? 'all'}.message`)}
          />
        )
      }
    />
  );
  const detail = shownId ? (
    <CustomerDetail key={shownId} id={shownId} />
  ) : (
    <EmptyState
      picture="list"
      title={t('customers.pick.title')}
      message={t('customers.pick.message')}
    />
  );

  return (
    <Screen title={t('customers.title')} width="full" scroll={false}>
      <ListDetail list={list} detail={detail} scroll={!shownId} />
    </Screen>
  );
};
