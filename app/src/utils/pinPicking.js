import { spotOf } from './viewport.js';

// Half of a gloved finger's target.
const REACH = 28;
// A pin this much nearer to the finger than the next one is the one that was meant.
const CLEAR_LEAD = 18;

/** The pins that a tap at `spot` may have meant, nearest first. One, where that is plain. */
export function pinsAt(pins, spot, view, frame) {
  const near = pins
    .map((pin) => {
      const { x, y } = spotOf(pin, view, frame);
      return { pin, distance: Math.hypot(x - spot.x, y - spot.y) };
    })
    .filter(({ distance }) => distance <= REACH)
    .sort((a, b) => a.distance - b.distance);
  return near
    .filter(({ distance }) => distance < near[0].distance + CLEAR_LEAD)
    .map(({ pin }) => pin);
}
