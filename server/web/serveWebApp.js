import path from 'node:path';
import fastifyStatic from '@fastify/static';

export const WEB_BUILD = path.resolve(import.meta.dirname, '../../web');

// The export puts a hash of the contents in these files' names.
const HASHED = /^(_expo\/static|assets)\//;

/** Serves the web build's files, and its page for every other address outside /api. */
export async function serveWebApp(app, root = WEB_BUILD) {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });

  app.get('/*', (request, reply) => {
    const address = request.params['*'];
    if (/^api(\/|$)/.test(address)) return reply.callNotFound();
    // A missing script must be a 404: the page in its place would be cached as that script.
    const file = path.posix.extname(address) ? address : 'index.html';
    return reply.sendFile(file, HASHED.test(file) ? { maxAge: '1y', immutable: true } : {});
  });
}
