import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {officePalette} from '../../constants/theme';

const BEAMS = [
  'M8 104L0 0h14z',
  'M8 104L30 0h20z',
  'M92 104L50 0h20z',
  'M92 104L86 0h14z',
];

/** Fills its parent with the beams of an opening night. */
export const Searchlights = () => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none">
      {BEAMS.map(beam => (
        <Path key={beam} d={beam} fill={officePalette.white} opacity={0.12} />
      ))}
    </Svg>
  </View>
);
