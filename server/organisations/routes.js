import { randomUUID } from 'node:crypto';
import { organisationSchema } from '#rules/officeSchemas';
import { PLANNERS, SIGNED_IN } from '../auth/access.js';
import { anyRow } from '../database/search.js';
import { write } from '../database/write.js';
import { valid, validEdit } from '../http/input.js';
import { nameKey, readPage, textKey } from '../http/paging.js';
import { Problem } from '../http/problems.js';
import { touchBuilding } from '../sync/sequence.js';

const belongingTo = (tx, table, id) => tx.selectFrom(table).where('organisationId', '=', id);

export default async function organisationRoutes(app) {
  const { db } = app;

  app.get('/organisations', SIGNED_IN, (request) => {
    const query = request.visible('organisations').selectAll();
    return readPage(query, request.query, [nameKey('name'), textKey('id')]);
  });

  app.get('/organisations/:id', SIGNED_IN, (request) =>
    request.find('organisations', request.params.id),
  );

  app.post('/organisations', PLANNERS, async (request, reply) => {
    const fields = valid(organisationSchema, request.body);
    const organisation = { id: randomUUID(), contactLabel: null, ...fields, createdAt: app.now() };
    await write(db, (tx) => tx.insertInto('organisations').values(organisation).execute());
    return reply.code(201).send(organisation);
  });

  app.patch('/organisations/:id', PLANNERS, async (request) => {
    const edit = validEdit(organisationSchema, request.body);
    const { id } = request.params;
    return write(db, async (tx) => {
      const organisation = { ...(await request.find('organisations', id, tx)), ...edit };
      await tx.updateTable('organisations').set(organisation).where('id', '=', id).execute();
      // Tablets show the client's name with each building.
      const buildings = await belongingTo(tx, 'buildings', id).select('id').execute();
      for (const building of buildings) await touchBuilding(tx, building.id);
      return organisation;
    });
  });

  app.delete('/organisations/:id', PLANNERS, (request) =>
    write(db, async (tx) => {
      const { id } = await request.find('organisations', request.params.id, tx);
      for (const table of ['buildings', 'users']) {
        if (await anyRow(belongingTo(tx, table, id))) throw new Problem('organisation_in_use');
      }
      await tx.deleteFrom('organisations').where('id', '=', id).execute();
      return { id, deleted: true };
    }),
  );
}
