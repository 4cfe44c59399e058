import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTablet } from '../context/TabletContext';

// An open screen shows new work within 15 seconds.
const POLL_MS = 8000;

/**
 * The office polls for the screen in view. A tablet needs no polling: a change there refreshes
 * every query whose key starts with its topic, `projects`, `entries` or `queue`.
 */
export function useLiveness() {
  const isPolled = !useTablet();
  return { subscribed: useIsFocused(), refetchInterval: isPolled && POLL_MS };
}

export function useLiveQuery(queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn: () => queryFn(), ...useLiveness(), ...options });
}
