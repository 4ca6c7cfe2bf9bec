import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {FieldFrame, type FrameProps} from './FieldFrame';

type Props = FrameProps & {children: ReactNode};

/** A framed field whose control sits in an outlined box. */
export const FieldBox = ({children, ...frame}: Props) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(frame.error) && styles.invalid,
          frame.disabled && styles.disabled,
        ]}>
        {children}
      </View>
    </FieldFrame>
  );
};

const useStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: palette.control,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.accentText,
    boxShadow: `0 0 0 3px ${palette.tintLine}`,
  },
  invalid: {borderColor: palette.tones.red.text},
  disabled: {backgroundColor: palette.fill},
}));
