import { placeLabels } from '../../src/utils/pinLabels';
import { listPins, patchPins, withUnsaved } from '../../src/utils/pinLists';
import { pinsAt } from '../../src/utils/pinPicking';
import { floorLabelFrom } from '../../src/utils/planFiles';

const frame = { width: 1024, height: 1024, aspect: 1, covered: { right: 0, bottom: 0 } };
const zoomedIn = { left: 0, top: 0, width: 2000 };
const pin = (label, left, top, more) => ({
  id: label,
  label,
  x: left / 2000,
  y: top / 2000,
  ...more,
});
const labelsOf = (pins) => pins.map(({ label }) => label);

test('a tap means the pin plainly under it, or else every close one, nearest first', () => {
  const pins = [pin('A', 100, 100), pin('B', 126, 100), pin('C', 300, 300)];
  const tap = (x, y) => labelsOf(pinsAt(pins, { x, y }, zoomedIn, frame));
  expect([tap(100, 100), tap(115, 100), tap(327, 300), tap(329, 300)]).toEqual([
    ['A'],
    ['B', 'A'],
    ['C'],
    [],
  ]);
});

test('labels show when zoomed in, on a side where they hide no pin and stay in the window', () => {
  const pins = [pin('A', 200, 100), pin('B', 240, 100), pin('C', 1010, 500), pin('D', 1500, 100)];
  const sides = (view) =>
    placeLabels(pins, view, frame).map((label) => [label.pin.label, label.side]);
  expect(sides(zoomedIn)).toEqual([
    ['A', 'left'],
    ['B', 'right'],
    ['C', 'left'],
  ]);
  expect(sides({ ...zoomedIn, width: 1000 })).toEqual([]);
});

test('a sent-back pin has its label at any zoom', () => {
  const pins = [pin('A', 200, 100), pin('B', 800, 800, { sentBack: { comment: 'Gap' } })];
  expect(
    placeLabels(pins, { ...zoomedIn, width: 1000 }, frame).map((label) => label.pin.label),
  ).toEqual(['B']);
});

test('the list puts sent-back pins first, then the floor in view; a search ignores the filter', () => {
  const on = (floorPlanId, label, status, more) => ({ floorPlanId, label, status, ...more });
  const pins = [
    on('g', 'K7-001', 'before_taken'),
    on('1', 'K7-1000', 'before_taken'),
    on('1', 'K7-999', 'before_taken'),
    on('g', 'K7-020', 'before_taken', { sentBack: {} }),
    on('1', 'K7-014', 'finished'),
  ];
  const list = (search) =>
    labelsOf(
      listPins(pins, {
        filter: 'awaitingAfter',
        search,
        plans: [{ id: 'g' }, { id: '1' }],
        floorPlanId: '1',
      }),
    );
  expect(list('')).toEqual(['K7-020', 'K7-999', 'K7-1000', 'K7-001']);
  expect(list('k7 14')).toEqual(['K7-014']);
});

test('a patch changes, adds and removes just the entries that it names', () => {
  const patched = patchPins(
    [{ id: 1 }, { id: 2 }, { id: 3 }],
    [2, 3, 4],
    [{ id: 2, x: 1 }, { id: 4 }],
  );
  expect(patched).toEqual([{ id: 1 }, { id: 2, x: 1 }, { id: 4 }]);
});

test('drafts move saved pins and add unsaved ones', () => {
  const saved = [
    { id: 1, x: 0.1, status: 'open' },
    { id: 2, x: 0.2, status: 'open' },
  ];
  const drafts = [
    { entryId: 1, pin: { x: 0.5 } },
    { entryId: 2, pin: null },
    { entryId: 3, pin: { x: 0.9 } },
  ];
  expect(withUnsaved(saved, drafts)).toEqual([
    { id: 1, x: 0.5, status: 'open' },
    saved[1],
    { id: 3, x: 0.9, status: 'unsaved' },
  ]);
});

test.each([
  ['Level_2.pdf', 'Level 2'],
  ['ground-floor.v2.PNG', 'ground floor.v2'],
  ['Level -1.pdf', 'Level -1'],
  ['Piętro-3.heic', 'Piętro 3'],
])('the file %s suggests the floor label %s', (name, label) => {
  expect(floorLabelFrom(name)).toBe(label);
});
