// Sent even when unchanged, since the office shows when a tablet last synced.
const REPEAT_AFTER_MS = 60_000;
// Keeps the body within the server's limit.
const MAX_PHOTOS = 5000;

/** Tells the office what this tablet has ready and what it has waiting. */
export function createReporter({ api, store, clock }, { run }) {
  let last = null;

  return async function report() {
    const ready = await store.query(
      'select id from projects where server is not null and pulled and files_done = files_total',
    );
    const byProject = [...store.queue.totalsByProject()];
    const body = {
      readyProjectIds: ready.map((row) => row.id),
      waiting: store.queue.totals().waiting,
      waitingByProject: Object.fromEntries(byProject.map(([id, { waiting }]) => [id, waiting])),
      waitingPhotos: store.queue
        .items()
        .filter((item) => item.kind === 'photo')
        .slice(0, MAX_PHOTOS)
        .map(({ entryId, slot }) => ({ entryId, slot })),
    };
    const text = JSON.stringify(body);
    if (text === last?.text && Math.abs(clock.now() - last.at) < REPEAT_AFTER_MS) return;
    await api.put('/sync/report', body, { signal: run.signal });
    last = { text, at: clock.now() };
  };
}
