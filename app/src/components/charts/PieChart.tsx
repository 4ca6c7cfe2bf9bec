import {percentShares} from '@ropeline/core/series';
import {arc, pie} from 'd3-shape';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {themedStyles, usePalette} from '../../constants/palette';
import {radius} from '../../constants/theme';
import {fittedSize} from '../../utils/fittedSize';
import {Inline} from '../Inline';
import {Text} from '../Text';
import {Dot} from './Dot';
import {usePointer} from './usePointer';

type Slice = {label: string; value: number; colour: string};

type Props = {
  /** What the slices add up to. */
  label: string;
  slices: Slice[];
  formatValue: (value: number) => string;
};

const SIZE = 148;
const OUTER = SIZE / 2 - 4;
const INNER = OUTER - 18;
const TURN = 2 * Math.PI;

const layOut = pie<number>().sortValues(null).padAngle(0.03);
const wedge = arc().cornerRadius(4);

/** A ring with its total inside. The legend is also its text alternative. */
export const PieChart = ({label, slices, formatValue}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const {point, handlers} = usePointer();

  // The counter's minus can leave a count below zero.
  const sizes = slices.map(({value}) => Math.max(0, value));
  const shares = percentShares(sizes);
  const wedges = layOut(sizes).filter(({value}) => value > 0);
  const angle =
    point && (Math.atan2(point.x - SIZE / 2, SIZE / 2 - point.y) + TURN) % TURN;
  const touched =
    angle === null
      ? -1
      : (wedges.find(({endAngle}) => angle < endAngle)?.index ?? -1);
  const centre = slices[touched] ?? {
    label,
    value: sumBy(slices, slice => slice.value),
  };
  const value = formatValue(centre.value);

  return (
    <Inline wrap gap={12} style={styles.chart}>
      <View
        {...handlers}
        accessible
        role="img"
        aria-label={t('common.labelled', {label: centre.label, value})}
        style={styles.pie}>
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
          style={styles.drawing}>
          {wedges.length === 0 && (
            <Circle
              r={(INNER + OUTER) / 2}
              fill="none"
              stroke={palette.fill}
              strokeWidth={OUTER - INNER}
            />
          )}
          {wedges.map(({index, ...angles}) => (
            <Path
              key={index}
              fill={slices[index]?.colour}
              d={
                wedge({
                  ...angles,
                  innerRadius: INNER,
                  outerRadius: index === touched ? SIZE / 2 : OUTER,
                }) ?? ''
              }
            />
          ))}
        </Svg>
        <Text
          variant="heading"
          figures
          style={[
            styles.total,
            {fontSize: fittedSize(value, 2 * INNER - 8, 20)},
          ]}>
          {value}
        </Text>
        <Text variant="caption" tone="secondary" centred numberOfLines={2}>
          {centre.label}
        </Text>
      </View>
      <View style={styles.legend}>
        {slices.map((slice, index) => (
          <Inline
            key={slice.label}
            role="group"
            aria-label={slice.label}
            gap={8}
            style={[styles.row, index === touched && styles.touched]}>
            <Dot colour={slice.colour} />
            <Text variant="small" style={styles.name}>
              {slice.label}
            </Text>
            <Text variant="label" figures>
              {formatValue(slice.value)}
            </Text>
            <Text
              variant="caption"
              tone="secondary"
              figures
              style={styles.share}>
              {t('reports.percent', {percent: shares[index]})}
            </Text>
          </Inline>
        ))}
      </View>
    </Inline>
  );
};

const useStyles = themedStyles(palette => ({
  chart: {flexGrow: 1, justifyContent: 'center', alignContent: 'center'},
  pie: {
    width: SIZE,
    height: SIZE,
    paddingHorizontal: 24,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  drawing: {position: 'absolute', top: 0, left: 0},
  total: {marginHorizontal: -20},
  // With flexShrink too, a phone would ignore the basis and never wrap it.
  legend: {flexGrow: 1, flexBasis: 270, maxWidth: 420},
  row: {minHeight: 34, paddingHorizontal: 4, borderRadius: radius.chip},
  touched: {backgroundColor: palette.tint},
  name: {flex: 1},
  share: {minWidth: 32, textAlign: 'right'},
}));
