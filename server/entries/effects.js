import { DETAIL_FIELDS, PIN_FIELDS, entrySchema } from '#rules/entrySchemas';
import { canDeleteEntry } from '#rules/entryStatus';
import { mergeFields, touchedFields } from '#rules/merge';
import { valid } from '../http/input.js';
import { Problem } from '../http/problems.js';
import { uniqueLabel } from './labels.js';
import { placePin, planOfProject, showPlan } from './pins.js';

// An effect works out what one kind of change does to an entry. It takes
// `(tx, { entry, project, change, author, now })` and gives the `fields` to set on the record, the
// `stamps` to set, `deletedAt` if that changes, and the `event` for the history; or null for none.

const REQUIRED_FIELDS = Object.keys(entrySchema.fields).filter(
  (name) => !entrySchema.fields[name].spec.optional,
);

export const isWholeEntry = (fields) => REQUIRED_FIELDS.every((name) => name in fields);

const isEmpty = (object) => Object.keys(object).length === 0;

function differences(record, fields) {
  const changed = Object.entries(fields).filter(([name, to]) => to !== (record[name] ?? null));
  return Object.fromEntries(
    changed.map(([name, to]) => [name, { from: record[name] ?? null, to }]),
  );
}

async function create(tx, { entry, project, change, author }) {
  // Says which fields are missing.
  if (!isWholeEntry(change.fields)) valid(entrySchema, change.fields);
  const given = { ...change.fields, ...(await placePin(tx, project, change.fields)) };
  return {
    fields: {
      id: entry.id,
      projectId: project.id,
      label: await uniqueLabel(tx, change.label),
      ...Object.fromEntries(DETAIL_FIELDS.map((name) => [name, null])),
      ...given,
      createdBy: author.id,
      createdByName: author.name,
      createdAt: change.createdAt ?? change.updatedAt,
      beforePhoto: null,
      afterPhoto: null,
      sentBack: null,
    },
    stamps: mergeFields({}, change.fields, change.updatedAt).stamps,
    event: { kind: 'created', fields: differences({ pinNeedsCheck: false }, given) },
  };
}

async function edit(tx, { entry: { record, stamps }, project, change }) {
  const merged = mergeFields(stamps, change.fields, change.updatedAt);
  const fields = touchedFields(record, merged.won);
  if (PIN_FIELDS.some((name) => name in fields)) {
    const pin = { floorPlanId: record.floorPlanId, ...fields };
    Object.assign(fields, await placePin(tx, project, pin));
  }
  const lost = touchedFields(record, merged.lost);
  const event = { kind: 'edited', fields: differences(record, fields) };
  if (!isEmpty(lost)) event.lost = lost;
  const changesNothing = isEmpty(event.fields) && isEmpty(lost);
  const wonAt = Object.keys(merged.won).map((name) => [name, change.updatedAt]);
  return {
    // A tablet that sends these values back after a restore must not outrank later ones.
    fields: { ...fields, editedAt: { ...record.editedAt, ...Object.fromEntries(wonAt) } },
    stamps: merged.stamps,
    event: changesNothing ? null : event,
  };
}

export const writeFields = (tx, given) => (given.entry.record ? edit : create)(tx, given);

export function deleteEntry(tx, { entry, change, author, now }) {
  if (entry.deletedAt) return null;
  const state = { status: entry.record?.status, acknowledged: Boolean(entry.record) };
  if (!canDeleteEntry({ role: author.role, ...state })) throw new Problem('entry_has_photos');
  return { deletedAt: now, event: { kind: 'deleted', comment: change.reason ?? null } };
}

export async function restoreEntry(tx, { entry, project }) {
  if (entry.record) await showPlan(tx, project, entry.record.floorPlanId);
  return { deletedAt: null, event: { kind: 'restored' } };
}

export async function confirmPin(tx, { entry: { record }, project }) {
  if (!record.pinNeedsCheck) return null;
  const { revision } = await planOfProject(tx, project, record.floorPlanId);
  const fields = { pinNeedsCheck: false, planRevision: revision };
  return { fields, event: { kind: 'edited', fields: differences(record, fields) } };
}
