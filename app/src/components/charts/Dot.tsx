import {StyleSheet, View} from 'react-native';

export const Dot = ({colour}: {colour: string}) => (
  <View style={[styles.dot, {backgroundColor: colour}]} />
);

const styles = StyleSheet.create({
  dot: {width: 10, height: 10, borderRadius: 5},
});
