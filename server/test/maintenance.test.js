import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answered, ok, startFirm } from './support/index.js';

/** A firm whose clock stands at `time` until the test moves it. */
async function firmAt(t, time, timeZone = 'Europe/London') {
  const clock = { ms: Date.parse(time), now: () => clock.ms };
  const firm = await startFirm({ clock, settings: { timeZone } });
  t.after(() => firm.close());
  const building = await firm.addBuilding();
  const item = { buildingId: building.id, name: 'Fire door', intervalMonths: 12 };
  const add = (fields) => firm.planner.post('/maintenance-items', { ...item, ...fields });
  const dashboard = () => ok(firm.client.get(`/buildings/${building.id}`));
  return { ...firm, building, add, dashboard };
}

test('status at its edges, and the same on the dashboard', async (t) => {
  const { add, dashboard } = await firmAt(t, '2027-01-29T12:00:00Z');
  const cases = [
    ['2026-01-28', 12, '2027-01-28', 'overdue'],
    ['2026-01-29', 12, '2027-01-29', 'due_soon'],
    ['2026-02-28', 12, '2027-02-28', 'due_soon'], // in 30 days
    ['2026-03-01', 12, '2027-03-01', 'ok'], // in 31
    ['2026-12-31', 2, '2027-02-28', 'due_soon'],
    ['2026-10-31', 6, '2027-04-30', 'ok'],
    ['2027-01-29', 13, '2028-02-29', 'ok'],
    ['2024-02-29', 12, '2025-02-28', 'overdue'],
    ['2024-02-29', 48, '2028-02-29', 'ok'],
    [null, 12, null, 'unknown'],
  ];
  for (const [lastDoneDate, intervalMonths, ...expected] of cases) {
    const { nextDue, status } = await ok(add({ lastDoneDate, intervalMonths }));
    assert.deepEqual([nextDue, status], expected, `${lastDoneDate} + ${intervalMonths} months`);
  }
  assert.deepEqual((await dashboard()).maintenance, { ok: 4, dueSoon: 3, overdue: 3 });
});

for (const [timeZone, lastMinute] of [
  ['Pacific/Kiritimati', '2027-06-15T09:59:00Z'],
  ['Pacific/Pago_Pago', '2027-06-16T10:59:00Z'],
]) {
  test(`an item turns overdue at midnight in ${timeZone}`, async (t) => {
    const { add, client, planner, clock, dashboard } = await firmAt(t, lastMinute, timeZone);
    const item = await ok(add({ lastDoneDate: '2026-06-15' }));
    assert.equal(item.status, 'due_soon');
    clock.ms += 60_000;
    assert.equal((await ok(client.get(`/maintenance-items/${item.id}`))).status, 'overdue');
    assert.equal((await dashboard()).maintenance.overdue, 1);
    const done = await ok(planner.post(`/maintenance-items/${item.id}/done`));
    assert.deepEqual([done.lastDoneDate, done.status], ['2027-06-16', 'ok']);
  });
}

test('an edit moves the due date, and a bad value changes nothing', async (t) => {
  const { add, planner, addBuilding } = await firmAt(t, '2027-01-29T12:00:00Z');
  const item = await ok(add({ lastDoneDate: '2026-11-30', notes: 'East stair' }));
  const path = `/maintenance-items/${item.id}`;
  const edit = { intervalMonths: ' 3 months', buildingId: (await addBuilding()).id, flagged: true };
  const edited = { ...item, intervalMonths: 3, nextDue: '2027-02-28', status: 'due_soon' };
  assert.deepEqual(await ok(planner.patch(path, edit)), edited);

  for (const bad of [{ lastDoneDate: '2027-02-29' }, { intervalMonths: 0 }, { name: '' }]) {
    const { fields } = await answered(planner.patch(path, bad), 422);
    assert.deepEqual(Object.keys(fields), Object.keys(bad));
  }
  await answered(planner.post(`${path}/done`, { date: '2027-01-30' }), 422);
  assert.deepEqual(await ok(planner.get(path)), edited);

  assert.equal(
    (await ok(planner.post(`${path}/done`, { date: '2027-01-20' }))).nextDue,
    '2027-04-20',
  );
  assert.equal((await ok(planner.patch(path, { lastDoneDate: null }))).status, 'unknown');
  await ok(planner.delete(path));
  await answered(planner.get(path), 404);
});

test("a client's flag shows to the planner until it is cleared", async (t) => {
  const firm = await firmAt(t, '2027-01-29T12:00:00Z');
  const { add, client, planner, building, dashboard } = firm;
  const item = await ok(add());
  const path = `/maintenance-items/${item.id}`;
  const comment = '<b>Does not close</b>';
  await answered(client.post(`${path}/flag`, { comment: ' ' }), 422);
  await answered(firm.otherClient.post(`${path}/flag`, { comment }), 404);
  await ok(client.post(`${path}/flag`, { comment }));
  await answered(client.post(`${path}/clear-flag`), 403);

  const { items } = await ok(planner.get('/maintenance-items', { buildingId: building.id }));
  const flag = { flagged: true, flagComment: comment, flaggedAt: '2027-01-29T12:00:00.000Z' };
  assert.deepEqual(items, [{ ...item, ...flag, flaggedBy: client.id, flaggedByName: client.name }]);
  assert.equal((await dashboard()).flaggedCount, 1);

  assert.deepEqual(await ok(planner.post(`${path}/clear-flag`)), item);
  assert.equal((await dashboard()).flaggedCount, 0);
});
