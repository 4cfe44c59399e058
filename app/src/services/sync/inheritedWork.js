import { DETAIL_FIELDS, PIN_FIELDS } from '@bmf/rules/entrySchemas';
import { signedCopy } from '@bmf/rules/signedCopy';
import { SLOTS } from '@bmf/rules/vocabulary';
import { groupBy, isCreate } from './queueItems.js';

const valuesOf = (entry, names) => Object.fromEntries(names.map((name) => [name, entry[name]]));

function lostCreate(old, fresh, ownItems) {
  if (fresh || ownItems.some(isCreate)) return [];
  const fields = valuesOf(old, [...PIN_FIELDS, ...DETAIL_FIELDS, 'label', 'createdAt']);
  const creator = valuesOf(old, ['createdBy', 'createdByName']);
  return [{ kind: 'entry', fields, creator, updatedAt: old.createdAt }];
}

/** Each under the stamp that it first had, so that it outranks no later edit. */
function lostEdits(old, fresh, ownItems) {
  const isOwn = (name) =>
    ownItems.some(
      (item) => item.fields?.[name] === old[name] && item.updatedAt >= old.editedAt[name],
    );
  const names = Object.keys(old.editedAt ?? {}).filter(
    (name) => old.editedAt[name] > (fresh?.editedAt?.[name] ?? '') && !isOwn(name),
  );
  const byStamp = groupBy(names, (name) => old.editedAt[name]);
  return [...byStamp.keys()].sort().map((updatedAt) => {
    return { kind: 'entry', fields: valuesOf(old, byStamp.get(updatedAt)), updatedAt };
  });
}

function photoAndMarks(slot, old, fresh, ownItems) {
  const photo = old[`${slot}Photo`];
  if (!photo) return [];
  const { id, marks, attachedAt: updatedAt } = photo;
  const shown = fresh?.[`${slot}Photo`];
  const lacksMarks = marks.length > 0 && !(shown?.id === id && shown.marks.length > 0);
  return [
    { kind: 'photo', id, photoId: id, slot, photo, updatedAt },
    ...(lacksMarks ? [{ kind: 'marks', photoId: id, marks, updatedAt }] : []),
  ].filter(({ kind }) => !ownItems.some((item) => item.kind === kind && item.photoId === id));
}

/**
 * Queue items for other people's work in `old`, this tablet's copy from before a restore, in case
 * no tablet of theirs holds it any more. `fresh` is what the restored server has, if anything.
 */
export function inheritedWork(old, fresh, ownItems, newId) {
  const about = { entryId: old.id, projectId: old.projectId, label: old.label, sendBegun: true };
  return [
    ...lostCreate(old, fresh, ownItems),
    ...lostEdits(old, fresh, ownItems),
    ...SLOTS.flatMap((slot) => photoAndMarks(slot, old, fresh, ownItems)),
  ].map((content) => ({ ...about, copy: signedCopy(old), id: newId(), ...content }));
}
