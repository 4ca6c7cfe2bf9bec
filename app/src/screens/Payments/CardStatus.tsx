import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Inline} from '../../components/Inline';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {usePalette} from '../../constants/palette';
import {radius} from '../../constants/theme';

type Props = {
  title: string;
  message: string;
  /** Left out, a spinner. */
  icon?: LucideIcon;
  tone?: 'red' | 'amber';
  children: ReactNode;
};

export const CardStatus = ({
  title,
  message,
  icon: Icon,
  tone,
  children,
}: Props) => {
  const palette = usePalette();
  const {text, fill} = tone
    ? palette.tones[tone]
    : {text: palette.accentText, fill: palette.tint};
  return (
    <Stack gap={12}>
      <Inline
        gap={16}
        role="status"
        aria-live="polite"
        style={[styles.status, {backgroundColor: fill}]}>
        {Icon ? (
          <Icon size={36} color={text} />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={text} />
        )}
        <View style={styles.words}>
          <Text role="heading" variant="title" figures>
            {title}
          </Text>
          <Text variant="small" tone="neutral">
            {message}
          </Text>
        </View>
      </Inline>
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  status: {padding: 16, borderRadius: radius.card},
  words: {flex: 1, gap: 4},
});
