import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { memoryFiles } from '../files/memoryFiles.js';
import { answered, jpeg, ok, startFirm } from './support/index.js';

let firm;

before(async () => {
  firm = await startFirm();
});
after(() => firm.close());

const plansOf = async (building, by = firm.planner) =>
  (await ok(by.get('/floor-plans', { buildingId: building.id }))).items;
const labelsOf = async (building) => (await plansOf(building)).map((plan) => plan.floorLabel);

const revise = async (plan) =>
  ok(firm.planner.upload(`/floor-plans/${plan.id}/revisions`, {}, await jpeg()));
const apply = ({ id, revision }) =>
  firm.planner.post(`/floor-plans/${id}/revisions/${revision}/apply`);

const recordedKeys = async ({ db }) =>
  (await db.selectFrom('files').select('key').execute()).map(({ key }) => key).sort();

/** The plans that the technician's next pull brings for `project`, once `change` has run. */
async function pulledAfter(project, change) {
  const { cursor } = await ok(firm.technician.get('/projects', { updatedSince: '' }));
  await change();
  const { items } = await ok(firm.technician.get('/projects', { updatedSince: cursor }));
  return items.find(({ id }) => id === project.id)?.floorPlans;
}

test("plans sent at once sort by storey, and a later one respects the planner's order", async () => {
  const building = await firm.addBuilding();
  await Promise.all(['10', 'B1', '2', 'G', 'B2'].map((label) => firm.addPlan(building, label)));
  assert.deepEqual(await labelsOf(building), ['B2', 'B1', 'G', '2', '10']);

  const [b2, b1, ...rest] = (await plansOf(building)).map((plan) => plan.id);
  const order = (ids) => firm.planner.put(`/buildings/${building.id}/floor-order`, { ids });
  await ok(order([b1, b2, ...rest]));
  await firm.addPlan(building, '1');
  assert.deepEqual(await labelsOf(building), ['B1', 'B2', 'G', '1', '2', '10']);

  for (const extra of [[], [b1], [randomUUID()]]) {
    await answered(order([b2, b1, ...rest, ...extra]), 422, 'invalid');
  }
  const first = await ok(firm.planner.get('/floor-plans', { buildingId: building.id, limit: 4 }));
  const query = { buildingId: building.id, after: first.next };
  const { items } = await ok(firm.planner.get('/floor-plans', query));
  assert.deepEqual(
    items.map((plan) => plan.floorLabel),
    ['2', '10'],
  );
});

test('a new plan and a new label reach the tablet', async () => {
  const { building, plan, project } = await firm.addSite();
  const added = await pulledAfter(project, () => firm.addPlan(building, 'Roof'));
  assert.deepEqual(
    added.map((each) => each.floorLabel),
    ['Ground', 'Roof'],
  );

  const relabel = (floorLabel) => firm.planner.patch(`/floor-plans/${plan.id}`, { floorLabel });
  const [relabelled] = await pulledAfter(project, () => ok(relabel(' <b>Parter</b> ')));
  assert.deepEqual(relabelled, { ...plan, floorLabel: '<b>Parter</b>' });
  assert.equal((await answered(relabel(' '), 422)).fields.floorLabel, 'Enter a floor label');
});

test('a revision is a private preview until it is applied, and the earlier drawing stays', async () => {
  const site = await firm.addSite();
  const { plan, project } = site;
  const earlierImage = (await firm.client.get(plan.imageUrl)).bytes;
  const pending = await revise(plan);
  assert.deepEqual([pending.revision, pending.appliedAt], [2, null]);
  await answered(firm.planner.get(pending.imageUrl), 200);
  await answered(firm.technician.get(pending.imageUrl), 404);
  assert.deepEqual(await plansOf(site.building), [plan]);

  const [shown] = await pulledAfter(project, () => ok(apply(pending)));
  assert.deepEqual([shown.revision, shown.imageUrl], [2, pending.imageUrl]);
  assert.deepEqual(await ok(apply(pending)), shown);
  await answered(firm.technician.get(pending.imageUrl), 200);
  assert.deepEqual((await firm.client.get(plan.imageUrl)).bytes, earlierImage);
  await answered(apply(plan), 409, 'revision_superseded');

  assert.equal((await firm.addEntry(site, { planRevision: 1 })).pinNeedsCheck, true);
  assert.equal((await firm.addEntry(site, { planRevision: 2 })).pinNeedsCheck, false);
});

test('a second preview replaces the first under a new address, with its files', async () => {
  const plan = await firm.addPlan(await firm.addBuilding());
  const abandoned = await revise(plan);
  const fileCount = firm.files.keys().length;
  await revise(plan);
  const { items } = await ok(firm.planner.get(`/floor-plans/${plan.id}/revisions`));
  assert.deepEqual(
    items.map((each) => each.revision),
    [1, 3],
  );
  await answered(apply(abandoned), 404);
  assert.equal(firm.files.keys().length, fileCount);
  assert.deepEqual(await recordedKeys(firm), firm.files.keys().sort());
});

test('a deleted plan is hidden, returns with a late entry, and then cannot be deleted', async () => {
  const site = await firm.addSite();
  const remove = () => firm.planner.delete(`/floor-plans/${site.plan.id}`);
  assert.deepEqual(await pulledAfter(site.project, () => ok(remove())), []);
  await answered(firm.planner.get(`/floor-plans/${site.plan.id}`), 404);

  const entry = await firm.addEntry(site);
  assert.deepEqual(await plansOf(site.building), [site.plan]);
  await answered(remove(), 409, 'plan_has_entries');
  await ok(firm.planner.delete(`/entries/${entry.id}`, { reason: 'Wrong floor' }));
  await ok(remove());
});

test('a plan and its files are missing for whoever is out of scope, and at odd addresses', async () => {
  const { building, plan } = await firm.addSite();
  for (const outsider of [firm.otherClient, firm.otherTechnician]) {
    await answered(outsider.get('/floor-plans', { buildingId: building.id }), 404);
    await answered(outsider.get(plan.imageUrl), 404);
    assert.deepEqual((await ok(outsider.get('/floor-plans'))).items, []);
  }
  for (const path of [
    '0/image',
    '1.0/image',
    `${'9'.repeat(30)}/image`,
    '1/tiles/0',
    '1/tiles/length',
  ]) {
    await answered(firm.planner.get(`/floor-plans/${plan.id}/revisions/${path}`), 404);
  }
});

test('an upload that cannot finish leaves no plan and no file', async (t) => {
  const store = memoryFiles();
  let beforePut = () => {};
  const put = async (key, data) => {
    await beforePut(key);
    await store.put(key, data);
  };
  const own = await startFirm({ files: { ...store, put } });
  t.after(() => own.close());
  const building = await own.addBuilding();
  const upload = async () =>
    own.planner.upload('/floor-plans', { buildingId: building.id, floorLabel: 'G' }, await jpeg());

  beforePut = (key) => {
    if (key.endsWith('.webp')) throw Object.assign(new Error('No space'), { code: 'ENOSPC' });
  };
  await answered(upload(), 507, 'disk_full');
  assert.deepEqual([await plansOf(building, own.planner), store.keys()], [[], []]);

  beforePut = () => own.planner.delete(`/buildings/${building.id}`);
  await answered(upload(), 404);
  assert.deepEqual([await recordedKeys(own), store.keys()], [[], []]);
});
