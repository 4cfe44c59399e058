import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { answered, jpeg, ok, sharedFirm, sha256Of } from '../support/index.js';

const firm = await sharedFirm();
const { technician, client, stamp, sendPhoto, storedEntry, historyOf, files } = firm;
const site = await firm.newSite();

const removeAfter = (entry, params) =>
  technician.delete(`/entries/${entry.id}/photos/after`, params);
const sendAfter = (entry, ms, photoId) =>
  ok(sendPhoto(entry, 'after', { updatedAt: stamp(ms), photoId }));

async function beforeTaken() {
  return (await ok(sendPhoto(await firm.addEntry(site), 'before'))).entry;
}

test('status, finishedAt and the URLs follow the slots', async () => {
  const entry = await beforeTaken();
  assert.deepEqual([entry.status, entry.finishedAt], ['before_taken', null]);

  const updatedAt = stamp(-60_000);
  const { url, entry: finished } = await ok(sendPhoto(entry, 'after', { updatedAt }));
  assert.deepEqual(
    [finished.status, finished.finishedAt, finished.afterPhotoUrl],
    ['finished', updatedAt, url],
  );

  const undone = await ok(removeAfter(entry));
  assert.deepEqual(
    [undone.status, undone.finishedAt, undone.afterPhotoUrl],
    ['before_taken', null, null],
  );
  await answered(technician.delete(`/entries/${entry.id}/photos/before`), 404);
});

test('a photo in form is stored as it came, with its provenance, and is never cached', async () => {
  const bytes = await jpeg();
  const sha256 = sha256Of(bytes);
  const given = {
    capturedAt: '2026-07-01T10:00:00+01:00',
    capturedOffset: '+01:00',
    source: 'library',
  };
  const reply = await ok(
    sendPhoto(await firm.addEntry(site), 'before', { bytes, sha256, ...given }),
  );

  const { id, widthPx, receivedAt, attachedAt, ...provenance } = reply.entry.beforePhoto;
  assert.deepEqual(provenance, {
    ...given,
    capturedAt: '2026-07-01T09:00:00.000Z',
    addedBy: technician.id,
    addedByName: technician.name,
    heightPx: 48,
    marks: [],
    sha256,
  });
  assert.deepEqual([id, attachedAt, reply.sha256], [reply.photoId, receivedAt, sha256]);
  assert.equal(widthPx, (await sharp(bytes).metadata()).width);

  const served = await client.get(reply.url);
  assert.deepEqual(served.bytes, bytes);
  assert.equal(served.headers['cache-control'], 'private, no-store');
  await answered(firm.nobody.get(reply.url), 401);
  await answered(firm.otherClient.get(reply.url), 404);
});

test('another picture is brought to form, and the reply echoes the hash received', async () => {
  const bytes = await sharp(await jpeg())
    .resize(3000, 1500)
    .png()
    .toBuffer();
  const { url, sha256, entry } = await ok(
    sendPhoto(await firm.addEntry(site), 'before', { bytes }),
  );
  const stored = (await technician.get(url)).bytes;
  const { format, width, height } = await sharp(stored).metadata();

  assert.deepEqual([format, width, height], ['jpeg', 2000, 1000]);
  assert.deepEqual([sha256, entry.beforePhoto.sha256], [sha256Of(bytes), sha256Of(stored)]);
});

test('a refused upload leaves no trace, and never overwrites a good photo', async () => {
  const [entry, open] = [await beforeTaken(), await firm.addEntry(site)];
  const whole = await jpeg();
  const state = async () => [
    files.keys(),
    await firm.db.selectFrom('files').select('key').orderBy('key').execute(),
    await storedEntry(entry),
    await historyOf(open),
  ];
  const before = await state();
  const refusals = [
    [{ bytes: Buffer.alloc(0) }, /empty/],
    [{ bytes: whole.subarray(0, -20) }, /cut short/],
    [{ bytes: Buffer.from('<html>Sign in to the guest network</html>') }, /not a picture/],
    [{ bytes: whole, sha256: sha256Of('other') }, /SHA-256/],
  ];
  for (const [fields, cause] of refusals) {
    assert.match((await answered(sendPhoto(entry, 'before', fields), 422)).message, cause);
  }
  await answered(sendPhoto(open, 'after'), 409, 'before_photo_missing');
  await answered(sendPhoto(entry, 'before', {}, firm.otherTechnician), 404);
  await answered(
    sendPhoto(open, 'before', { photoId: entry.beforePhoto.id }),
    409,
    'photo_id_taken',
  );

  assert.deepEqual(await state(), before);
});

