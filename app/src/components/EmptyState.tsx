import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../constants/theme';
import {Button, type ButtonProps} from './Button';
import {Picture, type PictureName} from './Picture';
import {Text} from './Text';

type Props = {
  picture: PictureName;
  title: string;
  message: string;
  action?: ButtonProps;
};

export const EmptyState = ({picture, title, message, action}: Props) => (
  <View style={styles.state}>
    <Picture name={picture} />
    <Text
      role="heading"
      aria-level={2}
      variant="heading"
      centred
      style={styles.title}>
      {title}
    </Text>
    <Text tone="secondary" centred style={styles.message}>
      {message}
    </Text>
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 32,
  },
  title: {marginTop: 8},
  message: {maxWidth: 340},
  action: {minWidth: 200, marginTop: 16},
});
