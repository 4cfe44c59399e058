import jwt from '@fastify/jwt';
import { accessOf } from '#rules/vocabulary';
import { preparedRow } from '../database/prepared.js';
import { Problem } from '../http/problems.js';

const VERIFIED_TOKENS_KEPT = 2000;

// Read on every request, so that a change of role or a deactivation takes effect at once.
const findCaller = preparedRow((db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'name', 'role', 'isAdmin', 'organisationId', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('active', '=', true),
);

function readAccessToken(app, authorization = '') {
  const [, token] = /^bearer (\S+)$/i.exec(authorization) ?? [];
  let claims;
  try {
    claims = app.jwt.verify(token);
  } catch {
    throw new Problem('not_signed_in');
  }
  // Expiry follows the app's clock, which the library cannot be given.
  if (claims.exp * 1000 <= Date.parse(app.now())) throw new Problem('not_signed_in');
  return claims;
}

/** Sets `request.caller`, and refuses whoever the route's access option does not name. */
export async function guardRoutes(app) {
  const { tokenSecret } = await app.db
    .selectFrom('counters')
    .select('tokenSecret')
    .executeTakeFirstOrThrow();
  app.decorate('tokenSecret', tokenSecret);
  await app.register(jwt, {
    secret: tokenSecret,
    verify: { algorithms: ['HS256'], ignoreExpiration: true, cache: VERIFIED_TOKENS_KEPT },
  });
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.isPublic && !config?.mayCall) {
      throw new Error(
        `${method} ${url} must say who may call it, with an option of auth/access.js`,
      );
    }
  });

  app.addHook('onRequest', async (request, reply) => {
    const { isPublic, mayCall } = request.routeOptions.config;
    if (isPublic || request.is404) return;
    const { sid } = readAccessToken(app, request.headers.authorization);
    request.caller = await findCaller(app.db, { sessionId: sid });
    if (!request.caller) throw new Problem('not_signed_in');
    reply.header('x-bmf-access', accessOf(request.caller));
    if (!mayCall(request.caller)) throw new Problem('forbidden');
  });
}
