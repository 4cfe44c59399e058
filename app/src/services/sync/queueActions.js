import { SaveError } from './errors.js';
import { isCreate, isFailed, laneOf } from './queueItems.js';

const toListed = (item) => ({
  id: item.id,
  kind: item.kind,
  isNewEntry: isCreate(item),
  entryId: item.entryId ?? null,
  projectId: item.projectId,
  label: item.label ?? null,
  projectTitle: item.projectTitle,
  slot: item.slot ?? null,
  photoId: item.photoId ?? null,
  bytes: item.photo?.bytes ?? 0,
  attempts: item.attempts,
  nextTryAt: item.nextTryAt && new Date(item.nextTryAt).toISOString(),
  failed: isFailed(item),
  refused: Boolean(item.refused),
  reason: item.reason,
});

/** Ends the wait of those `items` that have one, refused or not. */
export const makeDue = (tx, items) =>
  tx.updateItems(
    items.filter((item) => item.nextTryAt || item.refused),
    () => ({ nextTryAt: null, refused: null }),
  );

async function discard(tx, item) {
  if (!isFailed(item)) throw new SaveError('not_failed', 'This is being sent, and has not failed.');
  const lane = tx.queue.itemsOf(laneOf(item));
  await tx.loadRows([item.entryId]);
  if (isCreate(item) && !tx.row(item.entryId).server) {
    tx.dequeue(lane);
    await tx.forgetRow(item.entryId);
  } else {
    const isItsMarks = (other) => other.kind === 'marks' && other.photoId === item.id;
    tx.dequeue([item, ...lane.filter(isItsMarks)]);
  }
}

export function createQueueActions({ store, reconnect }) {
  const withItem = (id, action) =>
    store.write((tx) => {
      const item = tx.queue.items().find((waiting) => waiting.id === id);
      return item && action(tx, item);
    });

  return {
    list: async () => store.queue.items().map(toListed),

    async retry(id) {
      await withItem(id, (tx, item) => makeDue(tx, tx.queue.itemsOf(laneOf(item))));
      await reconnect();
    },

    async retryAll() {
      await store.write((tx) => makeDue(tx, tx.queue.items()));
      await reconnect();
    },

    /** Discarding a new entry discards its photos with it. */
    discard: (id) => withItem(id, discard),
  };
}
