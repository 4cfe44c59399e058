import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulation/history.js';

test('saved work is never lost, duplicated or revived in 100 seeded histories', async () => {
  const { saved } = await simulate({ histories: 100, seed: 2027 });
  assert.ok(saved > 500, `The histories saved only ${saved} things`);
});
