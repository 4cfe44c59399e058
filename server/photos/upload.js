import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { photoPath } from '#rules/entryStatus';
import { choice, instant, isUuid, matching, sha256, uuid } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { PHOTO_SOURCES, SLOTS } from '#rules/vocabulary';
import { write } from '../database/write.js';
import { submitChange } from '../entries/submitChange.js';
import { sha256Of } from '../files/originals.js';
import { withUploadedBytes } from '../files/withUploadedBytes.js';
import { Problem, invalid } from '../http/problems.js';
import { toPhotoForm } from '../pictures/photoForm.js';
import { changeId, signedCopy, stamped } from '../sync/changes.js';
import { senderOf } from '../sync/senders.js';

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

async function readPhoto({ fields, bytes }) {
  const receivedSha256 = await sha256Of(bytes);
  if (fields.sha256 && fields.sha256 !== receivedSha256) {
    throw invalid({ sha256: 'The photo does not match its SHA-256, so it was damaged on the way' });
  }
  const picture = await toPhotoForm(bytes);
  const photo = {
    id: fields.photoId ?? randomUUID(),
    sha256: picture.bytes === bytes ? receivedSha256 : await sha256Of(picture.bytes),
    widthPx: picture.widthPx,
    heightPx: picture.heightPx,
    ...captureOf(fields, picture),
    source: fields.source ?? null,
  };
  return { fields, photo, bytes: picture.bytes, receivedSha256 };
}

async function storePhoto(app, received) {
  const { fields, photo, bytes, receivedSha256 } = await readPhoto(received);
  // Each upload has a file of its own, so a repeat can never overwrite the first.
  const key = `photos/${app.now().slice(0, 10)}/${randomUUID()}.jpg`;
  await app.files.put(key, bytes);
  const file = { key, sha256: photo.sha256, bytes: bytes.length };
  return { fields, photo, upload: { file, receivedSha256 } };
}

/** Commits the record of a stored file. The file goes again if no record came to need it. */
async function submitStored({ db, files }, { key }, submit) {
  let outcome;
  try {
    outcome = await write(db, submit);
  } catch (error) {
    // After any other error the commit may have happened, and a spare file does no harm.
    if (error instanceof Problem) await files.remove(key);
    throw error;
  }
  if (outcome.repeat) await files.remove(key);
  return outcome;
}

export async function takePhoto(request, reply) {
  const app = request.server;
  const { id: entryId, slot } = request.params;
  if (!isUuid(entryId) || !SLOTS.includes(slot)) throw new Problem('not_found');
  const sender = await senderOf(request);
  const { fields, photo, upload } = await withUploadedBytes(request, UPLOAD, (received) =>
    storePhoto(app, received),
  );

  const { held, repeat, tombstone, record } = await submitStored(app, upload.file, (tx) => {
    const { updatedAt, receivedAt } = stamped(fields.updatedAt, app.now());
    const provenance = { addedBy: sender.author.id, addedByName: sender.author.name, receivedAt };
    return submitChange(tx, sender, {
      ...{ kind: 'photo', entryId, projectId: fields.projectId, slot, updatedAt, receivedAt },
      photo: { ...photo, ...provenance, attachedAt: updatedAt, marks: [] },
      upload,
      copy: fields.copy,
    });
  });

  const echo = {
    photoId: photo.id,
    // A repeat with other bytes must not hear that those were kept.
    sha256: repeat?.receivedSha256 ?? upload.receivedSha256,
    changeId: fields.changeId,
  };
  if (held) return reply.code(202).send({ held, id: entryId, ...echo });
  return {
    ...echo,
    ...(record && { url: photoPath(photo.id), entry: record }),
    ...tombstone,
  };
}
