import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createBlobFiles } from './blobFiles.js';
import { createConnection } from './connection.js';
import { readRegister, removeRecord } from './deviceRegister';
import { BrowserFullError, TabletInUseError } from './errors.js';
import { createIndexedBlobs, deleteIndexedBlobs } from './indexedBlobs';

// expo-sqlite has a pool of six files in a browser, and the open database needs one as its journal.
const MAX_DATABASES = 5;
// After a reload, the page that went before holds the lock for a moment.
const LOCK_WAIT_MS = 2000;

let holdsLock = false;

/** SQLite's worker keeps every user's file open until the page goes, so the lock is kept too. */
function lockBrowser() {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_WAIT_MS);
    navigator.locks
      .request('bmf-tablet', { signal }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => {});
      })
      .catch((error) => reject(signal.aborted ? new TabletInUseError() : error));
  });
}

/** Gives up the longest-unused database that has nothing waiting. It can be pulled again. */
async function makeRoomFor(database) {
  const others = readRegister().filter((record) => record.database !== database);
  if (others.length < MAX_DATABASES) return;
  const [spare] = others.filter(({ waiting }) => !waiting).sort((a, b) => a.usedAt - b.usedAt);
  if (!spare) throw new BrowserFullError(others.map((record) => record.name));
  await deleteDatabaseAsync(`${spare.database}.db`);
  await deleteIndexedBlobs(spare.database);
  removeRecord(spare);
}

export async function openStorage(database) {
  if (!holdsLock) await lockBrowser();
  await makeRoomFor(database);
  const sqlite = await openDatabaseAsync(`${database}.db`);
  // Each page is a call to the file system.
  await sqlite.execAsync('pragma page_size = 16384; pragma temp_store = memory');
  const connection = createConnection(sqlite);
  const blobs = createIndexedBlobs(database);
  return {
    connection,
    fileStore: createBlobFiles({ blobs, connection, storage: navigator.storage }),
    // Not awaited: Firefox asks the person.
    persisted: navigator.storage.persist(),
  };
}
