import { DETAIL_FIELDS } from '@bmf/rules/entrySchemas';
import { slotFields, withPhotoIn } from '@bmf/rules/entryStatus';
import { isCreate, isFailed, syncState } from './queueItems.js';

const NO_DETAILS = Object.fromEntries(DETAIL_FIELDS.map((name) => [name, null]));

const blankEntry = (row, user) => ({
  ...NO_DETAILS,
  id: row.id,
  projectId: row.projectId,
  createdBy: user.id,
  createdByName: user.name,
  updatedAt: '',
  beforePhoto: null,
  afterPhoto: null,
  pinNeedsCheck: false,
  sentBack: null,
});

const withMarks = (photo, { photoId, marks }) =>
  photo?.id === photoId ? { ...photo, marks } : photo;

const CHANGES = {
  // Once the server has the entry, the label and the time of creation are its own.
  entry: (entry, { fields, creator }) => ({
    ...fields,
    ...creator,
    label: entry.label ?? fields.label,
    createdAt: entry.createdAt ?? fields.createdAt,
  }),
  photo: (entry, { slot, photo, updatedAt }, user) =>
    withPhotoIn(slot, {
      addedBy: user.id,
      addedByName: user.name,
      ...photo,
      attachedAt: updatedAt,
      receivedAt: null,
      marks: [],
    }),
  marks: (entry, item) => ({
    beforePhoto: withMarks(entry.beforePhoto, item),
    afterPhoto: withMarks(entry.afterPhoto, item),
  }),
  removeAfter: (entry, { photoId }) =>
    entry.afterPhoto?.id === photoId ? { afterPhoto: null } : {},
};

/** The server's copy with the waiting `items` laid over it, or null where nothing shows. */
export function overlay(row, items, user) {
  if (row.deleted || items.some((item) => item.kind === 'delete')) return null;
  if (items.length === 0) return row.server;
  if (!row.server && !items.some(isCreate)) return null;

  const entry = { ...(row.server ?? blankEntry(row, user)) };
  for (const item of [...items].sort((a, b) => isCreate(b) - isCreate(a))) {
    Object.assign(entry, CHANGES[item.kind](entry, item, user));
    if (item.updatedAt > entry.updatedAt) entry.updatedAt = item.updatedAt;
  }
  if (!entry.beforePhoto) entry.afterPhoto = null;
  return { ...entry, ...slotFields(entry) };
}

/** The entry as the screens get it. */
export function shownEntry(row, items, user) {
  const entry = row && overlay(row, items, user);
  if (!entry) return null;
  const failed = items.find(isFailed);
  return {
    ...entry,
    syncState: syncState(items),
    acknowledged: Boolean(row.server),
    failure: failed ? { message: failed.reason, fields: failed.refused?.fields } : null,
  };
}
