import {useTranslation} from 'react-i18next';
import {
  useCustomerHistoryInfiniteQuery,
  useCustomerQuery,
} from '../../api/customers';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {QueryView} from '../../components/QueryView';
import {SectionTitle} from '../../components/SectionTitle';
import {HistoryRow} from './HistoryRow';
import {Profile} from './Profile';

type Props = {id: string};

export const CustomerDetail = ({id}: Props) => {
  const {t} = useTranslation();
  const profile = useCustomerQuery({params: {id}});
  const history = useCustomerHistoryInfiniteQuery({params: {id}, query: {}});
  return (
    <QueryView query={profile}>
      {customer => (
        <PagedList
          query={history}
          header={
            <>
              <Profile customer={customer} />
              <SectionTitle title={t('customers.history.title')} />
            </>
          }
          renderItem={item => <HistoryRow item={item} />}
          empty={
            <EmptyState
              picture="ticket"
              title={t('customers.history.emptyTitle')}
              message={t('customers.history.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
};
