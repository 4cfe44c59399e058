import { ApiError, OfflineError } from '../api/errors.js';

const PROBE_EVERY_MS = 15_000;
const PROBE_STALL_MS = 10_000;

/** Whether the server can be reached, going by its own answers. */
export function createLink({ api, status }, { run, onReconnect }) {
  const probeTimer = run.timer(() => run.task(check));
  let online = true;
  let outages = 0;
  let confirming = null;

  async function isReachable() {
    try {
      await api.get('/health', undefined, { signal: run.signal, stallMs: PROBE_STALL_MS });
      return true;
    } catch (error) {
      if (error instanceof OfflineError) return false;
      // An error from the API is still an answer from it.
      if (error instanceof ApiError) return true;
      throw error;
    }
  }

  const probe = run.repeatable(async () => {
    const wasOnline = online;
    // Counted from the start, so that a probe which hangs does not stretch the interval.
    probeTimer.after(PROBE_EVERY_MS);
    online = await isReachable();
    status.set({ online });
    if (online) probeTimer.cancel();
    if (!online && wasOnline) outages += 1;
    if (online && !wasOnline) onReconnect();
  });

  async function check() {
    await probe();
    return online;
  }

  /**
   * For a request that has just failed: whether the server can be reached even so. Failures share
   * one probe and never end an outage, or a link that comes and goes would be tried without pause.
   */
  async function confirm() {
    if (!online) return false;
    confirming ??= check().finally(() => {
      confirming = null;
    });
    return confirming;
  }

  return { check, confirm, isOnline: () => online, outages: () => outages };
}
