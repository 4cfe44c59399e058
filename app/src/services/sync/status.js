/** The snapshot behind `sync.status()`: a new object only when something in it has changed. */
export function createStatus({ store, emit }) {
  let snapshot = {
    online: true,
    sending: false,
    ...store.queue.totals(),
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

    setProgress(ids, fraction) {
      const going = Object.fromEntries(ids.map((id) => [id, fraction]));
      set({ progress: { ...snapshot.progress, ...going } });
    },

    endProgress(ids) {
      const going = Object.entries(snapshot.progress).filter(([id]) => !ids.includes(id));
      set({ progress: Object.fromEntries(going) });
    },
  };
}
