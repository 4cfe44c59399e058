import { createHmac } from 'node:crypto';
import { signedText } from '#rules/signedCopy';
import { sameSecret } from '../auth/secrets.js';
import { preparedRow } from '../database/prepared.js';
import { invalid } from '../http/problems.js';

// After a restore, a tablet sends back other people's work with the server's own signed copy of
// the entry. The secret is in every backup, so the signature outlives the rows that were lost.

const SIGNATURE_CHARACTERS = 22;

const findSecret = preparedRow((db) => db.selectFrom('counters').select('tokenSecret'));
const secrets = new WeakMap();

async function sign(tx, text) {
  if (!secrets.has(tx)) secrets.set(tx, (await findSecret(tx)).tokenSecret);
  // The prefix keeps these apart from the tokens that the same secret signs.
  const mac = createHmac('sha256', secrets.get(tx)).update(`entry\n${text}`);
  return mac.digest('base64url').slice(0, SIGNATURE_CHARACTERS);
}

export const signatureOf = (tx, record) => sign(tx, signedText(record));

const UNKNOWN_AUTHOR = { id: null, name: null };

/** By kind, a change as the copy has it and who made it, or nothing if the copy does not show it. */
const AS_SIGNED = {
  entry(copy, { fields, createdAt: isCreate, updatedAt }) {
    const isSigned = (name) =>
      fields[name] === copy[name] && (isCreate || copy.editedAt?.[name] === updatedAt);
    if (!Object.keys(fields).every(isSigned)) return null;
    const { label, createdAt, createdBy, createdByName } = copy;
    const creator = { id: createdBy, name: createdByName };
    return { label, createdAt, creator, updatedAt: isCreate ? createdAt : updatedAt };
  },
  photo(copy, { slot, photo }) {
    const signed = copy[`${slot}Photo`];
    if (signed?.id !== photo.id || signed.sha256 !== photo.sha256) return null;
    return { photo: { ...photo, ...signed }, updatedAt: signed.attachedAt };
  },
  // The photo's own stamp, so that any marks that come from their author outrank these.
  marks(copy, { photoId }) {
    const signed = [copy.beforePhoto, copy.afterPhoto].find((photo) => photo?.id === photoId);
    return signed && { updatedAt: signed.attachedAt };
  },
};

/** Checks a change against the `copy` that it carries, and marks it as `resent`. */
export async function asResent(tx, { copy: signedCopy, ...change }) {
  const signature = signedCopy.slice(0, SIGNATURE_CHARACTERS);
  const text = signedCopy.slice(SIGNATURE_CHARACTERS + 1);
  const copy = sameSecret(signature, await sign(tx, text)) && JSON.parse(text);
  const isOfThisEntry = copy.id === change.entryId && copy.projectId === change.projectId;
  const signed = isOfThisEntry && AS_SIGNED[change.kind]?.(copy, change);
  if (!signed) throw invalid({ copy: 'This is not what the server had before it was restored' });
  return { ...change, ...signed, resent: true };
}

/** A copy names who logged an entry and who added each photo, but not who edited or marked up. */
export function firstAuthor({ kind, photo, creator }, entry) {
  if (kind === 'photo') return { id: photo.addedBy, name: photo.addedByName };
  return entry.record ? UNKNOWN_AUTHOR : creator;
}
