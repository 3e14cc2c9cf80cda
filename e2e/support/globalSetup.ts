import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { BUNDLE_PATH } from '@dev/preview/server';
import { prepareDatabase } from '@dev/run/apiServer';
import { createExpoCommand } from '@dev/run/expo';
import { runCommand } from '@dev/run/processes';
import { seedSampleEditions } from '@dev/run/seed';

import { E2E_STORAGE } from './storage';

/** The lock lets several runs start at once. */
async function seedDatabase(): Promise<void> {
  await mkdir(E2E_STORAGE.directory, { recursive: true });
  const releaseLock = await lock(E2E_STORAGE.directory, {
    retries: { retries: 600, factor: 1 },
  });
  try {
    await prepareDatabase(E2E_STORAGE, 'E2E_DATABASE_URL');
    await seedSampleEditions(E2E_STORAGE);
  } finally {
    await releaseLock();
  }
}

async function fetchBundle(metroUrl: string, bundlePath: string) {
  const response = await fetch(
    `${metroUrl}${BUNDLE_PATH}?platform=web&dev=false&minify=false`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Metro returned ${response.status}: ${body.slice(0, 1500)}`,
    );
  }
  await writeFile(bundlePath, body);
}

async function exportBundle(bundlePath: string, assetDirectory: string) {
  await runCommand(
    createExpoCommand([
      'export:embed',
      '--platform=web',
      '--dev=false',
      '--minify=false',
      '--entry-file=dev/preview/main.tsx',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${assetDirectory}`,
    ]),
  );
}

/** Every test of a run loads the same bundle, whatever is edited meanwhile. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const { E2E_METRO_URL, E2E_SKIP_SEED } = process.env;
  const bundleDirectory = await mkdtemp(path.join(tmpdir(), 'meguri-e2e-'));
  const bundlePath = path.join(bundleDirectory, BUNDLE_PATH);
  await mkdir(path.dirname(bundlePath), { recursive: true });
  process.env.E2E_BUNDLE_DIRECTORY = bundleDirectory;
  await Promise.all([
    E2E_SKIP_SEED ? null : seedDatabase(),
    E2E_METRO_URL
      ? fetchBundle(E2E_METRO_URL, bundlePath)
      : exportBundle(bundlePath, bundleDirectory),
  ]);
  return () => rm(bundleDirectory, { recursive: true });
}
