import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import { storeFile } from '../files/originals.js';
import { batchesOf } from './tables.js';

const FILES_AT_ONCE = 8;
const NAMED_FAULTS = 20;

export async function hashOfFile(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/**
 * Copies each file that `db` lists between two file stores, checking its hash on the way.
 * Gives the `count` listed, and the `faults` as `{ key, fault }`.
 */
export async function copyFiles(db, { from, to, isWanted = () => true }) {
  const limit = pLimit(FILES_AT_ONCE);
  const faults = [];
  let count = 0;

  async function copy({ key, sha256 }) {
    const file = await from.open(key);
    if (!file) {
      faults.push({ key, fault: 'is missing' });
    } else if ((await storeFile(to, key, file.stream)).sha256 !== sha256) {
      faults.push({ key, fault: 'does not match its hash' });
    }
  }

  for await (const rows of batchesOf(db, 'files')) {
    count += rows.length;
    await Promise.all(rows.filter(isWanted).map((row) => limit(copy, row)));
  }
  return { count, faults };
}

export function listFaults(faults) {
  const lines = faults.slice(0, NAMED_FAULTS).map(({ key, fault }) => `  ${key} ${fault}`);
  if (faults.length > NAMED_FAULTS) lines.push(`  and ${faults.length - NAMED_FAULTS} more`);
  return lines.join('\n');
}
