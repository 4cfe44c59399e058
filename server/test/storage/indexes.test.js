// SQLite passes over an index without a word, and only a large firm would notice.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { ok, sharedFirm, usesPostgres } from '../support/index.js';

const firm = await sharedFirm();
const { building, plan } = await firm.newSite();
const logbook = `/buildings/${building.id}/entries`;

/** How SQLite runs the statements that `request` is the first to need. */
async function stepsOf(t, request) {
  const prepare = t.mock.method(Database.prototype, 'prepare');
  await ok(request());
  prepare.mock.restore();
  return prepare.mock.calls.flatMap(({ this: database, arguments: [text] }) => {
    const blanks = Array.from(text.matchAll(/\?/g), () => null);
    const steps = database.prepare(`explain query plan ${text}`).all(blanks);
    return steps.map(({ detail }) => detail);
  });
}

for (const [index, path, params] of [
  ['entries_ofBuilding', logbook],
  ['entries_ofBuildingWithLabel', logbook, { search: 'K7-014' }],
  ['entries_ofBuildingWithStatus', logbook, { status: 'open' }],
  ['entries_ofFloor', logbook, { floorPlanId: plan.id }],
  ['projects_byDate', '/projects'],
  ['projects_withStatus', '/projects', { status: 'done' }],
  ['projects_ofBuilding', '/projects', { buildingId: building.id }],
  ['buildings_byName', '/buildings'],
]) {
  test(`a list is read from the index ${index}`, { skip: usesPostgres }, async (t) => {
    const steps = await stepsOf(t, () => firm.planner.get(path, params));
    assert.match(steps.join('\n'), new RegExp(`INDEX ${index}\\b`));
  });
}
