import { sql } from 'kysely';
import { object } from 'yup';
import { between, text, wholeNumber } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { valid } from './input.js';
import { invalid } from './problems.js';

const pageSchema = object({
  limit: wholeNumber(`Use a limit from 1 to ${LIMITS.maxPageSize}`, between(1, LIMITS.maxPageSize)),
  after: text(4000),
});

const toExpression = (column) => (typeof column === 'string' ? sql.ref(column) : column);

/** A sort key over a column's name or an expression, which must never be null. */
export const textKey = (column) => ({
  expression: toExpression(column),
  accepts: (value) => typeof value === 'string' && !value.includes('\0'),
  bind: sql.val,
});

export const numberKey = (column) => ({
  expression: toExpression(column),
  accepts: Number.isSafeInteger,
  // PostgreSQL would fail on a value too large for the column's own type.
  bind: (value) => sql`cast(${value} as bigint)`,
});

/** Sorts text without regard to case. */
export const nameKey = (column) => textKey(sql`lower(${sql.ref(column)})`);

function readPosition(after, keys) {
  const refusal = () => invalid({ after: 'Use the `next` of the previous page' });
  let values;
  try {
    values = JSON.parse(Buffer.from(after, 'base64url'));
  } catch {
    throw refusal();
  }
  const fits = Array.isArray(values) && values.length === keys.length;
  if (!fits || !keys.every((key, index) => key.accepts(values[index]))) throw refusal();
  return values.map((value, index) => keys[index].bind(value));
}

const aliasOf = (_, index) => `sortKey${index}`;

function readRows(query, keys, { after, direction, limit }) {
  const expressions = keys.map((key) => key.expression);
  let paged = query.select(expressions.map((each, index) => each.as(aliasOf(each, index))));
  for (const each of expressions) paged = paged.orderBy(each, direction);
  if (after) {
    const position = readPosition(after, keys);
    const beyond = direction === 'asc' ? '>' : '<';
    paged = paged
      .where(sql`(${sql.join(expressions)})`, beyond, sql`(${sql.join(position)})`)
      // Says nothing more, but SQLite seeks in an index on an expression only by a plain comparison.
      .where(expressions[0], `${beyond}=`, position[0]);
  }
  return paged.limit(limit).execute();
}

/** Like `readPage`, for a list of `[query, keys]` parts whose keys sort each after the last. */
export async function readPageOfParts(parts, params, direction = 'asc') {
  const page = valid(pageSchema, params);
  const limit = page.limit ?? LIMITS.defaultPageSize;
  const rows = [];
  for (const [query, keys] of parts) {
    const wanted = { after: page.after, direction, limit: limit + 1 - rows.length };
    if (wanted.limit > 0) rows.push(...(await readRows(query, keys, wanted)));
  }

  const aliases = parts[0][1].map(aliasOf);
  const last = rows.length > limit && aliases.map((alias) => rows[limit - 1][alias]);
  const withoutKeys = (row) =>
    Object.fromEntries(Object.entries(row).filter(([name]) => !aliases.includes(name)));
  return {
    items: rows.slice(0, limit).map(withoutKeys),
    next: last ? Buffer.from(JSON.stringify(last)).toString('base64url') : null,
  };
}

/**
 * One page of `query` as `{ items, next }`, by the `limit` and `after` in `params`. It seeks by
 * `keys`, the last of them unique, so a late page costs what the first does.
 */
export const readPage = (query, params, keys, direction) =>
  readPageOfParts([[query, keys]], params, direction);
