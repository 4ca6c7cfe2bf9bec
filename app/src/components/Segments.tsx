import {ScrollView, View} from 'react-native';
import {themedStyles} from '../constants/palette';
import {radius} from '../constants/theme';
import type {Option} from './option';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export const Segments = <const Value,>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.track}>
        {options.map(option => {
          const active = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={active}
              onPress={() => onChange(option.value)}
              style={[styles.segment, active && styles.active]}>
              <Text
                variant="label"
                tone={active ? 'onAccent' : 'secondary'}
                figures>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  group: {
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  track: {flexGrow: 1, padding: 2},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: palette.target + 12,
    minHeight: palette.target,
    paddingHorizontal: 12,
    borderRadius: radius.round,
  },
  active: {backgroundColor: palette.accent},
}));
