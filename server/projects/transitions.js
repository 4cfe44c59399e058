import { supersedes } from '#rules/merge';
import { completionObstacle, statusAfter } from '#rules/projectStatus';
import { nextSeq } from '../database/write.js';
import { Problem } from '../http/problems.js';
import { findReceipt, keepReceipt, standingOn } from '../sync/senders.js';
import { readProject } from './queries.js';

/** Changes a project's row and brings it into the next pull. */
export async function updateProject(tx, project, fields, now) {
  const changes = { ...fields, updatedAt: now, seq: nextSeq(tx) };
  await tx.updateTable('projects').set(changes).where('id', '=', project.id).execute();
  return { ...project, ...changes };
}

async function checkComplete(tx, project) {
  const obstacle = completionObstacle(project);
  if (!obstacle) return;
  const unfinished = await tx
    .selectFrom('entries')
    .select('id')
    .where('projectId', '=', project.id)
    .where('deletedAt', 'is', null)
    .where('status', '!=', 'finished')
    .orderBy('createdAt')
    .execute();
  throw new Problem(obstacle, { entryIds: unfinished.map(({ id }) => id) });
}

/** An action from before the one that it would undo changes nothing. */
function isStale(project, { kind, updatedAt, receivedAt }) {
  const undone = { complete: project.reopenedAt, reopen: project.completedAt }[kind];
  return updatedAt < receivedAt && !supersedes(updatedAt, undone);
}

async function moveProject(tx, project, action) {
  const { kind, updatedAt, receivedAt } = action;
  const status = statusAfter(project.status, kind);
  if (isStale(project, action)) return project;
  if (kind === 'complete' && project.status !== 'done') await checkComplete(tx, project);
  if (status === project.status) return project;
  const stamps = {
    complete: { completedAt: updatedAt },
    reopen: { completedAt: null, reopenedAt: updatedAt },
  };
  return updateProject(tx, project, { status, ...stamps[kind] }, receivedAt);
}

/** Reopens a project if it is done. */
export const reopenProject = (tx, project, now) =>
  moveProject(tx, project, { kind: 'reopen', updatedAt: now, receivedAt: now });

/** Takes a start, complete or reopen, and gives the `{ status, body }` that acknowledges it. */
export async function answerAction(tx, sender, action, today) {
  const { projectId: id, changeId } = action;
  const { project, standing } = await standingOn(tx, id, sender);
  const isInCharge = standing === 'planner' || standing === 'assigned';
  const repeat = await findReceipt(tx, id, changeId);
  if (!repeat) {
    await keepReceipt(tx, id, changeId, { held: !isInCharge });
    if (isInCharge) await moveProject(tx, project, action);
  }
  if (!isInCharge) return { status: 202, body: { held: true, id, changeId } };
  return { status: 200, body: { ...(await readProject(tx, sender.caller, id, today)), changeId } };
}
