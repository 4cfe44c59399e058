import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statements } from './prepared.js';

// A server that loses power in mid-write must not hold the write lock for the others.
const ABANDONED_TRANSACTION_MS = 60_000;
const IN_TRANSACTION = 'T';

/**
 * Has PostgreSQL plan each prepared query once a connection, which Kysely has no way to ask.
 *
 * In a transaction, a prepared write that gives no rows is not waited for, which halves the round
 * trips under the write lock. If it fails, the next statement throws its error: at the latest, the
 * release of the savepoint or the commit.
 */
class PreparingClient extends pg.Client {
  #unconfirmed = [];

  async query(text, values) {
    const { name, givesRows = true } = statements.get(text) ?? {};
    const result = super.query({ text, values, name });
    if (!givesRows && this.getTransactionStatus() === IN_TRANSACTION) {
      this.#unconfirmed.push(result);
      // Until the next statement hears of it, a failure would end the process.
      result.catch(() => {});
      return { rows: [] };
    }
    const earlier = this.#unconfirmed.splice(0);
    await Promise.all(text.startsWith('rollback') ? [result] : [...earlier, result]);
    return result;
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
    pipeline: true,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  });
  // Unheard, a lost connection would end the process. The pool opens another when it needs one.
  const warn = (error) => process.emitWarning(`Lost a database connection: ${error.message}`);
  pool.on('error', warn);
  pool.on('acquire', (client) => client.on('error', warn));
  pool.on('release', (_, client) => client.off('error', warn));
  return new PostgresDialect({ pool });
}
