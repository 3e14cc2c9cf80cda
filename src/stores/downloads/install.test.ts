import { findCircle } from '@/database/catalog/circles';
import { createReference } from '@/domain/checklist';
import { getRequiredBytes } from '@/domain/downloads';
import { findInstallation } from '@/domain/editions';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  listRequests,
  listUninstalledFiles,
  runDownload,
} from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

const createEdition = (options = {}) =>
  createFixtureEdition({
    circles: [
      { id: 1, name: '星屑書房', items: [{ price: 500 }] },
      { id: 2, name: 'ねこまた亭' },
    ],
    ...options,
  });

const EDITION = createEdition();
const getCatalogs = app => app.stores.catalog.getState();

describe('order', () => {
  it.each(['cuts', 'items'])(
    'does not start %s before catalog data is Ready',
    async kind => {
      const app = await startTestApp({ edition: EDITION, kinds: [] });

      await runDownload(app, kind);

      expect(listRequests(app, `/${kind}`)).toEqual([]);
    },
  );

  it('deletes cuts and items with the catalog data', async () => {
    const app = await startTestApp({ edition: EDITION });

    await app.deleteArchive('data');

    expect(getCatalogs(app)).toEqual({
      catalog: null,
      itemCatalog: null,
      cutsDirectory: null,
    });
    expect(await app.adapters.fileSystem.listDirectory('editions')).toEqual([]);
  });

  it('deletes items alone', async () => {
    const app = await startTestApp({ edition: EDITION });
    const { catalog, cutsDirectory } = getCatalogs(app);

    await app.deleteArchive('items');

    expect(getCatalogs(app)).toEqual({
      catalog,
      itemCatalog: null,
      cutsDirectory,
    });
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('deletes nothing when the record cannot be written', async () => {
    const app = await startTestApp({ edition: EDITION });
    jest
      .spyOn(app.adapters.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await expect(app.deleteArchive('data')).rejects.toThrow('Disk full');
    await app.restart();

    expect(app.stores.editions.getState().installations).toHaveLength(3);
  });
});

describe('checklist entries', () => {
  async function startWithEntry() {
    const app = await startTestApp({ edition: EDITION, kinds: ['data'] });
    const circle = await findCircle(getCatalogs(app).catalog, 1);
    await app.stores.checklist.getState().setColor(createReference(circle), 3);
    return app;
  }
  const getEntry = app => app.stores.checklist.getState().entries.get(1);

  it('reattach after a delete and a new download', async () => {
    const app = await startWithEntry();

    await app.deleteArchive('data');
    await app.installArchive('data');

    expect(getEntry(app)).toMatchObject({
      colorIndex: 3,
      circle: { name: '星屑書房' },
    });
  });

  it('follow their circle ID through an update', async () => {
    const app = await startWithEntry();
    app.server.publishEdition(
      createEdition({ circles: [{ id: 1, name: '月光書房', spaceNo: 7 }] }),
    );

    await app.installArchive('data');

    expect(getEntry(app)).toMatchObject({
      colorIndex: 3,
      circle: { name: '月光書房', spaceNo: 7 },
    });
  });
});

describe('install', () => {
  it('lets a query on the previous data finish, then removes that data', async () => {
    const app = await startTestApp({ edition: EDITION, kinds: ['data'] });
    app.server.publishEdition(createEdition({ supplementSuffix: '!' }));
    let query;
    app.stores.catalog.subscribe((_, previous) => {
      query ??= findCircle(previous.catalog, 1);
    });

    await app.installArchive('data');

    expect((await query).name).toBe('星屑書房');
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('never leaves the catalog store empty', async () => {
    const app = await startTestApp({ edition: EDITION });
    app.server.publishEdition(createEdition({ supplementSuffix: '!' }));
    const values = [];
    app.stores.catalog.subscribe(state => values.push(...Object.values(state)));

    await app.installArchive('data');

    expect(values).not.toHaveLength(0);
    expect(values).not.toContain(null);
  });

  it.each([
    ['data', 'catalog.db'],
    ['items', 'items.db'],
  ])(
    'asks for enough free space to build the database of %s',
    async (kind, fileName) => {
      const app = await startTestApp({
        edition: createFixtureEdition({ circleCount: 1000 }),
        kinds: ['data', 'items'],
      });
      const { installations } = app.stores.editions.getState();
      const { edition, directory } = findInstallation(
        installations,
        'E101',
        kind,
      );
      const { size, unpackedSize } = edition.archives[kind];

      const databaseSize = await app.adapters.fileSystem.getFileSize(
        `${directory}/${fileName}`,
      );

      expect(getRequiredBytes(edition, kind, 0)).toBeGreaterThan(
        size + unpackedSize + databaseSize,
      );
    },
  );

  it('keeps no JSON pages', async () => {
    const app = await startTestApp({ edition: EDITION, kinds: ['data'] });

    const names = await app.adapters.fileSystem.listDirectory(
      getCatalogs(app).catalog.directory,
    );

    expect(names.sort()).toEqual(['catalog.db', 'manifest.json', 'maps']);
  });
});

describe('an invalid archive', () => {
  const getCircle = files => files['circles/0.json'][0];
  const editFirstRow = (path, changes) => files => {
    files[path][0] = { ...files[path][0], ...changes };
  };
  const editCircle = changes => editFirstRow('circles/0.json', changes);
  const editManifest = changes => files =>
    Object.assign(files['manifest.json'], changes);
  const removeFile = prefix => files =>
    Reflect.deleteProperty(
      files,
      Object.keys(files).find(path => path.startsWith(prefix)),
    );

  async function updateWith(kind, edit, formatVersion = 1) {
    const app = await startTestApp({ edition: EDITION });
    const { installations } = app.stores.editions.getState();
    const editFiles = (files, editedKind) => editedKind === kind && edit(files);
    app.server.publishEdition(createEdition({ editFiles, formatVersion }));
    return { app, installations, job: await runDownload(app, kind) };
  }

  it.each([
    ['data', 'no manifest', removeFile('manifest')],
    ['data', 'a missing page', removeFile('circles/')],
    ['data', 'a missing hall image', removeFile('maps/')],
    [
      'data',
      'a page that is not JSON',
      files => (files['circles/0.json'] = Buffer.from('<')),
    ],
    ['data', "another edition's ID", editManifest({ editionId: 'E100' })],
    ['data', 'too few rows', editManifest({ circleCount: 3 })],
    [
      'data',
      'a block in an unknown area',
      editManifest({ blocks: [{ id: 1, areaId: 99, code: 'A', order: 1 }] }),
    ],
    ['data', 'a circle without a name', editCircle({ name: undefined })],
    ['data', 'a circle in an unknown block', editCircle({ blockId: 999 })],
    [
      'data',
      'a repeated circle ID',
      files => (files['circles/0.json'][1] = getCircle(files)),
    ],
    [
      'data',
      'a cut path outside the archive',
      editCircle({ cutPath: '../../user.db' }),
    ],
    ['cuts', 'a missing cut', removeFile('cuts/')],
    [
      'cuts',
      'an entry outside the archive',
      files => (files['../x.json'] = {}),
    ],
    ['items', 'a negative price', editFirstRow('items/0.json', { price: -1 })],
  ])(
    'of %s with %s leaves the previous data Ready and no files',
    async (kind, _, edit) => {
      const { app, installations, job } = await updateWith(kind, edit);

      expect(job.failure).toEqual({ reason: 'corruptArchive' });
      expect(app.stores.editions.getState().installations).toEqual(
        installations,
      );
      expect(await listUninstalledFiles(app)).toEqual([]);
    },
  );

  it('of an untested format loads when it has the required fields', async () => {
    const { app, job } = await updateWith(
      'data',
      editCircle({ newField: 1 }),
      2,
    );

    expect(job).toBeUndefined();
    expect(getCatalogs(app).catalog.formatVersion).toBe(2);
  });

  it('of an untested format is unsupported when it lacks one', async () => {
    const { job } = await updateWith(
      'data',
      editCircle({ name: undefined }),
      2,
    );

    expect(job.failure).toEqual({ reason: 'unsupportedFormat' });
  });
});
