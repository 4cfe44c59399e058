export function entryStatus({ beforePhoto, afterPhoto }) {
  if (!beforePhoto) return 'open';
  return afterPhoto ? 'finished' : 'before_taken';
}

export const photoPath = (photoId) => `/api/photos/${photoId}`;
export const thumbnailPath = (photoId) => `${photoPath(photoId)}/thumbnail`;

/** Everything that follows from an entry's two slots. */
export function slotFields({ beforePhoto, afterPhoto }) {
  return {
    status: entryStatus({ beforePhoto, afterPhoto }),
    finishedAt: afterPhoto?.attachedAt ?? null,
    beforePhotoUrl: beforePhoto ? photoPath(beforePhoto.id) : null,
    afterPhotoUrl: afterPhoto ? photoPath(afterPhoto.id) : null,
  };
}

export const canAttachPhoto = (entry, slot) => slot === 'before' || Boolean(entry.beforePhoto);

/** `acknowledged` says whether the server has the entry. */
export function canDeleteEntry({ role, status, acknowledged }) {
  if (role === 'planner') return true;
  return role === 'technician' && (!acknowledged || status === 'open');
}

export const afterPredatesBefore = ({ beforePhoto, afterPhoto }) =>
  Boolean(beforePhoto && afterPhoto) && afterPhoto.capturedAt < beforePhoto.capturedAt;

/** What a photo sets on its entry by taking a slot. A new After answers a planner's comment. */
export const withPhotoIn = (slot, photo) => ({
  [`${slot}Photo`]: photo,
  ...(slot === 'after' && { sentBack: null }),
});
