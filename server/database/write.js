import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isPostgres } from './open.js';
import { prepared, preparedRow } from './prepared.js';

const MOST_WRITES_PER_COMMIT = 64;

const [SAVEPOINT, RELEASE, ROLL_BACK] = ['savepoint', 'release savepoint', 'rollback to'].map(
  (command) => CompiledQuery.raw(`${command} one_write`),
);

const lockCounter = preparedRow((db) => {
  const counter = db.selectFrom('counters').select('seq');
  // SQLite's transaction begins with the write lock.
  return isPostgres(db) ? counter.forUpdate() : counter;
});
const storeCounter = prepared((db, { seq }) => db.updateTable('counters').set({ seq }));

const counters = new WeakMap();

/** Takes the next `count` numbers of the sequence that pulls follow, and gives the last. */
export const nextSeq = (tx, count = 1) => (counters.get(tx).seq += count);

/** Runs `work` inside a write so that, if it throws, only its own changes are undone. */
export async function attempt(tx, work) {
  await tx.executeQuery(SAVEPOINT);
  try {
    const value = await work(tx);
    // PostgreSQL may tell of a failed write only now.
    await tx.executeQuery(RELEASE);
    return { value };
  } catch (error) {
    // A full disk ends the whole transaction; then the first error is the one to report.
    await tx.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
    await tx.executeQuery(RELEASE);
    return { error };
  }
}

async function runAll(tx, writes) {
  // A lone write that fails is undone with its transaction.
  if (writes.length === 1) return [{ value: await writes[0].work(tx) }];
  const outcomes = [];
  for (const { work } of writes) outcomes.push(await attempt(tx, work));
  return outcomes;
}

async function commitTogether(db, writes) {
  try {
    const outcomes = await db.transaction().execute(async (tx) => {
      const counter = await lockCounter(tx);
      counters.set(tx, counter);
      const results = await runAll(tx, writes);
      await storeCounter(tx, counter);
      return results;
    });
    for (const [index, { value, error }] of outcomes.entries()) {
      if (error) writes[index].reject(error);
      else writes[index].resolve(value);
    }
  } catch (error) {
    for (const { reject } of writes) reject(error);
  }
}

const queues = new WeakMap();

async function drain(db, queue) {
  while (queue.length > 0) {
    await nextTurn();
    await commitTogether(db, queue.splice(0, MOST_WRITES_PER_COMMIT));
  }
  queues.delete(db);
}

/**
 * Runs `work(tx)` atomically and resolves once it is committed. Every write goes through here.
 *
 * Writers hold the counters row until they commit, on every server that shares the database. So
 * what `work` reads stays true, and sequence numbers follow commit order. Writes that wait
 * together share one commit, and so one sync to disk. `work` must use only `tx`, and wait for
 * no file or network.
 */
export function write(db, work) {
  return new Promise((resolve, reject) => {
    const waiting = { work, resolve, reject };
    if (queues.has(db)) {
      queues.get(db).push(waiting);
    } else {
      queues.set(db, [waiting]);
      drain(db, queues.get(db));
    }
  });
}
