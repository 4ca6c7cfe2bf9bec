import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {officePalette, radius, shadow, type Tone} from '../constants/theme';
import {Inline} from './Inline';
import {Text} from './Text';
import {handDownToast} from './toast';

type Props = {isVisible: boolean; text1?: string; text2?: string};

const cardIn =
  (tone: Tone) =>
  ({isVisible, text1, text2}: Props) =>
    isVisible && (
      <Inline role={tone === 'red' ? 'alert' : 'status'} style={styles.card}>
        <View
          style={[
            styles.bar,
            {backgroundColor: officePalette.tones[tone].text},
          ]}
        />
        <View style={styles.words}>
          <Text variant="strong">{text1}</Text>
          {text2 ? (
            <Text variant="small" tone="secondary">
              {text2}
            </Text>
          ) : null}
        </View>
      </Inline>
    );

const cards = {
  success: cardIn('green'),
  info: cardIn('blue'),
  error: cardIn('red'),
};

/** Taps pass through, so a toast never stands between staff and a control. */
export const Toasts = () => {
  const {top} = useSafeAreaInsets();
  useEffect(handDownToast, []);
  return (
    <View style={styles.layer}>
      <Toast config={cards} topOffset={top + 12} swipeable={false} />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  card: {
    width: '90%',
    maxWidth: 420,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.tile,
    backgroundColor: officePalette.card,
    boxShadow: shadow.raised,
    pointerEvents: 'none',
  },
  bar: {width: 6, height: 32, borderRadius: radius.round},
  words: {flex: 1},
});
