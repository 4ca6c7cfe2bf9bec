import {crowdLevel} from '@ropeline/core/capacity';
import {headcount} from '@ropeline/core/door/headcount';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {usePalette} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {useTonight} from '../../../store/clock';
import {useFormat} from '../../../store/useFormat';
import {joinDetails} from '../../../utils/format';
import {useIsOffline} from '../queue/useIsOffline';
import {useLiveBook} from './useHub';

const tones = {open: undefined, nearly_full: 'amber', full: 'red'} as const;

export const LiveCounter = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const book = useLiveBook();
  const night = useTonight();
  const isOffline = useIsOffline();

  const {capacity} = book.venue;
  const {inside} = headcount(book, night);
  const level = capacity ? crowdLevel(inside, capacity) : 'open';
  const figures = {
    inside: format.count(inside),
    capacity: format.count(capacity ?? 0),
  };
  const light = palette.tones[isOffline ? 'amber' : 'green'].text;

  return (
    <View
      role="group"
      aria-label={t(
        capacity ? 'door.counter.spokenOfCapacity' : 'door.counter.spoken',
        figures,
      )}>
      <Inline gap={8} style={styles.figures}>
        <Text
          variant="display"
          tone={tones[level]}
          figures
          allowFontScaling={false}
          style={styles.inside}>
          {figures.inside}
        </Text>
        <Text variant="strong" tone="secondary" figures numberOfLines={1}>
          {t(
            capacity ? 'terms.crowd.ofCapacity' : 'door.counter.inside',
            figures,
          )}
        </Text>
      </Inline>
      <Inline gap={8}>
        <View style={[styles.light, {backgroundColor: light}]} />
        <Text
          variant="label"
          tone={tones[level] ?? 'secondary'}
          numberOfLines={1}>
          {joinDetails(
            t(isOffline ? 'door.counter.stale' : 'door.counter.live'),
            level === 'open' ? format.night(night) : t(`terms.crowd.${level}`),
          )}
        </Text>
      </Inline>
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {alignItems: 'baseline'},
  inside: {fontSize: 40, lineHeight: 44},
  light: {width: 8, height: 8, borderRadius: radius.round},
});
