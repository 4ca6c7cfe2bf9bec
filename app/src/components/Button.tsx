import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius} from '../constants/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'main' | 'outlined' | 'danger' | 'quiet';
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** For a label that needs its row to make sense, such as "Undo". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'main',
  size = 'regular',
  icon: Icon,
  busy,
  disabled,
  spokenLabel = label,
  style,
}: ButtonProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const color = {
    main: palette.onAccent,
    outlined: palette.text,
    danger: palette.tones.red.text,
    quiet: palette.accentText,
  }[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles[size], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={size === 'large' ? 24 : 20} color={color} />
      )}
      <Text
        variant={labelVariant[size]}
        figures
        centred
        style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
};

const labelVariant = {
  small: 'label',
  regular: 'strong',
  large: 'heading',
} as const;

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radius.button,
  },
  small: {minHeight: palette.target, paddingHorizontal: 12},
  regular: {minHeight: palette.control},
  large: {minHeight: 68, borderRadius: radius.card},
  main: {backgroundColor: palette.accent},
  outlined: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  danger: {backgroundColor: palette.tones.red.fill},
  quiet: {},
  label: {flexShrink: 1},
}));
