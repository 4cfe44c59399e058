import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DEFAULT_DETAILS } from '@bmf/rules/entrySchemas';
import { jpeg } from '../../../server/test/support/index.js';
import { stagePhoto } from '../support/device.js';
import { faults } from '../support/network.js';
import { assertHas, CHANGES, DAY, PULLS, SECOND, UPLOADS, siteForEachTest } from './site.js';

const site = siteForEachTest();

const shown = ({ id }) => site.tablet.entries.get(id);
const officeEdit = ({ id, projectId }, fields) =>
  site.office('put', `/entries/${id}`, { projectId, updatedAt: site.firm.stamp(), ...fields });

test('labels count on across restarts, deletes and a database that is lost', async () => {
  const { labelCode } = site.device.session;
  assert.equal((await site.save()).label, `${labelCode}-001`);
  const restoreSignal = await site.loseSignal();
  await site.tablet.entries.remove((await site.save()).id);
  restoreSignal();
  await site.restart();
  assert.equal((await site.save()).label, `${labelCode}-003`);

  const tablet = await site.addDevice().open(site.device.session);
  tablet.sync.start();
  await site.settle();
  assert.equal((await site.save({ tablet })).label, `${labelCode}-004`);
  await tablet.close();
});

test('a double tap on Save makes one entry, and the draft goes with the save', async () => {
  await site.loseSignal();
  await site.tablet.drafts.put('seal', { note: 'Typed' });
  const form = {
    id: randomUUID(),
    projectId: site.project.id,
    fields: { ...DEFAULT_DETAILS, floorPlanId: site.plan.id, x: 1.2, y: 0.5, sizeMm: ' 110 ' },
    photos: { before: await stagePhoto(site.tablet, await jpeg()) },
    draftKey: 'seal',
  };
  const [first, second] = await Promise.all([form, form].map(site.tablet.entries.save));
  assert.deepEqual(second, first);
  assertHas(first, { x: 1, sizeMm: 110, status: 'before_taken' });
  assert.deepEqual(
    (await site.tablet.queue.list()).map(({ kind }) => kind),
    ['entry', 'photo'],
  );
  assert.equal(await site.tablet.drafts.get('seal'), null);
});

test('a save that breaks a rule says why and stores nothing', async () => {
  const fields = { fireRatingMin: 'Choose 30, 60, 90 or 120' };
  await assert.rejects(site.save({ fireRatingMin: 45 }), { code: 'invalid', fields });
  await assert.rejects(site.save({ slots: ['after'] }), { code: 'before_missing' });
  assertHas(await site.tablet.projects.get(site.project.id), { entryCount: 0, waiting: 0 });
  assert.match((await site.save()).label, /-001$/);
});

test('an edit sends only what was touched, so the office’s change to another field stays', async () => {
  const entry = await site.save({ material: 'Mortar' });
  const restoreSignal = await site.loseSignal();
  await site.save({ id: entry.id, material: 'Mortar', sizeMm: 50 });
  await officeEdit(entry, { material: 'Batt' });
  await site.advance(SECOND);
  restoreSignal();
  await site.sync();
  assert.deepEqual(JSON.parse(site.sent(CHANGES).at(-1).payload).changes[0].fields, { sizeMm: 50 });
  assertHas(await shown(entry), { material: 'Batt', sizeMm: 50, syncState: 'synced' });
});

test('neither an acknowledgement nor a pull erases an edit made in the meantime', async () => {
  const releaseAnswer = site.holdReplies(CHANGES);
  const entry = await site.save({ note: 'First' });
  await site.save({ id: entry.id, note: 'Second' });
  await site.sync();
  assertHas(await shown(entry), { note: 'Second', acknowledged: true });

  const releasePull = site.holdReplies(PULLS);
  await officeEdit(entry, { product: 'Collar' });
  await site.advance(10 * SECOND);
  await releaseAnswer();
  await releasePull();
  assertHas(await shown(entry), { note: 'Second', product: 'Collar', syncState: 'synced' });
});

