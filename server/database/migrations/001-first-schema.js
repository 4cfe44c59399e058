import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

// Ids are lower-case UUIDs, times are ISO 8601 text in UTC, and a JSON value is its text.
// A column is `name: type` or `name: [type, …traits]`, and is required unless `optional`.

const optional = (column) => column;
const primary = (column) => column.primaryKey();
const unique = (column) => column.unique();
const initially = (value) => (column) => column.defaultTo(value);
const refersTo = (table) => (column) => column.references(`${table}.id`);
const partOf = (table) => (column) => refersTo(table)(column).onDelete('cascade');

const id = ['text', primary];
const maybe = (type, ...traits) => [type, optional, ...traits];
const count = ['integer', initially(0)];
const off = ['boolean', initially(false)];

const COLUMNS = {
  // One row, which every writer locks.
  counters: {
    id: ['integer', primary],
    epoch: 'text',
    seq: 'bigint',
    tokenSecret: 'text',
    labelCodeCount: count,
    serverLabelCode: maybe('text'),
    serverLabelCount: count,
  },
  // Every stored original. Those with a building go when it does.
  files: { key: ['text', primary], sha256: 'text', bytes: 'bigint', buildingId: maybe('text') },
  organisations: { id, name: 'text', contactLabel: maybe('text'), createdAt: 'text' },
  users: {
    id,
    email: ['text', unique],
    name: 'text',
    role: 'text',
    isAdmin: off,
    organisationId: maybe('text', refersTo('organisations')),
    active: ['boolean', initially(true)],
    passwordHash: maybe('text'),
    inviteHash: maybe('text', unique),
    inviteExpiresAt: maybe('text'),
    createdAt: 'text',
  },
  sessions: {
    id,
    userId: ['text', refersTo('users')],
    secretHash: ['text', unique],
    generation: count,
    labelCode: 'text',
    refreshedAt: 'text',
  },
  buildings: {
    id,
    organisationId: ['text', refersTo('organisations')],
    name: 'text',
    street: 'text',
    postcode: 'text',
    city: 'text',
    createdAt: 'text',
  },
  floorPlans: {
    id,
    buildingId: ['text', partOf('buildings')],
    floorLabel: 'text',
    position: count,
    revision: ['integer', initially(1)],
    hidden: off,
  },
  planRevisions: {
    floorPlanId: ['text', partOf('floorPlans')],
    revision: 'integer',
    widthPx: 'integer',
    heightPx: 'integer',
    pageCount: ['integer', initially(1)],
    originalKey: maybe('text'),
    imageKey: 'text',
    imageType: maybe('text'),
    imageSha256: 'text',
    imageBytes: 'integer',
    detail: maybe('text'),
    uploadedBy: ['text', refersTo('users')],
    uploadedAt: 'text',
    appliedAt: maybe('text'),
  },
  documents: {
    id,
    buildingId: ['text', partOf('buildings')],
    title: 'text',
    category: 'text',
    fileKey: 'text',
    fileName: maybe('text'),
    mimeType: 'text',
    bytes: 'bigint',
    uploadedBy: ['text', refersTo('users')],
    uploadedAt: 'text',
  },
  maintenanceItems: {
    id,
    buildingId: ['text', partOf('buildings')],
    name: 'text',
    intervalMonths: 'integer',
    lastDoneDate: maybe('text'),
    nextDue: maybe('text'),
    notes: maybe('text'),
    flagged: off,
    flagComment: maybe('text'),
    flaggedBy: maybe('text', refersTo('users')),
    flaggedAt: maybe('text'),
    createdAt: 'text',
  },
  projects: {
    id,
    buildingId: ['text', refersTo('buildings')],
    title: 'text',
    technicianId: maybe('text', refersTo('users')),
    plannedDate: maybe('text'),
    status: 'text',
    assignedAt: maybe('text'),
    completedAt: maybe('text'),
    reopenedAt: maybe('text'),
    // Kept up by each entry write, so that no list has to count entries.
    entryCount: count,
    finishedCount: count,
    latestEntryId: maybe('text'),
    activityAt: maybe('text'),
    seq: 'bigint',
    createdAt: 'text',
    updatedAt: 'text',
    instructions: maybe('text'),
  },
  assignments: {
    projectId: ['text', refersTo('projects')],
    seq: 'bigint',
    technicianId: maybe('text', refersTo('users')),
    assignedBy: ['text', refersTo('users')],
    assignedAt: 'text',
  },
  // `record` is the entry as the API gives it; the other columns find and sort it. The tombstone
  // of an entry that never arrived has no record.
  entries: {
    id,
    projectId: ['text', refersTo('projects')],
    buildingId: 'text',
    technicianId: maybe('text'),
    seq: 'bigint',
    deletedAt: maybe('text'),
    createdAt: 'text',
    label: maybe('text', unique),
    status: maybe('text'),
    floorPlanId: maybe('text', refersTo('floorPlans')),
    x: maybe('double precision'),
    y: maybe('double precision'),
    planRevision: maybe('integer'),
    pinNeedsCheck: maybe('boolean'),
    beforePhotoId: maybe('text'),
    afterPhotoId: maybe('text'),
    version: 'bigint',
    stamps: 'text',
    record: maybe('text'),
  },
  history: { entryId: ['text', refersTo('entries')], version: 'bigint', record: 'text' },
  // A held photo may come before its entry does.
  photos: {
    id,
    entryId: 'text',
    slot: 'text',
    held: off,
    fileKey: 'text',
    receivedSha256: 'text',
    marksStamp: maybe('text'),
    record: 'text',
  },
  // The changes already answered. The subject is an entry or a project.
  receipts: { subjectId: 'text', changeId: 'text', held: 'boolean' },
  heldWork: {
    id,
    seq: 'bigint',
    projectId: ['text', refersTo('projects')],
    entryId: 'text',
    senderId: ['text', refersTo('users')],
    reason: 'text',
    receivedAt: 'text',
    state: 'text',
    settledBy: maybe('text', refersTo('users')),
    settledAt: maybe('text'),
    discardReason: maybe('text'),
    change: 'text',
  },
  tabletReports: {
    technicianId: ['text', primary, refersTo('users')],
    reportedAt: 'text',
    waiting: 'integer',
    projects: 'text',
  },
  waitingPhotos: { entryId: 'text', slot: 'text', technicianId: ['text', refersTo('users')] },
};

