import { Problem } from '../http/problems.js';
import { attachPhoto, markPhoto, removeAfter, sendBack } from '../photos/effects.js';
import { countEntryChange } from '../projects/totals.js';
import { firstAuthor, signatureOf } from '../sync/resent.js';
import { confirmPin, deleteEntry, restoreEntry, writeFields } from './effects.js';
import { liveRecord, saveEntry } from './store.js';

const EFFECTS = {
  entry: writeFields,
  photo: attachPhoto,
  removeAfter,
  marks: markPhoto,
  delete: deleteEntry,
  restore: restoreEntry,
  sendBack,
  confirmPin,
};

function canApply({ kind }, entry) {
  if (kind === 'delete' || kind === 'restore') return true;
  return kind === 'entry' ? !entry.deletedAt : Boolean(liveRecord(entry));
}

/**
 * The one place where an entry changes, for a tablet, a planner and accepted held work alike.
 * Whether the author may is decided before. Gives the entry and its project as they are after it.
 */
export async function applyChange(tx, { entry, project, change, author: sender, acceptedBy, now }) {
  if (!canApply(change, entry)) throw new Problem('not_found');
  const author = change.resent ? firstAuthor(change, entry) : sender;
  const effect = await EFFECTS[change.kind](tx, { entry, project, change, author, now });
  if (!effect) return { entry, project };

  const { fields, stamps, deletedAt = entry.deletedAt } = effect;
  const updatedAt = [entry.record?.updatedAt ?? '', change.updatedAt].sort()[1];
  const record = entry.record || fields ? { ...entry.record, ...fields, updatedAt } : null;
  // It may now look as it did before the restore, and still lack its authors' earlier work.
  if (change.resent) record.resentAt = change.receivedAt;
  if (record) record.signature = await signatureOf(tx, record);
  const event = effect.event && {
    ...effect.event,
    by: author.id,
    byName: author.name,
    at: change.updatedAt,
    receivedAt: change.receivedAt,
    ...(change.resent && { resentByName: sender.name }),
    ...(acceptedBy && { acceptedByName: acceptedBy.name }),
  };
  const changed = { ...entry, record, deletedAt, stamps: { ...entry.stamps, ...stamps } };
  const saved = await saveEntry(tx, project, changed, { event, now });
  return { entry: saved, project: await countEntryChange(tx, project, entry, saved, now) };
}
