import Armchair from 'lucide-react-native/icons/armchair';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Users from 'lucide-react-native/icons/users';
import Wine from 'lucide-react-native/icons/wine';
import {useTranslation} from 'react-i18next';
import {useReservationSnapshotQuery} from '../../api/reservations';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useFormat} from '../../store/useFormat';

type Props = {night: string};

const NOT_LOADED = '–';

export const Snapshot = ({night}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {currentData: totals} = useReservationSnapshotQuery({query: {night}});
  return (
    <Tiles>
      <Tile
        icon={CalendarCheck}
        label={t('reservations.snapshot.count')}
        value={totals ? format.count(totals.count) : NOT_LOADED}
        detail={
          totals &&
          t('reservations.snapshot.withoutTable', {count: totals.withoutTable})
        }
      />
      <Tile
        icon={Users}
        label={t('reservations.snapshot.covers')}
        value={totals ? format.count(totals.covers) : NOT_LOADED}
        detail={
          totals && t('reservations.snapshot.arrived', {count: totals.arrived})
        }
      />
      <Tile
        icon={Wine}
        label={t('reservations.snapshot.minSpend')}
        value={totals ? format.money(totals.minSpendCents) : NOT_LOADED}
        detail={
          totals &&
          t('reservations.snapshot.deposits', {
            amount: format.money(totals.depositCents),
          })
        }
      />
      <Tile
        icon={Armchair}
        label={t('reservations.snapshot.seated')}
        value={totals ? format.count(totals.seated) : NOT_LOADED}
        detail={
          totals &&
          t('reservations.snapshot.toCome', {
            count: totals.count - totals.seated,
          })
        }
      />
    </Tiles>
  );
};
