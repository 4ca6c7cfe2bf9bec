import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {
  label: string;
  value: ReactNode;
  /** For a total. */
  strong?: boolean;
};

export const DetailRow = ({label, value, strong}: Props) => (
  <Inline role="group" aria-label={label} gap={16} style={styles.row}>
    <Text
      variant={strong ? 'strong' : 'small'}
      tone={strong ? 'primary' : 'secondary'}
      style={styles.label}>
      {label}
    </Text>
    <View style={styles.value}>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text
          variant={strong ? 'heading' : 'body'}
          figures
          selectable
          style={styles.text}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  </Inline>
);

const styles = StyleSheet.create({
  row: {paddingVertical: 12},
  label: {maxWidth: '55%'},
  value: {flex: 1, alignItems: 'flex-end'},
  text: {maxWidth: '100%', textAlign: 'right'},
});
