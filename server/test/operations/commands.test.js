import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { apiClient, BMF, formOf, photoFile, runBmf, workshop } from './support.js';

async function printed(server, pattern) {
  while (!pattern.test(server.output())) await pause(20);
  return pattern.exec(server.output());
}

for (const name of ['serve', 'demo', 'backup', 'restore', 'invite']) {
  test(`bmf ${name} --help explains it`, async () => {
    const { exitCode, output } = await runBmf([name, '--help']);
    assert.equal(exitCode, 0);
    assert.match(output, new RegExp(`^Usage: bmf ${name}`));
  });
}

test('the first start prints a set-up link that works once', { timeout: 120_000 }, async (t) => {
  const { start, store } = await workshop(t);
  const env = { ...(await store()), SETUP_TOKEN: '' };
  const server = await start(env);
  const [link, token] = await printed(server, /http\S+\/setup\?token=(\S{32})/);
  assert.ok(link.startsWith(server.url));

  const account = { token, name: 'Ada', email: 'ada@example.com', password: 'a long password' };
  const { user } = await apiClient(server.url).post('/setup', account);
  assert.equal(user.isAdmin, true);
  assert.equal(await server.stop(), 0);

  const again = await start(env);
  await again.stop();
  assert.doesNotMatch(again.output(), /setup/);
});

test('a port in use is reported in one line', async (t) => {
  const { start, folder } = await workshop(t);
  const { port } = new URL((await start({ DATA_DIR: folder('one') })).url);
  const { exitCode, output } = await runBmf(['serve'], { DATA_DIR: folder('two'), PORT: port });
  assert.equal(exitCode, 1);
  assert.match(output, /^bmf: .*address already in use.*\n$/);
});

test('shutdown finishes an upload in flight, and keeps it', { timeout: 120_000 }, async (t) => {
  const { start, startFirm } = await workshop(t);
  const { env, server, firm, site } = await startFirm();
  const entry = await firm.addEntry(site);
  const photo = await photoFile();
  const form = new Response(formOf({ capturedAt: new Date().toISOString() }, photo));
  const upload = http.request(`${server.url}/api/entries/${entry.id}/photos/before`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${site.technician.accessToken}`,
      'content-type': form.headers.get('content-type'),
      // The server's "continue" shows that it has begun on this request.
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const stopped = server.stop();
  const isServing = () =>
    fetch(`${server.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (await isServing()) await pause(20);
  upload.end(Buffer.from(await form.arrayBuffer()));
  const [reply] = await once(upload, 'response');
  const { url } = await json(reply);
  assert.ok(reply.statusCode < 300);
  assert.equal(await stopped, 0);

  const restarted = await start(env);
  assert.deepEqual(await apiClient(restarted.url, firm.planner.accessToken).get(url), photo.buffer);
});

test('bmf invite lets a locked-out admin set a new password', async (t) => {
  const { env, server, firm } = await (await workshop(t)).startFirm();
  const { exitCode, output } = await runBmf(['invite', firm.planner.email.toUpperCase()], {
    ...env,
    PUBLIC_URL: 'https://field.example.com/',
  });
  assert.equal(exitCode, 0);
  const [, token] = /https:\/\/field\.example\.com\/invite\?token=(\S+)/.exec(output);

  const anyone = apiClient(server.url);
  await anyone.post('/auth/accept-invite', { token, password: 'a new password' });
  const { user } = await anyone.post('/auth/login', {
    email: firm.planner.email,
    password: 'a new password',
  });
  assert.equal(user.isAdmin, true);
});

test('bmf invite changes a role only when asked, and says why it refuses', async (t) => {
  const { env, firm, site } = await (await workshop(t)).startFirm();
  const { api, email } = firm.planner;
  const colleague = await firm.addUser({ role: 'planner' });
  await api.patch(`/users/${colleague.id}`, { active: false });

  for (const [args, message] of [
    [['nobody@example.com'], `The admins are: ${email}`],
    [[colleague.email], 'is deactivated'],
    [[site.technician.email, '--admin'], 'Only a planner can be an admin'],
  ]) {
    const { exitCode, output } = await runBmf(['invite', ...args], env);
    assert.equal(exitCode, 1);
    assert.ok(output.includes(message), output);
  }

  assert.equal((await runBmf(['invite', colleague.email, '--admin'], env)).exitCode, 0);
  const { active, isAdmin } = await api.get(`/users/${colleague.id}`);
  assert.deepEqual({ active, isAdmin }, { active: true, isAdmin: true });
});

test('bmf demo prints a working sign-in for each role, and leaves no data', async (t) => {
  const { start, folder } = await workshop(t);
  const env = { DATA_DIR: folder('real'), DATABASE_URL: 'postgres://127.0.0.1:1/real' };
  const server = await start(env, [...BMF, 'demo']);
  for (const role of ['planner', 'technician', 'client']) {
    const [, email, password] = await printed(server, new RegExp(`${role} +(\\S+@\\S+) +(.+)\n`));
    const { user } = await apiClient(server.url).post('/auth/login', { email, password });
    assert.equal(user.role, role);
  }
  assert.equal(await server.stop('SIGINT'), 0);
  assert.equal(existsSync(env.DATA_DIR), false);
});
