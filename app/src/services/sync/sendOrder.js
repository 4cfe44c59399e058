import { LIMITS } from '@bmf/rules/limits';
import { retryDelayMs } from '@bmf/rules/queue';

const LONGEST_WAIT_MS = retryDelayMs(Infinity);
// A character takes up to three bytes, and the server limits a body's size.
const BATCH_CHARACTERS = LIMITS.jsonBytes / 4;
const GO_ALONE = ['photo', 'delete', 'marks'];

/** How long an item has yet to wait. A wait longer than any given means the clock was set back. */
export function waitLeft({ nextTryAt }, now) {
  const left = (nextTryAt ?? now) - now;
  return left > LONGEST_WAIT_MS ? 0 : Math.max(0, left);
}

const isDue = (item, now) => !item.refused && (!item.nextTryAt || waitLeft(item, now) === 0);

/** How long until the next item's wait ends, or Infinity. */
export function soonestTry(queue, now) {
  let soonest = Infinity;
  const consider = (item) => {
    if (item.nextTryAt) soonest = Math.min(soonest, waitLeft(item, now) || Infinity);
  };
  queue.lanes.forEach((lane) => lane.items.forEach(consider));
  return soonest;
}

/** The items at the head of a lane that can go in one request now. */
function nextRun(lane, canGo) {
  const run = [];
  for (const item of lane.inSendOrder) {
    const goesAlone = GO_ALONE.includes(item.kind);
    if (!canGo(item) || (goesAlone && run.length > 0)) break;
    run.push(item);
    if (goesAlone || run.length === LIMITS.changesPerBatch / 4) break;
  }
  return run;
}

/** The photo at the head of a lane and, if it is a Before, the untried After that follows it. */
function pairAt(lane, canGo) {
  const [first, next] = lane.inSendOrder;
  const isPair = first.slot === 'before' && next?.kind === 'photo' && next.slot === 'after';
  return isPair && next.attempts === 0 && canGo(next) ? [first, next] : [first];
}

export function toChange(item) {
  const { kind, id, projectId, entryId, updatedAt, fields, photoId, marks, copy } = item;
  return { kind, changeId: id, projectId, entryId, updatedAt, fields, photoId, marks, copy };
}

/** A change that has failed before goes without other entries', in case it fails their request. */
function toBatches(runs, wanted) {
  const isFresh = (run) => run.every((item) => item.attempts === 0);
  const batches = [];
  let characters = 0;
  for (const run of runs.filter(isFresh)) {
    const size = JSON.stringify(run.map(toChange)).length;
    const batch = batches.at(-1);
    characters += size;
    if (batch?.length + run.length <= LIMITS.changesPerBatch && characters <= BATCH_CHARACTERS) {
      batch.push(...run);
    } else {
      if (batches.length === wanted) break;
      batches.push([...run]);
      characters = size;
    }
  }
  return [...batches, ...runs.filter((run) => !isFresh(run))].slice(0, wanted);
}

/** What to send next: up to `room.batches` lists of small changes, and `room.uploads` of photos. */
export function nextWork(queue, { busyLanes, room, mayPair, now }) {
  const hasEntryWork = (projectId) =>
    queue.totalsByProject().get(projectId).waiting > queue.lanes.get(projectId).waiting;
  const canGo = (item) =>
    isDue(item, now) && !(item.kind === 'complete' && hasEntryWork(item.projectId));

  const smallRuns = [];
  const untriedPhotos = [];
  const triedPhotos = [];
  queue.lanes.forEach((lane) => {
    const first = lane.inSendOrder[0];
    if (busyLanes.has(lane.id) || !canGo(first)) return;
    if (first.kind !== 'photo') smallRuns.push(nextRun(lane, canGo));
    else if (first.attempts > 0) triedPhotos.push([first]);
    else if (untriedPhotos.length < room.uploads) {
      untriedPhotos.push(mayPair ? pairAt(lane, canGo) : [first]);
    }
  });
  triedPhotos.sort(([a], [b]) => a.attempts - b.attempts);
  return {
    batches: toBatches(smallRuns, room.batches),
    uploads: [...untriedPhotos, ...triedPhotos].slice(0, room.uploads),
  };
}
