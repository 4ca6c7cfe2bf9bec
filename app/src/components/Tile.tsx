import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius, shadow, typeScale} from '../constants/theme';
import {fittedSize} from '../utils/fittedSize';
import {useSize} from '../utils/useSize';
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

/** The room for a value on a small phone, until it has been measured. */
const LEAST_ROOM = 110;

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
  const {width, onLayout} = useSize();
  const fontSize = fittedSize(
    value,
    width || LEAST_ROOM,
    typeScale.display.fontSize,
  );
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
        <Inline gap={0}>
          <View onLayout={onLayout} style={styles.fill}>
            <Text
              variant="display"
              figures
              maxFontSizeMultiplier={1.1}
              style={{fontSize}}>
              {value}
            </Text>
          </View>
          {onPress && <ChevronRight size={16} color={secondary} />}
        </Inline>
        {detail ? (
          <Text
            variant="caption"
            tone="secondary"
            figures
            style={styles.detail}>
            {detail}
          </Text>
        ) : null}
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
  words: {flex: 1, lineHeight: 16},
  fill: {flex: 1},
  detail: {fontWeight: '500'},
}));
