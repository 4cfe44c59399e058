// Faults that similar apps have shipped, one test each.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jpeg } from '../../../server/test/support/index.js';
import { stagePhoto } from '../support/device.js';
import { faults } from '../support/network.js';
import { assertHas, CHANGES, MINUTE, SECOND, UPLOADS, siteForEachTest } from './site.js';

const site = siteForEachTest();

test('a draft and its photo outlive the app being closed in the camera', async () => {
  const photo = await stagePhoto(site.tablet, await jpeg());
  const draft = { projectId: site.project.id, slot: 'after', before: photo };
  await site.tablet.drafts.put('seal', draft, { photoIds: [photo.id] });
  site.timers.setSystemTime(site.clock.now() + 5000 * MINUTE);
  await site.restart();
  assert.deepEqual(await site.tablet.drafts.list(site.project.id), [{ key: 'seal', value: draft }]);
  assert.ok(site.fileOf(photo));
});

test('queued photos are found after an update has moved the app’s storage', async () => {
  const restoreSignal = await site.loseSignal();
  const entry = await site.saveFinished();
  site.device.disk.home = 'file:///app/second';
  restoreSignal();
  await site.restart();
  await site.assertArrivedWhole(entry);
});

test('a purge of the cache takes no queued photo', async () => {
  const restoreSignal = await site.loseSignal();
  const entry = await site.saveFinished();
  const { files } = site.device.disk;
  for (const key of files.keys()) if (!key.startsWith('documents/')) files.delete(key);
  restoreSignal();
  await site.sync();
  await site.assertArrivedWhole(entry);
});

test('requests that were under way go again after a restart', async () => {
  const switchOff = site.switchOn(faults.stalled, UPLOADS);
  const entry = await site.saveFinished();
  assert.equal(site.status().sending, true);
  switchOff();
  await site.restart();
  await site.assertArrivedWhole(entry);
});

test('a save does not wait behind a stalled upload, even of the same entry', async () => {
  site.switchOn(faults.stalled);
  const entry = await site.saveFinished();
  assertHas(await site.save({ id: entry.id, note: 'Later' }), { note: 'Later' });
  assertHas(await site.saveFinished(), { status: 'finished', syncState: 'local' });
});

test('a save that fails rolls back no other', async () => {
  await site.loseSignal();
  let failures = 1;
  site.device.beforeSql = (sql) => {
    if (sql.includes('into queue') && failures-- > 0) throw new Error('database or disk is full');
  };
  const [first, second] = await Promise.allSettled([site.save(), site.save({ note: 'Second' })]);
  assert.equal(first.reason.code, 'storage');
  await site.restart();
  const { items } = await site.tablet.entries.list(site.project.id);
  assert.deepEqual(items, [second.value]);
  assert.equal(site.status().waiting, 1);
});

test('an entry is not synced until its photos are', async () => {
  const switchOff = site.switchOn(faults.stalled, /photos\/after/);
  const { id } = await site.saveFinished();
  assertHas(await site.tablet.entries.get(id), { acknowledged: true, syncState: 'local' });
  assertHas((await site.tablet.entries.pins(site.project.id))[0], { syncState: 'local' });
  switchOff();
  await site.advance(MINUTE);
  assertHas(await site.tablet.entries.get(id), { syncState: 'synced', status: 'finished' });
});

test('one bad photo holds up only its own entry', async () => {
  const restoreSignal = await site.loseSignal();
  const [bad, ...good] = [await site.saveFinished(), await site.saveFinished()];
  site.device.disk.files.set(site.fileOf(bad.beforePhoto), Buffer.from('not a picture'));
  restoreSignal();
  await site.sync();
  assertHas(await site.atOffice(good[0]), { status: 'finished' });
  assertHas(await site.atOffice(bad), { status: 'open' });
  assertHas(site.status(), { waiting: 2, failed: 1 });
});

test('nothing of an entry overtakes its create', async () => {
  const switchOff = site.refuse(503, CHANGES);
  const entry = await site.saveFinished();
  await site.save({ id: entry.id, note: 'Edited' });
  assert.equal(site.sent(CHANGES).length, 1);
  assert.equal(site.sent(UPLOADS).length, 0);
  switchOff();
  await site.advance(5 * SECOND);
  const kinds = (await site.historyOf(entry)).map(({ kind, slot }) => slot ?? kind);
  assert.deepEqual(kinds, ['created', 'edited', 'before', 'after']);
});