test('a repeated photoId keeps one photo, the first', async () => {
  const entry = await firm.addEntry(site);
  const upload = { photoId: randomUUID(), bytes: await jpeg() };
  const fileCount = files.keys().length;
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => ok(sendPhoto(entry, 'before', upload))),
  );
  replies.push(await ok(sendPhoto(entry, 'before', { photoId: upload.photoId })));

  for (const reply of replies) assert.deepEqual(reply, replies[0]);
  assert.equal(replies[0].sha256, sha256Of(upload.bytes));
  assert.deepEqual((await technician.get(replies[0].url)).bytes, upload.bytes);
  assert.equal(files.keys().length, fileCount + 1);
  assert.equal((await historyOf(entry)).length, 2);
});

test('the photo attached last holds the slot; staff still see the others', async () => {
  const entry = await beforeTaken();
  const retake = await ok(
    sendPhoto(entry, 'after', { updatedAt: stamp(-1000), capturedAt: stamp(-9e6) }),
  );
  const first = await sendAfter(entry, -5000);

  assert.equal(first.entry.afterPhotoUrl, retake.url);
  const { photo, superseded } = (await historyOf(entry)).at(-1);
  assert.deepEqual([photo.id, superseded], [first.photoId, true]);
  await ok(technician.get(first.url));
  await ok(client.get(retake.url));
  await answered(client.get(first.url), 404);
});

test('a removed photo never returns through a late upload', async () => {
  const entry = await beforeTaken();
  const { photoId } = await sendAfter(entry, -5000);
  await ok(removeAfter(entry, { photoId, updatedAt: stamp(-1000) }));
  assert.equal((await sendAfter(entry, 0, photoId)).entry.afterPhoto, null);
  assert.equal((await sendAfter(entry, -3000)).entry.afterPhoto, null);
  assert.equal((await sendAfter(entry, -500)).entry.status, 'finished');

  const inFlight = randomUUID();
  assert.equal((await ok(removeAfter(entry, { photoId: inFlight }))).afterPhoto, null);
  assert.equal((await sendAfter(entry, 60_000, inFlight)).entry.afterPhoto, null);
});

test('a late removal spares a photo that was taken since', async () => {
  const entry = await beforeTaken();
  const first = await sendAfter(entry, -5000);
  const { url } = await sendAfter(entry, -1000);

  assert.equal((await ok(removeAfter(entry, { photoId: first.photoId }))).afterPhotoUrl, url);
  assert.equal((await ok(removeAfter(entry, { updatedAt: stamp(-3000) }))).afterPhotoUrl, url);
});

test('marks are kept beside the photo, the latest winning, and never change its file', async () => {
  const entry = await beforeTaken();
  const { id: photoId, sha256 } = entry.beforePhoto;
  const strokes = (colour) => [{ colour, points: [[0.1, 0.2]] }];
  const mark = (marks, ms, fields) =>
    technician.put(`/entries/${entry.id}/marks`, {
      photoId,
      marks,
      updatedAt: stamp(ms),
      ...fields,
    });

  await ok(mark(strokes('#ff0000'), -1000));
  assert.deepEqual(
    (await ok(mark(strokes('#0000ff'), -5000))).beforePhoto.marks,
    strokes('#ff0000'),
  );
  assert.deepEqual((await historyOf(entry)).at(-1).lost, { marks: strokes('#0000ff') });
  assert.equal(sha256Of((await technician.get(entry.beforePhotoUrl)).bytes), sha256);

  await answered(mark(strokes('url(x)'), 0), 422);
  await answered(mark([], 0, { photoId: (await beforeTaken()).beforePhoto.id }), 404);
});

test('a thumbnail is made at its first request, and then kept', async () => {
  const bytes = await sharp(await jpeg())
    .resize(1600, 1200)
    .toBuffer();
  const { url } = await ok(sendPhoto(await firm.addEntry(site), 'before', { bytes }));
  const thumbnails = () => files.keys().filter((key) => key.startsWith('thumbnails/'));
  assert.deepEqual(thumbnails(), []);

  const made = await client.get(`${url}/thumbnail`);
  assert.equal((await sharp(made.bytes).metadata()).width, 400);
  await files.put(thumbnails()[0], Buffer.from('kept'));
  assert.equal(String((await client.get(`${url}/thumbnail`)).bytes), 'kept');
});
