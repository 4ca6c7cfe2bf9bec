import type {Report} from '@ropeline/core/contract/reports';
import {useTranslation} from 'react-i18next';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {EmptyState} from '../../components/EmptyState';
import {Stack} from '../../components/Stack';
import {useGo} from '../../navigation/useGo';
import {useFormat} from '../../store/useFormat';
import {AttendanceCards} from './AttendanceCards';
import {FigureTable} from './FigureTable';
import {Headlines} from './Headlines';
import {RevenueCards} from './RevenueCards';

export const VenueReport = ({report}: {report: Report}) => {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();

  if (report.nights.length === 0) {
    return (
      <EmptyState
        picture="chart"
        title={t('reports.venue.emptyTitle')}
        message={t('reports.venue.empty')}
      />
    );
  }
  return (
    <Stack>
      <Headlines report={report} />
      <RevenueCards report={report} />
      <AttendanceCards report={report} />
      <FiguresCard title={t('reports.venue.nights')}>
        <FigureTable
          headings={[
            t('reports.attendance'),
            t('reports.venue.peak'),
            t('reports.revenue'),
          ]}
          rows={[...report.nights].reverse().map(row => ({
            key: row.night,
            name: format.night(row.night),
            figures: [
              format.count(row.attendance),
              format.count(row.peakInside),
              format.money(row.revenueCents),
            ],
            onPress: () => go.to('Dashboard', {night: row.night}),
          }))}
        />
      </FiguresCard>
    </Stack>
  );
};
