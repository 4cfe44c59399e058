import { MEGABYTE } from '@bmf/rules/limits';
import { recountDownloads } from './downloader.js';
import { draftPhotoIds } from './drafts.js';
import { markAbsent, pathOf, urlsOfPhoto } from './fileRecords.js';

// Room for about three days of photos, so the warning comes while something can be done.
export const LOW_SPACE_BYTES = 500 * MEGABYTE;
// Few enough that a save does not notice the wait.
const FILES_AT_A_TIME = 20;

export function createHousekeeping({ store, fileStore, fileCache, status, clock }) {
  /** Removes the next few files that nothing needs, oldest first. Gives whether there were any. */
  const removeSome = ({ expiredBy, kind }) =>
    fileCache.exclusively(async () => {
      const urls = await store.read(async (query, queue) => {
        const waitingIds = queue
          .items()
          .filter((item) => item.kind === 'photo')
          .map((item) => item.id);
        for (const id of waitingIds) fileCache.unsavedIds.delete(id);
        const keptIds = [...waitingIds, ...(await draftPhotoIds(query))];
        const rows = await query(
          `select url from files
           where expires_at <= $expiredBy and ($kind is null or kind = $kind)
             and url not in (select value from json_each($kept))
             and not (kind = 'staged' and url in (select value from json_each($unsaved)))
             and url not in (select url from wanted_files)
           order by expires_at limit $limit`,
          {
            expiredBy,
            kind,
            kept: JSON.stringify(keptIds.flatMap(urlsOfPhoto)),
            unsaved: JSON.stringify([...fileCache.unsavedIds].flatMap(urlsOfPhoto)),
            limit: FILES_AT_A_TIME,
          },
        );
        const found = rows.map((row) => row.url);
        if (found.length > 0) await markAbsent(query, found);
        return found;
      });
      if (urls.length === 0) return false;
      await fileStore.remove(urls.map(pathOf));
      await store.query('delete from files where url in (select value from json_each($urls))', {
        urls: JSON.stringify(urls),
      });
      return true;
    });

  async function isLow() {
    const freeBytes = await fileStore.freeBytes();
    const low = freeBytes < LOW_SPACE_BYTES;
    status.setStorage({ low, freeBytes });
    return low;
  }

  return {
    /** While space is low, gives up the full-size photos that the server has. */
    async freeSpace() {
      const synced = { expiredBy: Number.MAX_SAFE_INTEGER, kind: 'photo' };
      for (let removed = true; removed;) removed = (await isLow()) && (await removeSome(synced));
    },

    /** Removes old synced photos, photos never saved, and the files of projects that have gone. */
    async sweep() {
      for (let removed = true; removed;) removed = await removeSome({ expiredBy: clock.now() });
    },

    /** "Ready offline" must not outlive the files, which a restored device may lack. */
    async verifyWanted() {
      const wanted = await store.query(
        'select distinct url from wanted_files join files using (url) where whole',
      );
      const missing = new Set(await fileStore.missing(wanted.map(({ url }) => pathOf(url))));
      if (missing.size === 0) return;
      await store.write(async (tx) => {
        const urls = wanted.map(({ url }) => url).filter((url) => missing.has(pathOf(url)));
        await markAbsent(tx.query, urls);
        await recountDownloads(tx);
      });
    },
  };
}
