import {crowdLevel} from '@ropeline/core/capacity';
import type {Dashboard} from '@ropeline/core/contract/dashboard';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gauge} from '../../components/charts/Gauge';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {usePalette} from '../../constants/palette';
import {useTonight} from '../../store/clock';
import {useVenue} from '../../store/hooks';
import {useFormat} from '../../store/useFormat';
import {fittedSize} from '../../utils/fittedSize';
import {joinDetails} from '../../utils/format';
import {useLayout} from '../../utils/useLayout';

const WARNING_TONES = {nearly_full: 'amber', full: 'red'} as const;
/** The room for a figure on a small phone. */
const BESIDE_GAUGE = 120;

/** Who is inside against the capacity. A night that is over shows its peak. */
export const Crowd = ({figures}: {figures: Dashboard}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const {capacity} = useVenue();
  const {attendance, inside, peakInside, revenueCents} = figures;
  const isOver = figures.night < useTonight();
  const crowd = isOver ? peakInside : inside;
  const level = capacity ? crowdLevel(crowd, capacity) : 'open';
  const warning = level !== 'open' && {
    tone: WARNING_TONES[level],
    label: t(`terms.crowd.${level}`),
  };
  const label = t(isOver ? 'dashboard.crowd.peak' : 'dashboard.crowd.inside');
  const value = format.count(crowd);
  const room =
    capacity !== null &&
    t('terms.crowd.ofCapacity', {capacity: format.count(capacity)});

  return (
    <Inline gap={20}>
      <Gauge
        label={joinDetails(
          t('common.labelled', {label, value}),
          room,
          warning && warning.label,
        )}
        share={crowd / (capacity ?? Math.max(1, attendance))}
        colour={warning ? palette.tones[warning.tone].text : palette.accent}>
        <Text variant="caption" tone="neutral">
          {label}
        </Text>
        <Text
          variant="display"
          figures
          maxFontSizeMultiplier={1.2}
          style={value.length <= 5 && styles.count}>
          {value}
        </Text>
        {room && (
          <Text variant="caption" tone="neutral" figures>
            {room}
          </Text>
        )}
        {warning && (
          <View style={styles.warning}>
            <Chip {...warning} />
          </View>
        )}
      </Gauge>
      <Stack gap={16} style={styles.facts}>
        <Fact
          label={t('reports.attendance')}
          value={format.count(attendance)}
        />
        <Fact label={t('reports.revenue')} value={format.money(revenueCents)} />
      </Stack>
    </Inline>
  );
};

const Fact = ({label, value}: {label: string; value: string}) => {
  const {split} = useLayout();
  const fontSize = fittedSize(value, split ? Infinity : BESIDE_GAUGE, 24);
  return (
    <View role="group" aria-label={label}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant="title" figures style={{fontSize}}>
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  count: {fontSize: 40, lineHeight: 46},
  warning: {position: 'absolute', bottom: 0},
  facts: {flexShrink: 1, minWidth: 96},
});
