import { object } from 'yup';
import { entrySchema, marksSchema, reasonSchema } from '#rules/entrySchemas';
import { choice, instant, matching, text, uuid } from '#rules/fields';
import { clampStamp } from '#rules/merge';
import { valid, validEdit } from '../http/input.js';

export const changeId = () => text(100);
export const signedCopy = () =>
  matching(/^[\w-]+\.\{/, 'Use a signature, a dot and the signed text');

const envelope = object({ projectId: uuid(), changeId: changeId(), updatedAt: instant() });
const entryEnvelope = envelope.shape({
  entryId: uuid().required('Use a UUID'),
  copy: signedCopy(),
});
const projectEnvelope = envelope.shape({ projectId: uuid().required('Name the project') });
const stampedEntry = entryEnvelope.shape({
  projectId: projectEnvelope.fields.projectId,
  updatedAt: instant().required('Say when the change was made'),
});

const SCHEMAS = {
  entry: stampedEntry,
  delete: entryEnvelope.shape({ reason: reasonSchema.fields.reason.notRequired() }),
  removeAfter: entryEnvelope.shape({ photoId: uuid() }),
  marks: entryEnvelope.concat(marksSchema).shape({ photoId: uuid().required('Name the photo') }),
  start: projectEnvelope,
  complete: projectEnvelope,
  reopen: projectEnvelope,
};

// Reopening is the office's, and is never queued.
const queuedKinds = Object.keys(SCHEMAS).filter((kind) => kind !== 'reopen');
const kindSchema = object({ kind: choice(queuedKinds).required('Name the kind of change') });

const entryFieldsSchema = entrySchema.shape({ label: text(40), createdAt: instant() });

function readEntryFields(input, now) {
  const { label, createdAt, planRevision, ...fields } = validEdit(entryFieldsSchema, input);
  return {
    label,
    createdAt: createdAt && clampStamp(createdAt, now),
    fields: { ...fields, ...(planRevision && { planRevision }) },
  };
}

/** When a change was made, by its own word unless that is in the future, and when it came. */
export const stamped = (updatedAt, now) => ({
  updatedAt: clampStamp(updatedAt ?? now, now),
  receivedAt: now,
});

/** Checks and stamps a change, whether it came by its own route or in a batch. */
export function readChange(kind, input, { author, now }) {
  const change = valid(SCHEMAS[kind], input);
  if (kind === 'delete' && author.role === 'planner') valid(reasonSchema, change);
  return {
    ...change,
    ...(kind === 'entry' && readEntryFields(input.fields, now)),
    ...stamped(change.updatedAt, now),
    kind,
  };
}

export const readQueuedChange = (input, context) =>
  readChange(valid(kindSchema, input).kind, input, context);
