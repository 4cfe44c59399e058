import { after } from 'node:test';
import { ok } from './callers.js';
import { startFirm } from './firm.js';

/** Follows a pull to its end. Gives everything that it carried, and the last cursor. */
export async function pullAll(caller, cursor = '', limit = undefined) {
  const all = { items: [], entries: [], deletedEntryIds: [], pages: [], cursor };
  for (let hasMore = true; hasMore;) {
    const page = await ok(caller.get('/projects', { updatedSince: all.cursor, limit }));
    for (const list of ['items', 'entries', 'deletedEntryIds']) all[list].push(...page[list]);
    all.pages.push(page);
    Object.assign(all, { cursor: page.cursor, projectIds: page.projectIds });
    ({ hasMore } = page);
  }
  return all;
}

export const idsOf = (records) => records.map((record) => record.id);

/** One firm for a whole test file. Drawing a plan is slow, so each `newSite` shares the first. */
export async function sharedFirm(options) {
  const firm = await startFirm(options);
  after(firm.close);
  const { planner, technician } = firm;
  const building = await firm.addBuilding();
  const plan = await firm.addPlan(building);
  const listed = async (path, params) => (await ok(planner.get(path, params))).items;

  return {
    ...firm,
    newSite: async (fields) => ({
      building,
      plan,
      project: await firm.addProject(building, fields),
    }),
    /** Resolves to the whole reply. */
    edit: (entry, { projectId = entry.projectId, ...fields }, by = technician) =>
      by.put(`/entries/${entry.id}`, { projectId, updatedAt: firm.stamp(), ...fields }),
    assign: ({ project }, to) =>
      ok(planner.patch(`/projects/${project.id}`, { technicianId: to?.id ?? null })),
    storedEntry: ({ id }) => ok(planner.get(`/entries/${id}`)),
    storedProject: ({ project }) => ok(planner.get(`/projects/${project.id}`)),
    historyOf: ({ id }) => listed(`/entries/${id}/history`),
    heldOn: ({ project }) => listed('/held-work', { projectId: project.id }),
  };
}
