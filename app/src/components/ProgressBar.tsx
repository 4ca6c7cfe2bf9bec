import {clamp} from 'es-toolkit';
import {View} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius, type Tone} from '../constants/theme';

type Props = {label: string; value: number; max: number; tone?: Tone};

export const ProgressBar = ({label, value, max, tone}: Props) => {
  const styles = useStyles();
  const {accent, tones} = usePalette();
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: tone ? tones[tone].text : accent,
          },
        ]}
      />
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.line,
  },
  bar: {height: '100%', borderRadius: radius.round},
}));
