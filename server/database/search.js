import { sql } from 'kysely';
import { isPostgres } from './open.js';

/** Whether `column` holds the `typed` text in any case. A typed % or _ stands for itself. */
export function contains(db, column, typed) {
  const text = sql.ref(column);
  const pattern = `%${typed.replace(/[!%_]/g, '!$&')}%`;
  if (isPostgres(db)) return sql`lower(${text}) like lower(${pattern}) escape '!'`;
  // SQLite's like ignores the case of A to Z by itself, in a tenth of the time.
  if (/^\p{ASCII}*$/u.test(typed)) return sql`${text} like ${pattern} escape '!'`;
  return sql`lower_any(${text}) like lower_any(${pattern}) escape '!'`;
}

/** Narrows `query` to rows whose columns equal those of `filters` that have a value. */
export function whereGiven(query, table, filters) {
  return Object.entries(filters)
    .filter(([, value]) => value != null)
    .reduce((narrowed, [name, value]) => narrowed.where(`${table}.${name}`, '=', value), query);
}

export const anyRow = async (query) =>
  Boolean(await query.select(sql.lit(1).as('one')).limit(1).executeTakeFirst());
