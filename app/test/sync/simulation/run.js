// npm run simulate -- [--histories N] [--workers N] [--seed N]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { simulate } from './history.js';

const defaults = { histories: 10_000, workers: availableParallelism(), seed: 1 };
const { values } = parseArgs({
  options: Object.fromEntries(Object.keys(defaults).map((name) => [name, { type: 'string' }])),
});
const [histories, workers, seed] = Object.keys(defaults).map((name) => {
  const number = Number(values[name] ?? defaults[name]);
  if (!Number.isInteger(number) || number < 1) throw new Error(`--${name} takes a number from 1`);
  return number;
});

/** Each worker has a seed of its own, so that a failure can be played again alone. */
async function runWorker(index) {
  const share = Math.floor(histories / workers) + Number(index < histories % workers);
  if (share === 0) return true;
  const args = ['--histories', share, '--workers', 1, '--seed', seed + index];
  const [code] = await once(fork(import.meta.filename, args.map(String)), 'exit');
  if (code !== 0) console.error(`To repeat it: npm run simulate -- ${args.join(' ')}`);
  return code === 0;
}

if (workers === 1) {
  let played = 0;
  const onPlayed = () => ++played % 250 === 0 && console.log(`Seed ${seed}: ${played} played`);
  const { saved } = await simulate({ histories, seed, onPlayed });
  console.log(
    `Seed ${seed}: ${histories} histories kept all ${saved} saved notes, photos and marks`,
  );
} else if (
  (await Promise.all(Array.from({ length: workers }, (_, i) => runWorker(i)))).every(Boolean)
) {
  console.log(`${histories} histories: none lost, duplicated or revived`);
} else {
  process.exitCode = 1;
}
