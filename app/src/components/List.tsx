import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../constants/theme';

export type ListProps<Item> = {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows, inside the page's gutter. */
  header?: ReactNode;
  empty: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
};

/** Draws only the rows in view. Its parent must not scroll. */
export const List = <Item,>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  footer,
  onEndReached,
}: ListProps<Item>) => (
  <FlashList
    data={items}
    keyExtractor={keyOf}
    renderItem={({item}) => renderItem(item)}
    ListHeaderComponent={
      header ? <View style={styles.header}>{header}</View> : undefined
    }
    ListEmptyComponent={empty}
    ListFooterComponent={footer}
    onEndReached={onEndReached}
    onEndReachedThreshold={1}
    // Otherwise a row that is added at the top lands out of sight.
    maintainVisibleContentPosition={{disabled: true}}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: {paddingTop: 8, paddingBottom: GUTTER},
  header: {
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 12,
  },
});
