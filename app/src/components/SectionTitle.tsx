import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Inline} from './Inline';
import {Text} from './Text';

export type SectionTitleProps = {
  title: string;
  detail?: string;
  action?: ReactNode;
};

export const SectionTitle = ({title, detail, action}: SectionTitleProps) => (
  <Inline>
    <View style={styles.titles}>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
    {action}
  </Inline>
);

const styles = StyleSheet.create({titles: {flex: 1}});
