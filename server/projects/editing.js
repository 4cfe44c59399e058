import { randomUUID } from 'node:crypto';
import { statusAfterAssigning } from '#rules/projectStatus';
import { nextSeq } from '../database/write.js';
import { Problem, invalid } from '../http/problems.js';
import { resendEntries } from '../sync/sequence.js';
import { findUserBy } from '../users/accounts.js';
import { updateProject } from './transitions.js';

async function assign(tx, project, technicianId, { planner, now }) {
  const technician = technicianId && (await findUserBy(tx, 'id', technicianId));
  if (technicianId && !(technician?.active && technician.role === 'technician')) {
    throw invalid({ technicianId: 'Choose an active technician' });
  }
  const status = statusAfterAssigning(project.status, technicianId);
  if (!status) throw new Problem('work_has_started', { projectId: project.id });
  const assigned = await updateProject(tx, project, { technicianId, status, assignedAt: now }, now);
  const { id: projectId, seq } = assigned;
  await tx
    .insertInto('assignments')
    .values({ projectId, seq, technicianId, assignedBy: planner.id, assignedAt: now })
    .execute();
  await resendEntries(tx, assigned);
}

/** Sets only the fields given, so that two planners who edit different ones both keep theirs. */
export async function editProject(tx, project, edit, { planner, now }) {
  const changed = Object.entries(edit).filter(([name, value]) => value !== project[name]);
  if (changed.length === 0) return;
  if (project.status === 'done') throw new Problem('project_done', { projectId: project.id });
  const { technicianId, ...details } = Object.fromEntries(changed);
  // A tablet may hold entries on the building's plans that the server has not heard of.
  if (details.buildingId && project.assignedAt) throw new Problem('building_is_fixed');
  const edited = await updateProject(tx, project, details, now);
  if (technicianId !== undefined) await assign(tx, edited, technicianId, { planner, now });
}

export async function createProject(tx, { technicianId, ...details }, { planner, now }) {
  const draft = { ...details, id: randomUUID(), status: 'draft', createdAt: now, updatedAt: now };
  await tx
    .insertInto('projects')
    .values({ ...draft, seq: nextSeq(tx) })
    .execute();
  if (technicianId) await assign(tx, draft, technicianId, { planner, now });
  return draft.id;
}
