import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answered, idsOf, ok, planPicture, pullAll, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician, client, stamp, storedEntry } = firm;

test('the logbook is in the order of the work, and filters by floor, status and label', async () => {
  const site = await firm.addSite();
  const roof = await firm.addPlan(site.building, 'Roof');
  const third = await firm.addEntry(site, { label: 'K7-003', floorPlanId: roof.id });
  const first = await firm.addFinishedEntry(site, { label: 'K7-001', createdAt: stamp(-9000) });
  const second = await firm.addEntry(site, { label: 'K7-002', updatedAt: stamp(-5000) });
  await ok(technician.delete(`/entries/${(await firm.addEntry(site)).id}`));

  for (const path of [
    `/projects/${site.project.id}/entries`,
    `/buildings/${site.building.id}/entries`,
  ]) {
    const found = async (params) => idsOf((await ok(client.get(path, params))).items);
    assert.deepEqual(await found(), idsOf([first, second, third]));
    assert.deepEqual(await found({ floorPlanId: roof.id }), [third.id]);
    assert.deepEqual(await found({ status: 'finished' }), [first.id]);
    assert.deepEqual(await found({ search: 'k7 2' }), [second.id]);

    const { next } = await ok(client.get(path, { order: 'newest', limit: 1 }));
    assert.deepEqual(await found({ order: 'newest', after: next }), idsOf([second, first]));
    await answered(firm.otherClient.get(path), 404);
  }

  const pins = await ok(client.get(`/projects/${site.project.id}/pins`, { floorPlanId: roof.id }));
  const place = { floorPlanId: roof.id, x: 0.25, y: 0.5, planRevision: 1, pinNeedsCheck: false };
  assert.deepEqual(pins.items, [{ id: third.id, label: 'K7-003', status: 'open', ...place }]);
  assert.deepEqual(await ok(planner.get(`/floor-plans/${roof.id}/pins`)), pins);
});

test('a search finds a whole label with its copies, and a part of one anywhere', async () => {
  const site = await firm.addSite();
  for (const label of ['P4-014', 'P4-014', 'P4-015', 'AP4-014', 'AP4-015', 'fs-014']) {
    await firm.addEntry(site, { label });
  }
  const found = async (search) => {
    const { items } = await ok(client.get(`/buildings/${site.building.id}/entries`, { search }));
    return items.map(({ label }) => label).sort();
  };
  assert.deepEqual(await found('p4 14'), ['P4-014', 'P4-014/2']);
  assert.deepEqual(await found('AP4-014'), ['AP4-014']);
  assert.deepEqual(await found('FS-014'), ['fs-014']);
  assert.deepEqual(await found('015'), ['AP4-015', 'P4-015']);
});

test("a building's logbook shows a technician only their own projects", async () => {
  const own = await firm.newSite();
  const theirs = await firm.newSite({ technicianId: firm.otherTechnician.id });
  await firm.addEntry(own);
  const entry = await firm.addEntry(theirs, {}, firm.otherTechnician);
  const { items } = await ok(firm.otherTechnician.get(`/buildings/${own.building.id}/entries`));
  assert.deepEqual(idsOf(items), [entry.id]);
});

test('sending back removes After, reopens the project and tells only staff why', async () => {
  const site = await firm.newSite();
  const entry = await firm.addFinishedEntry(site);
  const path = `/entries/${entry.id}`;
  await ok(technician.post(`/projects/${site.project.id}/complete`));
  const { cursor } = await pullAll(technician);
  await answered(planner.post(`${path}/send-back`, {}), 422);
  await ok(planner.post(`${path}/send-back`, { comment: 'Gap at the top' }));

  const { items, entries } = await pullAll(technician, cursor);
  assert.deepEqual([items[0].status, items[0].finishedCount], ['in_progress', 0]);
  const [{ status, finishedAt, sentBack }] = entries;
  assert.deepEqual(
    [status, finishedAt, sentBack.comment],
    ['before_taken', null, 'Gap at the top'],
  );
  const { kind, photo, comment } = (await firm.historyOf(entry)).at(-1);
  assert.deepEqual([kind, photo, comment], ['sent_back', entry.afterPhoto, 'Gap at the top']);

  const seenByClient = [await ok(client.get(path)), await pullAll(client)];
  assert.doesNotMatch(JSON.stringify(seenByClient), /Gap at the top|@firm/);
  await answered(client.get(`${path}/history`), 403);
  await answered(client.get(entry.afterPhotoUrl), 404);
  await answered(
    planner.post(`${path}/send-back`, { comment: 'Again' }),
    409,
    'entry_not_finished',
  );

  assert.equal((await ok(firm.sendPhoto(entry, 'after'))).entry.sentBack, null);
});

test('a pin that arrives from an earlier drawing is marked until a planner confirms it', async () => {
  const site = await firm.addSite();
  const previewed = await firm.addEntry(site);
  const revisions = `/floor-plans/${site.plan.id}/revisions`;
  const { revision } = await ok(planner.upload(revisions, {}, await planPicture()));
  await ok(planner.post(`${revisions}/${revision}/apply`));

  const late = await firm.addEntry(site, { planRevision: 1 });
  const current = await firm.addEntry(site);
  assert.deepEqual([late.pinNeedsCheck, current.pinNeedsCheck], [true, false]);
  assert.equal((await ok(firm.edit(previewed, { note: 'x', x: 0.25 }))).pinNeedsCheck, false);
  assert.equal((await ok(firm.edit(late, { note: 'x' }))).pinNeedsCheck, true);

  await ok(planner.post(`/entries/${late.id}/confirm-pin`));
  const { pinNeedsCheck, planRevision } = await storedEntry(late);
  assert.deepEqual([pinNeedsCheck, planRevision], [false, revision]);
});

test('a deleted plan returns when an entry for it arrives', async () => {
  const site = await firm.addSite();
  await ok(planner.delete(`/floor-plans/${site.plan.id}`));
  assert.deepEqual((await firm.storedProject(site)).floorPlans, []);
  const { cursor } = await pullAll(technician);

  await firm.addEntry(site);
  assert.deepEqual(idsOf((await pullAll(technician, cursor)).items[0].floorPlans), [site.plan.id]);
});
