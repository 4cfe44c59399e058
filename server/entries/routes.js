import { commentSchema } from '#rules/entrySchemas';
import { PLANNERS, SIGNED_IN, STAFF } from '../auth/access.js';
import { write } from '../database/write.js';
import { valid } from '../http/input.js';
import { numberKey, readPage } from '../http/paging.js';
import { oneOf } from '../http/scope.js';
import { reopenProject } from '../projects/transitions.js';
import { stamped } from '../sync/changes.js';
import { findProject } from '../sync/senders.js';
import { takeChange } from '../sync/takeChanges.js';
import { applyChange } from './applyChange.js';
import { liveEntries, presentEntries, readLogbookPage, readPins } from './logbook.js';
import { loadEntry } from './store.js';

/** Applies a planner's review of an entry, which a done project does not stand in the way of. */
function review(request, change) {
  const { server: app, caller: author, params } = request;
  return write(app.db, async (tx) => {
    const now = app.now();
    await oneOf(liveEntries(request, tx).select('id'), 'entries', params.id);
    const entry = await loadEntry(tx, params.id);
    const found = await findProject(tx, { id: entry.projectId });
    const project = change.kind === 'sendBack' ? await reopenProject(tx, found, now) : found;
    const given = { entry, project, change: { ...change, ...stamped(now, now) }, author, now };
    return (await applyChange(tx, given)).entry.record;
  });
}

export default async function entryRoutes(app) {
  const taking = (kind, inputOf) => (request, reply) =>
    takeChange(request, reply, kind, { ...inputOf(request), entryId: request.params.id });
  const fromBody = ({ body }) => ({ ...body, fields: body });
  const fromQuery = ({ query, body }) => ({ ...body, ...query });

  app.put('/entries/:id', STAFF, taking('entry', fromBody));
  app.put('/entries/:id/marks', STAFF, taking('marks', fromBody));
  app.delete('/entries/:id', STAFF, taking('delete', fromQuery));
  app.delete('/entries/:id/photos/after', STAFF, taking('removeAfter', fromQuery));

  app.post('/entries/:id/send-back', PLANNERS, async (request) =>
    review(request, { kind: 'sendBack', ...valid(commentSchema, request.body) }),
  );

  app.post('/entries/:id/confirm-pin', PLANNERS, (request) =>
    review(request, { kind: 'confirmPin' }),
  );

  app.get('/entries/:id', SIGNED_IN, async (request) => {
    const row = await oneOf(liveEntries(request).select('record'), 'entries', request.params.id);
    return (await presentEntries(request, [row]))[0];
  });

  // A deleted entry keeps its history, which says who deleted it and why.
  app.get('/entries/:id/history', STAFF, async (request) => {
    const { id } = await request.find('entries', request.params.id);
    const query = app.db.selectFrom('history').select('record').where('entryId', '=', id);
    const page = await readPage(query, request.query, [numberKey('version')]);
    return { ...page, items: page.items.map(({ record }) => JSON.parse(record)) };
  });

  const within = (table, column, read) => async (request) => {
    const { id } = await request.find(table, request.params.id);
    return read(request, { [column]: id });
  };

  app.get('/projects/:id/entries', SIGNED_IN, within('projects', 'projectId', readLogbookPage));
  app.get('/buildings/:id/entries', SIGNED_IN, within('buildings', 'buildingId', readLogbookPage));
  app.get('/projects/:id/pins', SIGNED_IN, within('projects', 'projectId', readPins));
  app.get('/floor-plans/:id/pins', PLANNERS, within('floorPlans', 'floorPlanId', readPins));
}
