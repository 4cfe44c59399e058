import { canAttachPhoto, withPhotoIn } from '#rules/entryStatus';
import { supersedes } from '#rules/merge';
import { prepared, preparedFind, preparedInsert, preparedUpdate } from '../database/prepared.js';
import { recordFile } from '../files/originals.js';
import { Problem } from '../http/problems.js';

// Effects on an entry's two slots; entries/effects.js says what an effect is.

export const findPhoto = preparedFind('photos');

const insertPhoto = preparedInsert('photos', [
  ...['id', 'entryId', 'slot', 'held', 'fileKey', 'receivedSha256', 'record'],
]);
const setHeld = preparedUpdate('photos', ['held']);
const setMarks = preparedUpdate('photos', ['marksStamp', 'record']);

const stopWaiting = prepared((db, { entryId, slot }) =>
  db.deleteFrom('waitingPhotos').where('entryId', '=', entryId).where('slot', '=', slot),
);

const later = (a, b) => (supersedes(a, b) ? a : b);

/** Lists an uploaded photo, whose file is already stored. */
export async function recordPhoto(tx, { entryId, slot, photo, upload }, { held }) {
  await recordFile(tx, upload.file);
  await insertPhoto(tx, {
    id: photo.id,
    entryId,
    slot,
    held,
    fileKey: upload.file.key,
    receivedSha256: upload.receivedSha256,
    record: JSON.stringify(photo),
  });
  await stopWaiting(tx, { entryId, slot });
}

export async function attachPhoto(tx, { entry: { record, stamps }, change }) {
  const { slot, photo } = change;
  if (!canAttachPhoto(record, slot)) throw new Problem('before_photo_missing');
  if (change.upload) await recordPhoto(tx, change, { held: false });
  else await setHeld(tx, { id: photo.id, held: false });

  const event = { kind: 'photo', slot, photo };
  const wasRemoved = stamps.removedInFlight?.includes(photo.id);
  if (wasRemoved || !supersedes(photo.attachedAt, stamps[slot])) {
    return { event: { ...event, superseded: true } };
  }
  return {
    fields: withPhotoIn(slot, photo),
    stamps: { [slot]: photo.attachedAt },
    event,
  };
}

/** The slot keeps the removal's stamp, so that no earlier photo can take it by arriving late. */
function emptyAfterSlot({ record, stamps }, stamp) {
  const photo = record.afterPhoto;
  return {
    fields: { afterPhoto: null },
    stamps: { after: later(stamp, stamps.after) },
    event: photo && { kind: 'photo_removed', slot: 'after', photo },
  };
}

export async function removeAfter(tx, { entry, change: { photoId, updatedAt } }) {
  if (photoId && photoId === entry.record.afterPhoto?.id) return emptyAfterSlot(entry, updatedAt);
  const known = photoId && (await findPhoto(tx, { id: photoId }));
  // It was replaced already, by a photo that the remover has not seen.
  if (known && !known.held) return null;

  const wins = supersedes(updatedAt, entry.stamps.after);
  const effect = wins ? emptyAfterSlot(entry, updatedAt) : {};
  if (!photoId) return wins ? effect : null;
  const removedInFlight = [...new Set(entry.stamps.removedInFlight).add(photoId)];
  return { ...effect, stamps: { ...effect.stamps, removedInFlight } };
}

export function sendBack(tx, { entry, change: { comment, updatedAt }, author }) {
  if (!entry.record.afterPhoto) throw new Problem('entry_not_finished');
  const { fields, stamps, event } = emptyAfterSlot(entry, updatedAt);
  return {
    fields: { ...fields, sentBack: { comment, byName: author.name, at: updatedAt } },
    stamps,
    event: { ...event, kind: 'sent_back', comment },
  };
}

export async function markPhoto(tx, { entry, change: { photoId, marks, updatedAt } }) {
  const row = await findPhoto(tx, { id: photoId });
  if (row?.entryId !== entry.id || row.held) throw new Problem('not_found');
  const { slot } = row;
  const unmarked = JSON.parse(row.record);
  if (!supersedes(updatedAt, row.marksStamp)) {
    return { event: { kind: 'marks', slot, photo: unmarked, lost: { marks } } };
  }
  const photo = { ...unmarked, marks };
  await setMarks(tx, { id: photoId, marksStamp: updatedAt, record: JSON.stringify(photo) });
  const holdsSlot = entry.record[`${slot}Photo`]?.id === photoId;
  return {
    fields: holdsSlot && { [`${slot}Photo`]: photo },
    event: { kind: 'marks', slot, photo },
  };
}
