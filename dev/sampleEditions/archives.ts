import { createHash } from 'node:crypto';

import { zipSync, type Zippable } from 'fflate';

import type { components } from '@/api/generated';

import type { EditionRows } from './archiveRows';
import type { EditionImages } from './types';

type Schemas = components['schemas'];

export type ArchiveKind = keyof Schemas['EditionArchives'];

/** An archive's files by path: bytes for an image, and otherwise a value to write as JSON. */
type ArchiveFiles = Record<string, Uint8Array | object>;

export interface Archive {
  content: Buffer;
  info: Schemas['ArchiveInfo'];
}

export interface ArchiveOptions {
  /** Written to all three manifests. Defaults to 1. */
  formatVersion?: number;
  /** From `renderEditionImages`. Without it, every image is a 1 x 1 placeholder. */
  images?: EditionImages;
  /** Bytes appended to each placeholder cut, to make the cuts archive large. */
  cutPaddingSize?: number;
  /** Edits the files before they are zipped and hashed, to make an invalid archive. */
  editFiles?: (files: ArchiveFiles, kind: ArchiveKind) => void;
}

const PAGE_SIZE = 100;
const VERSION_LENGTH = 16;
/** A fixed timestamp makes an archive's hash depend on its content alone. */
const ENTRY_TIMESTAMP = new Date(2000, 0, 1);
const PLACEHOLDER_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGO4CwAA3wDeKXlwtgAAAABJRU5ErkJggg==',
  'base64',
);

export function createArchives(
  rows: EditionRows,
  options: ArchiveOptions = {},
): Record<ArchiveKind, Archive> {
  const header = {
    formatVersion: options.formatVersion ?? 1,
    editionId: rows.editionId,
  };
  const createArchive = (kind: ArchiveKind, files: ArchiveFiles) => {
    options.editFiles?.(files, kind);
    return zipFiles(files);
  };
  return {
    data: createArchive('data', listDataFiles(header, rows, options)),
    cuts: createArchive('cuts', listCutFiles(header, rows, options)),
    items: createArchive('items', listItemFiles(header, rows)),
  };
}

type ManifestHeader = Pick<
  Schemas['DataManifest'],
  'formatVersion' | 'editionId'
>;

function listDataFiles(
  header: ManifestHeader,
  { title, dates, areas, blocks, circles, hallsByAreaId }: EditionRows,
  { images }: ArchiveOptions,
): ArchiveFiles {
  const pages = listPages('circles', circles);
  const manifest: Schemas['DataManifest'] = {
    ...header,
    title,
    dates,
    circleCount: circles.length,
    pageCount: pages.length,
    areas,
    blocks,
  };
  const maps = areas.map(({ id, mapImagePath }) => {
    const hall = hallsByAreaId.get(id);
    const image = hall && images?.hallsById.get(hall.id);
    return [mapImagePath, image ?? PLACEHOLDER_PNG] as const;
  });
  return {
    'manifest.json': manifest,
    ...Object.fromEntries(pages),
    ...Object.fromEntries(maps),
  };
}

function listCutFiles(
  header: ManifestHeader,
  { circles }: EditionRows,
  { images, cutPaddingSize = 0 }: ArchiveOptions,
): ArchiveFiles {
  const cuts = circles.flatMap(({ id, cutPath }): [string, Uint8Array][] =>
    cutPath === null
      ? []
      : [
          [
            cutPath,
            images?.cutsByCircleId.get(id) ??
              createPlaceholderCut(id, cutPaddingSize),
          ],
        ],
  );
  const manifest: Schemas['CutsManifest'] = {
    ...header,
    cutCount: cuts.length,
  };
  return { 'manifest.json': manifest, ...Object.fromEntries(cuts) };
}

function listItemFiles(
  header: ManifestHeader,
  { items }: EditionRows,
): ArchiveFiles {
  const pages = listPages('items', items);
  const manifest: Schemas['ItemsManifest'] = {
    ...header,
    itemCount: items.length,
    pageCount: pages.length,
  };
  return { 'manifest.json': manifest, ...Object.fromEntries(pages) };
}

function listPages(directory: string, rows: object[]): [string, object[]][] {
  return Array.from(
    { length: Math.ceil(rows.length / PAGE_SIZE) },
    (_, index) => [
      `${directory}/${index}.json`,
      rows.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
    ],
  );
}

/** The padding does not repeat, so a download that resumes at a wrong offset changes the hash. */
function createPlaceholderCut(circleId: number, paddingSize: number): Buffer {
  const padding = createHash('shake128', { outputLength: paddingSize })
    .update(String(circleId))
    .digest();
  return Buffer.concat([PLACEHOLDER_PNG, padding]);
}

/** As on the server, JSON is deflated, images are stored, and directories have no entry. */
function zipFiles(files: ArchiveFiles): Archive {
  const entries: Zippable = {};
  let unpackedSize = 0;
  for (const [path, value] of Object.entries(files)) {
    const isBinary = ArrayBuffer.isView(value);
    const bytes = isBinary
      ? (value as Uint8Array)
      : Buffer.from(JSON.stringify(value));
    entries[path] = [bytes, { level: isBinary ? 0 : 3 }];
    unpackedSize += bytes.length;
  }
  const content = Buffer.from(zipSync(entries, { mtime: ENTRY_TIMESTAMP }));
  const sha256 = createHash('sha256').update(content).digest('hex');
  return {
    content,
    info: {
      size: content.length,
      unpackedSize,
      sha256,
      version: sha256.slice(0, VERSION_LENGTH),
    },
  };
}
