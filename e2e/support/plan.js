// Drives the floor plan. A `point` is `{ x, y }` in fractions of the plan; a `spot` is in the page.
import { expect } from '@playwright/test';
import { longPress, pointIn } from './touch.js';

const STILL_MS = 200;

// A screen stays in the page while another covers it.
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export function planAddress({ project, plan }, params) {
  return `/projects/${project.id}/plan?${new URLSearchParams({ floorPlanId: plan.id, ...params })}`;
}

/** Waits for the plan to be drawn and to stop moving, and gives its box in the page. */
export async function planBox(page) {
  const image = shown(page, 'plan-image');
  await image.locator('img').first().waitFor();
  let box = await image.boundingBox();
  let earlier;
  do {
    earlier = box;
    await page.waitForTimeout(STILL_MS);
    box = await image.boundingBox();
  } while (JSON.stringify(box) !== JSON.stringify(earlier));
  return box;
}

export async function spotOnPlan(page, { x, y }) {
  await planBox(page);
  return pointIn(shown(page, 'plan-image'), x, y);
}

/** Long-presses the plan, and waits for the entry form. */
export async function placePin(page, point) {
  await longPress(page, await spotOnPlan(page, point));
  await expect(page.getByTestId('entry-form')).toBeVisible();
}

/** `point` may be an entry. */
export async function tapPin(page, point) {
  const { x, y } = await spotOnPlan(page, point);
  await page.touchscreen.tap(x, y);
}

/** The path that draws the pins of a status, or of `unsaved`, `unsynced` or `attention`. */
export const pinLayer = (page, kind) => shown(page, 'pin-sheet').getByTestId(`pins-${kind}`);

/** Where the pins of one kind are drawn, as spots. Pins far out of view are not drawn. */
export const pinSpots = (page, kind) =>
  pinLayer(page, kind).evaluate((path) =>
    [...(path.getAttribute('d') ?? '').matchAll(/M(-?\d+) (-?\d+)/g)].map(([, left, top]) => {
      const sheet = path.ownerSVGElement;
      const box = sheet.getBoundingClientRect();
      const scale = box.width / sheet.width.baseVal.value;
      return { x: box.x + left * scale, y: box.y + top * scale };
    }),
  );

/** `await expectPins(page, { open: 1, finished: 0 })`; kinds that are left out are not counted. */
export async function expectPins(page, counts) {
  const count = async (kind) => [kind, (await pinSpots(page, kind)).length];
  await expect
    .poll(async () => Object.fromEntries(await Promise.all(Object.keys(counts).map(count))))
    .toEqual(counts);
}
