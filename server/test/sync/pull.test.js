import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startNewEpoch } from '../../sync/sequence.js';
import { answered, idsOf, ok, pullAll, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician, otherTechnician, assign, edit } = firm;

const upToDate = async (caller) => (await pullAll(caller)).cursor;

async function addEntries(site, count) {
  const entries = [];
  while (entries.length < count) entries.push(await firm.addEntry(site));
  return entries;
}

test('a pull carries what changed since its cursor, with deletions, and then nothing', async () => {
  const site = await firm.newSite();
  const [edited, deleted] = await addEntries(site, 3);
  const { cursor, items } = await pullAll(technician);
  const pulled = items.find(({ id }) => id === site.project.id);
  assert.deepEqual([pulled.building.name, pulled.floorPlans], ['Harbour House', [site.plan]]);

  const saved = await ok(edit(edited, { note: 'changed' }));
  await ok(technician.delete(`/entries/${deleted.id}`));
  const next = await pullAll(technician, cursor);
  assert.deepEqual([next.entries, next.deletedEntryIds], [[saved], [deleted.id]]);
  assert.equal(next.items[0].entryCount, 2);

  const { projectIds } = next;
  assert.deepEqual((await pullAll(technician, next.cursor)).pages, [
    {
      items: [],
      entries: [],
      deletedEntryIds: [],
      projectIds,
      cursor: next.cursor,
      hasMore: false,
    },
  ]);
});

test('the cursor follows commits, however old their stamps are', async () => {
  const site = await firm.newSite();
  const cursor = await upToDate(technician);
  const entry = await firm.addEntry(site, { updatedAt: '2020-01-01T00:00:00Z' });
  assert.deepEqual((await pullAll(technician, cursor)).entries, [entry]);
});

test('a newly assigned project arrives whole, ahead of its entries', async () => {
  const site = await firm.newSite();
  const entries = await addEntries(site, 5);
  const [formerCursor, cursor] = [await upToDate(technician), await upToDate(otherTechnician)];
  await assign(site, otherTechnician);
  await ok(planner.patch(`/projects/${site.project.id}`, { title: 'Changed last' }));

  const { pages, entries: pulled } = await pullAll(otherTechnician, cursor, 2);
  assert.deepEqual(
    pages.map((page) => page.entries.length),
    [2, 2, 1],
  );
  assert.deepEqual(idsOf(pages[0].items), [site.project.id]);
  assert.deepEqual(new Set(pulled), new Set(entries));

  const former = await pullAll(technician, formerCursor);
  assert.deepEqual([former.items, former.entries], [[], []]);
  assert.ok(!former.projectIds.includes(site.project.id));
});

test('assigning from A to B and back leaves A with everything', async () => {
  const site = await firm.newSite();
  const [kept, deleted] = await addEntries(site, 2);
  await assign(site, otherTechnician);
  const added = await firm.addEntry(site, {}, otherTechnician);
  await ok(otherTechnician.delete(`/entries/${deleted.id}`));
  const cursor = await upToDate(technician);
  await assign(site, technician);

  const { items, entries, deletedEntryIds } = await pullAll(technician, cursor);
  assert.deepEqual(idsOf(items), [site.project.id]);
  assert.deepEqual(new Set(entries), new Set([kept, added]));
  assert.deepEqual(deletedEntryIds, [deleted.id]);
});

test('an entry that changes between two pages arrives again', async () => {
  const cursor = await upToDate(technician);
  const [first, , last] = await addEntries(await firm.newSite(), 3);
  const page = await ok(technician.get('/projects', { updatedSince: cursor, limit: 2 }));
  await ok(edit(first, { note: 'changed' }));
  assert.deepEqual(idsOf((await pullAll(technician, page.cursor)).entries), [last.id, first.id]);
});

test('a change to a building or a plan brings its projects again', async () => {
  const { building, plan, project } = await firm.addSite();
  const cursor = await upToDate(technician);
  await ok(planner.patch(`/buildings/${building.id}`, { city: 'Bath' }));
  const moved = await pullAll(technician, cursor);
  assert.deepEqual([idsOf(moved.items), moved.items[0].building.city], [[project.id], 'Bath']);

  await ok(planner.patch(`/floor-plans/${plan.id}`, { floorLabel: 'Roof' }));
  assert.equal((await pullAll(technician, moved.cursor)).items[0].floorPlans[0].floorLabel, 'Roof');
});

test('a pull is scoped like every other read', async () => {
  const draft = await firm.newSite({ technicianId: null });
  const theirs = await firm.newSite({ technicianId: otherTechnician.id });
  const entry = await firm.addEntry(theirs, {}, otherTechnician);
  const sees = async (caller) => {
    const text = JSON.stringify(await pullAll(caller));
    return [draft.project.id, theirs.project.id, entry.id].map((id) => text.includes(id));
  };
  assert.deepEqual(await sees(planner), [true, true, true]);
  assert.deepEqual(await sees(firm.client), [false, true, true]);
  assert.deepEqual(await sees(technician), [false, false, false]);
  assert.deepEqual(await sees(firm.otherClient), [false, false, false]);
});

test('a cursor that this database did not issue is answered cursor_reset', async () => {
  const cursor = await upToDate(technician);
  const refused = (updatedSince) =>
    answered(technician.get('/projects', { updatedSince }), 409, 'cursor_reset');
  await refused(firm.stamp());
  await refused(`${cursor}0`);

  await startNewEpoch(firm.db);
  await refused(cursor);
  assert.ok((await pullAll(technician)).entries.length > 0);
});

test('going back to a backup signs nobody out, and reissues no label code', async () => {
  const { db, nobody } = firm;
  const backedUp = await db.selectFrom('counters').selectAll().executeTakeFirst();
  const refresh = ({ refreshToken }) => ok(nobody.post('/auth/refresh', { refreshToken }));
  const latest = await refresh(await refresh(technician.login));
  const { labelCode } = (await firm.signIn(technician)).login;

  await db.updateTable('counters').set(backedUp).execute();
  await db.updateTable('sessions').set({ generation: 0 }).execute();
  await startNewEpoch(db);

  await refresh(latest);
  assert.notEqual((await firm.signIn(technician)).login.labelCode, labelCode);
});
