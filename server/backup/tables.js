import { sql } from 'kysely';
import { insertMany } from '../database/insertMany.js';
import { isPostgres, TABLES } from '../database/open.js';

const BATCH_ROWS = 500;

/** A table's rows, a batch at a time. On PostgreSQL, `db` must be a transaction. */
export async function* batchesOf(db, table) {
  const query = db.selectFrom(table).selectAll();
  if (isPostgres(db)) {
    await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    const next = async () =>
      (await sql`fetch ${sql.lit(BATCH_ROWS)} from batches`.execute(db)).rows;
    for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
    await sql`close batches`.execute(db);
    return;
  }
  let rows = [];
  for await (const row of query.stream()) {
    if (rows.push(row) < BATCH_ROWS) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

/** Fills a new database, through its transaction `tx`, with every row of `source`. */
export async function copyTables(source, tx) {
  await tx.deleteFrom('counters').execute();
  for (const table of TABLES) {
    for await (const rows of batchesOf(source, table)) await insertMany(tx, table, rows);
  }
}
