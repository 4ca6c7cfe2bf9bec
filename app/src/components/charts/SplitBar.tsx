import {sumBy} from 'es-toolkit';
import {View} from 'react-native';
import {themedStyles} from '../../constants/palette';
import {radius} from '../../constants/theme';

type Props = {whole: number; parts: {value: number; colour: string}[]};

/** Draws shares of a whole whose figures are written beside it. */
export const SplitBar = ({whole, parts}: Props) => {
  const shown = parts.filter(({value}) => value > 0);
  const rest = Math.max(0, whole - sumBy(shown, part => part.value));
  return (
    <View aria-hidden style={useStyles().track}>
      {shown.map(({value, colour}) => (
        <View key={colour} style={{flex: value, backgroundColor: colour}} />
      ))}
      <View style={{flex: rest}} />
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    height: 6,
    marginTop: 'auto',
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: palette.line,
  },
}));
