import type {Report} from '@ropeline/core/contract/reports';
import {sumBy} from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {Columns} from '../../components/Columns';
import {EmptyState} from '../../components/EmptyState';
import {Stack} from '../../components/Stack';
import {Tile} from '../../components/Tile';
import {Tiles} from '../../components/Tiles';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {EventResult} from './EventResult';
import {TimeChart} from './TimeChart';

const EVENTS_AT_A_TIME = 10;

export const EventsReport = ({
  report: {events, ticketSales},
}: {
  report: Report;
}) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const [limit, setLimit] = useState(EVENTS_AT_A_TIME);
  const total = (figure: 'sold' | 'scanned' | 'noShows' | 'revenueCents') =>
    sumBy(events, event => event[figure] ?? 0);
  const from = ticketSales[0]?.night;
  const to = ticketSales.at(-1)?.night;

  if (events.length === 0) {
    return (
      <EmptyState
        picture="ticket"
        title={t('reports.events.emptyTitle')}
        message={t('reports.events.empty')}
        action={{
          label: t('events.create'),
          onPress: () => go.to('EventEditor'),
        }}
      />
    );
  }
  return (
    <Stack>
      <Tiles>
        <Tile
          icon={Ticket}
          label={t('reports.events.sold')}
          value={format.count(total('sold'))}
          detail={t('reports.events.count', {count: events.length})}
        />
        <Tile
          icon={ScanLine}
          label={t('reports.events.scanned')}
          value={format.count(total('scanned'))}
          detail={t('reports.events.scannedNote')}
        />
        <Tile
          icon={UserX}
          label={t('reports.events.noShows')}
          value={format.count(total('noShows'))}
          detail={t('reports.events.noShowsNote')}
        />
        <Tile
          icon={Banknote}
          label={t('reports.revenue')}
          value={format.money(total('revenueCents'))}
          detail={t('reports.events.revenueNote')}
        />
      </Tiles>
      {from && to ? (
        <FiguresCard
          title={t('reports.events.overTime')}
          detail={t('reports.events.overTimeNote')}>
          <TimeChart
            name={t('terms.entrances.ticket')}
            range={{from, to}}
            rows={ticketSales}
            heightOf={day => day.tickets}
            formatValue={format.count}
          />
        </FiguresCard>
      ) : null}
      <Columns max={2} minWidth={460}>
        {events
          .slice(-limit)
          .reverse()
          .map(event => (
            <EventResult key={event.id} event={event} />
          ))}
      </Columns>
      {events.length > limit && (
        <Button
          variant="outlined"
          label={t('reports.events.earlier')}
          onPress={() => setLimit(limit + EVENTS_AT_A_TIME)}
        />
      )}
    </Stack>
  );
};
