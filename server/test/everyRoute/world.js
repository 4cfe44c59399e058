import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import sharp from 'sharp';
import { PLAN_FORM } from '#rules/limits';
import { jpeg, multipartOf, ok, planPicture, startFirm } from '../support/index.js';

export const DRAFT_TITLE = 'Unannounced survey';
export const HELD_NOTE = 'Sent after reassignment';

const tiledPicture = () =>
  sharp({
    create: { width: PLAN_FORM.detailSidePx, height: 64, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();

/** A furnished firm, and the routes that its server registered. */
export async function startWorld() {
  const registered = [];
  // createApp hands the server over with its routes already in it, too late for this hook.
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      registered.push(...[method].flat().map((one) => `${one} ${url.replace(/^\/api/, '')}`));
    });
  subscribe('fastify.initialization', watch);
  const firm = await startFirm();
  unsubscribe('fastify.initialization', watch);
  return { ...(await furnish(firm)), registered };
}

/** Gives a staffed firm one of every record, and ways to add more. */
export async function furnish(firm) {
  const { admin, planner, technician } = firm;
  const site = await firm.addSite();
  const buildingId = site.building.id;
  const former = await firm.addUser('Fay Former', 'technician');
  const deactivated = await firm.addUser('Dan Deactivated', 'planner', { isAdmin: true });
  await ok(admin.patch(`/users/${deactivated.id}`, { active: false }));

  const newEmail = () => `${randomUUID()}@elsewhere.example`;
  const newProject = async (fields) => ({
    ...site,
    project: await firm.addProject(site.building, fields),
  });
  const paper = { buildingId, title: 'Fire strategy', category: 'report' };
  const doors = { buildingId, name: 'Fire doors', intervalMonths: 12 };

  const add = {
    newEmail,
    project: async (fields) => (await newProject(fields)).project,
    draft: () => firm.addProject(site.building, { technicianId: null, title: DRAFT_TITLE }),
    async finishedProject() {
      const other = await newProject();
      await firm.addFinishedEntry(other);
      return other.project;
    },
    entry: () => firm.addEntry(site),
    finishedEntry: () => firm.addFinishedEntry(site),
    plan: () => firm.addPlan(site.building, 'Roof'),
    revision: async ({ id }) =>
      ok(planner.upload(`/floor-plans/${id}/revisions`, {}, await planPicture())),
    document: async () => ok(planner.upload('/documents', paper, await jpeg(), 'strategy.jpg')),
    item: () => ok(planner.post('/maintenance-items', doors)),
    organisation: () => ok(planner.post('/organisations', { name: 'Spare client' })),
    invitation: () =>
      ok(admin.post('/users/invite', { name: 'Ivy', email: newEmail(), role: 'technician' })),
    async held(fields = { note: HELD_NOTE }) {
      const other = await newProject({ technicianId: former.id });
      const projectId = other.project.id;
      await ok(planner.patch(`/projects/${projectId}`, { technicianId: technician.id }));
      const entry = await firm.addEntry(other, fields, former);
      const { photoId } = await ok(firm.sendPhoto(entry, 'before', { projectId }, former));
      const { items } = await ok(planner.get('/held-work', { projectId }));
      return { ids: items.map(({ id }) => id), entryId: entry.id, photoId, projectId };
    },
  };

  const floor = { buildingId, floorLabel: 'Plant room' };
  return {
    ...{ ...firm, ...site, site, buildingId, former, deactivated, add },
    samples: { paper, doors, floor },
    tiledPlan: await ok(planner.upload('/floor-plans', floor, await tiledPicture())),
    entry: await add.finishedEntry(),
    draft: await add.draft(),
    document: await add.document(),
    item: await add.item(),
    held: await add.held(),
  };
}

/**
 * Sends `{ query, body, form, file }` to a route; its other keys fill the route's `:names`.
 * `file` is a Buffer, or several by name.
 */
export function sendTo(caller, route, { query, body, form, file, ...names }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(names[name]));
  const json = { headers: { 'content-type': 'application/json' }, payload: JSON.stringify(body) };
  const files = Buffer.isBuffer(file) ? { file } : file;
  const parts = () => Object.entries(files).map(([name, bytes]) => ({ fields: form, name, bytes }));
  const content = form ? multipartOf(parts()) : body !== undefined && json;
  return caller.send(method, path, { params: query, ...content });
}

/** A request about `record`, which may still be on its way. */
export const id = async (record, more) => ({ id: (await record).id, ...more });
