import Database from 'better-sqlite3';

const withoutDollars = (params) =>
  Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));

/**
 * A better-sqlite3 database in the shape of expo-sqlite's. Closing leaves the data, as a file's
 * would be left. `beforeCall(sql)` is awaited ahead of each statement, and may throw.
 */
export function asExpoDatabase(database, beforeCall = () => {}) {
  let isOpen = true;
  async function begin(sql) {
    if (!isOpen) throw new Error('Access to closed resource');
    await beforeCall(sql);
  }
  return {
    async execAsync(sql) {
      await begin(sql);
      database.exec(sql);
    },
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        async executeAsync(params) {
          await begin(sql);
          const values = withoutDollars(params);
          const rows = statement.reader ? statement.all(values) : (statement.run(values), []);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
    async closeAsync() {
      isOpen = false;
    },
  };
}

/** Stands in for the expo-sqlite module. `reset()` is a new device. */
export function createSqliteModule() {
  const databases = new Map();
  return {
    async openDatabaseAsync(name) {
      if (!databases.has(name)) databases.set(name, new Database(':memory:'));
      return asExpoDatabase(databases.get(name));
    },
    reset: () => databases.clear(),
  };
}
