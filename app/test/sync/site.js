import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, beforeEach } from 'node:test';
import { DEFAULT_DETAILS } from '@bmf/rules/entrySchemas';
import { photoPath } from '@bmf/rules/entryStatus';
import { jpeg, ok } from '../../../server/test/support/index.js';
import { pathOf } from '../../src/services/sync/fileRecords.js';
import { sha256, stagePhoto } from '../support/device.js';
import { startStandIn } from '../support/standIn.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export const CHANGES = /^POST \/api\/sync\/changes/;
export const UPLOADS = /^POST .*\/photos/;
export const PULLS = /^GET \/api\/projects/;

/**
 * Gives each test of a file the stand-in with one assigned project, and that technician's
 * `tablet` on a `device`, synced and running. The result also has the stand-in's own members.
 */
export function siteForEachTest(deviceOptions) {
  const site = {};
  let standIn;
  let backup;
  let devices;

  before(async () => {
    standIn = await startStandIn();
    Object.assign(site, standIn, await standIn.firm.addSite());
    backup = await standIn.backUp();
  });

  beforeEach(async () => {
    await standIn.reset(backup);
    devices = [];
    Object.assign(site, await site.addTablet(standIn.firm.technician));
  });

  afterEach(async () => {
    for (const device of devices) device.kill();
    await standIn.settle();
    assert.deepEqual(
      devices.flatMap((device) => device.errors),
      [],
    );
  });

  after(() => standIn.close());

  async function launch(device, login) {
    const tablet = await device.open(login);
    tablet.sync.start();
    await standIn.settle();
    return tablet;
  }

  /** A planner whose token is good at the stand-in's present time. */
  const planner = async () => standIn.firm.as(await standIn.signIn(standIn.firm.planner));

  return Object.assign(site, {
    /** `office('get', path)` gives the body of a planner's request, which must succeed. */
    office: async (method, ...args) => ok((await planner())[method](...args)),
    planner,

    async addTablet(user, options = deviceOptions) {
      const device = standIn.addDevice(options);
      devices.push(device);
      return { device, tablet: await launch(device, await standIn.signIn(user)) };
    },

    /** Kills the app and opens it again, signing `user` in if one is given. */
    async restart(user) {
      site.tablet = await launch(site.device, user && (await standIn.signIn(user)));
    },

    /** As pulling the list down does, and then until nothing more happens. */
    async sync(tablet = site.tablet) {
      tablet.sync.now();
      await standIn.settle();
    },

    /** Takes the signal away, and lets the tablet notice. Gives the way to bring it back. */
    async loseSignal() {
      const switchOff = standIn.unreachable();
      await site.sync();
      return switchOff;
    },

    /** Saves a new entry, or changes the one with `id`, with a new photo for each of `slots`. */
    async save({ id, slots = [], tablet = site.tablet, ...fields } = {}) {
      const photos = {};
      for (const slot of slots) photos[slot] = await stagePhoto(tablet, await jpeg());
      const pin = { floorPlanId: site.plan.id, x: 0.25, y: 0.5, planRevision: 1 };
      const entry = await tablet.entries.save({
        id: id ?? randomUUID(),
        projectId: site.project.id,
        fields: id ? fields : { ...DEFAULT_DETAILS, ...pin, ...fields },
        photos,
      });
      await standIn.settle();
      return entry;
    },

    saveFinished: (fields) => site.save({ slots: ['before', 'after'], ...fields }),
    status: () => site.tablet.sync.status(),
    atOffice: ({ id }) => site.office('get', `/entries/${id}`),
    logbook: async () => (await site.office('get', `/projects/${site.project.id}/entries`)).items,
    historyOf: async ({ id }) => (await site.office('get', `/entries/${id}/history`)).items,
    heldWork: async () => (await site.office('get', '/held-work')).items,
    assignTo: ({ id }) =>
      site.office('patch', `/projects/${site.project.id}`, { technicianId: id }),

    /** A photo's key in the device's `disk.files`. */
    fileOf: ({ id }) =>
      [...site.device.disk.files.keys()].find((key) => key.endsWith(pathOf(photoPath(id)))),

    async assertArrivedWhole(entry) {
      const arrived = await site.atOffice(entry);
      for (const slot of ['beforePhoto', 'afterPhoto']) {
        const { bytes } = await (await planner()).get(arrived[`${slot}Url`]);
        assert.equal(sha256(bytes), entry[slot].sha256);
      }
      assert.equal(site.status().waiting, 0);
    },

    sent: (pattern) => standIn.requests.filter((r) => pattern.test(`${r.method} ${r.url}`)),

    /** Holds back the replies to matching requests, once answered, until the result is called. */
    holdReplies(only) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      const switchOff = standIn.switchOn(
        async (request, forward) => (await Promise.all([forward(request), released]))[0],
        only,
      );
      return () => {
        switchOff();
        release();
        return standIn.settle();
      };
    },
  });
}

/** Asserts the properties that `expected` names, and no others. */
export function assertHas(actual, expected) {
  const named = Object.fromEntries(Object.keys(expected).map((name) => [name, actual?.[name]]));
  assert.deepEqual(named, expected);
}
