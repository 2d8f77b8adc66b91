import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { sizes } from '../../themes/theme';
import { EmptyState, type EmptyProps } from '../states/EmptyState';
import { Loading } from '../states/Loading';
import { QueryState, StaleWarning, type Query } from '../states/QueryState';
import { PlaceInList } from './place-in-list';

/** What `usePages` returns. For a plain read, pass `{ ...query, items }`. */
export interface ListQuery<Item> extends Query<unknown> {
  items: readonly Item[];
  loadMore?(): void;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
}

interface Props<Item> {
  query: ListQuery<Item>;
  renderItem(item: Item, index: number): ReactElement;
  empty: EmptyProps;
  /** The item's `id`, unless given. */
  keyOf?(item: Item): string;
  /** Scrolls with the list, and stays through loading and errors. */
  header?: ReactNode;
  gap?: number;
}

const idOf = (item: unknown): string => (item as { id: string }).id;

export function PagedList<Item>({
  query,
  renderItem,
  empty,
  keyOf = idOf,
  header,
  gap = sizes.gap,
}: Props<Item>): ReactElement {
  const paddingBottom = useBottomSpace();
  const refreshControl = usePullToRefresh();
  // As in QueryState, older rows outlive a lost connection, but not a refusal.
  const items = query.error && !query.error.passing ? [] : query.items;
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>
          <PlaceInList value={index}>{renderItem(item, index)}</PlaceInList>
        </View>
      )}
      onEndReached={query.loadMore}
      // The default waits for the last two pixels.
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length > 0 && <StaleWarning query={query} />}
        </View>
      }
      ListEmptyComponent={
        <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>
      }
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  header: { gap: sizes.gap, paddingTop: 4, paddingBottom: sizes.gap },
});
