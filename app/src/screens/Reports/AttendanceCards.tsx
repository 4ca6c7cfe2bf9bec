import {checkInSource} from '@ropeline/core/contract/enums';
import type {Report} from '@ropeline/core/contract/reports';
import {arrivalsAt, HOUR, timesSpanning} from '@ropeline/core/series';
import {maxBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BarChart} from '../../components/charts/BarChart';
import {FiguresCard} from '../../components/charts/FiguresCard';
import {Gauge} from '../../components/charts/Gauge';
import {SharePie} from '../../components/charts/SharePie';
import {Columns} from '../../components/Columns';
import {DetailRow} from '../../components/DetailRow';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {usePalette} from '../../constants/palette';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';

type Props = {report: Report};

export const AttendanceCards = ({report}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {nightCutoff} = useVenue();
  const hours = timesSpanning(report.attendanceByHour, HOUR, nightCutoff);
  return (
    <Columns max={2}>
      <FiguresCard
        title={t('reports.venue.byHour')}
        detail={t('reports.venue.byHourNote')}
        empty={hours.length === 0 && t('reports.venue.nobody')}>
        <BarChart
          labels={hours.map(time => ({
            short: time,
            full: t('reports.fromTime', {time}),
          }))}
          bars={{
            name: t('reports.venue.arrivals'),
            values: hours.map(time =>
              arrivalsAt(report.attendanceByHour, time),
            ),
          }}
          formatValue={format.count}
        />
      </FiguresCard>
      <FiguresCard
        title={t('reports.venue.bySource')}
        detail={t('reports.venue.bySourceNote')}>
        <SharePie
          label={t('reports.people')}
          parts={checkInSource.options}
          sizeOf={source => report.attendanceBySource[source]}
          formatValue={format.count}
        />
      </FiguresCard>
      <FiguresCard
        title={t('reports.venue.gender')}
        detail={t('reports.venue.genderNote')}>
        <SharePie
          label={t('reports.people')}
          parts={['men', 'women', 'notRecorded']}
          sizeOf={part => report.gender[part]}
          formatValue={format.count}
        />
      </FiguresCard>
      <PeakCard report={report} />
    </Columns>
  );
};

const PeakCard = ({report}: Props) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {accent} = usePalette();
  const {capacity} = useVenue();
  const title = t('reports.venue.peak');
  const fullest = maxBy(report.nights, night => night.peakInside);
  if (!fullest?.peakAt)
    return <FiguresCard title={title} empty={t('reports.venue.nobody')} />;

  const value = format.count(fullest.peakInside);
  return (
    <FiguresCard title={title} detail={t('reports.venue.peakNote')}>
      <Inline wrap gap={20} style={styles.peak}>
        <Gauge
          label={t('common.labelled', {label: title, value})}
          share={fullest.peakInside / (capacity ?? fullest.attendance)}
          colour={accent}>
          <Text variant="display" figures>
            {value}
          </Text>
          <Text variant="caption" tone="secondary">
            {capacity
              ? t('terms.crowd.ofCapacity', {
                  capacity: format.count(capacity),
                })
              : t('reports.people')}
          </Text>
        </Gauge>
        <Stack gap={0} style={styles.facts}>
          <DetailRow
            label={t('terms.fields.night')}
            value={format.night(fullest.night)}
          />
          <DetailRow
            label={t('terms.fields.time')}
            value={format.time(fullest.peakAt)}
          />
          <DetailRow
            label={t('reports.venue.thatNight')}
            value={format.count(fullest.attendance)}
          />
        </Stack>
      </Inline>
    </FiguresCard>
  );
};

const styles = StyleSheet.create({
  peak: {justifyContent: 'center'},
  facts: {flexGrow: 1, flexBasis: 240},
});
