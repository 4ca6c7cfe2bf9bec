import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A button of any shape, which shows that it is pressed or disabled. */
export const Touchable = ({style, ...props}: Props) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
