import {arc} from 'd3-shape';
import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../constants/palette';

type Props = {
  label: string;
  share: number;
  colour: string;
  children: ReactNode;
};

const SIZE = 148;
const THICKNESS = 10;
const SWEEP = 1.5 * Math.PI;

const band = (share: number) =>
  arc().cornerRadius(THICKNESS)({
    innerRadius: SIZE / 2 - THICKNESS,
    outerRadius: SIZE / 2,
    startAngle: -SWEEP / 2,
    endAngle: SWEEP * (clamp(share, 0.03, 1) - 0.5),
  }) ?? '';

/** An open ring that fills from 0 to 1, round its children. */
export const Gauge = ({label, share, colour, children}: Props) => (
  <View accessible role="img" aria-label={label} style={styles.gauge}>
    <Svg
      width={SIZE}
      height={SIZE}
      viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      style={StyleSheet.absoluteFill}>
      <Path d={band(1)} fill={usePalette().text} opacity={0.16} />
      {share > 0 && <Path d={band(share)} fill={colour} />}
    </Svg>
    {children}
  </View>
);

const styles = StyleSheet.create({
  gauge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
