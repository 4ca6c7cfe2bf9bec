import Armchair from 'lucide-react-native/icons/armchair';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Users from 'lucide-react-native/icons/users';
import Wine from 'lucide-react-native/icons/wine';
import {useTranslation} from 'react-i18next';
import {useReservationSnapshotQuery} from '../../api/reservations';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useFormat} from '../../store/useFormat';
import {useLayout} from '../../utils/useLayout';
import {ReservationFigures} from './ReservationFigures';

type Props = {night: string};

export const Snapshot = ({night}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {currentData: totals} = useReservationSnapshotQuery({query: {night}});
  const {split} = useLayout();

  // On a phone, four tiles would push the list out of sight.
  if (!split) return <ReservationFigures totals={totals} />;
  return (
    <Tiles>
      <Tile
        icon={CalendarCheck}
        label={t('reservations.snapshot.count')}
        value={totals ? format.count(totals.count) : t('common.noFigure')}
        detail={
          totals &&
          t('reservations.snapshot.withoutTable', {count: totals.withoutTable})
        }
      />
      <Tile
        icon={Users}
        label={t('reservations.snapshot.covers')}
        value={totals ? format.count(totals.covers) : t('common.noFigure')}
        detail={totals && t('terms.counts.arrived', {count: totals.arrived})}
      />
      <Tile
        icon={Wine}
        label={t('reservations.snapshot.minSpend')}
        value={
          totals ? format.money(totals.minSpendCents) : t('common.noFigure')
        }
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
        value={totals ? format.count(totals.seated) : t('common.noFigure')}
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
