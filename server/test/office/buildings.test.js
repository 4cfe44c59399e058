import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { answered, idsOf, ok, pullAll, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician, client, otherClient } = firm;

test("a client sees only their organisation's buildings; another's is as if missing", async () => {
  const theirs = await firm.addBuilding({ organisationId: firm.otherOrganisation.id });

  assert.deepEqual(idsOf((await ok(otherClient.get('/buildings'))).items), [theirs.id]);
  assert.deepEqual(
    await answered(client.get(`/buildings/${theirs.id}`), 404),
    await answered(client.get(`/buildings/${randomUUID()}`), 404),
  );
  const filter = { organisationId: firm.otherOrganisation.id };
  assert.deepEqual((await ok(client.get('/buildings', filter))).items, []);
  assert.deepEqual((await ok(client.get('/organisations'))).items, [firm.organisation]);
  await answered(otherClient.patch(`/buildings/${theirs.id}`, { name: 'Mine' }), 403);
});

test("a search finds a building by its name, street, city or client, within the caller's own", async () => {
  const { id: organisationId } = await ok(planner.post('/organisations', { name: 'Żuraw Ltd' }));
  const address = { name: 'The 100% Depot', street: '9 Kiln Lane', city: 'Truro' };
  const depot = await firm.addBuilding({ organisationId, ...address });
  const found = async (by, search) => idsOf((await ok(by.get('/buildings', { search }))).items);
  for (const search of ['%', ' kiln LANE ', 'truro', 'żuraw']) {
    assert.deepEqual(await found(planner, search), [depot.id]);
    assert.deepEqual(await found(client, search), []);
  }
  assert.deepEqual(await found(planner, ''), await found(planner));
});

test('typed text is trimmed, keeps its accents and markup, and is checked', async () => {
  const building = await firm.addBuilding({
    name: '  <b>Łódź</b> Ελλάδα ',
    postcode: '1234567890',
  });
  assert.equal(building.name, '<b>Łódź</b> Ελλάδα');

  const path = `/buildings/${building.id}`;
  const { fields } = await answered(
    planner.patch(path, { postcode: '12345678901', name: ' ' }),
    422,
  );
  assert.deepEqual(fields, {
    postcode: 'Enter a postcode of 1 to 10 characters',
    name: 'Enter a name',
  });
  assert.deepEqual(await ok(planner.patch(path, { id: randomUUID(), createdAt: 'x' })), building);
});

test('a building goes with its plans and their files, but not while it has projects', async () => {
  const filesBefore = firm.files.keys();
  const site = await firm.addSite({ technicianId: null });
  const path = `/buildings/${site.building.id}`;
  await answered(planner.delete(path), 409, 'building_has_projects');
  await answered(planner.delete(`/organisations/${firm.organisation.id}`), 409);

  await ok(planner.delete(`/projects/${site.project.id}`));
  await ok(planner.delete(path));
  await answered(planner.get(site.plan.imageUrl), 404);
  assert.deepEqual(firm.files.keys(), filesBefore);
});

test('a list pages by name without gaps or repeats, and names a bad limit', async () => {
  const { id: organisationId } = await ok(planner.post('/organisations', { name: 'Paged' }));
  for (const name of ['b', 'C', 'a', 'B', 'd']) await firm.addBuilding({ organisationId, name });

  const pages = [];
  let after;
  do {
    const page = await ok(planner.get('/buildings', { organisationId, limit: 2, after }));
    pages.push(page.items);
    after = page.next;
  } while (after);

  const names = pages.map((items) => items.map(({ name }) => name.toLowerCase()).join(''));
  assert.deepEqual(names, ['ab', 'bc', 'd']);
  assert.equal(new Set(idsOf(pages.flat())).size, 5);
  assert.match((await answered(planner.get('/buildings', { limit: 1001 }), 422)).message, /1000/);
  await answered(planner.get('/buildings', { after: 'nonsense' }), 422);
});

test("the dashboard shows a building's latest entry, and no drafts to a client", async () => {
  const site = await firm.addSite();
  await firm.addProject(site.building, { technicianId: null });
  const summary = (caller) => ok(caller.get(`/buildings/${site.building.id}`));
  const first = await firm.addFinishedEntry(site);
  const second = await firm.addEntry(site);

  assert.equal((await summary(planner)).projectCount, 2);
  assert.equal((await summary(client)).projectCount, 1);
  assert.equal((await summary(client)).latestActivity.label, second.label);

  await ok(technician.delete(`/entries/${second.id}`));
  const { entryId, status, projectTitle } = (await summary(client)).latestActivity;
  assert.deepEqual([entryId, status, projectTitle], [first.id, 'finished', 'Riser seals']);
});

test('renaming a client reaches the tablets that work in its buildings', async () => {
  const { project } = await firm.newSite();
  const { cursor } = await pullAll(technician);
  await ok(planner.patch(`/organisations/${firm.organisation.id}`, { name: 'Port Trust' }));

  const { items } = await pullAll(technician, cursor);
  assert.equal(items.find(({ id }) => id === project.id).building.organisationName, 'Port Trust');
});
