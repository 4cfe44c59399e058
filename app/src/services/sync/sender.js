import { ApiError, OfflineError } from '../api/errors.js';
import { attemptFailed, outcomeOfError, storeOutcomes } from './outcomes.js';
import { isCreate, laneOf } from './queueItems.js';
import { sendChanges, sendPhotos } from './requests.js';
import { nextWork, soonestTry, waitLeft } from './sendOrder.js';

// Small changes have places of their own, so they overtake a backlog of photos.
const AT_ONCE = { batches: 2, uploads: 4 };
const PAUSE_AFTER_ERROR_MS = 5000;
// While a backlog fills every place, its answers share a commit, and the screen is redrawn once.
const GATHER = { answers: 32, ms: 1000 };

const idsOf = (items) => items.map((item) => item.id);

/**
 * Empties the queue for as long as `run` lasts. Each outcome passes through `review`, and
 * `onSent(items)` follows its storing.
 */
export function createSender(tablet, { run, link, getHeaders, onSent, ...options }) {
  const { isPaused = () => false, review = (outcome) => outcome } = options;
  const { store, status, clock, serverNow } = tablet;
  const room = { ...AT_ONCE };
  const busyLanes = new Set();
  const batchesUnderWay = new Set();
  const retryTimer = run.timer(pump);
  const gatherTimer = run.timer(() => run.task(storeGathered));
  const gathered = [];
  let pausedUntil = null;
  // A pair saves a request and a commit, but loses twice as much when a poor link cuts it off.
  let mayPair = false;

  /** Notes, before it can arrive, that the server may have an entry: a delete must then follow it. */
  async function beginSend(items) {
    const firstSends = items.filter((item) => isCreate(item) && !item.sendBegun);
    if (firstSends.length === 0) return items;
    return store.write((tx) => {
      tx.updateItems(firstSends, () => ({ sendBegun: true }));
      return items.filter((item) => tx.queue.current(item));
    });
  }

  async function exchange(items) {
    const request = { headers: getHeaders(), signal: run.signal };
    const [first] = items;
    const outagesBefore = link.outages();
    try {
      if (first.kind !== 'photo') return await sendChanges(tablet, items, request);
      const onProgress = (fraction) => status.setProgress(idsOf(items), fraction);
      return await sendPhotos(tablet, items, { ...request, onProgress });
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

  /** Stores the outcomes that `getOutcomes` gives for `items`, whose lanes may then go on. */
  async function settle(items, getOutcomes) {
    try {
      const outcomes = (await getOutcomes()).map(review);
      const times = { now: clock.now(), at: new Date(serverNow()).toISOString() };
      // A stopped run stores nothing: its answers may be from before a restore.
      if (outcomes.length > 0) {
        await store.write((tx) => run.signal.aborted || storeOutcomes(tx, outcomes, times));
      }
      onSent(items);
    } catch (error) {
      // Such as a full disk. Without a pause, the same request would go again and again.
      pausedUntil = clock.now() + PAUSE_AFTER_ERROR_MS;
      throw error;
    } finally {
      for (const item of items) busyLanes.delete(laneOf(item));
      status.endProgress(idsOf(items));
      pump();
    }
  }

  function launchBatch(planned) {
    room.batches -= 1;
    for (const item of planned) busyLanes.add(laneOf(item));
    const task = run.task(() =>
      settle(planned, async () => {
        try {
          const items = await beginSend(planned);
          return items.length > 0 ? await exchange(items) : [];
        } finally {
          room.batches += 1;
        }
      }).finally(() => batchesUnderWay.delete(task)),
    );
    batchesUnderWay.add(task);
  }

  async function storeGathered() {
    gatherTimer.cancel();
    const outcomes = gathered.splice(0);
    const items = outcomes.map((outcome) => outcome.item);
    if (items.length > 0) await settle(items, () => outcomes);
  }

  function launchUpload(photos) {
    room.uploads -= 1;
    busyLanes.add(laneOf(photos[0]));
    run.task(async () => {
      const answer = exchange(photos);
      const [{ value: outcomes = [] }] = await Promise.allSettled([answer]);
      room.uploads += 1;
      const gotThrough =
        outcomes.length > 0 && outcomes.every(({ type }) => type === 'acknowledged');
      mayPair = gotThrough;
      if (gotThrough) {
        if (gathered.length === 0) gatherTimer.after(GATHER.ms);
        gathered.push(...outcomes);
        pump();
      } else {
        await settle(photos, () => answer);
      }
      if (room.uploads > 0 || gathered.length >= GATHER.answers) await storeGathered();
    });
  }

  function pump() {
    if (run.signal.aborted) return;
    const now = clock.now();
    const pause = waitLeft({ nextTryAt: pausedUntil }, now);
    if (link.isOnline() && !isPaused() && pause === 0) {
      const { batches, uploads } = nextWork(store.queue, { busyLanes, room, mayPair, now });
      for (const batch of batches) launchBatch(batch);
      for (const photos of uploads) launchUpload(photos);
    }
    status.set({ sending: busyLanes.size > 0 });

    const soonest = Math.min(pause || Infinity, soonestTry(store.queue, now));
    if (soonest === Infinity) retryTimer.cancel();
    else retryTimer.after(soonest);
  }

  return { pump, smallChangesSent: () => Promise.all(batchesUnderWay) };
}
