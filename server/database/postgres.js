import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';

// A server that loses power in mid-write must not hold the write lock for the others.
const ABANDONED_TRANSACTION_MS = 60_000;

/** Has PostgreSQL plan each prepared query once a connection, which Kysely has no way to ask. */
class PreparingClient extends pg.Client {
  query(text, values) {
    return super.query({ text, values, name: statementNames.get(text) });
  }
}

export function postgresDialect(url) {
  const types = new pg.TypeOverrides();
  // Counts and sequence numbers stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    Client: PreparingClient,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  });
  // Unheard, a lost connection would end the process. The pool opens another when it needs one.
  const warn = (error) => process.emitWarning(`Lost a database connection: ${error.message}`);
  pool.on('error', warn);
  pool.on('acquire', (client) => client.on('error', warn));
  pool.on('release', (_, client) => client.off('error', warn));
  return new PostgresDialect({ pool });
}
