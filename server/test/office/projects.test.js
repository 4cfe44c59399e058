import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answered, idsOf, ok, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { admin, planner, technician, otherTechnician, client, assign, storedProject } = firm;

const pathOf = ({ project }) => `/projects/${project.id}`;

test('a draft is seen by planners only, and follows its technician until work starts', async () => {
  const site = await firm.newSite({ technicianId: undefined });
  assert.equal(site.project.status, 'draft');
  for (const caller of [client, technician]) {
    await answered(caller.get(pathOf(site)), 404);
    assert.ok(!idsOf((await ok(caller.get('/projects'))).items).includes(site.project.id));
  }

  assert.equal((await assign(site, technician)).status, 'assigned');
  await ok(client.get(pathOf(site)));
  assert.equal((await assign(site, null)).status, 'draft');

  await assign(site, technician);
  assert.equal((await ok(technician.post(`${pathOf(site)}/start`))).status, 'in_progress');
  await answered(planner.patch(pathOf(site), { technicianId: null }), 409, 'work_has_started');
});

test('once assigned, a project keeps its building and cannot be deleted', async () => {
  const { id: buildingId } = await firm.addBuilding();
  const draft = await firm.newSite({ technicianId: null });
  assert.equal((await ok(planner.patch(pathOf(draft), { buildingId }))).building.id, buildingId);
  await ok(planner.delete(pathOf(draft)));

  const site = await firm.newSite();
  assert.equal((await assign(site, null)).canDelete, false);
  await answered(planner.patch(pathOf(site), { buildingId }), 409, 'building_is_fixed');
  await answered(planner.delete(pathOf(site)), 409, 'project_was_assigned');
});

test('reassigning keeps the status, the entries and their authors, and is recorded', async () => {
  const site = await firm.newSite();
  const entry = await firm.addEntry(site);
  const { photoId, url } = await ok(firm.sendPhoto(entry, 'before'));
  const { status, assignments } = await assign(site, otherTechnician);

  assert.equal(status, 'in_progress');
  assert.deepEqual(
    assignments.map((each) => [each.technicianName, each.assignedByName]),
    [technician, otherTechnician].map(({ name }) => [name, planner.name]),
  );
  const finished = (await ok(firm.sendPhoto(entry, 'after', {}, otherTechnician))).entry;
  assert.deepEqual(
    [finished.createdBy, finished.beforePhoto.id, finished.afterPhoto.addedBy],
    [technician.id, photoId, otherTechnician.id],
  );
  for (const path of [pathOf(site), `/entries/${entry.id}`, url, `${url}/thumbnail`]) {
    await answered(technician.get(path), 404);
  }
});

test('only an active technician can be assigned, and many at once or not at all', async () => {
  const [first, second] = [await firm.newSite(), await firm.newSite()];
  const ids = [first.project.id, second.project.id];
  const assignBoth = (technicianId) => planner.post('/projects/assign', { ids, technicianId });

  assert.ok((await answered(assignBoth(client.id), 422)).fields.technicianId);
  await answered(assignBoth(undefined), 422);
  await ok(assignBoth(otherTechnician.id));
  await ok(otherTechnician.post(`${pathOf(second)}/start`));

  assert.equal((await answered(assignBoth(null), 409)).projectId, second.project.id);
  assert.equal((await storedProject(first)).technicianId, otherTechnician.id);
});

test('two planners who edit different fields both keep their change', async () => {
  const site = await firm.newSite();
  await Promise.all([
    ok(planner.patch(pathOf(site), { title: 'Stair cores' })),
    ok(admin.patch(pathOf(site), { plannedDate: '2031-02-28' })),
    ok(admin.patch(pathOf(site), { technicianId: otherTechnician.id })),
  ]);
  const { title, plannedDate, technicianId } = await storedProject(site);
  assert.deepEqual(
    [title, plannedDate, technicianId],
    ['Stair cores', '2031-02-28', otherTechnician.id],
  );
});

test("the planner's list searches, filters and orders across pages", async () => {
  const building = await firm.addBuilding({ city: 'Łódź' });
  const leaver = await firm.addUser('Lee Leaver', 'technician');
  const add = (title, to, plannedDate) =>
    firm.addProject(building, { title, technicianId: to?.id ?? null, plannedDate });
  await add('undated', technician);
  await add('100% sealed', otherTechnician, '2020-01-01');
  await add('draft', null, '2099-03-01');
  await add('left', leaver, '2099-02-01');
  await add('soon', technician, '2099-01-01');
  await ok(admin.patch(`/users/${leaver.id}`, { active: false }));

  async function titles(params, after) {
    const page = await ok(planner.get('/projects', { search: 'łÓDŹ', limit: 2, after, ...params }));
    const rest = page.next ? await titles(params, page.next) : [];
    return [...page.items.map(({ title, late }) => (late ? `late: ${title}` : title)), ...rest];
  }
  const late = 'late: 100% sealed';
  assert.deepEqual(await titles(), [late, 'soon', 'left', 'draft', 'undated']);
  assert.deepEqual(await titles({ order: 'technician' }), [
    'draft',
    'left',
    'soon',
    'undated',
    late,
  ]);
  assert.deepEqual(await titles({ unassigned: true }), ['left', 'draft']);
  assert.deepEqual(await titles({ technicianId: technician.id }), ['soon', 'undated']);
  assert.deepEqual(await titles({ status: 'draft' }), ['draft']);
  assert.deepEqual(await titles({ search: '%' }), [late]);
});

test("a tablet's report tells the office what has arrived and what is waiting", async () => {
  const site = await firm.newSite();
  const { id } = site.project;
  const entry = await firm.addEntry(site);
  const waitingPhotos = ['before', 'after'].map((slot) => ({ entryId: entry.id, slot }));
  const report = {
    readyProjectIds: [id],
    waiting: 5,
    waitingByProject: { [id]: 2 },
    waitingPhotos,
  };
  const uploading = async () => (await firm.storedEntry(entry)).photosUploading;

  await ok(otherTechnician.put('/sync/report', report));
  assert.deepEqual(await uploading(), []);
  assert.equal((await storedProject(site)).arrival.readyOffline, false);

  await ok(technician.put('/sync/report', report));
  const { arrival } = await storedProject(site);
  assert.deepEqual([arrival.readyOffline, arrival.waiting], [true, 2]);
  const user = await ok(planner.get(`/users/${technician.id}`));
  assert.deepEqual([user.waiting, user.lastSyncAt], [5, arrival.lastSyncAt]);
  assert.deepEqual(await uploading(), ['before', 'after']);

  await ok(firm.sendPhoto(entry, 'before'));
  assert.deepEqual(await uploading(), ['after']);
  await ok(technician.put('/sync/report', { ...report, waitingPhotos: [] }));
  assert.deepEqual(await uploading(), []);

  firm.clock.advance(1000);
  await assign(site, otherTechnician);
  assert.equal((await assign(site, technician)).arrival.readyOffline, false);
  assert.equal((await ok(client.get(pathOf(site)))).arrival, undefined);
});
