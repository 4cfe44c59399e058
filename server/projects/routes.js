import { object } from 'yup';
import { uuid } from '#rules/fields';
import { projectSchema } from '#rules/officeSchemas';
import { PLANNERS, SIGNED_IN, STAFF } from '../auth/access.js';
import { today } from '../buildings/queries.js';
import { write } from '../database/write.js';
import { idList, valid, validEdit } from '../http/input.js';
import { Problem } from '../http/problems.js';
import { sendPull } from '../sync/pull.js';
import { takeChange } from '../sync/takeChanges.js';
import { createProject, editProject } from './editing.js';
import { listProjects } from './list.js';
import { readProject } from './queries.js';

const assignSchema = object({
  ids: idList().required('Choose some projects'),
  technicianId: uuid().defined('Choose a technician, or null for none'),
});

const ACTIONS = { start: STAFF, complete: STAFF, reopen: PLANNERS };

export default async function projectRoutes(app) {
  const { db } = app;
  const read = ({ caller }, id) => readProject(db, caller, id, today(app));
  const by = ({ caller }) => ({ planner: caller, now: app.now() });

  app.get('/projects', SIGNED_IN, (request, reply) =>
    request.query.updatedSince === undefined
      ? listProjects(db, request.caller, request.query, today(app))
      : sendPull(request, reply),
  );

  app.get('/projects/:id', SIGNED_IN, (request) => read(request, request.params.id));

  app.post('/projects', PLANNERS, async (request, reply) => {
    const fields = valid(projectSchema, request.body);
    const id = await write(db, async (tx) => {
      await request.find('buildings', fields.buildingId, tx);
      return createProject(tx, fields, by(request));
    });
    return reply.code(201).send(await read(request, id));
  });

  app.patch('/projects/:id', PLANNERS, async (request) => {
    const edit = validEdit(projectSchema, request.body);
    await write(db, async (tx) => {
      const project = await request.find('projects', request.params.id, tx);
      if (edit.buildingId) await request.find('buildings', edit.buildingId, tx);
      await editProject(tx, project, edit, by(request));
    });
    return read(request, request.params.id);
  });

  app.post('/projects/assign', PLANNERS, async (request) => {
    const { ids, technicianId } = valid(assignSchema, request.body);
    await write(db, async (tx) => {
      for (const id of ids) {
        const project = await request.find('projects', id, tx);
        await editProject(tx, project, { technicianId }, by(request));
      }
    });
    return { ids, technicianId };
  });

  app.delete('/projects/:id', PLANNERS, (request) =>
    write(db, async (tx) => {
      const { id, assignedAt } = await request.find('projects', request.params.id, tx);
      if (assignedAt) throw new Problem('project_was_assigned');
      await tx.deleteFrom('projects').where('id', '=', id).execute();
      return { id, deleted: true };
    }),
  );

  for (const [kind, access] of Object.entries(ACTIONS)) {
    app.post(`/projects/:id/${kind}`, access, (request, reply) =>
      takeChange(request, reply, kind, { ...request.body, projectId: request.params.id }),
    );
  }
}
