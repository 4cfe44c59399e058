import { useQueryClient } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useTablet } from '../../context/TabletContext';
import { onSignalChange } from '../../services/signal/onSignalChange';
import { useSyncStatus } from './useSyncStatus';

const AWAKE_TAG = 'uploading';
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
  const isSending = useSyncStatus((status) => status.sending);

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

  useEffect(() => {
    if (!isSending) return undefined;
    // A browser may refuse the wake lock, and the upload goes on without it.
    const held = activateKeepAwakeAsync(AWAKE_TAG).then(
      () => true,
      () => false,
    );
    return () => {
      held.then((isHeld) => isHeld && deactivateKeepAwake(AWAKE_TAG));
    };
  }, [isSending]);
}
