import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { OFFICE_ROUTES } from './officeRoutes.js';
import { ANYONE, OK } from './outcomes.js';
import { WORK_ROUTES } from './workRoutes.js';
import { DRAFT_TITLE, HELD_NOTE, sendTo, startWorld } from './world.js';

const ROUTES = [...OFFICE_ROUTES, ...WORK_ROUTES];
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const world = await startWorld();
after(world.close);

const unreleased = [DRAFT_TITLE, world.draft.id, HELD_NOTE, world.held.entryId];
const staffEmails = ['admin', 'planner', 'technician', 'former'].map((name) => world[name].email);
const siteRecords = ['building', 'plan', 'project', 'entry', 'document', 'item', 'organisation']
  .map((name) => world[name].id)
  .concat(world.building.name, world.project.title, world.entry.beforePhoto.id);

const NEVER_SHOWN = {
  client: [...unreleased, ...staffEmails],
  otherClient: [...unreleased, ...staffEmails, ...siteRecords],
  technician: unreleased,
  otherTechnician: [...unreleased, ...siteRecords],
};

/** The same request, about records that do not exist. */
const aboutNothing = ({ file, ...request }) => ({
  ...JSON.parse(JSON.stringify(request).replace(UUID, () => randomUUID())),
  file,
});

test('every route that the server registers has a stated expectation', () => {
  const stated = ROUTES.map(([route]) => route.split(' ').slice(0, 2).join(' '));
  const registered = world.registered.map((route) => route.replace(/^HEAD/, 'GET'));
  assert.deepEqual(new Set(registered), new Set(stated));
});

for (const [route, outcomes, requestFor = () => ({})] of ROUTES) {
  test(`${route} answers each caller as stated`, async () => {
    const hasHead =
      route.startsWith('GET') && world.registered.includes(`HEAD ${route.split(' ')[1]}`);
    let request;
    for (const [name, expected] of Object.entries(outcomes)) {
      request ??= await requestFor(world);
      const caller = world[name];
      const reply = await sendTo(caller, route, request);
      const text = reply.bytes.toString();
      assert.equal(
        reply.status < 300 ? OK : reply.status,
        expected,
        `${name}: ${text.slice(0, 200)}`,
      );
      assert.match(reply.headers['cache-control'], /no-store/, name);

      for (const secret of (outcomes !== ANYONE && NEVER_SHOWN[name]) || []) {
        assert.ok(!text.includes(secret), `${name} was shown ${secret}`);
      }
      if (expected === 404) {
        const missing = await sendTo(caller, route, aboutNothing(request));
        assert.deepEqual([missing.status, missing.body], [404, reply.body], name);
      }
      if (hasHead) {
        const head = await sendTo(caller, route.replace('GET', 'HEAD'), request);
        assert.equal(head.status, reply.status, `${name}, with HEAD`);
      }
      if (expected === OK && !route.startsWith('GET')) {
        // A write may use its record up. A refusal must not, as the next caller goes on to show.
        request = undefined;
      }
    }
  });
}
