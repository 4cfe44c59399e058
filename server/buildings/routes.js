import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { text, uuid } from '#rules/fields';
import { buildingSchema } from '#rules/officeSchemas';
import { PLANNERS, SIGNED_IN } from '../auth/access.js';
import { anyRow, whereGiven } from '../database/search.js';
import { write } from '../database/write.js';
import { valid, validEdit } from '../http/input.js';
import { nameKey, readPage, textKey } from '../http/paging.js';
import { Problem } from '../http/problems.js';
import { oneOf } from '../http/scope.js';
import { touchBuilding } from '../sync/sequence.js';
import {
  buildingMatches,
  presentBuildings,
  selectBuildings,
  withProjectTotals,
} from './queries.js';

const filterSchema = object({ organisationId: uuid(), search: text(200) });

export default async function buildingRoutes(app) {
  const { db, files } = app;
  const listed = ({ caller }) => withProjectTotals(selectBuildings(db, caller), db, caller);

  async function readBuilding(request, id) {
    const [building] = await presentBuildings(app, [await oneOf(listed(request), 'listed', id)]);
    return building;
  }

  app.get('/buildings', SIGNED_IN, async (request) => {
    const { search, ...filters } = valid(filterSchema, request.query);
    const filtered = whereGiven(listed(request), 'listed', filters);
    const query = search ? filtered.where(buildingMatches(db, search)) : filtered;
    const page = await readPage(query, request.query, [nameKey('name'), textKey('id')]);
    return { ...page, items: await presentBuildings(app, page.items) };
  });

  app.get('/buildings/:id', SIGNED_IN, (request) => readBuilding(request, request.params.id));

  app.post('/buildings', PLANNERS, async (request, reply) => {
    const fields = valid(buildingSchema, request.body);
    const building = { ...fields, id: randomUUID(), createdAt: app.now() };
    await write(db, async (tx) => {
      await request.find('organisations', fields.organisationId, tx);
      await tx.insertInto('buildings').values(building).execute();
    });
    return reply.code(201).send(await readBuilding(request, building.id));
  });

  app.patch('/buildings/:id', PLANNERS, async (request) => {
    const edit = validEdit(buildingSchema, request.body);
    const { id } = request.params;
    await write(db, async (tx) => {
      const building = { ...(await request.find('buildings', id, tx)), ...edit };
      await request.find('organisations', building.organisationId, tx);
      await tx.updateTable('buildings').set(building).where('id', '=', id).execute();
      await touchBuilding(tx, id);
    });
    return readBuilding(request, id);
  });

  app.delete('/buildings/:id', PLANNERS, async (request) => {
    const { id } = request.params;
    const unused = await write(db, async (tx) => {
      await request.find('buildings', id, tx);
      if (await anyRow(tx.selectFrom('projects').where('buildingId', '=', id))) {
        throw new Problem('building_has_projects');
      }
      await tx.deleteFrom('buildings').where('id', '=', id).execute();
      return tx.deleteFrom('files').where('buildingId', '=', id).returning('key').execute();
    });
    for (const { key } of unused) await files.remove(key);
    return { id, deleted: true };
  });
}
