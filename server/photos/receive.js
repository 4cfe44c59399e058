import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { choice, instant, matching, sha256, uuid } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { PHOTO_SOURCES } from '#rules/vocabulary';
import { sha256Of } from '../files/originals.js';
import { withUploadedBytes } from '../files/withUploadedBytes.js';
import { invalid } from '../http/problems.js';
import { toPhotoForm } from '../pictures/photoForm.js';
import { changeId, signedCopy } from '../sync/changes.js';

const UPLOAD = {
  what: 'A photo',
  maxBytes: LIMITS.photoBytes,
  schema: object({
    capturedAt: instant(),
    capturedOffset: matching(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'Use an offset such as +01:00'),
    photoId: uuid(),
    projectId: uuid(),
    changeId: changeId(),
    updatedAt: instant(),
    source: choice(PHOTO_SOURCES),
    sha256: sha256(),
    copy: signedCopy(),
  }),
};

/** The sender's word on when a photo was taken, filled in from what the picture itself says. */
function captureOf(fields, picture) {
  const capturedAt = fields.capturedAt ?? picture.capturedAt;
  if (!capturedAt) throw invalid({ capturedAt: 'Say when the photo was taken' });
  const ownOffset = capturedAt === picture.capturedAt ? picture.capturedOffset : null;
  return { capturedAt, capturedOffset: fields.capturedOffset ?? ownOffset ?? null };
}

/** Like `Promise.all`, but fails only once all have ended: their bytes are in a borrowed buffer. */
async function allEnded(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

async function checkedSha256({ fields, bytes }) {
  const received = await sha256Of(bytes);
  if (fields.sha256 && fields.sha256 !== received) {
    throw invalid({ sha256: 'The photo does not match its SHA-256, so it was damaged on the way' });
  }
  return received;
}

async function storePicture(files, { key, bytes }) {
  const picture = await toPhotoForm(bytes);
  await files.put(key, picture.bytes);
  return picture;
}

async function storePhoto(files, received) {
  const { key, fields, bytes } = received;
  // Damage on the way comes first, since it explains a picture that cannot be read.
  const [receivedSha256, picture] = await allEnded([
    checkedSha256(received),
    storePicture(files, received),
  ]);
  const photo = {
    id: fields.photoId ?? randomUUID(),
    sha256: picture.bytes === bytes ? receivedSha256 : await sha256Of(picture.bytes),
    widthPx: picture.widthPx,
    heightPx: picture.heightPx,
    ...captureOf(fields, picture),
    source: fields.source ?? null,
  };
  const file = { key, sha256: photo.sha256, bytes: picture.bytes.length };
  return { fields, photo, upload: { file, receivedSha256 } };
}

/**
 * Checks an upload's photos and stores them durably, all or none. Gives for each its `fields`, its
 * `photo` record and its `upload`.
 */
export function receivePhotos(request, fileNames) {
  const { files, now } = request.server;
  // Each upload has a file of its own, so a repeat can never overwrite the first.
  const withKey = (file) => ({ ...file, key: `photos/${now().slice(0, 10)}/${randomUUID()}.jpg` });
  return withUploadedBytes(request, { ...UPLOAD, fileNames }, async (uploaded) => {
    const received = uploaded.map(withKey);
    try {
      return await allEnded(received.map((each) => storePhoto(files, each)));
    } catch (error) {
      await Promise.allSettled(received.map(({ key }) => files.remove(key)));
      throw error;
    }
  });
}
