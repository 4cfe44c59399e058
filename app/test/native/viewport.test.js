import fc from 'fast-check';
import {
  countOnSheet,
  isSheetStale,
  pinPath,
  sheetMargin,
  sheetPosition,
} from '../../src/utils/pinDrawing';
import { tilesInView } from '../../src/utils/planTiles';
import {
  centredOn,
  fingersOf,
  fitView,
  layerTransform,
  panned,
  pinched,
  placeOf,
  pointAt,
  revealing,
  spotOf,
  viewAt,
  zoomed,
} from '../../src/utils/viewport';

const frame = {
  width: 1024,
  height: 624,
  aspect: 0.5,
  maxWidth: 8000,
  covered: { right: 0, bottom: 0 },
};
const upright = { ...frame, width: 624, height: 1024 };
const besideForm = { ...frame, covered: { right: 424, bottom: 0 } };
const fit = { left: 12, top: 62, width: 1000 };
const close = { left: -1488, top: -688, width: 4000 };
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 6)]));

describe('the view', () => {
  test('fits the whole plan, clear of the form', () => {
    expect(viewAt(null, frame)).toEqual(fit);
    expect(fitView(besideForm)).toEqual({ left: 12, top: 168, width: 576 });
  });

  test('zooms about a spot, between the fit and the limit', () => {
    expect(zoomed(fit, 4, { x: 512, y: 312 }, frame)).toEqual(close);
    expect(zoomed(fit, 100, { x: 12, y: 62 }, frame)).toEqual({ ...fit, width: 8000 });
    expect(zoomed(close, 0.01, { x: 512, y: 312 }, frame)).toEqual(fit);
  });

  test('keeps what was under two fingers under them as they spread and travel', () => {
    const before = [
      { x: 400, y: 300 },
      { x: 500, y: 300 },
    ];
    const now = [
      { x: 300, y: 250 },
      { x: 550, y: 250 },
    ];
    const view = pinched(fit, fingersOf(before), fingersOf(now), frame);
    expect(before.map((spot) => spotOf(pointAt(spot, fit, frame), view, frame))).toEqual(
      now.map(near),
    );
    expect(fingersOf([now[0]])).toBeNull();
  });

  test('can bring a corner to the centre, and no further', () => {
    expect(spotOf({ x: 0, y: 0 }, panned(close, 1e6, 1e6, frame), frame)).toEqual({
      x: 512,
      y: 312,
    });
    expect(spotOf({ x: 1, y: 1 }, panned(close, -1e6, -1e6, frame), frame)).toEqual({
      x: 512,
      y: 312,
    });
  });

  test('keeps its centre and zoom when the tablet turns, and a fit stays a fit', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const turning = fc.property(
      fraction,
      fraction,
      fc.integer({ min: 1100, max: 8000 }),
      (x, y, width) => {
        const turned = viewAt(placeOf(centredOn({ x, y }, width, frame), frame), upright);
        expect(turned.width).toBe(width);
        expect(spotOf({ x, y }, turned, upright)).toEqual(near({ x: 312, y: 512 }));
      },
    );
    fc.assert(turning, { seed: 4 });
    expect(viewAt(placeOf(fit, frame), upright)).toEqual({ left: 12, top: 362, width: 600 });
  });

  test('moves for the form only when it hides the pin, and only across', () => {
    expect(revealing({ x: 0.3, y: 0.9 }, fit, besideForm)).toBe(fit);
    const corner = { x: 1, y: 1 };
    expect(spotOf(corner, revealing(corner, fit, besideForm), besideForm)).toEqual({
      x: 300,
      y: 562,
    });
  });

  test('places a layer by its corner', () => {
    expect(layerTransform({ width: 400, height: 200 }, 10, 20, 0.5)).toEqual([
      { translateX: -90 },
      { translateY: -30 },
      { scale: 0.5 },
    ]);
  });
});

describe('the sheet of pins', () => {
  test.each([
    [1280, 2],
    [1366, 2],
    [932, 3],
    [1480, 2.625],
  ])('is within 4096 px on a screen %d wide at %d×', (width, ratio) => {
    const margin = sheetMargin({ ...frame, width }, ratio);
    expect(margin).toBeGreaterThan(0);
    expect((width + 2 * margin) * ratio).toBeLessThanOrEqual(4096);
  });

  test('holds the pins in or near the window, in one shape at any zoom', () => {
    const points = [0.5, 0.5, 0.1, 0.1];
    expect(pinPath(points, 'h1', fit, frame, 100)).toBe('M612 412h1M212 212h1');
    expect(pinPath(points, 'h1', close, frame, 100)).toBe('M612 412h1');
    expect(countOnSheet(points, close, frame, 100)).toBe(1);
  });

  test('draws each of 2,000 pins, and thins a greater crowd without losing one that stands apart', () => {
    const drawnOf = (count) => {
      const crowd = Array.from({ length: count - 1 }, (_, n) => [
        (n % 200) / 500,
        Math.floor(n / 200) / 250,
      ]);
      return pinPath([...crowd.flat(), 0.5, 0.5], '', fit, frame, 100).match(/M[^M]+/g);
    };
    expect(drawnOf(2000)).toHaveLength(2000);
    expect(drawnOf(20_000).length).toBeLessThan(200);
    expect(drawnOf(20_000)).toContain('M612 412');
  });

  test('follows the plan between redraws', () => {
    expect(sheetPosition(fit, fit, 100)).toEqual({ left: -100, top: -100, scale: 1 });
    const { left, scale } = sheetPosition(fit, close, 100);
    expect(left + 612 * scale).toBe(512);
  });

  test('is redrawn when a pan would leave part of the plan bare', () => {
    const isStale = (drawn, dx) => isSheetStale(drawn, 50, panned(drawn, dx, 0, frame), frame, 100);
    expect([isStale(close, 99), isStale(close, 101), isStale(fit, 400)]).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('is redrawn at each step of a pinch, unless it is crowded', () => {
    const isStale = (count, factor) =>
      isSheetStale(fit, count, zoomed(fit, factor, { x: 512, y: 312 }, frame), frame, 100);
    expect([isStale(200, 1.01), isStale(2000, 1.2), isStale(2000, 2.1)]).toEqual([
      true,
      false,
      true,
    ]);
  });
});

describe('detail tiles', () => {
  const tiles = [0, 1, 2, 3].map((index) => ({
    url: `/${index}`,
    x: index * 2000,
    y: 0,
    width: 2000,
    height: 4000,
  }));
  const plan = { widthPx: 4000, heightPx: 2000, detail: { widthPx: 8000, heightPx: 4000, tiles } };

  test('wait until the screen has more pixels than the base image', () => {
    expect(tilesInView(plan, close, frame, 1)).toEqual([]);
    expect(tilesInView({ ...plan, detail: null }, close, frame, 2)).toEqual([]);
  });

  test('are those in view, placed on the base image', () => {
    expect(tilesInView(plan, close, frame, 2)).toEqual([
      { url: '/1', box: { left: 1000, top: 0, width: 1000, height: 2000 } },
      { url: '/2', box: { left: 2000, top: 0, width: 1000, height: 2000 } },
    ]);
  });
});
