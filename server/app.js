import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { LIMITS } from '#rules/limits';
import { isLoopback } from '#rules/serverAddress';
import { guardRoutes } from './auth/guard.js';
import { parseBodies } from './http/bodies.js';
import { answerError, answerUnknownRoute } from './http/errors.js';
import { logSerializers } from './http/logging.js';
import { addScope } from './http/scope.js';

const API_HEADERS = {
  // Tablets are shared, so no cache may keep one user's reply for the next.
  'cache-control': 'private, no-store',
  // Whatever was uploaded, it never runs as a page.
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

async function api(app) {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS).header('x-bmf-time', app.now());
    // On one machine, compressing a reply takes longer than sending it.
    if (isLoopback(request.ip)) request.headers['x-no-compression'] = 'true';
    done();
  });
  parseBodies(app);
  addScope(app);
  await guardRoutes(app);
  await app.register(multipart);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(autoload, {
    dir: import.meta.dirname,
    matchFilter: /^[\\/][^\\/]+[\\/]routes\.js$/,
    dirNameRoutePrefix: false,
    maxDepth: 1,
  });
}

/**
 * The API under /api, not yet listening. Every `server/<folder>/routes.js` is part of it.
 * `clock.now()` gives milliseconds, as `Date.now()` does.
 */
export async function createApp({ db, files, settings, clock = Date, fastifyOptions = {} }) {
  const { logger } = fastifyOptions;
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: answerError,
    ...fastifyOptions,
    logger: logger && { ...(logger === true ? {} : logger), serializers: logSerializers },
  });
  app.decorate('db', db);
  app.decorate('files', files);
  app.decorate('settings', settings);
  app.decorate('now', () => new Date(clock.now()).toISOString());
  app.register(api, { prefix: '/api' });
  return app;
}
