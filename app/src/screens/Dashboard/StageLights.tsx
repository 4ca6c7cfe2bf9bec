import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {warmRamp} from '../../constants/theme';

const [, amber, orange, , wine] = warmRamp;

const BEAMS = [
  'M57 -8L22 100H35z',
  'M57 -8L46 100H55z',
  'M57 -8L66 100H79z',
  'M57 -8L96 100H118z',
];

/** Fills its parent with a warm glow that stays dark enough for white text. */
export const StageLights = () => {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}wash`} x1="0" y1="0" x2="1" y2="0.7">
            <Stop offset="0" stopColor={wine} stopOpacity={0.85} />
            <Stop offset="1" stopColor={wine} stopOpacity={0.08} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`} cx="57%" cy="0%" r="50%">
            <Stop offset="0" stopColor={orange} stopOpacity={0.4} />
            <Stop offset="1" stopColor={orange} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}beam`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={amber} stopOpacity={0.2} />
            <Stop offset="1" stopColor={amber} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id}wash)`} />
        <Rect width={100} height={100} fill={`url(#${id}glow)`} />
        {BEAMS.map(beam => (
          <Path key={beam} d={beam} fill={`url(#${id}beam)`} />
        ))}
      </Svg>
    </View>
  );
};