const INTERCEPTIONS = {
  'a captive portal': faults.captivePortal,
  'a redirect': faults.redirect,
  'a TLS error': faults.badCertificate,
  'a proxy’s 401': faults.proxy(401),
  'a proxy’s 403': faults.proxy(403),
};
for (const [name, fault] of Object.entries(INTERCEPTIONS)) {
  test(`${name} counts as offline, and loses nothing`, async () => {
    const switchOff = site.switchOn(fault);
    const entry = await site.saveFinished();
    await site.advance(20 * MINUTE);
    assertHas(site.status(), { online: false, waiting: 2, failed: 0 });
    assert.ok(site.device.session);
    switchOff();
    await site.advance(15 * SECOND);
    await site.assertArrivedWhole(entry);
  });
}

test('sync comes back by itself after a restart offline', async () => {
  const restoreSignal = await site.loseSignal();
  const entry = await site.saveFinished();
  await site.restart();
  await site.advance(2 * MINUTE);
  restoreSignal();
  await site.advance(15 * SECOND);
  await site.assertArrivedWhole(entry);
});

for (const [name, fault] of [
  ['never arrives', () => faults.unreachable],
  ['loses its reply', () => faults.lostReply],
  ['meets a 500', () => faults.answer(site.clock, 500, {})],
  ['meets a 422', () => faults.answer(site.clock, 422, {})],
]) {
  test(`a refresh that ${name} signs nobody out and refuses no work`, async () => {
    const switchOff = site.switchOn(fault(), /auth\/refresh/);
    await site.advance(16 * MINUTE);
    const entry = await site.saveFinished();
    assert.ok(site.device.session);
    assertHas(site.status(), { waiting: 2, failed: 0 });
    switchOff();
    await site.advance(5 * SECOND);
    await site.assertArrivedWhole(entry);
  });
}

test('one technician’s work does not go up as the next one’s', async () => {
  const { technician, otherTechnician } = site.firm;
  const restoreSignal = await site.loseSignal();
  const entry = await site.saveFinished();
  restoreSignal();
  await site.restart(otherTechnician);
  assert.deepEqual(await site.tablet.projects.list(), []);
  assert.deepEqual([site.status().waiting, await site.logbook()], [0, []]);
  await site.restart(technician);
  assertHas(await site.atOffice(entry), { createdBy: technician.id, status: 'finished' });
});

test('an empty file is never sent over a good photo', async () => {
  const entry = await site.saveFinished();
  await assert.rejects(stagePhoto(site.tablet, Buffer.alloc(0)), { code: 'empty_photo' });
  const restoreSignal = await site.loseSignal();
  const retaken = await site.save({ id: entry.id, slots: ['after'] });
  site.device.disk.files.set(site.fileOf(retaken.afterPhoto), Buffer.alloc(0));
  restoreSignal();
  await site.sync();
  assertHas(await site.atOffice(entry), { afterPhotoUrl: entry.afterPhotoUrl });
  assertHas(site.status(), { waiting: 1, failed: 1 });
});

test('requests that arrive twice, together or after a lost reply, make no duplicates', async () => {
  let count = 0;
  site.switchOn(async (request, forward) => {
    const [reply] = await Promise.all([forward(request), forward(request)]);
    return count++ % 2 === 0 ? faults.unreachable() : reply;
  }, /^POST/);
  const entry = await site.saveFinished();
  await site.advance(MINUTE);
  await site.assertArrivedWhole(entry);
  assert.equal((await site.logbook()).length, 1);
  assert.equal((await site.historyOf(entry)).length, 3);
});

test('a deleted entry does not come back when its create arrives late', async () => {
  const switchOff = site.slow(2 * MINUTE, CHANGES);
  const entry = await site.save();
  switchOff();
  await site.tablet.entries.remove(entry.id);
  await site.advance(3 * MINUTE);
  assert.deepEqual(await site.logbook(), []);
  assert.deepEqual(await site.tablet.entries.pins(site.project.id), []);
  assert.equal(site.status().waiting, 0);
});

test('a technician who is given a project later gets its older entries', async () => {
  const entry = await site.saveFinished();
  const { tablet } = await site.addTablet(site.firm.otherTechnician);
  await site.advance(MINUTE);
  await site.assignTo(site.firm.otherTechnician);
  await site.advance(10 * SECOND);
  assertHas(await tablet.entries.get(entry.id), { label: entry.label, status: 'finished' });
});
