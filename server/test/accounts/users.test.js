import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, answered, ok, startFirm } from '../support/index.js';

const DAY = 24 * 60 * 60_000;
const IVY = { name: 'Ivy', email: 'ivy@firm.example', role: 'technician' };

async function firmFor(t) {
  const firm = await startFirm();
  t.after(firm.close);
  return {
    ...firm,
    accept: ({ inviteToken: token }, password = PASSWORD) =>
      firm.nobody.post('/auth/accept-invite', { token, password }),
    editUser: ({ id }, fields) => firm.admin.patch(`/users/${id}`, fields),
  };
}

test('an invitation works once, for seven days', async (t) => {
  const { admin, accept, clock } = await firmFor(t);
  const first = await ok(admin.post('/users/invite', IVY));
  const second = await ok(admin.post('/users/invite', { ...IVY, email: 'jo@firm.example' }));
  assert.equal(first.inviteUrl, `https://field.example/invite?token=${first.inviteToken}`);
  assert.equal(first.user.invited, true);

  clock.advance(7 * DAY - 60_000);
  const replies = await Promise.all([accept(first), accept(first)]);
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 403]);
  clock.advance(60_000);
  await answered(accept(second), 403, 'link_not_valid');
});

test('a new link replaces the last, and resets a forgotten password', async (t) => {
  const { admin, technician, accept, signIn } = await firmFor(t);
  const replaced = await ok(admin.post(`/users/${technician.id}/invite`));
  const link = await ok(admin.post(`/users/${technician.id}/invite`));
  await ok(technician.get('/projects'));

  await answered(accept(replaced), 403);
  await ok(accept(link, 'a new password'));
  await answered(technician.get('/projects'), 401);
  await signIn(technician, 'a new password');
});

test('only an admin invites, and only into a role that makes sense', async (t) => {
  const { admin, planner, organisation } = await firmFor(t);
  const refusedFields = async (fields, status = 422) =>
    Object.keys(
      (await answered(admin.post('/users/invite', { ...IVY, ...fields }), status)).fields,
    );

  await answered(planner.post('/users/invite', IVY), 403);
  await answered(planner.patch(`/users/${planner.id}`, { isAdmin: true }), 403);
  assert.deepEqual(await refusedFields({ role: 'client' }), ['organisationId']);
  assert.deepEqual(await refusedFields({ role: 'client', organisationId: admin.id }), [
    'organisationId',
  ]);
  assert.deepEqual(await refusedFields({ organisationId: organisation.id }), ['organisationId']);
  assert.deepEqual(await refusedFields({ isAdmin: true }), ['isAdmin']);
  assert.deepEqual(await refusedFields({ email: 'TOM@firm.example' }, 409), ['email']);
});

test('a deactivated user is refused at once, and signs in again once reactivated', async (t) => {
  const { admin, technician, nobody, editUser, signIn, accept } = await firmFor(t);
  const link = await ok(admin.post(`/users/${technician.id}/invite`));
  assert.equal((await ok(editUser(technician, { active: false }))).active, false);

  await answered(technician.get('/projects'), 401);
  await answered(nobody.post('/auth/refresh', technician.login), 401);
  await answered(nobody.post('/auth/login', { email: technician.email, password: PASSWORD }), 401);

  await ok(editUser(technician, { active: true }));
  await answered(accept(link), 403);
  await ok((await signIn(technician)).get('/projects'));
});

test('the last admin who can sign in cannot be removed', async (t) => {
  const { admin, planner, editUser } = await firmFor(t);
  await ok(admin.post('/users/invite', { ...IVY, role: 'planner', isAdmin: true }));
  for (const edit of [{ active: false }, { isAdmin: false }, { role: 'technician' }]) {
    await answered(editUser(admin, edit), 409, 'last_admin');
  }

  await ok(editUser(planner, { isAdmin: true }));
  const replies = await Promise.all([
    admin.patch(`/users/${planner.id}`, { isAdmin: false }),
    planner.patch(`/users/${admin.id}`, { isAdmin: false }),
  ]);
  assert.equal(replies.filter((reply) => reply.status === 200).length, 1);
});

test('a change of organisation or role takes effect on the next request', async (t) => {
  const { client, otherOrganisation, addBuilding, editUser } = await firmFor(t);
  const path = `/buildings/${(await addBuilding()).id}`;
  await ok(client.get(path));

  await ok(editUser(client, { organisationId: otherOrganisation.id }));
  await answered(client.get(path), 404);

  assert.equal((await ok(editUser(client, { role: 'planner' }))).organisationId, null);
  await ok(client.get(path));
});

test('planners list active technicians with their open workload, and no secrets', async (t) => {
  const { planner, technician, otherTechnician, editUser, addBuilding, addProject } =
    await firmFor(t);
  const building = await addBuilding();
  await addProject(building);
  await addProject(building);
  await addProject(building, { technicianId: null });
  await ok(editUser(otherTechnician, { active: false }));

  const { items } = await ok(planner.get('/users', { role: 'technician', active: true }));
  const workload = { openProjectCount: 2, lastSyncAt: null, waiting: null };
  assert.deepEqual(items, [{ ...technician.login.user, ...workload }]);
  await answered(technician.get('/users'), 403);
});
