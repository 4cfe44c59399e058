import { recountDownloads } from './downloader.js';
import { storeEntries, storeProjects } from './pulledPage.js';
import { beginRestore, offerAgain } from './restore.js';
import { settleScope } from './scope.js';

// A save waits for at most one page to be stored.
const PAGE_SIZE = 500;
// A poll with nothing new writes nothing, until the stored time or offset is this far out.
const STALE_TIME_MS = 60_000;
const STALE_OFFSET_MS = 1000;

const isEmpty = (page) =>
  page.items.length + page.entries.length + page.deletedEntryIds.length === 0;

const isSameSet = (a, b) => String([...a].sort()) === String([...b].sort());

/** Gives `pull()`, which resolves to `changed`, `unchanged`, or `reset` for a restored server. */
export function createPuller(tablet, { run }) {
  const { api, store, status, serverNow } = tablet;
  let wasCut = true;

  function isWorthStoring(page, answeredIds) {
    const { state } = store;
    return (
      wasCut ||
      !isEmpty(page) ||
      answeredIds.length > 0 ||
      !isSameSet(page.projectIds, state.projectIds) ||
      Math.abs(serverNow() - Date.parse(state.lastSyncAt)) > STALE_TIME_MS ||
      Math.abs(api.clockOffset() - state.clockOffsetMs) > STALE_OFFSET_MS
    );
  }

  async function finish(tx, page, answeredIds, at) {
    const answered = await tx.query(
      `update projects set answer = null, pulled = 1
       where server is not null and (answer ->> 'changeId' in (select value from json_each($ids))
         or (answer is null and not pulled))
       returning id`,
      { ids: JSON.stringify(answeredIds) },
    );
    for (const { id } of answered) tx.touch({ projectId: id });
    if (tx.state.restoring) await offerAgain(tx, tablet);
    await settleScope(tx, page.projectIds, at);
    await recountDownloads(tx);
    tx.setState({ lastSyncAt: at });
  }

  const storePage = (page, answeredIds, at) =>
    store.write(async (tx) => {
      if (run.signal.aborted) return;
      await storeProjects(tx, page.items);
      await storeEntries(tx, page, tablet.labelCode);
      tx.setState({ cursor: page.cursor, clockOffsetMs: api.clockOffset() });
      if (page.hasMore) return;
      await tx.flush();
      await finish(tx, page, answeredIds, at);
    });

  async function pullPages() {
    // Answers that came before this pull began are in what it brings.
    const answers = await store.query(
      "select answer ->> 'changeId' as id from projects where answer is not null",
    );
    const answeredIds = answers.map((answer) => answer.id);
    let result = 'unchanged';
    for (let hasMore = true; hasMore;) {
      const params = { updatedSince: store.state.cursor, limit: PAGE_SIZE };
      const page = await api.get('/projects', params, { signal: run.signal });
      const at = new Date(serverNow()).toISOString();
      hasMore = page.hasMore;
      if (hasMore || isWorthStoring(page, answeredIds)) {
        await storePage(page, answeredIds, at);
        result = 'changed';
      }
      wasCut = hasMore;
      if (!hasMore) status.set({ online: true, lastSyncAt: at });
    }
    return result;
  }

  return async function pull() {
    try {
      return await pullPages();
    } catch (error) {
      if (error.code !== 'cursor_reset') throw error;
      await store.write(beginRestore);
      return 'reset';
    }
  };
}
