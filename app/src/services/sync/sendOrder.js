import { LIMITS } from '@bmf/rules/limits';
import { retryDelayMs } from '@bmf/rules/queue';
import { isCreate, lanes } from './queueItems.js';

const LONGEST_WAIT_MS = retryDelayMs(Infinity);
// A character takes up to three bytes, and the server limits a body's size.
const BATCH_CHARACTERS = LIMITS.jsonBytes / 4;

/** How long an item has yet to wait. A wait longer than any given means the clock was set back. */
export function waitLeft({ nextTryAt }, now) {
  const left = (nextTryAt ?? now) - now;
  return left > LONGEST_WAIT_MS ? 0 : Math.max(0, left);
}

const isDue = (item, now) => !item.refused && waitLeft(item, now) === 0;

// A delete goes first, since the photos that it discards would make the server refuse it.
function rank(item) {
  if (item.kind === 'delete') return 0;
  if (item.kind === 'entry') return isCreate(item) ? 1 : 2;
  return item.slot === 'before' ? 3 : 4;
}

/** The items at the head of a lane that can go in one request now. */
function nextRun(items, canGo) {
  const run = [];
  for (const item of [...items].sort((a, b) => rank(a) - rank(b) || a.seq - b.seq)) {
    const goesAlone = ['photo', 'delete', 'marks'].includes(item.kind);
    if (!canGo(item) || (goesAlone && run.length > 0)) break;
    run.push(item);
    if (goesAlone || run.length === LIMITS.changesPerBatch / 4) break;
  }
  return run;
}

export const toChange = ({ kind, id, projectId, entryId, updatedAt, fields, photoId, marks }) => ({
  kind,
  changeId: id,
  projectId,
  entryId,
  updatedAt,
  fields,
  photoId,
  marks,
});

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

/** What to send next: up to `room.batches` lists of small changes, and `room.photos` photos. */
export function nextWork(queue, { busyLanes, room, now }) {
  const withEntryWork = new Set(queue.filter((item) => item.entryId).map((item) => item.projectId));
  const canGo = (item) =>
    isDue(item, now) && !(item.kind === 'complete' && withEntryWork.has(item.projectId));

  const smallRuns = [];
  const photos = [];
  for (const [laneId, items] of lanes(queue)) {
    const run = busyLanes.has(laneId) ? [] : nextRun(items, canGo);
    if (run[0]?.kind === 'photo') photos.push(run[0]);
    else if (run.length > 0) smallRuns.push(run);
  }
  return {
    batches: toBatches(smallRuns, room.batches),
    photos: photos.sort((a, b) => a.attempts - b.attempts).slice(0, room.photos),
  };
}
