import type {Report} from '@ropeline/core/contract/reports';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';
import {FigureTable} from './FigureTable';

export const EventResult = ({event}: {event: Report['events'][number]}) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, name, types, imported} = event;
  const rows =
    types.length > 1
      ? [{...event, name: t('reports.events.all')}, ...types]
      : types;

  return (
    <FiguresCard
      title={name}
      detail={joinDetails(
        format.night(event.night),
        event.status === 'cancelled' && t('events.saleStates.cancelled'),
      )}
      action={
        <IconButton
          icon={ChevronRight}
          variant="quiet"
          label={t('reports.events.open', {name})}
          onPress={() => go.to('TicketSales', {id})}
        />
      }>
      <FigureTable
        headings={[
          t('reports.events.sold'),
          t('reports.events.scanned'),
          t('reports.events.noShows'),
          t('reports.revenue'),
        ]}
        rows={rows.map((row, index) => ({
          key: String(index),
          name: row.name,
          figures: [
            format.count(row.sold),
            format.count(row.scanned),
            row.noShows === null
              ? t('common.noFigure')
              : format.count(row.noShows),
            format.money(row.revenueCents),
          ],
        }))}
      />
      {imported.count > 0 && (
        <Text variant="small" tone="secondary">
          {t('reports.events.imported', imported)}
        </Text>
      )}
    </FiguresCard>
  );
};
