import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../constants/palette';
import {radius, type Tone} from '../constants/theme';
import {Inline} from './Inline';
import {Text} from './Text';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
};

const icons = {
  neutral: Info,
  blue: Info,
  green: CircleCheck,
  amber: TriangleAlert,
  red: CircleAlert,
};

export const Notice = ({
  message,
  title,
  tone = 'blue',
  icon: Icon = icons[tone],
  action,
}: Props) => {
  const {text, fill} = usePalette().tones[tone];
  return (
    <Inline
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: fill}]}>
      <Icon size={20} color={text} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {message}
        </Text>
      </View>
      {action}
    </Inline>
  );
};

const styles = StyleSheet.create({
  notice: {padding: 12, borderRadius: radius.tile},
  words: {flex: 1},
});
