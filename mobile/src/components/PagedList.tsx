import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  QueryPlaceholder,
  type QueryState,
} from '@bhunadi/mobile/src/components/QueryPlaceholder';
import {spacing} from '@bhunadi/mobile/src/theme';

type PagedQuery<Item> = QueryState & {
  data?: {pages: {items: Item[]}[]};
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
};

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState?: ReactNode;
  header?: ReactNode;
  isHeaderOnly?: boolean;
  /** A change scrolls to the first match. */
  search?: string;
};

export const PagedList = <Item extends {id: string}>({
  query,
  renderItem,
  emptyState,
  header,
  isHeaderOnly = false,
  search,
}: Props<Item>): ReactNode => {
  const list = useRef<FlashListRef<Item>>(null);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  // After an error, `query.data` can be the result of an earlier search or filter.
  const showsItems = !isHeaderOnly && !query.error;

  useEffect(() => {
    list.current?.scrollToTop();
  }, [search]);

  return (
    <FlashList
      ref={list}
      data={showsItems ? items : []}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        isHeaderOnly ? null : (
          <QueryPlaceholder query={query} emptyState={emptyState} />
        )
      }
      onEndReached={
        showsItems && query.hasNextPage ? query.fetchNextPage : undefined
      }
      // With the default, a new first item is inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {padding: spacing.md},
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
  item: {paddingBottom: spacing.sm},
});
