import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AppState } from 'react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  listRequests,
  runDownload,
  silenceWarnings,
  stallRequest,
} from '@dev/testing/downloads';
import { renderApp } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';

silenceWarnings();

const createEdition = (options = {}) =>
  createFixtureEdition({
    circles: [{ id: 1, items: [{}] }],
    cutPaddingSize: 1_000_000,
    ...options,
  });

const EDITION = createEdition();

const startApp = (kinds, edition = EDITION) => startTestApp({ edition, kinds });
const getRow = name => within(screen.getByLabelText(name, { exact: true }));
const getTab = name => screen.getByRole('tab', { name: new RegExp(name) });
const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));
const pressLastButton = async name =>
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

async function renderSettings(app) {
  await renderApp(app);
  await fireEvent.press(getTab('Settings'));
  return app;
}

const openSettings = async (kinds, edition) =>
  renderSettings(await startApp(kinds, edition));

const waitForSubscribers = (app, count) =>
  waitFor(() => expect(app.server.getSubscriberCount()).toBe(count));

describe('downloads', () => {
  it('enables the tabs and the other rows once catalog data is Ready', async () => {
    await openSettings([]);
    const getCutsButton = () =>
      screen.getByRole('button', { name: 'Download: Color cuts' });
    expect(getCutsButton()).toBeDisabled();

    await pressButton('Download: Catalog data');

    await screen.findByText('Ready');
    expect(getCutsButton()).toBeEnabled();
    expect(getTab('Map')).toBeEnabled();
  });

  it('shows progress, and Cancelled after Cancel', async () => {
    const app = await openSettings(['data']);
    void stallRequest(app, '/cuts', 1);
    await pressButton('Download: Color cuts');
    await screen.findByText('0.3 of 1.0 MB');
    expect(
      screen.getByRole('progressbar', { name: 'Color cuts' }),
    ).toHaveAccessibilityValue({ now: 26 });

    await pressButton('Cancel: Color cuts');

    expect(getRow('Color cuts').getByText('Cancelled')).toBeOnTheScreen();
  });

  it('resumes a download that a kill interrupted', async () => {
    const app = await startApp(['data']);
    const stall = stallRequest(app, '/cuts', 1);
    void runDownload(app, 'cuts');
    await stall;
    await app.restart();
    await renderSettings(app);

    await pressButton('Resume: Color cuts');

    expect(
      await screen.findByRole('button', { name: 'Delete: Color cuts' }),
    ).toBeOnTheScreen();
  });

  it('says how much storage a download needs', async () => {
    const app = await openSettings(['data']);
    jest
      .spyOn(app.adapters.fileSystem, 'getFreeBytes')
      .mockResolvedValue(1_500_000);

    await pressButton('Download: Color cuts');

    expect(
      await screen.findByText('Not enough storage (need 3 MB)'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('1.5 MB free')).toBeOnTheScreen();
  });

  it('deletes nothing until Delete is confirmed', async () => {
    await openSettings(['data']);

    await pressButton('Delete: Catalog data');
    await pressButton('Cancel');

    expect(getRow('Catalog data').getByText('Ready')).toBeOnTheScreen();
  });

  it('disables the tabs after catalog data is deleted', async () => {
    await openSettings(['data', 'items']);

    await pressButton('Delete: Catalog data');
    await pressButton('Delete');

    await waitFor(() => expect(getTab('Circles')).toBeDisabled());
    expect(
      getRow('Item data').getByText('Needs catalog data'),
    ).toBeOnTheScreen();
  });

  it('repairs unreadable catalog data with Retry', async () => {
    const app = await startApp(['data']);
    await app.kill();
    const { directory } = app.stores.catalog.getState().catalog;
    writeFileSync(
      join(app.directory, directory, 'catalog.db'),
      'x'.repeat(4096),
    );
    await app.start();
    await renderSettings(app);
    expect(
      screen.getByText('Could not read the data on this phone'),
    ).toBeOnTheScreen();

    await pressButton('Retry: Catalog data');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  it('shows a banner for an untested format', async () => {
    await openSettings(['data'], createEdition({ formatVersion: 2 }));

    expect(
      screen.getByText("This edition's data format is untested"),
    ).toBeOnTheScreen();
  });
});

describe('editions', () => {
  async function openWithoutEditions(prepareServer) {
    const app = await startTestApp({ edition: EDITION, isSignedIn: false });
    prepareServer(app.server);
    await app.signIn();
    return renderSettings(app);
  }

  it('offers Retry when the first list cannot be loaded', async () => {
    const app = await openWithoutEditions(server =>
      server.injectFault(
        { type: 'lostRequest' },
        { path: '/editions', count: Infinity },
      ),
    );
    // Sign-in, opening Settings and the WebSocket connection each ask for the list.
    await waitFor(() => expect(listRequests(app, '/editions')).toHaveLength(3));
    await screen.findByText('No connection');
    app.server.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Catalog data')).toBeOnTheScreen();
  });

  it('says when none is published', async () => {
    await openWithoutEditions(server => server.removeEdition('E101'));

    expect(
      screen.getByText('No edition has been published yet'),
    ).toBeOnTheScreen();
  });

  it("shows the chosen edition's downloads", async () => {
    const app = await openSettings(['data']);
    app.server.publishEdition(
      createFixtureEdition({ editionNumber: 100, circleCount: 20 }),
    );

    await pressButton('Edition: Winter Comic Fair 101');
    await fireEvent.press(
      await screen.findByRole('radio', { name: /Summer Comic Fair 100/ }),
    );

    await waitFor(() => expect(getTab('Circles')).toBeDisabled());
    expect(
      getRow('Catalog data').getByText('Not downloaded'),
    ).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('offers Update only for the archive that changed', async () => {
    const app = await openSettings(['data', 'items']);
    await waitForSubscribers(app, 1);

    app.server.publishEdition(createEdition({ supplementSuffix: '!' }));

    expect(
      await screen.findByRole('button', { name: 'Update: Catalog data' }),
    ).toBeOnTheScreen();
    expect(getRow('Item data').getByText('Ready')).toBeOnTheScreen();
  });

  it('disconnects on another tab', async () => {
    const app = await openSettings(['data']);
    await waitForSubscribers(app, 1);

    await fireEvent.press(getTab('Search'));

    await waitForSubscribers(app, 0);
  });

  it('disconnects in the background and reconnects in the foreground', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const app = await openSettings([]);
    const setAppState = state =>
      act(() =>
        addListener.mock.calls.forEach(([, listener]) => listener(state)),
      );
    await waitForSubscribers(app, 1);

    await setAppState('background');
    await waitForSubscribers(app, 0);
    await setAppState('active');

    await waitForSubscribers(app, 1);
  });
});

describe('account', () => {
  it('asks for sign-in only when a download is tried', async () => {
    const app = await startApp(['data']);
    app.server.revokeTokens();
    await renderSettings(app);
    await waitFor(() =>
      expect(app.stores.editions.getState().listStatus).toBe('unauthorized'),
    );
    expect(screen.queryByText('Sign in again')).toBeNull();

    await pressButton('Download: Item data');
    await pressButton('Sign in with web catalog');

    expect(
      await screen.findByRole('button', { name: 'Delete: Item data' }),
    ).toBeOnTheScreen();
  });

  it('leads a lapsed member to the account page', async () => {
    const app = await openSettings(['data']);
    app.server.setMembership(false);

    await pressButton('Download: Item data');
    await pressButton('Open account page');

    expect(app.adapters.browser.openedUrls).toEqual([
      `${app.server.url}/account?lang=en`,
    ]);
    expect(getTab('Map')).toBeEnabled();
  });

  it("opens the account page in the app's language", async () => {
    const app = await openSettings([]);

    await fireEvent.press(screen.getByRole('radio', { name: '日本語' }));
    await fireEvent.press(
      await screen.findByRole('link', { name: 'アカウントページ' }),
    );

    expect(app.adapters.browser.openedUrls).toEqual([
      `${app.server.url}/account?lang=ja`,
    ]);
  });

  it('signs out after a confirmation that mentions the connection', async () => {
    await openSettings([]);

    await pressButton('Sign out');
    await screen.findByText(/^Signing in again needs a connection/);
    await pressLastButton('Sign out');

    expect(
      await screen.findByRole('button', { name: 'Sign in with web catalog' }),
    ).toBeOnTheScreen();
  });

  it('shows the version and the disclaimer', async () => {
    await openSettings([]);

    expect(screen.getByText(/^Meguri \d+\.\d+\.\d+$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Meguri is unofficial/)).toBeOnTheScreen();
  });
});
