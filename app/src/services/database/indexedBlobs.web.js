import { MEGABYTE } from '@bmf/rules/limits';
import { deleteDB, openDB } from 'idb';

const STORE = 'blobs';
const nameOf = (database) => `files-${database}`;

const READS_BETWEEN_COLLECTIONS = 50;
const COLLECTION_PROMPT_BYTES = 128 * MEGABYTE;
let reads = 0;

/**
 * A Blob that has been read and sent leaves about 100 KB with the browser until a full garbage
 * collection. The collector cannot see that, so a backlog piles up. It does count a buffer, which
 * takes no memory as long as nothing writes to it.
 */
function promptCollection() {
  reads += 1;
  if (reads % READS_BETWEEN_COLLECTIONS === 0)
    new DataView(new ArrayBuffer(COLLECTION_PROMPT_BYTES));
}

/** One user's Blobs in IndexedDB, by path. A write resolves once it is on disk. */
export function createIndexedBlobs(database) {
  let opening = null;
  const forget = () => (opening = null);

  async function using(mode, requestsOn) {
    opening ??= openDB(nameOf(database), 1, {
      upgrade: (created) => created.createObjectStore(STORE),
      // A browser may close the connection of a page in the background.
      terminated: forget,
      // Another user needs the room.
      blocking: (from, to, event) => event.target.close(),
    });
    try {
      const tx = (await opening).transaction(STORE, mode, { durability: 'strict' });
      const [results] = await Promise.all([Promise.all(requestsOn(tx.store)), tx.done]);
      return results;
    } catch (error) {
      forget();
      throw error;
    }
  }

  return {
    get(paths) {
      promptCollection();
      return using('readonly', (store) => paths.map((path) => store.get(path)));
    },
    put: (path, blob) => using('readwrite', (store) => [store.put(blob, path)]),
    remove: (paths) => using('readwrite', (store) => paths.map((path) => store.delete(path))),
  };
}

export const deleteIndexedBlobs = (database) => deleteDB(nameOf(database));
