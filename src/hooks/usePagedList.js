import { useCallback, useMemo } from 'react';

/** Adds the `items` so far, and `loadMore`, to an infinite query's result. */
export default function usePagedList(query) {
  const { data, hasNextPage, isFetching, fetchNextPage } = query;

  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );

  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);

  return { ...query, items, loadMore };
}
