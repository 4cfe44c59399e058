import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signedCopy } from '@bmf/rules/signedCopy';
import { jpeg } from '../../../server/test/support/index.js';
import { assertHas, CHANGES, PULLS, SECOND, UPLOADS, siteForEachTest } from './site.js';

const site = siteForEachTest();

async function restoreAndSync(backup, tablet) {
  await site.advance(SECOND);
  await site.restore(backup);
  site.requests.length = 0;
  await site.sync(tablet);
}

const evidence = (entry) => {
  const { id, label, note, createdBy, createdAt, finishedAt, beforePhoto, afterPhoto } = entry;
  const photos = [beforePhoto, afterPhoto].map((p) => p && [p.id, p.sha256, p.capturedAt, p.marks]);
  return { id, label, note, createdBy, createdAt, finishedAt, photos };
};

test('after a restore, the tablet sends back the entries, edits, photos and deletes that it lacks', async () => {
  await site.saveFinished({ note: 'In the backup' });
  const edited = await site.save({ slots: ['before'] });
  const deleted = await site.save();
  const backup = await site.backUp();

  await site.advance(SECOND);
  await site.save({ id: edited.id, note: 'Edited since', slots: ['after'] });
  await site.tablet.entries.remove(deleted.id);
  const added = await site.saveFinished({ note: 'Added since' });
  const marks = [{ colour: '#ff0000', points: [[0.1, 0.2]] }];
  await site.tablet.entries.saveMarks(added.id, added.afterPhoto.id, marks);
  await site.tablet.projects.complete(site.project.id);
  await site.advance(SECOND);
  const expected = (await site.logbook()).map(evidence);

  await restoreAndSync(backup);
  assert.deepEqual((await site.logbook()).map(evidence), expected);
  assertHas(await site.office('get', `/projects/${site.project.id}`), { status: 'done' });
  assert.equal(site.sent(UPLOADS).length, 3, 'only the photos that the backup lacks');
  assertHas(site.status(), { waiting: 0, failed: 0 });
  assert.deepEqual(await site.heldWork(), []);

  await restoreAndSync(backup);
  assert.deepEqual((await site.logbook()).map(evidence), expected, 'and after a second restore');
});

test('a restore that lacks nothing sends nothing', async () => {
  await site.saveFinished();
  await site.tablet.projects.complete(site.project.id);
  await site.settle();
  await restoreAndSync(await site.backUp());
  assert.deepEqual([...site.sent(CHANGES), ...site.sent(UPLOADS)], []);
});

test('nothing leaves the screen while the fresh pull is cut off, even by a restart', async () => {
  const backup = await site.backUp();
  const entry = await site.saveFinished();
  const switchOff = site.unreachable(/updatedSince=&/);
  await restoreAndSync(backup);
  await site.restart();
  assertHas(await site.tablet.entries.get(entry.id), { status: 'finished' });
  switchOff();
  await site.sync();
  assertHas(await site.atOffice(entry), { status: 'finished' });
});

test('an edit to an entry that the restore lost waits, and goes behind that entry', async () => {
  const backup = await site.backUp();
  const entry = await site.save();
  await site.restore(backup);
  const switchOff = site.unreachable(PULLS);
  await site.save({ id: entry.id, note: 'After the restore' });
  assertHas(site.status(), { waiting: 1, failed: 0 });
  switchOff();
  await site.sync();
  assertHas(await site.atOffice(entry), { note: 'After the restore', label: entry.label });
});

test('new work that reaches a restored server first does not hide what it lost', async () => {
  const { id } = await site.save();
  const backup = await site.backUp();
  await site.save({ id, note: 'Lost in the restore' });
  await site.advance(SECOND);
  await site.restore(backup);
  await site.save({ id, slots: ['before', 'after'] });
  await site.sync();
  assertHas(await site.atOffice({ id }), { note: 'Lost in the restore', status: 'finished' });
});

test('a lost photo is held if its entry was deleted before the tablet could send it again', async () => {
  const { id } = await site.save();
  const backup = await site.backUp();
  const { beforePhoto } = await site.save({ id, slots: ['before'] });
  await site.restore(backup);
  await site.office('delete', `/entries/${id}`, { reason: 'It has no photo' });
  await site.sync();
  const held = (await site.heldWork()).map(({ reason, photo }) => [reason, photo.id]);
  assert.deepEqual(held, [['entry_deleted', beforePhoto.id]]);
});

test('what is offered again does not undo the office’s later edit or delete', async () => {
  const [edited, deleted] = [await site.save(), await site.save()];
  const backup = await site.backUp();
  await site.save({ id: edited.id, note: 'Technician' });
  await site.save({ id: deleted.id, note: 'Technician' });
  await site.advance(SECOND);
  await site.restore(backup);
  const edit = { projectId: site.project.id, updatedAt: site.firm.stamp(), note: 'Office' };
  await site.office('put', `/entries/${edited.id}`, edit);
  await site.office('delete', `/entries/${deleted.id}`, { reason: 'Logged twice' });
  await site.sync();
  assert.deepEqual(
    (await site.logbook()).map((entry) => entry.note),
    ['Office'],
  );
});

test('inherited work that only this tablet still holds is sent back too', async () => {
  const { otherTechnician } = site.firm;
  const other = await site.addTablet(otherTechnician);
  const backup = await site.backUp();
  const entry = await site.save({ slots: ['before'], note: 'Inherited' });
  await site.assignTo(otherTechnician);
  await site.advance(10 * SECOND);
  const { afterPhotoUrl } = await site.save({
    id: entry.id,
    slots: ['after'],
    tablet: other.tablet,
  });

  // The backup does not know of the reassignment, so the work waits until it is made again.
  await restoreAndSync(backup, other.tablet);
  assertHas(other.tablet.sync.status(), { waiting: 2, failed: 1 });
  await site.assignTo(otherTechnician);
  await site.advance(10 * SECOND);
  const { label, note, beforePhotoUrl } = entry;
  assertHas(await site.atOffice(entry), { label, note, beforePhotoUrl, afterPhotoUrl });
});

