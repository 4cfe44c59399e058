import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '#rules/limits';
import { Problem } from '../http/problems.js';
import { passwordMatches } from './secrets.js';

const PAIRS_REMEMBERED = 100_000;

/**
 * Gives a password check that counts failures for each account and address together, so that one
 * person's mistakes lock out neither their office nor, from elsewhere, themselves.
 */
export async function limitedPasswordCheck(app) {
  await app.register(rateLimit, { global: false });
  app.decorateRequest('account', null);
  const failures = app.createRateLimit({
    max: LIMITS.failedSignIns,
    timeWindow: LIMITS.failedSignInWindowMs,
    cache: PAIRS_REMEMBERED,
    keyGenerator: (request) => `${request.ip} ${request.account}`,
  });

  return async (request, reply, { email, passwordHash, password }) => {
    request.account = email;
    async function refuseIfOver(options) {
      const { isExceeded, ttlInSeconds } = await failures(request, options);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new Problem('too_many_sign_ins');
    }
    await refuseIfOver({ increment: false });
    const matches = await passwordMatches(passwordHash, password);
    // Asked again, because guesses that arrive together all pass the first time.
    await refuseIfOver({ increment: !matches });
    return matches;
  };
}
