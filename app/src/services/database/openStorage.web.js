import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createBlobFiles } from './blobFiles.js';
import { createConnection } from './connection.js';
import { readRegister, removeRecord, writeRecord } from './deviceRegister';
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

async function withDatabase({ database }, read) {
  const sqlite = await openDatabaseAsync(`${database}.db`);
  try {
    return await read(sqlite);
  } finally {
    await sqlite.closeAsync();
  }
}

const formatOf = async (sqlite) =>
  (await sqlite.getAllAsync('pragma user_version'))[0].user_version;

/** A page that closes in mid-write leaves its journal in the pool. */
async function freeJournalOf(record) {
  // Any read undoes that write, and only then may its journal go.
  await withDatabase(record, formatOf);
  await deleteDatabaseAsync(`${record.database}.db-journal`);
}

/** The register can lag behind a database, and knows nothing of a draft's photos. */
async function holdsWork(sqlite) {
  // A database that was made or removed just before the page closed is empty.
  if ((await formatOf(sqlite)) === 0) return false;
  const [work] = await sqlite.getAllAsync(
    "select 1 from queue union all select 1 from drafts where photo_ids <> '[]' limit 1",
  );
  return Boolean(work);
}

/** Gives up the longest-unused database that has nothing waiting. It can be pulled again. */
async function makeRoomAmong(others) {
  // A colleague's damaged database must not keep this one shut.
  for (const other of others) await Promise.allSettled([freeJournalOf(other)]);
  if (others.length < MAX_DATABASES) return;
  for (const other of others.sort((a, b) => a.usedAt - b.usedAt)) {
    if (await withDatabase(other, holdsWork)) continue;
    await deleteIndexedBlobs(other.database);
    await deleteDatabaseAsync(`${other.database}.db`);
    removeRecord(other);
    return;
  }
  throw new BrowserFullError(others.map((record) => record.name));
}

export async function openStorage(record) {
  const { database } = record;
  if (!holdsLock) await lockBrowser();
  const register = readRegister();
  const others = register.filter((other) => other.database !== database);
  await makeRoomAmong(others);
  // Before the file is made, since one that the register lacks could never be given up.
  if (others.length === register.length) writeRecord(record);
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