const COMPOUND_KEYS = {
  planRevisions: ['floorPlanId', 'revision'],
  assignments: ['projectId', 'seq'],
  history: ['entryId', 'version'],
  receipts: ['subjectId', 'changeId'],
  waitingPhotos: ['entryId', 'slot', 'technicianId'],
};

// The logbook's filters are in its indexes, so that a rare match does not read every entry.
const LOGBOOK_ORDER = ['createdAt', 'id', 'deletedAt', 'status', 'floorPlanId', 'label'];

const INDEXES = [
  ['sessions', ['userId']],
  ['buildings', ['organisationId']],
  ['floorPlans', ['buildingId']],
  ['documents', ['buildingId', 'uploadedAt']],
  ['maintenanceItems', ['buildingId']],
  ['projects', ['technicianId', 'status']],
  ['projects', ['buildingId', 'activityAt']],
  ['entries', ['seq']],
  ['entries', ['technicianId', 'seq']],
  ['entries', ['projectId', ...LOGBOOK_ORDER]],
  ['entries', ['buildingId', ...LOGBOOK_ORDER]],
  ['entries', ['floorPlanId']],
  ['heldWork', ['entryId']],
  ['heldWork', ['state', 'seq']],
  ['waitingPhotos', ['technicianId']],
];

export const TABLES = Object.keys(COLUMNS);

async function createTable(db, name) {
  let table = db.schema.createTable(name);
  for (const [column, definition] of Object.entries(COLUMNS[name])) {
    const [type, ...traits] = [definition].flat();
    table = table.addColumn(column, type, (plain) =>
      traits.reduce(
        (built, trait) => trait(built),
        traits.includes(optional) ? plain : plain.notNull(),
      ),
    );
  }
  if (COMPOUND_KEYS[name]) table = table.addPrimaryKeyConstraint(`${name}Key`, COMPOUND_KEYS[name]);
  await table.execute();
}

export async function up(db) {
  for (const name of TABLES) await createTable(db, name);
  for (const [table, columns] of INDEXES) {
    await db.schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns).execute();
  }
  await db.schema
    .createIndex('files_buildingId')
    .on('files')
    .column('buildingId')
    .where(sql.ref('buildingId'), 'is not', null)
    .execute();
  await db
    .insertInto('counters')
    .values({
      id: 1,
      epoch: randomBytes(8).toString('hex'),
      seq: 0,
      tokenSecret: randomBytes(32).toString('base64url'),
    })
    .execute();
}
