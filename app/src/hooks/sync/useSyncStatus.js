import { useSyncExternalStore } from 'react';
import { useTablet } from '../../context/TabletContext';

/** Pass `select` for one plain value: the whole status changes with every upload's progress. */
export function useSyncStatus(select = (status) => status) {
  const tablet = useTablet();
  return useSyncExternalStore(tablet.subscribe, () => select(tablet.sync.status()));
}
