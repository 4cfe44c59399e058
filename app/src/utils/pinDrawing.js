'worklet';

// Pins are drawn on one sheet, a little larger than the window, as one path for each kind. While
// the plan moves, the sheet moves with it as a finished picture, and is redrawn only when stale.

// Android cannot draw a much larger surface.
const LARGEST_SURFACE_PX = 4096;
const WIDEST_MARGIN = 240;
const PIN_REACH = 24;
// Drawing this many pins takes about a frame on a slow tablet.
const PINS_PER_FRAME = 250;
// With more of a kind than this, their outlines blot out their colour, and drawing takes seconds.
const MOST_DRAWN = 2000;

export function sheetMargin(frame, pixelRatio) {
  const spare = LARGEST_SURFACE_PX / pixelRatio - Math.max(frame.width, frame.height);
  return Math.max(0, Math.min(WIDEST_MARGIN, Math.floor(spare / 2)));
}

/** Calls `visit` with the position on the sheet of each of `points`, `[x, y, x, y, …]`, on it. */
function eachOnSheet(points, view, frame, margin, visit) {
  const height = view.width * frame.aspect;
  const right = frame.width + 2 * margin + PIN_REACH;
  const bottom = frame.height + 2 * margin + PIN_REACH;
  for (let index = 0; index < points.length; index += 2) {
    const x = Math.round(margin + view.left + points[index] * view.width);
    const y = Math.round(margin + view.top + points[index + 1] * height);
    if (x > -PIN_REACH && x < right && y > -PIN_REACH && y < bottom) visit(x, y);
  }
}

export function countOnSheet(points, view, frame, margin) {
  let count = 0;
  eachOnSheet(points, view, frame, margin, () => {
    count += 1;
  });
  return count;
}

/**
 * `shape` is a path in relative commands, about the pin's centre. In a great crowd, one pin stands
 * for all in a square of its size.
 */
export function pinPath(points, shape, view, frame, margin) {
  const isThinned =
    points.length / 2 > MOST_DRAWN && countOnSheet(points, view, frame, margin) > MOST_DRAWN;
  const taken = new Set();
  let path = '';
  eachOnSheet(points, view, frame, margin, (x, y) => {
    if (isThinned) {
      const square = `${Math.floor(x / PIN_REACH)} ${Math.floor(y / PIN_REACH)}`;
      if (taken.has(square)) return;
      taken.add(square);
    }
    path += `M${x} ${y}${shape}`;
  });
  return path;
}

/** Where the sheet that was drawn for the view `drawn` lies under the present `view`. */
export function sheetPosition(drawn, view, margin) {
  const scale = view.width / drawn.width;
  return {
    left: view.left - (drawn.left + margin) * scale,
    top: view.top - (drawn.top + margin) * scale,
    scale,
  };
}

/**
 * Whether a sheet of `count` pins must be redrawn in mid-gesture. An everyday floor is redrawn at
 * every step of a pinch, so its pins hold their size. A crowded one waits, so the pinch stays smooth.
 */
export function isSheetStale(drawn, count, view, frame, margin) {
  const { left, top, scale } = sheetPosition(drawn, view, margin);
  const crowding = Math.max(0, count / PINS_PER_FRAME - 1);
  if (Math.max(scale, 1 / scale) > 1 + Math.min(1, crowding / 2)) return true;

  const right = left + (frame.width + 2 * margin) * scale;
  const bottom = top + (frame.height + 2 * margin) * scale;
  const bare = Math.max(
    left - Math.max(0, view.left),
    top - Math.max(0, view.top),
    Math.min(frame.width, view.left + view.width) - right,
    Math.min(frame.height, view.top + view.width * frame.aspect) - bottom,
  );
  return bare > Math.min(1, crowding) * WIDEST_MARGIN;
}
