import { isLoopback } from '#rules/serverAddress';

/** Behind a proxy, refuses whatever reached the server from another machine without TLS. */
export function requireTls(app) {
  app.addHook('onRequest', (request, reply, done) => {
    // Fastify believes X-Forwarded-For and X-Forwarded-Proto only from the declared proxy.
    if (request.protocol === 'https' || isLoopback(request.ip.replace(/^::ffff:/, ''))) {
      done();
      return;
    }
    reply.code(403).send({
      code: 'tls_required',
      message: 'Use the https:// address. A proxy must send X-Forwarded-Proto: https',
    });
  });
}
