import { ok } from '../../../../server/test/support/index.js';
import { choose } from './technicianSteps.js';

const DAY_MS = 86_400_000;
const TOKEN_LIFE_MS = 16 * 60_000;

const projectPath = (world, pick) => `/projects/${choose(world.projectIds, pick)}`;

async function chooseEntry(world, pick) {
  const { items } = await ok(world.planner.get(`${projectPath(world, pick >> 3)}/entries`));
  return choose(items, pick % 8);
}

export async function acceptHeldWork({ planner, isForfeit }) {
  const { items } = await ok(planner.get('/held-work', { limit: 1000 }));
  const ids = items.filter(({ entryId }) => !isForfeit(entryId)).map(({ id }) => id);
  if (ids.length > 0) await ok(planner.post('/held-work/accept', { ids }));
}

// A planner's step may be refused, as on a done project, and then changes nothing.
export const WORLD_STEPS = {
  async officeEdit(world, seat, { pick }) {
    const entry = await chooseEntry(world, pick);
    if (!entry) return;
    const note = `office ${world.newId().slice(-4)}`;
    const edit = { projectId: entry.projectId, updatedAt: world.standIn.firm.stamp(), note };
    const { status } = await world.planner.put(`/entries/${entry.id}`, edit);
    if (status === 200) world.ledger.outdone.push({ entryId: entry.id, value: entry.note });
  },

  async officeDelete(world, seat, { pick }) {
    const entry = await chooseEntry(world, pick);
    if (entry) await world.planner.delete(`/entries/${entry.id}`, { reason: 'Logged twice' });
  },

  async sendBack(world, seat, { pick }) {
    const entry = await chooseEntry(world, pick);
    if (entry) await world.planner.post(`/entries/${entry.id}/send-back`, { comment: 'Blurred' });
  },

  reassign: (world, seat, { pick, flag }) =>
    world.planner.patch(projectPath(world, pick), { technicianId: world.technicians[+flag].id }),

  completeOrReopen: (world, seat, { pick, flag }) =>
    world.planner.post(`${projectPath(world, pick)}/${flag ? 'complete' : 'reopen'}`, {}),

  acceptHeldWork,

  async deactivate(world, { user }, { flag }) {
    const wasActive = !world.inactiveIds.has(user.id);
    await world.setActive(user, !wasActive);
    if (wasActive && flag) await world.setActive(user, true);
  },

  async handIn(world, seat) {
    const { device, user, index } = seat;
    if (!seat.everyUser.has(user)) return;
    const signal = world.air.signal[index];
    world.air.signal[index] = 'good';
    await (await device.open(world.planner.login, { user })).handIn();
    device.kill();
    world.air.signal[index] = signal;
  },

  changeUser(world, seat) {
    seat.device.kill();
    seat.user = world.technicians.find((other) => other !== seat.user);
  },

  async backUp(world) {
    world.lastBackup = await world.standIn.backUp();
  },

  async restore(world) {
    if (!world.lastBackup) return;
    await world.standIn.restore(world.lastBackup);
    await world.renewPlanner();
    world.ledger.restores += 1;
    // An edit by the office is gone, unless a tablet happened to see it.
    world.ledger.outdone = world.ledger.outdone.filter(({ seat }) => seat);
  },

  changeSignal(world, { index }, { pick }) {
    world.air.signal[index] = choose(['none', 'flaky', 'flaky', 'good', 'portal'], pick);
  },

  release({ air: { delayed } }, seat, { pick }) {
    if (delayed.length > 0) delayed.splice(pick % delayed.length, 1)[0]();
  },

  wait: (world, seat, { pick }) => world.standIn.advance(choose([1000, 6000, 16_000], pick)),

  async expireTokens(world) {
    const { timers } = world.standIn;
    timers.setSystemTime(timers.now + TOKEN_LIFE_MS);
    await world.renewPlanner();
  },

  setClock(world, { device }, { pick }) {
    device.skewMs = choose([DAY_MS, -DAY_MS, 0], pick);
  },

  /** At once, or between any two of the statements and file operations to come. */
  kill: (world, { device }, { pick, flag }) => device.kill(flag ? pick : pick % 8),
};
