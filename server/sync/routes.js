import { mixed, object } from 'yup';
import { between, isUuid, wholeNumber } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { SLOTS } from '#rules/vocabulary';
import { STAFF, roles } from '../auth/access.js';
import { preparedInsert } from '../database/prepared.js';
import { write } from '../database/write.js';
import { idList, listOf, valid } from '../http/input.js';
import { takeBatch } from './takeChanges.js';

const MOST_REPORTED = 20_000;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isCount = (value) => Number.isInteger(value) && between(0, 1_000_000)(value);
const isWaitingPhoto = (photo) => isUuid(photo?.entryId) && SLOTS.includes(photo.slot);
const isCountByProject = (counts) =>
  isObject(counts) && Object.entries(counts).every(([id, count]) => isUuid(id) && isCount(count));

const batchSchema = object({
  changes: listOf('changes', isObject, { least: 0, most: LIMITS.changesPerBatch }).required(
    'Give the list of changes',
  ),
});

const reportSchema = object({
  readyProjectIds: idList({ least: 0, most: MOST_REPORTED }),
  waiting: wholeNumber('Use a count', isCount),
  waitingByProject: mixed().test(
    'counts',
    'Give a count for each project id',
    (counts) => counts === undefined || isCountByProject(counts),
  ),
  waitingPhotos: listOf('entry ids with slots', isWaitingPhoto, { least: 0, most: MOST_REPORTED }),
});

const insertWaitingPhoto = preparedInsert('waitingPhotos', ['entryId', 'slot', 'technicianId']);

// A backlog is reported again and again as it drains, so only the difference is written.
async function setWaitingPhotos(tx, technicianId, photos) {
  const keyOf = ({ entryId, slot }) => `${entryId} ${slot}`;
  const reported = new Map(photos.map((photo) => [keyOf(photo), photo]));
  const known = await tx
    .selectFrom('waitingPhotos')
    .selectAll()
    .where('technicianId', '=', technicianId)
    .execute();
  for (const row of known) {
    if (reported.delete(keyOf(row))) continue;
    await tx
      .deleteFrom('waitingPhotos')
      .where((eb) => eb.and(row))
      .execute();
  }
  for (const { entryId, slot } of reported.values()) {
    await insertWaitingPhoto(tx, { entryId, slot, technicianId });
  }
}

export default async function syncRoutes(app) {
  app.post('/sync/changes', STAFF, async (request) => ({
    results: await takeBatch(request, valid(batchSchema, request.body).changes),
  }));

  app.put('/sync/report', roles('technician'), async (request) => {
    const { waiting, waitingPhotos = [], ...projects } = valid(reportSchema, request.body);
    const technicianId = request.caller.id;
    const report = {
      reportedAt: app.now(),
      waiting: waiting ?? 0,
      projects: JSON.stringify(projects),
    };
    await write(app.db, async (tx) => {
      await tx
        .insertInto('tabletReports')
        .values({ technicianId, ...report })
        .onConflict((conflict) => conflict.column('technicianId').doUpdateSet(report))
        .execute();
      await setWaitingPhotos(tx, technicianId, waitingPhotos);
    });
    return { ok: true };
  });
}
