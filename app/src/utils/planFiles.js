import { compareFloorLabels } from '@bmf/rules/floors';

/** "Level_2.pdf" gives "Level 2". A hyphen that may be a minus, as in "Level -1", stays. */
export const floorLabelFrom = (fileName) =>
  fileName
    .replace(/\.[^.]+$/, '')
    .replace(/[_\s]+/g, ' ')
    .replace(/(\p{L})-(?=[\p{L}\d])/gu, '$1 ')
    .trim();

export const inFloorOrder = (plans) =>
  [...plans].sort((a, b) => compareFloorLabels(a.floorLabel, b.floorLabel));

export function movedBy(plans, index, step) {
  const moved = [...plans];
  moved.splice(index + step, 0, ...moved.splice(index, 1));
  return moved;
}

const SHAPE_TOLERANCE = 0.01;

/** Pins are fractions of the sheet, so a sheet of another shape moves them. */
export const differInShape = (a, b) =>
  Math.abs(a.widthPx / a.heightPx / (b.widthPx / b.heightPx) - 1) > SHAPE_TOLERANCE;
