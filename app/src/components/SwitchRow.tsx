import {View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {radius, shadow} from '../constants/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that a thumb cannot miss it. */
export const SwitchRow = ({
  label,
  hint,
  error,
  value,
  disabled,
  onChange,
}: Props) => {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={note}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {note ? (
          <Text variant="small" tone={error ? 'red' : 'secondary'}>
            {note}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: palette.control,
    paddingVertical: 4,
  },
  words: {flex: 1},
  track: {
    width: 52,
    padding: 4,
    borderRadius: radius.round,
    backgroundColor: palette.switchOff,
  },
  on: {alignItems: 'flex-end', backgroundColor: palette.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: palette.white,
    boxShadow: shadow.resting,
  },
}));
