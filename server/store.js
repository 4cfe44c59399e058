import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { openDatabase } from './database/open.js';

/** Where a firm's data lies. A backup has the same layout as a DATA_DIR. */
export const storePaths = (dataDir) => ({
  databaseFile: path.join(dataDir, 'bmf.sqlite'),
  filesDir: path.join(dataDir, 'files'),
});

export async function openStore({ dataDir, databaseUrl }) {
  const { databaseFile, filesDir } = storePaths(dataDir);
  await mkdir(filesDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(databaseUrl ? { url: databaseUrl } : { file: databaseFile });
  return { db, filesDir };
}
