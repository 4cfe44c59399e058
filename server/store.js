import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { openDatabase } from './database/open.js';
import { diskFiles } from './files/diskFiles.js';
import { needsSetup } from './users/accounts.js';

export const storePaths = (dataDir) => ({
  databaseFile: path.join(dataDir, 'bmf.sqlite'),
  filesDir: path.join(dataDir, 'files'),
});

// The name differs from a live database's so that no server is started on a backup by mistake.
export const backupPaths = (folder) => ({
  ...storePaths(folder),
  databaseFile: path.join(folder, 'snapshot.sqlite'),
});

/** The database and files that the settings name, created if they are new. */
export async function openStore({ dataDir, databaseUrl }) {
  const { databaseFile, filesDir } = storePaths(dataDir);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase({ url: databaseUrl, file: databaseFile });
  return { dataDir, db, files: diskFiles(filesDir) };
}

async function closingAfter(db, work) {
  try {
    return await work();
  } finally {
    await db.destroy();
  }
}

export async function usingDatabase(place, work) {
  const db = await openDatabase(place);
  return closingAfter(db, () => work(db));
}

export async function usingStore(settings, work) {
  const store = await openStore(settings);
  return closingAfter(store.db, () => work(store));
}

/** Like `usingStore`, but a mistyped DATA_DIR is an error instead of a new, empty firm. */
export async function usingFirm(settings, work) {
  const { dataDir, databaseUrl } = settings;
  const noFirm = new Error(
    `No firm has been set up in ${databaseUrl ? 'that database' : dataDir}. ` +
      'Give DATA_DIR and DATABASE_URL the values that the server has.',
  );
  if (!databaseUrl && !existsSync(storePaths(dataDir).databaseFile)) throw noFirm;
  return usingStore(settings, async (store) => {
    if (await needsSetup(store.db)) throw noFirm;
    return work(store);
  });
}
