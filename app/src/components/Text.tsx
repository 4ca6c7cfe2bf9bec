import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {themedStyles} from '../constants/palette';
import {typeScale} from '../constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: keyof ReturnType<typeof useTones>;
  /** Digits of equal width, for counts and money. */
  figures?: boolean;
  centred?: boolean;
};

export const Text = ({
  variant = 'body',
  tone = 'primary',
  figures,
  centred,
  style,
  ...props
}: Props) => {
  const tones = useTones();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        tones[tone],
        figures && styles.figures,
        centred && styles.centred,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...typeScale,
  figures: {fontVariant: ['tabular-nums']},
  centred: {textAlign: 'center'},
});

const useTones = themedStyles(palette => ({
  primary: {color: palette.text},
  secondary: {color: palette.secondary},
  accent: {color: palette.accentText},
  onAccent: {color: palette.onAccent},
  neutral: {color: palette.tones.neutral.text},
  green: {color: palette.tones.green.text},
  blue: {color: palette.tones.blue.text},
  amber: {color: palette.tones.amber.text},
  red: {color: palette.tones.red.text},
}));
