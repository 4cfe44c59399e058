import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { photoPath, thumbnailPath } from '@bmf/rules/entryStatus';
import { MEGABYTE } from '@bmf/rules/limits';
import { jpeg } from '../../../server/test/support/index.js';
import { pathOf } from '../../src/services/sync/fileRecords.js';
import { LOW_SPACE_BYTES } from '../../src/services/sync/housekeeping.js';
import { sha256, stagePhoto } from '../support/device.js';
import { assertHas, DAY, SECOND, UPLOADS, siteForEachTest } from './site.js';

// One set of tests for a tablet's file store and a browser's.
for (const files of ['documents', 'blobs']) {
  describe(`files as ${files}`, () => {
    const site = siteForEachTest({ files });

    const isOnDevice = async (url) =>
      (await site.device.fileStore.missing([pathOf(url)])).length === 0;
    const hashOf = async (url) =>
      sha256(await site.device.bytesAt((await site.tablet.files.open(url)).uri));

    async function daysLater(days) {
      site.timers.setSystemTime(site.clock.now() + days * DAY);
      await site.restart();
    }

    test('the store keeps, replaces and removes bytes, and an empty file is no file', async () => {
      const { fileStore, bytesAt } = site.device;
      await fileStore.write('a', Uint8Array.of(9));
      await fileStore.write('a', Uint8Array.of(0, 255, 0));
      await fileStore.write('empty', new Uint8Array(0));
      const opened = await fileStore.open('a');
      assert.deepEqual([...(await bytesAt(opened.uri))], [0, 255, 0]);
      opened.release();
      assert.ok(await fileStore.uploadPart('a'));
      assert.deepEqual(await fileStore.missing(['a', 'empty', 'none']), ['empty', 'none']);
      assert.equal(await fileStore.uploadPart('empty'), null);
      await fileStore.remove(['a', 'none']);
      assert.equal(await fileStore.open('a'), null);
    });

    test('a photo taken offline shows, outlives a restart and arrives hash for hash', async () => {
      const restoreSignal = await site.loseSignal();
      const entry = await site.save({ slots: ['before'] });
      await site.restart();
      assert.equal(await hashOf(entry.beforePhotoUrl), entry.beforePhoto.sha256);
      assert.equal(site.status().bytesLeft, entry.beforePhoto.bytes);
      restoreSignal();
      await site.sync();
      const { bytes } = await (await site.planner()).get(entry.beforePhotoUrl);
      assert.equal(sha256(bytes), entry.beforePhoto.sha256);
    });

    test('killed at any step of a save, the entry is there whole or not at all', async () => {
      await site.loseSignal();
      let outcome;
      for (let steps = 1; outcome?.status !== 'fulfilled'; steps += 1) {
        site.device.kill(steps);
        [outcome] = await Promise.allSettled([site.saveFinished()]);
        await site.restart();
        const pins = await site.tablet.entries.pins(site.project.id);
        const expected = outcome.value ? [1, 3] : [0, 0];
        assert.deepEqual([pins.length, (await site.tablet.queue.list()).length], expected);
      }
      assert.equal(await hashOf(outcome.value.afterPhotoUrl), outcome.value.afterPhoto.sha256);
    });

    test('a synced photo leaves after 30 days, its thumbnail stands in, and it can come back', async () => {
      const { afterPhoto, afterPhotoUrl } = await site.saveFinished();
      const awaitingAfter = await site.save({ slots: ['before'] });
      await daysLater(29);
      assert.equal(await isOnDevice(afterPhotoUrl), true);
      const restoreSignal = site.unreachable();
      await daysLater(2);
      assert.equal(await isOnDevice(afterPhotoUrl), false);
      assert.equal(await isOnDevice(awaitingAfter.beforePhotoUrl), true);
      assert.equal(await hashOf(afterPhotoUrl), await hashOf(thumbnailPath(afterPhoto.id)));
      restoreSignal();
      assert.equal(await hashOf(afterPhotoUrl), afterPhoto.sha256);
      assert.equal(await isOnDevice(afterPhotoUrl), true);
    });

    test('an unsent photo stays, however old it is and however low the space', async () => {
      site.refuse(403, UPLOADS);
      const entry = await site.saveFinished();
      site.device.disk.capacity = MEGABYTE;
      await daysLater(400);
      assert.equal(site.status().storage.low, true);
      assert.equal(await hashOf(entry.beforePhotoUrl), entry.beforePhoto.sha256);
      assert.equal(await hashOf(entry.afterPhotoUrl), entry.afterPhoto.sha256);
    });

    test('when space runs low, synced photos leave oldest first, and no more than it takes', async () => {
      const entries = [];
      for (let count = 0; count < 12; count += 1) {
        entries.push(await site.saveFinished());
        await site.advance(SECOND);
      }
      const freeBytes = [LOW_SPACE_BYTES - 1];
      site.device.fileStore.freeBytes = async () => freeBytes.pop() ?? LOW_SPACE_BYTES;
      await site.sync();
      const kept = await Promise.all(entries.map((entry) => isOnDevice(entry.afterPhotoUrl)));
      assert.deepEqual(kept, [...Array(10).fill(false), true, true]);
      assertHas(site.status().storage, { low: false, freeBytes: LOW_SPACE_BYTES });
    });

    test('a photo that was never saved is swept, but not while a form may hold it', async () => {
      const photo = await stagePhoto(site.tablet, await jpeg());
      site.device.skewMs = 2 * DAY;
      await site.advance(3600 * SECOND);
      assert.equal(await isOnDevice(photoPath(photo.id)), true);
      await site.restart();
      assert.equal(await isOnDevice(photoPath(photo.id)), false);
      assert.equal(await isOnDevice(thumbnailPath(photo.id)), false);
      assert.equal(await isOnDevice(site.plan.imageUrl), true);
    });

    test('on a full disk a save says so, and works once there is room', async () => {
      site.device.disk.capacity = 100;
      await assert.rejects(site.saveFinished(), { code: 'storage', message: /Free some space/ });
      await site.settle();
      assert.equal(site.status().storage.low, true);
      assert.deepEqual(await site.tablet.entries.pins(site.project.id), []);
      site.device.disk.capacity = LOW_SPACE_BYTES * 2;
      assertHas(await site.atOffice(await site.saveFinished()), { status: 'finished' });
    });
  });
}
