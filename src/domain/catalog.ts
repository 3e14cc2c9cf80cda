export type Side = 'a' | 'b';

/** The position of side a on a table: 1 left, 2 bottom, 3 right, 4 top. */
export type TableLayout = 1 | 2 | 3 | 4;

export interface Area {
  id: number;
  day: number;
  /** The catalog's name for the district, such as '東'. */
  district: string;
  hall: string;
  /** Relative to the directory of the installed catalog data. */
  mapImagePath: string;
  mapWidth: number;
  mapHeight: number;
}

/** A block on one day. Block IDs ascend in venue order. */
export interface Block {
  id: number;
  areaId: number;
  code: string;
}

/** The part of a circle that rows, cuts and space codes need. */
export interface CircleSummary {
  id: number;
  name: string;
  day: number;
  district: string;
  hall: string;
  areaId: number;
  blockId: number;
  blockCode: string;
  spaceNo: number;
  side: Side;
  /** Relative to the directory of the installed cuts. */
  cutPath: string | null;
}

/** A whole table, in pixels of its area's map image. */
export interface TableGeometry {
  mapX: number;
  mapY: number;
  mapW: number;
  mapH: number;
  layout: TableLayout;
}

export interface Circle extends CircleSummary, TableGeometry {
  nameReading: string;
  author: string;
  publication: string;
  supplement: string;
  webUrl: string | null;
}

export interface Item {
  id: string;
  circleId: number;
  title: string;
  isNew: boolean;
  price: number;
  format: string | null;
}

export function compareVenueOrder(a: CircleSummary, b: CircleSummary): number {
  return (
    a.day - b.day ||
    a.blockId - b.blockId ||
    a.spaceNo - b.spaceNo ||
    Number(a.side === 'b') - Number(b.side === 'b')
  );
}

/** Formats the space number and side, such as '09b'. */
export function formatSpace({
  spaceNo,
  side,
}: Pick<CircleSummary, 'spaceNo' | 'side'>): string {
  return `${String(spaceNo).padStart(2, '0')}${side}`;
}
