import type {LucideIcon} from 'lucide-react-native';
import {useMemo} from 'react';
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
  const size = palette.target / 2;
  // A list's rows are reused for other people, and their icons need not be drawn again.
  const picture = useMemo(
    () => <Icon size={size} color={color} />,
    [Icon, size, color],
  );

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      {picture}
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
