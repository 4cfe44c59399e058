import { createHmac, randomUUID } from 'node:crypto';
import { takeLabelCode } from '../entries/labels.js';
import { Problem } from '../http/problems.js';
import { presentUser } from '../users/accounts.js';
import { hashSecret, newSecret, sameSecret } from './secrets.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const IDLE_SESSION_MS = 180 * 24 * 60 * 60_000;

// A refresh token is `secret.generation.signature`, and only the secret's hash is stored. Using
// one retires the earlier generations and gives the next. So a token works until its successor is
// used, and one issued after a backup still works once that backup is restored.
function refreshToken(app, secret, generation) {
  const signed = `${secret}.${generation}`;
  return `${signed}.${createHmac('sha256', app.tokenSecret).update(signed).digest('base64url')}`;
}

function loginReply(app, { user, session, secret, generation }) {
  const issuedAt = Math.floor(Date.parse(app.now()) / 1000);
  const claims = { sub: user.id, sid: session.id, iat: issuedAt };
  return {
    accessToken: app.jwt.sign({ ...claims, exp: issuedAt + ACCESS_TOKEN_SECONDS }),
    refreshToken: refreshToken(app, secret, generation),
    user: presentUser(user),
    labelCode: session.labelCode,
    timeZone: app.settings.timeZone,
  };
}

const idleSince = (app) => new Date(Date.parse(app.now()) - IDLE_SESSION_MS).toISOString();

export async function startSession(app, tx, user) {
  const secret = newSecret();
  const session = {
    id: randomUUID(),
    userId: user.id,
    secretHash: hashSecret(secret),
    labelCode: await takeLabelCode(tx),
    refreshedAt: app.now(),
  };
  await endSessions(tx, user.id).where('refreshedAt', '<', idleSince(app)).execute();
  await tx.insertInto('sessions').values(session).execute();
  return loginReply(app, { user, session, secret, generation: 0 });
}

/** The session that a refresh token opens, or undefined. */
async function findSession(app, tx, token) {
  const [, secret, digits] = /^([\w-]+)\.(\d{1,9})\./.exec(token) ?? [];
  const generation = Number(digits);
  if (!secret || !sameSecret(token, refreshToken(app, secret, generation))) return undefined;
  const session = await tx
    .selectFrom('sessions')
    .selectAll()
    .where('secretHash', '=', hashSecret(secret))
    .where('refreshedAt', '>=', idleSince(app))
    .executeTakeFirst();
  return session && { session, secret, generation };
}

export async function refreshSession(app, tx, token) {
  const { session, secret, generation } = (await findSession(app, tx, token)) ?? {};
  if (!session || generation < session.generation) throw new Problem('not_signed_in');
  const user = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  if (!user.active) throw new Problem('not_signed_in');
  await tx
    .updateTable('sessions')
    .set({ generation, refreshedAt: app.now() })
    .where('id', '=', session.id)
    .execute();
  return loginReply(app, { user, session, secret, generation: generation + 1 });
}

export async function endSession(app, tx, token) {
  const found = await findSession(app, tx, token);
  if (found) await tx.deleteFrom('sessions').where('id', '=', found.session.id).execute();
}

/** The query that signs a user out everywhere, to narrow or to execute. */
export const endSessions = (tx, userId) => tx.deleteFrom('sessions').where('userId', '=', userId);
