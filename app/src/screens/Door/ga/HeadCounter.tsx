import type {Gender} from '@ropeline/core/contract/enums';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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

export const HeadCounter = ({gender, count, uncharged, onCount}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accent} = usePalette();
  const {rail} = useLayout();
  const label = t(`door.genders.${gender}`);
  // Three digits fill the card's width, and more must share it.
  const fontSize = ((rail ? 128 : 64) * 3) / Math.max(3, String(count).length);

  return (
    <View
      role="group"
      aria-label={t('common.labelled', {label, value: count})}
      style={styles.card}>
      <Inline spread gap={0} style={styles.top}>
        <Text variant="subheading" maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
        <IconButton
          icon={Minus}
          label={t(`door.ga.remove.${gender}`)}
          disabled={count === 0}
          onPress={() => onCount(-1)}
        />
      </Inline>
      <View style={styles.figure}>
        <Text
          variant="display"
          figures
          allowFontScaling={false}
          style={{fontSize, lineHeight: fontSize * 1.1}}>
          {count}
        </Text>
      </View>
      <Touchable
        aria-label={t(`door.ga.add.${gender}`)}
        onPress={() => onCount(1)}
        style={styles.add}>
        <Plus size={56} strokeWidth={2.5} color={accent} />
        {uncharged > 0 && (
          <Text
            variant="caption"
            tone="accent"
            figures
            style={styles.uncharged}>
            {t('door.ga.toCharge', {count: uncharged})}
          </Text>
        )}
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  card: {
    flex: 1,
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
  uncharged: {position: 'absolute', bottom: 4},
}));
