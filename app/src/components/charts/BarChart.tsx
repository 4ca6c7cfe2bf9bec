import {curveMonotoneX, line} from 'd3-shape';
import {clamp} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {usePalette} from '../../constants/palette';
import {useSize} from '../../utils/useSize';
import {Inline} from '../Inline';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {axisTicks, shortNumber} from './axis';
import {Dot} from './Dot';
import {Readout} from './Readout';
import {usePointer} from './usePointer';

type Series = {name: string; values: number[]};

type Props = {
  /** Each bar's short label on the axis, and its full one on touch. */
  labels: {short: string; full: string}[];
  bars: Series;
  /** Drawn as a dashed line over the bars. */
  comparison?: Series;
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
};

const TOP = 8;
const BOTTOM = 24;
const LEFT = 44;
const LABEL_WIDTH = 56;
const WIDEST_BAR = 36;

const curve = line().curve(curveMonotoneX);

const barShape = (centre: number, top: number, base: number, width: number) => {
  const r = Math.min(5, width / 2, base - top);
  return `M${centre - width / 2} ${base}V${top + r}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${base}z`;
};

export const BarChart = ({
  labels,
  bars,
  comparison,
  formatValue,
  formatTick = shortNumber,
}: Props) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const {width, height, onLayout} = useSize();
  const {point, handlers} = usePointer();

  const series = [
    {...bars, colour: palette.accent},
    ...(comparison ? [{...comparison, colour: palette.secondary}] : []),
  ];
  const ticks = axisTicks(Math.max(0, ...series.flatMap(one => one.values)));
  const base = height - BOTTOM;
  const slot = (width - LEFT) / labels.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const xOf = (index: number) => LEFT + slot * (index + 0.5);
  const yOf = (value = 0) =>
    base - (Math.max(0, value) / Math.max(...ticks)) * (base - TOP);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const touched = point
    ? clamp(Math.floor((point.x - LEFT) / slot), 0, labels.length - 1)
    : null;

  const spoken = series.map(({name, values}) =>
    t('reports.chart', {
      name,
      values: values
        .map((value, index) => `${labels[index]?.full} ${formatValue(value)}`)
        .join('; '),
    }),
  );

  const drawing = (
    <>
      <Svg width={width} height={height} style={styles.drawing}>
        {ticks.map(tick => (
          <Line
            key={tick}
            x1={LEFT}
            x2={width}
            y1={yOf(tick)}
            y2={yOf(tick)}
            stroke={tick === 0 ? palette.outline : palette.line}
          />
        ))}
        {bars.values.map((value, index) => (
          <Path
            key={index}
            d={barShape(xOf(index), yOf(value), base, barWidth)}
            fill={palette.accent}
            opacity={touched === null || touched === index ? 1 : 0.45}
          />
        ))}
        {comparison && (
          <Path
            d={
              curve(
                comparison.values.map((value, index) => [
                  xOf(index),
                  yOf(value),
                ]),
              ) ?? ''
            }
            fill="none"
            stroke={palette.secondary}
            strokeWidth={2}
            strokeDasharray="4 5"
            strokeLinecap="round"
          />
        )}
        {comparison && touched !== null && (
          <Circle
            cx={xOf(touched)}
            cy={yOf(comparison.values[touched])}
            r={4}
            fill={palette.secondary}
          />
        )}
      </Svg>
      {ticks.map(tick => (
        <Text
          key={tick}
          {...axisText}
          style={[styles.tick, {top: yOf(tick) - 8}]}>
          {formatTick(tick)}
        </Text>
      ))}
      {labels.map(
        ({short}, index) =>
          index % labelEvery === 0 && (
            <Text
              key={index}
              {...axisText}
              style={[styles.label, {left: xOf(index) - LABEL_WIDTH / 2}]}>
              {short}
            </Text>
          ),
      )}
    </>
  );

  const readoutAt = (index: number) => (
    <Readout
      title={labels[index]?.full}
      lines={series.map(({name, colour, values}) => ({
        colour,
        value: formatValue(values[index] ?? 0),
        name: comparison && name,
      }))}
      place={
        xOf(index) > width / 2
          ? {right: width - xOf(index) + barWidth / 2 + 4}
          : {left: xOf(index) + barWidth / 2 + 4}
      }
    />
  );

  return (
    <Stack gap={8} style={styles.chart}>
      <View
        {...handlers}
        accessible
        role="img"
        aria-label={spoken.join('. ')}
        onLayout={onLayout}
        style={styles.plot}>
        {width > LEFT && drawing}
        {touched !== null && readoutAt(touched)}
      </View>
      {comparison && (
        <Inline wrap gap={16} style={styles.legend}>
          {series.map(({name, colour}) => (
            <Inline key={name} gap={8}>
              <Dot colour={colour} />
              <Text variant="caption" tone="secondary">
                {name}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Stack>
  );
};

const axisText = {
  variant: 'caption',
  tone: 'secondary',
  figures: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

const styles = StyleSheet.create({
  chart: {flexGrow: 1},
  plot: {flexGrow: 1, minHeight: 184, pointerEvents: 'box-only'},
  drawing: {position: 'absolute'},
  tick: {
    position: 'absolute',
    width: LEFT - 8,
    textAlign: 'right',
    fontWeight: '500',
  },
  label: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontWeight: '500',
  },
  legend: {justifyContent: 'center'},
});
