import { photoPath, thumbnailPath } from '@bmf/rules/entryStatus';
import pLimit from 'p-limit';
import { OfflineError } from '../api/errors.js';
import { SaveError, saving } from './errors.js';
import { kindOf, pathOf, recordFiles, urlsOfPhoto } from './fileRecords.js';

export class DamagedDownloadError extends Error {
  constructor() {
    super('The file arrived damaged');
    this.name = 'DamagedDownloadError';
  }
}

/** Plans and photos on the device. `onStaged` follows each photo that takes up room. */
export function createFileCache({ store, fileStore, api, clock, newId, sha256 }, { onStaged }) {
  // Keeps a download and a sweep from working on one file at once. Staging never waits for it.
  const exclusively = pLimit(1);
  const downloads = new Map();
  // Staged in this sitting and not yet saved: a form may hold them, whatever the clock says.
  const unsavedIds = new Set();

  async function fetchAndKeep(url, expectedSha256, signal) {
    const bytes = await api.download(url, { signal });
    const isDamaged = expectedSha256 ? (await sha256(bytes)) !== expectedSha256 : !bytes.length;
    if (isDamaged) throw new DamagedDownloadError();
    await exclusively(async () => {
      await recordFiles(store.query, [url], { whole: false, now: clock.now() });
      await fileStore.write(pathOf(url), bytes);
      await recordFiles(store.query, [url], { whole: true, now: clock.now() });
    });
  }

  function download(url, expectedSha256, signal) {
    if (!downloads.has(url)) {
      const done = fetchAndKeep(url, expectedSha256, signal).finally(() => downloads.delete(url));
      downloads.set(url, done);
    }
    return downloads.get(url);
  }

  async function downloadAndOpen(url) {
    const [wanted] = await store.query('select sha256 from wanted_files where url = $url', { url });
    await download(url, wanted?.sha256);
    return fileStore.open(pathOf(url));
  }

  /** A photo and its thumbnail stand in for one another. */
  function openOtherSize(url) {
    const other = urlsOfPhoto(url.split('/')[3]).find((size) => size !== url);
    return fileStore.open(pathOf(other));
  }

  return {
    exclusively,
    unsavedIds,
    download,

    async open(url) {
      const kind = kindOf(url);
      const local =
        (await fileStore.open(pathOf(url))) ?? (kind === 'thumbnail' && (await openOtherSize(url)));
      if (local) return local;
      try {
        return await downloadAndOpen(url);
      } catch (error) {
        const smaller =
          error instanceof OfflineError && kind === 'photo' && (await openOtherSize(url));
        if (!smaller) throw error;
        return smaller;
      }
    },

    /** Stores a new photo whole, ready for a save to attach. */
    stage: saving(async ({ bytes, thumbnailBytes, ...details }) => {
      if (!bytes?.length) throw new SaveError('empty_photo', 'The photo is empty. Take it again.');
      const { widthPx, heightPx, capturedAt, capturedOffset = null, source } = details;
      const id = newId();
      unsavedIds.add(id);
      try {
        const record = { whole: true, staged: true, now: clock.now() };
        await recordFiles(store.query, urlsOfPhoto(id), record);
        await fileStore.write(pathOf(photoPath(id)), bytes);
        if (thumbnailBytes) await fileStore.write(pathOf(thumbnailPath(id)), thumbnailBytes);
      } finally {
        onStaged();
      }
      const file = { id, sha256: await sha256(bytes), bytes: bytes.length };
      return { ...file, widthPx, heightPx, capturedAt, capturedOffset, source, marks: [] };
    }),

    async requireStaged(photoIds) {
      if (photoIds.length === 0) return;
      const missing = await fileStore.missing(photoIds.map((id) => pathOf(photoPath(id))));
      if (missing.length > 0) {
        throw new SaveError(
          'photo_missing',
          'The photo is no longer on this tablet. Take it again.',
        );
      }
    },
  };
}
