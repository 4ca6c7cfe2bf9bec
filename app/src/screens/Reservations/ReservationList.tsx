import {
  reservationFilter,
  type ReservationFilter,
} from '@ropeline/core/contract/reservations';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReservationsInfiniteQuery} from '../../api/reservations';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Inline} from '../../components/Inline';
import {NoMatches} from '../../components/NoMatches';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/SearchField';
import {Segments} from '../../components/Segments';
import {useCan} from '../../store/hooks';
import {useDebounced} from '../../utils/useDebounced';
import {useLayout} from '../../utils/useLayout';
import {ReservationRow} from './ReservationRow';
import {ServerFilter} from './ServerFilter';
import {Snapshot} from './Snapshot';

type Props = {
  night: string;
  selectedId?: string;
  onOpen: (id: string) => void;
  /** Left out for a role that cannot add. */
  add?: ButtonProps;
};

export const ReservationList = ({night, selectedId, onOpen, add}: Props) => {
  const {t} = useTranslation();
  const {split} = useLayout();
  const seesAll = useCan('reservations.all');
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<ReservationFilter>('all');
  const [serverMemberId, setServerMemberId] = useState<string>();
  const search = useDebounced(typed.trim());
  const query = useReservationsInfiniteQuery({
    query: {night, search, filter, serverMemberId},
  });

  const showAll = () => {
    setFilter('all');
    setServerMemberId(undefined);
  };
  const nothingListed =
    filter !== 'all' || serverMemberId ? (
      <EmptyState
        picture="search"
        title={t('reservations.empty.filteredTitle')}
        message={t('reservations.empty.filteredMessage')}
        action={{
          variant: 'outlined',
          label: t('reservations.filters.clear'),
          onPress: showAll,
        }}
      />
    ) : (
      <EmptyState
        picture="table"
        title={t('reservations.empty.title')}
        message={t(
          seesAll
            ? 'reservations.empty.message'
            : 'reservations.empty.ownMessage',
        )}
        action={add}
      />
    );

  return (
    <PagedList
      query={query}
      header={
        <>
          <Inline gap={8}>
            <View style={styles.search}>
              <SearchField
                label={t('reservations.search')}
                value={typed}
                onChange={setTyped}
              />
            </View>
            <ServerFilter value={serverMemberId} onChange={setServerMemberId} />
          </Inline>
          {!split && typed === '' && <Snapshot night={night} />}
          <Segments
            label={t('reservations.filters.label')}
            options={reservationFilter.options.map(value => ({
              value,
              label: t(`reservations.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderItem={reservation => (
        <ReservationRow
          reservation={reservation}
          night={night}
          selected={reservation.id === selectedId}
          onOpen={onOpen}
        />
      )}
      empty={search ? <NoMatches /> : nothingListed}
    />
  );
};

const styles = StyleSheet.create({search: {flex: 1}});
