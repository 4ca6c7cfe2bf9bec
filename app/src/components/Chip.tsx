import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {usePalette} from '../constants/palette';
import {radius, type Tone} from '../constants/theme';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {label: string; tone?: Tone; icon?: LucideIcon};

export const Chip = ({label, tone = 'neutral', icon: Icon}: Props) => {
  const {text, fill} = usePalette().tones[tone];
  return (
    <Inline gap={4} style={[styles.chip, {backgroundColor: fill}]}>
      {Icon && <Icon size={14} color={text} />}
      <Text variant="caption" tone={tone} figures numberOfLines={1}>
        {label}
      </Text>
    </Inline>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.chip,
  },
});
