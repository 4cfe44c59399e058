import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faults } from '../support/network.js';
import { assertHas, CHANGES, MINUTE, PULLS, SECOND, UPLOADS, siteForEachTest } from './site.js';

const site = siteForEachTest();

const firstItem = async () => (await site.tablet.queue.list())[0];
const gapsOf = (requests) => requests.slice(1).map(({ at }, i) => (at - requests[i].at) / SECOND);

test('Acceptance check 6: after an hour offline, the badge clears within a minute', async () => {
  const restoreSignal = site.unreachable();
  const entry = await site.saveFinished();
  await site.advance(60 * MINUTE);
  assertHas(site.status(), { online: false, waiting: 2, failed: 0, sending: false });
  assertHas(await firstItem(), { attempts: 0 });
  restoreSignal();
  await site.advance(15 * SECOND);
  assertHas(site.status(), { online: true, waiting: 0, bytesLeft: 0 });
  assertHas(await site.atOffice(entry), { status: 'finished' });
});

test('Acceptance check 6: also when the items had failed five times before the signal went', async () => {
  const stopRefusing = site.refuse(503, UPLOADS);
  const entry = await site.saveFinished();
  await site.advance(13 * MINUTE);
  assertHas(await firstItem(), { attempts: 5, failed: true, refused: false });
  const restoreSignal = site.unreachable();
  stopRefusing();
  await site.advance(MINUTE);
  assertHas(site.status(), { online: false, waiting: 2, failed: 1 });
  restoreSignal();
  await site.advance(15 * SECOND);
  assertHas(site.status(), { waiting: 0, failed: 0 });
  assertHas(await site.atOffice(entry), { status: 'finished' });
});

for (const status of [429, 500]) {
  test(`a ${status} is retried after 5 s, 30 s, 2 min and then every 10 min`, async () => {
    site.refuse(status, CHANGES);
    const { id } = await site.save();
    await site.advance(3 * MINUTE);
    assertHas(await site.tablet.entries.get(id), { syncState: 'local', failure: null });
    await site.advance(20 * MINUTE);
    assert.deepEqual(gapsOf(site.sent(CHANGES)), [5, 30, 120, 600, 600]);
    assertHas(await site.tablet.entries.get(id), { syncState: 'failed' });
    assert.equal(new Set(site.sent(CHANGES).map((request) => request.payload)).size, 1);
  });
}

test('a stall uses an attempt while the server can be reached, and none while it cannot', async () => {
  const switchOff = site.switchOn(faults.stalled);
  await site.save();
  await site.advance(5 * MINUTE);
  assertHas(await firstItem(), { attempts: 0 });
  switchOff();
  site.switchOn(faults.stalled, CHANGES);
  await site.advance(55 * SECOND);
  assertHas(await firstItem(), { attempts: 1, reason: 'The connection stopped responding' });
});

test('a slow server gets each thing once', async () => {
  site.slow(20 * SECOND);
  const entry = await site.saveFinished();
  await site.advance(61 * SECOND);
  assertHas(await site.atOffice(entry), { status: 'finished' });
  assert.deepEqual([site.sent(CHANGES).length, site.sent(UPLOADS).length], [1, 2]);
});

test('it polls every 10 s, and offline asks only for /health, every 15 s', async () => {
  await site.advance(30 * SECOND);
  assert.deepEqual(gapsOf(site.sent(PULLS)), [10, 10, 10]);
  await site.loseSignal();
  await site.save();
  site.requests.length = 0;
  await site.advance(MINUTE);
  assert.deepEqual(gapsOf(site.requests), [15, 15, 15]);
  assert.deepEqual(site.sent(/\/api\/health$/), site.requests);
});

test('opening the app and Retry all try at once', async () => {
  site.refuse(503, CHANGES);
  await site.save();
  await site.restart();
  await site.tablet.queue.retryAll();
  await site.settle();
  assert.deepEqual(gapsOf(site.sent(CHANGES)), [0, 0]);
});

test('a clock that is set back does not put off the next try', async () => {
  const switchOff = site.refuse(503, CHANGES);
  await site.save();
  switchOff();
  site.device.skewMs = -24 * 60 * MINUTE;
  await site.advance(5 * SECOND);
  assert.equal(site.status().waiting, 0);
});

for (const status of [403, 404, 409, 413, 422]) {
  test(`a ${status} fails the item at once, keeps its photos, and waits for Retry`, async () => {
    const switchOff = site.refuse(status, CHANGES);
    const entry = await site.saveFinished();
    const reason = `Refused with ${status}`;
    assertHas(await firstItem(), { failed: true, refused: true, reason, label: entry.label });
    switchOff();
    await site.advance(11 * MINUTE);
    await site.restart();
    assert.equal(site.sent(CHANGES).length, 1);
    await site.tablet.queue.retry((await firstItem()).id);
    await site.settle();
    assertHas(await site.atOffice(entry), { status: 'finished' });
  });
}

test('a 401 that a refresh cannot mend signs out, and the work goes up at the next sign-in', async () => {
  const switchOff = site.refuse(401);
  const entry = await site.saveFinished();
  assert.equal(site.device.session, null);
  assertHas(await firstItem(), { attempts: 0, failed: false });
  switchOff();
  await site.restart(site.firm.technician);
  assertHas(await site.atOffice(entry), { status: 'finished' });
});

