import { SelectQueryNode } from 'kysely';

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/** `{ name, givesRows }` by the text of each prepared query. */
export const statements = new Map();

function register({ sql, query }) {
  const givesRows = SelectQueryNode.is(query) || Boolean(query.returning);
  if (!statements.has(sql)) statements.set(sql, { name: `s${statements.size}`, givesRows });
}

/**
 * A query that is built once and run often, for the paths where building it would cost more
 * than running it. `build(db, given)` uses `given.name` wherever a value goes; the result is
 * called as `(db, { name })` and resolves to the rows.
 */
export function prepared(build) {
  const compiledByDatabase = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!compiledByDatabase.has(adapter)) {
      const built = build(db, placeholders).compile();
      compiledByDatabase.set(adapter, built);
      register(built);
    }
    const compiled = compiledByDatabase.get(adapter);
    const parameters = compiled.parameters.map((each) =>
      each instanceof Placeholder ? (values[each.name] ?? null) : each,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** Like `prepared`, for the first row or undefined. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values))[0];
}

export const columnsOf = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

export const preparedInsert = (table, names) =>
  prepared((db, given) => db.insertInto(table).values(columnsOf(given, names)));

/** Sets `names` on the row whose id is the `id` given. */
export const preparedUpdate = (table, names) =>
  prepared((db, given) =>
    db.updateTable(table).set(columnsOf(given, names)).where('id', '=', given.id),
  );

/**
 * Like `preparedUpdate`, but called as `(db, before, after)` and sets only the columns that differ:
 * SQLite rewrites each index whose column is named.
 */
export function preparedPatch(table, names) {
  const updates = new Map();
  return async (db, before, after) => {
    const changed = names.filter((name) => (after[name] ?? null) !== before[name]);
    if (changed.length === 0) return;
    const key = changed.join();
    if (!updates.has(key)) updates.set(key, preparedUpdate(table, changed));
    await updates.get(key)(db, after);
  };
}

export const preparedFind = (table) =>
  preparedRow((db, given) => db.selectFrom(table).selectAll().where('id', '=', given.id));
