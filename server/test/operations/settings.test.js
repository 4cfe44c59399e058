import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ownUrl, readSettings, refusePlainHttp } from '../../settings.js';

test('the defaults serve ./data on loopback, and an empty variable is unset', () => {
  const { port, host, dataDir, tls, sentryDsn, setupToken } = readSettings({ PORT: '', HOST: '' });
  assert.deepEqual(
    { port, host, dataDir, tls, sentryDsn },
    {
      port: 8080,
      host: '127.0.0.1',
      dataDir: path.resolve('data'),
      tls: undefined,
      sentryDsn: undefined,
    },
  );
  assert.notEqual(setupToken, readSettings({}).setupToken);
});

for (const [name, value] of [
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['TIME_ZONE', 'Europe/Leeds'],
  ['PUBLIC_URL', 'http://field.example.com'],
  ['PUBLIC_URL', 'https://example.com/field'],
  ['DATABASE_URL', 'mysql://localhost/bmf'],
  ['SENTRY_DSN', 'https://sentry.example.com/1'],
  ['SENTRY_DSN', 'http://key@sentry.example.com/1'],
  ['TRUST_PROXY', 'true'],
  ['TLS_CERT', 'cert.pem'],
]) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(() => readSettings({ [name]: value }), new RegExp(name));
  });
}

test('a certificate that cannot be used is refused with the cause', () => {
  assert.throws(() => readSettings({ TLS_CERT: 'no.pem', TLS_KEY: 'no.pem' }), /TLS_CERT.*no\.pem/);
  const notPem = import.meta.filename;
  assert.throws(() => readSettings({ TLS_CERT: notPem, TLS_KEY: notPem }), /pair of PEM files/);
});

test('plain HTTP is allowed only on loopback or behind a declared proxy', () => {
  for (const HOST of ['0.0.0.0', '::', 'field.example.com', '127.0.0.1.example.com']) {
    assert.throws(() => refusePlainHttp(readSettings({ HOST })), /TLS_CERT.*TRUST_PROXY/);
    refusePlainHttp(readSettings({ HOST, TRUST_PROXY: '127.0.0.1, 127.0.1.0/24' }));
  }
  for (const HOST of ['localhost', '::1', '127.0.0.2']) refusePlainHttp(readSettings({ HOST }));
});

test("the server's own address is one that a browser can open", () => {
  assert.equal(ownUrl({ host: '::1', port: 80 }), 'http://[::1]:80');
  assert.equal(ownUrl({ host: '0.0.0.0', port: 8443, tls: {} }), 'https://localhost:8443');
});
