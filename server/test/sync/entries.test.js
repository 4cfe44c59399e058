import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { answered, ok, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician, otherTechnician, stamp, edit, storedEntry, historyOf } = firm;
const site = await firm.newSite();

const HOUR = 3_600_000;
const oldEntry = (fields) => firm.addEntry(site, { updatedAt: stamp(-HOUR), ...fields });

test('boundary values hold, in the words of the form', async () => {
  const entry = await oldEntry();
  const saved = async (name, value) => (await ok(edit(entry, { [name]: value })))[name];
  const refusal = async (name, value) =>
    (await answered(edit(entry, { [name]: value }), 422)).fields[name];

  assert.equal(await saved('sizeMm', 1), 1);
  assert.equal(await saved('sizeMm', 5000), 5000);
  assert.equal(await saved('sizeMm', ' 110 '), 110);
  assert.equal(await saved('sizeMm', null), null);
  for (const size of [0, 5001, 1.5, '1 10']) {
    assert.equal(await refusal('sizeMm', size), 'Enter a whole number from 1 to 5000');
  }
  assert.equal(await saved('note', '🔥'.repeat(1000)), '🔥'.repeat(1000));
  assert.equal(await refusal('note', 'n'.repeat(1001)), 'Use at most 1000 characters');
  assert.equal(await refusal('fireRatingMin', 45), 'Choose 30, 60, 90 or 120');
  assert.equal(await refusal('type', null), 'Choose a type');
  assert.equal(await saved('x', -0.2), 0);
  assert.equal(await saved('y', 7), 1);
});

test('an id of any UUID version and case is one entry', async () => {
  const id = '0194F3A2-7B1C-7DEF-8ABC-0123456789AB';
  assert.equal(
    (await ok(technician.put(`/entries/${id}`, firm.newEntry(site)))).id,
    id.toLowerCase(),
  );
  assert.equal((await storedEntry({ id })).status, 'open');
});

test('an edit that arrives before its create is refused, and leaves nothing behind', async () => {
  const entry = { id: randomUUID(), projectId: site.project.id };
  const early = { note: 'early', changeId: randomUUID() };
  assert.ok((await answered(edit(entry, early), 422)).fields.floorPlanId);
  await answered(firm.sendPhoto(entry, 'before', { projectId: entry.projectId }), 404);

  await ok(edit(entry, firm.newEntry(site)));
  assert.equal((await ok(edit(entry, early))).note, 'early');
});

test('repeats change nothing, also when they arrive together', async () => {
  const own = await firm.newSite();
  const entry = { id: randomUUID(), projectId: own.project.id };
  const create = firm.newEntry(own, {
    changeId: randomUUID(),
    note: 'first',
    updatedAt: stamp(HOUR),
  });
  const replies = await Promise.all(Array.from({ length: 8 }, () => ok(edit(entry, create))));
  for (const reply of replies)
    assert.deepEqual(reply, { ...replies[0], changeId: create.changeId });

  await ok(edit(entry, { note: 'second' }));
  assert.equal((await ok(edit(entry, create))).note, 'second');
  assert.equal((await historyOf(entry)).length, 2);
  assert.equal((await firm.storedProject(own)).entryCount, 1);

  await answered(edit(entry, create, otherTechnician), 404);
  await firm.assign(own, otherTechnician);
  assert.deepEqual(await answered(edit(entry, create), 200), {
    id: entry.id,
    changeId: create.changeId,
  });
});

test('fields merge one by one, and losing values stay in the history', async () => {
  const entry = await oldEntry();
  await ok(edit(entry, { note: 'corrected', updatedAt: stamp(-1000) }, planner));
  const merged = await ok(edit(entry, { note: 'stale', material: 'PVC', updatedAt: stamp(-9000) }));

  assert.deepEqual([merged.note, merged.material], ['corrected', 'PVC']);
  const [, correction, late] = await historyOf(entry);
  assert.deepEqual(
    [correction.byName, correction.fields],
    [planner.name, { note: { from: null, to: 'corrected' } }],
  );
  assert.deepEqual(
    [late.fields, late.lost],
    [{ material: { from: null, to: 'PVC' } }, { note: 'stale' }],
  );
});

test('the later arrival wins a tie, and a stamp in the future is clamped', async () => {
  const entry = await oldEntry();
  const updatedAt = stamp(-1000);
  await ok(edit(entry, { note: 'first', updatedAt }));
  assert.equal((await ok(edit(entry, { note: 'second', updatedAt }))).note, 'second');

  const ahead = await ok(edit(entry, { note: 'a day ahead', updatedAt: stamp(24 * HOUR) }));
  assert.ok(ahead.updatedAt <= stamp());
  assert.equal((await ok(edit(entry, { note: 'corrected' }, planner))).note, 'corrected');
});

