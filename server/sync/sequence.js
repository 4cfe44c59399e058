import { randomBytes, randomInt } from 'node:crypto';
import { nextSeq } from '../database/write.js';

// Far more sign-ins than a firm has between a backup and its restore. The skip is random so that
// restoring one backup twice does not issue the same codes twice.
const SKIPPED_LABEL_CODES = [20_000, 700_000];

/** Brings a building's projects into the next pull. Call it when the building or a plan changes. */
export async function touchBuilding(tx, buildingId) {
  const seq = nextSeq(tx);
  await tx.updateTable('projects').set({ seq }).where('buildingId', '=', buildingId).execute();
}

/** Hands a project's entries to its technician and brings them all into the next pull. */
export async function resendEntries(tx, { id, technicianId }) {
  const entries = tx.selectFrom('entries').where('projectId', '=', id);
  const { count } = await entries.select(tx.fn.countAll().as('count')).executeTakeFirstOrThrow();
  if (count === 0) return;
  const base = nextSeq(tx, count) - count;
  const ranked = entries.select((eb) => [
    'id',
    eb.fn
      .agg('row_number')
      .over((over) => over.orderBy('createdAt'))
      .as('place'),
  ]);
  await tx
    .updateTable('entries')
    .from(ranked.as('ranked'))
    .set((eb) => ({ technicianId, seq: eb('ranked.place', '+', base) }))
    .whereRef('entries.id', '=', 'ranked.id')
    .execute();
}

/**
 * For a restore to call on the restored database. Tablets then pull afresh, and no label code
 * that was issued after the backup is issued again.
 */
export async function startNewEpoch(db) {
  await db
    .updateTable('counters')
    .set((eb) => ({
      epoch: randomBytes(8).toString('hex'),
      labelCodeCount: eb('labelCodeCount', '+', randomInt(...SKIPPED_LABEL_CODES)),
      serverLabelCode: null,
    }))
    .execute();
}
