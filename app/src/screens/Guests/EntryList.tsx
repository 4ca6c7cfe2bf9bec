import {
  LIST_FILTERS,
  type GuestEntry,
  type ListFilter,
} from '@ropeline/core/contract/guests';
import {promoterMayChange} from '@ropeline/core/promoters';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useGuestEntriesInfiniteQuery,
  useGuestSnapshotQuery,
} from '../../api/guests';
import {EmptyState} from '../../components/EmptyState';
import {NightPicker} from '../../components/NightPicker';
import {NoMatches} from '../../components/NoMatches';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/SearchField';
import {Segments} from '../../components/Segments';
import {useCan} from '../../store/hooks';
import {useDebounced} from '../../utils/useDebounced';
import {EntryRow} from './EntryRow';

type Props = {
  night: string;
  onPickNight: (night: string) => void;
  snapshot: ReactNode;
  allowance: ReactNode;
  selectedId?: string;
  /** Both are left out when the list cannot be changed. */
  onOpen?: (entry: GuestEntry) => void;
  onImport?: () => void;
};

export const EntryList = ({
  night,
  onPickNight,
  snapshot,
  allowance,
  selectedId,
  onOpen,
  onImport,
}: Props) => {
  const {t} = useTranslation();
  const isVenueStaff = useCan('guests.all');
  const [search, setSearch] = useState('');
  const [show, setShow] = useState<ListFilter>('all');
  const sought = useDebounced(search.trim());
  const entries = useGuestEntriesInfiniteQuery({
    query: {night, search: sought, show},
  });
  const {currentData: totals} = useGuestSnapshotQuery({query: {night}});
  const isBlank = totals?.parties === 0 && search === '' && show === 'all';

  const empty = sought ? (
    <NoMatches />
  ) : (
    <EmptyState
      picture="list"
      title={t(`guests.empty.${show}.title`)}
      message={t(
        show === 'all' && !onOpen
          ? 'guests.empty.readOnly'
          : `guests.empty.${show}.message`,
      )}
      action={
        show === 'all' && onImport
          ? {
              variant: 'outlined',
              icon: FileUp,
              label: t('guests.importFirst'),
              onPress: onImport,
            }
          : undefined
      }
    />
  );

  return (
    <PagedList
      query={entries}
      empty={empty}
      header={
        <>
          <NightPicker night={night} onChange={onPickNight} />
          {/* Matches have to fit above a phone's keyboard. */}
          {search === '' && (
            <>
              {!isBlank && snapshot}
              {allowance}
            </>
          )}
          {!isBlank && (
            <>
              <SearchField
                label={t('common.searchPeople')}
                value={search}
                onChange={setSearch}
              />
              <Segments
                label={t('common.show')}
                options={LIST_FILTERS.filter(
                  value => isVenueStaff || value !== 'allTime',
                ).map(value => ({
                  value,
                  label: t(`guests.filters.${value}`),
                }))}
                value={show}
                onChange={setShow}
              />
            </>
          )}
        </>
      }
      renderItem={entry => (
        <EntryRow
          entry={entry}
          selected={entry.id === selectedId}
          onOpen={isVenueStaff || promoterMayChange(entry) ? onOpen : undefined}
        />
      )}
    />
  );
};
