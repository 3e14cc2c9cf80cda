import { z } from 'zod';
import {
  circleRowSchema,
  cutsManifestSchema,
  dataManifestSchema,
  itemRowSchema,
  itemsManifestSchema,
  manifestHeaderSchema,
} from '@/api/archives';
import {
  getCatalogDatabasePath,
  getItemsDatabasePath,
} from '@/database/catalog/schema';
import { writeCatalog } from '@/database/catalog/writeCatalog';
import { writeItems } from '@/database/catalog/writeItems';
import { TESTED_FORMAT_VERSION, type ArchiveKind } from '@/domain/editions';
import type { Adapters, Database } from '@/platform/types';
import { createCorruptionError, DownloadError } from '../downloads/errors';

/** The share of the progress bar that unzipping takes. Building the database takes the rest. */
const UNZIP_SHARES = { data: 0.25, cuts: 1, items: 0.25 };

export interface UnpackRequest {
  editionId: string;
  kind: ArchiveKind;
  archivePath: string;
  /** Must not exist yet. The caller removes it after a failure. */
  directory: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

type UnpackContext = UnpackRequest & Adapters;

export function getManifestPath(directory: string): string {
  return `${directory}/manifest.json`;
}

/** Unzips and validates an archive, and builds its database. Resolves with its format version. */
export async function unpackArchive(
  adapters: Adapters,
  request: UnpackRequest,
): Promise<number> {
  const { fileSystem } = adapters;
  const { editionId, kind, archivePath, directory, signal } = request;
  const context = { ...adapters, ...request };

  await fileSystem.createDirectory(directory);
  await fileSystem
    .unzip(archivePath, directory, {
      signal,
      onProgress: fraction => request.onProgress(fraction * UNZIP_SHARES[kind]),
    })
    .catch((cause: unknown) => {
      throw createCorruptionError(`Unzipping ${archivePath} failed`, cause);
    });

  const header = await readManifest(context, manifestHeaderSchema);
  assertValid(
    header.editionId === editionId,
    `The manifest has editionId ${header.editionId}, expected ${editionId}`,
  );
  const { formatVersion } = header;
  try {
    await CONTENT_INSTALLERS[kind](context);
  } catch (cause) {
    if (
      cause instanceof DownloadError &&
      formatVersion !== TESTED_FORMAT_VERSION
    ) {
      const message = `formatVersion ${formatVersion} lacks required content`;
      throw new DownloadError({ reason: 'unsupportedFormat' }, message, {
        cause,
      });
    }
    throw cause;
  }
  return formatVersion;
}

const CONTENT_INSTALLERS = {
  data: installData,
  cuts: verifyCuts,
  items: installItems,
};

async function installData(context: UnpackContext): Promise<void> {
  const { fileSystem, directory } = context;
  const manifest = await readManifest(context, dataManifestSchema);
  for (const { mapImagePath } of manifest.areas) {
    const size = await fileSystem.getFileSize(`${directory}/${mapImagePath}`);
    assertValid(Boolean(size), `${mapImagePath} is missing`);
  }
  const areaIds = new Set(manifest.areas.map(area => area.id));
  assertValid(
    manifest.blocks.every(block => areaIds.has(block.areaId)),
    'A block has an unknown areaId',
  );
  const blockIds = new Set(manifest.blocks.map(block => block.id));
  await buildDatabase(context, {
    databasePath: getCatalogDatabasePath(directory),
    pageDirectory: `${directory}/circles`,
    pageCount: manifest.pageCount,
    rowCount: manifest.circleCount,
    rowSchema: circleRowSchema.refine(
      circle => blockIds.has(circle.blockId),
      'Unknown blockId',
    ),
    writeRows: (database, pages) => writeCatalog(database, manifest, pages),
  });
}

async function installItems(context: UnpackContext): Promise<void> {
  const manifest = await readManifest(context, itemsManifestSchema);
  await buildDatabase(context, {
    databasePath: getItemsDatabasePath(context.directory),
    pageDirectory: `${context.directory}/items`,
    pageCount: manifest.pageCount,
    rowCount: manifest.itemCount,
    rowSchema: itemRowSchema,
    writeRows: writeItems,
  });
}

async function verifyCuts(context: UnpackContext): Promise<void> {
  const { cutCount } = await readManifest(context, cutsManifestSchema);
  const names = await context.fileSystem.listDirectory(
    `${context.directory}/cuts`,
  );
  assertValid(
    names.length >= cutCount,
    `The archive has ${names.length} cuts, expected ${cutCount}`,
  );
}

interface DatabaseSource<Row> {
  databasePath: string;
  pageDirectory: string;
  pageCount: number;
  rowCount: number;
  rowSchema: z.ZodType<Row>;
  writeRows: (
    database: Database,
    pages: AsyncIterable<Row[]>,
  ) => Promise<number>;
}

/** Streams the JSON pages into a new database, one page in memory at a time, then removes them. */
async function buildDatabase<Row>(
  context: UnpackContext,
  source: DatabaseSource<Row>,
): Promise<void> {
  const { pageDirectory, pageCount, rowCount } = source;
  const pageSchema = z.array(source.rowSchema);
  const unzipShare = UNZIP_SHARES[context.kind];

  async function* readPages() {
    for (let index = 0; index < pageCount; index += 1) {
      context.signal.throwIfAborted();
      context.onProgress(unzipShare + ((1 - unzipShare) * index) / pageCount);
      yield readJsonFile(context, `${pageDirectory}/${index}.json`, pageSchema);
    }
  }

  const database = await context.databases.open(source.databasePath);
  try {
    const writtenCount = await source.writeRows(database, readPages());
    assertValid(
      writtenCount === rowCount,
      `${pageDirectory} has ${writtenCount} rows, expected ${rowCount}`,
    );
  } catch (error) {
    throw String(error).includes('UNIQUE constraint failed')
      ? createCorruptionError(`${pageDirectory} repeats an ID`, error)
      : error;
  } finally {
    await database.close();
  }
  await context.fileSystem.remove(pageDirectory);
}

function readManifest<Manifest>(
  context: UnpackContext,
  schema: z.ZodType<Manifest>,
): Promise<Manifest> {
  return readJsonFile(context, getManifestPath(context.directory), schema);
}

async function readJsonFile<Value>(
  { fileSystem }: UnpackContext,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    return schema.parse(JSON.parse(await fileSystem.readText(path)));
  } catch (cause) {
    throw createCorruptionError(`${path} is missing or invalid`, cause);
  }
}

function assertValid(isValid: boolean, message: string): void {
  if (!isValid) {
    throw createCorruptionError(message);
  }
}
