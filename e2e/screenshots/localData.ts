import { expect, test } from '../support/screenshots';

const CHECKLIST_SQL = 'FROM entries';

test('loading', async ({ app, capture, checklist, edition, page }) => {
  const skeleton = page.getByRole('progressbar');
  await app.startWithArchives(['data']);
  const result = await checklist.searchCircle(edition.findCircle());
  await expect(result).toBeVisible();
  await app.setDeviceState({ queryFault: { type: 'stall' } });

  await result.tap();
  await expect(skeleton).toBeVisible();
  await capture('detail-loading');

  await checklist.goBack();
  await app.openTab('Map');
  await expect(skeleton).toBeVisible();
  await capture('map-loading');
});

test('load errors', async ({ app, capture, checklist, edition, page, t }) => {
  async function captureError(name: string) {
    await expect(app.getButton(t('common.retry'))).toBeVisible();
    await capture(`${name}-error`);
  }

  await app.startWithArchives(['data']);
  const result = await checklist.searchCircle(edition.findCircle());
  await expect(result).toBeVisible();
  await app.setDeviceState({ queryFault: { type: 'error' } });

  await result.tap();
  await captureError('detail');
  await checklist.goBack();
  await page.getByRole('searchbox').fill('ねこ');
  await captureError('search');
  await app.openTab('Circles');
  await captureError('circles');
  await app.openTab('Map');
  await captureError('map');

  await app.start();
  await captureError('startup');

  await app.setDeviceState({
    queryFault: { type: 'error', sql: CHECKLIST_SQL },
  });
  await app.getButton(t('common.retry')).tap();
  await app.openTab('Checklist');
  await captureError('checklist');
});

test('checklist loading', async ({ app, capture, page, t }) => {
  await app.startWithArchives(['data']);
  await app.selectOption(t('settings.edition'), '100');
  // Startup waits for the checklist, so only a change of edition shows its skeleton.
  await app.setDeviceState({
    queryFault: { type: 'stall', sql: CHECKLIST_SQL },
  });
  await app.selectOption(t('settings.edition'), '101');
  await app.openTab('Checklist');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('checklist-loading');
});

test('crash', async ({ app, capture, page, t }) => {
  await app.startWithArchives(['data']);
  await app.setDeviceState({ isFileUriFailing: true });
  await app.openTab('Map');
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  await capture('crash');
});