/** A marked seal that the backup lacks, and that only the tablet of its author's successor has. */
async function inheritAfterBackup() {
  const { otherTechnician } = site.firm;
  const other = await site.addTablet(otherTechnician);
  await site.assignTo(otherTechnician);
  const backup = await site.backUp();
  const { id, beforePhoto } = await site.save({ slots: ['before'], note: 'Inherited' });
  const marks = [{ colour: '#ff0000', points: [[0.1, 0.2]] }];
  await site.tablet.entries.saveMarks(id, beforePhoto.id, marks);
  await site.settle();
  site.device.kill();
  await site.office('post', '/held-work/accept', { ids: (await site.heldWork()).map((w) => w.id) });
  await site.advance(10 * SECOND);
  return { backup, other, entry: await site.atOffice({ id }) };
}

test('inherited work goes back under its author’s name, and the history says who sent it', async () => {
  const { backup, other, entry } = await inheritAfterBackup();
  const { technician, otherTechnician } = site.firm;
  const authors = ({ createdByName, beforePhoto }) => [createdByName, beforePhoto.addedByName];
  const switchOff = site.refuse(503, CHANGES);
  await restoreAndSync(backup, other.tablet);
  const whileWaiting = await other.tablet.entries.get(entry.id);
  assert.deepEqual(authors(whileWaiting), [technician.name, technician.name]);

  switchOff();
  await site.sync(other.tablet);
  assert.deepEqual(evidence(await site.atOffice(entry)), evidence(entry));
  assert.deepEqual(authors(await site.atOffice(entry)), [technician.name, technician.name]);
  assert.deepEqual(
    (await site.historyOf(entry)).map(({ kind, by, resentByName }) => [kind, by, resentByName]),
    [
      ['created', technician.id, otherTechnician.name],
      ['photo', technician.id, otherTechnician.name],
      ['marks', null, otherTechnician.name],
    ],
  );
});

test('the office’s lost edit goes back, and not as the technician’s', async () => {
  const entry = await site.save();
  const backup = await site.backUp();
  await site.advance(SECOND);
  const edit = { projectId: site.project.id, updatedAt: site.firm.stamp(), fireRatingMin: 120 };
  await site.office('put', `/entries/${entry.id}`, edit);
  await site.sync();
  await restoreAndSync(backup);
  assertHas((await site.historyOf(entry)).at(-1), {
    fields: { fireRatingMin: { from: 60, to: 120 } },
    byName: null,
    resentByName: site.firm.technician.name,
  });
});

test('a tablet’s older copy does not undo an edit that it had not seen', async () => {
  const second = await site.addTablet(site.firm.technician);
  const { id } = await site.save({ note: 'First' });
  await site.sync(second.tablet);
  const backup = await site.backUp();
  await site.advance(SECOND);
  const restoreSignal = site.refuse(503, CHANGES);
  await site.save({ id, note: 'Corrected' });
  await site.advance(SECOND);
  await site.save({ id, slots: ['before'], tablet: second.tablet });
  restoreSignal();
  await restoreAndSync(backup);
  await site.sync(second.tablet);
  assertHas(await site.atOffice({ id }), { note: 'Corrected', status: 'before_taken' });
});

test('an author’s earlier values return to the history of an entry that another has sent back', async () => {
  const second = await site.addTablet(site.firm.technician);
  const backup = await site.backUp();
  const { id } = await site.save({ note: 'First' });
  await site.advance(SECOND);
  await site.save({ id, note: 'Second' });
  await site.advance(10 * SECOND);
  await restoreAndSync(backup, second.tablet);
  await site.sync();
  assertHas(await site.atOffice({ id }), { note: 'Second' });
  assertHas((await site.historyOf({ id })).at(-1), { lost: { note: 'First' } });
});

test('a signed copy puts nothing else under its author’s name', async () => {
  const { backup, other, entry } = await inheritAfterBackup();
  other.device.kill();
  await site.restore(backup);
  const sender = site.firm.as(await site.signIn(site.firm.otherTechnician));
  const { id, projectId, updatedAt, floorPlanId, x, y, type, element, fireRatingMin } = entry;
  const fields = { floorPlanId, x, y, type, element, fireRatingMin, createdAt: entry.createdAt };
  const create = {
    kind: 'entry',
    entryId: id,
    projectId,
    updatedAt,
    fields,
    copy: signedCopy(entry),
  };
  const statusOf = async (change) =>
    (await sender.post('/sync/changes', { changes: [{ ...create, ...change }] })).body.results[0]
      .status;

  const planner = { createdBy: site.firm.planner.id };
  assert.equal(await statusOf({ copy: signedCopy({ ...entry, ...planner }) }), 422);
  assert.equal(await statusOf({ fields: { ...fields, fireRatingMin: 120 } }), 422);
  assert.equal(await statusOf({ entryId: randomUUID() }), 422);
  assert.equal(await statusOf({ kind: 'delete' }), 422);
  assert.equal(await statusOf({}), 200);

  const { id: photoId, capturedAt } = entry.beforePhoto;
  const about = { projectId, photoId, capturedAt, copy: create.copy };
  const upload = await sender.upload(`/entries/${id}/photos/before`, about, await jpeg());
  assert.deepEqual([upload.status, Object.keys(upload.body.fields)], [422, ['copy']]);
});
