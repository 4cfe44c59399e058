import { object } from 'yup';
import { roleErrors, userSchema } from '#rules/accountSchemas';
import { choice, flag } from '#rules/fields';
import { ROLES } from '#rules/vocabulary';
import { ADMINS, PLANNERS } from '../auth/access.js';
import { endSessions } from '../auth/sessions.js';
import { anyRow, whereGiven } from '../database/search.js';
import { write } from '../database/write.js';
import { valid, validEdit } from '../http/input.js';
import { nameKey, readPage, textKey } from '../http/paging.js';
import { Problem, invalid } from '../http/problems.js';
import { oneOf } from '../http/scope.js';
import {
  NO_INVITATION,
  createUser,
  findUserBy,
  inviteUser,
  presentUser,
  updateUser,
} from './accounts.js';

const filterSchema = object({ role: choice(ROLES), active: flag() });
const editSchema = userSchema.shape({ active: flag().required('Use true or false') });

async function checkUser(tx, user) {
  const errors = roleErrors(user);
  if (Object.keys(errors).length > 0) throw invalid(errors);
  const organisation = tx.selectFrom('organisations').where('id', '=', user.organisationId);
  if (user.organisationId && !(await anyRow(organisation))) {
    throw invalid({ organisationId: 'Choose an organisation' });
  }
  const holder = await findUserBy(tx, 'email', user.email);
  if (holder && holder.id !== user.id) {
    const { message } = new Problem('email_taken');
    throw new Problem('email_taken', { fields: { email: message } });
  }
}

/** An edit, with what the former role held and the new one cannot cleared unless it is given. */
function withRoleChange(edit) {
  const cleared = {
    ...(edit.role && edit.role !== 'client' && { organisationId: null }),
    ...(edit.role && edit.role !== 'planner' && { isAdmin: false }),
  };
  return { ...cleared, ...edit, ...(edit.isAdmin === null && { isAdmin: false }) };
}

// An admin who has not yet set a password could not let anybody back in.
const workingAdmins = (tx) =>
  tx
    .selectFrom('users')
    .where('isAdmin', '=', true)
    .where('active', '=', true)
    .where('passwordHash', 'is not', null);

const usersWithWorkload = (request) =>
  request
    .visible('users')
    .leftJoin('tabletReports', 'tabletReports.technicianId', 'users.id')
    .selectAll('users')
    .select(['reportedAt', 'waiting'])
    .select((eb) =>
      eb
        .selectFrom('projects')
        .select(eb.fn.countAll().as('count'))
        .whereRef('projects.technicianId', '=', 'users.id')
        .where('status', 'in', ['assigned', 'in_progress'])
        .as('openProjectCount'),
    );

const presentWithWorkload = (row) => ({
  ...presentUser(row),
  ...(row.role === 'technician' && {
    openProjectCount: row.openProjectCount,
    lastSyncAt: row.reportedAt,
    waiting: row.waiting,
  }),
});

export default async function userRoutes(app) {
  const { db, settings } = app;
  const invite = (tx, id) => inviteUser(tx, id, { publicUrl: settings.publicUrl, now: app.now() });

  app.get('/users', PLANNERS, async (request) => {
    const filters = valid(filterSchema, request.query);
    const query = whereGiven(usersWithWorkload(request), 'users', filters);
    const page = await readPage(query, request.query, [nameKey('name'), textKey('users.id')]);
    return { ...page, items: page.items.map(presentWithWorkload) };
  });

  app.get('/users/:id', PLANNERS, async (request) =>
    presentWithWorkload(await oneOf(usersWithWorkload(request), 'users', request.params.id)),
  );

  app.post('/users/invite', ADMINS, async (request, reply) => {
    const given = valid(userSchema, request.body);
    const fields = { ...given, isAdmin: given.isAdmin ?? false };
    reply.code(201);
    return write(db, async (tx) => {
      await checkUser(tx, fields);
      return invite(tx, (await createUser(tx, fields, app.now())).id);
    });
  });

  app.post('/users/:id/invite', ADMINS, (request) =>
    write(db, async (tx) => {
      const user = await request.find('users', request.params.id, tx);
      if (!user.active) throw new Problem('user_deactivated');
      return invite(tx, user.id);
    }),
  );

  app.patch('/users/:id', ADMINS, async (request) => {
    const edit = withRoleChange(validEdit(editSchema, request.body));
    return write(db, async (tx) => {
      const user = await request.find('users', request.params.id, tx);
      const edited = { ...user, ...edit, ...(edit.active === false && NO_INVITATION) };
      await checkUser(tx, edited);
      await updateUser(tx, user.id, edited);
      if (!(await anyRow(workingAdmins(tx)))) throw new Problem('last_admin');
      if (!edited.active) await endSessions(tx, user.id).execute();
      return presentUser(edited);
    });
  });
}
