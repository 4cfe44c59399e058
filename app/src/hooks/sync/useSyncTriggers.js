import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useTablet } from '../../context/TabletContext';
import { onSignalChange } from '../../services/signal/onSignalChange';
import { useKeepAwakeWhile } from './useKeepAwakeWhile';
import { useSyncStatus } from './useSyncStatus';

const REFRESH_AT_MOST_EVERY_MS = 300;

/** Redraws what a change touched: at once, and no more than a few times a second in a backlog. */
function refreshOnChange(tablet, queryClient) {
  const stale = new Set();
  let timer = null;
  const flush = () => {
    timer = stale.size > 0 ? setTimeout(flush, REFRESH_AT_MOST_EVERY_MS) : null;
    stale.forEach((topic) => queryClient.invalidateQueries({ queryKey: [topic] }));
    stale.clear();
  };
  const unsubscribe = tablet.subscribe(({ topic }) => {
    if (topic === 'status') return;
    stale.add(topic);
    timer ??= setTimeout(flush);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Syncs on start, foreground and reconnect, and keeps the screen awake while a backlog goes up. */
export function useSyncTriggers() {
  const tablet = useTablet();
  const queryClient = useQueryClient();
  useKeepAwakeWhile(useSyncStatus((status) => status.sending));

  useEffect(() => refreshOnChange(tablet, queryClient), [tablet, queryClient]);

  useEffect(() => {
    tablet.sync.start();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && tablet.sync.now(),
    );
    const stopListening = onSignalChange(tablet.sync.now);
    return () => {
      foreground.remove();
      stopListening();
    };
  }, [tablet]);
}
