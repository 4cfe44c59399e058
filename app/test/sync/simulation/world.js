import assert from 'node:assert/strict';
import { jpeg, ok } from '../../../../server/test/support/index.js';
import { faults } from '../../support/network.js';
import { startStandIn } from '../../support/standIn.js';

const PICTURES = 200;
// Far more than any history needs, unless a tablet retries without pause.
const MAX_REQUESTS = 5000;

/** What one server shares among many histories, each of which starts from the same backup. */
export async function startStage() {
  const standIn = await startStandIn();
  const { firm } = standIn;
  const { building, plan, project } = await firm.addSite();
  // Its own title keeps the order of a tablet's list, and so each history, free of random ids.
  const second = await firm.addProject(building, {
    title: 'Stairwell seals',
    technicianId: firm.otherTechnician.id,
  });
  return {
    standIn,
    plan,
    projectIds: [project.id, second.id],
    technicians: [firm.technician, firm.otherTechnician],
    pictures: await Promise.all(Array.from({ length: PICTURES }, jpeg)),
    backup: await standIn.backUp(),
    fileKeys: new Set(firm.files.keys()),
  };
}

/** Each tablet's signal is `good`, `none`, `portal` or `flaky`; the last meets `fates` in turn. */
function createAir({ clock, network }, fates) {
  const air = { signal: ['good', 'good', 'good'], delayed: [], faults: [], requests: 0 };
  const later = () => new Promise((resolve) => air.delayed.push(resolve));
  const routes = {
    good: (request, forward) => forward(request),
    none: faults.unreachable,
    portal: faults.captivePortal,
    lostReply: faults.lostReply,
    busy: faults.answer(clock, 503, { message: 'Busy' }),
    lateRequest: (request, forward) => later().then(() => forward(request)),
    lateReply: async (request, forward) => (await Promise.all([forward(request), later()]))[0],
    twice: async (request, forward) => (await Promise.all([forward(request), forward(request)]))[1],
    lateTwin(request, forward) {
      later().then(() => forward(request));
      return forward(request);
    },
  };
  let sent = 0;
  network.route = (request, forward) => {
    if (++air.requests === MAX_REQUESTS) air.faults.push(`Tablet ${request.from} never rests`);
    if (air.requests >= MAX_REQUESTS) return faults.unreachable();
    const signal = air.signal[request.from];
    return routes[signal === 'flaky' ? fates[sent++ % fates.length] : signal](request, async () => {
      const reply = await forward(request);
      if (reply.status >= 500) air.faults.push(`${request.method} ${request.url}`);
      return reply;
    });
  };
  return air;
}

/** A fresh firm with three tablets: two technicians', and a second one of the first. */
export async function createWorld(stage, fates) {
  const { standIn, technicians } = stage;
  const { firm } = standIn;
  await standIn.reset(stage.backup);
  for (const key of firm.files.keys()) if (!stage.fileKeys.has(key)) await firm.files.remove(key);

  let serial = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;
  let picturesTaken = 0;

  const world = {
    ...stage,
    air: createAir(standIn, fates),
    planner: firm.planner,
    newId,
    newPicture: () => stage.pictures[picturesTaken++],
    inactiveIds: new Set(),
    /** Sign-ins that a deactivation has ended. No other may be refused. */
    endedSignIns: new Set(),
    ledger: { saved: [], deletes: [], outdone: [], restores: 0 },
    lastBackup: null,
    seats: [0, 1, 0].map((who, index) => ({
      index,
      device: standIn.addDevice({ name: index, newId }),
      user: technicians[who],
      everyUser: new Set(),
      tablet: null,
    })),

    /** Tablets let go of a deleted entry, so a restore takes its history for good. */
    isForfeit: (entryId) =>
      world.ledger.restores > 0 && world.ledger.deletes.some((made) => made.entryId === entryId),

    /** Starts the app if it is not running, signing in where that is needed and possible. */
    async wake(seat) {
      const { device, user } = seat;
      const isSignedIn = device.session?.user.id === user.id;
      if (isSignedIn && device.isRunning()) return true;
      if (!device.session && seat.signIn) {
        assert.ok(world.endedSignIns.has(seat.signIn), `Tablet ${seat.index} was signed out`);
      }
      if (!isSignedIn && world.inactiveIds.has(user.id)) return false;
      const login = isSignedIn ? device.session : await standIn.signIn(user);
      if (!isSignedIn) seat.signIn = { userId: user.id };
      seat.everyUser.add(user);
      seat.tablet = await device.open(login);
      seat.tablet.sync.start();
      return true;
    },

    async setActive(user, active) {
      await ok(firm.as(await standIn.signIn(firm.admin)).patch(`/users/${user.id}`, { active }));
      world.inactiveIds[active ? 'delete' : 'add'](user.id);
      for (const { signIn } of world.seats) {
        if (!active && signIn?.userId === user.id) world.endedSignIns.add(signIn);
      }
    },

    async renewPlanner() {
      world.planner = firm.as(await standIn.signIn(firm.planner));
    },

    /** Lets every request that is still in the air arrive, and ends the apps. */
    async end() {
      for (const { device } of world.seats) device.kill();
      for (const release of world.air.delayed.splice(0)) release();
      await standIn.settle();
      for (const { device, everyUser } of world.seats) {
        for (const user of everyUser) device.databaseOf(user.id).close();
      }
    },
  };

  for (const seat of world.seats) await world.wake(seat);
  await standIn.settle();
  return world;
}
