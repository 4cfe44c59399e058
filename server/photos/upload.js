import { photoPath } from '#rules/entryStatus';
import { isUuid } from '#rules/fields';
import { SLOTS } from '#rules/vocabulary';
import { write } from '../database/write.js';
import { submitChange } from '../entries/submitChange.js';
import { Problem } from '../http/problems.js';
import { stamped } from '../sync/changes.js';
import { senderOf } from '../sync/senders.js';
import { receivePhotos } from './receive.js';

function toChange({ fields, photo, upload }, { entryId, slot, author, now }) {
  const { updatedAt, receivedAt } = stamped(fields.updatedAt, now);
  const provenance = { addedBy: author.id, addedByName: author.name, receivedAt };
  return {
    ...{ kind: 'photo', entryId, projectId: fields.projectId, slot, updatedAt, receivedAt },
    photo: { ...photo, ...provenance, attachedAt: updatedAt, marks: [] },
    upload,
    copy: fields.copy,
  };
}

function toAnswer({ fields, photo, upload }, entryId, { held, repeat, tombstone, record }) {
  const echo = {
    photoId: photo.id,
    // A repeat with other bytes must not hear that those were kept.
    sha256: repeat?.receivedSha256 ?? upload.receivedSha256,
    changeId: fields.changeId,
  };
  if (held) return { status: 202, body: { held, id: entryId, ...echo } };
  const shown = record && { url: photoPath(photo.id), entry: record };
  return { status: 200, body: { ...echo, ...shown, ...tombstone } };
}

/** Stores the files, then commits their records. A file goes again if no record came to need it. */
async function takePhotos(request, { slots, fileNames }) {
  const { server: app, params } = request;
  if (!isUuid(params.id)) throw new Problem('not_found');
  const sender = await senderOf(request);
  const photos = await receivePhotos(request, fileNames);
  const remove = ({ upload }) => app.files.remove(upload.file.key);

  const outcomes = await write(app.db, async (tx) => {
    const context = { entryId: params.id, author: sender.author, now: app.now() };
    const submitted = [];
    for (const [index, slot] of slots.entries()) {
      submitted.push(await submitChange(tx, sender, toChange(photos[index], { ...context, slot })));
    }
    return submitted;
  }).catch(async (error) => {
    // After any other error the commit may have happened, and a spare file does no harm.
    if (error instanceof Problem) await Promise.all(photos.map(remove));
    throw error;
  });
  await Promise.all(photos.filter((_, index) => outcomes[index].repeat).map(remove));
  return photos.map((photo, index) => toAnswer(photo, params.id, outcomes[index]));
}

export async function takePhoto(request, reply) {
  const { slot } = request.params;
  if (!SLOTS.includes(slot)) throw new Problem('not_found');
  const [{ status, body }] = await takePhotos(request, { slots: [slot], fileNames: ['file'] });
  return reply.code(status).send(body);
}

/** Takes Before and After together, in one commit. Each is answered as its own route would. */
export const takeBothPhotos = async (request) => ({
  results: await takePhotos(request, { slots: SLOTS, fileNames: SLOTS }),
});
