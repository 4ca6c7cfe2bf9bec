import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from './Avatar';
import {Inline} from './Inline';
import {Stack} from './Stack';
import {Text} from './Text';

type Props = {
  name: string;
  /** Quiet lines under the name. Missing ones are left out. */
  details: (string | null)[];
  badge?: ReactNode;
  actions?: ReactNode;
};

/** Heads a page or a card that is about one person. */
export const PersonHeader = ({name, details, badge, actions}: Props) => (
  <Inline>
    <Avatar name={name} size={56} />
    <Stack gap={2} style={styles.words}>
      <Text role="heading" aria-level={2} variant="heading">
        {name}
      </Text>
      {details.filter(Boolean).map(detail => (
        <Text key={detail} variant="small" tone="secondary" selectable>
          {detail}
        </Text>
      ))}
      {badge ? <Inline>{badge}</Inline> : null}
    </Stack>
    {actions}
  </Inline>
);

const styles = StyleSheet.create({words: {flex: 1}});
