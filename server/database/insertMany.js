import { sql } from 'kysely';
import { isPostgres } from './open.js';
import { preparedInsert } from './prepared.js';

/** Inserts whole rows of one table, without building a query around each value. */
export async function insertMany(tx, table, rows) {
  if (rows.length === 0) return;
  if (isPostgres(tx)) {
    const name = sql.table(table);
    const given = sql`json_populate_recordset(null::${name}, ${JSON.stringify(rows)})`;
    await sql`insert into ${name} select * from ${given}`.execute(tx);
    return;
  }
  const insert = preparedInsert(table, Object.keys(rows[0]));
  for (const row of rows) await insert(tx, row);
}
