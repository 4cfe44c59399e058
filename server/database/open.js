import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Kysely, Migrator, PostgresAdapter } from 'kysely';
import * as firstSchema from './migrations/001-first-schema.js';
import * as listIndexes from './migrations/002-list-indexes.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = { '001-first-schema': firstSchema, '002-list-indexes': listIndexes };

/** Every table, each after those that it refers to. */
export const TABLES = firstSchema.TABLES;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('This database is from a newer version of bmf. Upgrade bmf to open it.');
  }
  if (error) throw error;
}

/** Opens PostgreSQL at `url`, or else the SQLite `file`, and brings it to the present format. */
export async function openDatabase({ file, url }) {
  if (!url) await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const db = new Kysely({ dialect: url ? postgresDialect(url) : sqliteDialect(file) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
