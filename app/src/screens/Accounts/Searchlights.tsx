import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {officePalette} from '../../constants/theme';

const BEAMS = [
  'M8 104L-6 0h12z',
  'M8 104L18 0h14z',
  'M92 104L68 0h14z',
  'M92 104L94 0h12z',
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
