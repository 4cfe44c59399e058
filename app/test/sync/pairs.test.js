import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SLOTS } from '@bmf/rules/vocabulary';
import { faults } from '../support/network.js';
import { assertHas, CHANGES, SECOND, UPLOADS, siteForEachTest } from './site.js';

const site = siteForEachTest();

const PAIRS = /^POST .*\/photos$/;

const uploadsOf = ({ id }) =>
  site
    .sent(UPLOADS)
    .filter(({ url }) => url.includes(id))
    .map(({ url }) => url.split('/photos/')[1] ?? 'pair');

/** Logs a seal on a link that has just carried one. `meanwhile` runs before its photos go. */
async function saveOnGoodLink(meanwhile) {
  await site.saveFinished();
  const release = site.holdReplies(CHANGES);
  const entry = await site.saveFinished();
  await meanwhile?.(entry);
  await release();
  return entry;
}

test('photos go singly until one has got through, and then in pairs', async () => {
  const [first, second] = [await site.saveFinished(), await site.saveFinished()];
  assert.deepEqual([uploadsOf(first), uploadsOf(second)], [SLOTS, ['pair']]);
  await site.assertArrivedWhole(second);
});

test('a pair whose answer is lost goes again singly, and is stored once', async () => {
  const entry = await saveOnGoodLink(() => site.switchOn(faults.lostReply, PAIRS));
  await site.advance(5 * SECOND);
  assert.deepEqual(uploadsOf(entry), ['pair', ...SLOTS]);
  assert.equal((await site.historyOf(entry)).length, 3);
  await site.assertArrivedWhole(entry);
});

test('a pair that is cut off by an outage goes again singly', async () => {
  let restoreSignal;
  const entry = await saveOnGoodLink(() => (restoreSignal = site.unreachable()));
  restoreSignal();
  await site.sync();
  assert.deepEqual(uploadsOf(entry), ['pair', ...SLOTS]);
});

const BAD_FILES = { damaged: Buffer.from('not a picture'), empty: Buffer.alloc(0) };
const STATUS_WITHOUT = { before: 'open', after: 'before_taken' };

for (const [fault, bytes] of Object.entries(BAD_FILES)) {
  for (const slot of SLOTS) {
    test(`of a pair, only the ${fault} ${slot} photo is failed`, async () => {
      const entry = await saveOnGoodLink((saved) =>
        site.device.disk.files.set(site.fileOf(saved[`${slot}Photo`]), bytes),
      );
      const failed = (await site.tablet.queue.list()).filter((item) => item.failed);
      assert.deepEqual(
        failed.map((item) => item.slot),
        [slot],
      );
      assertHas(await site.atOffice(entry), { status: STATUS_WITHOUT[slot] });
    });
  }
}

test('of a pair, only the photo whose id and hash are echoed leaves the queue', async () => {
  await saveOnGoodLink(({ beforePhoto, afterPhoto }) => {
    const results = [beforePhoto, afterPhoto].map(({ id }) => ({
      status: 202,
      body: { held: true, photoId: id, sha256: beforePhoto.sha256 },
    }));
    site.refuse(200, PAIRS, { results });
  });
  const waiting = await site.tablet.queue.list();
  assert.deepEqual(
    waiting.map(({ slot, attempts }) => [slot, attempts]),
    [['after', 1]],
  );
});

test('a retaken Before goes ahead of the pair, so that the history keeps its order', async () => {
  const entry = await saveOnGoodLink(({ id }) => site.save({ id, slots: ['before'] }));
  assert.deepEqual(uploadsOf(entry), ['before', 'pair']);
  const kinds = (await site.historyOf(entry)).map(({ kind, slot }) => slot ?? kind);
  assert.deepEqual(kinds, ['created', 'before', 'before', 'after']);
});
