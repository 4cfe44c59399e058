import { MEGABYTE } from '@bmf/rules/limits';
import { retryDelayMs } from '@bmf/rules/queue';
import pLimit from 'p-limit';
import { ApiError, OfflineError } from '../api/errors.js';
import { DamagedDownloadError } from './fileCache.js';
import { waitLeft } from './sendOrder.js';

const AT_ONCE = 2;
// A count reads through every wanted file, so a long download is counted only so many times.
const PROGRESS_STEPS = 50;
// The last of the space is for new photos, which cannot be fetched again.
const RESERVED_BYTES = 100 * MEGABYTE;

/** Brings each project's count of files on the device up to date. */
export async function recountDownloads(tx) {
  const changed = await tx.query(
    `update projects set files_done = counts.done, files_total = counts.total
     from (
       select projects.id, coalesce(done, 0) as done, coalesce(total, 0) as total from projects
       left join (
         select project_id, count(*) as total, sum(whole) as done
         from wanted_files left join files using (url) group by project_id
       ) on project_id = projects.id
       where server is not null
     ) as counts
     where counts.id = projects.id and (files_done, files_total) <> (counts.done, counts.total)
     returning projects.id`,
  );
  for (const { id } of changed) tx.touch({ projectId: id });
}

/** Gives `downloadWanted()`, which fetches plans, and the Before photos of unfinished entries. */
export function createDownloader({ store, fileCache, status, clock }, { run, link }) {
  const failures = new Map();

  function canDownload() {
    const { freeBytes } = status.get().storage;
    return !run.signal.aborted && link.isOnline() && (freeBytes ?? Infinity) > RESERVED_BYTES;
  }

  async function download({ url, sha256 }) {
    if (!canDownload()) return;
    try {
      await fileCache.download(url, sha256, run.signal);
      failures.delete(url);
    } catch (error) {
      if (error instanceof OfflineError && !(await link.confirm())) return;
      const attempts = (failures.get(url)?.attempts ?? 0) + 1;
      failures.set(url, { attempts, nextTryAt: clock.now() + retryDelayMs(attempts) });
      const isExpected = [ApiError, OfflineError, DamagedDownloadError].some(
        (type) => error instanceof type,
      );
      if (!isExpected) throw error;
    }
  }

  return {
    forgetFailures: () => failures.clear(),

    async downloadWanted() {
      const lacking = await store.query(
        'select id from projects where server is not null and files_done < files_total limit 1',
      );
      if (lacking.length === 0) return;
      // The work that comes soonest is made ready first.
      const wanted = await store.query(
        `select url, sha256 from wanted_files as wanted join projects on projects.id = project_id
         where server is not null
           and not exists (select 1 from files where files.url = wanted.url and whole)
         order by server ->> 'status' = 'done', server ->> 'plannedDate' nulls last, project_id,
           kind = 'photo'`,
      );
      const limit = pLimit(AT_ONCE);
      const due = [...new Map(wanted.map((file) => [file.url, file])).values()].filter(
        ({ url }) => waitLeft(failures.get(url) ?? {}, clock.now()) === 0,
      );
      const step = Math.ceil(due.length / PROGRESS_STEPS);
      let ended = 0;
      async function downloadAndCount(file) {
        await download(file);
        ended += 1;
        if (ended % step === 0 && canDownload()) await store.write(recountDownloads);
      }
      await Promise.all(due.map((file) => limit(() => run.task(() => downloadAndCount(file)))));
      // Also when nothing was wanted: a screen may have fetched the last of them.
      if (due.length > 0 || wanted.length === 0) await store.write(recountDownloads);
    },
  };
}
