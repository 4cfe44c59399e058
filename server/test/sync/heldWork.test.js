import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { answered, idsOf, jpeg, ok, sharedFirm, sha256Of } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician, otherTechnician, assign, edit, heldOn, sendPhoto, storedEntry } = firm;

const accept = (items) => planner.post('/held-work/accept', { ids: idsOf(items) });
const discard = (items, reason) =>
  planner.post('/held-work/discard', { ids: idsOf(items), reason });
const acceptAll = async (site) => ok(accept(await heldOn(site)));
const reasonsOn = async (site) => (await heldOn(site)).map(({ reason }) => reason);

/** Sends a finished entry, all of which must be held. */
async function sendLateSeal(site, by = technician) {
  const entry = { id: randomUUID(), projectId: site.project.id };
  await answered(edit(entry, firm.newEntry(site, { label: entry.id.slice(0, 8) }), by), 202);
  for (const slot of ['before', 'after']) await answered(sendPhoto(entry, slot, {}, by), 202);
  return entry;
}

async function assertFinishedBy(entry, { id }) {
  const { status, createdBy, beforePhoto, afterPhoto } = await storedEntry(entry);
  assert.deepEqual(
    [status, createdBy, beforePhoto.addedBy, afterPhoto.addedBy],
    ['finished', id, id, id],
  );
}

async function reassignedSite() {
  const site = await firm.newSite();
  await assign(site, otherTechnician);
  return site;
}

test("a former technician's work is held once, and the answer says nothing more", async () => {
  const site = await reassignedSite();
  const entry = { id: randomUUID(), projectId: site.project.id };
  const create = firm.newEntry(site, { changeId: 'c1' });
  const upload = { photoId: randomUUID(), bytes: await jpeg() };
  const echo = { held: true, id: entry.id };

  for (const round of ['first', 'repeat']) {
    assert.deepEqual(await answered(edit(entry, create), 202), { ...echo, changeId: 'c1' }, round);
    assert.deepEqual(await answered(sendPhoto(entry, 'before', upload), 202), {
      ...echo,
      photoId: upload.photoId,
      sha256: sha256Of(upload.bytes),
    });
  }
  assert.deepEqual(await reasonsOn(site), ['reassigned', 'reassigned']);
  assert.equal((await firm.storedProject(site)).entryCount, 0);

  const url = `/photos/${upload.photoId}`;
  assert.deepEqual((await planner.get(url)).bytes, upload.bytes);
  for (const caller of [technician, otherTechnician, firm.client])
    await answered(caller.get(url), 404);
});

test('someone who never had the project gets 404, and nothing is held', async () => {
  const site = await firm.newSite();
  const entry = await firm.addEntry(site);
  await answered(edit({ ...entry, id: randomUUID() }, firm.newEntry(site), otherTechnician), 404);
  await answered(otherTechnician.delete(`/entries/${entry.id}`), 404);
  assert.deepEqual(await heldOn(site), []);
});

test("the inbox shows each item's place, and accepting keeps its author, in any order", async () => {
  const site = await reassignedSite();
  const entry = await sendLateSeal(site);
  const items = await heldOn(site);
  for (const { label, pin, senderName } of items) {
    const place = { floorPlanId: site.plan.id, x: 0.25, y: 0.5 };
    assert.deepEqual([label, pin, senderName], [entry.id.slice(0, 8), place, technician.name]);
  }
  const count = () => ok(planner.get('/held-work/count', { projectId: site.project.id }));
  assert.deepEqual(await count(), { count: 1 });

  const replies = await Promise.all([ok(accept(items.toReversed())), ok(accept(items))]);
  assert.deepEqual(replies.map(({ accepted }) => accepted).sort(), [0, 3]);
  await assertFinishedBy(entry, technician);
  for (const line of await firm.historyOf(entry)) {
    assert.deepEqual([line.byName, line.acceptedByName], [technician.name, planner.name]);
  }
  assert.deepEqual(await count(), { count: 0 });
  await ok(otherTechnician.get((await storedEntry(entry)).afterPhotoUrl));
});

test('accepted work merges by its own stamps, not by when it was accepted', async () => {
  const site = await firm.newSite();
  const entry = await firm.addEntry(site, { updatedAt: firm.stamp(-9000) });
  await assign(site, otherTechnician);
  await answered(
    edit(entry, { note: 'older', material: 'PVC', updatedAt: firm.stamp(-5000) }),
    202,
  );
  await ok(edit(entry, { note: 'newer' }, otherTechnician));
  await acceptAll(site);

  const { note, material } = await storedEntry(entry);
  assert.deepEqual([note, material], ['newer', 'PVC']);
});

test('work after Done is held, and accepting it reopens the project', async () => {
  const site = await firm.newSite();
  await firm.addFinishedEntry(site);
  await ok(technician.post(`/projects/${site.project.id}/complete`));
  const entry = await sendLateSeal(site);
  assert.deepEqual(await reasonsOn(site), Array(3).fill('project_done'));

  await acceptAll(site);
  await assertFinishedBy(entry, technician);
  const { status, entryCount, finishedCount } = await firm.storedProject(site);
  assert.deepEqual([status, entryCount, finishedCount], ['in_progress', 2, 2]);
});

