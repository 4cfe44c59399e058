import path from 'node:path';
import { listFaults } from '../backup/copyFiles.js';
import { restore } from '../backup/restore.js';
import { readSettings } from '../settings.js';
import { usingStore } from '../store.js';

export async function run(folder, options) {
  const { takenAt, count, faults } = await usingStore(readSettings(process.env), (store) =>
    restore(store, path.resolve(folder), options),
  );
  console.log(`Restored the backup of ${takenAt}. Files checked against their hashes: ${count}.`);
  if (faults.length > 0) console.warn(`In this backup:\n${listFaults(faults)}`);
  console.log('Start the server. Tablets will send back the newer work that they still hold.');
}
