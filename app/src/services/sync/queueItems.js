import { badgeCount, hasFailed } from '@bmf/rules/queue';

// A queue item is `{ id, seq, kind, projectId, entryId?, updatedAt, label, projectTitle }`, where
// `id` is its changeId or photoId, with `attempts`, `nextTryAt`, `refused` and `reason`, and by kind:
//   entry: fields    photo: slot, photo, photoId    marks: photoId, marks    removeAfter: photoId
// Items and the queue itself are never changed in place.

export const UNTRIED = { attempts: 0, nextTryAt: null, refused: null, reason: null };

export const isCreate = (item) => item.kind === 'entry' && 'createdAt' in item.fields;

export const isFailed = (item) => Boolean(item.refused) || hasFailed(item.attempts);

function perQueue(compute) {
  const results = new WeakMap();
  return (queue) => {
    if (!results.has(queue)) results.set(queue, compute(queue));
    return results.get(queue);
  };
}

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A lane is the items that go one after another: an entry's, or a project's own actions. */
export const laneOf = (item) => item.entryId ?? item.projectId;

export const lanes = perQueue((queue) => groupBy(queue, laneOf));

export const itemsOf = (queue, laneId) => lanes(queue).get(laneId) ?? [];

const tally = (items) => ({ waiting: badgeCount(items), failed: items.filter(isFailed).length });

export const totals = perQueue((queue) => ({
  ...tally(queue),
  bytesLeft: queue.reduce((sum, item) => sum + (item.photo?.bytes ?? 0), 0),
}));

export const totalsByProject = perQueue((queue) => {
  const groups = [...groupBy(queue, (item) => item.projectId)];
  return new Map(groups.map(([projectId, items]) => [projectId, tally(items)]));
});

/** An entry is synced only when its photos are too. */
export function syncState(items) {
  if (items.length === 0) return 'synced';
  return items.some(isFailed) ? 'failed' : 'local';
}
