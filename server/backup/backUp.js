import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { isPostgres } from '../database/open.js';
import { anyRow } from '../database/search.js';
import { diskFiles } from '../files/diskFiles.js';
import { backupPaths, usingDatabase } from '../store.js';
import { copyFiles, hashOfFile } from './copyFiles.js';
import { writeManifest } from './manifest.js';
import { copyTables } from './tables.js';

const MOST_SNAPSHOTS = 10;

/** Writes the database as it stands at one instant to a SQLite file, holding up no writer. */
async function snapshot(db, file) {
  await rm(file, { force: true });
  if (!isPostgres(db)) return sql`vacuum into ${file}`.execute(db);
  return usingDatabase({ file }, (copy) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((source) => copy.transaction().execute((tx) => copyTables(source, tx))),
  );
}

async function anyDeletedSince(db, faults) {
  for (const { key } of faults) {
    if (!(await anyRow(db.selectFrom('files').where('key', '=', key)))) return true;
  }
  return false;
}

/**
 * Backs a store up into a new folder while its server runs. Files never change, so those that a
 * snapshot lists can be copied after it. Gives the `count` of files, and the `faults` among them.
 */
export async function backUp({ db, files }, folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  const { databaseFile, filesDir } = backupPaths(folder);
  const to = diskFiles(filesDir);
  let faults = [];

  for (let attempt = 1; attempt <= MOST_SNAPSHOTS; attempt += 1) {
    const takenAt = new Date().toISOString();
    await snapshot(db, databaseFile);
    const faulty = new Set(faults.map(({ key }) => key));
    const isWanted = ({ key }) => faulty.has(key) || !existsSync(path.join(filesDir, key));
    const copied = await usingDatabase({ file: databaseFile }, (copy) =>
      copyFiles(copy, { from: files, to, isWanted }),
    );
    faults = copied.faults;
    // A document deleted during the copy leaves this snapshot without its file. The next one has
    // only the newest files left to copy.
    if (await anyDeletedSince(db, faults)) continue;
    const databaseSha256 = await hashOfFile(databaseFile);
    await writeManifest(folder, { takenAt, databaseSha256, files: copied.count, faults });
    return copied;
  }
  throw new Error('Files were deleted faster than they could be copied. Try again later.');
}
