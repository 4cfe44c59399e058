import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { jpeg, ok } from '../../../server/test/support/index.js';
import { sha256 } from '../support/device.js';
import { faults } from '../support/network.js';
import { assertHas, CHANGES, MINUTE, PULLS, SECOND, UPLOADS, siteForEachTest } from './site.js';

const site = siteForEachTest();

const PLAN_FILES = /^GET \/api\/floor-plans/;
const shown = (tablet = site.tablet) => tablet.projects.get(site.project.id);
const atOffice = () => site.office('get', `/projects/${site.project.id}`);

async function hashOnDevice({ device, tablet }, url) {
  return sha256(await device.bytesAt((await tablet.files.open(url)).uri));
}

async function acceptAllHeldWork() {
  await site.office('post', '/held-work/accept', { ids: (await site.heldWork()).map((i) => i.id) });
}

test('an assigned project loads by itself, opens offline, and the office sees it ready', async () => {
  assertHas((await atOffice()).arrival, { readyOffline: true, waiting: 0 });
  await site.loseSignal();
  await site.restart();
  const [listed] = await site.tablet.projects.list();
  assertHas(listed, {
    status: 'assigned',
    news: 'new',
    download: { ready: true, done: 1, total: 1 },
  });
  assert.equal(await hashOnDevice(site, site.plan.imageUrl), site.plan.imageSha256);
});

test('a large sheet is ready only with its detail tiles, which then open offline', async () => {
  const switchOff = site.refuse(503, /\/tiles\/0$/);
  const sheet = { width: 5000, height: 1000, channels: 3, background: 'white' };
  const drawing = await sharp({ create: sheet }).png().toBuffer();
  const floor = { buildingId: site.building.id, floorLabel: 'Roof' };
  const { tiles } = (await site.office('upload', '/floor-plans', floor, drawing)).detail;
  await site.sync();
  const total = 2 + tiles.length;
  assertHas(await shown(), { download: { ready: false, done: total - 1, total } });
  switchOff();
  await site.sync();
  await site.loseSignal();
  await site.restart();
  assert.equal((await shown()).download.ready, true);
  for (const tile of tiles) assert.equal(await hashOnDevice(site, tile.url), tile.sha256);
});

test('a long download is not counted again after every file', async () => {
  const { firm } = site;
  const photo = await jpeg();
  for (let count = 0; count < 200; count += 1) {
    const { id } = await firm.addEntry(site);
    const taken = { capturedAt: firm.stamp() };
    await ok(firm.technician.upload(`/entries/${id}/photos/before`, taken, photo));
  }
  let counts = 0;
  site.device.beforeSql = (sql) => (counts += Number(sql.includes('set files_done')));
  await site.sync();
  assertHas(await shown(), { download: { ready: true, done: 201, total: 201 } });
  assert.ok(counts < 60, `Counted ${counts} times`);
});

test('a plan that arrives damaged is not kept, and is fetched again', async () => {
  const cutShort = async (request, forward) => {
    const reply = await forward(request);
    return { ...reply, bytes: reply.bytes.subarray(1) };
  };
  const switchOff = site.switchOn(cutShort, PLAN_FILES);
  const { tablet, device } = await site.addTablet(site.firm.technician);
  assertHas(await shown(tablet), { download: { ready: false, done: 0, total: 1 } });
  assert.equal(device.disk.files.size, 0);
  switchOff();
  await site.advance(10 * SECOND);
  assert.equal((await shown(tablet)).download.ready, true);
});

test('a project is no longer ready once its files are gone from the device', async () => {
  const restoreSignal = await site.loseSignal();
  site.device.disk.files.clear();
  await site.restart();
  assert.equal((await shown()).download.ready, false);
  restoreSignal();
  await site.sync();
  assert.equal((await shown()).download.ready, true);
});

test('the list is by planned date, and marks what is new or changed until it is seen', async () => {
  const add = (title, plannedDate) => site.firm.addProject(site.building, { title, plannedDate });
  await site.tablet.projects.markSeen(site.project.id);
  await add('Later', '2027-03-01');
  await add('Sooner', '2027-02-01');
  await site.save();
  await site.advance(10 * SECOND);
  const listed = async () => (await site.tablet.projects.list()).map((p) => [p.title, p.news]);
  assert.deepEqual(await listed(), [
    ['Sooner', 'new'],
    ['Later', 'new'],
    ['Riser seals', null],
  ]);
  await site.office('patch', `/projects/${site.project.id}`, { instructions: 'Use the back door' });
  await site.advance(10 * SECOND);
  assertHas(await shown(), { news: 'changed', instructions: 'Use the back door' });
});

test('a pull that is cut off goes on from its last page, and is not ready meanwhile', async () => {
  const restoreSignal = await site.loseSignal();
  for (let count = 0; count < 520; count += 1) await site.save();
  restoreSignal();
  await site.sync();
  const switchOff = site.unreachable(/updatedSince=\w/);
  const other = await site.addTablet(site.firm.technician);
  assertHas(await shown(other.tablet), { entryCount: 500 });
  assert.equal((await shown(other.tablet)).download.ready, false);
  switchOff();
  site.device.kill();
  site.requests.length = 0;
  const tablet = await other.device.open();
  tablet.sync.start();
  await site.settle();
  assert.equal(site.sent(PULLS).length, 1);
  assertHas(await shown(tablet), { entryCount: 520, download: { ready: true, done: 1, total: 1 } });
});

