import path from 'node:path';
import { backUp } from '../backup/backUp.js';
import { listFaults } from '../backup/copyFiles.js';
import { readSettings } from '../settings.js';
import { usingFirm } from '../store.js';

export async function run(given) {
  const folder = path.resolve(given);
  const { count, faults } = await usingFirm(readSettings(process.env), (store) =>
    backUp(store, folder),
  );
  if (faults.length > 0) {
    throw new Error(`${folder} holds everything else, but on the server:\n${listFaults(faults)}`);
  }
  console.log(`Backed up to ${folder}. Files checked against their hashes: ${count}.`);
}
