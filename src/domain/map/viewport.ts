import { clamp, getCenter, type Point, type Rect, type Size } from './geometry';

// Each zoom level is the size of a table on screen, in dp.
const DEFAULT_TABLE_DP = 44;
const MAX_TABLE_DP = 132;
/** Between these sizes, color marks fade into cuts. */
export const CUT_FADE_TABLE_DP = { start: 18, end: 22 };

/** Markers mount this factor before they fade in, so that a pinch finds them ready. */
const PRELOAD_FACTOR = 1.2;
const ZOOM_STEP = 2;
const FIT_MARGIN_DP = 12;
const TILE_DP = 320;

/** A point of the hall image appears on screen at `point * scale + { x, y }`. */
export interface Viewport extends Point {
  scale: number;
}

/** In dp. */
export interface MapLayout {
  viewSize: Size;
  /** The part of the view that no control covers. */
  frame: Rect;
}

/** What limits a viewport: the layout, and the hall in pixels of its image. */
export interface ViewportBounds extends MapLayout {
  hallSize: Size;
  tableSize: number;
}

/** Which markers to mount. It changes only when the viewport crosses a tile or a zoom level. */
export interface RenderWindow {
  hasMarks: boolean;
  /** The pixels of the hall image to draw cuts for. Null while zoomed too far out for cuts. */
  cutRegion: Rect | null;
  /** The dp per image pixel at which cuts are rasterized. */
  resolution: number;
}

export function toHallPoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - viewport.x) / viewport.scale,
    y: (screenPoint.y - viewport.y) / viewport.scale,
  };
}

export function getDefaultScale({ tableSize }: ViewportBounds): number {
  'worklet';
  return DEFAULT_TABLE_DP / tableSize;
}

/** Returns the scale that shows the whole hall, which is also the minimum. */
function getFitScale(bounds: ViewportBounds): number {
  'worklet';
  const { hallSize, frame } = bounds;
  return Math.min(
    (frame.width - 2 * FIT_MARGIN_DP) / hallSize.width,
    (frame.height - 2 * FIT_MARGIN_DP) / hallSize.height,
    getDefaultScale(bounds),
  );
}

export function getMaxScale({ tableSize }: ViewportBounds): number {
  'worklet';
  return MAX_TABLE_DP / tableSize;
}

/** Returns the ranges of `x` and `y` that keep the hall under the frame's center, so that any space can be centered. */
export function getPanLimits(
  scale: number,
  { hallSize, frame }: ViewportBounds,
): Record<keyof Point, [number, number]> {
  'worklet';
  const center = getCenter(frame);
  return {
    x: [center.x - hallSize.width * scale, center.x],
    y: [center.y - hallSize.height * scale, center.y],
  };
}

/** Returns the allowed viewport that is closest to showing `hallPoint` at `screenPoint`. */
function alignViewport(
  hallPoint: Point,
  screenPoint: Point,
  requestedScale: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const scale = clamp(requestedScale, getFitScale(bounds), getMaxScale(bounds));
  const limits = getPanLimits(scale, bounds);
  return {
    x: clamp(screenPoint.x - hallPoint.x * scale, limits.x[0], limits.x[1]),
    y: clamp(screenPoint.y - hallPoint.y * scale, limits.y[0], limits.y[1]),
    scale,
  };
}

export function centerViewport(
  hallPoint: Point,
  scale: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  return alignViewport(hallPoint, getCenter(bounds.frame), scale, bounds);
}

export function fitViewport(bounds: ViewportBounds): Viewport {
  'worklet';
  const hallCenter = getCenter({ x: 0, y: 0, ...bounds.hallSize });
  return centerViewport(hallCenter, getFitScale(bounds), bounds);
}

export function panViewport(
  viewport: Viewport,
  offset: Point,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const origin = { x: viewport.x + offset.x, y: viewport.y + offset.y };
  return alignViewport({ x: 0, y: 0 }, origin, viewport.scale, bounds);
}

/** Changes the scale, and keeps what is under `focalPoint` in place. */
export function zoomViewport(
  viewport: Viewport,
  focalPoint: Point,
  scale: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const hallPoint = toHallPoint(viewport, focalPoint);
  return alignViewport(hallPoint, focalPoint, scale, bounds);
}

/** Returns the scale after a tap that zooms in: at least the default, at which targets can be tapped. */
export function getZoomedInScale(
  scale: number,
  bounds: ViewportBounds,
): number {
  'worklet';
  return Math.max(scale * ZOOM_STEP, getDefaultScale(bounds));
}

/** A double tap zooms in, and at the maximum returns to the default. */
export function getDoubleTapScale(
  scale: number,
  bounds: ViewportBounds,
): number {
  'worklet';
  return scale >= getMaxScale(bounds)
    ? getDefaultScale(bounds)
    : getZoomedInScale(scale, bounds);
}

/**
 * Tiles shrink as the resolution grows, so the mounted cuts take about the same memory at every zoom.
 */
export function getRenderWindow(
  viewport: Viewport,
  bounds: ViewportBounds,
): RenderWindow {
  'worklet';
  const { tableSize, viewSize } = bounds;
  const tableDp = viewport.scale * tableSize;
  const hasMarks = tableDp < CUT_FADE_TABLE_DP.end * PRELOAD_FACTOR;
  if (tableDp < CUT_FADE_TABLE_DP.start / PRELOAD_FACTOR) {
    return { hasMarks, cutRegion: null, resolution: 0 };
  }
  const maxScale = getMaxScale(bounds);
  const level = Math.floor(Math.log2(maxScale / viewport.scale));
  const resolution = maxScale / 2 ** Math.max(level, 0);
  const tileSize = TILE_DP / resolution;
  const center = toHallPoint(viewport, getCenter({ x: 0, y: 0, ...viewSize }));
  // The scale is at least half the resolution, so the view shows at most twice its size in dp.
  const width = (2 * viewSize.width) / resolution + 2 * tileSize;
  const height = (2 * viewSize.height) / resolution + 2 * tileSize;
  const x = Math.round(center.x / tileSize) * tileSize - width / 2;
  const y = Math.round(center.y / tileSize) * tileSize - height / 2;
  return { hasMarks, cutRegion: { x, y, width, height }, resolution };
}
