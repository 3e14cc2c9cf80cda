import { compareVenueOrder, type Area, type CircleSummary } from '../catalog';
import type { EntryMap } from '../detailedEntry';

/** Returns the checklisted circles that the installed catalog lists, in venue order. */
export function listCheckedCircles(
  entries: EntryMap,
  areaId: number,
): CircleSummary[] {
  const circles: CircleSummary[] = [];
  for (const { circle, colorIndex, isDelisted } of entries.values()) {
    if (circle?.areaId === areaId && colorIndex !== null && !isDelisted) {
      circles.push(circle);
    }
  }
  return circles;
}

/** Returns the checklisted circles of every area that are not yet visited, in venue order. */
export function listUnvisitedCircles(entries: EntryMap): CircleSummary[] {
  const circles: CircleSummary[] = [];
  for (const { circle, colorIndex, isDelisted, visited } of entries.values()) {
    if (circle && colorIndex !== null && !isDelisted && !visited) {
      circles.push(circle);
    }
  }
  return circles;
}

/** Returns the first of `circles` that follows `current` in venue order. Wraps at the end. */
export function findNextCircle(
  circles: CircleSummary[],
  current: CircleSummary | null,
): CircleSummary | undefined {
  const isAfter = (circle: CircleSummary) =>
    current !== null && compareVenueOrder(circle, current) > 0;
  return circles.find(isAfter) ?? circles[0];
}

/** Returns `centered` while it is one of `circles`, and afterwards the circle that follows it. */
export function findCurrentCircle(
  circles: CircleSummary[],
  centered: CircleSummary | null,
): CircleSummary | undefined {
  return (
    circles.find(circle => circle.id === centered?.id) ??
    findNextCircle(circles, centered)
  );
}

/** Returns the last of `circles` that precedes `current` in venue order. Wraps at the start. */
export function findPreviousCircle(
  circles: CircleSummary[],
  current: CircleSummary | null,
): CircleSummary | undefined {
  const isBefore = (circle: CircleSummary) =>
    current !== null && compareVenueOrder(circle, current) < 0;
  return circles.filter(isBefore).at(-1) ?? circles.at(-1);
}

/** Returns the area of the first unvisited circle, or else the first area. During the event only `today` counts. */
export function findInitialArea(
  areas: Area[],
  unvisitedCircles: CircleSummary[],
  today: number | null,
): Area | undefined {
  const todaysAreas = areas.filter(area => area.day === today);
  const candidates = todaysAreas.length > 0 ? todaysAreas : areas;
  return findFirstUnvisitedArea(candidates, unvisitedCircles) ?? candidates[0];
}

/** Returns the area to show after choosing among `candidates`: the current hall where possible. */
export function findMatchingArea(
  candidates: Area[],
  current: Area,
  unvisitedCircles: CircleSummary[],
): Area | undefined {
  return (
    candidates.find(
      area => area.district === current.district && area.hall === current.hall,
    ) ??
    findFirstUnvisitedArea(candidates, unvisitedCircles) ??
    candidates[0]
  );
}

/** Returns the area to continue in: the next one of the same day with unvisited circles. Wraps at the end. */
export function findNextUnvisitedArea(
  areas: Area[],
  areaId: number,
  unvisitedCircles: CircleSummary[],
): Area | undefined {
  const index = areas.findIndex(area => area.id === areaId);
  const otherAreas = [...areas.slice(index + 1), ...areas.slice(0, index)];
  return findFirstUnvisitedArea(
    otherAreas.filter(area => area.day === areas[index]?.day),
    unvisitedCircles,
  );
}

function findFirstUnvisitedArea(
  areas: Area[],
  unvisitedCircles: CircleSummary[],
): Area | undefined {
  const areaIds = new Set(unvisitedCircles.map(circle => circle.areaId));
  return areas.find(area => areaIds.has(area.id));
}
