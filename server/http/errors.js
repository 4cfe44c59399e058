import { LIMITS } from '#rules/limits';
import { discardBody } from './bodies.js';
import { Problem, tooLarge } from './problems.js';

// As the file system, SQLite and PostgreSQL each say it.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** What the caller is told about `error`. A fault of the server's own is logged, not shown. */
export function toProblem(error, log) {
  if (error instanceof Problem) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge('A JSON body', LIMITS.jsonBytes);
  if (error.statusCode >= 400 && error.statusCode < 500) return new Problem('unreadable_request');
  log.error({ err: error }, 'A request failed');
  return new Problem(DISK_FULL_CODES.includes(error.code) ? 'disk_full' : 'server_fault');
}

export async function answerError(error, request, reply) {
  const { status, body } = toProblem(error, request.log);
  // A device that is cut off while it sends reports a network error and never sees the answer.
  const discarded = discardBody(request);
  if (status !== 413) await discarded;
  reply.removeHeader('connection').removeHeader('content-disposition');
  return reply.code(status).type('application/json').send(body);
}

export async function answerUnknownRoute() {
  throw new Problem('not_found');
}
