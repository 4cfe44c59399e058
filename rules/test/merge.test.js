import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { clampStamp, mergeFields, nextStamp, touchedFields } from '../merge.js';

const at = (ms) => new Date(ms).toISOString();

function mergeAll(edits) {
  let stamps = {};
  const entry = {};
  for (const { fields, ms } of edits) {
    const merged = mergeFields(stamps, fields, at(ms));
    stamps = merged.stamps;
    Object.assign(entry, merged.won);
  }
  return entry;
}

test('edits give the same entry in whatever order they arrive', () => {
  const fields = fc.record({ note: fc.string(), sizeMm: fc.nat() }, { requiredKeys: [] });
  const edits = fc.uniqueArray(fc.record({ fields, ms: fc.nat(50) }), { selector: ({ ms }) => ms });
  fc.assert(
    fc.property(edits, (arrivals) => {
      const inTimeOrder = arrivals.toSorted((a, b) => a.ms - b.ms).map((edit) => edit.fields);
      assert.deepEqual(mergeAll(arrivals), Object.assign({}, ...inTimeOrder));
    }),
    { seed: 1 },
  );
});

test('a tie goes to the later arrival, and the pin wins or loses as one', () => {
  const pin = { floorPlanId: 'p', x: 0.1, y: 0.2 };
  const { won, lost } = mergeFields({ pin: at(9), note: at(5) }, { ...pin, note: 'b' }, at(5));
  assert.deepEqual({ won, lost }, { won: { note: 'b' }, lost: pin });
});

test('a stamp follows the last one seen, and is never in the future', () => {
  assert.equal(nextStamp(5, at(100)), at(101));
  assert.equal(nextStamp(500, at(100)), at(500));
  assert.equal(clampStamp(at(9), at(5)), at(5));
});

test('an edit holds only what was touched, and the whole of a moved pin', () => {
  const entry = { floorPlanId: 'p', x: 0.1, y: 0.2, note: null, sizeMm: 5 };
  assert.deepEqual(touchedFields(entry, { ...entry, sizeMm: null }), { sizeMm: null });
  assert.deepEqual(touchedFields(entry, { ...entry, x: 0.3 }), {
    floorPlanId: 'p',
    x: 0.3,
    y: 0.2,
  });
});
