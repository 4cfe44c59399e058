import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTRY_STATUSES, PROJECT_STATUSES } from '#rules/vocabulary';
import { seedDemo } from '../demo/seedDemo.js';
import { callerFor, ok, SETUP_TOKEN, startApp } from './support/index.js';

const distinct = (items, name) => new Set(items.map((item) => item[name]));

test('the demo has every role, state and status, and each sign-in works', async (t) => {
  const { app, transport, close } = await startApp();
  t.after(close);
  const { signIns } = await seedDemo({ app, setupToken: SETUP_TOKEN });
  const people = {};
  for (const signIn of signIns) {
    const login = await ok(callerFor(transport).post('/auth/login', signIn));
    people[signIn.role] ??= callerFor(transport, login);
  }
  assert.deepEqual(Object.keys(people), ['admin', 'planner', 'technician', 'client']);
  const list = async (role, path) => (await ok(people[role].get(path))).items;

  assert.deepEqual(
    distinct(await list('planner', '/projects'), 'status'),
    new Set(PROJECT_STATUSES),
  );
  const busy = (await list('technician', '/projects')).find(
    (each) => each.status === 'in_progress',
  );
  const entries = await list('client', `/projects/${busy.id}/entries`);
  assert.deepEqual(distinct(entries, 'status'), new Set(ENTRY_STATUSES));

  const items = await list('client', '/maintenance-items');
  assert.deepEqual(distinct(items, 'status'), new Set(['ok', 'due_soon', 'overdue', 'unknown']));
  assert.equal(items.filter((item) => item.flagged).length, 1);
  assert.deepEqual(
    distinct(await list('client', '/documents'), 'category'),
    new Set(['certificate', 'report']),
  );
  assert.deepEqual(
    (await list('client', '/floor-plans')).map((plan) => plan.floorLabel),
    ['Basement', 'Ground floor', 'Level 1', 'Level 2'],
  );
});
