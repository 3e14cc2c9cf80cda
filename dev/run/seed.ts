import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createServerCommand, type ServerStorage } from './apiServer';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { createTsxCommand, runCommand } from './processes';

const EDITION_NUMBERS = [100, 101];

/** Changes when `label` or a source file under `directory` changes. */
async function computeFingerprint(
  directory: string,
  label: string,
): Promise<string> {
  const sourceDirectory = path.join(ROOT_DIRECTORY, directory);
  const names = await readdir(sourceDirectory, { recursive: true });
  const hash = createHash('sha256').update(label);
  for (const name of names.sort()) {
    if (/(?<!\.test)\.(ts|json|py)$/.test(name)) {
      hash.update(await readFile(path.join(sourceDirectory, name)));
    }
  }
  return hash.digest('hex');
}

async function matchesFingerprint(
  directory: string,
  fingerprint: string,
): Promise<boolean> {
  const filePath = path.join(directory, 'fingerprint');
  return (
    existsSync(filePath) && (await readFile(filePath, 'utf8')) === fingerprint
  );
}

async function saveFingerprint(directory: string, fingerprint: string) {
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'fingerprint'), fingerprint);
}

export function generateSampleEdition(
  directory: string,
  editionNumber: number,
  extraArgs: string[] = [],
): Promise<string> {
  return runCommand(
    createTsxCommand('dev/sampleEditions/cli.ts', [
      `--output-directory=${directory}`,
      `--edition=${editionNumber}`,
      ...extraArgs,
    ]),
  );
}

export function importSampleEdition(
  storage: ServerStorage,
  directory: string,
  editionNumber: number,
): Promise<string> {
  return runCommand(
    createServerCommand(storage, [
      'cli',
      'edition',
      'import',
      `--text-database=${directory}/webcatalog${editionNumber}.db`,
      `--image-database=${directory}/webcatalog${editionNumber}Image1.db`,
      `--items=${directory}/items${editionNumber}.csv`,
    ]),
  );
}

/** The sample editions in the catalog's source format. */
const SAMPLE_DIRECTORY = path.join(DATA_DIRECTORY, 'samples');

/** Generates the sample editions unless they are current, and returns their fingerprint. */
async function generateSampleEditions(): Promise<string> {
  const fingerprint = await computeFingerprint('dev/sampleEditions', '');
  if (await matchesFingerprint(SAMPLE_DIRECTORY, fingerprint)) {
    return fingerprint;
  }
  console.log('Generating the sample editions...');
  await rm(SAMPLE_DIRECTORY, { recursive: true, force: true });
  await Promise.all(
    EDITION_NUMBERS.map(editionNumber =>
      generateSampleEdition(SAMPLE_DIRECTORY, editionNumber),
    ),
  );
  await saveFingerprint(SAMPLE_DIRECTORY, fingerprint);
  return fingerprint;
}

async function hasSampleEditions(storage: ServerStorage): Promise<boolean> {
  const listing = await runCommand(
    createServerCommand(storage, ['cli', 'edition', 'list']),
  );
  return EDITION_NUMBERS.every(number => listing.includes(`E${number}`));
}

/** Imports the sample editions, unless the server holds the result of the current code. */
export async function seedSampleEditions(
  storage: ServerStorage,
): Promise<void> {
  const fingerprint = await computeFingerprint(
    'server/meguri/editions',
    storage.databaseUrl + (await generateSampleEditions()),
  );
  if (
    (await matchesFingerprint(storage.directory, fingerprint)) &&
    (await hasSampleEditions(storage))
  ) {
    return;
  }
  console.log('Importing the sample editions...');
  for (const number of EDITION_NUMBERS) {
    await importSampleEdition(storage, SAMPLE_DIRECTORY, number);
  }
  await saveFingerprint(storage.directory, fingerprint);
}
