import {StyleSheet, View, type ViewProps} from 'react-native';

type Props = ViewProps & {
  gap?: number;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
};

export const Inline = ({gap = 12, spread, wrap, style, ...props}: Props) => (
  <View
    {...props}
    style={[
      styles.row,
      {gap},
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
