import assert from 'node:assert/strict';
import { DEFAULT_DETAILS } from '@bmf/rules/entrySchemas';
import { canDeleteEntry } from '@bmf/rules/entryStatus';
import { sha256, stagePhoto } from '../../support/device.js';

// Each step does only what the screens would allow, and notes in the ledger what was "Saved".
// `pick` chooses among what the tablet shows, and `flag` between two ways of doing the step.

export const choose = (options, pick) => options[pick % options.length];

async function openProject({ tablet }, pick) {
  const projects = await tablet.projects.list();
  return choose(
    projects.filter((project) => project.status !== 'done'),
    pick,
  );
}

async function chooseEntry(seat, pick, isWanted = () => true) {
  const project = await openProject(seat, pick >> 3);
  if (!project) return undefined;
  const { items } = await seat.tablet.entries.list(project.id);
  assert.ok(items.every(Boolean), `Tablet ${seat.index} lists an entry that was half saved`);
  return choose(items.filter(isWanted), pick % 8);
}

const whoAndWhat = (seat, entryId) => ({ seat, userId: seat.user.id, entryId });

async function save(world, seat, { id, projectId, ...shown }, { fields = {}, slots = [] }) {
  const about = whoAndWhat(seat, id);
  const photos = {};
  const saved = fields.note ? [{ ...about, kind: 'note', value: fields.note }] : [];
  for (const slot of slots) {
    const bytes = world.newPicture();
    photos[slot] = await stagePhoto(seat.tablet, bytes);
    saved.push({ ...about, kind: 'photo', value: photos[slot].id, sha256: sha256(bytes) });
  }
  await seat.tablet.entries.save({ id, projectId, fields, photos });
  world.ledger.saved.push(...saved);
  const replaced = [fields.note && shown.note, ...slots.map((slot) => shown[`${slot}Photo`]?.id)];
  world.ledger.outdone.push(...replaced.filter(Boolean).map((value) => ({ ...about, value })));
}

const newNote = (world) => `note ${world.newId().slice(-4)}`;

export const TECHNICIAN_STEPS = {
  async create(world, seat, { pick }) {
    const project = await openProject(seat, pick >> 3);
    if (!project) return;
    const pin = { floorPlanId: world.plan.id, x: 0.5, y: 0.5, planRevision: 1 };
    const fields = { ...DEFAULT_DETAILS, ...pin, note: newNote(world) };
    const slots = choose([[], [], ['before'], ['before', 'after']], pick);
    await save(world, seat, { id: world.newId(), projectId: project.id }, { fields, slots });
  },

  async edit(world, seat, { pick, flag }) {
    const entry = await chooseEntry(seat, pick);
    const moved = flag && { floorPlanId: world.plan.id, x: pick / 64, y: 0.25, planRevision: 1 };
    if (entry) await save(world, seat, entry, { fields: { note: newNote(world), ...moved } });
  },

  async takePhoto(world, seat, { pick, flag }) {
    const entry = await chooseEntry(seat, pick);
    const slot = entry?.beforePhoto && flag ? 'after' : 'before';
    if (entry) await save(world, seat, entry, { slots: [slot] });
  },

  async mark(world, seat, { pick }) {
    const entry = await chooseEntry(seat, pick, (shown) => shown.beforePhoto);
    if (!entry) return;
    const colour = `#${world.newId().slice(-6)}`;
    const marks = [{ colour, points: [[0.5, 0.5]] }];
    await seat.tablet.entries.saveMarks(entry.id, entry.beforePhoto.id, marks);
    world.ledger.saved.push({ ...whoAndWhat(seat, entry.id), kind: 'marks', value: colour });
  },

  async removeAfter(world, seat, { pick }) {
    const entry = await chooseEntry(seat, pick, (shown) => shown.afterPhoto);
    if (!entry) return;
    await seat.tablet.entries.removeAfter(entry.id);
    world.ledger.outdone.push({ ...whoAndWhat(seat, entry.id), value: entry.afterPhoto.id });
  },

  async remove(world, seat, { pick }) {
    const mayDelete = (shown) => canDeleteEntry({ ...shown, role: 'technician' });
    const entry = await chooseEntry(seat, pick, mayDelete);
    if (!entry) return;
    await seat.tablet.entries.remove(entry.id);
    world.ledger.deletes.push({ ...whoAndWhat(seat, entry.id), label: entry.label });
  },

  async start(world, seat, { pick }) {
    const project = await openProject(seat, pick);
    if (project) await seat.tablet.projects.start(project.id);
  },

  async finishAndComplete(world, seat, { pick }) {
    const project = await openProject(seat, pick);
    if (!project?.entryCount) return;
    for (const entry of (await seat.tablet.entries.list(project.id)).items) {
      const slots = ['before', 'after'].filter((slot) => !entry[`${slot}Photo`]);
      if (slots.length > 0) await save(world, seat, entry, { slots });
    }
    await seat.tablet.projects.complete(project.id);
  },

  // Not awaited: the pass may be waiting for a request that a later step releases.
  pullDown(world, seat) {
    seat.tablet.sync.now();
  },
};