for (const [name, skewMs] of Object.entries({ ahead: DAY, behind: -DAY })) {
  test(`stamps are right on a clock a day ${name}, also after a restart offline`, async () => {
    site.device.skewMs = skewMs;
    await site.sync();
    await site.loseSignal();
    await site.restart();
    assertHas(await site.save(), { updatedAt: site.firm.stamp(), createdAt: site.firm.stamp() });
  });
}

test('an edit outranks what it replaced, whatever the clock has done since', async () => {
  const entry = await site.save({ note: 'First' });
  const restoreSignal = await site.loseSignal();
  site.device.skewMs = -DAY;
  await site.save({ id: entry.id, note: 'Second' });
  restoreSignal();
  await site.sync();
  assertHas(await site.atOffice(entry), { note: 'Second' });
});

test('a retake during the upload takes the slot, and the first stays in the history', async () => {
  const release = site.holdReplies(UPLOADS);
  const first = await site.save({ slots: ['before'] });
  const second = await site.save({ id: first.id, slots: ['before'] });
  await release();
  assertHas(await site.atOffice(first), { beforePhotoUrl: second.beforePhotoUrl });
  const photos = (await site.historyOf(first)).filter(({ kind }) => kind === 'photo');
  assert.deepEqual(
    photos.map(({ photo }) => photo.id),
    [first.beforePhoto.id, second.beforePhoto.id],
  );
});

test('an After that is removed while its upload is in flight does not return', async () => {
  const switchOff = site.slow(60 * SECOND, /photos\/after/);
  const entry = await site.saveFinished();
  switchOff();
  const removed = { status: 'before_taken', afterPhoto: null, finishedAt: null };
  assertHas(await site.tablet.entries.removeAfter(entry.id), removed);
  await site.advance(90 * SECOND);
  assertHas(await site.atOffice(entry), removed);
  assertHas(await shown(entry), { ...removed, syncState: 'synced' });
});

test('an After that is retaken offline clears the planner’s comment at once', async () => {
  const { id } = await site.saveFinished();
  await site.office('post', `/entries/${id}/send-back`, { comment: 'Blurred' });
  await site.sync();
  await site.loseSignal();
  assert.equal((await site.save({ id, slots: ['before'] })).sentBack.comment, 'Blurred');
  assertHas(await site.save({ id, slots: ['after'] }), { status: 'finished', sentBack: null });
});

test('a missing queued file shows as a failure, never as synced, until it is retaken', async () => {
  const restoreSignal = await site.loseSignal();
  const entry = await site.saveFinished();
  const { files } = site.device.disk;
  for (const key of files.keys()) if (key.includes(entry.beforePhoto.id)) files.delete(key);
  restoreSignal();
  await site.sync();
  const { syncState, failure } = await shown(entry);
  assert.equal(syncState, 'failed');
  assert.match(failure.message, /no longer on this tablet/);

  const { beforePhotoUrl } = await site.save({ id: entry.id, slots: ['before'] });
  assertHas(await site.atOffice(entry), { beforePhotoUrl, afterPhotoUrl: entry.afterPhotoUrl });
  assertHas(await shown(entry), { syncState: 'synced' });
});

test('marks made offline follow their photo up', async () => {
  const restoreSignal = await site.loseSignal();
  const entry = await site.save({ slots: ['before'] });
  const marks = [{ colour: '#ff0000', points: [[0.1, 0.2]] }];
  const marked = await site.tablet.entries.saveMarks(entry.id, entry.beforePhoto.id, marks);
  assert.deepEqual(marked.beforePhoto.marks, marks);
  restoreSignal();
  await site.sync();
  assert.deepEqual((await site.atOffice(entry)).beforePhoto.marks, marks);
});

test('an entry that was never sent is deleted without a word to the server', async () => {
  const restoreSignal = await site.loseSignal();
  await site.tablet.entries.remove((await site.saveFinished()).id);
  restoreSignal();
  await site.sync();
  assert.deepEqual([site.sent(CHANGES), site.status().waiting], [[], 0]);
});

