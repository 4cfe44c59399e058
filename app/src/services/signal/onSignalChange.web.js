// In Chromium, netinfo does not hear these two events.
const EVENTS = ['online', 'offline'];

/** Calls `listener` when the device joins or leaves a network. Gives the way to stop. */
export function onSignalChange(listener) {
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
