import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TAG = 'uploading';

export function useKeepAwakeWhile(isWanted) {
  // A browser drops the lock when its tab is hidden, so it is asked for again on each return.
  const [isInFront, setInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (!isWanted || !isInFront) return undefined;
    // A browser may refuse the wake lock, and the upload goes on without it.
    const held = activateKeepAwakeAsync(TAG).then(
      () => true,
      () => false,
    );
    return () => {
      Promise.allSettled([held.then((isHeld) => isHeld && deactivateKeepAwake(TAG))]);
    };
  }, [isWanted, isInFront]);
}
