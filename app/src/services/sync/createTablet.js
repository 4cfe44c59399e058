import { systemClock } from '../api/systemClock.js';
import { migrate } from '../database/migrations.js';
import { createDrafts, createPreferences } from './drafts.js';
import { startEngine } from './engine.js';
import { createEntryEdits } from './entryEdits.js';
import { createEntryReads } from './entryReads.js';
import { createFileCache } from './fileCache.js';
import { handIn } from './handIn.js';
import { createNotices } from './notices.js';
import { createProjects } from './projects.js';
import { createQueueActions } from './queueActions.js';
import { createStatus } from './status.js';
import { openStore } from './store.js';

/**
 * One technician's work for one server: what the screens read and write, and the engine that
 * syncs it. Everything of the platform is handed in, so tests run this same code in Node.
 * `onWaiting(count)` hears the badge's number on opening and whenever it changes.
 */
export async function createTablet({
  connection,
  fileStore,
  api,
  user,
  labelCode,
  newId,
  sha256,
  persisted = Promise.resolve(true),
  clock = systemClock,
  onWaiting = () => {},
  onError = console.error,
}) {
  const listeners = new Set();
  let engine = null;
  let closing = null;

  // A listener's failure must not make a committed save look failed.
  function emit(event) {
    for (const listener of [...listeners]) {
      try {
        listener(event);
      } catch (error) {
        onError(error);
      }
    }
  }

  let store;
  try {
    await migrate(connection);
    store = await openStore({ connection, user, emit });
  } catch (error) {
    await connection.close();
    throw error;
  }

  const status = createStatus({ store, emit });
  const serverNow = () => clock.now() + (api.clockOffset() ?? store.state.clockOffsetMs);
  const device = { fileStore, api, clock, newId, sha256, onError };
  const parts = { ...device, store, status, user, labelCode, serverNow };
  const fileCache = createFileCache(parts, { onStaged: () => engine?.freeSpace() });
  const tablet = { ...parts, fileCache };

  listeners.add(({ topic }) => {
    if (topic !== 'queue') return;
    const before = status.get().waiting;
    engine?.onQueueChange();
    status.set(store.queue.totals());
    if (status.get().waiting !== before) onWaiting(status.get().waiting);
  });
  onWaiting(status.get().waiting);
  persisted.then((granted) => status.setStorage({ persisted: granted }), onError);

  function start() {
    if (!closing) engine ??= startEngine(tablet, restart);
  }

  function stop() {
    engine?.stop();
    engine = null;
    status.set({ sending: false, progress: {} });
  }

  function restart() {
    if (!engine) return;
    stop();
    start();
  }

  async function idle() {
    for (let awaited = null; engine && engine !== awaited;) {
      awaited = engine;
      await awaited.idle();
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    projects: createProjects(tablet),
    entries: { ...createEntryReads(tablet), ...createEntryEdits(tablet) },
    photos: { stage: fileCache.stage },
    files: { open: fileCache.open },
    drafts: createDrafts(tablet),
    preferences: createPreferences(tablet),
    queue: createQueueActions({ store, reconnect: () => engine?.reconnect() }),
    notices: createNotices(tablet),

    sync: {
      status: status.get,
      start,
      stop,
      /** Resolves once the pull and the small changes are through. Photos carry on. */
      now: async () => engine?.now(),
      /** Resolves once nothing is under way. Items may be waiting for a later try. */
      idle,
    },

    handIn: (onProgress) => handIn(tablet, onProgress),

    close() {
      stop();
      closing ??= connection.close();
      return closing;
    },
  };
}
