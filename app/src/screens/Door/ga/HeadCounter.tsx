import type {Gender} from '@ropeline/core/contract/enums';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {themedStyles, usePalette} from '../../../constants/palette';
import {radius} from '../../../constants/theme';
import {useLayout} from '../../../utils/useLayout';

type Props = {
  gender: Gender;
  count: number;
  uncharged: number;
  onCount: (delta: 1 | -1) => void;
};

const SHORT_SCREEN = 700;

export const HeadCounter = ({gender, count, uncharged, onCount}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accent} = usePalette();
  const {split} = useLayout();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const toCharge = uncharged > 0 && t('door.ga.toCharge', {count: uncharged});
  const label = t(`terms.genders.${gender}`);
  // Three digits fill the room, and more must share it.
  const fullSize = isShort ? 44 : split ? 128 : 72;
  const fontSize = (fullSize * 3) / Math.max(3, String(count).length);
  const figure = (
    <Text
      variant="display"
      figures
      allowFontScaling={false}
      style={{fontSize, lineHeight: fontSize * 1.1}}>
      {count}
    </Text>
  );

  return (
    <View
      role="group"
      aria-label={t('common.labelled', {label, value: count})}
      style={styles.card}>
      <Inline spread gap={0} style={styles.top}>
        {isShort ? (
          figure
        ) : (
          <Text variant="label" tone="accent" figures style={styles.note}>
            {toCharge}
          </Text>
        )}
        <IconButton
          icon={Minus}
          label={t(`door.ga.remove.${gender}`)}
          disabled={count === 0}
          onPress={() => onCount(-1)}
        />
      </Inline>
      {!isShort && <View style={styles.figure}>{figure}</View>}
      <Touchable
        aria-label={t(`door.ga.add.${gender}`)}
        onPress={() => onCount(1)}
        style={styles.add}>
        <Plus size={isShort ? 40 : 56} strokeWidth={2.5} color={accent} />
        <Text variant="heading">{label}</Text>
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  card: {
    flex: 1,
    gap: 8,
    padding: 8,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  top: {paddingLeft: 8},
  figure: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  add: {
    flexGrow: 2,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.tint,
  },
  note: {flex: 1},
}));
