import { photoPath } from '@bmf/rules/entryStatus';
import { pathOf } from './fileRecords.js';
import { acknowledged, attemptFailed, outcomeOfError, refused } from './outcomes.js';
import { toChange } from './sendOrder.js';

const NOT_TRIED = 424;
const UNCONFIRMED = 'The server did not confirm that it has this';
const FILE_MISSING = 'The photo’s file is no longer on this tablet. Take the photo again.';
// The system may still be draining its buffers on a slow link, so each attempt waits longer.
const PHOTO_REPLY_MS = [45_000, 90_000, 180_000];

/** Sends small changes in one request, and gives an outcome for each that the server tried. */
export async function sendChanges({ api }, items, options) {
  const reply = await api.post('/sync/changes', { changes: items.map(toChange) }, options);
  const results = new Map(reply?.results?.map((result) => [result.changeId, result]));
  return items.flatMap((item) => {
    const { status, body } = results.get(item.id) ?? {};
    if (!status) return attemptFailed(item, UNCONFIRMED);
    if (status === NOT_TRIED) return [];
    return status < 300 ? acknowledged(item, body) : outcomeOfError(item, status, body);
  });
}

export async function sendPhoto({ api, fileStore }, item, options) {
  const { entryId, slot, projectId, photoId, updatedAt, copy } = item;
  const { capturedAt, capturedOffset, source, sha256 } = item.photo;
  const filePart = await fileStore.uploadPart(pathOf(photoPath(photoId)));
  if (!filePart) return [refused(item, FILE_MISSING, { ownFault: true })];

  const reply = await api.upload(
    `/entries/${entryId}/photos/${slot}`,
    { projectId, photoId, updatedAt, capturedAt, capturedOffset, source, sha256, copy },
    filePart,
    { ...options, replyMs: PHOTO_REPLY_MS[item.attempts] ?? PHOTO_REPLY_MS.at(-1) },
  );
  const isEchoed = reply?.photoId === photoId && reply.sha256 === sha256;
  return [isEchoed ? acknowledged(item, reply) : attemptFailed(item, UNCONFIRMED)];
}
