import { createEntryDrafts } from '../services/drafts/entryDrafts.js';
import { camera } from '../services/media/camera.js';

export { detailsOf, hasUnsavedWork, photosOf, pinOf } from '../services/drafts/draftState.js';
export { isCameraDenied, openCameraSettings } from '../services/media/cameraAccess';

const byTablet = new WeakMap();

/** A tablet's drafts last as long as it does, whichever screens come and go. */
export function draftsOf(tablet, onUnattended) {
  if (!byTablet.has(tablet))
    byTablet.set(tablet, createEntryDrafts({ tablet, camera, onUnattended }));
  return byTablet.get(tablet);
}
