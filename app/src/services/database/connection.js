import pLimit from 'p-limit';

const withDollars = (params) =>
  Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value ?? null]));

/**
 * Wraps an expo-sqlite database so that one job uses it at a time. The library lets any statement
 * join whichever transaction is open, to be rolled back with it.
 */
export function createConnection(sqlite) {
  const inTurn = pLimit(1);
  // Preparing and finalising are each a round trip to a worker in a browser.
  const statements = new Map();

  async function query(sql, params = {}) {
    if (!statements.has(sql)) statements.set(sql, await sqlite.prepareAsync(sql));
    const statement = statements.get(sql);
    try {
      const result = await statement.executeAsync(withDollars(params));
      return await result.getAllAsync();
    } catch (error) {
      statements.delete(sql);
      // Finalising a failed statement repeats its error.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  const session = {
    query,
    exec: (sql) => sqlite.execAsync(sql),
    async transaction(work) {
      await sqlite.execAsync('begin immediate');
      try {
        const result = await work();
        await sqlite.execAsync('commit');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and refuses to do so again.
        await Promise.allSettled([sqlite.execAsync('rollback')]);
        throw error;
      }
    },
  };

  return {
    /** Runs `job(session)` with the connection to itself. A job must not wait on the network. */
    use: (job) => inTurn(job, session),
    query: (sql, params) => inTurn(query, sql, params),
    close: () =>
      inTurn(async () => {
        for (const statement of statements.values()) await statement.finalizeAsync();
        statements.clear();
        await sqlite.closeAsync();
      }),
  };
}
