/** Where side a is: 1 left, 2 bottom, 3 right, 4 top. */
export type TableLayout = 1 | 2 | 3 | 4;

export interface Point {
  x: number;
  y: number;
}

/** A numbered table. `x` and `y` are its top-left pixel in the hall image. */
export interface SampleTable extends Point {
  spaceNo: number;
  layout: TableLayout;
}

export interface SampleBlock {
  /** Also the block order. */
  id: number;
  /** As the catalog writes it: Latin codes are full-width. */
  code: string;
  tables: SampleTable[];
  labelCenters: Point[];
}

/** A gap in the outer wall. `x` and `y` are its center. */
export interface SampleEntrance extends Point {
  wall: 'left' | 'right' | 'bottom';
}

export interface SampleHall {
  id: number;
  district: string;
  /** Consecutive hall numbers that the image covers, such as [1, 2, 3]. */
  hallNumbers: number[];
  width: number;
  height: number;
  blocks: SampleBlock[];
  entrances: SampleEntrance[];
}

export interface SampleSpace {
  day: number;
  hall: SampleHall;
  block: SampleBlock;
  table: SampleTable;
}

/** A null text field is a NULL column in the catalog. */
export interface CircleProfile {
  name: string;
  nameReading: string | null;
  author: string | null;
  publication: string | null;
  supplement: string | null;
  webUrl: string | null;
  email: string | null;
}

export interface SampleItem {
  title: string;
  isNew: boolean;
  price: number;
  format: string | null;
}

/** What both rows of a circle that takes a whole table have in common. */
export interface CircleContent extends CircleProfile {
  /** Selects the cut's artwork. Null when the catalog has no cut. */
  cutSeed: number | null;
  items: SampleItem[];
}

export interface SampleCircle extends CircleContent {
  /** The catalog's `updateId`. */
  id: number;
}

export interface PlacedCircle extends SampleCircle {
  space: SampleSpace;
  side: 'a' | 'b';
}

export interface SampleEdition {
  editionNumber: number;
  title: string;
  /** ISO dates, indexed by day - 1. */
  dates: string[];
  halls: SampleHall[];
  /** In venue order. */
  circles: PlacedCircle[];
  /** Circles that were allotted no space. The import skips them. */
  unplacedCircles: SampleCircle[];
}

/** PNG images. */
export interface EditionImages {
  hallsById: Map<number, Uint8Array>;
  cutsByCircleId: Map<number, Uint8Array>;
}
