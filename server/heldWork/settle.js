import { attempt } from '../database/write.js';
import { applyChange } from '../entries/applyChange.js';
import { isWholeEntry } from '../entries/effects.js';
import { loadEntry } from '../entries/store.js';
import { Problem } from '../http/problems.js';
import { reopenProject } from '../projects/transitions.js';
import { findProject } from '../sync/senders.js';

// Stamps decide which value wins, so this order only puts each change after those that it needs.
const ORDER = ['create', 'entry', 'before', 'after', 'marks', 'removeAfter', 'delete'];

function rank({ kind, slot, fields }) {
  const isCreate = kind === 'entry' && isWholeEntry(fields);
  return ORDER.indexOf(isCreate ? 'create' : (slot ?? kind));
}

/** Records a decision on held work, and gives the items that it was new for. A repeat is fine. */
async function settle(tx, ids, decision) {
  const rows = await tx
    .selectFrom('heldWork')
    .innerJoin('users', 'users.id', 'heldWork.senderId')
    .select(['heldWork.id', 'state', 'projectId', 'change', 'senderId', 'name'])
    .where('heldWork.id', 'in', ids)
    .orderBy('seq')
    .execute();
  if (rows.length < new Set(ids).size) throw new Problem('not_found');
  if (rows.some(({ state }) => state !== 'held' && state !== decision.state)) {
    throw new Problem('held_work_settled');
  }
  await tx
    .updateTable('heldWork')
    .set(decision)
    .where('id', 'in', ids)
    .where('settledAt', 'is', null)
    .execute();
  return rows
    .filter(({ state }) => state === 'held')
    .map((row) => ({ ...row, change: JSON.parse(row.change) }));
}

async function applyHeld(tx, { projectId, change, senderId, name }, { planner, now }) {
  const entry = await loadEntry(tx, change.entryId);
  const project = await findProject(tx, { id: entry.projectId ?? projectId });
  let state = { entry, project: await reopenProject(tx, project, now) };
  if (entry.deletedAt && change.kind !== 'delete') {
    const restore = { kind: 'restore', updatedAt: now, receivedAt: now };
    state = await applyChange(tx, { ...state, change: restore, author: planner, now });
  }
  const author = { id: senderId, name, role: 'technician' };
  await applyChange(tx, { ...state, change, author, acceptedBy: planner, now });
}

/**
 * Applies held work under its senders' names, all of it or none. A delete that the rules refuse
 * carries no work, so it is settled without effect and listed as `skipped`.
 */
export async function acceptHeldWork(tx, ids, { planner, now }) {
  const items = await settle(tx, ids, { state: 'accepted', settledBy: planner.id, settledAt: now });
  const skipped = [];
  for (const item of items.sort((a, b) => rank(a.change) - rank(b.change))) {
    const { error } = await attempt(tx, () => applyHeld(tx, item, { planner, now }));
    if (!error) continue;
    if (!(error instanceof Problem)) throw error;
    if (item.change.kind !== 'delete')
      throw new Problem('held_work_incomplete', { ids: [item.id] });
    skipped.push({ id: item.id, message: error.message });
  }
  return { accepted: items.length - skipped.length, skipped };
}

/** The rows and their photos stay in the database, with who discarded them and why. */
export async function discardHeldWork(tx, ids, { planner, reason, now }) {
  const decision = { state: 'discarded', settledBy: planner.id, settledAt: now };
  return { discarded: (await settle(tx, ids, { ...decision, discardReason: reason })).length };
}
