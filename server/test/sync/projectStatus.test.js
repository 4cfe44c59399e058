import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { answered, ok, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician, otherTechnician, stamp, storedProject } = firm;

const act = ({ project }, action, body, by = technician) =>
  by.post(`/projects/${project.id}/${action}`, body);

async function finishedSite() {
  const site = await firm.newSite();
  return { ...site, entry: await firm.addFinishedEntry(site) };
}

test('a project completes only with entries, all finished, and names those that are not', async () => {
  const site = await firm.newSite();
  assert.deepEqual((await answered(act(site, 'complete'), 409, 'no_entries')).entryIds, []);

  await firm.addFinishedEntry(site);
  const open = await firm.addEntry(site);
  const completion = { changeId: randomUUID(), updatedAt: stamp() };
  assert.equal((await storedProject(site)).status, 'in_progress');
  assert.deepEqual((await answered(act(site, 'complete', completion), 409)).entryIds, [open.id]);

  await ok(technician.delete(`/entries/${open.id}`));
  const done = await ok(act(site, 'complete', completion));
  assert.deepEqual(
    [done.status, done.completedAt, done.changeId, done.entryCount, done.finishedCount],
    ['done', completion.updatedAt, completion.changeId, 1, 1],
  );
});

test('a late Start never undoes Done', async () => {
  const site = await finishedSite();
  await ok(act(site, 'complete'));
  assert.equal((await ok(act(site, 'start', { updatedAt: stamp(60_000) }))).status, 'done');
});

test('a late or repeated Mark complete never undoes a reopening', async () => {
  const site = await finishedSite();
  const first = { changeId: randomUUID(), updatedAt: stamp(60_000) };
  await ok(act(site, 'complete', first));
  await answered(act(site, 'reopen'), 403);
  const reopened = await ok(act(site, 'reopen', undefined, planner));
  assert.deepEqual([reopened.status, reopened.completedAt], ['in_progress', null]);

  assert.equal((await ok(act(site, 'complete', first))).status, 'in_progress');
  assert.equal(
    (await ok(act(site, 'complete', { updatedAt: stamp(-5000) }))).status,
    'in_progress',
  );
  assert.equal((await ok(act(site, 'complete', { updatedAt: stamp() }))).status, 'done');
  assert.equal(
    (await ok(act(site, 'reopen', { updatedAt: stamp(-5000) }, planner))).status,
    'done',
  );
});

test('completing beside a new entry never leaves a done project unfinished', async () => {
  for (let round = 0; round < 6; round += 1) {
    const site = await finishedSite();
    const racers = [
      () => act(site, 'complete'),
      () => technician.put(`/entries/${randomUUID()}`, firm.newEntry(site)),
    ];
    await Promise.all((round % 2 ? racers : racers.toReversed()).map((send) => send()));

    const { status, entryCount } = await storedProject(site);
    const outcome = [status, entryCount, (await firm.heldOn(site)).length];
    assert.deepEqual(outcome, status === 'done' ? ['done', 1, 1] : ['in_progress', 2, 0]);
  }
});

test('a done project is read-only for planners until they reopen it', async () => {
  const site = await finishedSite();
  await ok(act(site, 'complete'));
  await answered(firm.edit(site.entry, { note: 'x' }, planner), 409, 'project_done');
  await answered(planner.delete(`/entries/${site.entry.id}`, { reason: 'x' }), 409, 'project_done');
  await answered(
    planner.patch(`/projects/${site.project.id}`, { title: 'x' }),
    409,
    'project_done',
  );

  await ok(act(site, 'reopen', undefined, planner));
  await ok(firm.edit(site.entry, { note: 'x' }, planner));
});

test("a former technician's Start and Mark complete are ignored", async () => {
  const site = await finishedSite();
  await answered(act(site, 'complete', undefined, otherTechnician), 404);
  await firm.assign(site, otherTechnician);

  for (const action of ['start', 'complete']) {
    const body = await answered(act(site, action, { changeId: action }), 202);
    assert.deepEqual(body, { held: true, id: site.project.id, changeId: action });
  }
  assert.deepEqual(await firm.heldOn(site), []);

  await firm.assign(site, technician);
  assert.equal((await ok(act(site, 'complete', { changeId: 'complete' }))).status, 'in_progress');
});
