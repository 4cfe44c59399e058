import assert from 'node:assert/strict';
import { photoPath } from '@bmf/rules/entryStatus';
import { ok } from '../../../../server/test/support/index.js';
import { pathOf } from '../../../src/services/sync/fileRecords.js';
import { sha256 } from '../../support/device.js';

// The checks read both sides' databases, so they hold also while an app is dead.

async function readServer({ standIn: { firm } }) {
  const all = (table) => firm.db.selectFrom(table).selectAll();
  const parsed = (column) => (rows) => rows.map((row) => ({ ...row, ...JSON.parse(row[column]) }));
  return {
    entries: await all('entries').execute(),
    history: await all('history').orderBy('version').execute().then(parsed('record')),
    held: await all('heldWork').execute().then(parsed('change')),
    photos: await all('photos').execute(),
    files: firm.files,
  };
}

/** Whether a tablet may have yet to learn that the server was restored. */
const mayBeUnaware = ({ ledger, isHealed }) => ledger.restores > 0 && !isHealed;

/** The items that a tablet will send, now or once it has learnt of a restore. */
function keptBy({ seat, userId }, world) {
  const database = seat.device.databaseOf(userId);
  const itemsIn = (sql) =>
    database
      .prepare(sql)
      .pluck()
      .all()
      .map((item) => JSON.parse(item));
  return [
    ...itemsIn('select item from queue'),
    ...(mayBeUnaware(world) ? itemsIn('select item from sent_work') : []),
  ];
}

/** Whether a queue item, a held change or a line of history carries this saved work. */
const CARRIES = {
  note: ({ fields, lost }, note) => [fields?.note, fields?.note?.to, lost?.note].includes(note),
  photo: ({ kind, photo }, id) => kind === 'photo' && photo.id === id,
  marks: ({ kind, marks, lost, photo }, colour) =>
    kind === 'marks' && (marks ?? lost?.marks ?? photo.marks)[0]?.colour === colour,
};

async function checkSavedWork(world, server, work) {
  const name = `${work.kind} "${work.value}" of entry ${work.entryId}`;
  const carries = (record) => CARRIES[work.kind](record, work.value);
  const lines = server.history.filter(carries);
  const held = server.held.filter(carries);
  const stillHeld = held.filter(({ state }) => state === 'held');
  const own = (records) => records.filter((record) => !record.resent && !record.resentByName);
  const isOnce = own([...lines, ...stillHeld]).length <= 1 && own(held).length <= 1;
  assert.ok(isOnce, `Duplicated: ${name}`);
  const authors = [
    ...own([...lines, ...held]).map(({ by, senderId = by }) => senderId),
    ...(work.kind === 'photo' ? [...lines, ...held].map(({ photo }) => photo.addedBy) : []),
  ];
  for (const author of authors) assert.equal(author, work.userId, `Under another's name: ${name}`);

  if (lines.length + stillHeld.length > 0) {
    if (work.kind !== 'photo') return;
    const { fileKey } = server.photos.find(({ id }) => id === work.value);
    assert.equal(sha256(await server.files.read(fileKey)), work.sha256, `Damaged: ${name}`);
  } else if (keptBy(work, world).some(carries)) {
    if (work.kind !== 'photo') return;
    const path = `documents/files-${work.userId}/${pathOf(photoPath(work.value))}`;
    const bytes = work.seat.device.disk.files.get(path) ?? '';
    assert.equal(sha256(bytes), work.sha256, `File lost: ${name}`);
  } else if (!world.isForfeit(work.entryId)) {
    const isItsDelete = (made) => ['seat', 'userId', 'entryId'].every((k) => made[k] === work[k]);
    const deletes = world.ledger.deletes.filter(isItsDelete);
    assert.ok(deletes.length > refusedDeletes(deletes[0]), `Lost: ${name}`);
  }
}

function refusedDeletes(made) {
  if (!made) return 0;
  return made.seat.device
    .databaseOf(made.userId)
    .prepare("select count(*) from notices where notice ->> 'kind' = ? and notice ->> 'label' = ?")
    .pluck()
    .get('delete_refused', made.label);
}

