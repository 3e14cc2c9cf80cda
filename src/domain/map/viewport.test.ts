import fc from 'fast-check';
import {
  centerViewport,
  fitViewport,
  getDoubleTapScale,
  getRenderWindow,
  getZoomedInScale,
  panViewport,
  toHallPoint,
  zoomViewport,
} from './viewport';

const BOUNDS = {
  hallSize: { width: 4680, height: 1680 },
  tableSize: 40,
  viewSize: { width: 390, height: 760 },
  frame: { x: 0, y: 100, width: 390, height: 560 },
};
const FRAME_CENTER = { x: 195, y: 380 };
const VIEWPORT = { x: -1000, y: -500, scale: 1 };

it('keeps the point between the fingers in place while zooming', () => {
  expect(zoomViewport(VIEWPORT, { x: 100, y: 200 }, 2, BOUNDS)).toEqual({
    x: -2100,
    y: -1200,
    scale: 2,
  });
});

it('stops zooming at the maximum without drifting', () => {
  const viewport = zoomViewport(VIEWPORT, { x: 100, y: 200 }, 50, BOUNDS);

  expect(viewport.scale).toBe(3.3);
  expect(toHallPoint(viewport, { x: 100, y: 200 }).x).toBeCloseTo(1100);
});

it('zooms out no further than the whole hall', () => {
  expect(zoomViewport(VIEWPORT, FRAME_CENTER, 0.001, BOUNDS).scale).toBe(
    366 / 4680,
  );
});

it('fits a wide hall between the margins, centered in the frame', () => {
  const viewport = fitViewport(BOUNDS);

  expect(viewport.x).toBeCloseTo(12);
  expect(toHallPoint(viewport, FRAME_CENTER).y).toBeCloseTo(840);
});

it("stops a pan when the hall's edge reaches the center", () => {
  const viewport = panViewport(VIEWPORT, { x: -99_999, y: 99_999 }, BOUNDS);

  expect(toHallPoint(viewport, FRAME_CENTER)).toEqual({ x: 4680, y: 0 });
});

it('centers a space in a corner of the hall', () => {
  const viewport = centerViewport({ x: 20, y: 1660 }, 1, BOUNDS);

  expect(toHallPoint(viewport, FRAME_CENTER)).toEqual({ x: 20, y: 1660 });
});

it('reaches a tappable zoom with one tap from the whole hall', () => {
  expect(getZoomedInScale(0.08, BOUNDS)).toBe(1.1);
});

it.each([
  [1.1, 2.2],
  [3.3, 1.1],
])('goes from scale %d to %d on a double tap', (scale, expected) => {
  expect(getDoubleTapScale(scale, BOUNDS)).toBe(expected);
});

describe('getRenderWindow', () => {
  it('mounts only color marks for the whole hall', () => {
    expect(getRenderWindow(fitViewport(BOUNDS), BOUNDS)).toMatchObject({
      hasMarks: true,
      cutRegion: null,
    });
  });

  it('mounts no color marks at the default zoom', () => {
    expect(getRenderWindow({ ...VIEWPORT, scale: 1.1 }, BOUNDS).hasMarks).toBe(
      false,
    );
  });

  it('does not change during a short pan', () => {
    const moved = panViewport(VIEWPORT, { x: -10, y: -10 }, BOUNDS);

    expect(getRenderWindow(moved, BOUNDS)).toEqual(
      getRenderWindow(VIEWPORT, BOUNDS),
    );
  });

  it('covers the view, at a resolution that keeps cuts sharp', () => {
    const anyPoint = fc.record({ x: fc.nat(4680), y: fc.nat(1680) });
    const anyScale = fc.double({ min: 0.45, max: 3.3, noNaN: true });
    fc.assert(
      fc.property(anyPoint, anyScale, (point, scale) => {
        const viewport = centerViewport(point, scale, BOUNDS);

        const { cutRegion, resolution } = getRenderWindow(viewport, BOUNDS);

        const start = toHallPoint(viewport, { x: 0, y: 0 });
        const end = toHallPoint(viewport, { x: 390, y: 760 });
        expect(cutRegion.x).toBeLessThan(start.x);
        expect(cutRegion.y).toBeLessThan(start.y);
        expect(cutRegion.x + cutRegion.width).toBeGreaterThan(end.x);
        expect(cutRegion.y + cutRegion.height).toBeGreaterThan(end.y);
        expect(resolution / scale).toBeGreaterThan(0.999);
      }),
      { seed: 1 },
    );
  });
});
