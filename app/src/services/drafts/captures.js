import { formatOffset } from '@bmf/rules/captureTime';
import {
  CameraDeniedError,
  PictureTooLargeError,
  UnreadablePictureError,
} from '../media/photoErrors.js';
import { withSlot } from './draftState.js';

// The camera takes a moment to cover the screen, and a glove often lands twice.
const DOUBLE_TAP_MS = 2000;

const isHopeless = (error) =>
  [CameraDeniedError, PictureTooLargeError, UnreadablePictureError].some((kind) => {
    return error instanceof kind;
  });

const takenAt = (ms) => ({
  capturedAt: new Date(ms).toISOString(),
  capturedOffset: formatOffset(-new Date(ms).getTimezoneOffset()),
});

/**
 * Carries a draft's pictures from the shutter to the staged file. Each step is on disk before the
 * next begins (the slot, the original, the staged photo), so a restart can take it up anywhere.
 * A capture's `step` is picking, resizing or failed.
 */
export function createCaptures({ tablet, camera, getState, update, store, onStaged, onFailed }) {
  const running = new Set();
  const captureIn = (slot) => getState().captures[slot];
  const put = (slot, capture) => update({ captures: withSlot(getState().captures, slot, capture) });

  async function forget(slot, capture) {
    if (captureIn(slot)?.id === capture.id) put(slot, null);
    await store();
    await camera.originals.drop(capture.id);
  }

  async function stage(slot, capture) {
    const original = await camera.originals.open(capture.id);
    if (!original) return null;
    try {
      put(slot, { ...capture, step: 'resizing', previewUri: original.uri });
      const prepared = await camera.preparePhoto(original);
      return await tablet.photos.stage({
        ...takenAt(capture.at),
        ...prepared,
        source: capture.source,
      });
    } finally {
      original.release();
    }
  }

  /** `asset` is the picker's result, until the original is kept. */
  async function develop(slot, { asset, ...capture }) {
    let unkept = asset;
    let photo;
    put(slot, { ...capture, step: 'resizing' });
    try {
      if (unkept) await camera.originals.keep(capture.id, unkept);
      unkept = null;
      photo = await stage(slot, capture);
    } catch (error) {
      onFailed(slot, error);
      if (!isHopeless(error)) return put(slot, { ...capture, step: 'failed', asset: unkept });
    }
    if (photo) update({ photos: withSlot(getState().photos, slot, photo) });
    await forget(slot, capture);
    if (photo) await onStaged();
  }

  function run(slot, capture) {
    const job = develop(slot, capture)
      .catch((error) => onFailed(slot, error))
      .finally(() => running.delete(job));
    running.add(job);
    return job;
  }

  async function pick(slot, capture) {
    try {
      await store();
      const asset = await camera.pickPicture(capture.source);
      if (asset) return await run(slot, { ...capture, at: Date.now(), asset });
    } catch (error) {
      onFailed(slot, error);
    }
    await forget(slot, capture);
  }

  return {
    async take(slot, source) {
      const earlier = captureIn(slot);
      if (earlier && (earlier.step !== 'picking' || Date.now() - earlier.at < DOUBLE_TAP_MS))
        return;
      const capture = { id: camera.newId(), source, at: Date.now(), step: 'picking' };
      put(slot, capture);
      await pick(slot, capture);
    },

    /** Takes up a capture that failed, or that a restart cut short, with Android's `asset`. */
    resume: (slot, asset) => run(slot, { asset, ...captureIn(slot) }),

    abandon: (slot) => forget(slot, captureIn(slot)),

    /** Resolves once no picture is being resized. */
    settled: () => Promise.all(running),
  };
}
