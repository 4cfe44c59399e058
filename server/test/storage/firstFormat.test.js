import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { removeFolder, scratchFolder } from '../../../e2e/support/server.js';
import { createApp } from '../../app.js';
import { openDatabase } from '../../database/open.js';
import { memoryFiles } from '../../files/memoryFiles.js';
import { PASSWORD, callerFor, idsOf, injecting, ok, pullAll } from '../support/index.js';

test('a database in the first format opens, with its logbook and its held work', async (t) => {
  const folder = await scratchFolder();
  const file = path.join(folder, 'bmf.sqlite');
  new Database(file)
    .exec(await readFile(new URL('firstFormat.sql', import.meta.url), 'utf8'))
    .close();
  const db = await openDatabase({ file });
  t.after(async () => {
    await db.destroy();
    await removeFolder(folder);
  });
  const app = await createApp({ db, files: memoryFiles(), settings: { timeZone: 'UTC' } });
  async function signIn(email) {
    const login = callerFor(injecting(app)).post('/auth/login', { email, password: PASSWORD });
    return callerFor(injecting(app), await ok(login));
  }

  const planner = await signIn('petra@firm.example');
  const held = await ok(planner.get('/held-work'));
  await ok(planner.post('/held-work/accept', { ids: idsOf(held.items) }));

  const { entries } = await pullAll(await signIn('uma@firm.example'));
  assert.deepEqual(
    entries.map(({ label, status, note, createdByName }) => [label, status, note, createdByName]),
    [
      ['K7-001', 'finished', 'Łódź', 'Tom Technician'],
      ['K7-002', 'before_taken', null, 'Tom Technician'],
    ],
  );
});
