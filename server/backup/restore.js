import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { diskFiles } from '../files/diskFiles.js';
import { backupPaths, usingDatabase } from '../store.js';
import { startNewEpoch } from '../sync/sequence.js';
import { needsSetup } from '../users/accounts.js';
import { copyFiles, hashOfFile, listFaults } from './copyFiles.js';
import { readManifest } from './manifest.js';
import { copyTables } from './tables.js';

async function restoreFrom(source, { db, files }, { filesDir, acceptDamage }) {
  const copied = await copyFiles(source, { from: diskFiles(filesDir), to: files });
  if (copied.faults.length > 0 && !acceptDamage) {
    throw new Error(
      `Nothing was restored, because in this backup:\n${listFaults(copied.faults)}\n` +
        'Use another backup, or add --accept-damage to restore everything else.',
    );
  }
  // The records come last and all at once, so a restore that fails can simply be run again.
  await db.transaction().execute(async (tx) => {
    await copyTables(source, tx);
    await startNewEpoch(tx);
  });
  return copied;
}

/** Restores a backup into an empty store. Gives `takenAt`, the `count` of files and any `faults`. */
export async function restore(store, folder, { acceptDamage = false } = {}) {
  const { takenAt, databaseSha256 } = await readManifest(folder);
  if (!(await needsSetup(store.db))) {
    throw new Error(
      'This database is in use, and a restore overwrites nothing. ' +
        'Set DATA_DIR to a new folder, and DATABASE_URL, if you use it, to a new database.',
    );
  }
  const { databaseFile, filesDir } = backupPaths(folder);
  // Opening migrates, so a copy is opened and the backup is left as it is.
  const scratch = await mkdtemp(path.join(store.dataDir, 'restoring-'));
  const file = path.join(scratch, path.basename(databaseFile));
  try {
    await copyFile(databaseFile, file);
    await chmod(file, 0o600);
    if ((await hashOfFile(file)) !== databaseSha256) {
      throw new Error("Nothing was restored: the backup's database does not match its hash.");
    }
    const copied = await usingDatabase({ file }, (source) =>
      restoreFrom(source, store, { filesDir, acceptDamage }),
    );
    return { takenAt, ...copied };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
