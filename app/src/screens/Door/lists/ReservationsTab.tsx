import {reservedParties} from '@ropeline/core/door/parties';
import {reservationTotals} from '@ropeline/core/door/snapshots';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {useGo} from '../../../navigation/useGo';
import {useTonight} from '../../../store/clock';
import {useCan} from '../../../store/hooks';
import {ReservationFigures} from '../../Reservations/ReservationFigures';
import {useLiveBook} from '../hub/useHub';
import {PartyList} from './PartyList';
import {useReading} from './useReading';

export const ReservationsTab = () => {
  const {t} = useTranslation();
  const book = useLiveBook();
  const night = useTonight();
  const go = useGo();
  const add = useCan('reservations.edit')
    ? {
        icon: Plus,
        label: t('reservations.add'),
        onPress: () => go.to('ReservationEditor'),
      }
    : undefined;
  const {parties, totals} = useReading(
    book,
    [night, book.reservations.version],
    () => ({
      parties: reservedParties(book, night),
      totals: reservationTotals(book, night),
    }),
  );

  return (
    <PartyList
      parties={parties}
      snapshot={<ReservationFigures totals={totals} />}
      empty={
        <EmptyState
          picture="table"
          title={t('door.reservations.empty')}
          message={t('door.emptyHint')}
          action={add}
        />
      }
      action={add && parties.length > 0 && <IconButton {...add} />}
    />
  );
};
