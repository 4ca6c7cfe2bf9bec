import type {TicketFigures} from '@ropeline/core/contract/events';
import Banknote from 'lucide-react-native/icons/banknote';
import Layers from 'lucide-react-native/icons/layers';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {Tile} from '../../../components/Tile';
import {Tiles} from '../../../components/Tiles';
import {useFormat} from '../../../store/useFormat';

type Props = {totals: TicketFigures};

export const SalesTiles = ({totals}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {sold, comps, scanned, refunded} = totals;

  return (
    <Tiles>
      <Tile
        icon={Ticket}
        label={t('events.sales.sold')}
        value={format.count(sold)}
        detail={t('terms.counts.comps', {count: comps})}
      />
      <Tile
        icon={Layers}
        label={t('events.sales.remaining')}
        value={format.count(totals.remaining)}
        detail={t('events.sales.of', {total: format.count(totals.quantity)})}
      />
      <Tile
        icon={Banknote}
        label={t('events.sales.revenue')}
        value={format.money(totals.revenueCents)}
        detail={t('events.sales.refunded', {number: format.count(refunded)})}
      />
      <Tile
        icon={ScanLine}
        label={t('events.sales.scanned')}
        value={format.count(scanned)}
        detail={t('events.sales.scannedShare', {
          percent: sold > 0 ? Math.round((scanned / sold) * 100) : 0,
        })}
      />
    </Tiles>
  );
};
