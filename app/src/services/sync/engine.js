import { ApiError, OfflineError } from '../api/errors.js';
import { createDownloader } from './downloader.js';
import { createHousekeeping } from './housekeeping.js';
import { createLink } from './link.js';
import { postponeIfUnseen } from './outcomes.js';
import { createPuller } from './puller.js';
import { makeDue } from './queueActions.js';
import { createReporter } from './report.js';
import { createRun } from './run.js';
import { createSender } from './sender.js';

const POLL_EVERY_MS = 10_000;
const TIDY_EVERY_MS = 3_600_000;

/** Sends, pulls, downloads and tidies until it is stopped. `restart` replaces it with another. */
export function startEngine(tablet, restart) {
  const { store } = tablet;
  const run = createRun(tablet);
  const link = createLink(tablet, { run, onReconnect: () => run.task(catchUp) });
  const sender = createSender(tablet, {
    run,
    link,
    onSent,
    getHeaders: () => ({ 'x-bmf-cursor': store.state.cursor }),
    isPaused: () => store.state.restoring,
    review: (outcome) => postponeIfUnseen(outcome, store.state.projectIds),
  });
  const downloader = createDownloader(tablet, { run, link });
  const housekeeping = createHousekeeping(tablet);
  const pull = createPuller(tablet, { run });
  const sendReport = createReporter(tablet, { run });
  const pollTimer = run.timer(() => poll());
  const tidyTimer = run.timer(() => tidy());

  /** Work that the next poll repeats, so an answer that is no use needs no more than a look. */
  const whileOnline = (work) =>
    run.repeatable(async () => {
      if (!link.isOnline()) return;
      try {
        await work();
      } catch (error) {
        if (error instanceof OfflineError) await link.confirm();
        else if (!(error instanceof ApiError)) throw error;
      }
    });

  const report = whileOnline(sendReport);
  const freeSpace = run.repeatable(housekeeping.freeSpace);

  const download = whileOnline(async () => {
    await downloader.downloadWanted();
    report();
  });

  const tidy = run.repeatable(async () => {
    tidyTimer.after(TIDY_EVERY_MS);
    await housekeeping.sweep();
    await freeSpace();
  });

  const poll = whileOnline(async () => {
    pollTimer.after(POLL_EVERY_MS);
    const { restoring, projectIds } = store.state;
    const result = await pull();
    // Answers still on their way may come from the server as it was before the restore.
    if (result === 'reset') return restart();
    if (restoring) sender.pump();
    if (projectIds.some((id) => !store.state.projectIds.includes(id))) tidy();
    report();
    download();
  });

  function onSent(items) {
    const isProjectAction = (item) => !item.entryId;
    if (items.some(isProjectAction)) poll();
    else if (items[0].kind !== 'photo' || store.queue.lanes.size === 0) report();
  }

  /** Tries at once everything that was waiting for its next try. */
  async function catchUp() {
    const isWaiting = (item) => item.nextTryAt && !item.refused;
    if (store.queue.items().some(isWaiting))
      await store.write((tx) => makeDue(tx, tx.queue.items().filter(isWaiting)));
    downloader.forgetFailures();
    sender.pump();
    await Promise.all([poll(), sender.smallChangesSent()]);
  }

  run.task(catchUp);
  run.task(async () => {
    await housekeeping.verifyWanted();
    await tidy();
  });

  return {
    stop: run.stop,
    idle: run.idle,
    freeSpace,
    onQueueChange: () => run.task(sender.pump),
    reconnect: () => run.task(() => link.isOnline() || link.check()),
    now: () =>
      run.task(async () => {
        freeSpace();
        if (link.isOnline() || (await link.check())) await catchUp();
      }),
  };
}
