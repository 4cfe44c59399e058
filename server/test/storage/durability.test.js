import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { fstatSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { openDatabase } from '../../database/open.js';
import { write } from '../../database/write.js';
import { diskFiles, DURABLE_STEPS } from '../../files/diskFiles.js';
import { updateProject } from '../../projects/transitions.js';
import {
  answered,
  freshDatabase,
  ok,
  pullAll,
  sharedFirm,
  usesPostgres,
} from '../support/index.js';

const folder = await fs.mkdtemp(path.join(tmpdir(), 'bmf-test-'));
const filesDir = path.join(folder, 'files');

let afterStep = async () => {};

async function nameOfFolder(descriptor) {
  const { ino } = fstatSync(descriptor);
  const inside = await fs.readdir(folder, { recursive: true });
  const isIt = (each) => statSync(path.join(folder, each), { throwIfNoEntry: false })?.ino === ino;
  return path.basename(inside.find(isIt) ?? folder);
}

/** The real steps that make a file durable, which tell `afterStep` when each is done. */
const watchedSteps = {
  async rename(from, to) {
    await DURABLE_STEPS.rename(from, to);
    await afterStep('renamed');
  },
  async fsync(descriptor) {
    await DURABLE_STEPS.fsync(descriptor);
    const isFile = fstatSync(descriptor).isFile();
    await afterStep(isFile ? 'file synced' : `synced ${await nameOfFolder(descriptor)}`);
  },
};

const firm = await sharedFirm({ files: diskFiles(filesDir, watchedSteps) });
after(() => fs.rm(folder, { recursive: true }));
const site = await firm.newSite();
const today = () => firm.stamp().slice(0, 10);

async function storedFiles() {
  const found = await fs.readdir(filesDir, { recursive: true, withFileTypes: true });
  return found
    .filter((each) => each.isFile())
    .map((each) => each.name)
    .sort();
}

test('file synced, renamed, its folder synced, committed, and only then answered', async () => {
  const entry = await firm.addEntry(site);
  const steps = [];
  const note = async (step) => steps.push([step, (await firm.storedEntry(entry)).status]);
  afterStep = note;
  await ok(firm.sendPhoto(entry, 'before'));
  await note('answered');

  assert.deepEqual(steps, [
    // The two new folders, each in its parent.
    ['synced files', 'open'],
    ['synced photos', 'open'],
    ['file synced', 'open'],
    ['renamed', 'open'],
    [`synced ${today()}`, 'open'],
    ['answered', 'before_taken'],
  ]);
});

test('a folder sync that began before a rename never stands in for it', async () => {
  const steps = [];
  let second;
  afterStep = async (step) => {
    steps.push(step);
    if (step !== 'synced shared' || second) return;
    second = firm.files.put('shared/b', Buffer.from('b'));
    while (steps.filter((each) => each === 'renamed').length < 2) await fs.stat(folder);
  };
  await firm.files.put('shared/a', Buffer.from('a'));
  await second;
  assert.deepEqual(steps.slice(-2), ['renamed', 'synced shared']);
});

test('a full disk gives an error, no acknowledgement and no part of a file', async () => {
  const entry = await firm.addEntry(site);
  const photoId = randomUUID();
  const before = await storedFiles();
  afterStep = async (step) => {
    if (step === 'file synced') throw Object.assign(new Error('No space'), { code: 'ENOSPC' });
  };
  await answered(firm.sendPhoto(entry, 'before', { photoId }), 507, 'disk_full');
  assert.equal((await firm.storedEntry(entry)).status, 'open');
  assert.deepEqual(await storedFiles(), before);

  afterStep = async () => {};
  assert.equal(
    (await ok(firm.sendPhoto(entry, 'before', { photoId }))).entry.status,
    'before_taken',
  );
});

test('a key cannot reach outside the file store', async () => {
  await assert.rejects(firm.files.put('../outside', Buffer.from('x')), /outside the file store/);
});

test('a database in a newer format is refused', async (t) => {
  const { location, drop } = await freshDatabase(path.join(folder, 'newer.sqlite'));
  t.after(drop);
  const db = await openDatabase(location);
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: '2999' })
    .execute();
  await db.destroy();
  await assert.rejects(openDatabase(location), /newer version/);
});

test('a reopened SQLite database still syncs each commit', async () => {
  const location = { file: path.join(folder, 'reopened.sqlite') };
  await (await openDatabase(location)).destroy();
  const db = await openDatabase(location);
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: FULL }]);
  await db.destroy();
});

if (!usesPostgres) {
  test('a full SQLite database acknowledges only what it has kept', async () => {
    const own = await firm.newSite();
    const setLimit = (pages) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(firm.db);
    const send = (id) =>
      firm.technician.put(`/entries/${id}`, firm.newEntry(own, { note: 'n'.repeat(1000) }));
    const ids = Array.from({ length: 40 }, () => randomUUID());
    // SQLite raises a limit that is too low to the present size.
    await setLimit(1);
    const replies = await Promise.all(ids.map(send));
    await setLimit(1_000_000);

    assert.ok(replies.some(({ body }) => body.code === 'disk_full'));
    for (const [index, { status }] of replies.entries()) {
      await answered(firm.planner.get(`/entries/${ids[index]}`), status === 200 ? 200 : 404);
    }
    await Promise.all(ids.map((id) => ok(send(id))));
    assert.equal((await firm.storedProject(own)).entryCount, 40);
  });
}

if (usesPostgres) {
  test('a writer on a second server cannot commit ahead of a slower one', async (t) => {
    const otherServer = await openDatabase(firm.location);
    t.after(() => otherServer.destroy());
    const slow = await firm.newSite();
    let quick;

    const { cursor } = await write(otherServer, async (tx) => {
      await updateProject(tx, slow.project, { title: 'Slow' }, firm.stamp());
      quick = firm.addEntry(site);
      assert.equal(await Promise.race([quick, pause(300, 'waiting')]), 'waiting');
      return pullAll(firm.technician);
    });
    const entry = await quick;

    const { items, entries } = await pullAll(firm.technician, cursor);
    assert.ok(items.some(({ title }) => title === 'Slow'));
    assert.deepEqual(entries, [entry]);
  });
}
