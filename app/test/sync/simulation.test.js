import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulation/history.js';

const step = (name, tablet = 0, pick = 0, flag = false) => ({ name, tablet, pick, flag });

function keepsPromise(...histories) {
  const examples = histories.map((history) => [
    { signal: ['good', 'good', 'good'], fates: ['good'], ...history },
  ]);
  return assert.doesNotReject(
    simulate({ histories: examples.length, seed: 1, examples, shrink: false }),
  );
}

test('saved work is never lost, duplicated or revived in 100 seeded histories', async () => {
  const { saved } = await simulate({ histories: 100, seed: 2027 });
  assert.ok(saved > 500, `The histories saved only ${saved} things`);
});

test('a change handed in after its answer was lost does not hide behind an older copy', async () => {
  const lostCreate = {
    steps: [
      step('create', 2, 34),
      step('kill', 2, 16, true),
      step('takePhoto', 2),
      step('changeSignal', 2),
      step('handIn', 2),
      step('pullDown', 2),
    ],
  };
  const lostEdit = {
    signal: ['good', 'good', 'flaky'],
    fates: ['lateReply'],
    steps: [
      step('reassign', 0, 21),
      step('create', 0),
      step('pullDown', 2),
      step('release', 0),
      step('edit', 2),
      step('handIn', 2),
      step('edit', 2, 24),
    ],
  };
  await keepsPromise(lostCreate, lostEdit);
});

test('an edit whose repeat finds the entry deleted does not bring back the older copy', () =>
  keepsPromise({
    signal: ['flaky', 'good', 'good'],
    fates: ['lateReply', 'lostReply', 'good'],
    steps: [
      ...['create', 'edit', 'release', 'officeDelete'].map((name) => step(name)),
      step('wait', 0, 5),
      step('create'),
      step('release', 0, 40),
    ],
  }));

test('an After photo is held behind a Before whose acceptance a restore has undone', () =>
  keepsPromise({
    steps: [
      step('reassign', 0, 0, true),
      step('create', 0, 2),
      ...['catchUp', 'backUp', 'acceptHeldWork'].map((name) => step(name)),
      step('pullDown', 1),
      step('takePhoto', 1, 0, true),
      step('restore'),
    ].map((each) => ({ ...each, takesMs: 10 })),
  }));

test('a repeat that is answered after a reassignment does not bring back the older copy', () =>
  keepsPromise({
    fates: ['lostReply', 'good', 'good', 'none'],
    steps: [
      step('create', 0, 2),
      step('changeSignal', 0, 1),
      step('takePhoto'),
      step('reassign', 0, 0, true),
      step('wait', 0, 1),
    ],
  }));
