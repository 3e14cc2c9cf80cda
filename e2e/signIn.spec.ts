import { refuseRequests, tapButton } from './support/downloads';
import { expect, test } from './support/fixtures';

test('acceptance 1: an unpaid account is told that membership is required, and gets no tabs', async ({
  app,
  createAccount,
  page,
}) => {
  await app.start();

  await app.signIn(await createAccount({ isPaidMember: false }));

  await expect(
    page.getByText('A paid catalog membership is required'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.start();
  await expect(app.getButton('Sign in with web catalog')).toBeVisible();
});

test('closing the sign-in page returns to Sign-in without an error', async ({
  app,
  page,
}) => {
  await app.start();
  const popupPromise = page.waitForEvent('popup');
  await app.getButton('Sign in with web catalog').tap();

  await (await popupPromise).close();

  await expect(app.getButton('Sign in with web catalog')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a refused token asks for sign-in at the next download, which then continues', async ({
  account,
  app,
  page,
}) => {
  await app.startWithArchives(['data']);
  await refuseRequests(page, 401);
  await app.start();
  await app.openTab('Settings');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tapButton(app.getDownloadRow('items'), 'Download');
  const prompt = page.getByRole('dialog', { name: 'Sign in again' });
  await expect(prompt).toBeVisible();
  await page.unrouteAll();
  await app.signIn(account);

  await expect(app.getDownloadRow('items')).toContainText('Ready');
  await expect(prompt).toBeHidden();
});

test('a revoked membership blocks downloads and leaves the tabs working', async ({
  account,
  apiServer,
  app,
  page,
}) => {
  await app.startWithArchives(['data']);
  await apiServer.runCli('membership', 'revoke', account.email);

  await tapButton(app.getDownloadRow('items'), 'Download');
  await tapButton(
    page.getByRole('dialog', { name: 'A paid catalog membership is required' }),
    'Not now',
  );
  await app.openTab('Circles');

  await expect(app.getButton(/East A-01a/)).toBeVisible();
});

test('signing out revokes the token, and signing in again finds the downloads', async ({
  app,
  page,
}) => {
  await app.startWithArchives(['data']);
  const revocation = page.waitForResponse(/\/auth\/revoke$/);

  await app.getButton('Sign out').tap();
  await tapButton(page.getByRole('dialog'), 'Sign out');
  expect((await revocation).status()).toBe(204);
  await app.signIn();

  await expect(app.getButton(/East A-01a/)).toBeVisible();
});
