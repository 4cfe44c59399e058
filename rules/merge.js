import { DETAIL_FIELDS, PIN_FIELDS } from './entrySchemas.js';

// Stamps are ISO 8601 times in UTC with milliseconds, so they compare as text.

/** What merges as one: each detail alone, and the pin's fields together. */
const UNITS = [['pin', PIN_FIELDS], ...DETAIL_FIELDS.map((name) => [name, [name]])];

const pick = (source, names) =>
  Object.fromEntries(names.filter((name) => name in source).map((name) => [name, source[name]]));

/** A tie goes to the later arrival. */
export const supersedes = (stamp, heldStamp) => !heldStamp || stamp >= heldStamp;

/** A clock that runs ahead must not outrank the edits of the coming hours. */
export const clampStamp = (stamp, now) => (stamp > now ? now : stamp);

/** The stamp for an edit made at `nowMs`, after seeing `lastSeen` on the same entry. */
export function nextStamp(nowMs, lastSeen) {
  return new Date(Math.max(nowMs, lastSeen ? Date.parse(lastSeen) + 1 : 0)).toISOString();
}

/** Splits an edit into the values that win and those that lose, and gives the stamps after it. */
export function mergeFields(stamps, fields, updatedAt) {
  const result = { won: {}, lost: {}, stamps: { ...stamps } };
  for (const [unit, names] of UNITS) {
    if (!names.some((name) => name in fields)) continue;
    const wins = supersedes(updatedAt, stamps[unit]);
    Object.assign(wins ? result.won : result.lost, pick(fields, names));
    if (wins) result.stamps[unit] = updatedAt;
  }
  return result;
}

/** The fields of `edited` that differ from `original`. A moved pin brings all its fields. */
export function touchedFields(original, edited) {
  const differs = (name) => name in edited && (edited[name] ?? null) !== (original[name] ?? null);
  return pick(
    edited,
    UNITS.flatMap(([, names]) => (names.some(differs) ? names : [])),
  );
}
