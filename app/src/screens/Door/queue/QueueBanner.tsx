import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {themedStyles, usePalette} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {selectPending, selectRefused} from '../../../store/doorSlice';
import {useAppSelector} from '../../../store/hooks';
import {joinDetails} from '../../../utils/format';
import {useIsOffline} from './useIsOffline';

type Props = {onPress: () => void};

export const QueueBanner = ({onPress}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tones} = usePalette();
  const isOffline = useIsOffline();
  const pending = useAppSelector(state => selectPending(state).length);
  const refused = useAppSelector(state => selectRefused(state).length);
  const storageFailed = useAppSelector(state => state.door.storageFailed);

  const [first, ...others] = [
    isOffline && t('queue.offline', {count: pending}),
    storageFailed && t('queue.storageFull'),
    refused > 0 && t('queue.attention', {count: refused}),
  ].filter(Boolean);
  if (!first) return null;

  const tone = storageFailed || refused > 0 ? 'red' : 'amber';
  const Icon = isOffline ? CloudOff : TriangleAlert;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.banner, {backgroundColor: tones[tone].fill}]}>
      <Icon size={22} color={tones[tone].text} />
      <View aria-live="polite" style={styles.words}>
        <Text variant="strong" tone={tone} figures>
          {first}
        </Text>
        {others.length > 0 && (
          <Text variant="caption" tone={tone}>
            {joinDetails(...others)}
          </Text>
        )}
      </View>
      <ChevronRight size={20} color={tones[tone].text} />
    </Touchable>
  );
};

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: palette.target,
    paddingHorizontal: 16,
    borderRadius: radius.panel,
  },
  // With flexGrow, a tablet would give the banner its header's whole row.
  words: {flexShrink: 1, marginRight: 'auto'},
}));
