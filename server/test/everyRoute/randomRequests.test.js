import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { OFFICE_ROUTES } from './officeRoutes.js';
import { OK } from './outcomes.js';
import { WORK_ROUTES } from './workRoutes.js';
import { sendTo, startWorld } from './world.js';

const SEED = Number(process.env.RANDOM_SEED ?? 9);
const REQUESTS_A_ROUTE = Number(process.env.RANDOM_REQUESTS ?? 40);
const REQUESTS_A_RECORD = 10;

const world = await startWorld();
after(world.close);

const cursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const AWKWARD = [
  ...[null, true, false, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e999', 'NaN', [], {}, [null], [[]]],
  ...['', ' ', '\0', 'a\0b', '\ud800', "'; --", '%', '../..', 'a'.repeat(5000), 'constructor'],
  ...['0000-00-00', '0001-01-01', '9999-12-31', '2027-02-30', '+275760-09-13T00:00:00.000Z'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999-23:59', '2027-01-01T24:00:00Z'],
  ...[{ toString: 1, valueOf: 1 }, { length: 1e9 }, JSON.parse('{"__proto__":{"isAdmin":true}}')],
  ...[[1e308, {}], ['\0', '\0'], [0.5, 'a'], ['a', 'a'], [1], []].map(cursor),
  // Real ids in the wrong places.
  ...['plan', 'project', 'draft', 'entry', 'building', 'client'].map((name) => world[name].id),
  ...[world.entry.id.toUpperCase(), world.held.entryId, world.held.photoId],
];
const NAMES = [
  ...['limit', 'after', 'order', 'search', 'status', 'role', 'active', 'unassigned'],
  ...['updatedSince', 'buildingId', 'organisationId', 'projectId', 'floorPlanId', 'technicianId'],
  ...['id', 'label', 'createdAt', 'planRevision', 'sha256', 'capturedOffset', 'fields'],
  ...['constructor', 'toString'],
];

/** What to spoil in a valid request: `place` picks a part of it, or else `name` adds one. */
const spoilings = fc.array(
  fc.record({
    place: fc.option(fc.noBias(fc.nat(9999)), { freq: 3 }),
    name: fc.noBias(fc.constantFrom(...NAMES)),
    value: fc.oneof(
      { arbitrary: fc.noBias(fc.constantFrom(...AWKWARD)), weight: 4 },
      { arbitrary: fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }), weight: 1 },
      { arbitrary: fc.constant(undefined), weight: 1 },
    ),
  }),
  { minLength: 1, maxLength: 2 },
);

const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key],
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value))?.toWellFormed();
const textsOf = (fields) =>
  Object.fromEntries(Object.entries(Object(fields)).map(([key, value]) => [key, asText(value)]));

function cutShort(file, place) {
  if (Buffer.isBuffer(file)) return file.subarray(0, place % file.length);
  return { ...file, after: cutShort(file.after, place) };
}

function spoil(route, { file, ...valid }, changes) {
  const request = {
    query: {},
    ...(!/^(GET|DELETE)/.test(route) && { body: {} }),
    ...structuredClone(valid),
  };
  const places = placesIn(request);
  const fields = request.form ?? request.body ?? request.query;
  for (const { place, name, value } of changes) {
    const [holder, key] = place === null ? [fields, name] : places[place % places.length];
    holder[key] = structuredClone(value);
  }
  const { body, query, form, ...names } = request;
  const [{ place }] = changes;
  return {
    ...textsOf(names),
    body,
    query: textsOf(query),
    form: file && form && textsOf(form),
    file: place % 5 === 1 && file ? cutShort(file, place) : file,
  };
}

for (const [index, [route, outcomes, requestFor = () => ({})]] of [
  ...OFFICE_ROUTES,
  ...WORK_ROUTES,
].entries()) {
  test(`${route} never fails on a spoiled request`, async () => {
    const allowed = ['admin', 'technician', 'client'].filter((name) => outcomes[name] === OK);
    const samples = fc.sample(spoilings, { seed: SEED * 1000 + index, numRuns: REQUESTS_A_ROUTE });
    let valid;
    for (const [turn, changes] of samples.entries()) {
      if (turn % REQUESTS_A_RECORD === 0) valid = await requestFor(world);
      const caller = allowed[turn % allowed.length] ?? 'nobody';
      const { file, ...sent } = spoil(route, valid, changes);
      const { status, body } = await sendTo(world[caller], route, { ...sent, file });
      const statuses = [status, ...(body?.results ?? []).map((result) => result.status)];
      const what = `${statuses} for ${caller}: ${JSON.stringify(sent).replace(/a{50,}/g, 'aaa…')}`;
      assert.ok(Math.max(...statuses) < 500, what);
    }
  });
}
