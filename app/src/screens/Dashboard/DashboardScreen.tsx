import {oneNight} from '@ropeline/core/ranges';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import {useTranslation} from 'react-i18next';
import {useDashboardQuery} from '../../api/reports';
import {Columns} from '../../components/Columns';
import {HeaderButton} from '../../components/HeaderButton';
import {NightPicker} from '../../components/NightPicker';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {useGo} from '../../navigation/useGo';
import {useNightParam} from '../../navigation/useNightParam';
import {useVenue} from '../../store/hooks';
import {useLayout} from '../../utils/useLayout';
import {ArrivalsCard} from './ArrivalsCard';
import {EntranceTiles} from './EntranceTiles';
import {NightHero} from './NightHero';
import {RevenueCard} from './RevenueCard';
import {SetupGuide} from './SetupGuide';

export const DashboardScreen = () => {
  const {t} = useTranslation();
  const go = useGo();
  const venue = useVenue();
  const {split} = useLayout();
  const [night, setNight] = useNightParam();
  const query = useDashboardQuery({query: {night}});
  const picker = <NightPicker night={night} onChange={setNight} />;

  return (
    <Screen
      width="wide"
      title={t('dashboard.title')}

      toolbar={!split && picker}
      actions={
        <>
          {split && picker}
          <HeaderButton
            icon={ChartPie}
            label={t('dashboard.openReport')}
            onPress={() => go.to('Reports', oneNight(night))}
          />
        </>
      }>
      <QueryView query={query}>
        {figures => (
          <Stack>
            <SetupGuide key={venue.id} done={figures.setup} />
            <NightHero figures={figures} />
            <EntranceTiles figures={figures} />
            <Columns max={2}>
              <RevenueCard figures={figures} />
              <ArrivalsCard figures={figures} />
            </Columns>
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
};