test('work on a deleted entry is held, and accepting it restores the entry', async () => {
  const site = await firm.newSite();
  const entry = await firm.addEntry(site);
  await ok(planner.delete(`/entries/${entry.id}`, { reason: 'A duplicate' }));
  // Holding comes before the 409 that After without Before would get.
  for (const slot of ['after', 'before']) await answered(sendPhoto(entry, slot), 202);
  assert.deepEqual(await reasonsOn(site), ['entry_deleted', 'entry_deleted']);

  await acceptAll(site);
  await assertFinishedBy(entry, technician);
  const kinds = (await firm.historyOf(entry)).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['created', 'deleted', 'restored', 'photo', 'photo']);
  assert.equal((await firm.storedProject(site)).entryCount, 1);
});

test('later writes follow held work on their entry until it is settled', async () => {
  const site = await reassignedSite();
  const entry = await sendLateSeal(site);
  await assign(site, technician);
  await answered(edit(entry, { note: 'later' }), 202);
  assert.equal((await reasonsOn(site)).at(-1), 'earlier_held');
  assert.equal((await firm.addEntry(site)).status, 'open');

  await acceptAll(site);
  assert.equal((await answered(edit(entry, { material: 'PVC' }), 200)).note, 'later');
});

test("a successor's work that needs a held photo is held behind it", async () => {
  const site = await firm.newSite();
  const [marked, finished] = [await firm.addEntry(site), await firm.addEntry(site)];
  await assign(site, otherTechnician);
  const { photoId } = await answered(sendPhoto(marked, 'before'), 202);
  await answered(sendPhoto(finished, 'after', {}, otherTechnician), 409);
  await answered(sendPhoto(finished, 'before'), 202);

  const marks = [{ colour: '#ff0000', points: [[0.1, 0.2]] }];
  const mark = (id) => otherTechnician.put(`/entries/${marked.id}/marks`, { photoId: id, marks });
  await answered(mark(randomUUID()), 404);
  await answered(mark(photoId), 202);
  await answered(sendPhoto(finished, 'after', {}, otherTechnician), 202);

  await acceptAll(site);
  assert.deepEqual((await storedEntry(marked)).beforePhoto.marks, marks);
  assert.equal((await storedEntry(finished)).status, 'finished');
});

test('accepting is all or nothing, and says when an item needs an earlier one', async () => {
  const site = await reassignedSite();
  const entry = await sendLateSeal(site);
  const [create, , after] = await heldOn(site);

  const refusal = await answered(accept([create, after]), 409, 'held_work_incomplete');
  assert.deepEqual(refusal.ids, [after.id]);
  await answered(accept([create, { id: randomUUID() }]), 404);
  assert.equal((await heldOn(site)).length, 3);
  await answered(planner.get(`/entries/${entry.id}`), 404);
});

test('discarding needs a reason and is final', async () => {
  const site = await reassignedSite();
  const entry = await sendLateSeal(site);
  const items = await heldOn(site);
  await answered(discard(items), 422);

  assert.deepEqual(await ok(discard(items, 'Uma logged it too')), { discarded: 3 });
  assert.deepEqual(await heldOn(site), []);
  await answered(accept(items), 409, 'held_work_settled');
  await answered(planner.get(`/entries/${entry.id}`), 404);
});

test('a held delete removes an open entry, but not one that has gained a photo', async () => {
  const site = await firm.newSite();
  const [open, photographed] = [await firm.addEntry(site), await firm.addEntry(site)];
  await assign(site, otherTechnician);
  await ok(sendPhoto(photographed, 'before', {}, otherTechnician));
  for (const { id } of [open, photographed])
    await answered(technician.delete(`/entries/${id}`), 202);

  const { accepted, skipped } = await acceptAll(site);
  assert.deepEqual([accepted, skipped.length], [1, 1]);
  await answered(planner.get(`/entries/${open.id}`), 404);
  assert.equal((await storedEntry(photographed)).status, 'before_taken');
});

test("a planner hands in a deactivated technician's work, under the technician's name", async () => {
  const leaver = await firm.addUser('Lee Leaver', 'technician');
  const site = await firm.newSite({ technicianId: leaver.id });
  const header = { 'x-bmf-author': leaver.id };
  await ok(firm.admin.patch(`/users/${leaver.id}`, { active: false }));

  const entry = await sendLateSeal(site, planner.withHeaders(header));
  assert.deepEqual(await reasonsOn(site), Array(3).fill('handed_in'));
  await acceptAll(site);
  await assertFinishedBy(entry, leaver);

  await answered(edit(entry, { note: 'x' }, technician.withHeaders(header)), 403);
  await answered(
    edit(entry, { note: 'x' }, planner.withHeaders({ 'x-bmf-author': technician.id })),
    404,
  );
});
