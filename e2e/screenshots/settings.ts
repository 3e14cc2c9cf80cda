import {
  CORS_HEADERS,
  editDataArchives,
  editEditionList,
  EDITIONS_URL,
  getArchiveUrl,
  refuseRequests,
  serveDataFormat,
  stallArchive,
  tapButton,
} from '../support/downloads';
import { expect, test } from '../support/screenshots';

test('edition list', async ({ app, capture, page, t }) => {
  await page.route(EDITIONS_URL, () => undefined);
  await app.start();
  await app.signIn();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');

  await page.route(EDITIONS_URL, route => route.abort());
  await app.start();
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await capture('offline');

  await editEditionList(page, () => []);
  await app.getButton(t('common.retry')).tap();
  await expect(page.getByText(t('settings.noEditions'))).toBeVisible();
  await capture('no-editions');
});

test('downloads', async ({ app, capture, page, t }) => {
  const cutsRow = app.getDownloadRow('cuts');
  await app.startSignedIn();
  await capture('first-run');

  await app.downloadArchive('data');
  const { stalled } = await stallArchive(page, 'cuts', 4);
  await tapButton(cutsRow, t('downloads.download'));
  await stalled;
  await capture('downloading');

  await editDataArchives(page, { version: 'next' });
  await app.start();
  await app.openTab('Settings');
  await expect(cutsRow).toContainText(t('downloads.paused'));
  await expect(app.getButton(t('downloads.update'))).toBeVisible();
  await capture('paused-and-outdated');

  await page.route(getArchiveUrl('cuts'), route => route.abort());
  await tapButton(cutsRow, t('downloads.resume'));
  await expect(cutsRow).toContainText(t('downloads.failed'));
  await app.setDeviceState({ freeBytes: 100_000 });
  await tapButton(app.getDownloadRow('items'), t('downloads.download'));
  await expect(app.getDownloadRow('items')).toContainText(
    t('downloads.failed'),
  );
  await capture('failed', {
    prepare: () => app.getDownloadRow('items').scrollIntoViewIfNeeded(),
  });

  await app.setDeviceState({ textScale: 1.5 });
  await capture('large-text');
});

test('unpacking, cancelled and untested format', async ({
  app,
  api,
  capture,
  page,
  t,
}) => {
  await serveDataFormat(page, await api.getArchive('data'), 2);
  await app.startWithArchives(['data']);
  const { stalled } = await stallArchive(page, 'cuts', 1);
  await tapButton(app.getDownloadRow('cuts'), t('downloads.download'));
  await stalled;
  await tapButton(app.getDownloadRow('cuts'), t('common.cancel'));
  await expect(page.getByText(t('settings.untestedFormat'))).toBeVisible();
  await capture('untested-format-and-cancelled');

  // Verification asks for the list again when a reply is not the listed archive, and waits there.
  await page.route(getArchiveUrl('items'), async route => {
    await page.route(EDITIONS_URL, () => undefined);
    await route.fulfill({ headers: CORS_HEADERS, body: 'Another archive' });
  });
  await tapButton(app.getDownloadRow('items'), t('downloads.download'));
  await expect(app.getDownloadRow('items')).toContainText(
    t('downloads.unpacking'),
  );
  await capture('unpacking', {
    prepare: () => app.getDownloadRow('items').scrollIntoViewIfNeeded(),
  });
});

test('account and sheets', async ({ app, capture, page, t }) => {
  async function closeSheet(label: string) {
    await tapButton(page.getByRole('dialog'), label);
    await app.waitForSheetToClose();
  }

  await app.startWithArchives(['data']);
  await tapButton(app.getDownloadRow('data'), t('common.delete'));
  await capture('delete');
  await closeSheet(t('common.cancel'));

  await app.getButton(`${t('settings.edition')}:`).tap();
  await capture('edition-picker');
  await page.getByRole('dialog').getByRole('radio', { checked: true }).tap();

  await capture('account', {
    prepare: () =>
      page.getByText(t('common.disclaimer')).scrollIntoViewIfNeeded(),
  });
  await app.getButton(t('settings.signOut')).tap();
  await capture('sign-out');
  await closeSheet(t('common.cancel'));

  await refuseRequests(page, 403);
  await tapButton(app.getDownloadRow('items'), t('downloads.download'));
  await expect(page.getByText(t('signIn.lapsedMessage'))).toBeVisible();
  await capture('membership-lapsed');
  await closeSheet(t('signIn.notNow'));

  await refuseRequests(page, 401);
  await tapButton(app.getDownloadRow('items'), t('common.retry'));
  await expect(page.getByText(t('signIn.expiredMessage'))).toBeVisible();
  await capture('sign-in-again');
});
