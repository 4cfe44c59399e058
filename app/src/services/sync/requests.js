import { photoPath } from '@bmf/rules/entryStatus';
import { ApiError } from '../api/errors.js';
import { pathOf } from './fileRecords.js';
import { acknowledged, attemptFailed, isRefusal, outcomeOfError, refused } from './outcomes.js';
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

async function fileOf(fileStore, item) {
  const { slot, projectId, photoId, updatedAt, copy } = item;
  const { capturedAt, capturedOffset, source, sha256 } = item.photo;
  return {
    name: slot,
    fields: { projectId, photoId, updatedAt, capturedAt, capturedOffset, source, sha256, copy },
    part: await fileStore.uploadPart(pathOf(photoPath(photoId))),
  };
}

function outcomeOfEcho(item, body) {
  const isEchoed = body?.photoId === item.photoId && body.sha256 === item.photo.sha256;
  return isEchoed ? acknowledged(item, body) : attemptFailed(item, UNCONFIRMED);
}

async function sendPhoto({ api, fileStore }, item, options) {
  const { fields, part } = await fileOf(fileStore, item);
  if (!part) return [refused(item, FILE_MISSING, { ownFault: true })];
  const path = `/entries/${item.entryId}/photos/${item.slot}`;
  return [outcomeOfEcho(item, await api.upload(path, [{ fields, part }], options))];
}

/** Gives null if one of the two is at fault. The server then keeps neither. */
async function sendPair({ api, fileStore }, items, options) {
  const files = await Promise.all(items.map((item) => fileOf(fileStore, item)));
  if (!files.every(({ part }) => part)) return null;
  try {
    const reply = await api.upload(`/entries/${items[0].entryId}/photos`, files, options);
    return items.map((item, index) => outcomeOfEcho(item, reply?.results?.[index]?.body));
  } catch (error) {
    if (error instanceof ApiError && isRefusal(error.status, error.body)) return null;
    throw error;
  }
}

/** Sends a photo, or a Before with its After. A refused pair goes singly, to blame the right one. */
export async function sendPhotos(tablet, items, request) {
  const [first] = items;
  const options = { ...request, replyMs: PHOTO_REPLY_MS[first.attempts] ?? PHOTO_REPLY_MS.at(-1) };
  const ofPair = items.length > 1 && (await sendPair(tablet, items, options));
  return ofPair || sendPhoto(tablet, first, options);
}
