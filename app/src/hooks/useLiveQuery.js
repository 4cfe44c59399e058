import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTablet } from '../context/TabletContext';

// An open screen shows new work within 15 seconds.
const POLL_MS = 8000;

/**
 * The office polls for the screen in view. A tablet needs no polling: a change there refreshes
 * every query whose key starts with its topic, `projects`, `entries` or `queue`.
 */
function useLiveness() {
  const isPolled = !useTablet();
  return { subscribed: useIsFocused(), refetchInterval: isPolled && POLL_MS };
}

export function useLiveQuery(queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn: () => queryFn(), ...useLiveness(), ...options });
}

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

/** For a list of `{ items, next }` pages. `data` is the rows so far; CardList asks for more. */
export function usePagedQuery(queryKey, fetchPage, options) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: joinPages,
    ...useLiveness(),
    ...options,
  });
}
