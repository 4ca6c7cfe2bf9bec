import {ticketStatus, type TicketStatus} from '@ropeline/core/contract/enums';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBuyersInfiniteQuery} from '../../../api/tickets';
import {EmptyState} from '../../../components/EmptyState';
import {NoMatches} from '../../../components/NoMatches';
import {OptionSheet} from '../../../components/OptionSheet';
import {PagedList} from '../../../components/PagedList';
import {SearchField} from '../../../components/SearchField';
import {SectionTitle} from '../../../components/SectionTitle';
import {GUTTER} from '../../../constants/theme';
import {useDebounced} from '../../../utils/useDebounced';
import {BuyerRow} from './BuyerRow';

type Props = {eventId: string};

export const Buyers = ({eventId}: Props) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<TicketStatus>();
  const [picking, setPicking] = useState(false);
  const search = useDebounced(typed).trim();
  const query = useBuyersInfiniteQuery({
    params: {id: eventId},
    query: {search, status},
  });

  const noTickets = status ? (
    <EmptyState
      picture="search"
      title={t('tickets.noneWithStatus.title')}
      message={t('tickets.noneWithStatus.message')}
      action={{
        variant: 'outlined',
        label: t('tickets.noneWithStatus.action'),
        onPress: () => setStatus(undefined),
      }}
    />
  ) : (
    <EmptyState
      picture="ticket"
      title={t('tickets.empty.title')}
      message={t('tickets.empty.message')}
    />
  );

  return (
    <>
      <View style={styles.tools}>
        <SearchField
          label={t('tickets.search')}
          value={typed}
          onChange={setTyped}
          filter={{isOn: Boolean(status), onPress: () => setPicking(true)}}
        />
      </View>
      <PagedList
        query={query}
        header={
          status && <SectionTitle title={t(`tickets.statuses.${status}`)} />
        }
        renderItem={ticket => <BuyerRow ticket={ticket} />}
        empty={search ? <NoMatches /> : noTickets}
      />
      {picking && (
        <OptionSheet
          title={t('tickets.filter')}
          options={[
            {value: undefined, label: t('common.all')},
            ...ticketStatus.options.map(value => ({
              value,
              label: t(`tickets.statuses.${value}`),
            })),
          ]}
          value={status}
          onChange={setStatus}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tools: {paddingHorizontal: GUTTER, paddingVertical: 4},
});
