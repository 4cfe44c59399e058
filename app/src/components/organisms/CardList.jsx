import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space } from '../../themes/theme';
import { Loading } from '../atoms/Loading';
import { EmptyState } from '../molecules/EmptyState';
import { QueryState } from '../molecules/QueryState';

const idOf = (item) => item.id;

/** Tells a paged query which of `rows` are in view. The list itself reports only a scroll. */
function useViewReport({ watch }, rows = []) {
  const places = useRef([]);
  const report = () =>
    watch?.(
      'inView',
      places.current.map((index) => rows[index]?.id),
    );
  useEffect(report);
  return ({ viewableItems }) => {
    places.current = viewableItems.map(({ index }) => index);
    report();
  };
}

/**
 * A query's rows, with its loading, error and `empty` states (EmptyState's props). `header` stays
 * in view above them. `items` replaces the query's own, and `grid` gives a wide window two columns.
 */
export function CardList({
  query,
  items,
  renderCard,
  empty,
  header,
  grid,
  onRefresh = query.refetch,
  ...props
}) {
  const { width } = useWindowDimensions();
  const [isRefreshing, setRefreshing] = useState(false);
  const reportView = useViewReport(query, items ?? query.data);
  const refresh = async () => {
    setRefreshing(true);
    await onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <View style={styles.page}>
      {header && <View style={styles.header}>{header}</View>}
      <QueryState query={query}>
        {(data) => (
          <FlashList
            data={items ?? data}
            keyExtractor={idOf}
            renderItem={({ item, index }) => (
              <View style={styles.cell}>{renderCard(item, index)}</View>
            )}
            numColumns={grid && width >= sizes.wide ? 2 : 1}
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            // At the top, a new first row must show, not slide out of sight above.
            maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
            refreshing={isRefreshing}
            onRefresh={refresh}
            onEndReached={() =>
              query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()
            }
            onEndReachedThreshold={2}
            onViewableItemsChanged={reportView}
            ListEmptyComponent={<EmptyState {...empty} />}
            ListFooterComponent={query.hasNextPage ? <Loading /> : null}
            tabIndex={0}
            {...props}
          />
        )}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: sizes.pageWidth, alignSelf: 'center' },
  header: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  list: { padding: 10 },
  cell: { flexGrow: 1, padding: 6 },
});
