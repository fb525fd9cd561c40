import { useCallback, useMemo } from 'react';
import itemsOf from '../utils/itemsOf';

/** Adds the `items` so far, and `loadMore`, to an infinite query's result. */
export default function usePagedList(query) {
  const { data, hasNextPage, isFetching, fetchNextPage } = query;

  const items = useMemo(() => itemsOf(data), [data]);

  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);

  return { ...query, items, loadMore };
}
