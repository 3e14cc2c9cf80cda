import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { getTab, openTab, pressButton } from '@dev/testing/controls';
import { listRequests } from '@dev/testing/downloads';
import {
  createSettingsEdition,
  getDownloadRow,
  openSettings,
  renderSettings,
  SETTINGS_EDITION,
} from '@dev/testing/settingsSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

const pressLastButton = async name =>
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

const waitForSubscribers = (app, count) =>
  waitFor(() => expect(app.server.getSubscriberCount()).toBe(count));

describe('editions', () => {
  async function openWithoutEditions(prepareServer) {
    const app = await startTestApp({
      edition: SETTINGS_EDITION,
      isSignedIn: false,
    });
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
      getDownloadRow('Catalog data').getByText('Not downloaded'),
    ).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('offers Update only for the archive that changed', async () => {
    const app = await openSettings(['data', 'items']);
    await waitForSubscribers(app, 1);

    app.server.publishEdition(createSettingsEdition({ supplementSuffix: '!' }));

    expect(
      await screen.findByRole('button', { name: 'Update: Catalog data' }),
    ).toBeOnTheScreen();
    expect(getDownloadRow('Item data').getByText('Ready')).toBeOnTheScreen();
  });

  it('disconnects on another tab', async () => {
    const app = await openSettings(['data']);
    await waitForSubscribers(app, 1);

    await openTab('Search');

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
    const app = await startTestApp({
      edition: SETTINGS_EDITION,
      kinds: ['data'],
    });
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

  it('opens the account page for a lapsed member', async () => {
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
