import { object } from 'yup';
import { uuid } from '#rules/fields';
import { preparedFind, preparedInsert, preparedRow } from '../database/prepared.js';
import { valid } from '../http/input.js';
import { Problem } from '../http/problems.js';
import { readCounters, readCursor } from './cursor.js';

const CURSOR_HEADER = 'x-bmf-cursor';
const AUTHOR_HEADER = 'x-bmf-author';
const authorSchema = object({ [AUTHOR_HEADER]: uuid() });

export const findProject = preparedFind('projects');

const findAssignment = preparedRow((db, { projectId, technicianId }) =>
  db
    .selectFrom('assignments')
    .select('seq')
    .where('projectId', '=', projectId)
    .where('technicianId', '=', technicianId)
    .limit(1),
);

/** Whose work a request carries: the caller's own, or a technician's that a planner hands in. */
export async function senderOf(request) {
  const { caller, headers, server } = request;
  // A tablet must learn of a restore before it writes: the answer would hide what was lost.
  if (headers[CURSOR_HEADER]) readCursor(headers[CURSOR_HEADER], await readCounters(server.db));
  const authorId = AUTHOR_HEADER in headers && valid(authorSchema, headers)[AUTHOR_HEADER];
  if (!authorId) return { caller, author: caller, isHandIn: false };
  if (caller.role !== 'planner') throw new Problem('forbidden');
  const { id, name } = await request.find('users', authorId);
  return { caller, author: { id, name, role: 'technician' }, isHandIn: true };
}

/**
 * The project that a sender writes to, and their `standing` on it: planner, assigned, reassigned
 * or handed_in. `mayRead` is the author's own right, since the answer lands in their database
 * even when a planner hands the work in. Whoever never had the project gets a 404.
 */
export async function standingOn(tx, projectId, { author, isHandIn }) {
  const project = projectId && (await findProject(tx, { id: projectId }));
  if (!project) throw new Problem('not_found');
  if (author.role === 'planner') return { project, standing: 'planner', mayRead: true };
  if (project.technicianId === author.id) {
    return { project, standing: isHandIn ? 'handed_in' : 'assigned', mayRead: true };
  }
  if (!(await findAssignment(tx, { projectId, technicianId: author.id }))) {
    throw new Problem('not_found');
  }
  return { project, standing: isHandIn ? 'handed_in' : 'reassigned', mayRead: false };
}

const selectReceipt = preparedRow((db, { subjectId, changeId }) =>
  db
    .selectFrom('receipts')
    .select('held')
    .where('subjectId', '=', subjectId)
    .where('changeId', '=', changeId),
);
const insertReceipt = preparedInsert('receipts', ['subjectId', 'changeId', 'held']);

/** `{ held }` if this change to an entry or a project was acknowledged before. */
export const findReceipt = async (tx, subjectId, changeId) =>
  changeId ? selectReceipt(tx, { subjectId, changeId }) : undefined;

export async function keepReceipt(tx, subjectId, changeId, { held }) {
  if (changeId) await insertReceipt(tx, { subjectId, changeId, held });
}
