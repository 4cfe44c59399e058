import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { contentPolicy } from './contentPolicy.js';

export const WEB_BUILD = path.resolve(import.meta.dirname, '../../web');

// The export puts a hash of the contents in the names of the files in these folders.
const HASHED = /^\/(_expo\/static|assets)\//;

/** A plugin that serves the web build's files, and its page at every other address but the API's. */
export async function webApp(app, { root = WEB_BUILD }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(app.settings) },
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  });
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.{br,gz}'],
    setHeaders(reply) {
      if (!HASHED.test(reply.request.url)) return;
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [address] = request.url.split('?');
    // A missing script must be a 404: the page in its place would be cached as that script.
    const isScreen = !HASHED.test(address) && !path.posix.extname(address);
    if (isScreen && ['GET', 'HEAD'].includes(request.method)) return reply.sendFile('index.html');
    return reply.code(404).send({ code: 'not_found', message: 'Nothing is at this address' });
  });
}
