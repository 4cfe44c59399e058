import pLimit from 'p-limit';
import { createCaptures } from './captures.js';
import {
  afterSaving,
  fieldsOf,
  fieldsToSave,
  hasUnsavedWork,
  isEmpty,
  toRecord,
  withSlot,
} from './draftState.js';

const isPicking = (capture) => capture.step === 'picking';

export const draftKey = (entryId) => `entry:${entryId}`;

/**
 * One entry's unsaved work, mirrored to the tablet's store at every change. It outlives the form,
 * so a photo is attached even if the person has moved on. No action rejects: a failure becomes the
 * state's `problem`, and leaves the rest as it was.
 */
export function createEntryDraft({ tablet, camera, projectId, entryId, initial, events }) {
  const key = draftKey(entryId);
  const inTurn = pLimit(1);
  const listeners = new Set();
  let state = initial;
  let queuedWrite = null;

  function update(changes) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function report(problem) {
    update({ problem });
    if (listeners.size === 0) events.onUnattended({ entry: state.entry, problem });
  }

  // A bare new pin is worth keeping only while its form is open.
  const isWorthKeeping = () => hasUnsavedWork(state) || (!state.entry && state.pin);

  async function write() {
    if (isWorthKeeping()) {
      const photoIds = Object.values(state.photos).map((photo) => photo.id);
      await tablet.drafts.put(key, { projectId, entryId, ...toRecord(state) }, { photoIds });
    } else {
      await tablet.drafts.remove(key);
    }
    events.onStored();
  }

  /** Keystrokes that arrive during a write share the next one. */
  function store() {
    queuedWrite ??= inTurn(() => {
      queuedWrite = null;
      return write();
    });
    return queuedWrite;
  }

  /** Gives whether `action` worked. */
  async function attempt(during, action) {
    try {
      return (await action()) !== false;
    } catch (error) {
      report({ during, error });
      return false;
    }
  }

  function change(changes) {
    update(changes);
    return attempt('draft', store);
  }

  // If the office deletes the entry meanwhile, the form keeps what it showed.
  const showing = (entry) => ({ entry, start: entry ? fieldsOf(entry) : state.start });
  const reload = async () => update(showing(await tablet.entries.get(entryId)));

  async function commit() {
    await reload();
    const saving = state;
    const { fields, errors } = fieldsToSave(saving);
    if (errors) return false;
    let { entry } = saving;
    if (!isEmpty(fields) || !isEmpty(saving.photos)) {
      entry = await tablet.entries.save({
        id: entryId,
        projectId,
        fields,
        photos: saving.photos,
        // The draft is all that knows of a picture still on its way.
        draftKey: isEmpty(saving.captures) ? key : undefined,
      });
    }
    update({ ...showing(entry), ...afterSaving(state, saving) });
    attempt('draft', store);
    return true;
  }

  const commitInTurn = () => attempt('save', () => inTurn(commit));

  async function saveStagedPhotos() {
    const saved = await commitInTurn();
    if (listeners.size === 0 && !state.problem) events.onUnattended({ entry: state.entry, saved });
  }

  const captures = createCaptures({
    tablet,
    camera,
    getState: () => state,
    update,
    store,
    onStaged: saveStagedPhotos,
    onFailed: (slot, error) => report({ during: 'photo', slot, error }),
  });

  /** What the person asks for next replaces the last problem. */
  const action =
    (during, run) =>
    (...args) => {
      update({ problem: null });
      return attempt(during, () => run(...args));
    };

  async function discard() {
    await captures.settled();
    await Promise.all(Object.keys(state.captures).map(captures.abandon));
    update({ edits: {}, pin: null, photos: {} });
    await store();
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    refresh: () => attempt('load', () => inTurn(reload)),
    edit: (details) => change({ edits: { ...state.edits, ...details } }),
    placePin: (pin) => change({ pin }),
    takePhoto: action('photo', captures.take),
    resumePhoto: action('photo', captures.resume),
    abandonPhoto: action('photo', captures.abandon),
    saveStagedPhotos,
    dismissProblem: () => update({ problem: null }),
    discard: action('draft', discard),

    /** The form has closed: a new pin that was never touched is no work to keep. */
    leave: () => (hasUnsavedWork(state) || !state.pin ? null : change({ pin: null })),

    /** Resolves once every photo taken so far is attached, or has failed. */
    settled: () => captures.settled().then(() => inTurn(() => {})),

    /** False also while a detail is invalid, or if a photo that it waited for has failed. */
    save: action('save', async () => {
      await captures.settled();
      if (state.problem) return false;
      return (await inTurn(commit)) && Object.values(state.captures).every(isPicking);
    }),

    removeAfter: action('save', async () => {
      update({ photos: withSlot(state.photos, 'after', null) });
      await store();
      if (state.entry?.afterPhoto) await inTurn(() => tablet.entries.removeAfter(entryId));
      await inTurn(reload);
    }),

    saveMarks: action('save', (slot, marks) =>
      inTurn(async () => {
        const staged = state.photos[slot];
        if (staged) {
          update({ photos: withSlot(state.photos, slot, { ...staged, marks }) });
          return write();
        }
        await tablet.entries.saveMarks(entryId, state.entry[`${slot}Photo`].id, marks);
        await reload();
      }),
    ),

    remove: action('delete', async () => {
      await captures.settled();
      if (state.entry) await inTurn(() => tablet.entries.remove(entryId));
      await discard();
    }),
  };
}
