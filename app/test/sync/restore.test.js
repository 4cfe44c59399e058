import assert from 'node:assert/strict';
import { test } from 'node:test';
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

test('an edit that the restored server refused goes again behind its entry', async () => {
  const backup = await site.backUp();
  const entry = await site.save();
  await site.restore(backup);
  const switchOff = site.unreachable(PULLS);
  await site.save({ id: entry.id, note: 'After the restore' });
  assert.equal(site.status().failed, 1);
  switchOff();
  await site.sync();
  assertHas(await site.atOffice(entry), { note: 'After the restore', label: entry.label });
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
