import { fireEvent, render, screen } from '@testing-library/react-native';
import { createNodeAdapters } from '@dev/node/createNodeAdapters';
import { createTemporaryDirectory } from '@dev/node/createTemporaryDirectory';
import '@dev/testing/render';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { App } from './App';

const createAdapters = options =>
  createNodeAdapters({ directory: createTemporaryDirectory(), ...options });

// Nothing is signed in, so the app sends no request to its API URL.
const renderApp = adapters => render(<App apiUrl="" adapters={adapters} />);

const findSignInButton = () =>
  screen.findByRole('button', { name: 'Sign in with web catalog' });

it('hides the splash screen once the first screen is ready', async () => {
  const adapters = createAdapters();
  await renderApp(adapters);
  await findSignInButton();
  expect(adapters.splashScreen.isHidden).toBe(true);
});

it('follows the language of the device', async () => {
  await renderApp(createAdapters({ languageCodes: ['fr', 'ja', 'en'] }));
  expect(await screen.findByText(/非公式アプリ/)).toBeOnTheScreen();
});

it('starts again when the root component remounts in the same runtime', async () => {
  const adapters = createAdapters();
  await renderApp(adapters);
  await findSignInButton();
  await screen.unmount();

  await renderApp(adapters);

  expect(await findSignInButton()).toBeOnTheScreen();
});

it('starts on Retry after the database failed to open', async () => {
  silenceWarnings();
  const adapters = createAdapters();
  jest
    .spyOn(adapters.databases, 'open')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(adapters);

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await findSignInButton()).toBeOnTheScreen();
});
