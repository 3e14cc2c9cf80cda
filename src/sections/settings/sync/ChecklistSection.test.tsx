import { act, screen, waitFor, within } from '@testing-library/react-native';
import { SettingsScreen } from '@/screens/SettingsScreen';
import {
  addCircle,
  findReference,
  saveMemo,
} from '@dev/testing/checklistSteps';
import type { TestApp } from '@dev/testing/launchTestApp';
import { pressButton } from '@dev/testing/controls';
import { renderScreen } from '@dev/testing/render';
import { startSyncApp } from '@dev/testing/startSyncApp';
import {
  getLocalRows,
  getRemoteRows,
  getScope,
  PUT_CHECKLIST,
  setRemoteRows,
} from '@dev/testing/syncSteps';

const IMPORT_HINT = 'The web catalog has changes. Import to get them.';

/** Waits for the first check for remote changes, so that it consumes no injected fault. */
async function renderSettings(app: TestApp) {
  const check = jest.spyOn(app.services.sync, 'hasRemoteChanges');
  await renderScreen(app, <SettingsScreen />);
  await waitFor(() => expect(check).toHaveBeenCalled());
  await act(() => check.mock.results[0]?.value as Promise<boolean>);
}

const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

it('shows the summary and the time of an import', async () => {
  const app = await startSyncApp();
  setRemoteRows(app, [[1, 1, '']]);
  await renderSettings(app);
  await expectText('Not synced yet');

  await pressButton('Import checklist');

  await expectText('Imported: 1 added, 0 changed, 0 removed');
  await expectText(/^Last synced today, \d+:\d\d$/);
});

it('follows every edit with the count of unexported changes', async () => {
  const app = await startSyncApp([[1, 1, '']]);
  await renderSettings(app);
  await expectText('No changes to export');

  await act(() => saveMemo(app, 1, 'a'));
  await expectText('1 change not exported yet');
  await act(() => addCircle(app, 2));
  await expectText('2 changes not exported yet');
  await act(async () =>
    app.stores.checklist.getState().removeEntry(await findReference(app, 2)),
  );
  await expectText('1 change not exported yet');
});

it('shows both directions of an export that merged', async () => {
  const app = await startSyncApp([[1, 1, '']]);
  await addCircle(app, 2);
  setRemoteRows(app, []);
  await renderSettings(app);

  await pressButton('Export checklist');

  await expectText(
    'Imported: 0 added, 0 changed, 1 removed Exported: 1 added, 0 changed, 0 removed',
  );
  await expectText('No changes to export');
});

it('says "No connection" and keeps the count when offline', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1);
  await renderSettings(app);
  app.server.setOffline(true);

  await pressButton('Export checklist');

  await expectText('No connection');
  await expectText('1 change not exported yet');
  await expectText('Not synced yet');
});

it('resumes a refused export after signing in again', async () => {
  const app = await startSyncApp();
  await addCircle(app, 1);
  await renderSettings(app);
  app.server.revokeTokens();

  await pressButton('Export checklist');
  await pressButton('Sign in with web catalog');

  await expectText(/^Exported: 1 added/);
  expect(getRemoteRows(app)).toEqual([[1, 1, '']]);
});

describe('the conflict sheet', () => {
  async function openSheet() {
    const app = await startSyncApp([[1, 1, 'base']]);
    await addCircle(app, 1, 2);
    setRemoteRows(app, [[1, 1, 'theirs']]);
    await renderSettings(app);
    await pressButton('Import checklist');
    await screen.findByRole('heading', { name: '1 circle differs' });
    return app;
  }

  it('shows what changed on each side', async () => {
    await openSheet();

    const texts = within(
      screen.getByLabelText('East A-01a Circle 1'),
    ).getAllByText(/[a-z]/);

    expect(texts.map(text => text.children[0]).slice(3)).toEqual([
      ...['Mine', 'Color changed', 'Color 2', 'base'],
      ...["Catalog's", 'Memo changed', 'Color 1', 'theirs'],
    ]);
  });

  it.each([
    ['Keep mine', [1, 2, 'theirs'], '1 change not exported yet'],
    ["Take catalog's", [1, 1, 'theirs'], 'No changes to export'],
    ['Cancel', [1, 2, 'base'], '1 change not exported yet'],
  ])('applies %s', async (label, expectedRow, expectedCount) => {
    const app = await openSheet();

    await pressButton(label);

    await expectText(expectedCount);
    expect(getLocalRows(app)).toEqual([expectedRow]);
  });
});

describe('the import hint', () => {
  it('appears when another phone writes', async () => {
    const app = await startSyncApp();
    await renderSettings(app);

    setRemoteRows(app, [[1, 1, '']]);

    await expectText(IMPORT_HINT);
  });

  it('shows a change from before Settings opened, until it is imported', async () => {
    const app = await startSyncApp();
    setRemoteRows(app, [[1, 1, '']]);
    await renderSettings(app);
    await expectText(IMPORT_HINT);

    await pressButton('Import checklist');

    await expectText(/^Imported/);
    expect(screen.queryByText(IMPORT_HINT)).toBeNull();
  });

  it.each([
    ['confirmed', 0, /^Exported/],
    ['unconfirmed', 1, 'No connection'],
  ])("ignores this phone's %s export", async (_, lostReplyCount, result) => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    await renderSettings(app);
    app.server.injectFault(
      { type: 'lostReply' },
      { ...PUT_CHECKLIST, count: lostReplyCount },
    );

    await pressButton('Export checklist');
    await expectText(result);
    await act(() =>
      app.stores.sync.getState().checkRemoteChanges(getScope(app)),
    );

    expect(screen.queryByText(IMPORT_HINT)).toBeNull();
  });
});
