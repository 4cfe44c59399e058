import { isLoopback } from '#rules/serverAddress';

// Without includeSubDomains, since the firm's other hosts are not this server's to bind.
const FOR_A_YEAR = 'max-age=31536000';

// Fastify believes X-Forwarded-For and X-Forwarded-Proto only from the declared proxy.
const isPrivate = (request) =>
  request.protocol === 'https' || isLoopback(request.ip.replace(/^::ffff:/, ''));

/** Holds browsers to HTTPS, and refuses whatever came from another machine without it. */
export function requireTls(app) {
  app.addHook('onRequest', (request, reply, done) => {
    if (isPrivate(request)) return done();
    reply.code(403).send({
      code: 'tls_required',
      message: 'Use the https:// address. A proxy must send X-Forwarded-Proto: https',
    });
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('strict-transport-security', FOR_A_YEAR);
    done();
  });
}
