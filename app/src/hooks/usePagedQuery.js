import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { refreshPages } from '../utils/refreshPages';
import { useLiveness } from './useLiveQuery';

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * For a list of `{ items, next }` pages. `data` is the rows so far; CardList asks for more.
 * Only the rows named by `watch(reason, ids)`, such as those in view, are kept up to date.
 */
export function usePagedQuery(queryKey, fetchPage, options) {
  const queryClient = useQueryClient();
  const watched = useRef({});
  const isWatched = ({ items }) =>
    Object.values(watched.current).some((ids) => items.some(({ id }) => ids.has(id)));

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    // Left to itself, a refetch reads every page that has been loaded.
    persister: (readAsUsual, _context, { state: { data, fetchMeta } }) =>
      data && !fetchMeta?.fetchMore ? refreshPages(data, isWatched, fetchPage) : readAsUsual(),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: joinPages,
    ...useLiveness(),
    ...options,
  });
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  function catchUp() {
    const { pages = [] } = queryClient.getQueryData(queryKey) ?? {};
    if (pages.some((page) => page.isStale && isWatched(page))) refetch({ cancelRefetch: false });
  }
  // The list may have been scrolled while it was being read.
  const onRead = useEffectEvent(catchUp);
  useEffect(() => onRead(), [query.dataUpdatedAt]);

  function watch(reason, ids) {
    watched.current[reason] = new Set(ids);
    catchUp();
  }
  return { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage, watch };
}
