import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { createConnection } from '../../src/services/database/connection.js';
import { migrate } from '../../src/services/database/migrations.js';
import { pathOf } from '../../src/services/sync/fileRecords.js';
import { createDevice, sha256 } from '../support/device.js';
import { createNetwork, faults } from '../support/network.js';
import { asExpoDatabase } from '../support/nodeSqlite.js';
import { assertHas } from './site.js';

// A browser's database as the first release left it, with work waiting. Never make it again.
const FORMAT_1 = readFileSync(new URL('fixtures/tablet-format-1.db', import.meta.url));
const NEVER_EXPIRES = `.${btoa(JSON.stringify({ exp: 9e9 }))}.`;
const LOGIN = { user: { id: 'tom', name: 'Tom' }, accessToken: NEVER_EXPIRES, labelCode: 'K7' };

function deviceWithFixture() {
  const network = createNetwork();
  const device = createDevice({ files: 'blobs', adapter: network.adapterFor() });
  return { network, device, database: device.databaseOf(LOGIN.user.id, FORMAT_1) };
}

test('the first release’s database opens, and its queue goes up', async () => {
  const { network, device } = deviceWithFixture();
  const tablet = await device.open(LOGIN);
  const [project] = await tablet.projects.list();
  assertHas(project, { title: 'Riser seals', entryCount: 2, finishedCount: 1, waiting: 3 });
  assert.equal((await tablet.drafts.get('draft')).note, 'Typed');
  const { items } = await tablet.entries.list(project.id);

  const sent = [];
  network.route = async ({ url, payload, headers }) => {
    const answer = (body) => faults.answer(Date, 200, body)();
    if (url === '/api/health') return answer({});
    if (url.includes('/photos/')) {
      const form = await new Response(payload, { headers }).formData();
      sent.push(sha256(Buffer.from(await form.get('file').arrayBuffer())));
      return answer({ photoId: form.get('photoId'), sha256: sent.at(-1) });
    }
    const { changes } = JSON.parse(payload);
    sent.push(...changes.map((change) => change.fields.note));
    return answer({
      results: changes.map(({ changeId }) => ({ changeId, status: 200, body: {} })),
    });
  };
  assertHas(await tablet.handIn(), { sent: 3, left: 0 });
  const { beforePhoto, afterPhoto } = items[0];
  assert.deepEqual(sent, ['Edited offline', 'Łódź riser', beforePhoto.sha256, afterPhoto.sha256]);
});

test('the first release’s files show beside new ones, and give their room back when they go', async () => {
  const { device, database } = deviceWithFixture();
  const tablet = await device.open(LOGIN);
  const [project] = await tablet.projects.list();
  const [{ afterPhoto, afterPhotoUrl }] = (await tablet.entries.list(project.id)).items;
  const { uri } = await tablet.files.open(afterPhotoUrl);
  assert.equal(sha256(await device.bytesAt(uri)), afterPhoto.sha256);

  await device.fileStore.write('new', Uint8Array.of(1));
  database.prepare("insert into format_one_files values ('large', zeroblob(5e6))").run();
  const paths = [pathOf(afterPhotoUrl), 'new', 'large'];
  assert.deepEqual(await device.fileStore.missing(paths), []);
  await device.fileStore.remove(['large']);
  assert.deepEqual(await device.fileStore.missing(paths), ['large']);
  assert.ok(database.serialize().length < 1e6);
});

test('a newer format is refused and left as it is', async () => {
  const { device, database } = deviceWithFixture();
  database.pragma('user_version = 99');
  const before = database.serialize();
  await assert.rejects(device.open(LOGIN), { name: 'NewerFormatError', message: /Update the app/ });
  assert.ok(database.serialize().equals(before));
});

test('an upgrade that fails changes nothing, and a later one runs only the new steps', async () => {
  const database = new Database(FORMAT_1);
  const connection = createConnection(asExpoDatabase(database));
  const addTable = 'create table added (id)';
  await assert.rejects(migrate(connection, ['done', `${addTable}; delete from queue; nonsense`]));
  await migrate(connection, ['done', addTable]);
  assert.equal(database.pragma('user_version', { simple: true }), 2);
  assert.equal(database.prepare('select count(*) from queue').pluck().get(), 4);
});
