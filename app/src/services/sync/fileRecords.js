import { photoPath, thumbnailPath } from '@bmf/rules/entryStatus';

const DAY_MS = 86_400_000;

// A file that is waiting, in a draft or wanted offline stays beyond its time.
const LIFE_MS = { staged: DAY_MS, photo: 30 * DAY_MS, thumbnail: 365 * DAY_MS, plan: 0 };

/** A file is known by its URL on the server, also before it has been sent. */
export const pathOf = (url) => url.replace(/^\/api\//, '').replace(/[^\w.-]/g, '_');

export const urlsOfPhoto = (photoId) => [photoPath(photoId), thumbnailPath(photoId)];

export function kindOf(url) {
  const [, , , photoId] = url.split('/');
  if (url === photoPath(photoId)) return 'photo';
  return url === thumbnailPath(photoId) ? 'thumbnail' : 'plan';
}

export function recordFiles(query, urls, { whole, staged, now }) {
  const rows = urls.map((url) => {
    const kind = staged ? 'staged' : kindOf(url);
    return [url, kind, Number(whole), now + LIFE_MS[kind]];
  });
  return query(
    `insert or replace into files
     select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each($rows)`,
    { rows: JSON.stringify(rows) },
  );
}

/** A photo's days on the tablet count from when the server has it. */
export async function keepSyncedPhotos(query, photoIds, now) {
  if (photoIds.length === 0) return;
  await recordFiles(query, photoIds.flatMap(urlsOfPhoto), { whole: true, now });
}

export const expirePhotos = (query, photoIds) =>
  query('update files set expires_at = 0 where url in (select value from json_each($urls))', {
    urls: JSON.stringify(photoIds.flatMap(urlsOfPhoto)),
  });

export const markAbsent = (query, urls) =>
  query('update files set whole = 0 where url in (select value from json_each($urls))', {
    urls: JSON.stringify(urls),
  });
