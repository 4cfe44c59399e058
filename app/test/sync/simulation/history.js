import fc from 'fast-check';
import { AppKilled } from '../../support/device.js';
import { checkAgreement, checkOutcome, checkPromise } from './promise.js';
import { TECHNICIAN_STEPS } from './technicianSteps.js';
import { createWorld, startStage } from './world.js';
import { acceptHeldWork, WORLD_STEPS } from './worldSteps.js';

const WEIGHTS = {
  ...{ create: 10, edit: 9, takePhoto: 8, mark: 2, removeAfter: 3, remove: 4, start: 1 },
  ...{ finishAndComplete: 2, pullDown: 8 },
  ...{ officeEdit: 3, officeDelete: 2, sendBack: 1, reassign: 4, completeOrReopen: 3 },
  ...{ acceptHeldWork: 2, deactivate: 1, handIn: 1, changeUser: 1 },
  ...{ changeSignal: 6, release: 6, wait: 3, expireTokens: 1, setClock: 3, kill: 6, audit: 3 },
};

const FATES = [
  ...['good', 'good', 'good', 'none', 'portal', 'lostReply', 'lostReply', 'busy'],
  ...['lateRequest', 'lateReply', 'lateReply', 'twice', 'lateTwin'],
];

const only = (...names) => Object.fromEntries(names.map((name) => [name, WEIGHTS[name]]));

// Tablets bring back their work after a restore, but not the office's decisions. So a history with
// restores makes its assignments before the first backup, and the office then only edits.
const LOGGING = only('create', 'edit', 'takePhoto', 'pullDown', 'changeSignal');
const BEFORE_BACKUPS = { ...LOGGING, reassign: 6 };
const AMID_RESTORES = {
  ...LOGGING,
  ...only('mark', 'removeAfter', 'remove', 'officeEdit', 'acceptHeldWork'),
  ...only('release', 'wait', 'setClock', 'kill', 'audit'),
  ...{ backUp: 2, restore: 6 },
};

const stepsOf = (weights, maxLength) =>
  fc.array(
    fc.record({
      name: fc.oneof(
        ...Object.entries(weights).map(([name, weight]) => ({
          arbitrary: fc.constant(name),
          weight,
        })),
      ),
      // Most steps fall on the two tablets that share a project.
      tablet: fc.constantFrom(0, 0, 1, 2),
      pick: fc.nat(63),
      flag: fc.boolean(),
    }),
    { maxLength, size: 'max' },
  );

const stepsWithRestores = fc
  .tuple(stepsOf(BEFORE_BACKUPS, 20), stepsOf(AMID_RESTORES, 40))
  .map(([early, late]) => [...early, { name: 'catchUp' }, { name: 'backUp' }, ...late])
  // A restore changes the order of arrival, which decides between equal stamps. So time moves.
  .map((steps) => steps.map((step) => ({ ...step, takesMs: 10 })));

const history = fc.record({
  signal: fc.tuple(...Array(3).fill(fc.constantFrom('good', 'flaky', 'flaky', 'none'))),
  fates: fc.array(fc.constantFrom(...FATES), { minLength: 1, maxLength: 31, size: 'max' }),
  steps: fc.oneof({ arbitrary: stepsOf(WEIGHTS, 60), weight: 3 }, stepsWithRestores),
});

/** A step that the app's death cuts short has saved nothing. */
async function unlessKilled(action) {
  try {
    return await action();
  } catch (error) {
    if ([error, error.cause].some((thrown) => thrown instanceof AppKilled)) return undefined;
    throw error;
  }
}

async function takeStep(world, { name, tablet, takesMs = 0, ...choices }) {
  const { timers } = world.standIn;
  timers.setSystemTime(timers.now + takesMs);
  const seat = world.seats[tablet];
  if (name === 'audit') await checkPromise(world);
  else if (name === 'catchUp') await catchUp(world);
  else if (name in WORLD_STEPS) await WORLD_STEPS[name](world, seat, choices);
  else if (await world.wake(seat)) await TECHNICIAN_STEPS[name](world, seat, choices);
}

/** Every person syncs on every tablet that they have used, with a good signal. */
async function syncEveryone(world, afterwards = () => {}) {
  for (const seat of world.seats) {
    for (const user of [seat.user, ...[...seat.everyUser].filter((other) => other !== seat.user)]) {
      seat.user = user;
      // The second pass follows a sign-out, or pulls what the first one sent.
      for (let pass = 0; pass < 2; pass += 1) {
        await world.wake(seat);
        await seat.tablet.sync.now();
        await seat.tablet.sync.idle();
      }
      await afterwards(seat);
    }
  }
}

async function retryAll({ tablet }) {
  await tablet.queue.retryAll();
  await tablet.sync.idle();
}

async function heal(world) {
  world.air.signal.fill('good');
  for (const { device } of world.seats) device.kill(Infinity);
  for (const release of world.air.delayed.splice(0).reverse()) release();
  await world.standIn.settle();
  for (const user of world.technicians) {
    if (world.inactiveIds.has(user.id)) await world.setActive(user, true);
  }
}

/** Lets every tablet learn of the office's decisions, and then gives each its signal back. */
async function catchUp(world) {
  const signal = [...world.air.signal];
  await heal(world);
  await syncEveryone(world);
  world.air.signal = signal;
}

async function playHistory(stage, { signal, fates, steps }) {
  const world = await createWorld(stage, fates);
  Object.assign(world, { unlessKilled });
  world.air.signal = [...signal];
  try {
    for (const next of steps) {
      await unlessKilled(() => takeStep(world, next));
      await world.standIn.settle();
    }
    await checkPromise(world);
    await heal(world);
    await syncEveryone(world);
    // Marks are refused if they come back ahead of another tablet's photo.
    if (world.ledger.restores > 0) await syncEveryone(world, retryAll);
    world.isHealed = true;
    await checkPromise(world);
    await acceptHeldWork(world);
    await syncEveryone(world, (seat) => checkAgreement(world, seat));
    await checkPromise(world);
    await checkOutcome(world);
    return world.ledger.saved.length;
  } finally {
    await world.end();
  }
}

/** Plays seeded histories, and throws with the shortest that it can find to break the promise. */
export async function simulate({ histories, seed, examples = [], shrink = true, onPlayed }) {
  const stage = await startStage();
  let saved = 0;
  try {
    const property = fc.asyncProperty(history, async (played) => {
      saved += await playHistory(stage, played);
      onPlayed?.();
    });
    await fc.assert(property, {
      numRuns: histories,
      seed,
      examples,
      unbiased: true,
      endOnFailure: !shrink,
    });
  } finally {
    await stage.standIn.close();
  }
  return { saved };
}
