import { readRows, writeRows } from './entryRows.js';
import { overlay } from './overlay.js';
import { UNTRIED } from './queueItems.js';

/**
 * One write to the tablet. Changes to the queue, the state and entry rows gather in memory, and
 * `flush` stores each sort in one statement, since a statement is a round trip in a browser.
 */
export class Transaction {
  /** What the write touched, for the listeners. */
  touched = { entryIds: new Set(), projectIds: new Set(), queue: false };
  #rows;
  #staleRowIds;
  #changedItems;
  #removedSeqs;
  #changedState;
  #user;

  constructor({ query, queue, state, user }) {
    this.query = query;
    this.queue = queue;
    this.state = state;
    this.#user = user;
    this.#forgetPending();
  }

  setState(changes) {
    this.state = { ...this.state, ...changes };
    Object.assign(this.#changedState, changes);
  }

  /** Reads rows ahead of `row`. */
  async loadRows(ids) {
    const unread = [...new Set(ids)].filter((id) => id && !this.#rows.has(id));
    if (unread.length === 0) return;
    for (const id of unread) this.#rows.set(id, null);
    for (const row of await readRows(this.query, unread)) this.#rows.set(row.id, row);
  }

  row(id) {
    return this.#rows.get(id);
  }

  /** What the screen shows for a loaded row. */
  shown(id) {
    return this.row(id) ? overlay(this.row(id), this.queue.itemsOf(id), this.#user) : null;
  }

  putRow(row) {
    this.#rows.set(row.id, row);
    this.#staleRowIds.add(row.id);
    this.touch({ entryId: row.id, projectId: row.projectId });
  }

  /** For an entry that the server never had. */
  async forgetRow(id) {
    this.#rows.set(id, null);
    await this.query('delete from entries where id = $id', { id });
  }

  touch({ entryId, projectId }) {
    if (entryId) this.touched.entryIds.add(entryId);
    this.touched.projectIds.add(projectId);
  }

  /** An item that brings its own `seq` takes that place in the queue. */
  enqueue(items) {
    let { lastSeq } = this.state;
    const added = items.map((item) => ({ ...item, ...UNTRIED, seq: item.seq ?? ++lastSeq }));
    this.setState({ lastSeq });
    this.queue = this.queue.with(added);
    for (const item of added) {
      this.#changedItems.set(item.seq, item);
      this.#touchItem(item, { reshow: true });
    }
  }

  /** Gives each of `items` that is still waiting the properties from `changesFor(item)`. */
  updateItems(items, changesFor) {
    const updated = this.#stillWaiting(items).map((item) => ({ ...item, ...changesFor(item) }));
    if (updated.length === 0) return;
    this.queue = this.queue.with(updated);
    for (const item of updated) {
      this.#changedItems.set(item.seq, item);
      this.#touchItem(item, { reshow: false });
    }
  }

  dequeue(items) {
    const removed = this.#stillWaiting(items);
    if (removed.length === 0) return;
    this.queue = this.queue.without(removed);
    for (const item of removed) {
      this.#changedItems.delete(item.seq);
      this.#removedSeqs.add(item.seq);
      this.#touchItem(item, { reshow: true });
    }
  }

  #stillWaiting(items) {
    return items.map((item) => this.queue.current(item)).filter(Boolean);
  }

  #touchItem(item, { reshow }) {
    this.touched.queue = true;
    this.touch(item);
    if (reshow && item.entryId) this.#staleRowIds.add(item.entryId);
  }

  /** Call it also before SQL that must see the changes so far, or that changes entry rows. */
  async flush() {
    await this.loadRows(this.#staleRowIds);
    const staleIds = [...this.#staleRowIds].filter((id) => this.row(id));
    if (staleIds.length > 0) {
      const changes = staleIds.map((id) => ({ row: this.row(id), shown: this.shown(id) }));
      await writeRows(this.query, changes);
    }
    if (this.#removedSeqs.size > 0) {
      await this.query('delete from queue where seq in (select value from json_each($seqs))', {
        seqs: JSON.stringify([...this.#removedSeqs]),
      });
    }
    if (this.#changedItems.size > 0) {
      await this.query(
        "insert or replace into queue select value ->> 'seq', value from json_each($items)",
        { items: JSON.stringify([...this.#changedItems.values()]) },
      );
    }
    const changedState = Object.entries(this.#changedState);
    if (changedState.length > 0) {
      await this.query(
        'insert or replace into state select value ->> 0, value -> 1 from json_each($pairs)',
        { pairs: JSON.stringify(changedState) },
      );
    }
    this.#forgetPending();
  }

  #forgetPending() {
    this.#rows = new Map();
    this.#staleRowIds = new Set();
    this.#changedItems = new Map();
    this.#removedSeqs = new Set();
    this.#changedState = {};
  }
}
