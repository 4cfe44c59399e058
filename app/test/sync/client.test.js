import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { createApiClient, isCancelled } from '../../src/services/api/client.js';

const NOW = '2027-01-06T08:00:00.000Z';
const API_HEADERS = { 'x-bmf-time': NOW, 'content-type': 'application/json' };

/** A client, on a clock that the test moves, of a real HTTP server that answers with `handle`. */
async function connect(t, handle, options) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const timers = FakeTimers.createClock(Date.parse(NOW) - 5000);
  const clock = { ...timers, now: () => timers.now };
  const origin = `http://127.0.0.1:${server.address().port}`;
  return { server, timers, api: createApiClient({ origin, clock, ...options }) };
}

const answer = (response, status, body) =>
  response.writeHead(status, API_HEADERS).end(JSON.stringify(body));

test('a download may take any time while it progresses, and times out on silence', async (t) => {
  const { api, server, timers } = await connect(t, () => {});
  let onProgress;
  const download = api.download('/api/plan', { onProgress: () => onProgress() });
  const [, response] = await once(server, 'request');
  response.writeHead(200, API_HEADERS);
  for (let piece = 0; piece < 3; piece += 1) {
    await new Promise((resolve) => {
      onProgress = resolve;
      response.write('x'.repeat(100));
    });
    timers.tick(29_000);
  }
  assert.equal(timers.countTimers(), 1, 'still under way after 87 s');
  timers.tick(1000);
  await assert.rejects(download, { name: 'OfflineError', reason: 'stalled' });
});

test('a refusal has its code and message, also for a download, and gives the clock offset', async (t) => {
  const body = { code: 'not_found', message: 'Not found' };
  const { api } = await connect(t, (request, response) => answer(response, 404, body));
  await assert.rejects(api.download('/api/plan'), { name: 'ApiError', status: 404, ...body });
  await assert.rejects(api.get('/projects'), { name: 'ApiError', status: 404, ...body });
  assert.equal(api.clockOffset(), 5000);
});

test('cancelling a request is not being offline', async (t) => {
  const heard = [];
  const { api, server } = await connect(t, () => {}, { onConnectivity: (is) => heard.push(is) });
  const controller = new AbortController();
  const request = api.get('/projects', {}, { signal: controller.signal });
  await once(server, 'request');
  controller.abort();
  await assert.rejects(request, isCancelled);
  assert.deepEqual(heard, []);
});

test('a reply that names another role refreshes the session, and a plain 403 does not', async (t) => {
  let session = { user: { role: 'planner' }, accessToken: 'old', refreshToken: 'first' };
  const renewed = { user: { role: 'client' }, accessToken: 'new', refreshToken: 'second' };
  let role = 'planner';
  let onRenewed;
  const renewal = new Promise((resolve) => (onRenewed = resolve));
  const urls = [];
  const { api } = await connect(
    t,
    ({ url }, response) => {
      urls.push(url);
      if (url === '/api/auth/refresh') answer(response, 200, renewed);
      else answer(response.setHeader('x-bmf-access', role), 403, { code: 'forbidden' });
    },
    { tokens: { get: () => session, set: (reply) => onRenewed((session = reply)) } },
  );
  await assert.rejects(api.get('/users'), { status: 403 });
  role = 'client';
  await assert.rejects(api.get('/users'), { status: 403 });
  assert.deepEqual(await renewal, renewed);
  assert.deepEqual(urls, ['/api/users', '/api/users', '/api/auth/refresh']);
});

test('a refresh that ends after a sign-out does not sign the user back in', async (t) => {
  let session = { accessToken: 'old', refreshToken: 'first' };
  const { api } = await connect(
    t,
    ({ url }, response) => {
      if (url !== '/api/auth/refresh') return answer(response, 401, {});
      session = null;
      return answer(response, 200, { accessToken: 'new', refreshToken: 'second' });
    },
    { tokens: { get: () => session, set: (reply) => (session = reply) } },
  );
  await assert.rejects(api.get('/projects'), { status: 401 });
  assert.equal(session, null);
});
