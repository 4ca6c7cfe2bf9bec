import {range} from 'es-toolkit';
import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {backdrops} from '../constants/backdrops';
import {officePalette} from '../constants/theme';

type Props = {seed: string};

const {white} = officePalette;

const hashOf = (seed: string) =>
  [...seed].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003,
    7,
  );

const rings = range(1, 7).map(ring => (
  <Circle
    key={ring}
    r={ring * 34}
    fill="none"
    stroke={white}
    strokeWidth={16 - ring * 2}
  />
));
const beams = range(-3, 4).map(beam => (
  <Path key={beam} d={`M0 -30L${beam * 150 - 36} 220h72z`} fill={white} />
));
const mirrors = range(-4, 5).flatMap(column =>
  range(0, 5).map(row => (
    <Circle
      key={`${column} ${row}`}
      cx={column * 32 + (row % 2) * 16}
      cy={row * 28}
      r={14 - Math.hypot(column, row) * 2.2}
      fill={white}
    />
  )),
);
const patterns = [rings, beams, mirrors];

/** Fills its parent with club lights, always the same ones for a seed. Its lower half is dark. */
export const EventBackdrop = ({seed}: Props) => {
  const id = useId();
  const hash = hashOf(seed);
  const [light, glow, shadow] =
    backdrops[hash % backdrops.length] ?? backdrops[0];
  const x = 230 + (hash % 131);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 220"
        preserveAspectRatio="xMidYMin slice">
        <Defs>
          <RadialGradient
            id={`${id}light`}
            gradientUnits="userSpaceOnUse"
            cx={x}
            cy={0}
            r={380}>
            <Stop offset={0} stopColor={light} />
            <Stop offset={0.45} stopColor={glow} />
            <Stop offset={1} stopColor={shadow} />
          </RadialGradient>
        </Defs>
        <Rect width={400} height={220} fill={`url(#${id}light)`} />
        <G transform={`translate(${x} 12)`} opacity={0.16}>
          {patterns[Math.floor(hash / backdrops.length) % patterns.length]}
        </G>
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`${id}shade`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.1} stopColor={shadow} stopOpacity={0} />
            <Stop offset={0.5} stopColor={shadow} stopOpacity={0.55} />
            <Stop offset={1} stopColor={shadow} stopOpacity={0.95} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}shade)`} />
      </Svg>
    </View>
  );
};
