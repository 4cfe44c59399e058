import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeLabels } from '../reports/placeLabels.js';

const FRAME = { x: 36, y: 64, width: 770, height: 475 };
const LABEL = { width: 34, height: 9.5 };
const RADIUS = 3;

const apart = (a, b) =>
  a.x + a.width <= b.x || b.x + b.width <= a.x || a.y + a.height <= b.y || b.y + b.height <= a.y;

function assertReadable(pins) {
  const places = placeLabels(pins, FRAME, RADIUS);
  const dots = pins.map(({ x, y }) => ({ x: x - RADIUS, y: y - RADIUS, width: 6, height: 6 }));
  places.forEach(({ box, leader }, index) => {
    const others = places.slice(0, index).map((place) => place.box);
    assert.ok(
      [...dots, ...others].every((other) => apart(box, other)),
      'covers nothing',
    );
    assert.ok(box.x >= FRAME.x && box.x + box.width <= FRAME.x + FRAME.width);
    assert.ok(box.y >= FRAME.y && box.y + box.height <= FRAME.y + FRAME.height);
    assert.deepEqual(leader.from, { x: pins[index].x, y: pins[index].y });
  });
  return places;
}

test('a pin on its own has its label beside it', () => {
  const [{ box }] = assertReadable([{ ...LABEL, x: 400, y: 300 }]);
  assert.deepEqual(box, { ...LABEL, x: 405, y: 295.25 });
});

test('a full sheet of pins on one spot in a corner is still readable', () => {
  assertReadable(
    Array.from({ length: 80 }, () => ({ ...LABEL, width: 74, x: FRAME.x, y: FRAME.y })),
  );
});

test('labels never cover each other or a pin, however the pins crowd', () => {
  const place = fc.record({ x: fc.nat(1000), y: fc.nat(1000) });
  const crowd = fc.array(place, { maxLength: 80, size: 'max' });
  const property = fc.property(crowd, fc.constantFrom(0.01, 0.1, 0.47), (places, spread) => {
    assertReadable(
      places.map(({ x, y }) => ({ ...LABEL, x: 300 + x * spread, y: 64 + y * spread })),
    );
  });
  fc.assert(property, { seed: 8, numRuns: 25 });
});
