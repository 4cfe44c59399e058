import { randomUUID } from 'node:crypto';
import { canAttachPhoto } from '#rules/entryStatus';
import { prepared, preparedInsert, preparedRow } from '../database/prepared.js';
import { nextSeq } from '../database/write.js';
import { planOfProject } from '../entries/pins.js';
import { recordPhoto } from '../photos/effects.js';

/** Any of a sender's work on an entry that still waits for a planner. */
export const findHeldWork = preparedRow((db, { entryId, senderId }) =>
  db
    .selectFrom('heldWork')
    .select('projectId')
    .where('entryId', '=', entryId)
    .where('senderId', '=', senderId)
    .where('settledAt', 'is', null)
    .limit(1),
);

const selectHeldChanges = prepared((db, { entryId }) =>
  db
    .selectFrom('heldWork')
    .select('change')
    .where('entryId', '=', entryId)
    .where('settledAt', 'is', null),
);

/** Whether a change builds on anyone's held photo, as when a restore has undone its acceptance. */
export async function needsHeldPhoto(tx, { kind, entryId, slot, photoId }, record) {
  const lacksBefore = kind === 'photo' && record && !canAttachPhoto(record, slot);
  if (!lacksBefore && kind !== 'marks') return false;
  return (await selectHeldChanges(tx, { entryId }))
    .map((row) => JSON.parse(row.change))
    .filter((held) => held.kind === 'photo')
    .some((held) => (lacksBefore ? held.slot === 'before' : held.photo.id === photoId));
}

const insertHeld = preparedInsert('heldWork', [
  ...['id', 'seq', 'projectId', 'entryId', 'senderId', 'reason', 'receivedAt', 'state', 'change'],
]);

export async function holdChange(tx, { project, change, author, reason }) {
  const { upload, ...kept } = change;
  if (upload) await recordPhoto(tx, change, { held: true });
  if (kept.fields?.floorPlanId) {
    // The plan may be revised before a planner decides.
    const { revision } = await planOfProject(tx, project, kept.fields.floorPlanId);
    kept.fields = { planRevision: revision, ...kept.fields };
  }
  await insertHeld(tx, {
    id: randomUUID(),
    seq: nextSeq(tx),
    projectId: project.id,
    entryId: change.entryId,
    senderId: author.id,
    reason,
    receivedAt: change.receivedAt,
    state: 'held',
    change: JSON.stringify(kept),
  });
}
