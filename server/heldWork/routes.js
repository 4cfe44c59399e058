import { object } from 'yup';
import { reasonSchema } from '#rules/entrySchemas';
import { uuid } from '#rules/fields';
import { PLANNERS } from '../auth/access.js';
import { columnsOf } from '../database/prepared.js';
import { whereGiven } from '../database/search.js';
import { write } from '../database/write.js';
import { idList, valid } from '../http/input.js';
import { numberKey, readPage } from '../http/paging.js';
import { acceptHeldWork, discardHeldWork } from './settle.js';

const filterSchema = object({ projectId: uuid() });
const acceptSchema = object({ ids: idList().required('Choose some held work') });
const discardSchema = acceptSchema.concat(reasonSchema);

const PLACE = ['floorPlanId', 'x', 'y'];

const waiting = (request) =>
  whereGiven(request.visible('heldWork'), 'heldWork', {
    ...valid(filterSchema, request.query),
    state: 'held',
  });

/** The label and place of entries that exist only as held work. */
async function heldPlaces(db, entryIds) {
  if (entryIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('heldWork')
    .select(['entryId', 'change'])
    .where('entryId', 'in', entryIds)
    .orderBy('seq')
    .execute();
  const places = new Map();
  for (const row of rows) {
    const { label, fields } = JSON.parse(row.change);
    places.set(row.entryId, { ...places.get(row.entryId), ...fields, ...(label && { label }) });
  }
  return places;
}

async function presentHeldWork(db, rows) {
  const unplaced = rows.filter((row) => !row.floorPlanId).map((row) => row.entryId);
  const places = await heldPlaces(db, unplaced);
  return rows.map(({ change, label, floorPlanId, x, y, ...row }) => {
    const { kind, updatedAt, fields, slot, photo, photoId, marks } = JSON.parse(change);
    const known = { label, floorPlanId, x, y, ...places.get(row.entryId), ...fields };
    return {
      ...row,
      ...{ kind, updatedAt, fields, slot, photo, photoId, marks },
      label: known.label,
      pin: known.floorPlanId ? columnsOf(known, PLACE) : null,
    };
  });
}

export default async function heldWorkRoutes(app) {
  const { db } = app;

  app.get('/held-work', PLANNERS, async (request) => {
    const query = waiting(request)
      .innerJoin('projects', 'projects.id', 'heldWork.projectId')
      .innerJoin('buildings', 'buildings.id', 'projects.buildingId')
      .innerJoin('users', 'users.id', 'heldWork.senderId')
      .leftJoin('entries', 'entries.id', 'heldWork.entryId')
      .select(['heldWork.id', 'reason', 'heldWork.projectId', 'entryId', 'senderId', 'receivedAt'])
      .select([
        'title as projectTitle',
        'buildings.name as buildingName',
        'users.name as senderName',
      ])
      .select(['change', 'label', ...PLACE]);
    const page = await readPage(query, request.query, [numberKey('heldWork.seq')]);
    return { ...page, items: await presentHeldWork(db, page.items) };
  });

  app.get('/held-work/count', PLANNERS, (request) =>
    waiting(request)
      .select(db.fn.count('entryId').distinct().as('count'))
      .executeTakeFirstOrThrow(),
  );

  app.post('/held-work/accept', PLANNERS, async (request) => {
    const { ids } = valid(acceptSchema, request.body);
    return write(db, (tx) => acceptHeldWork(tx, ids, { planner: request.caller, now: app.now() }));
  });

  app.post('/held-work/discard', PLANNERS, async (request) => {
    const { ids, reason } = valid(discardSchema, request.body);
    const planner = request.caller;
    return write(db, (tx) => discardHeldWork(tx, ids, { planner, reason, now: app.now() }));
  });
}