test('a correction replaces the refused change under a new changeId', async () => {
  const fields = { product: 'Not an approved product' };
  const switchOff = site.refuse(422, CHANGES, { message: fields.product, fields });
  const { id, label } = await site.saveFinished({ product: 'Foam', note: 'Riser 2' });
  assertHas(await site.tablet.entries.get(id), { failure: { message: fields.product, fields } });
  switchOff();
  await site.save({ id, product: 'FS-ONE' });
  const [first, second] = site.sent(CHANGES).map(({ payload }) => JSON.parse(payload).changes);
  assert.equal(second.length, 1);
  assert.notEqual(second[0].changeId, first[0].changeId);
  const expected = { label, product: 'FS-ONE', note: 'Riser 2', status: 'finished' };
  assertHas(await site.atOffice({ id }), expected);
  assert.equal(site.status().waiting, 0);
});

test('only a failed item can be discarded, and a new entry takes its photos with it', async () => {
  const kept = await site.save({ note: 'As sent' });
  site.refuse(409, CHANGES);
  await site.save({ id: kept.id, note: 'Refused' });
  await site.saveFinished();
  const [edit, create, photo] = await site.tablet.queue.list();
  await assert.rejects(site.tablet.queue.discard(photo.id), { code: 'not_failed' });
  await site.tablet.queue.discard(edit.id);
  await site.tablet.queue.discard(create.id);
  const { items } = await site.tablet.entries.list(site.project.id);
  assert.deepEqual(
    items.map(({ note, syncState }) => [note, syncState]),
    [['As sent', 'synced']],
  );
  assertHas(await site.tablet.projects.get(site.project.id), { entryCount: 1, waiting: 0 });
});

test('a change that fails its whole request does not keep failing the others', async () => {
  const restoreSignal = await site.loseSignal();
  await site.save({ note: 'Poison' });
  const other = await site.save();
  restoreSignal();
  const crash = faults.answer(site.clock, 500, {});
  site.switchOn(
    (sent, forward) => (sent.payload.includes('Poison') ? crash() : forward(sent)),
    CHANGES,
  );
  await site.sync();
  await site.advance(5 * SECOND);
  assert.deepEqual(
    (await site.logbook()).map((entry) => entry.id),
    [other.id],
  );
});

test('every pin goes before any photo, and a new one overtakes the backlog', async () => {
  const restoreSignal = await site.loseSignal();
  for (let count = 0; count < 12; count += 1) await site.saveFinished();
  restoreSignal();
  site.switchOn(faults.stalled, UPLOADS);
  await site.sync();
  assert.deepEqual([site.sent(CHANGES).length, site.sent(UPLOADS).length], [1, 4]);
  await site.save();
  assert.equal((await site.logbook()).length, 13);
  assert.equal(site.status().waiting, 24);
  const uploading = (await site.logbook()).map((entry) => entry.photosUploading.join());
  assert.deepEqual(uploading.sort(), ['', ...Array(12).fill('before,after')]);
});

test('batches keep within the server’s limits on number and size', async () => {
  const restoreSignal = await site.loseSignal();
  for (let count = 0; count < 450; count += 1) await site.save({ note: '防'.repeat(1000) });
  restoreSignal();
  await site.sync();
  assertHas(site.status(), { waiting: 0, failed: 0 });
  assert.equal(site.sent(CHANGES).length, 3);
});

test('an answer that does not echo the id and hash leaves the item waiting', async () => {
  const switchOff = site.refuse(200, CHANGES, { results: [{ changeId: 'other', status: 200 }] });
  const { beforePhoto } = await site.save({ slots: ['before'] });
  assertHas(await firstItem(), { kind: 'entry', attempts: 1 });
  switchOff();
  site.refuse(200, UPLOADS, { photoId: beforePhoto.id, sha256: '0'.repeat(64) });
  await site.advance(5 * SECOND);
  assertHas(await firstItem(), { kind: 'photo', attempts: 1 });
});

test('an acknowledgement that cannot be stored is asked for again, after a pause', async () => {
  site.device.beforeSql = (sql) => {
    if (sql.includes('into sent_work')) throw new Error('database or disk is full');
  };
  await site.save();
  assert.equal(site.sent(CHANGES).length, 1);
  assert.match(site.device.errors.pop().message, /disk is full/);
  site.device.beforeSql = () => {};
  await site.advance(5 * SECOND);
  assert.equal(site.status().waiting, 0);
});

test('many requests share one refresh, which comes before an upload that would need it', async () => {
  await site.advance(14 * MINUTE);
  const restoreSignal = await site.loseSignal();
  for (let count = 0; count < 4; count += 1) await site.saveFinished();
  restoreSignal();
  await site.sync();
  assert.equal(site.sent(/auth\/refresh/).length, 1);
  const tokens = new Set(site.sent(UPLOADS).map(({ headers }) => headers.authorization));
  assert.deepEqual([...tokens], [`Bearer ${site.device.session.accessToken}`]);
});

test('a link that drops all but every other health check is not tried without pause', async () => {
  let probes = 0;
  site.switchOn((request, forward) => {
    const getsThrough = request.url === '/api/health' && ++probes % 2 === 0 && probes < 100;
    return getsThrough ? forward(request) : faults.unreachable();
  });
  await site.save();
  await site.advance(MINUTE);
  assert.ok(probes <= 10, `${probes} probes in a minute`);
});

test('a backlog’s answers share commits, and wait no more than a second for one', async () => {
  const restoreSignal = await site.loseSignal();
  for (let count = 0; count < 20; count += 1) await site.save({ slots: ['before'] });
  let uploads = 0;
  const hangAfterTen = (request, forward) => (++uploads > 10 ? faults.stalled() : forward(request));
  site.switchOn(hangAfterTen, UPLOADS);
  restoreSignal();
  await site.sync();
  assert.equal(site.status().waiting, 20);

  const statements = [];
  site.device.beforeSql = (sql) => statements.push(sql);
  await site.advance(SECOND);
  assert.equal(site.status().waiting, 10);
  assert.equal(statements.filter((sql) => sql === 'commit').length, 1);
});
