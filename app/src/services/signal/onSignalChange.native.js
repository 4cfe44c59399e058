import NetInfo from '@react-native-community/netinfo';

// By default netinfo probes a third party's host. It is only a hint here, so it probes nothing.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the device joins, leaves or changes a network. Gives the way to stop. */
export function onSignalChange(listener) {
  let known;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (known && known !== current) listener();
    known = current;
  });
}
