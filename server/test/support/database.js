import { randomBytes } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

export const usesPostgres = Boolean(serverUrl);

async function administer(statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/**
 * Where a test's own empty database is, as `openDatabase` takes it, and how to `drop` it: on the
 * PostgreSQL server of TEST_DATABASE_URL when that is set, and otherwise the SQLite `file`.
 */
export async function freshDatabase(file = ':memory:') {
  if (!usesPostgres) return { location: { file }, drop: async () => {} };
  const name = `bmf_test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${pg.escapeIdentifier(name)}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    location: { url: url.href },
    drop: () => administer(`drop database ${pg.escapeIdentifier(name)} with (force)`),
  };
}
