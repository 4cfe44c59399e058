import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { isLoopback, serverAddressSchema } from '#rules/serverAddress';

const isServerAddress = (origin) => serverAddressSchema.isValidSync({ origin });

function readPort(text = '8080') {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}

function readTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch (cause) {
    throw new Error(`TIME_ZONE must be a zone such as Europe/London, not "${timeZone}".`, {
      cause,
    });
  }
}

function readTls(certFile, keyFile) {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new Error('Set TLS_CERT and TLS_KEY together.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (cause) {
    throw new Error(`TLS_CERT and TLS_KEY must be a matching pair of PEM files: ${cause.message}`, {
      cause,
    });
  }
}

function readPublicUrl(text) {
  if (!text) return undefined;
  if (!isServerAddress(text)) {
    throw new Error(`PUBLIC_URL must look like https://field.example.com, not "${text}".`);
  }
  if (/[^/]\/[^/]/.test(text)) {
    throw new Error('PUBLIC_URL cannot have a path: the app needs a host name of its own.');
  }
  return serverAddressSchema.cast({ origin: text }).origin;
}

function readTrustProxy(text) {
  if (text?.split(',').some((address) => !isIP(address.trim().replace(/\/\d+$/, '')))) {
    throw new Error(`TRUST_PROXY must be the proxy's IP address or range, not "${text}".`);
  }
  return text;
}

function readSentryDsn(dsn) {
  if (!dsn) return undefined;
  if (!URL.canParse(dsn) || !new URL(dsn).username || !isServerAddress(new URL(dsn).origin)) {
    throw new Error('SENTRY_DSN must look like https://KEY@HOST/PROJECT.');
  }
  return dsn;
}

function readDatabaseUrl(url) {
  // The message leaves the value out, as it may hold a password.
  if (url && !/^postgres(ql)?:\/\//.test(url)) {
    throw new Error('DATABASE_URL must look like postgres://USER:PASSWORD@HOST/DATABASE.');
  }
  return url;
}

/** The settings in the environment. An empty variable counts as unset. */
export function readSettings(environment) {
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  return {
    port: readPort(env.PORT),
    host: env.HOST ?? '127.0.0.1',
    dataDir: path.resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: readDatabaseUrl(env.DATABASE_URL),
    tls: readTls(env.TLS_CERT, env.TLS_KEY),
    trustProxy: readTrustProxy(env.TRUST_PROXY),
    publicUrl: readPublicUrl(env.PUBLIC_URL),
    timeZone: readTimeZone(env.TIME_ZONE),
    setupToken: env.SETUP_TOKEN ?? randomBytes(24).toString('base64url'),
    sentryDsn: readSentryDsn(env.SENTRY_DSN),
  };
}

export function refusePlainHttp({ host, tls, trustProxy }) {
  if (isLoopback(host) || tls || trustProxy) return;
  throw new Error(
    `Plain HTTP is served only on a loopback address, and HOST is ${host}. ` +
      'Set TLS_CERT and TLS_KEY, or set TRUST_PROXY to the address of a proxy that ends TLS.',
  );
}

/** The address that this server has by itself, for when PUBLIC_URL gives none. */
export function ownUrl({ host, tls, port }) {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `${tls ? 'https' : 'http'}://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
