import { DETAIL_FIELDS, PIN_FIELDS } from './entrySchemas.js';
import { SLOTS } from './vocabulary.js';

const ENTRY_FACTS = [
  ...['id', 'projectId', 'label', 'createdBy', 'createdByName', 'createdAt', 'editedAt'],
  ...PIN_FIELDS,
  ...DETAIL_FIELDS,
  ...SLOTS.map((slot) => `${slot}Photo`),
];
const PHOTO_FACTS = [
  ...['sha256', 'capturedAt', 'capturedOffset', 'source'],
  ...['addedBy', 'addedByName', 'attachedAt'],
];
const FACTS = [...ENTRY_FACTS, ...PHOTO_FACTS];

/** What an entry's `signature` covers, as the same text on the server and on a tablet. */
export const signedText = (entry) => JSON.stringify(entry, FACTS);

/** Lets a restored server see that it once held this entry, and whose work it was. */
export const signedCopy = (entry) => entry.signature && `${entry.signature}.${signedText(entry)}`;
