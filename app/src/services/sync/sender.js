import { ApiError, OfflineError } from '../api/errors.js';
import { attemptFailed, outcomeOfError, storeOutcomes } from './outcomes.js';
import { isCreate, laneOf } from './queueItems.js';
import { sendChanges, sendPhoto } from './requests.js';
import { nextWork, waitLeft } from './sendOrder.js';

// Small changes have places of their own, so they overtake a backlog of photos.
const AT_ONCE = { batches: 2, photos: 4 };
const PAUSE_AFTER_ERROR_MS = 5000;

/** Empties the queue for as long as `run` lasts. `onSent(items)` follows each request. */
export function createSender(tablet, { run, link, headers, isPaused = () => false, onSent }) {
  const { store, status, clock, serverNow } = tablet;
  const room = { ...AT_ONCE };
  const busyLanes = new Set();
  const batchesUnderWay = new Set();
  const retryTimer = run.timer(pump);
  let pausedUntil = null;

  /** Notes, before it can arrive, that the server may have an entry: a delete must then follow it. */
  async function beginSend(items) {
    const firstSends = items.filter((item) => isCreate(item) && !item.sendBegun);
    if (firstSends.length === 0) return items;
    return store.write((tx) => {
      tx.updateItems(firstSends, () => ({ sendBegun: true }));
      const waitingIds = new Set(tx.queue.map((item) => item.id));
      return items.filter((item) => waitingIds.has(item.id));
    });
  }

  async function exchange(items) {
    const options = { headers, signal: run.signal };
    const [first] = items;
    const outagesBefore = link.outages();
    try {
      if (first.kind !== 'photo') return await sendChanges(tablet, items, options);
      const onProgress = (fraction) => status.setProgress(first.id, fraction);
      return await sendPhoto(tablet, first, { ...options, onProgress });
    } catch (error) {
      // The others in each lane were only waiting behind its first.
      const heads = items.filter((item, at) => at === 0 || laneOf(item) !== laneOf(items[at - 1]));
      if (error instanceof ApiError) {
        return heads.map((item) => outcomeOfError(item, error.status, error.body));
      }
      if (!(error instanceof OfflineError)) throw error;
      // Time offline uses no attempt. A request that fails while the server can be reached does.
      const wasOffline = !(await link.confirm()) || link.outages() !== outagesBefore;
      return wasOffline ? [] : heads.map((item) => attemptFailed(item, error.message));
    }
  }

  async function deliver(planned) {
    const items = await beginSend(planned);
    const outcomes = items.length > 0 ? await exchange(items) : [];
    if (outcomes.length === 0) return;
    const times = { now: clock.now(), at: new Date(serverNow()).toISOString() };
    // A stopped run stores nothing: its answers may be from before a restore.
    await store.write((tx) => run.signal.aborted || storeOutcomes(tx, outcomes, times));
  }

  function launch(place, items) {
    room[place] -= 1;
    for (const item of items) busyLanes.add(laneOf(item));
    const task = run.task(async () => {
      try {
        await deliver(items);
        onSent(items);
      } catch (error) {
        // Such as a full disk. Without a pause, the same request would go again and again.
        pausedUntil = clock.now() + PAUSE_AFTER_ERROR_MS;
        throw error;
      } finally {
        room[place] += 1;
        for (const item of items) busyLanes.delete(laneOf(item));
        batchesUnderWay.delete(task);
        status.setProgress(items[0].id, null);
        pump();
      }
    });
    if (place === 'batches') batchesUnderWay.add(task);
  }

  function pump() {
    if (run.signal.aborted) return;
    const now = clock.now();
    const pause = waitLeft({ nextTryAt: pausedUntil }, now);
    if (link.isOnline() && !isPaused() && pause === 0) {
      const { batches, photos } = nextWork(store.queue, { busyLanes, room, now });
      for (const batch of batches) launch('batches', batch);
      for (const photo of photos) launch('photos', [photo]);
    }
    status.set({ sending: busyLanes.size > 0 });

    const soonest = store.queue.reduce(
      (least, item) => Math.min(least, waitLeft(item, now) || Infinity),
      pause || Infinity,
    );
    if (soonest === Infinity) retryTimer.cancel();
    else retryTimer.after(soonest);
  }

  return { pump, smallChangesSent: () => Promise.all(batchesUnderWay) };
}