function checkNoneRevived({ entries, history }) {
  for (const entry of entries) {
    let isDeleted = false;
    for (const { kind } of history.filter((line) => line.entryId === entry.id)) {
      assert.ok(!isDeleted || kind === 'restored', `Revived: entry ${entry.id}`);
      isDeleted = kind === 'deleted';
    }
    assert.equal(Boolean(entry.deletedAt), isDeleted, `Revived: entry ${entry.id}`);
  }
}

const shows = (entry, value) =>
  [entry?.note, entry?.beforePhoto?.id, entry?.afterPhoto?.id].includes(value);

/** A screen never goes back to what its own user replaced, unless the office holds their work. */
async function checkScreens(world, { held }) {
  for (const { seat, userId, entryId, value } of world.ledger.outdone) {
    if (!seat?.device.isRunning() || seat.user.id !== userId) continue;
    if (world.isForfeit(entryId) || held.some((change) => change.entryId === entryId)) continue;
    const entry = await world.unlessKilled(() => seat.tablet.entries.get(entryId));
    assert.ok(!shows(entry, value), `Tablet ${seat.index} shows "${value}" again`);
  }
}

/** Saved work is waiting, in the logbook, in a history or held: once, whole, and under its name. */
export async function checkPromise(world) {
  const server = await readServer(world);
  assert.deepEqual(world.air.faults, []);
  for (const { device } of world.seats) assert.deepEqual(device.errors, []);
  for (const work of world.ledger.saved) await checkSavedWork(world, server, work);
  checkNoneRevived(server);
  if (!mayBeUnaware(world)) await checkScreens(world, server);
}

/** Once all has arrived, whatever somebody saw and replaced, removed or deleted stays so. */
export async function checkOutcome(world) {
  const { entries, history, held } = await readServer(world);
  const stored = (id) => entries.find((entry) => entry.id === id);
  for (const { entryId, value } of world.ledger.outdone) {
    const entry = stored(entryId);
    if (!entry || entry.deletedAt) continue;
    const isDeleted = world.ledger.deletes.some((made) => made.entryId === entryId);
    assert.ok(isDeleted || !shows(JSON.parse(entry.record), value), `Revived: "${value}"`);
  }
  for (const made of world.ledger.deletes) {
    const isDelete = ({ entryId, kind }) => entryId === made.entryId && /^delete/.test(kind);
    const arrived = [...history, ...held].some(isDelete) || refusedDeletes(made) > 0;
    assert.ok(arrived || !stored(made.entryId), `Revived: entry ${made.entryId}`);
  }
  const labels = entries.map((entry) => entry.label).filter(Boolean);
  assert.ok(!labels.some((label) => label.includes('/')), `Duplicated label among ${labels}`);
}

/** When its queue is empty, a tablet agrees with the server. */
export async function checkAgreement({ planner }, { tablet, user, index }) {
  assert.deepEqual(await tablet.queue.list(), [], `Tablet ${index} still has work waiting`);
  const params = { updatedSince: '' };
  const office = await ok(planner.get('/projects', params));
  const assigned = office.items.filter((project) => project.technicianId === user.id);
  const summary = ({ id, status, entryCount, finishedCount }) =>
    [id, status, entryCount, finishedCount].join();
  const disagrees = `Tablet ${index} disagrees with the server`;
  const shown = await tablet.projects.list();
  assert.deepEqual(shown.map(summary).sort(), assigned.map(summary).sort(), disagrees);

  const byId = (a, b) => a.id.localeCompare(b.id);
  for (const project of office.items) {
    const { items } = await tablet.entries.list(project.id);
    const expected = office.entries
      .filter((entry) => entry.projectId === project.id && assigned.includes(project))
      .map((entry) => ({ ...entry, syncState: 'synced', acknowledged: true, failure: null }));
    assert.deepEqual(items.sort(byId), expected.sort(byId), disagrees);
  }
}
