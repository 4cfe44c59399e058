import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { SLOTS } from '#rules/vocabulary';
import { removeFolder, scratchFolder, startServer } from '../../../e2e/support/server.js';
import {
  SETUP_TOKEN,
  callerFor,
  fetching,
  freshDatabase,
  jpeg,
  ok,
  pullAll,
  staffFirm,
  sha256Of,
} from '../support/index.js';

const KILLS = 50;
const WRITERS = 4;

const enlarged = async () =>
  sharp(await jpeg())
    .resize(2000, 1500)
    .jpeg({ quality: 100 })
    .toBuffer();
const pictures = await Promise.all(Array.from({ length: 7 }, enlarged));

/** A firm's data, and real `bmf serve` processes on it. */
async function startInstallation(t) {
  const dataDir = await scratchFolder();
  const { location, drop } = await freshDatabase();
  const env = { SETUP_TOKEN, DATA_DIR: dataDir, DATABASE_URL: location.url };
  const servers = [];
  t.after(async () => {
    for (const server of servers) await server.stop('SIGKILL');
    await drop();
    await removeFolder(dataDir);
  });
  async function start() {
    servers.push(await startServer({ env }));
    return servers.at(-1);
  }
  const first = await start();
  const firm = await staffFirm(fetching(first.url));
  const on = (server) => callerFor(fetching(server.url), firm.technician.login);
  return { first, start, on, firm, site: await firm.addSite() };
}

/** Logs seals as a tablet does: each write is sent again until it is acknowledged. */
function tabletOn({ firm, site }, acknowledged) {
  const queue = [];
  function queueSeal() {
    const entry = { id: randomUUID() };
    const fields = firm.newEntry(site, { changeId: randomUUID() });
    queue.push({ entry, send: (by) => by.put(`/entries/${entry.id}`, fields) });
    for (const slot of SLOTS) {
      const bytes = pictures[(acknowledged.length + queue.length) % pictures.length];
      const photo = { photoId: randomUUID(), bytes };
      queue.push({ entry, slot, ...photo, send: (by) => firm.sendPhoto(entry, slot, photo, by) });
    }
  }
  /** Sends until the server is gone or `isDone()`. */
  return async function sendTo(caller, isDone = () => false) {
    while (!isDone()) {
      if (queue.length === 0) queueSeal();
      const reply = await queue[0].send(caller).catch(connectionLost);
      if (!reply) return;
      await ok(reply);
      acknowledged.push(queue.shift());
    }
  };
}

function connectionLost(error) {
  if (!(error instanceof TypeError && error.cause)) throw error;
  return null;
}

async function until(condition) {
  // Unreferenced, so that a test that has failed meanwhile can end.
  while (!condition()) await pause(1, null, { ref: false });
}

async function assertAllKept(caller, acknowledged) {
  const { entries, items } = await pullAll(caller);
  const stored = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { entry, slot, photoId, bytes } of acknowledged) {
    assert.ok(stored.has(entry.id));
    if (!slot) continue;
    const { id, sha256 } = stored.get(entry.id)[`${slot}Photo`];
    assert.deepEqual([id, sha256], [photoId, sha256Of(bytes)]);
  }
  // Also what was committed but never answered must be whole.
  for (const photo of entries.flatMap((each) => [each.beforePhoto, each.afterPhoto])) {
    if (photo)
      assert.equal(sha256Of((await caller.get(`/photos/${photo.id}`)).bytes), photo.sha256);
  }
  const finished = entries.filter(({ status }) => status === 'finished');
  assert.deepEqual(
    [items.at(-1).entryCount, items.at(-1).finishedCount],
    [entries.length, finished.length],
  );
  assert.equal(new Set(entries.map(({ label }) => label)).size, entries.length);
}

test(`killed ${KILLS} times in mid-upload, the server keeps all that it acknowledged`, async (t) => {
  const installation = await startInstallation(t);
  const acknowledged = [];
  const tablets = Array.from({ length: WRITERS }, () => tabletOn(installation, acknowledged));

  let server = installation.first;
  for (let kill = 0; kill < KILLS; kill += 1) {
    const sending = Promise.all(tablets.map((sendTo) => sendTo(installation.on(server))));
    const target = acknowledged.length + 3 + ((kill * 7) % 11);
    await Promise.race([sending, until(() => acknowledged.length >= target)]);
    await server.stop('SIGKILL');
    await sending;
    server = await installation.start();
  }

  assert.ok(acknowledged.length >= 3 * KILLS);
  await assertAllKept(installation.on(server), acknowledged);
});

test('with two servers on one database, a puller misses nothing and a kill loses nothing', async (t) => {
  const installation = await startInstallation(t);
  const { first, on } = installation;
  const second = await installation.start();
  const acknowledged = [];
  const isDone = () => acknowledged.length >= 300;

  const writing = Promise.all(
    Array.from({ length: 2 * WRITERS }, async (_, index) => {
      const sendTo = tabletOn(installation, acknowledged);
      await sendTo(on(index % 2 ? first : second), isDone);
      await sendTo(on(second), isDone);
    }),
  );
  const pulled = new Map();
  let cursor = '';
  async function pull() {
    const page = await pullAll(on(second), cursor, 5);
    for (const entry of page.entries) pulled.set(entry.id, entry);
    cursor = page.cursor;
  }
  async function keepPulling() {
    while (!isDone()) {
      // Every write that was acknowledged before a pull began must be there after it.
      const owed = [...acknowledged];
      await pull();
      for (const { entry, slot } of owed)
        assert.ok(pulled.get(entry.id)?.[slot ? `${slot}Photo` : 'id']);
    }
  }
  const killing = until(() => acknowledged.length >= 200).then(() => first.stop('SIGKILL'));
  await Promise.all([writing, keepPulling(), killing]);

  await pull();
  const { entries } = await pullAll(on(second));
  assert.deepEqual(pulled, new Map(entries.map((entry) => [entry.id, entry])));
  await assertAllKept(on(second), acknowledged);
});
