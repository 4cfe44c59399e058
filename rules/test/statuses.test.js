import assert from 'node:assert/strict';
import test from 'node:test';
import { canAttachPhoto, canDeleteEntry, slotFields } from '../entryStatus.js';
import { completionObstacle, statusAfter, statusAfterAssigning } from '../projectStatus.js';
import { badgeCount, hasFailed, retryDelayMs } from '../queue.js';
import { PROJECT_STATUSES } from '../vocabulary.js';

test('status and finishedAt follow the slots', () => {
  const photo = { id: 'p', attachedAt: '2027-01-05T09:00:00.000Z' };
  const read = (slots) => [slotFields(slots).status, slotFields(slots).finishedAt];
  assert.deepEqual(read({}), ['open', null]);
  assert.deepEqual(read({ beforePhoto: photo }), ['before_taken', null]);
  assert.deepEqual(read({ beforePhoto: photo, afterPhoto: photo }), ['finished', photo.attachedAt]);
  assert.equal(canAttachPhoto({}, 'after'), false);
});

test('a technician deletes only an unsynced or Open entry', () => {
  const may = (role, status, acknowledged) => canDeleteEntry({ role, status, acknowledged });
  assert.equal(may('technician', 'finished', false), true);
  assert.equal(may('technician', 'open', true), true);
  assert.equal(may('technician', 'before_taken', true), false);
  assert.equal(may('planner', 'finished', true), true);
  assert.equal(may('client', 'open', true), false);
});

test('project transitions', () => {
  const after = (step) => PROJECT_STATUSES.map(step);
  assert.deepEqual(
    after((status) => statusAfter(status, 'start')),
    ['draft', 'in_progress', 'in_progress', 'done'],
  );
  assert.deepEqual(
    after((status) => statusAfter(status, 'reopen')),
    ['draft', 'assigned', 'in_progress', 'in_progress'],
  );
  assert.deepEqual(
    after((status) => statusAfterAssigning(status, 'id')),
    ['assigned', 'assigned', 'in_progress', 'done'],
  );
  assert.deepEqual(
    after((status) => statusAfterAssigning(status, null)),
    ['draft', 'draft', null, null],
  );
  assert.equal(completionObstacle({ entryCount: 0, finishedCount: 0 }), 'no_entries');
  assert.equal(completionObstacle({ entryCount: 2, finishedCount: 1 }), 'unfinished_entries');
  assert.equal(completionObstacle({ entryCount: 2, finishedCount: 2 }), null);
});

test('retries come after 5 s, 30 s, 2 min and then every 10 min, and the fifth failure shows', () => {
  assert.deepEqual(
    [1, 2, 3, 4, 5, 99].map((attempts) => retryDelayMs(attempts) / 1000),
    [5, 30, 120, 600, 600, 600],
  );
  assert.deepEqual([4, 5].map(hasFailed), [false, true]);
});

test('the badge counts photos, entries without one, deletes and project actions', () => {
  const items = (entryId, ...kinds) => kinds.map((kind) => ({ kind, entryId }));
  assert.equal(badgeCount(items('a', 'entry', 'photo', 'photo')), 2);
  assert.equal(badgeCount(items('a', 'entry', 'entry', 'marks')), 1);
  assert.equal(
    badgeCount([...items('a', 'entry'), ...items('b', 'delete'), ...items(null, 'start')]),
    3,
  );
});
