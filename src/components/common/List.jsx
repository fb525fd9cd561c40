import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import itemsOf from '../../utils/itemsOf';
import Button from './Button';
import ErrorState from './ErrorState';
import RecyclingList from './RecyclingList';
import SkeletonCards from './SkeletonCards';
import useRefreshControl from './useRefreshControl';

// FlashList would otherwise hold its place and leave a new first row out of sight.
const SHOW_NEW_ROWS = { disabled: true };

const keyOf = item => item.id;

function Gap() {
  return <View style={styles.gap} />;
}

function NoRows({ query, empty = null, skeleton = <SkeletonCards /> }) {
  if (!query || query.isUninitialized || query.data !== undefined) {
    return empty;
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

function NextPage({ query }) {
  if (query?.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading more"
        color={colors.brand}
        style={styles.more}
      />
    );
  }
  if (query?.isFetchNextPageError) {
    return (
      <Button
        variant="quiet"
        label="Load more"
        onPress={query.fetchNextPage}
        style={styles.more}
      />
    );
  }
  return null;
}

/** The rows of `query`, paged or whole. `items` replaces them with rows of the caller's own. */
export default function List({
  query,
  items,
  header,
  empty,
  skeleton,
  ...props
}) {
  const data = query?.data;
  const rows = useMemo(() => items ?? itemsOf(data), [items, data]);
  const refreshControl = useRefreshControl(
    query?.isUninitialized ? undefined : query?.refetch,
  );

  function loadNextPage() {
    if (query?.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <RecyclingList
      data={rows}
      keyExtractor={keyOf}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        <NoRows query={query} empty={empty} skeleton={skeleton} />
      }
      ListFooterComponent={<NextPage query={query} />}
      ItemSeparatorComponent={Gap}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  header: { gap: space.lg, marginBottom: space.md },
  gap: { height: space.md },
  more: { marginTop: space.lg },
});
