import { selectEditionPreferences } from '@/stores/preferences/store';
import {
  addCircle,
  buyFirstItem,
  failTransactions,
  findReference,
  getEntry,
  saveMemo,
} from '@dev/testing/checklistSteps';
import type { TestApp } from '@dev/testing/launchTestApp';
import { startSyncApp } from '@dev/testing/startSyncApp';
import {
  countUnexportedChanges,
  GET_CHECKLIST,
  getExportRequests,
  getLocalRows,
  getScope,
  runSync,
  setRemoteRows,
} from '@dev/testing/syncSteps';

const getLastSyncTime = (app: TestApp) =>
  selectEditionPreferences(app.stores.preferences.getState()).lastSyncedAt;

const readSyncTables = (app: TestApp) =>
  Promise.all(
    ['entries', 'mergeBases', 'pendingExports'].map(table =>
      app.services.userDatabase.execute(`SELECT * FROM ${table}`),
    ),
  );

it('counts the added, changed and removed entries', async () => {
  const app = await startSyncApp([
    [1, 1, ''],
    [2, 1, ''],
    [3, 1, ''],
  ]);
  setRemoteRows(app, [
    [1, 1, ''],
    [2, 5, 'b'],
    [4, 1, ''],
    [5, 1, ''],
  ]);

  const { imported } = await runSync(app, 'import');

  expect(imported).toEqual({ addedCount: 2, changedCount: 1, removedCount: 1 });
});

it('stores the entries and the merge base across a restart', async () => {
  const app = await startSyncApp([[1, 3, 'a\0b']]);

  await app.restart();

  expect(getLocalRows(app)).toEqual([[1, 3, 'a\0b']]);
  expect(await countUnexportedChanges(app)).toBe(0);
});

it('sends nothing to the server', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1);

  await runSync(app, 'import');

  expect(getExportRequests(app)).toEqual([]);
  expect(await countUnexportedChanges(app)).toBe(1);
});

it('keeps a circle that the catalog lacks', async () => {
  const app = await startSyncApp([[999, 2, '']]);

  expect(getEntry(app, 999)).toMatchObject({ colorIndex: 2, circle: null });
});

it('clears only the color of a remotely removed entry', async () => {
  const app = await startSyncApp([[1, 3, 'a']]);
  await app.stores.checklist
    .getState()
    .setVisited(await findReference(app, 1), true);
  await buyFirstItem(app, 1);
  setRemoteRows(app, []);

  await runSync(app, 'import');

  expect(getEntry(app, 1)).toMatchObject({
    colorIndex: null,
    memo: 'a',
    visited: true,
    purchases: [{ isPurchased: true }],
  });
});

it('takes a remote change that has an older timestamp', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1, 2);
  await runSync(app, 'export');
  app.server.setChecklist('E101', [
    { circleId: 1, colorIndex: 7, updatedAt: '2001-01-01T00:00:00Z' },
  ]);

  await runSync(app, 'import');

  expect(getLocalRows(app)).toEqual([[1, 7, '']]);
});

