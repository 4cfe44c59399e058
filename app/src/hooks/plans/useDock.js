import { useWindowDimensions } from 'react-native';

const SIDE_WIDTH = 440;
const LEAST_WIDTH_FOR_SIDE = 700;
const SHEET_HEIGHT = { least: 440, most: 680 };
// The toolbar, and enough of the plan to see the pin among its walls.
const KEPT_ABOVE_SHEET = 200;

/**
 * Where the entry form goes in a workspace of `size`: beside the plan in landscape, under it in
 * portrait. It lies over the plan, so that opening it moves nothing.
 */
export function useDock(size) {
  // The window's own shape, which an open keyboard does not change.
  const window = useWindowDimensions();
  if (window.width > window.height && window.width >= LEAST_WIDTH_FOR_SIDE) {
    return { isBeside: true, box: { top: 0, width: SIDE_WIDTH }, covered: { right: SIDE_WIDTH } };
  }
  const room = (size?.height ?? window.height) - KEPT_ABOVE_SHEET;
  if (room < SHEET_HEIGHT.least) return { box: { top: 0, left: 0 }, covered: {} };
  const height = Math.min(SHEET_HEIGHT.most, room);
  return { box: { left: 0, height }, covered: { bottom: height } };
}
