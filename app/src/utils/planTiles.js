import { visibleBox } from './viewport.js';

/**
 * The detail tiles worth drawing, each with its box in the base image's pixels: those in view,
 * once the screen shows more pixels than the base image has.
 */
export function tilesInView(plan, view, frame, pixelRatio) {
  if (!plan.detail || view.width * pixelRatio <= plan.widthPx) return [];
  const { widthPx, heightPx, tiles } = plan.detail;
  const box = visibleBox(view, frame, 0);
  const across = plan.widthPx / widthPx;
  const down = plan.heightPx / heightPx;
  return tiles
    .filter(
      ({ x, y, width, height }) =>
        x < box.right * widthPx &&
        x + width > box.left * widthPx &&
        y < box.bottom * heightPx &&
        y + height > box.top * heightPx,
    )
    .map(({ url, x, y, width, height }) => ({
      url,
      box: { left: x * across, top: y * down, width: width * across, height: height * down },
    }));
}
