import { randomUUID } from 'node:crypto';
import { commentSchema } from '#rules/entrySchemas';
import { maintenanceStatus, nextDueDate } from '#rules/maintenance';
import { doneSchema } from '#rules/maintenanceSchemas';
import { maintenanceItemSchema } from '#rules/officeSchemas';
import { PLANNERS, roles, SIGNED_IN } from '../auth/access.js';
import { ofAskedBuilding } from '../buildings/ofBuilding.js';
import { today } from '../buildings/queries.js';
import { write } from '../database/write.js';
import { valid, validEdit } from '../http/input.js';
import { nameKey, readPage, textKey } from '../http/paging.js';
import { invalid } from '../http/problems.js';
import { oneOf } from '../http/scope.js';

const TABLE = 'maintenanceItems';
const NO_FLAG = { flagged: false, flagComment: null, flaggedBy: null, flaggedAt: null };

// An item stays with its building: a client's flag must not move to another client.
const editSchema = maintenanceItemSchema.omit(['buildingId']);

const selectItems = (request) =>
  request
    .visible(TABLE)
    .leftJoin('users', 'users.id', 'flaggedBy')
    .selectAll(TABLE)
    .select('users.name as flaggedByName');

const withStatus = (date) => (item) => ({ ...item, status: maintenanceStatus(item.nextDue, date) });

export default async function maintenanceRoutes(app) {
  const { db } = app;

  const readItem = async (request, id) =>
    withStatus(today(app))(await oneOf(selectItems(request), TABLE, id));

  async function changeItem(request, change) {
    const { id } = request.params;
    await write(db, async (tx) => {
      const nextDue = nextDueDate({ ...(await request.find(TABLE, id, tx)), ...change });
      await tx
        .updateTable(TABLE)
        .set({ ...change, nextDue })
        .where('id', '=', id)
        .execute();
    });
    return readItem(request, id);
  }

  app.get('/maintenance-items', SIGNED_IN, async (request) => {
    const query = await ofAskedBuilding(request, TABLE, selectItems(request));
    const keys = [nameKey(`${TABLE}.name`), textKey(`${TABLE}.id`)];
    const page = await readPage(query, request.query, keys);
    return { ...page, items: page.items.map(withStatus(today(app))) };
  });

  app.get('/maintenance-items/:id', SIGNED_IN, (request) => readItem(request, request.params.id));

  app.post('/maintenance-items', PLANNERS, async (request, reply) => {
    const fields = valid(maintenanceItemSchema, request.body);
    const item = {
      ...fields,
      id: randomUUID(),
      nextDue: nextDueDate(fields),
      createdAt: app.now(),
    };
    await write(db, async (tx) => {
      await request.find('buildings', item.buildingId, tx);
      await tx.insertInto(TABLE).values(item).execute();
    });
    return reply.code(201).send(await readItem(request, item.id));
  });

  app.patch('/maintenance-items/:id', PLANNERS, (request) =>
    changeItem(request, validEdit(editSchema, request.body)),
  );

  app.delete('/maintenance-items/:id', PLANNERS, (request) =>
    write(db, async (tx) => {
      const { id } = await request.find(TABLE, request.params.id, tx);
      await tx.deleteFrom(TABLE).where('id', '=', id).execute();
      return { id, deleted: true };
    }),
  );

  app.post('/maintenance-items/:id/flag', roles('client', 'planner'), (request) =>
    changeItem(request, {
      flagged: true,
      flagComment: valid(commentSchema, request.body).comment,
      flaggedBy: request.caller.id,
      flaggedAt: app.now(),
    }),
  );

  app.post('/maintenance-items/:id/clear-flag', PLANNERS, (request) =>
    changeItem(request, NO_FLAG),
  );

  app.post('/maintenance-items/:id/done', PLANNERS, (request) => {
    const lastDoneDate = valid(doneSchema, request.body).date ?? today(app);
    if (lastDoneDate > today(app)) throw invalid({ date: 'Use today or an earlier date' });
    return changeItem(request, { lastDoneDate });
  });
}
