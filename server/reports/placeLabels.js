const DIRECTIONS = 24;
const RING_STEP = 5;
const SPACING = 1;

const overlap = (a, b) =>
  a.x < b.x + b.width + SPACING &&
  b.x < a.x + a.width + SPACING &&
  a.y < b.y + b.height + SPACING &&
  b.y < a.y + a.height + SPACING;

const isInside = (box, frame) =>
  box.x >= frame.x &&
  box.y >= frame.y &&
  box.x + box.width <= frame.x + frame.width &&
  box.y + box.height <= frame.y + frame.height;

/** Whether the line from `from` to `to` passes through `box`. */
function crosses({ from, to }, box) {
  let [enters, leaves] = [0, 1];
  for (const [axis, size] of [
    ['x', box.width],
    ['y', box.height],
  ]) {
    const run = to[axis] - from[axis] || Number.EPSILON;
    const edges = [box[axis], box[axis] + size].map((edge) => (edge - from[axis]) / run);
    enters = Math.max(enters, Math.min(...edges));
    leaves = Math.min(leaves, Math.max(...edges));
  }
  return enters < leaves;
}

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** The label at `distance` from its pin towards `angle`, with a leader to its nearest point. */
function candidate(pin, distance, angle) {
  const [dx, dy] = [Math.cos(angle), Math.sin(angle)];
  const { width, height } = pin;
  const x = pin.x + dx * distance + ((clamp(dx * 2, -1, 1) - 1) * width) / 2;
  const y = pin.y + dy * distance + ((clamp(dy * 2, -1, 1) - 1) * height) / 2;
  const to = { x: clamp(pin.x, x, x + width), y: clamp(pin.y, y, y + height) };
  return { box: { x, y, width, height }, leader: { from: { x: pin.x, y: pin.y }, to } };
}

function* candidates(pin, nearest, farthest) {
  for (let ring = 0; nearest + ring * RING_STEP <= farthest; ring += 1) {
    for (let turn = 0; turn < DIRECTIONS; turn += 1) {
      // Alternate sides of the pin's outward direction, and shift each ring to try new angles.
      const steps = Math.ceil(turn / 2) * (turn % 2 ? 1 : -1) + ((ring * 0.382) % 1);
      const angle = pin.outward + (steps * 2 * Math.PI) / DIRECTIONS;
      yield candidate(pin, nearest + ring * RING_STEP, angle);
    }
  }
}

const NEIGHBOURHOOD = 40;
// How much farther a label goes to keep its leader clear of the other labels.
const DETOUR = 70;

const lengthOf = ({ from, to }) => Math.hypot(to.x - from.x, to.y - from.y);

/** Each pin with the direction away from its neighbours, the least crowded first. */
function byCrowding(pins) {
  const surveyed = pins.map((pin, index) => {
    const near = pins.filter(({ x, y }) => Math.hypot(x - pin.x, y - pin.y) < NEIGHBOURHOOD);
    const away = (axis) => near.reduce((sum, other) => sum + pin[axis] - other[axis], 0);
    return { ...pin, index, crowding: near.length, outward: Math.atan2(away('y'), away('x')) };
  });
  return surveyed.sort((a, b) => a.crowding - b.crowding);
}

/**
 * Finds each pin `{ x, y, width, height }` (the size is its label's) a `{ box, leader }` inside
 * `frame` that covers no pin and no other label, as near as it can. Made for a sheet's worth.
 */
export function placeLabels(pins, frame, pinRadius) {
  const side = 2 * pinRadius;
  const taken = pins.map(({ x, y }) => ({
    x: x - pinRadius,
    y: y - pinRadius,
    width: side,
    height: side,
  }));
  const placed = [];
  const isClear = ({ box, leader }) =>
    placed.every((other) => !crosses(leader, other.box) && !crosses(other.leader, box));

  function placeFor(pin) {
    let nearestFree;
    for (const place of candidates(pin, pinRadius + 2, Math.hypot(frame.width, frame.height))) {
      if (nearestFree && lengthOf(place.leader) > lengthOf(nearestFree.leader) + DETOUR) break;
      if (!isInside(place.box, frame) || taken.some((box) => overlap(box, place.box))) continue;
      if (isClear(place)) return place;
      nearestFree ??= place;
    }
    if (!nearestFree) throw new Error('The sheet has no room for another label');
    return nearestFree;
  }

  for (const pin of byCrowding(pins)) {
    const place = placeFor(pin);
    placed.push({ ...place, index: pin.index });
    taken.push(place.box);
  }
  return placed.sort((a, b) => a.index - b.index);
}
