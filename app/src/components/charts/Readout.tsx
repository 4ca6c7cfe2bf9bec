import {View, type ViewStyle} from 'react-native';
import {themedStyles} from '../../constants/palette';
import {radius, shadow} from '../../constants/theme';
import {Inline} from '../Inline';
import {Text} from '../Text';
import {Dot} from './Dot';

type Props = {
  title?: string;
  lines: {colour: string; value: string; name?: string}[];
  place: Pick<ViewStyle, 'left' | 'right'>;
};

/** Floats over a chart with the values at the touched place. */
export const Readout = ({title, lines, place}: Props) => (
  <View style={[useStyles().readout, place]}>
    <Text variant="caption" tone="secondary">
      {title}
    </Text>
    {lines.map(({colour, value, name}) => (
      <Inline key={colour} gap={4}>
        <Dot colour={colour} />
        <Text variant="label" figures>
          {value}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {name}
        </Text>
      </Inline>
    ))}
  </View>
);

const useStyles = themedStyles(palette => ({
  readout: {
    position: 'absolute',
    gap: 4,
    padding: 8,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
}));
