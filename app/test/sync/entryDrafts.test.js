import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { detailsOf, hasUnsavedWork } from '../../src/services/drafts/draftState.js';
import { createEntryDrafts } from '../../src/services/drafts/entryDrafts.js';
import { UnreadablePictureError } from '../../src/services/media/photoErrors.js';
import { AppKilled, sha256 } from '../support/device.js';
import { startStandIn } from '../support/standIn.js';

const PICTURE = Buffer.from('the picture');

let standIn;
before(async () => (standIn = await startStandIn()));
after(() => standIn.close());

/** A camera whose originals outlast the app. `hold()` stalls resizing until its result is called. */
function createCamera(device) {
  const kept = new Map();
  let resizing;
  const whileRunning =
    (action) =>
    async (...args) => {
      if (!device.isRunning()) throw new AppKilled();
      return action(...args);
    };
  return {
    kept,
    newId: randomUUID,
    pickPicture: async () => PICTURE,
    pendingPicture: async () => null,
    hold() {
      let release;
      resizing = new Promise((resolve) => (release = resolve));
      return release;
    },
    originals: {
      keep: whileRunning((id, bytes) => kept.set(id, bytes)),
      open: whileRunning((id) => kept.has(id) && { bytes: kept.get(id), release() {} }),
      drop: whileRunning((id) => kept.delete(id)),
    },
    async preparePhoto({ bytes }) {
      await resizing;
      return { bytes, thumbnailBytes: bytes, widthPx: 4, heightPx: 3 };
    },
  };
}

/** A technician's tablet with a project on it and no signal. */
async function onSite() {
  const site = await standIn.firm.addSite();
  const device = standIn.addDevice();
  const camera = createCamera(device);
  const work = { site, device, camera, heard: [] };

  work.restart = async (login) => {
    work.tablet = await device.open(login);
    const onUnattended = (outcome) => work.heard.push(outcome);
    work.drafts = createEntryDrafts({ tablet: work.tablet, camera, onUnattended });
  };
  work.sync = async () => {
    work.tablet.sync.start();
    await work.tablet.sync.idle();
    work.tablet.sync.stop();
  };
  work.open = (id) => work.drafts.open(site.project.id, id);
  work.placePin = async () => {
    const id = randomUUID();
    const held = await work.open(id);
    await held.draft.placePin({ floorPlanId: site.plan.id, x: 0.2, y: 0.4, planRevision: 1 });
    return { id, ...held };
  };
  work.unsaved = async () => (await work.drafts.list(site.project.id)).map((d) => d.entryId);
  work.beforeHash = async (id) => (await work.tablet.entries.get(id))?.beforePhoto?.sha256;

  await work.restart(await standIn.signIn(standIn.firm.technician));
  await work.sync();
  return work;
}

async function until(condition) {
  while (!condition()) await nextTurn();
}

const isResizing = (draft) => () => draft.getState().captures.before?.step === 'resizing';

test('a new entry starts from the last one, but for its note and photos', async () => {
  const work = await onSite();
  const first = await work.placePin();
  const details = { type: 'other', element: 'floor', material: 'Mortar', product: 'CP 636' };
  await first.draft.edit({ ...details, fireRatingMin: '120', sizeMm: ' 110 ', note: 'Tight' });
  await first.draft.takePhoto('before', 'camera');

  const state = (await work.placePin()).draft.getState();
  assert.deepEqual(detailsOf(state), { ...details, fireRatingMin: 120, sizeMm: 110, note: null });
  assert.deepEqual(state.photos, {});
  assert.equal(hasUnsavedWork(state), false);
});

test('only touched fields are saved, so a correction by the office stands', async () => {
  const work = await onSite();
  const { planner, addEntry, stamp } = standIn.firm;
  const { id, projectId } = await addEntry(work.site, { material: 'Foam' });
  await work.sync();
  const { draft } = await work.open(id);
  await draft.edit({ note: 'Two cables' });
  await planner.put(`/entries/${id}`, { projectId, material: 'Mortar', updatedAt: stamp() });
  await standIn.advance(1000);

  assert.equal(await draft.save(), true);
  await work.sync();
  const { material, note } = await work.tablet.entries.get(id);
  assert.deepEqual({ material, note }, { material: 'Mortar', note: 'Two cables' });
});

test('two saves at once make one entry and one change', async () => {
  const work = await onSite();
  const { draft } = await work.placePin();
  assert.deepEqual(await Promise.all([draft.save(), draft.save()]), [true, true]);
  assert.equal((await work.tablet.queue.list()).length, 1);
  assert.deepEqual(await work.unsaved(), []);
});

test('leaving drops an untouched pin and keeps a touched one', async () => {
  const work = await onSite();
  const [untouched, touched] = [await work.placePin(), await work.placePin()];
  await touched.draft.edit({ note: 'Half a thought' });
  await Promise.all([untouched.release(), touched.release()]);
  assert.deepEqual(await work.unsaved(), [touched.id]);
});

