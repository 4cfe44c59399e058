import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';

const CACHED_STATEMENTS = 500;
const CHECKPOINT_PAGES = 5000;
const BUSY_TIMEOUT_MS = 30_000;

const toStored = (value) => (typeof value === 'boolean' ? Number(value) : value);

/** A statement that takes and gives booleans, as PostgreSQL's do. */
function withBooleans(statement) {
  const columns = statement.reader ? statement.columns() : [];
  const flags = columns.filter(({ type }) => type?.toLowerCase() === 'boolean');
  const fromStored = (row) => {
    for (const { name } of flags) if (row[name] !== null) row[name] = row[name] === 1;
    return row;
  };
  return {
    reader: statement.reader,
    run: (values) => statement.run(values.map(toStored)),
    all: (values) => statement.all(values.map(toStored)).map(fromStored),
    *iterate(values) {
      for (const row of statement.iterate(values.map(toStored))) yield fromStored(row);
    },
  };
}

// Kysely would migrate SQLite outside a transaction, and half a schema never opens again.
class AtomicAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicDialect extends SqliteDialect {
  createAdapter() {
    return new AtomicAdapter();
  }
}

export function sqliteDialect(file) {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // A reopened WAL database would otherwise stop syncing each commit.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Each write's savepoint would otherwise copy its pages to a file, tripling the bytes written.
  database.pragma('temp_store = MEMORY');
  // A checkpoint syncs twice on the event loop, and the default brings one every 100 writes or so.
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  // SQLite's own lower() knows only A to Z.
  database.function('lower_any', { deterministic: true }, (text) => text?.toLowerCase() ?? null);

  const statements = new Map();
  function prepare(text) {
    if (!statements.has(text)) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      // Taking the write lock at once lets a second process wait for it instead of failing.
      const statement = database.prepare(text === 'begin' ? 'begin immediate' : text);
      statements.set(text, withBooleans(statement));
    }
    return statements.get(text);
  }

  return new AtomicDialect({
    database: {
      prepare,
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}
