import type {Dashboard} from '@ropeline/core/contract/dashboard';
import type {ArrivalsByTime} from '@ropeline/core/contract/reports';
import {addNights} from '@ropeline/core/nights';
import {arrivalsAt, HALF_HOUR, timesSpanning} from '@ropeline/core/series';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {BarChart} from '../../components/charts/BarChart';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {joinDetails} from '../../utils/format';

export const ArrivalsCard = ({figures}: {figures: Dashboard}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {nightCutoff} = useVenue();
  const {night, arrivals, arrivalsWeekEarlier: earlier} = figures;
  const times = timesSpanning(
    [...arrivals, ...earlier],
    HALF_HOUR,
    nightCutoff,
  );
  const seriesOf = (ofNight: string, steps: ArrivalsByTime) => ({
    name: format.night(ofNight),
    values: times.map(time => arrivalsAt(steps, time)),
  });
  const comparison =
    earlier.length > 0 ? seriesOf(addNights(night, -7), earlier) : undefined;

  return (
    <FiguresCard
      title={t('dashboard.arrivals.title')}
      detail={joinDetails(
        t('dashboard.arrivals.step'),
        comparison &&
          t('dashboard.arrivals.weekEarlier', {
            count: sumBy(earlier, step => step.count),
          }),
      )}
      empty={times.length === 0 && t('dashboard.arrivals.empty')}>
      <BarChart
        labels={times.map(time => ({
          short: time,
          full: t('reports.fromTime', {time}),
        }))}
        bars={seriesOf(night, arrivals)}
        comparison={comparison}
        formatValue={format.count}
      />
    </FiguresCard>
  );
};
