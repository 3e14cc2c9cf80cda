import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { listUninstalledFiles } from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

const E101 = createFixtureEdition({ circleCount: 20 });
const E100 = createFixtureEdition({ circleCount: 20, editionNumber: 100 });

const getState = app => app.stores.editions.getState();
const getCatalog = app => app.stores.catalog.getState().catalog;
const listIds = app => getState(app).editions.map(({ id }) => id);
const getSelectedId = app =>
  app.stores.preferences.getState().values.selectedEditionId;

async function publishEdition(app, edition) {
  app.server.publishEdition(edition);
  await getState(app).refreshEditions();
}

describe('selection', () => {
  it('starts on the newest edition', async () => {
    const app = await startTestApp({ edition: E100, isSignedIn: false });
    app.server.publishEdition(E101);

    await app.signIn();

    expect(getSelectedId(app)).toBe('E101');
  });

  it("starts on a downloaded edition for the phone's second account", async () => {
    const app = await startTestApp({ edition: E100, kinds: ['data'] });
    await publishEdition(app, E101);

    await app.signIn('second@example.com');

    expect(getSelectedId(app)).toBe('E100');
  });

  it('stays when a newer edition is published', async () => {
    const app = await startTestApp({ edition: E100, kinds: [] });

    await publishEdition(app, E101);

    expect(listIds(app)).toEqual(['E101', 'E100']);
    expect(getSelectedId(app)).toBe('E100');
  });

  it('switches between downloaded editions offline', async () => {
    const app = await startTestApp({ edition: E101 });
    await publishEdition(app, E100);
    await app.installArchive('data', 'E100');
    app.server.setOffline(true);
    await app.restart();

    await app.selectEdition('E100');

    expect(app.stores.catalog.getState()).toMatchObject({
      catalog: { editionId: 'E100' },
      itemCatalog: null,
      cutsDirectory: null,
    });
  });

  it('ends on the last of several quick choices', async () => {
    const app = await startTestApp({ edition: E101, kinds: ['data'] });
    await publishEdition(app, E100);
    await app.installArchive('data', 'E100');

    await Promise.all(
      ['E100', 'E101', 'E100', 'E101'].map(id => app.selectEdition(id)),
    );

    expect(getCatalog(app).editionId).toBe('E101');
  });
});

describe('list', () => {
  it('comes from the cache when the server is unreachable', async () => {
    const app = await startTestApp({ edition: E101, kinds: [] });
    app.server.setOffline(true);
    await app.restart();

    await getState(app).refreshEditions();

    expect(getState(app).listStatus).toBe('offline');
    expect(listIds(app)).toEqual(['E101']);
  });

  it("is not replaced by a captive portal's page", async () => {
    const app = await startTestApp({ edition: E101, kinds: [] });
    app.server.injectFault({ type: 'captivePortal' });

    await getState(app).refreshEditions();

    expect(getState(app).listStatus).toBe('invalidReply');
    expect(listIds(app)).toEqual(['E101']);
  });

  it('keeps a downloaded edition that the server no longer lists', async () => {
    const app = await startTestApp({ edition: E101 });
    app.server.removeEdition('E101');
    await getState(app).refreshEditions();

    await app.restart();

    expect(listIds(app)).toEqual(['E101']);
    expect(getCatalog(app).editionId).toBe('E101');
  });
});

describe('startup', () => {
  it('does not wait for the clean-up', async () => {
    const app = await startTestApp({ edition: E101 });

    await app.restart(({ fileSystem }) =>
      jest
        .spyOn(fileSystem, 'listDirectory')
        .mockReturnValue(new Promise(() => undefined)),
    );

    expect(getCatalog(app).editionId).toBe('E101');
  });

  it('shows nothing as downloaded after a backup restore, and downloads again', async () => {
    const app = await startTestApp({ edition: E101 });
    await app.kill();
    rmSync(join(app.directory, 'editions'), { recursive: true });

    await app.start();
    const { installations } = getState(app);
    await app.installArchive('data');

    expect(app.stores.startup.getState().status).toBe('ready');
    expect(installations).toEqual([]);
    expect(getCatalog(app).editionId).toBe('E101');
  });

  it.each([
    [
      'a file looks missing',
      ({ fileSystem }) =>
        jest.spyOn(fileSystem, 'getFileSize').mockResolvedValue(null),
    ],
    [
      'a file cannot be checked',
      ({ fileSystem }) =>
        jest
          .spyOn(fileSystem, 'getFileSize')
          .mockRejectedValue(new Error('EIO')),
    ],
    [
      'the records cannot be read',
      ({ keyValueStorage }) =>
        jest
          .spyOn(keyValueStorage, 'getItem')
          .mockRejectedValue(new Error('EIO')),
    ],
  ])('deletes no download when %s for one launch', async (_, injectFault) => {
    const app = await startTestApp({ edition: E101 });
    await app.restart(injectFault);
    await app.stores.downloads.getState().waitUntilIdle();

    await app.restart();

    expect(getState(app).installations).toHaveLength(3);
  });

  it('opens a database that failed once, without a download', async () => {
    const app = await startTestApp({ edition: E101, kinds: ['data'] });
    await app.restart(() =>
      app.device.setCallListener((name, [path]) => {
        if (name === 'open' && path.endsWith('catalog.db')) {
          throw new Error('EIO');
        }
      }),
    );
    const { unreadableDirectories } = getState(app);
    app.device.setCallListener(null);

    await getState(app).openSelectedEdition();

    expect(unreadableDirectories).toHaveLength(1);
    expect(getCatalog(app).editionId).toBe('E101');
  });

  it('succeeds with a damaged database, which a download replaces', async () => {
    const app = await startTestApp({ edition: E101, kinds: ['data'] });
    await app.kill();
    writeFileSync(
      join(app.directory, getCatalog(app).directory, 'catalog.db'),
      'x'.repeat(4096),
    );

    await app.start();
    await app.installArchive('data');

    expect(app.stores.startup.getState().status).toBe('ready');
    expect(getCatalog(app).editionId).toBe('E101');
    expect(await listUninstalledFiles(app)).toEqual([]);
  });
});
