import { PHOTO_FORM } from '@bmf/rules/limits';

// Sharp in a slot of the entry form, which is the largest place that shows one.
const THUMBNAIL_SIDE_PX = 480;

function shrunkTo(longestSide, { width, height }) {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const photoSize = (upright) => shrunkTo(PHOTO_FORM.longestSidePx, upright);

export const thumbnailSize = (upright) => shrunkTo(THUMBNAIL_SIDE_PX, upright);
