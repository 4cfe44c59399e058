import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { SLOTS } from '#rules/vocabulary';
import { answered, jpeg, multipartOf, ok, sha256Of, sharedFirm } from '../support/index.js';

const firm = await sharedFirm();
const { planner, technician } = firm;
const site = await firm.newSite();

async function photoFor(name) {
  const bytes = await jpeg();
  const fields = { capturedAt: firm.stamp(), photoId: randomUUID(), sha256: sha256Of(bytes) };
  return { name, bytes, fields };
}

const bothPhotos = () => Promise.all(SLOTS.map(photoFor));

function send(entry, photos, toPayload = (bytes) => bytes) {
  const { headers, payload } = multipartOf(photos);
  const path = `/entries/${entry.id}/photos`;
  return technician.send('POST', path, { headers, payload: toPayload(payload) });
}

const echoes = ({ results }) =>
  results.map(({ status, body }) => [status, body.photoId, body.sha256]);
const expectedEchoes = (status, photos) =>
  photos.map(({ fields }) => [status, fields.photoId, fields.sha256]);

const BODIES = { 'of known length': undefined, streamed: (bytes) => Readable.from([bytes]) };

for (const [body, toPayload] of Object.entries(BODIES)) {
  test(`both photos in one body ${body} finish an entry, and a repeat adds nothing`, async () => {
    const [entry, photos] = [await firm.addEntry(site), await bothPhotos()];
    assert.deepEqual(echoes(await ok(send(entry, photos, toPayload))), expectedEchoes(200, photos));

    const stored = await firm.storedEntry(entry);
    assert.equal(stored.status, 'finished');
    for (const { name, bytes } of photos) {
      assert.deepEqual((await technician.get(stored[`${name}PhotoUrl`])).bytes, bytes);
    }
    const keys = firm.files.keys();
    assert.deepEqual(echoes(await ok(send(entry, photos, toPayload))), expectedEchoes(200, photos));
    assert.deepEqual([await firm.storedEntry(entry), firm.files.keys()], [stored, keys]);
  });
}

test('if either photo is refused, neither is kept', async () => {
  const [entry, [before, after]] = [await firm.addEntry(site), await bothPhotos()];
  const { beforePhoto } = await firm.addFinishedEntry(site);
  const keys = firm.files.keys();
  const refusals = [
    [[before, { ...after, bytes: before.bytes }], 422, /SHA-256/],
    [[before], 422, /"after":"Choose a file"/],
    [[after, before], 422, /"before":"Choose a file"/],
    [[before, after, after], 422, /too many files/],
    [[before, { ...after, fields: { ...after.fields, photoId: beforePhoto.id } }], 409, /id_taken/],
  ];
  for (const [photos, status, cause] of refusals) {
    assert.match(JSON.stringify(await answered(send(entry, photos), status)), cause);
  }
  assert.equal((await firm.storedEntry(entry)).status, 'open');
  assert.deepEqual(firm.files.keys(), keys);
});

test("a former technician's photos are both held", async () => {
  const lost = await firm.newSite();
  const [entry, photos] = [await firm.addEntry(lost), await bothPhotos()];
  const projectId = lost.project.id;
  await ok(planner.patch(`/projects/${projectId}`, { technicianId: firm.otherTechnician.id }));

  assert.deepEqual(echoes(await ok(send(entry, photos))), expectedEchoes(202, photos));
  const { items } = await ok(planner.get('/held-work', { projectId }));
  assert.deepEqual(
    items.map(({ slot }) => slot),
    SLOTS,
  );
});
