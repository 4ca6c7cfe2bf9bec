import type {ReservationFilter} from '@ropeline/core/contract/reservations';
import {uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReservationsInfiniteQuery} from '../../api/reservations';
import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {NoMatches} from '../../components/NoMatches';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/SearchField';
import {Segments} from '../../components/Segments';
import {useCan} from '../../store/hooks';
import {useDebounced} from '../../utils/useDebounced';
import {useLayout} from '../../utils/useLayout';
import {FilterSheet, type Filters} from './FilterSheet';
import {ReservationRow} from './ReservationRow';
import {Snapshot} from './Snapshot';
import {useIsEmptyNight} from './useIsEmptyNight';

type Props = {
  night: string;
  selectedId?: string;
  onOpen: (id: string) => void;
  /** Left out for a role that cannot add. */
  add?: ButtonProps;
};

const UNFILTERED: Filters = {filter: 'all'};

/** Four fit a phone, so the last gives way to one that was picked in the sheet. */
const segmentsWith = (picked: ReservationFilter) =>
  uniq<ReservationFilter>([
    'all',
    'expected',
    'seated',
    picked,
    'no_table',
  ]).slice(0, 4);

export const ReservationList = ({night, selectedId, onOpen, add}: Props) => {
  const {t} = useTranslation();
  const {split} = useLayout();
  const seesAll = useCan('reservations.all');
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(UNFILTERED);
  const [filtering, setFiltering] = useState(false);
  const search = useDebounced(typed.trim());
  const query = useReservationsInfiniteQuery({
    query: {night, search, ...filters},
  });
  const isFiltered =
    filters.filter !== 'all' || filters.serverMemberId !== undefined;
  const isEmptyNight = useIsEmptyNight(night) && !isFiltered && !search;

  const header = (
    <>
      {!isEmptyNight && !split && typed === '' && <Snapshot night={night} />}
      <SearchField
        label={t('common.searchPeople')}
        value={typed}
        onChange={setTyped}
        filter={
          !isEmptyNight && {isOn: isFiltered, onPress: () => setFiltering(true)}
        }
      />
      {!isEmptyNight && (
        <Segments
          label={t('common.show')}
          options={segmentsWith(filters.filter).map(value => ({
            value,
            label: t(`reservations.filters.${value}`),
          }))}
          value={filters.filter}
          onChange={filter => setFilters({...filters, filter})}
        />
      )}
    </>
  );
  const nothingListed = isFiltered ? (
    <EmptyState
      picture="search"
      title={t('reservations.empty.filteredTitle')}
      message={t('reservations.empty.filteredMessage')}
      action={{
        variant: 'outlined',
        label: t('reservations.filters.clear'),
        onPress: () => setFilters(UNFILTERED),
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
    <>
      <PagedList
        query={query}
        header={header}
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
      {filtering && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
};
