import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { requireTls } from '../../web/requireTls.js';
import { webApp } from '../../web/webApp.js';
import { startApp } from '../support/index.js';
import { makeCertificate, runBmf, workshop } from './support.js';

const SCRIPT = '/_expo/static/js/web/index-0a1b.js';

async function startWeb(t, settings = {}) {
  const { folder } = await workshop(t);
  await mkdir(folder('web/_expo/static/js/web'), { recursive: true });
  await writeFile(folder('secret.txt'), 'secret');
  await writeFile(folder('web/index.html'), 'the page');
  await writeFile(folder(`web${SCRIPT}`), 'the script');
  await writeFile(folder(`web${SCRIPT}.br`), brotliCompressSync('the script'));
  const { app, close } = await startApp({
    settings,
    prepare(unready) {
      if (settings.trustProxy) requireTls(unready);
      unready.register(webApp, { root: folder('web') });
    },
  });
  t.after(close);
  return app;
}

test('every screen address gives the page, which is always revalidated', async (t) => {
  const app = await startWeb(t);
  for (const url of ['/', '/projects/7/plans', '/invite?token=a.b', '/apiary']) {
    const { body, headers } = await app.inject(url);
    assert.equal(body, 'the page', url);
    assert.match(headers['cache-control'], /max-age=0/);
  }
});

test('a hashed file is sent compressed and cached for good', async (t) => {
  const app = await startWeb(t);
  const { headers } = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'br' } });
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /immutable/);
  assert.equal((await app.inject(SCRIPT)).body, 'the script');
});

test('a missing file, an unknown route and a file outside the build are refused', async (t) => {
  const app = await startWeb(t);
  for (const url of ['/_expo/static/js/web/old.js', '/..%2fsecret.txt', '/%00.js', '/%zz']) {
    const { statusCode, headers } = await app.inject(url);
    assert.ok(statusCode >= 400 && statusCode < 500, `${url}: ${statusCode}`);
    assert.doesNotMatch(headers['cache-control'] ?? '', /immutable/);
  }
  const unknown = await app.inject('/api/nothing');
  assert.deepEqual([unknown.statusCode, unknown.json().code], [404, 'not_found']);
  assert.ok(unknown.headers['x-bmf-time']);
});

test("the page runs only its own scripts, and talks only to this server and Sentry's", async (t) => {
  const app = await startWeb(t, { sentryDsn: 'https://key@sentry.example.com/7' });
  const { headers } = await app.inject('/');
  const policy = headers['content-security-policy'].split(';');
  for (const rule of [
    "default-src 'none'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "connect-src 'self' blob: data: https://sentry.example.com",
    "frame-ancestors 'none'",
  ]) {
    assert.ok(policy.includes(rule), rule);
  }
  assert.equal(headers['strict-transport-security'], undefined);
  assert.match((await app.inject('/api/health')).headers['content-security-policy'], /sandbox/);
});

test('behind a proxy, only its word that a request came over TLS counts', async (t) => {
  const [proxy, stranger] = ['192.0.2.1', '192.0.2.2'];
  const app = await startWeb(t, { trustProxy: proxy });
  // These addresses label injected requests. Nothing is sent to them.
  const ask = (url, remoteAddress, protocol) =>
    app.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } });
  for (const url of ['/', '/api/health']) {
    const { statusCode, headers } = await ask(url, proxy, 'https');
    assert.equal(statusCode, 200);
    assert.equal(headers['strict-transport-security'], 'max-age=31536000');
    assert.equal((await ask(url, proxy, 'http')).statusCode, 403);
    assert.equal((await ask(url, stranger, 'https')).statusCode, 403);
  }
});

test('with a certificate it serves HTTPS with HSTS, and no plain HTTP', async (t) => {
  const { root, folder, start } = await workshop(t);
  const tls = await makeCertificate(root);
  const { url } = await start({ ...tls, DATA_DIR: folder('data') });
  for (const [route, status] of [
    ['health', 200],
    ['users', 401],
  ]) {
    const request = https.get(`${url}/api/${route}`, { ca: await readFile(tls.TLS_CERT) });
    const [reply] = await once(request, 'response');
    assert.equal(reply.resume().statusCode, status);
    assert.equal(reply.headers['strict-transport-security'], 'max-age=31536000');
  }
  await assert.rejects(fetch(url.replace('https', 'http')));
});

test('without TLS it refuses to start beyond loopback, and creates nothing', async (t) => {
  const env = { HOST: '0.0.0.0', DATA_DIR: (await workshop(t)).folder('data') };
  const { exitCode, output } = await runBmf(['serve'], env);
  assert.equal(exitCode, 1);
  assert.match(output, /TLS_CERT/);
  assert.equal(existsSync(env.DATA_DIR), false);
});
