import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';

async function renderSignIn(options = {}) {
  const app = await startTestApp({ isSignedIn: false, ...options });
  await renderApp(app);
  return app;
}

const pressSignIn = (name = 'Sign in with web catalog') =>
  fireEvent.press(screen.getByRole('button', { name }));

it('shows the disclaimer', async () => {
  await renderSignIn();

  expect(screen.getByText(/^Meguri is unofficial\./)).toBeOnTheScreen();
});

it('opens Settings for a paid member, with the other tabs disabled', async () => {
  await renderSignIn();

  await pressSignIn();

  expect(await screen.findByText('Catalog data')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Circles/ })).toBeDisabled();
});

it('keeps an unpaid account on Sign-in', async () => {
  const app = await renderSignIn();
  app.email = 'free@example.com';

  await pressSignIn();

  expect(
    await screen.findByText('A paid catalog membership is required'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('says when the code cannot be redeemed without a connection', async () => {
  const app = await renderSignIn();
  app.server.injectFault({ type: 'lostRequest' }, { path: '/auth/token' });

  await pressSignIn();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('says when the code is refused', async () => {
  const app = await renderSignIn();
  app.server.injectFault(
    { type: 'status', status: 401 },
    { path: '/auth/token' },
  );

  await pressSignIn();

  expect(await screen.findByText(/^Sign-in did not finish/)).toBeOnTheScreen();
});

it("opens the sign-in page in the app's language", async () => {
  const app = await renderSignIn({ languageCodes: ['ja'] });

  await pressSignIn('Webカタログでログイン');

  await screen.findByText('カタログデータ');
  expect(app.adapters.browser.authSessionUrls[0]).toContain('lang=ja');
});
