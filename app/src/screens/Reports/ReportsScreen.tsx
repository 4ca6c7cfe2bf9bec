import {useFocusEffect} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useReportQuery} from '../../api/reports';
import {Columns} from '../../components/Columns';
import {HeaderButton} from '../../components/HeaderButton';
import {QueryView} from '../../components/QueryView';
import {RangePicker} from '../../components/RangePicker';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {GUTTER} from '../../constants/theme';
import {useRangeParams} from '../../navigation/useRangeParams';
import {CustomersReport} from './CustomersReport';
import {EventsReport} from './EventsReport';
import {ExportSheet} from './ExportSheet';
import {StaffReport} from './StaffReport';
import {VenueReport} from './VenueReport';

const REFRESH_EVERY_MS = 30_000;

const AREAS = [
  {name: 'venue', Figures: VenueReport},
  {name: 'events', Figures: EventsReport},
  {name: 'customers', Figures: CustomersReport},
  {name: 'staff', Figures: StaffReport},
] as const;

export const ReportsScreen = () => {
  const {t} = useTranslation();
  const [range, setRange] = useRangeParams('last30');
  const [area, setArea] = useState(0);
  const [exporting, setExporting] = useState(false);
  const {Figures} = AREAS[area] ?? AREAS[0];

  const query = useReportQuery({query: range});
  const {refetch} = query;
  useFocusEffect(
    useCallback(() => {
      refetch();
      const timer = setInterval(refetch, REFRESH_EVERY_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );

  return (
    <Screen
      title={t('reports.title')}
      width="wide"
      scroll={false}
      actions={
        <HeaderButton
          icon={Download}
          label={t('reports.export.title')}
          onPress={() => setExporting(true)}
        />
      }
      toolbar={
        <Columns max={2} gap={12}>
          <RangePicker range={range} onChange={setRange} />
          <Segments
            label={t('reports.area')}
            options={AREAS.map(({name}, value) => ({
              value,
              label: t(`reports.${name}.title`),
            }))}
            value={area}
            onChange={setArea}
          />
        </Columns>
      }>
      <ScrollView
        key={area}
        tabIndex={0}
        contentContainerStyle={styles.content}>
        <QueryView query={query}>
          {report => <Figures report={report} />}
        </QueryView>
      </ScrollView>
      {exporting && (
        <ExportSheet range={range} onClose={() => setExporting(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 16, padding: GUTTER, paddingTop: 12},
});
