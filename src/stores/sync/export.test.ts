import { saveEntries } from '@/database/user/entries';
import { createEmptyEntry, DEFAULT_FILTER } from '@/domain/checklist';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  addCircle,
  failTransactions,
  findReference,
  saveMemo,
} from '@dev/testing/checklistSteps';
import type { TestApp } from '@dev/testing/launchTestApp';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startSecondPhone, startSyncApp } from '@dev/testing/startSyncApp';
import {
  countUnexportedChanges,
  GET_CHECKLIST,
  getExportRequests,
  getLocalRows,
  getRemoteRows,
  getScope,
  PUT_CHECKLIST,
  runSync,
  setRemoteRows,
} from '@dev/testing/syncSteps';

async function typeMemo(app: TestApp, circleId: number, text: string) {
  app.stores.memoDrafts
    .getState()
    .editMemo(getScope(app), await findReference(app, circleId), text);
}

it('sends every listed entry, whatever the filter', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1, 1);
  await addCircle(app, 2, 2);
  await saveMemo(app, 3, 'not listed');
  await app.stores.preferences.getState().updateEditionPreferences('E101', {
    filter: { ...DEFAULT_FILTER, colorIndexes: [2] },
  });

  await runSync(app, 'export');

  expect(getRemoteRows(app)).toEqual([
    [1, 1, ''],
    [2, 2, ''],
  ]);
});

it('carries any memo to another phone unchanged', async () => {
  const memo = ' "引用" \'\\ 👩‍👩‍👧\0\u2028\r\n=1+1 ';
  const app = await startSyncApp([[1, 1, '']]);
  const secondPhone = await startSecondPhone(app);
  await saveMemo(app, 1, memo);

  await runSync(app, 'export');
  await runSync(secondPhone, 'import');

  expect(getLocalRows(secondPhone)).toEqual([[1, 1, memo]]);
});

it('replaces a lone surrogate, which the server refuses', async () => {
  const app = await startSyncApp([[1, 1, '']]);
  await saveMemo(app, 1, 'a\uD83D');

  await runSync(app, 'export');

  expect(getRemoteRows(app)).toEqual([[1, 1, 'a\uFFFD']]);
});

it('does not clear the remote checklist from a fresh install', async () => {
  const app = await startSyncApp();
  setRemoteRows(app, [[1, 1, 'a']]);

  await runSync(app, 'export');

  expect(getRemoteRows(app)).toEqual([[1, 1, 'a']]);
  expect(getLocalRows(app)).toEqual([[1, 1, 'a']]);
});

it('merges again when another phone writes just before the PUT', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1);
  app.server.injectFault(
    { type: 'callback', run: () => setRemoteRows(app, [[2, 2, '']]) },
    PUT_CHECKLIST,
  );

  await runSync(app, 'export');

  expect(getRemoteRows(app)).toEqual([
    [1, 1, ''],
    [2, 2, ''],
  ]);
});

it('fails after three stale attempts', async () => {
  const app = await startSyncApp();
  app.server.injectFault(
    { type: 'callback', run: () => setRemoteRows(app, []) },
    { ...PUT_CHECKLIST, count: Infinity },
  );

  const { failure } = await runSync(app, 'export');

  expect(failure).toBe('preconditionFailed');
  expect(getExportRequests(app)).toHaveLength(3);
});

it('sends nothing when its conflict prompt is cancelled', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1, 1);
  setRemoteRows(app, [[1, 2, '']]);

  await runSync(app, 'export', () => null);

  expect(getExportRequests(app)).toEqual([]);
});

it('leaves an edit made during the PUT unexported', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1, 1);
  app.server.injectFault(
    { type: 'callback', run: () => addCircle(app, 1, 2) },
    PUT_CHECKLIST,
  );

  await runSync(app, 'export');

  expect(getLocalRows(app)).toEqual([[1, 2, '']]);
  expect(await countUnexportedChanges(app)).toBe(1);
});

it("does not take a captive portal's page for a confirmation", async () => {
  const app = await startSyncApp();
  await addCircle(app, 1);
  app.server.injectFault({ type: 'captivePortal' }, PUT_CHECKLIST);

  const { failure } = await runSync(app, 'export');

  expect(failure).toBe('invalidReply');
  expect(await countUnexportedChanges(app)).toBe(1);
});

it('includes a memo that is still being typed', async () => {
  const app = await startSyncApp([[1, 1, '']]);
  await typeMemo(app, 1, 'draft');

  await runSync(app, 'export');

  expect(getRemoteRows(app)).toEqual([[1, 1, 'draft']]);
});

it('refuses to leave out a memo that cannot be stored', async () => {
  silenceWarnings();
  const app = await startSyncApp([[1, 1, '']]);
  await typeMemo(app, 1, 'draft');
  failTransactions(app);

  const { failure } = await runSync(app, 'export');

  expect(failure).toBe('unsavedMemo');
});

it('refuses more than 40,000 entries', async () => {
  const app = await startSyncApp();
  const entries = Array.from({ length: 40_001 }, (_, index) => ({
    ...createEmptyEntry(
      { circleId: index + 1, circle: null },
      '2026-12-01T00:00:00Z',
    ),
    colorIndex: 1 as const,
  }));
  await app.services.userDatabase.transaction(transaction =>
    saveEntries(transaction, getScope(app), entries),
  );

  const { failure } = await runSync(app, 'export');

  expect(failure).toBe('tooManyEntries');
});

it('runs once for a double tap', async () => {
  const app = await startSyncApp();
  const { syncChecklist } = app.stores.sync.getState();

  await Promise.all([1, 2].map(() => syncChecklist(getScope(app), 'export')));

  expect(getExportRequests(app)).toHaveLength(1);
});

it('stays with its edition when another is selected', async () => {
  const app = await startSyncApp();
  app.server.publishEdition(createFixtureEdition({ editionNumber: 100 }));
  await app.stores.editions.getState().refreshEditions();
  await addCircle(app, 1);
  app.server.injectFault(
    { type: 'callback', run: () => app.selectEdition('E100') },
    GET_CHECKLIST,
  );

  await runSync(app, 'export');

  expect(getRemoteRows(app)).toEqual([[1, 1, '']]);
  expect(app.server.getChecklist('E100').revision).toBe(0);
});

it('never sends its entries to an account that signs in meanwhile', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1);
  const switchAccount = async () => {
    await app.signOut();
    await app.signIn('second@example.com');
  };
  app.server.injectFault(
    { type: 'callback', run: switchAccount },
    GET_CHECKLIST,
  );

  await runSync(app, 'export');

  expect(getExportRequests(app)).toEqual([]);
  expect(app.stores.session.getState().accessPrompt).toBeNull();
});
