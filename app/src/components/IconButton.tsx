import type {LucideIcon} from 'lucide-react-native';
import {themedStyles, usePalette} from '../constants/palette';
import {radius} from '../constants/theme';
import {Touchable} from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'main' | 'quiet';
  disabled?: boolean;
};

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: Props) => {
  const styles = useStyles();
  const palette = usePalette();
  const color = {
    outlined: palette.text,
    main: palette.onAccent,
    quiet: palette.secondary,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon size={palette.target / 2} color={color} />
    </Touchable>
  );
};

const useStyles = themedStyles(palette => ({
  button: {
    width: palette.target,
    height: palette.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  main: {backgroundColor: palette.accent},
  quiet: {},
}));
