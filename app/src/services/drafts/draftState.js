import { DETAIL_FIELDS, entryDetailsSchema, PIN_FIELDS } from '@bmf/rules/entrySchemas';
import { touchedFields } from '@bmf/rules/merge';
import { validate } from '@bmf/rules/validate';
import { SLOTS } from '@bmf/rules/vocabulary';

// The state of a draft, and what follows from it:
//   entry     the saved entry, or null
//   start     its details and pin, or for a new entry the details that it starts from
//   edits     the details that the person has changed, as typed
//   pin       where they put or moved the pin, or null
//   photos    by slot, staged but not yet saved
//   captures  by slot, pictures on their way from the camera to being staged
//   problem   the last thing that went wrong, as { during, slot?, error }

const keep = (source, isKept) => Object.fromEntries(Object.entries(source).filter(isKept));
const only = (source, names) => keep(source, ([name]) => names.includes(name));

export const isEmpty = (object) => Object.keys(object).length === 0;

export const withSlot = (bySlot, slot, value) =>
  keep({ ...bySlot, [slot]: value }, ([, held]) => held);

export const fieldsOf = (entry) => only(entry, [...DETAIL_FIELDS, ...PIN_FIELDS]);

export const detailsOf = ({ start, edits }) => only({ ...start, ...edits }, DETAIL_FIELDS);

export const pinOf = ({ start, pin }) => only(pin ?? start, PIN_FIELDS);

export function photosOf({ entry, photos }) {
  return {
    beforePhoto: photos.before ?? entry?.beforePhoto ?? null,
    afterPhoto: photos.after ?? entry?.afterPhoto ?? null,
  };
}

/** Gives `errors`, or the `fields` to save: all for a new entry, else only those touched. */
export function fieldsToSave(state) {
  const { value, errors } = validate(entryDetailsSchema, detailsOf(state));
  if (errors) return { errors };
  if (!state.entry) return { fields: { ...value, ...pinOf(state) } };
  const edited = { ...only(value, Object.keys(state.edits)), ...state.pin };
  return { fields: touchedFields(state.entry, edited) };
}

/** Whether closing the form would throw away something that the person did. */
export function hasUnsavedWork(state) {
  if (!isEmpty(state.photos) || !isEmpty(state.captures)) return true;
  if (!state.entry) return !isEmpty(state.edits);
  const { fields, errors } = fieldsToSave(state);
  return Boolean(errors) || !isEmpty(fields);
}

/** What is left once `saved` is in the entry: anything typed or taken while it was written. */
export function afterSaving(state, saved) {
  const changedSince = (name) => keep(state[name], ([key, value]) => saved[name][key] !== value);
  return {
    edits: changedSince('edits'),
    photos: changedSince('photos'),
    pin: state.pin === saved.pin ? null : state.pin,
  };
}

export function toRecord({ start, edits, pin, photos, captures }) {
  const lasting = ([slot, { id, source, at }]) => [slot, { id, source, at }];
  return {
    start,
    edits,
    pin,
    photos,
    captures: Object.fromEntries(Object.entries(captures).map(lasting)),
  };
}

export function fromRecord({ start, edits, pin, photos, captures }, entry) {
  const savedIds = SLOTS.map((slot) => entry?.[`${slot}Photo`]?.id);
  const unsaved = keep(photos, ([, photo]) => !savedIds.includes(photo.id));
  return {
    entry,
    start: entry ? fieldsOf(entry) : start,
    edits,
    pin,
    photos: unsaved,
    captures,
    problem: null,
  };
}