test('Save waits for a photo that is being resized', async () => {
  const work = await onSite();
  const { id, draft } = await work.placePin();
  const finishResizing = work.camera.hold();
  draft.takePhoto('before', 'camera');
  await until(isResizing(draft));
  const saving = draft.save();
  await nextTurn();
  finishResizing();
  assert.equal(await saving, true);
  assert.equal(await work.beforeHash(id), sha256(PICTURE));
});

test('a photo is attached after its form has gone, and the person is told', async () => {
  const work = await onSite();
  const { id, draft, release } = await work.placePin();
  const finishResizing = work.camera.hold();
  draft.takePhoto('before', 'camera');
  await until(isResizing(draft));
  const leaving = release();
  finishResizing();
  await leaving;
  assert.equal(await work.beforeHash(id), sha256(PICTURE));
  assert.deepEqual(
    work.heard.map(({ saved, entry }) => [saved, entry.id]),
    [[true, id]],
  );
  assert.equal(work.camera.kept.size, 0);
});

test('a photo on an invalid form waits in the draft, across a restart', async () => {
  const work = await onSite();
  const { id, draft } = await work.placePin();
  await draft.edit({ fireRatingMin: '45' });
  await draft.takePhoto('before', 'camera');
  assert.equal(await work.tablet.entries.get(id), null);

  await work.restart();
  const reopened = (await work.open(id)).draft;
  assert.equal(await reopened.save(), false);
  await reopened.edit({ fireRatingMin: 90 });
  assert.equal(await reopened.save(), true);
  assert.equal(await work.beforeHash(id), sha256(PICTURE));
});

test('the app closed in the camera: Android hands the picture back at the next start', async () => {
  const work = await onSite();
  const { id, draft } = await work.placePin();
  await draft.edit({ note: 'Typed first' });
  await new Promise((cameraOpened) => {
    work.camera.pickPicture = () => new Promise(() => cameraOpened());
    draft.takePhoto('before', 'camera');
  });

  work.camera.pendingPicture = async () => PICTURE;
  await work.restart();
  await (await work.open(id)).draft.settled();
  assert.equal(await work.beforeHash(id), sha256(PICTURE));
  assert.equal((await work.tablet.entries.get(id)).note, 'Typed first');
});

test('the app closed at any step after the shutter loses no picture and doubles none', async () => {
  let wasCutShort = true;
  let steps = 0;
  for (; wasCutShort; steps += 1) {
    const work = await onSite();
    const { id, draft } = await work.placePin();
    const finishResizing = work.camera.hold();
    const taking = draft.takePhoto('before', 'camera');
    await until(() => work.camera.kept.size > 0);
    work.device.kill(steps);
    finishResizing();
    await taking;
    await draft.settled();
    wasCutShort = !work.device.isRunning();

    await work.restart();
    await (await work.open(id)).draft.settled();
    const photos = (await work.tablet.queue.list()).filter((item) => item.kind === 'photo');
    assert.equal(await work.beforeHash(id), sha256(PICTURE), `closed after ${steps} steps`);
    assert.equal(photos.length, 1);
  }
  assert.ok(steps > 10);
});

test('a cancelled picker and an unreadable file leave the slot as it was', async () => {
  const work = await onSite();
  const { id, draft } = await work.placePin();
  await draft.takePhoto('before', 'camera');

  work.camera.preparePhoto = () => Promise.reject(new UnreadablePictureError());
  await draft.takePhoto('before', 'library');
  assert.equal(draft.getState().problem.error.name, 'UnreadablePictureError');
  work.camera.pickPicture = async () => null;
  await draft.takePhoto('before', 'camera');

  assert.equal(draft.getState().problem, null);
  assert.equal(hasUnsavedWork(draft.getState()), false);
  assert.equal(await work.beforeHash(id), sha256(PICTURE));
  assert.equal(work.camera.kept.size, 0);
});

test('a double tap on a slot opens the camera once', async (t) => {
  const work = await onSite();
  const { draft } = await work.placePin();
  const picker = t.mock.method(work.camera, 'pickPicture');
  await Promise.all([draft.takePhoto('before', 'camera'), draft.takePhoto('before', 'camera')]);
  assert.equal(picker.mock.callCount(), 1);
});

test('on a full disk the picture is held, and attached once there is room', async () => {
  const work = await onSite();
  const { id, draft } = await work.placePin();
  const { capacity } = work.device.disk;
  work.device.disk.capacity = 0;
  await draft.takePhoto('before', 'camera');
  assert.equal(draft.getState().captures.before.step, 'failed');
  assert.equal(await draft.save(), false);

  work.device.disk.capacity = capacity;
  await draft.resumePhoto('before');
  assert.equal(await work.beforeHash(id), sha256(PICTURE));
});

test('a failed save says why and keeps the form', async () => {
  const work = await onSite();
  const { id, draft } = await work.placePin();
  await draft.edit({ note: 'Keep me' });
  work.device.beforeSql = (sql) => sql === 'commit' && Promise.reject(new Error('disk is full'));
  assert.equal(await draft.save(), false);
  assert.equal(draft.getState().problem.error.code, 'storage');

  work.device.beforeSql = () => {};
  assert.equal(await draft.save(), true);
  assert.equal((await work.tablet.entries.get(id)).note, 'Keep me');
});