test('a poll with nothing new writes nothing', async () => {
  const statements = [];
  site.device.beforeSql = (sql) => statements.push(sql);
  await site.advance(30 * SECOND);
  assert.deepEqual(
    statements.filter((sql) => !sql.startsWith('select')),
    [],
  );
});

test('Start work and Mark complete work offline, and the completion waits for the photos', async () => {
  const { projects } = site.tablet;
  const restoreSignal = await site.loseSignal();
  assertHas(await projects.start(site.project.id), { status: 'in_progress', waiting: 1 });
  const entry = await site.save({ slots: ['before'] });
  await assert.rejects(projects.complete(site.project.id), { code: 'unfinished_entries' });
  await site.save({ id: entry.id, slots: ['after'] });
  assertHas(await projects.complete(site.project.id), { status: 'done', waiting: 4 });

  restoreSignal();
  const release = site.holdReplies(UPLOADS);
  await site.sync();
  assertHas(await atOffice(), { status: 'in_progress' });
  await release();
  assertHas(await atOffice(), { status: 'done' });
  assertHas(await shown(), { status: 'done', waiting: 0 });
});

test('a refused completion names the entries in the way', async () => {
  await site.saveFinished();
  const restoreSignal = await site.loseSignal();
  await site.tablet.projects.complete(site.project.id);
  const unfinished = await site.firm.addEntry(site);
  restoreSignal();
  await site.sync();
  const project = await shown();
  assertHas(project, { status: 'in_progress', waiting: 0 });
  assert.deepEqual(project.refusal.entryIds, [unfinished.id]);
});

test('a late answer to Mark complete does not hide a reopening', async () => {
  await site.saveFinished();
  const release = site.holdReplies(CHANGES);
  await site.tablet.projects.complete(site.project.id);
  await site.advance(SECOND);
  await site.office('post', `/projects/${site.project.id}/reopen`, {});
  await site.advance(10 * SECOND);
  await release();
  assertHas(await shown(), { status: 'in_progress' });
});

test('a reassigned project leaves the tablet, but its unsent work goes up and is held', async () => {
  const synced = await site.saveFinished();
  const switchOff = site.switchOn(faults.stalled, CHANGES);
  const unsent = [await site.saveFinished(), await site.save()];
  await site.assignTo(site.firm.otherTechnician);
  await site.advance(10 * SECOND);
  assert.deepEqual([await shown(), await site.tablet.entries.get(synced.id)], [null, null]);
  assert.equal(site.device.disk.files.size, 4, 'the two unsent photos and their thumbnails');
  assertHas((await site.tablet.queue.list())[0], { projectTitle: 'Riser seals' });

  switchOff();
  await site.advance(MINUTE);
  const notices = (await site.tablet.notices.list()).map(({ kind, count }) => [kind, count]);
  assert.deepEqual(notices, [
    ['held', 2],
    ['project_removed', 1],
  ]);
  await acceptAllHeldWork();
  assertHas(await site.atOffice(unsent[0]), {
    status: 'finished',
    createdBy: site.firm.technician.id,
  });
});

test('a form that was open when the office deleted its entry still saves, for review', async () => {
  const entry = await site.save({ slots: ['before'] });
  await site.office('delete', `/entries/${entry.id}`, { reason: 'Logged twice' });
  await site.sync();
  assert.equal(await site.save({ id: entry.id, note: 'Sealed', slots: ['after'] }), null);
  await acceptAllHeldWork();
  await site.sync();
  assertHas(await site.tablet.entries.get(entry.id), { note: 'Sealed', status: 'finished' });
});

test('whoever takes a project over has its Before photos offline, and A to B to A loses nothing', async () => {
  const { technician, otherTechnician } = site.firm;
  const entry = await site.save({ slots: ['before'] });
  await site.assignTo(otherTechnician);
  await site.sync();
  const other = await site.addTablet(otherTechnician);
  const restoreSignal = await site.loseSignal();
  assertHas(await shown(other.tablet), { download: { ready: true, done: 2, total: 2 } });
  assert.equal(await hashOnDevice(other, entry.beforePhotoUrl), entry.beforePhoto.sha256);
  restoreSignal();

  await site.assignTo(technician);
  await site.sync();
  assertHas(await shown(), { entryCount: 1, download: { ready: true, done: 2, total: 2 } });
  assert.deepEqual(await site.tablet.notices.list(), []);
});

test('a planner hands in the work of someone who has left, under that person’s name', async () => {
  const { technician } = site.firm;
  const restoreSignal = await site.loseSignal();
  const entry = await site.saveFinished();
  const handIn = async () =>
    (await site.device.open((await site.planner()).login, { user: technician })).handIn();
  await assert.rejects(handIn(), { name: 'OfflineError' });

  await site.firm.admin.patch(`/users/${technician.id}`, { active: false });
  restoreSignal();
  assert.deepEqual(await handIn(), { sent: 2, left: 0, total: 2 });
  assert.deepEqual(await site.logbook(), []);
  await acceptAllHeldWork();
  assertHas(await site.atOffice(entry), { status: 'finished', createdBy: technician.id });
});
