import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {officePalette, radius} from '../constants/theme';

type Props = {value: string; label: string; size?: number};

/** Dark on white with a margin in either palette, which scanners need. */
export const QrPicture = ({value, label, size = 200}: Props) => (
  <View accessible role="img" aria-label={label} style={styles.frame}>
    <QRCode
      value={value}
      size={size}
      color={officePalette.text}
      backgroundColor={officePalette.white}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: 24,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: officePalette.line,
    backgroundColor: officePalette.white,
  },
});
