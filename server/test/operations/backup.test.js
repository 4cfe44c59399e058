import assert from 'node:assert/strict';
import { appendFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { backUp } from '../../backup/backUp.js';
import { TABLES } from '../../database/open.js';
import { readSettings } from '../../settings.js';
import { backupPaths, usingDatabase, usingStore } from '../../store.js';
import { sha256Of } from '../support/index.js';
import { apiClient, runBmf, workshop } from './support.js';

const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();

/** Every row, in one order, but for the counters that a restore moves on. */
async function recordsOf(db) {
  const records = {};
  for (const table of TABLES.filter((name) => name !== 'counters')) {
    records[table] = (await rowsOf(db, table)).map((row) => JSON.stringify(row)).sort();
  }
  return records;
}

const inStore = (env, work) => usingStore(readSettings(env), work);

async function succeeds(args, env) {
  const { exitCode, output } = await runBmf(args, env);
  assert.equal(exitCode, 0, output);
}

async function fails(args, env, message) {
  const { exitCode, output } = await runBmf(args, env);
  assert.equal(exitCode, 1, output);
  assert.match(output, message);
}

/** A firm with one finished entry, backed up. */
async function backedUpFirm(t) {
  const shop = await workshop(t);
  const started = await shop.startFirm();
  await started.firm.addEntry(started.site, { status: 'finished' });
  const backup = shop.folder('backup');
  await succeeds(['backup', backup], started.env);
  const [{ fileKey }] = await inStore(started.env, ({ db }) => rowsOf(db, 'photos'));
  return { ...shop, ...started, backup, photoFile: path.join('files', fileKey) };
}

test('a backup taken under load restores to identical records and files', async (t) => {
  const { folder, store, start, startFirm } = await workshop(t);
  const { env, firm, site } = await startFirm();
  const finish = () => firm.addEntry(site, { status: 'finished', note: 'Łódź, 防火 \'"\\' });
  const earlier = await Promise.all(Array.from({ length: 10 }, finish));
  await firm.addDocument(site.building);
  await firm.addMaintenanceItem(site.building);
  // More rows than one batch holds.
  for (let round = 0; round < 11; round += 1) {
    await Promise.all(Array.from({ length: 50 }, () => firm.addEntry(site, { x: 1 / 3 })));
  }

  let isBackingUp = true;
  let writtenMeanwhile = 0;
  const writers = Array.from({ length: 4 }, async () => {
    for (; isBackingUp; writtenMeanwhile += 1) await finish();
  });
  await succeeds(['backup', folder('backup')], env).finally(() => (isBackingUp = false));
  await Promise.all(writers);
  assert.ok(writtenMeanwhile > 0);

  const target = await store('restored');
  await succeeds(['restore', folder('backup')], target);
  const file = backupPaths(folder('backup')).databaseFile;
  const backedUp = await usingDatabase({ file }, recordsOf);
  await inStore(target, async ({ db, files }) => {
    assert.deepEqual(await recordsOf(db), backedUp);
    for (const { key, sha256 } of await rowsOf(db, 'files')) {
      assert.equal(sha256Of(await files.read(key)), sha256);
    }
  });

  const restored = apiClient((await start(target)).url, firm.planner.accessToken);
  for (const { id } of earlier) {
    for (const route of [`/entries/${id}`, `/entries/${id}/history`]) {
      assert.deepEqual(await restored.get(route), await firm.planner.api.get(route));
    }
  }
  // One instant: the project's counts agree with its entries, and each entry has its photos.
  const { items } = await restored.get(`/projects/${site.project.id}/entries?limit=1000`);
  const { entryCount, finishedCount } = await restored.get(`/projects/${site.project.id}`);
  assert.equal(entryCount, items.length);
  assert.equal(finishedCount, items.filter(({ status }) => status === 'finished').length);
  for (const url of items.flatMap((e) => [e.beforePhotoUrl, e.afterPhotoUrl]).filter(Boolean)) {
    assert.deepEqual(await restored.get(url), await firm.planner.api.get(url));
  }
});

test("a firm moves from the embedded database, and tablets' cursors are reset", async (t) => {
  const { folder, store, start, startFirm } = await workshop(t);
  const { env, firm, site } = await startFirm({ env: { DATA_DIR: folder('embedded') } });
  const entry = await firm.addEntry(site, { status: 'finished' });
  const { cursor } = await site.technician.api.get('/projects?updatedSince=');
  await succeeds(['backup', folder('backup')], env);
  const target = await store('moved');
  await succeeds(['restore', folder('backup')], target);
  const records = ({ db }) => recordsOf(db);
  assert.deepEqual(await inStore(target, records), await inStore(env, records));

  const tablet = apiClient((await start(target)).url, site.technician.accessToken);
  const stale = await tablet.send('GET', `/projects?updatedSince=${encodeURIComponent(cursor)}`);
  assert.deepEqual([stale.status, (await stale.json()).code], [409, 'cursor_reset']);
  const { entries } = await tablet.get('/projects?updatedSince=');
  assert.deepEqual(
    entries.map(({ id }) => id),
    [entry.id],
  );
});

test('a document deleted during the copy leaves the backup whole', async (t) => {
  const { folder, store, startFirm } = await workshop(t);
  const { env, firm, site } = await startFirm();
  const { id } = await firm.addDocument(site.building);
  let deleted;
  const { faults } = await inStore(env, ({ db, files }) => {
    async function open(key) {
      await (deleted ??= firm.planner.api.delete(`/documents/${id}`));
      return files.open(key);
    }
    return backUp({ db, files: { open } }, folder('backup'));
  });
  assert.deepEqual(faults, []);
  await succeeds(['restore', folder('backup')], await store('restored'));
});

test('a damaged file stops a restore, unless the damage is accepted', async (t) => {
  const { store, backup, photoFile } = await backedUpFirm(t);
  await appendFile(path.join(backup, photoFile), 'x');
  const target = await store('restored');
  const entries = () => inStore(target, ({ db }) => rowsOf(db, 'entries'));
  await fails(
    ['restore', backup],
    target,
    new RegExp(`${path.basename(photoFile)} does not match`),
  );
  assert.equal((await entries()).length, 0);
  await succeeds(['restore', backup, '--accept-damage'], target);
  assert.equal((await entries()).length, 1);
});

test('a damaged database and an unfinished backup are refused', async (t) => {
  const { store, backup } = await backedUpFirm(t);
  const target = await store('restored');
  const { databaseFile } = backupPaths(backup);
  await writeFile(databaseFile, (await readFile(databaseFile)).subarray(0, -4096));
  await fails(['restore', backup], target, /database does not match its hash/);
  await rm(path.join(backup, 'backup.json'));
  await fails(['restore', backup], target, /not a finished backup/);
});

test('a file lost on the server is named, and the rest is still backed up', async (t) => {
  const { env, folder, store, photoFile } = await backedUpFirm(t);
  await rm(path.join(env.DATA_DIR, photoFile));
  await fails(
    ['backup', folder('next')],
    env,
    new RegExp(`${path.basename(photoFile)} is missing`),
  );
  await succeeds(['restore', folder('next'), '--accept-damage'], await store('restored'));
});

test('neither command overwrites anything, and a wrong DATA_DIR is no empty backup', async (t) => {
  const { env, root, folder, backup } = await backedUpFirm(t);
  await fails(['backup', backup], env, /is not empty/);
  await fails(['restore', backup], env, /overwrites nothing/);
  await fails(['backup', folder('next')], { DATA_DIR: folder('typo') }, /No firm has been set up/);
  assert.deepEqual((await readdir(root)).sort(), ['backup', 'data']);
});
