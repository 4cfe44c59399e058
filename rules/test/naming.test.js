import assert from 'node:assert/strict';
import test from 'node:test';
import { compareFloorLabels } from '../floors.js';
import { formatLabel, labelCode, labelSearchText } from '../labels.js';

test('label codes never repeat, and hold no character that reads as another', () => {
  const codes = Array.from({ length: 30_000 }, (_, index) => labelCode(index));
  assert.equal(new Set(codes).size, codes.length);
  assert.deepEqual(
    codes.filter((code) => /[01IO]/.test(code)),
    [],
  );
});

test('a label is found however it is typed', () => {
  assert.equal(formatLabel('K7', 14), 'K7-014');
  for (const typed of ['k7-014', ' K7–14 ', 'k7 14', 'k7014'])
    assert.equal(labelSearchText(typed), 'K7-014');
});

test('floors run from the bottom up', () => {
  const floors = ['B2', 'Basement', 'Lower ground', 'G', 'Mezzanine', '1', 'Level 2', '10', 'Roof'];
  assert.deepEqual(floors.toReversed().sort(compareFloorLabels), floors);
});