describe('with a conflict', () => {
  async function startConflict() {
    const app = await startSyncApp([
      [1, 1, ''],
      [2, 1, ''],
    ]);
    await addCircle(app, 1, 2);
    setRemoteRows(app, [
      [1, 3, 'theirs'],
      [2, 1, ''],
      [3, 1, ''],
    ]);
    return app;
  }

  it('leaves the kept fields unexported', async () => {
    const app = await startConflict();

    await runSync(app, 'import', () => 'keepLocal');

    expect(getLocalRows(app)).toEqual([
      [1, 2, 'theirs'],
      [2, 1, ''],
      [3, 1, ''],
    ]);
    expect(await countUnexportedChanges(app)).toBe(1);
  });

  it('writes nothing when cancelled', async () => {
    const app = await startConflict();
    const tables = await readSyncTables(app);
    const lastSyncTime = getLastSyncTime(app);

    await runSync(app, 'import', () => null);

    expect(await readSyncTables(app)).toEqual(tables);
    expect(getLastSyncTime(app)).toBe(lastSyncTime);
  });

  it('keeps a circle added while the prompt is open', async () => {
    const app = await startConflict();

    await runSync(app, 'import', async () => {
      await addCircle(app, 6, 9);
      return 'takeRemote' as const;
    });

    expect(getLocalRows(app)).toEqual([
      [1, 3, 'theirs'],
      [2, 1, ''],
      [3, 1, ''],
      [6, 9, ''],
    ]);
  });

  it('asks again when an edit adds a conflict while the prompt is open', async () => {
    const app = await startConflict();
    const promptedIds: number[][] = [];

    await runSync(app, 'import', async ({ conflicts }) => {
      promptedIds.push(conflicts.map(({ circleId }) => circleId));
      await saveMemo(app, 2, 'typed meanwhile');
      return 'takeRemote' as const;
    });

    expect(promptedIds).toEqual([[1], [1, 2]]);
  });
});

describe.each([
  ['offline', { type: 'lostRequest' }],
  ['offline', { type: 'dropConnection', afterBytes: 1 }],
  ['invalidReply', { type: 'captivePortal' }],
  ['invalidReply', { type: 'corruptBody' }],
  ['serverError', { type: 'status', status: 503 }],
] as const)('the failure %s from %j', (failure, fault) => {
  it.each(['import', 'export'] as const)(
    'changes nothing in an %s',
    async direction => {
      const app = await startSyncApp([[1, 1, '']]);
      const tables = await readSyncTables(app);
      setRemoteRows(app, []);
      app.server.injectFault(fault, GET_CHECKLIST);

      const outcome = await runSync(app, direction);

      expect(outcome.failure).toBe(failure);
      expect(await readSyncTables(app)).toEqual(tables);
    },
  );
});

it('succeeds on a retry after a storage failure', async () => {
  const app = await startSyncApp();
  setRemoteRows(app, [[1, 1, '']]);
  const endFailure = failTransactions(app);
  const { failure } = await runSync(app, 'import');
  endFailure();

  await runSync(app, 'import');

  expect(failure).toBe('storage');
  expect(getLocalRows(app)).toEqual([[1, 1, '']]);
});

it('removes nothing after the server is restored from a backup', async () => {
  const app = await startSyncApp([[1, 1, '']]);
  const backup = app.server.getChecklist('E101');
  await addCircle(app, 2);
  await runSync(app, 'export');
  app.server.restoreChecklist('E101', backup);

  const { wasRolledBack } = await runSync(app, 'import');

  expect(wasRolledBack).toBe(true);
  expect(getLocalRows(app)).toEqual([
    [1, 1, ''],
    [2, 1, ''],
  ]);
  expect(await countUnexportedChanges(app)).toBe(1);
});

it('removes nothing after a restored server has passed the last revision', async () => {
  const app = await startSyncApp();
  const backup = app.server.getChecklist('E101');
  await addCircle(app, 1);
  await runSync(app, 'export');
  app.server.restoreChecklist('E101', backup);
  setRemoteRows(app, [[2, 1, '']]);
  setRemoteRows(app, [[3, 1, '']]);

  await runSync(app, 'import');

  expect(getLocalRows(app)).toEqual([
    [1, 1, ''],
    [3, 1, ''],
  ]);
});

it('writes to the user who started it, after another signs in', async () => {
  const app = await startSyncApp();
  setRemoteRows(app, [[1, 1, '']]);
  await addCircle(app, 1, 2);
  const scope = getScope(app);

  await runSync(app, 'import', async () => {
    await app.signOut();
    await app.signIn('second@example.com');
    return 'takeRemote' as const;
  });

  expect(getLocalRows(app)).toEqual([]);
  expect(getLastSyncTime(app)).toBeNull();
  const entries = await app.services.checklist.loadEntries(scope, null, null);
  expect(entries.get(1)?.colorIndex).toBe(1);
});
