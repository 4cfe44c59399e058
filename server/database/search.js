import { sql } from 'kysely';

/** Whether `column` holds the `typed` text in any case. A typed % or _ stands for itself. */
export function contains(column, typed) {
  const pattern = `%${typed.replace(/[!%_]/g, '!$&')}%`;
  return sql`lower(${sql.ref(column)}) like lower(${pattern}) escape '!'`;
}

/** Narrows `query` to rows whose columns equal those of `filters` that have a value. */
export function whereGiven(query, table, filters) {
  return Object.entries(filters)
    .filter(([, value]) => value != null)
    .reduce((narrowed, [name, value]) => narrowed.where(`${table}.${name}`, '=', value), query);
}

export const anyRow = async (query) =>
  Boolean(await query.select(sql.lit(1).as('one')).limit(1).executeTakeFirst());
