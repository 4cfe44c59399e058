import { totals } from './queueItems.js';

/** The snapshot behind `sync.status()`: a new object only when something in it has changed. */
export function createStatus({ store, emit }) {
  let snapshot = {
    online: true,
    sending: false,
    ...totals(store.queue),
    progress: {},
    lastSyncAt: store.state.lastSyncAt,
    storage: { low: false, freeBytes: null, persisted: true },
  };

  function set(changes) {
    const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(snapshot[name]);
    if (!Object.entries(changes).some(differs)) return;
    snapshot = { ...snapshot, ...changes };
    emit({ topic: 'status' });
  }

  return {
    get: () => snapshot,
    set,
    setStorage: (changes) => set({ storage: { ...snapshot.storage, ...changes } }),

    /** A `fraction` of null ends the item's upload. */
    setProgress(id, fraction) {
      const progress = { ...snapshot.progress, [id]: fraction };
      if (fraction === null) delete progress[id];
      set({ progress });
    },
  };
}
