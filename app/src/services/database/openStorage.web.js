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

/** The register can lag behind a database, and knows nothing of a draft's photos. */
async function holdsWork({ database }) {
  const sqlite = await openDatabaseAsync(`${database}.db`);
  try {
    // A database that was removed just before the page closed comes back empty.
    const [{ user_version: format }] = await sqlite.getAllAsync('pragma user_version');
    if (format === 0) return false;
    const [work] = await sqlite.getAllAsync(
      "select 1 from queue union all select 1 from drafts where photo_ids <> '[]' limit 1",
    );
    return Boolean(work);
  } finally {
    await sqlite.closeAsync();
  }
}

/** Gives up the longest-unused database that has nothing waiting. It can be pulled again. */
async function makeRoomFor(database) {
  const others = readRegister().filter((record) => record.database !== database);
  if (others.length < MAX_DATABASES) return;
  for (const other of others.sort((a, b) => a.usedAt - b.usedAt)) {
    if (await holdsWork(other)) continue;
    await deleteIndexedBlobs(other.database);
    await deleteDatabaseAsync(`${other.database}.db`);
    removeRecord(other);
    return;
  }
  throw new BrowserFullError(others.map((record) => record.name));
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
