import { DEFAULT_DETAILS, DETAIL_FIELDS } from '@bmf/rules/entrySchemas';
import { fromRecord, isEmpty } from './draftState.js';
import { createEntryDraft, draftKey } from './entryDraft.js';

const BLANK_DETAILS = Object.fromEntries(DETAIL_FIELDS.map((name) => [name, null]));

/**
 * The drafts of one tablet. `onUnattended({ entry, saved?, problem? })` hears what became of a
 * photo whose form was no longer open.
 */
export function createEntryDrafts({ tablet, camera, onUnattended }) {
  const inUse = new Map();
  const listeners = new Set();
  const events = { onUnattended, onStored: () => listeners.forEach((listener) => listener()) };
  let recovery = null;

  async function blankRecord() {
    const { details } = await tablet.entries.recent();
    const start = { ...BLANK_DETAILS, ...(details ?? DEFAULT_DETAILS), note: null };
    return { start, edits: {}, pin: null, photos: {}, captures: {} };
  }

  async function load(projectId, entryId) {
    const [entry, record] = await Promise.all([
      tablet.entries.get(entryId),
      tablet.drafts.get(draftKey(entryId)),
    ]);
    const initial = fromRecord(record ?? (await blankRecord()), entry);
    return createEntryDraft({ tablet, camera, projectId, entryId, initial, events });
  }

  /** Everyone who holds an entry's draft at the same time shares one. */
  async function hold(projectId, entryId) {
    const use = inUse.get(entryId) ?? { holders: 0, draft: load(projectId, entryId) };
    inUse.set(entryId, use);
    use.holders += 1;
    const draft = await use.draft.catch((error) => {
      inUse.delete(entryId);
      throw error;
    });

    async function release() {
      await draft.settled();
      use.holders -= 1;
      if (use.holders === 0) await draft.leave();
      // A picker that is still open, or a picture that could not be kept, lives only in memory.
      if (use.holders === 0 && isEmpty(draft.getState().captures)) inUse.delete(entryId);
    }
    return { draft, release };
  }

  const records = async (projectId) =>
    (await tablet.drafts.list(projectId)).map((row) => row.value).reverse();

  async function resumeAll() {
    const interrupted = (await records()).filter(
      ({ captures, photos }) => !isEmpty({ ...captures, ...photos }),
    );
    if (interrupted.length === 0) return;
    const asset = await camera.pendingPicture();
    const times = interrupted.flatMap((record) => Object.values(record.captures).map((c) => c.at));
    const lastOpened = Math.max(...times);
    for (const { projectId, entryId, captures } of interrupted) {
      const { draft, release } = await hold(projectId, entryId);
      for (const [slot, { at }] of Object.entries(captures)) {
        draft.resumePhoto(slot, at === lastOpened ? asset : null);
      }
      if (isEmpty(captures)) draft.saveStagedPhotos();
      release();
    }
  }

  /** Takes up, once, the photos that were on their way when the app last closed. */
  function recover() {
    recovery ??= resumeAll().catch((error) =>
      onUnattended({ problem: { during: 'photo', error } }),
    );
    return recovery;
  }

  return {
    recover,

    /** Gives `{ draft, release() }`. */
    open: (projectId, entryId) => recover().then(() => hold(projectId, entryId)),

    async list(projectId) {
      return (await records(projectId)).map(({ entryId, pin }) => ({
        entryId,
        pin: pin ?? undefined,
      }));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
