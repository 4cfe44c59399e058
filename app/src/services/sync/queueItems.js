import { hasFailed } from '@bmf/rules/queue';

// A queue item is `{ id, seq, kind, projectId, entryId?, updatedAt, label, projectTitle }`, where
// `id` is its changeId or photoId, with `attempts`, `nextTryAt`, `refused` and `reason`, and by kind:
//   entry: fields    photo: slot, photo, photoId    marks: photoId, marks    removeAfter: photoId
// Other people's work that goes again after a restore also has the server's signed `copy`.
// Items and the queue itself are never changed in place.

export const UNTRIED = { attempts: 0, nextTryAt: null, refused: null, reason: null };

export const isCreate = (item) => item.kind === 'entry' && 'createdAt' in item.fields;

export const isFailed = (item) => Boolean(item.refused) || hasFailed(item.attempts);

export function groupBy(items, keyOf) {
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

/** An entry is synced only when its photos are too. */
export function syncState(items) {
  if (items.length === 0) return 'synced';
  return items.some(isFailed) ? 'failed' : 'local';
}
