import {StyleSheet, View} from 'react-native';
import {Inline} from '../../../components/Inline';
import {Text} from '../../../components/Text';

type Props = {figures: {label: string; value: string}[]};

export const FigureRow = ({figures}: Props) => (
  <Inline spread wrap>
    {figures.map(({label, value}, index) => (
      <View
        key={label}
        role="group"
        aria-label={label}
        style={index === figures.length - 1 && styles.last}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="strong" figures>
          {value}
        </Text>
      </View>
    ))}
  </Inline>
);

const styles = StyleSheet.create({last: {alignItems: 'flex-end'}});
