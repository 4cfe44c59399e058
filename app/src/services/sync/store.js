import { Queue } from './queue.js';
import { Transaction } from './transaction.js';

const INITIAL_STATE = {
  lastSeq: 0,
  labelCounters: {},
  recent: { details: null, materials: [], products: [] },
  cursor: '',
  projectIds: [],
  restoring: false,
  clockOffsetMs: 0,
  lastSyncAt: null,
};

function eventsFor({ entryIds, projectIds, queue }) {
  const ids = { entryIds: [...entryIds], projectIds: [...projectIds] };
  return [
    entryIds.size > 0 && { topic: 'entries', ...ids },
    projectIds.size > 0 && { topic: 'projects', projectIds: ids.projectIds },
    queue && { topic: 'queue' },
  ].filter(Boolean);
}

/** The tablet's database, with the queue and a little state mirrored in memory as committed. */
export async function openStore({ connection, user, emit }) {
  const items = await connection.query('select item from queue order by seq');
  const pairs = await connection.query('select key, value from state');
  const store = {
    queue: new Queue().with(items.map((row) => JSON.parse(row.item))),
    state: {
      ...INITIAL_STATE,
      ...Object.fromEntries(pairs.map(({ key, value }) => [key, JSON.parse(value)])),
    },

    query: connection.query,

    /** For a read that must see the rows and the queue at one moment. */
    read: (job) => connection.use(({ query }) => job(query, store.queue)),

    write: (work) =>
      connection.use(async ({ query, transaction }) => {
        const tx = new Transaction({ query, queue: store.queue, state: store.state, user });
        const result = await transaction(async () => {
          const value = await work(tx);
          await tx.flush();
          return value;
        });
        store.queue = tx.queue;
        store.state = tx.state;
        eventsFor(tx.touched).forEach(emit);
        return result;
      }),
  };
  return store;
}
