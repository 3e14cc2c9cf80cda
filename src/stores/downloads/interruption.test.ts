import { findCircle } from '@/database/catalog/circles';
import { findItems } from '@/database/catalog/items';
import { ARCHIVE_KINDS } from '@/domain/editions';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  cancelDownload,
  getJob,
  listUninstalledFiles,
  runDownload,
} from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);
jest.setTimeout(180_000);

/** Every archive of the edition reveals `version`, and the cuts take two ranges. */
const createEdition = version =>
  createFixtureEdition({
    circles: [{ id: 1, name: String(version), items: [{ price: version }] }],
    cutPaddingSize: 300_000,
    editFiles: files => {
      files['version.txt'] = Buffer.from(String(version));
    },
  });

const EDITIONS = { 1: createEdition(1), 2: createEdition(2) };

/** Reads the version from the installed content itself. Returns null when the archive is not Ready. */
async function readVersion(app, kind) {
  const { catalog, itemCatalog, cutsDirectory } = app.stores.catalog.getState();
  if (kind === 'data') {
    return catalog && Number((await findCircle(catalog, 1)).name);
  }
  if (kind === 'items') {
    return itemCatalog && (await findItems(itemCatalog, [1]))[0].price;
  }
  return (
    cutsDirectory &&
    Number(
      await app.adapters.fileSystem.readText(`${cutsDirectory}/version.txt`),
    )
  );
}

/**
 * Runs `operation` again and again, calling `interrupt` just before its first storage or
 * download call, then before its second, and so on. Resolves with the number of steps.
 */
async function interruptEachStep(
  app,
  { prepare, operation, interrupt, verify },
) {
  for (let stepCount = 0; ; stepCount += 1) {
    await prepare();
    let callCount = 0;
    let interruptedCall = null;
    await new Promise(resolve => {
      app.device.setCallListener(name => {
        if (callCount++ === stepCount) {
          interruptedCall = name;
          interrupt(resolve);
        }
      });
      void operation().finally(resolve);
    });
    app.device.setCallListener(null);
    if (interruptedCall === null) {
      return stepCount;
    }
    await verify().catch(error => {
      error.message = `At step ${stepCount} (${interruptedCall}): ${error.message}`;
      throw error;
    });
  }
}

function killApp(app, stopWaiting) {
  app.device.kill();
  stopWaiting();
}

describe.each(ARCHIVE_KINDS)('an update of %s', kind => {
  /** Interrupts updates that alternate between the two versions, and completes each afterwards. */
  async function interruptUpdates({ interrupt, verify }) {
    const app = await startTestApp({
      edition: EDITIONS[1],
      kinds: [...new Set(['data', kind])],
    });
    const versions = { previous: 2, next: 1 };
    const stepCount = await interruptEachStep(app, {
      prepare: async () => {
        [versions.previous, versions.next] = [versions.next, versions.previous];
        app.server.publishEdition(EDITIONS[versions.next]);
      },
      operation: () => runDownload(app, kind),
      interrupt: stopWaiting => interrupt(app, stopWaiting),
      verify: async () => {
        await verify(app, versions);
        await app.installArchive(kind);
        expect(await readVersion(app, kind)).toBe(versions.next);
        await app.restart();
        expect(await listUninstalledFiles(app)).toEqual([]);
      },
    });
    expect(stepCount).toBeGreaterThan(20);
  }

  it('survives a kill at each step', () =>
    interruptUpdates({
      interrupt: killApp,
      verify: async app => {
        await app.restart();
        const files = await listUninstalledFiles(app);
        expect([1, 2]).toContain(await readVersion(app, kind));
        const isResumable = getJob(app, kind)?.state === 'paused';
        expect(files).toEqual(
          isResumable ? [expect.stringMatching(/\.zip$/)] : [],
        );
      },
    }));

  it('survives a full disk at each step', () =>
    interruptUpdates({
      interrupt: app => {
        jest
          .spyOn(app.adapters.fileSystem, 'getFreeBytes')
          .mockResolvedValue(0);
        throw new Error('No space left on device');
      },
      verify: async (app, versions) => {
        const job = getJob(app, kind);
        await app.restart();
        expect(await readVersion(app, kind)).toBe(
          job ? versions.previous : versions.next,
        );
      },
    }));

  it('survives Cancel at each step', () =>
    interruptUpdates({
      interrupt: app => void cancelDownload(app, kind),
      verify: async app => {
        expect(await listUninstalledFiles(app)).toEqual([]);
        expect([1, 2]).toContain(await readVersion(app, kind));
      },
    }));
});

it('leaves all three archives or none when a delete is killed at each step', async () => {
  const app = await startTestApp({ edition: EDITIONS[1], kinds: [] });

  const stepCount = await interruptEachStep(app, {
    prepare: async () => {
      for (const kind of ARCHIVE_KINDS) {
        await app.installArchive(kind);
      }
    },
    operation: () => app.deleteArchive('data'),
    interrupt: stopWaiting => killApp(app, stopWaiting),
    verify: async () => {
      await app.restart();
      const versions = await Promise.all(
        ARCHIVE_KINDS.map(kind => readVersion(app, kind)),
      );
      expect([
        [1, 1, 1],
        [null, null, null],
      ]).toContainEqual(versions);
      expect(await listUninstalledFiles(app)).toEqual([]);
    },
  });

  expect(stepCount).toBeGreaterThan(5);
});

it.each([
  ['data', 'unzip'],
  ['data', 'transaction'],
  ['data', 'setItem'],
  ['cuts', 'appendFile'],
])(
  'names the full disk and removes every file when %s fails at %s',
  async (kind, callName) => {
    const app = await startTestApp({ edition: EDITIONS[1] });
    app.server.publishEdition(EDITIONS[2]);
    app.device.setCallListener((name, [key]) => {
      if (name === callName && key !== 'editions/list') {
        jest
          .spyOn(app.adapters.fileSystem, 'getFreeBytes')
          .mockResolvedValue(0);
        throw new Error('No space left on device');
      }
    });

    const job = await runDownload(app, kind);

    expect(job.failure.reason).toBe('notEnoughStorage');
    expect(await readVersion(app, kind)).toBe(1);
    expect(await listUninstalledFiles(app)).toEqual([]);
  },
);
