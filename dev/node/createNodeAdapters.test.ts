import { createNodeAdapters } from './createNodeAdapters';
import { createTemporaryDirectory } from './createTemporaryDirectory';

it('keeps stored values and the secret across a restart', async () => {
  const directory = createTemporaryDirectory();
  const adapters = createNodeAdapters({ directory });
  await adapters.keyValueStorage.setItem('user/1:labels', '新刊');
  await adapters.keychain.setSecret('token');

  const restarted = createNodeAdapters({ directory });

  expect(await restarted.keyValueStorage.getItem('user/1:labels')).toBe('新刊');
  expect(await restarted.keychain.getSecret()).toBe('token');
});

it('returns the scripted result of an auth session', async () => {
  const { browser } = createNodeAdapters({
    directory: createTemporaryDirectory(),
    handleAuthSession: async url =>
      `meguri://auth/callback${new URL(url).search}`,
  });

  const redirectUrl = await browser.openAuthSession(
    'https://example.com/?state=1',
  );

  expect(redirectUrl).toBe('meguri://auth/callback?state=1');
});
