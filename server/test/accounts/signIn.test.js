import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  PASSWORD,
  SETUP_TOKEN,
  answered,
  callerFor,
  ok,
  startApp,
  startFirm,
} from '../support/index.js';

const MINUTE = 60_000;

async function firmFor(t, options) {
  const firm = await startFirm(options);
  t.after(firm.close);
  const refresh = ({ refreshToken }) => firm.nobody.post('/auth/refresh', { refreshToken });
  return { ...firm, refresh };
}

test('set-up needs its token and works once, also when two arrive together', async (t) => {
  const { transport, close } = await startApp();
  t.after(close);
  const nobody = callerFor(transport);
  const setUp = (token, email) =>
    nobody.post('/setup', { token, email, name: 'A', password: PASSWORD });

  assert.equal((await ok(nobody.get('/health'))).needsSetup, true);
  await answered(setUp('guess', 'a@firm.example'), 403, 'link_not_valid');
  const replies = await Promise.all(['a', 'b'].map((n) => setUp(SETUP_TOKEN, `${n}@firm.example`)));

  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
  const { user } = replies.find((reply) => reply.status === 200).body;
  assert.deepEqual([user.role, user.isAdmin], ['planner', true]);
  assert.equal((await ok(nobody.get('/health'))).needsSetup, false);
});

test('sign-in ignores the case of an email, and does not say who has an account', async (t) => {
  const { nobody, technician } = await firmFor(t);
  const signIn = (email, password) => nobody.post('/auth/login', { email, password });

  const login = await ok(signIn('  TOM@Firm.example ', PASSWORD));
  assert.equal(login.user.id, technician.id);
  assert.notEqual(login.labelCode, technician.login.labelCode);

  const wrongPassword = await answered(signIn(technician.email, 'not the password'), 401);
  assert.equal(wrongPassword.message, 'wrong email or password');
  assert.deepEqual(await answered(signIn('nobody@firm.example', PASSWORD), 401), wrongPassword);
});

test('ten failures stop one account from one address, and nobody else', async (t) => {
  const { app, technician, planner } = await firmFor(t);
  const signIn = ({ email }, password, remoteAddress = '127.0.0.1') =>
    app.inject({
      method: 'POST',
      url: '/api/auth/login',
      remoteAddress,
      body: { email, password },
    });
  const together = async (count, password) => {
    const replies = await Promise.all(
      Array.from({ length: count }, () => signIn(technician, password)),
    );
    return replies.map((reply) => reply.statusCode).sort();
  };

  assert.deepEqual(await together(12, PASSWORD), Array(12).fill(200));
  assert.deepEqual(await together(12, 'a guess'), [...Array(10).fill(401), 429, 429]);

  const refused = await signIn(technician, PASSWORD);
  assert.equal(refused.statusCode, 429);
  assert.match(refused.json().message, /10 in 15 minutes/);
  assert.ok(refused.headers['retry-after'] > 0);
  assert.equal((await signIn(planner, PASSWORD)).statusCode, 200);
  assert.equal((await signIn(technician, PASSWORD, '127.0.0.2')).statusCode, 200);
});

test('an access token expires, and a refresh gives another with the same label code', async (t) => {
  const { technician, clock, refresh, as } = await firmFor(t);
  clock.advance(16 * MINUTE);
  await answered(technician.get('/projects'), 401, 'not_signed_in');

  const login = await ok(refresh(technician.login));
  assert.equal(login.labelCode, technician.login.labelCode);
  await ok(as(login).get('/projects'));
});

test('a refresh token works until its successor is used', async (t) => {
  const { technician, refresh } = await firmFor(t);
  await ok(refresh(technician.login));
  const successor = await ok(refresh(technician.login));
  assert.notEqual(successor.refreshToken, technician.login.refreshToken);

  await ok(refresh(successor));
  await answered(refresh(technician.login), 401);
  await ok(refresh(successor));
});

test('a token that was altered, or is of the other kind, is refused', async (t) => {
  const { technician, refresh, as } = await firmFor(t);
  const { accessToken, refreshToken } = technician.login;
  await answered(refresh({ refreshToken: refreshToken.replace('.0.', '.1.') }), 401);
  await answered(refresh({ refreshToken: accessToken }), 401);
  await answered(as({ accessToken: refreshToken }).get('/projects'), 401);
  await answered(as({ accessToken: accessToken.slice(0, -4) }).get('/projects'), 401);
});

test('signing out ends that sign-in and no other', async (t) => {
  const { technician, nobody, refresh, signIn } = await firmFor(t);
  const other = await signIn(technician);
  await ok(nobody.post('/auth/logout', { refreshToken: technician.login.refreshToken }));

  await answered(refresh(technician.login), 401);
  await answered(technician.get('/projects'), 401);
  await ok(other.get('/projects'));
});

test('changing a password needs the current one and ends the other sign-ins', async (t) => {
  const { client, signIn, refresh, nobody } = await firmFor(t);
  const other = await signIn(client);
  const change = (currentPassword) =>
    client.post('/auth/password', { currentPassword, newPassword: 'żółta łódź 2027' });

  assert.ok((await answered(change('a guess'), 422)).fields.currentPassword);
  await ok(change(PASSWORD));

  await ok(client.get('/buildings'));
  await answered(other.get('/buildings'), 401);
  await answered(refresh(other.login), 401);
  await answered(nobody.post('/auth/login', { email: client.email, password: PASSWORD }), 401);
  await signIn(client, 'żółta łódź 2027'.normalize('NFD'));
});

test('the database holds passwords as Argon2id, and no token', async (t) => {
  const { db, admin, technician } = await firmFor(t);
  const invited = { name: 'Ivy', email: 'ivy@firm.example', role: 'technician' };
  const { inviteToken } = await ok(admin.post('/users/invite', invited));
  const users = await db.selectFrom('users').selectAll().execute();
  const stored = JSON.stringify([users, await db.selectFrom('sessions').selectAll().execute()]);

  assert.match(users.find(({ id }) => id === technician.id).passwordHash, /^\$argon2id\$/);
  for (const secret of [PASSWORD, inviteToken, technician.login.refreshToken.split('.')[0]]) {
    assert.ok(!stored.includes(secret));
  }
});

test('logs hold no token, password or form content, also of a fault', async (t) => {
  let log = '';
  const logger = { level: 'info', stream: { write: (line) => (log += line) } };
  const firm = await firmFor(t, { fastifyOptions: { logger } });
  const { planner } = firm;
  await planner.get('/projects', { search: 'private search' });
  await firm.db.schema.dropTable('maintenanceItems').execute();
  const building = { organisationId: firm.organisation.id, street: 'a', postcode: 'b', city: 'c' };
  await answered(planner.post('/buildings', { ...building, name: 'private name' }), 500);

  assert.match(log, /"path":"\/api\/projects"/);
  assert.match(log, /A request failed/);
  for (const secret of [PASSWORD, SETUP_TOKEN, planner.login.accessToken, 'private', '@firm']) {
    assert.ok(!log.includes(secret), secret);
  }
});
