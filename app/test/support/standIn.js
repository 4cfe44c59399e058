import FakeTimers from '@sinonjs/fake-timers';
import { startSession } from '../../../server/auth/sessions.js';
import { TABLES } from '../../../server/database/open.js';
import { write } from '../../../server/database/write.js';
import { startNewEpoch } from '../../../server/sync/sequence.js';
import { startFirm } from '../../../server/test/support/index.js';
import { createDevice } from './device.js';
import { createNetwork, faults } from './network.js';

const START = Date.parse('2027-01-06T08:00:00Z');

/**
 * The real server on an in-memory database and file store, with a firm in it, behind switches.
 * Time stands still, for the server and its tablets alike, until `advance`.
 */
export async function startStandIn() {
  const timers = FakeTimers.createClock(START);
  const clock = {
    now: () => timers.now,
    setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs),
    clearTimeout: (timer) => timers.clearTimeout(timer),
  };
  // The API's own Fastify instance, which can sign tokens.
  let api;
  const prepare = (app) =>
    app.addHook('onRequest', async (request) => {
      api = request.server;
    });
  const firm = await startFirm({ clock, prepare });
  const network = createNetwork(firm.transport);
  const switches = new Set();
  const requests = [];

  network.route = (request, forward) => {
    requests.push({ ...request, at: clock.now() });
    const applies = ({ only }) => !only || only.test(`${request.method} ${request.url}`);
    const chosen = [...switches].findLast(applies);
    return chosen ? chosen.fault(request, forward) : forward(request);
  };

  /** Turns a fault on, for the requests whose "METHOD /api/path" matches. Gives its off switch. */
  function switchOn(fault, only) {
    const setting = { fault, only };
    switches.add(setting);
    return () => switches.delete(setting);
  }

  async function restore(backup) {
    await write(firm.db, async (tx) => {
      for (const table of TABLES.toReversed()) await tx.deleteFrom(table).execute();
      for (const [table, rows] of backup) {
        for (const row of rows) await tx.insertInto(table).values(row).execute();
      }
    });
    await startNewEpoch(firm.db);
  }

  return {
    firm,
    clock,
    timers,
    network,
    /** Every request that a tablet made. */
    requests,
    settle: network.settle,

    switchOn,
    unreachable: (only) => switchOn(faults.unreachable, only),
    slow: (delayMs, only) => switchOn(faults.slow(clock, delayMs), only),
    refuse: (status, only, body = { code: 'stand_in', message: `Refused with ${status}` }) =>
      switchOn(faults.answer(clock, status, body), only),

    /** Lets `ms` pass, one timer at a time. */
    async advance(ms) {
      await network.settle();
      let isOver = false;
      // The second timer lets the others that are due at the very end go first.
      timers.setTimeout(() => timers.setTimeout(() => (isOver = true), 0), ms);
      while (!isOver) {
        timers.next();
        await network.settle();
      }
    },

    addDevice: ({ name, ...options } = {}) =>
      createDevice({ adapter: network.adapterFor(name), clock, ...options }),

    /** A new sign-in's reply, without the cost of checking a password. */
    signIn: ({ id }) =>
      write(firm.db, async (tx) => {
        const users = tx.selectFrom('users').selectAll();
        return startSession(api, tx, await users.where('id', '=', id).executeTakeFirst());
      }),

    async backUp() {
      const rowsOf = async (table) => [
        table,
        await firm.db.selectFrom(table).selectAll().execute(),
      ];
      return Promise.all(TABLES.map(rowsOf));
    },

    restore,

    /** Starts over from a backup, at the first moment and with every switch off. */
    async reset(backup) {
      timers.reset();
      switches.clear();
      requests.length = 0;
      await restore(backup);
    },

    close: firm.close,
  };
}
