import { visibleBox, zoomOf } from './viewport.js';

const LEAST_ZOOM = 1.5;
// With more pins than this in view, labels would hide the drawing and could not be told apart.
const MOST_PINS = 150;
const PIN_RADIUS = 13;
const GAP = 17;
const LABEL_SIZE = { width: 64, height: 22 };
const COMMENT_SIZE = { width: 200, height: 58 };

const overlaps = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const boxesAround = ({ x, y }, { width, height }) =>
  [
    { side: 'right', left: x + GAP, top: y - LABEL_SIZE.height / 2 },
    { side: 'left', left: x - GAP - width, top: y - LABEL_SIZE.height / 2 },
    { side: 'below', left: x - width / 2, top: y + GAP },
    { side: 'above', left: x - width / 2, top: y - GAP - height },
  ].map((box) => ({ ...box, width, height }));

/**
 * The labels to show, each `{ pin, side, left, top, width, height }` from the plan's corner, where
 * it hides no pin and no other label. A pin that was sent back shows its comment at any zoom.
 */
export function placeLabels(pins, view, frame) {
  const { left, top, right, bottom } = visibleBox(view, frame, 0);
  const inView = pins.filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom);
  if (inView.length > MOST_PINS) return [];

  const centreOf = ({ x, y }) => ({ x: x * view.width, y: y * view.width * frame.aspect });
  const taken = inView.map(centreOf).map(({ x, y }) => ({
    left: x - PIN_RADIUS,
    top: y - PIN_RADIUS,
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
  }));
  const fits = (box) =>
    view.left + box.left >= 0 &&
    view.left + box.left + box.width <= frame.width - frame.covered.right;
  const isFree = (box) => !taken.some((other) => overlaps(box, other));

  const sentBack = inView.filter((pin) => pin.sentBack);
  const plain = zoomOf(view, frame) < LEAST_ZOOM ? [] : inView.filter((pin) => !pin.sentBack);
  return [...sentBack, ...plain].flatMap((pin) => {
    const boxes = boxesAround(centreOf(pin), pin.sentBack ? COMMENT_SIZE : LABEL_SIZE).filter(fits);
    const box = boxes.find(isFree) ?? (pin.sentBack && boxes[0]);
    if (!box || !pin.label) return [];
    taken.push(box);
    return [{ pin, ...box }];
  });
}
