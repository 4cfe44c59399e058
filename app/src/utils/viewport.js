'worklet';

// Where a picture lies in a window that pans and zooms. Every function runs on the UI thread too,
// where it can call only what is defined above it.
//
//   frame  { width, height, aspect, maxWidth, covered: { right, bottom } }
//          the window; the picture's height over its width; how wide it may be drawn; and how
//          much of the window a panel hides
//   view   { left, top, width }   the picture's box in the window
//   point  { x, y }               a position on the picture, in fractions of its size
//   spot   { x, y }               a position in the window
//   place  { x, y, width }        a view that outlives its window: the point at the centre and the
//          picture's width. Null is the whole picture.

const FIT_PADDING = 12;
const REVEAL_MARGIN = 56;
const FIT_TOLERANCE = 1;

function clamp(value, least, most) {
  return Math.min(most, Math.max(least, value));
}

export function spotOf(point, view, frame) {
  return { x: view.left + point.x * view.width, y: view.top + point.y * view.width * frame.aspect };
}

export function pointAt(spot, view, frame) {
  return {
    x: (spot.x - view.left) / view.width,
    y: (spot.y - view.top) / (view.width * frame.aspect),
  };
}

function viewWith(point, spot, width, frame) {
  return { left: spot.x - point.x * width, top: spot.y - point.y * width * frame.aspect, width };
}

/** The centre of the part of the window that no panel hides. */
export function openCentre(frame) {
  return {
    x: (frame.width - frame.covered.right) / 2,
    y: (frame.height - frame.covered.bottom) / 2,
  };
}

function windowCentre(frame) {
  return { x: frame.width / 2, y: frame.height / 2 };
}

function widthToFit(centre, frame) {
  return Math.max(1, 2 * Math.min(centre.x - FIT_PADDING, (centre.y - FIT_PADDING) / frame.aspect));
}

function fitAround(centre, frame) {
  return viewWith({ x: 0.5, y: 0.5 }, centre, widthToFit(centre, frame), frame);
}

/** The whole picture, clear of any panel. */
export function fitView(frame) {
  return fitAround(openCentre(frame), frame);
}

/** 1 when the picture fills the window. */
export function zoomOf(view, frame) {
  return view.width / widthToFit(windowCentre(frame), frame);
}

function clampWidth(width, frame) {
  const least = widthToFit(openCentre(frame), frame);
  return clamp(width, least, Math.max(least, frame.maxWidth));
}

/** Any point, a corner too, can come to the centre, and the picture can never be lost. */
export function keepInReach(view, frame) {
  const open = openCentre(frame);
  const whole = windowCentre(frame);
  return {
    left: clamp(view.left, open.x - view.width, whole.x),
    top: clamp(view.top, open.y - view.width * frame.aspect, whole.y),
    width: view.width,
  };
}

export function panned(view, dx, dy, frame) {
  return keepInReach({ left: view.left + dx, top: view.top + dy, width: view.width }, frame);
}

function carried(view, from, to, factor, frame) {
  const width = clampWidth(view.width * factor, frame);
  return keepInReach(viewWith(pointAt(from, view, frame), to, width, frame), frame);
}

/** Zooms by `factor`, holding still whatever lies under `spot`. */
export function zoomed(view, factor, spot, frame) {
  return carried(view, spot, spot, factor, frame);
}

/** The spot between the first two `touches` and the `gap` that parts them, or null for one finger. */
export function fingersOf(touches) {
  if (touches.length < 2) return null;
  const a = touches[0];
  const b = touches[1];
  const gap = Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, gap };
}

/** Whatever lay under the fingers `before` lies under them `now`. */
export function pinched(view, before, now, frame) {
  return carried(view, before, now, now.gap / before.gap, frame);
}

export function centredOn(point, width, frame) {
  return viewWith(point, openCentre(frame), clampWidth(width, frame), frame);
}

/** The same view if `point` shows clear of the panel, and otherwise one that brings it out. */
export function revealing(point, view, frame) {
  const spot = spotOf(point, view, frame);
  const centre = openCentre(frame);
  const shift = (at, middle, covered) => {
    const leeway = middle - (covered > 0 ? REVEAL_MARGIN : 0);
    return Math.abs(middle - at) <= leeway ? 0 : middle - at;
  };
  const dx = shift(spot.x, centre.x, frame.covered.right);
  const dy = shift(spot.y, centre.y, frame.covered.bottom);
  return dx === 0 && dy === 0 ? view : panned(view, dx, dy, frame);
}

export function placeOf(view, frame) {
  const fit = fitAround(windowCentre(frame), frame);
  const offFit =
    Math.abs(view.left - fit.left) +
    Math.abs(view.top - fit.top) +
    Math.abs(view.width - fit.width);
  if (offFit < FIT_TOLERANCE) return null;
  const { x, y } = pointAt(windowCentre(frame), view, frame);
  return { x, y, width: view.width };
}

export function viewAt(place, frame) {
  if (!place) return fitAround(windowCentre(frame), frame);
  const width = clampWidth(place.width, frame);
  return keepInReach(viewWith(place, windowCentre(frame), width, frame), frame);
}

/** The part of the picture in the window, and `margin` beyond it, in fractions. */
export function visibleBox(view, frame, margin) {
  const from = pointAt({ x: -margin, y: -margin }, view, frame);
  const to = pointAt({ x: frame.width + margin, y: frame.height + margin }, view, frame);
  return { left: from.x, top: from.y, right: to.x, bottom: to.y };
}

/** Puts a layer's top left corner at `left`, `top`, though a transform scales about the centre. */
export function layerTransform(size, left, top, scale) {
  return [
    { translateX: left + (size.width * (scale - 1)) / 2 },
    { translateY: top + (size.height * (scale - 1)) / 2 },
    { scale },
  ];
}
