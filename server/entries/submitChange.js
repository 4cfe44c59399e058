import { findHeldWork, holdChange, needsHeldPhoto } from '../heldWork/hold.js';
import { Problem } from '../http/problems.js';
import { findPhoto } from '../photos/effects.js';
import { asResent } from '../sync/resent.js';
import { findReceipt, keepReceipt, standingOn } from '../sync/senders.js';
import { applyChange } from './applyChange.js';
import { liveRecord, loadEntry } from './store.js';

// A tablet compares the version with that of a pull, which may have brought the entry restored.
const tombstoneOf = ({ deletedAt, version }) => deletedAt && { deleted: true, version };

/** How this change was acknowledged before, if it was. A photo's own row is its receipt. */
async function findRepeat(tx, { kind, entryId, changeId, slot, photo }) {
  if (kind !== 'photo') return findReceipt(tx, entryId, changeId);
  const first = await findPhoto(tx, { id: photo.id });
  if (first && (first.entryId !== entryId || first.slot !== slot)) {
    throw new Problem('photo_id_taken');
  }
  return first;
}

/** Why a technician's change comes too late to apply, or null. */
async function reasonToHold(tx, { standing, project, entry, change, earlierHeld }) {
  // Deleting what is deleted leaves the planner nothing to decide.
  if (change.kind === 'delete' && entry.deletedAt && !earlierHeld) return null;
  if (standing !== 'assigned') return standing;
  if (project.status === 'done') return 'project_done';
  if (entry.deletedAt) return 'entry_deleted';
  return earlierHeld || (await needsHeldPhoto(tx, change, entry.record)) ? 'earlier_held' : null;
}

function checkPlannerMayChange(project, entry) {
  if (entry.deletedAt) return;
  if (project.status === 'done') throw new Problem('project_done');
  if (project.status === 'draft' && !entry.record) throw new Problem('project_is_draft');
}

/**
 * Takes a change to an entry from a tablet or a planner: acknowledges a repeat, holds what comes
 * too late and applies the rest. Gives `{ held, repeat, tombstone, record }`, the last only to a
 * caller who may read it.
 */
export async function submitChange(tx, sender, sent) {
  const { author } = sender;
  const change = sent.copy ? await asResent(tx, sent) : sent;
  const entry = await loadEntry(tx, change.entryId);
  const earlierHeld = await findHeldWork(tx, { entryId: entry.id, senderId: author.id });
  const projectId = entry.projectId ?? earlierHeld?.projectId ?? change.projectId;
  const { project, standing, mayRead } = await standingOn(tx, projectId, sender);
  const stateOf = (present) => ({
    tombstone: (mayRead || change.kind === 'delete') && tombstoneOf(present),
    record: mayRead ? liveRecord(present) : null,
  });

  const repeat = await findRepeat(tx, change);
  if (repeat) return { held: repeat.held, repeat, ...(!repeat.held && stateOf(entry)) };

  if (standing === 'planner') checkPlannerMayChange(project, entry);
  const reason =
    standing !== 'planner' &&
    (await reasonToHold(tx, { standing, project, entry, change, earlierHeld }));
  if (change.kind !== 'photo') {
    await keepReceipt(tx, entry.id, change.changeId, { held: Boolean(reason) });
  }
  if (reason) {
    await holdChange(tx, { project, change, author, reason });
    return { held: true };
  }
  const applied = await applyChange(tx, { entry, project, change, author, now: change.receivedAt });
  return { held: false, ...stateOf(applied.entry) };
}

/** The `{ status, body }` that acknowledges any change to an entry but a photo. */
export async function answerChange(tx, sender, change) {
  const { held, tombstone, record } = await submitChange(tx, sender, change);
  const echo = { id: change.entryId, changeId: change.changeId };
  if (held) return { status: 202, body: { held, ...echo } };
  return { status: 200, body: { ...record, ...echo, ...tombstone } };
}
