import { badgeCount } from '@bmf/rules/queue';
import { groupBy, isCreate, isFailed, laneOf } from './queueItems.js';

const bySeq = (a, b) => a.seq - b.seq;

// A delete goes first, since the photos that it discards would make the server refuse it.
function rank(item) {
  if (item.kind === 'delete') return 0;
  if (item.kind === 'entry') return isCreate(item) ? 1 : 2;
  return item.slot === 'before' ? 3 : 4;
}

const toLane = (id, items) => ({
  id,
  projectId: items[0].projectId,
  items: [...items].sort(bySeq),
  inSendOrder: [...items].sort((a, b) => rank(a) - rank(b) || bySeq(a, b)),
  waiting: badgeCount(items),
  failed: items.filter(isFailed).length,
  bytesLeft: items.reduce((sum, item) => sum + (item.photo?.bytes ?? 0), 0),
});

function totalsOf(lanes) {
  const totals = { waiting: 0, failed: 0, bytesLeft: 0 };
  lanes.forEach((lane) => {
    totals.waiting += lane.waiting;
    totals.failed += lane.failed;
    totals.bytesLeft += lane.bytesLeft;
  });
  return totals;
}

/**
 * The waiting items, by lane. A change gives a new queue that shares the lanes it left alone, so
 * an acknowledgement does not sort and count a whole backlog again.
 */
export class Queue {
  #byProject;

  constructor(lanes = new Map()) {
    this.lanes = lanes;
  }

  /** Every item, in the order in which it was queued. */
  items() {
    return [...this.lanes.values()].flatMap((lane) => lane.items).sort(bySeq);
  }

  itemsOf(laneId) {
    return this.lanes.get(laneId)?.items ?? [];
  }

  /** `item` as it now waits, if it still does. */
  current(item) {
    return this.itemsOf(laneOf(item)).find(({ id }) => id === item.id);
  }

  totals() {
    return totalsOf(this.lanes);
  }

  totalsByProject() {
    this.#byProject ??= new Map(
      [...groupBy(this.lanes.values(), (lane) => lane.projectId)].map(([id, lanes]) => [
        id,
        totalsOf(lanes),
      ]),
    );
    return this.#byProject;
  }

  /** With `items` added, or in place of those with their ids. */
  with(items) {
    return this.#changed(items, (others, given) => others.concat(given));
  }

  without(items) {
    return this.#changed(items, (others) => others);
  }

  #changed(items, combine) {
    const lanes = new Map(this.lanes);
    for (const [laneId, given] of groupBy(items, laneOf)) {
      const others = this.itemsOf(laneId).filter((item) => !given.some(({ id }) => id === item.id));
      const combined = combine(others, given);
      if (combined.length > 0) lanes.set(laneId, toLane(laneId, combined));
      else lanes.delete(laneId);
    }
    return new Queue(lanes);
  }
}
