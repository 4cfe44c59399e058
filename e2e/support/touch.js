// Real touch input, through the DevTools protocol. Points are `{ x, y }` in the page.
const LONG_PRESS_MS = 900;
const STEPS = 12;

const between = (from, to, part) => ({
  x: from.x + (to.x - from.x) * part,
  y: from.y + (to.y - from.y) * part,
});

/** Puts a finger down for each `[from, to]`, holds, moves them together and lifts them. */
async function gesture(page, fingers, { holdMs = 0, steps = STEPS } = {}) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (part) => fingers.map(([from, to], id) => ({ id, ...between(from, to, part) }));

  await touch('touchStart', at(0));
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= steps; step += 1) await touch('touchMove', at(step / steps));
  await touch('touchEnd', []);
  await session.detach();
}

/** The point at these fractions of an element's box. */
export async function pointIn(locator, x = 0.5, y = 0.5) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

export const longPress = (page, point, { holdMs = LONG_PRESS_MS } = {}) =>
  gesture(page, [[point, point]], { holdMs, steps: 0 });

export const drag = (page, from, to, options) => gesture(page, [[from, to]], options);

/** Two fingers either side of `centre` go from `from` to `to` pixels apart. */
export function pinch(page, centre, { from, to, ...options }) {
  const finger = (side) => [from, to].map((gap) => ({ ...centre, x: centre.x + (side * gap) / 2 }));
  return gesture(page, [finger(-1), finger(1)], options);
}