test('once a send has begun, the delete follows it and the photos stay behind', async () => {
  const switchOff = site.switchOn(faults.lostReply);
  const entry = await site.saveFinished();
  assert.equal((await site.logbook()).length, 1);
  await site.tablet.entries.remove(entry.id);
  assert.equal(await shown(entry), null);
  switchOff();
  await site.sync();
  assert.deepEqual([await site.logbook(), site.sent(UPLOADS), site.status().waiting], [[], [], 0]);
});

test('a synced entry with a photo cannot be deleted, and a refused delete brings the pin back', async () => {
  await assert.rejects(site.tablet.entries.remove((await site.saveFinished()).id), {
    code: 'has_photos',
  });
  const entry = await site.save();
  const restoreSignal = await site.loseSignal();
  await site.tablet.entries.remove(entry.id);
  await site.firm.sendPhoto(entry, 'before');
  restoreSignal();
  await site.sync();
  assertHas(await shown(entry), { status: 'before_taken', syncState: 'synced' });
  const [notice] = await site.tablet.notices.list();
  assertHas(notice, { kind: 'delete_refused', label: entry.label });
  assert.match(notice.message, /only a planner/);
});

test('the list pages newest first, filters, and finds a label as it is typed', async () => {
  const entries = [];
  for (const slots of [[], ['before'], [], ['before'], []]) {
    entries.unshift(await site.save({ slots }));
    await site.advance(SECOND);
  }
  const list = (options) => site.tablet.entries.list(site.project.id, options);
  const idsOf = ({ items }) => items.map((entry) => entry.id);
  const first = await list({ limit: 3 });
  const second = await list({ limit: 3, after: first.next });
  assert.deepEqual([...idsOf(first), ...idsOf(second)], idsOf({ items: entries }));
  assert.equal(second.next, null);
  assert.deepEqual(idsOf(await list({ status: 'before_taken' })), [entries[1].id, entries[3].id]);
  assert.deepEqual(idsOf(await list({ floorPlanId: randomUUID() })), []);
  const typed = `${site.device.session.labelCode.toLowerCase()} 4`;
  assert.deepEqual(idsOf(await list({ search: typed })), [entries[1].id]);
});

test('an event names the entries that changed, whose pins can be read alone', async () => {
  await site.save();
  await site.loseSignal();
  const events = [];
  site.tablet.subscribe((event) => event.topic === 'entries' && events.push(event));
  const { id, label } = await site.save({ x: 1 / 3 });
  assert.deepEqual(events, [{ topic: 'entries', entryIds: [id], projectIds: [site.project.id] }]);
  const pins = await site.tablet.entries.pins(site.project.id, events[0]);
  assert.equal(pins.length, 1);
  assertHas(pins[0], { id, label, x: 1 / 3, status: 'open', syncState: 'local' });
});

test('the next form starts from the last details, and suggests recent values once each', async () => {
  for (const material of ['Batt', 'Mortar', 'batt']) await site.save({ material, note: 'Mine' });
  await site.restart();
  assert.deepEqual(await site.tablet.entries.recent(), {
    details: { ...DEFAULT_DETAILS, material: 'batt', sizeMm: null, product: null },
    materials: ['batt', 'Mortar'],
    products: [],
  });
});

test('opening, listing, saving and syncing never read through all the stored entries', async () => {
  const statements = new Set();
  site.device.beforeSql = (sql) => statements.add(sql);
  await site.restart();
  await site.tablet.projects.list();
  const { id } = await site.saveFinished();
  await site.tablet.entries.pins(site.project.id, { entryIds: [id] });
  await site.tablet.entries.list(site.project.id);
  await site.sync();

  const database = site.device.databaseOf(site.firm.technician.id);
  for (const sql of statements) {
    const plan = database.prepare(`explain query plan ${sql.replace(/\$\w+/g, '?')}`);
    const steps = plan.all(sql.match(/\$\w+/g) ?? []).map((step) => step.detail);
    const isScan = (step) => /^SCAN (entries|sent_work|files)\b(?!.*awaiting_after)/.test(step);
    assert.deepEqual(steps.filter(isScan), [], sql);
  }
});
