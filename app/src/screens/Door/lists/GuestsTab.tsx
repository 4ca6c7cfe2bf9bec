import {headcount} from '@ropeline/core/door/headcount';
import {listedParties} from '@ropeline/core/door/parties';
import {listTotals} from '@ropeline/core/door/snapshots';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Figures} from '../../../components/Figures';
import {IconButton} from '../../../components/IconButton';
import {useTonight} from '../../../store/clock';
import {useCan} from '../../../store/hooks';
import {EntrySheet} from '../../Guests/EntrySheet';
import {useLiveBook} from '../hub/useHub';
import {PartyList} from './PartyList';
import {useReading} from './useReading';

export const GuestsTab = () => {
  const {t} = useTranslation();
  const book = useLiveBook();
  const night = useTonight();
  const [adding, setAdding] = useState(false);
  const add = useCan('guests.edit')
    ? {
        icon: UserPlus,
        label: t('guests.add'),
        onPress: () => setAdding(true),
      }
    : undefined;
  const {parties, totals} = useReading(
    book,
    [night, book.entries.version],
    () => ({
      parties: listedParties(book, night),
      totals: listTotals(book, night),
    }),
  );

  return (
    <>
      <PartyList
        parties={parties}
        snapshot={
          <Figures
            figures={[
              [t('door.guests.parties'), totals.parties],
              [t('door.guests.people'), totals.people],
              [t('door.guests.arrived'), headcount(book, night).guest_list],
            ]}
          />
        }
        empty={
          <EmptyState
            picture="list"
            title={t('door.guests.empty')}
            message={t('door.emptyHint')}
            action={add}
          />
        }
        action={add && parties.length > 0 && <IconButton {...add} />}
      />
      {adding && <EntrySheet night={night} onClose={() => setAdding(false)} />}
    </>
  );
};
