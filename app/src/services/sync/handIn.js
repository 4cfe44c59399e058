import { OfflineError } from '../api/errors.js';
import { createLink } from './link.js';
import { makeDue } from './queueActions.js';
import { createRun } from './run.js';
import { createSender } from './sender.js';

/**
 * Tries each waiting item once, as held work under its author's name. The tablet's `api` is a
 * planner's. `onProgress` and the result give `{ sent, left, total }`, counted as the badge does.
 */
export async function handIn(tablet, onProgress) {
  const { store, user } = tablet;
  const total = store.queue.totals().waiting;
  const progress = () => {
    const left = store.queue.totals().waiting;
    return { sent: total - left, left, total };
  };
  const run = createRun(tablet);
  const link = createLink(tablet, { run, onReconnect: () => sender.pump() });
  const sender = createSender(tablet, {
    run,
    link,
    getHeaders: () => ({ 'x-bmf-author': user.id }),
    onSent: () => onProgress?.(progress()),
  });

  await store.write((tx) => makeDue(tx, tx.queue.items()));
  sender.pump();
  await run.idle();
  run.stop();
  if (!link.isOnline()) throw new OfflineError();
  return progress();
}
