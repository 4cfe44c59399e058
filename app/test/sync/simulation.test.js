import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulation/history.js';

test('saved work is never lost, duplicated or revived in 100 seeded histories', async () => {
  const { saved } = await simulate({ histories: 100, seed: 2027 });
  assert.ok(saved > 500, `The histories saved only ${saved} things`);
});

test('a change handed in after its answer was lost does not hide behind an older copy', async () => {
  const step = (name, tablet, pick = 0, flag = false) => ({ name, tablet, pick, flag });
  const lostCreate = {
    signal: ['good', 'good', 'good'],
    fates: ['good'],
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
  await assert.doesNotReject(
    simulate({ histories: 2, seed: 1, examples: [[lostCreate], [lostEdit]], shrink: false }),
  );
});
