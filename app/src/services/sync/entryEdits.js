import { entrySchema, marksSchema } from '@bmf/rules/entrySchemas';
import { canAttachPhoto, canDeleteEntry } from '@bmf/rules/entryStatus';
import { formatLabel } from '@bmf/rules/labels';
import { nextStamp, touchedFields } from '@bmf/rules/merge';
import { validate } from '@bmf/rules/validate';
import { SLOTS } from '@bmf/rules/vocabulary';
import { removeDraft } from './drafts.js';
import { newRow } from './entryRows.js';
import { SaveError, saving } from './errors.js';
import { shownEntry } from './overlay.js';
import { projectTitle } from './projects.js';
import { isCreate } from './queueItems.js';
import { withRecent } from './recent.js';

const isEmpty = (object) => Object.keys(object).length === 0;

function checked(schema, input, options) {
  const { value, errors } = validate(schema, input, options);
  if (errors) throw new SaveError('invalid', Object.values(errors)[0], { fields: errors });
  return value;
}

const withItsMarks = (items, photos) =>
  items.filter((item) => photos.some((photo) => photo.photoId === item.photoId));

/** A technician's changes to entries. Each is one transaction, with its queue items. */
export function createEntryEdits({ store, fileCache, user, labelCode, newId, serverNow }) {
  /** The means to queue changes to one entry, each stamped later than the last. */
  async function editing(tx, id, projectId) {
    await tx.loadRows([id]);
    const ownerId = tx.row(id)?.projectId ?? projectId;
    if (!ownerId) throw new SaveError('not_found', 'This entry is no longer on the tablet.');
    const title = await projectTitle(tx, ownerId);
    const items = () => tx.queue.itemsOf(id);
    const stamps = [tx.row(id)?.server, ...items()].map((known) => known?.updatedAt ?? '');
    let updatedAt = stamps.sort().at(-1);
    return {
      items,
      add(item) {
        updatedAt = nextStamp(serverNow(), updatedAt);
        const names = { label: tx.row(id).label, projectTitle: title };
        tx.enqueue([
          { id: newId(), ...item, ...names, entryId: id, projectId: ownerId, updatedAt },
        ]);
      },
    };
  }

  function create(tx, entry, { id, projectId, fields }) {
    const value = checked(entrySchema, fields);
    const counter = (tx.state.labelCounters[labelCode] ?? 0) + 1;
    const label = formatLabel(labelCode, counter);
    tx.setState({ labelCounters: { ...tx.state.labelCounters, [labelCode]: counter } });
    tx.putRow({ ...newRow(id, projectId), label });
    const createdAt = new Date(serverNow()).toISOString();
    entry.add({ kind: 'entry', fields: { ...value, label, createdAt } });
  }

  function edit(tx, entry, { id, fields }) {
    const value = checked(entrySchema, fields, { partial: true });
    const touched = tx.shown(id) ? touchedFields(tx.shown(id), value) : value;
    if (isEmpty(touched)) return;
    // A correction stands in for the refused change and for the edits that waited behind it.
    const edits = entry.items().filter((item) => item.kind === 'entry');
    const replaced = edits.some((item) => item.refused) ? edits : [];
    tx.dequeue(replaced);
    entry.add({
      kind: 'entry',
      fields: Object.assign({}, ...replaced.map((item) => item.fields), touched),
      sendBegun: replaced.length > 0,
    });
  }

  function attach(tx, entry, id, slot, { marks, ...photo }) {
    const shown = tx.shown(id);
    const isRepeat = (known) => known?.id === photo.id;
    if (isRepeat(shown?.[`${slot}Photo`]) || entry.items().some(isRepeat)) return;
    if (shown && !canAttachPhoto(shown, slot)) {
      throw new SaveError('before_missing', 'Add the Before photo first.');
    }
    // A retake corrects a photo that was itself at fault. Any other refused photo is tried again.
    const refused = entry.items().filter((item) => item.kind === 'photo' && item.refused);
    const faulty = refused.filter((item) => item.slot === slot && item.refused.ownFault);
    tx.dequeue(withItsMarks(entry.items(), faulty));
    tx.updateItems(refused, () => ({ refused: null }));
    entry.add({ kind: 'photo', id: photo.id, photoId: photo.id, slot, photo });
    if (marks?.length > 0) {
      entry.add({ kind: 'marks', photoId: photo.id, ...checked(marksSchema, { marks }) });
    }
  }

  const present = (tx, id) => shownEntry(tx.row(id), tx.queue.itemsOf(id), user);

  return {
    /** Gives the entry, or null if the office has just taken it away. The work goes up even so. */
    save: saving(async ({ id, projectId, fields = {}, photos = {}, draftKey }) => {
      const slots = SLOTS.filter((slot) => photos[slot]);
      await fileCache.requireStaged(slots.map((slot) => photos[slot].id));
      return store.write(async (tx) => {
        const entry = await editing(tx, id, projectId);
        (tx.row(id) ? edit : create)(tx, entry, { id, projectId, fields });
        for (const slot of slots) attach(tx, entry, id, slot, photos[slot]);
        if (draftKey) await removeDraft(tx.query, draftKey);
        const saved = present(tx, id);
        if (saved) tx.setState({ recent: withRecent(tx.state.recent, saved) });
        return saved;
      });
    }),

    removeAfter: saving((id) =>
      store.write(async (tx) => {
        const entry = await editing(tx, id);
        // The removal follows the photo up, so a refused one would keep it waiting for good.
        const refused = entry.items().filter((item) => item.slot === 'after' && item.refused);
        tx.dequeue(withItsMarks(entry.items(), refused));
        const photoId = tx.shown(id)?.afterPhoto?.id;
        if (photoId) entry.add({ kind: 'removeAfter', photoId });
        return present(tx, id);
      }),
    ),

    saveMarks: saving((id, photoId, marks) =>
      store.write(async (tx) => {
        const entry = await editing(tx, id);
        const isCorrected = (item) =>
          item.kind === 'marks' && item.photoId === photoId && item.refused;
        tx.dequeue(entry.items().filter(isCorrected));
        entry.add({ kind: 'marks', photoId, ...checked(marksSchema, { marks }) });
        return present(tx, id);
      }),
    ),

    remove: saving((id) =>
      store.write(async (tx) => {
        await tx.loadRows([id]);
        const shown = present(tx, id);
        if (!shown) return;
        if (!canDeleteEntry({ ...shown, role: 'technician' })) {
          throw new SaveError(
            'has_photos',
            'Only the office can delete a synced entry with photos.',
          );
        }
        const entry = await editing(tx, id);
        if (shown.acknowledged || entry.items().find(isCreate).sendBegun) {
          entry.add({ kind: 'delete' });
        } else {
          tx.dequeue(entry.items());
          await tx.forgetRow(id);
        }
      }),
    ),
  };
}
