import { convertToRows, type EditionRows } from './archiveRows';
import {
  createArchives,
  type Archive,
  type ArchiveKind,
  type ArchiveOptions,
} from './archives';
import { replaceCircles, type CircleDescription } from './describedCircles';
import { createSampleEdition, type SampleEditionOptions } from './edition';

/** Enough for two pages, and for the featured circles to be followed by other blocks. */
const DEFAULT_CIRCLE_COUNT = 160;
/** fflate writes no ZIP64, so an archive holds fewer than 65,535 files. */
const MAX_CUT_COUNT = 65_000;

export interface FixtureRowOptions extends SampleEditionOptions {
  /** Replaces the generated circles. */
  circles?: CircleDescription[];
  removedCircleIds?: number[];
  /** Appended to every circle's supplement, which changes the data archive's version only. */
  supplementSuffix?: string;
}

export type FixtureEditionOptions = FixtureRowOptions & ArchiveOptions;

export interface FixtureEdition extends EditionRows {
  archives: Record<ArchiveKind, Archive>;
}

/** Returns an edition's archive rows. `circleCount` defaults to 160. */
export function createFixtureRows({
  circleCount = DEFAULT_CIRCLE_COUNT,
  circles: descriptions,
  removedCircleIds,
  supplementSuffix = '',
  ...options
}: FixtureRowOptions = {}): EditionRows {
  const generated = createSampleEdition({ ...options, circleCount });
  const edition = descriptions
    ? replaceCircles(generated, descriptions)
    : generated;
  const removedIds = new Set(removedCircleIds);
  const circles = edition.circles
    .filter(circle => !removedIds.has(circle.id))
    .map((circle, index) => ({
      ...circle,
      supplement: (circle.supplement ?? '') + supplementSuffix,
      cutSeed: index < MAX_CUT_COUNT ? circle.cutSeed : null,
    }));
  return convertToRows({ ...edition, circles });
}

/** Returns an edition's rows and its three archives, without the server's import. */
export function createFixtureEdition(
  options: FixtureEditionOptions = {},
): FixtureEdition {
  const rows = createFixtureRows(options);
  return { ...rows, archives: createArchives(rows, options) };
}