test('a pin merges as one, and an edit may give only part of it', async () => {
  const entry = await oldEntry();
  await ok(edit(entry, { x: 0.9, updatedAt: stamp(-1000) }));
  const { x, y, floorPlanId } = await ok(edit(entry, { y: 0.1, updatedAt: stamp(-9000) }));
  assert.deepEqual([x, y, floorPlanId], [0.9, 0.5, site.plan.id]);

  const elsewhere = await firm.addPlan(await firm.addBuilding());
  assert.ok((await answered(edit(entry, { floorPlanId: elsewhere.id }), 422)).fields.floorPlanId);
});

test('a PUT cannot set what is derived or fixed', async () => {
  const entry = await oldEntry();
  const forged = {
    projectId: (await firm.newSite()).project.id,
    status: 'finished',
    finishedAt: stamp(),
    afterPhotoUrl: '/api/photos/x',
    createdBy: planner.id,
    createdAt: stamp(-9 * HOUR),
    label: 'ZZ-999',
    pinNeedsCheck: true,
  };
  const edited = await ok(edit(entry, forged));
  for (const name of Object.keys(forged)) assert.equal(edited[name], entry[name], name);

  const theirs = await firm.newSite({ technicianId: otherTechnician.id });
  await answered(edit(entry, firm.newEntry(theirs), otherTechnician), 404);
});

test("a technician's delete is checked against the server's state", async () => {
  const entry = await oldEntry();
  await ok(firm.sendPhoto(entry, 'before'));
  const path = `/entries/${entry.id}`;
  await answered(technician.delete(path), 409, 'entry_has_photos');
  assert.ok((await answered(planner.delete(path), 422)).fields.reason);

  for (const repeat of [1, 2]) {
    const body = await ok(planner.delete(path, { reason: `Wrong wall ${repeat}` }));
    assert.deepEqual(body, { id: entry.id, deleted: true, version: 3 });
  }
  const { kind, comment, byName } = (await historyOf(entry)).at(-1);
  assert.deepEqual([kind, comment, byName], ['deleted', 'Wrong wall 1', planner.name]);
});

test('no late write revives a deleted entry, even one that never arrived', async () => {
  const neverArrived = { id: randomUUID(), projectId: site.project.id };
  await answered(technician.delete(`/entries/${neverArrived.id}`), 404);

  for (const entry of [await oldEntry(), neverArrived]) {
    const path = `/entries/${entry.id}`;
    const deletion = { projectId: entry.projectId, changeId: randomUUID() };
    const version = (entry.version ?? 0) + 1;
    const acknowledgement = { id: entry.id, deleted: true, version, changeId: deletion.changeId };
    assert.deepEqual(await ok(technician.delete(path, deletion)), acknowledgement);
    assert.deepEqual(await ok(technician.delete(path, deletion)), acknowledgement);

    await answered(edit(entry, firm.newEntry(site)), 202);
    await answered(firm.sendPhoto(entry, 'before'), 202);
    await answered(edit(entry, firm.newEntry(site), planner), 404);
    await answered(planner.get(path), 404);
  }
});

test('a label is kept, issued if missing, and made unique without refusing the seal', async () => {
  const together = (label) => Promise.all([1, 2, 3].map(() => firm.addEntry(site, { label })));
  const labels = (entries) => entries.map((entry) => entry.label).sort();
  assert.deepEqual(labels(await together('K7-014')), ['K7-014', 'K7-014/2', 'K7-014/3']);

  const issued = labels(await together(undefined));
  assert.equal(new Set(issued).size, 3);
  for (const label of issued) assert.match(label, /^[A-Z][A-Z2-9]+-\d{3}$/);
  assert.ok(!issued[0].startsWith(`${technician.login.labelCode}-`));
});

test('a batch answers each change as its route would; a refusal holds up one entry', async () => {
  const own = await firm.newSite();
  const [good, bad] = [randomUUID(), randomUUID()];
  const change = (kind, entryId, fields) => {
    return {
      kind,
      entryId,
      fields,
      projectId: own.project.id,
      changeId: randomUUID(),
      updatedAt: stamp(),
    };
  };
  const changes = [
    change('start'),
    change('entry', bad, firm.newEntry(own, { fireRatingMin: 45 })),
    change('entry', good, firm.newEntry(own)),
    change('entry', bad, { note: 'not tried' }),
    change('entry', good, { note: 'tried' }),
    change('complete'),
    change('reopen'),
  ];
  for (const round of ['first', 'repeat']) {
    const { results } = await ok(technician.post('/sync/changes', { changes }));
    assert.deepEqual(
      results.map(({ status }) => status),
      [200, 422, 200, 424, 200, 409, 422],
      round,
    );
    assert.deepEqual(
      results.map((each) => each.changeId),
      changes.map((each) => each.changeId),
    );
    assert.deepEqual([results[4].body.note, results[4].body.version], ['tried', 2]);
  }
  const tooMany = { changes: Array(201).fill(changes[0]) };
  assert.match((await answered(technician.post('/sync/changes', tooMany), 422)).message, /200/);
});
