import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';
import {useGuestSnapshotQuery} from '../../api/guests';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useTonight} from '../../store/clock';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

export const ListSnapshot = ({night}: {night: string}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOver = night < useTonight();
  const {currentData: totals} = useGuestSnapshotQuery({query: {night}});
  return (
    <Tiles>
      <Tile
        icon={ClipboardList}
        label={t('guests.snapshot.listed')}
        value={totals ? format.count(totals.people) : t('common.noFigure')}
        detail={
          totals &&
          joinDetails(
            t('terms.counts.parties', {count: totals.parties}),
            totals.comps > 0 && t('terms.counts.comps', {count: totals.comps}),
          )
        }
      />
      <Tile
        icon={UserCheck}
        label={t('guests.snapshot.arrived')}
        value={totals ? format.count(totals.arrived) : t('common.noFigure')}
        detail={
          totals &&
          t(isOver ? 'guests.snapshot.stayedAway' : 'guests.snapshot.toCome', {
            count: Math.max(0, totals.people - totals.arrived),
          })
        }
      />
    </Tiles>
  );
};
