import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius, shadow} from '../constants/theme';
import {useLayout} from '../utils/useLayout';
import {IconBadge} from './IconBadge';
import {Inline} from './Inline';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  value: string;
  /** One quiet line under the value. */
  detail?: string;
  onPress?: () => void;
  /** A progress bar or a chip at the foot. */
  children?: ReactNode;
};

// A seven-figure amount has to fit half of a small phone.
const sizeFor = (length: number) =>
  length <= 7 ? 'display' : length <= 10 ? 'heading' : 'strong';

export const Tile = ({
  icon,
  label,
  value,
  detail,
  onPress,
  children,
}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {secondary} = usePalette();
  const {rail} = useLayout();
  const spoken = t('common.labelled', {
    label,
    value: detail ? `${value}, ${detail}` : value,
  });
  const content = (
    <>
      <Inline gap={8}>
        <IconBadge icon={icon} />
        <Text variant="small" numberOfLines={2} style={styles.words}>
          {label}
        </Text>
      </Inline>
      <View>
        <Text
          variant={sizeFor(value.length - (rail ? 3 : 0))}
          figures
          style={styles.value}>
          {value}
        </Text>
        <Inline gap={4}>
          <Text variant="caption" tone="secondary" figures style={styles.words}>
            {detail}
          </Text>
          {onPress && <ChevronRight size={16} color={secondary} />}
        </Inline>
      </View>
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-label={spoken} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={styles.tile}>
      {content}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  tile: {
    flexGrow: 1,
    gap: 8,
    padding: 12,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.resting,
  },
  words: {flex: 1, fontWeight: '500', lineHeight: 16},
  value: {fontWeight: '700', lineHeight: 34},
}));
