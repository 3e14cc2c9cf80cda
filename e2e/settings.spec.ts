import {
  editDataArchives,
  getArchiveUrl,
  stallArchive,
  tapButton,
} from './support/downloads';
import { expect, test } from './support/fixtures';

test('acceptance 2: catalog data reaches Ready, and Circles shows the first block', async ({
  app,
}) => {
  await app.startSignedIn();
  await expect(app.getTab('Circles')).toBeDisabled();
  const row = app.getDownloadRow('data');

  await Promise.all([
    row.getByRole('progressbar').waitFor(),
    tapButton(row, 'Download'),
  ]);
  await app.waitForArchive('data');
  await app.openTab('Circles');

  await expect(app.getButton(/East A-01a/)).toBeVisible();
});

test('a download killed halfway resumes from its last range', async ({
  app,
  page,
}) => {
  await app.startWithArchives(['data']);
  const row = app.getDownloadRow('cuts');
  const { stalled } = await stallArchive(page, 'cuts', 1);
  await tapButton(row, 'Download');
  await stalled;

  await app.start();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.openTab('Settings');
  const responsePromise = page.waitForResponse(getArchiveUrl('cuts'));
  await tapButton(row, 'Resume');

  const response = await responsePromise;
  expect(response.status()).toBe(206);
  expect(response.request().headers().range).toMatch(/^bytes=262144-/);
  await app.waitForArchive('cuts');
});

test('a download in airplane mode fails, and Retry completes it', async ({
  app,
  context,
}) => {
  await app.startSignedIn();
  const row = app.getDownloadRow('data');
  await context.setOffline(true);
  await tapButton(row, 'Download');
  await expect(row).toContainText('No connection');

  await context.setOffline(false);
  await tapButton(row, 'Retry');

  await app.waitForArchive('data');
});

test('Update replaces the catalog data under the open tabs', async ({
  app,
  page,
}) => {
  await app.startWithArchives(['data']);
  await app.openTab('Circles');
  await editDataArchives(page, { version: 'next' });
  await app.openTab('Settings');

  await tapButton(app.getDownloadRow('data'), 'Update');
  await app.waitForArchive('data');
  await app.openTab('Circles');

  await expect(app.getButton(/East A-01a/)).toBeVisible();
});

test('the edition picker works with the server stopped', async ({
  apiServer,
  app,
}) => {
  await app.startWithArchives(['data']);
  await apiServer.stop();
  await app.start();
  await app.openTab('Settings');

  await app.selectOption('Edition', 'Summer Comic Fair 100');

  await expect(app.getDownloadRow('data')).toContainText('Not downloaded');
  await expect(app.getTab('Circles')).toBeDisabled();
});

test('live updates connect only while Settings is open', async ({
  api,
  app,
  edition,
  page,
}) => {
  const socketPromise = page.waitForEvent('websocket', socket =>
    socket.url().endsWith('/events'),
  );
  await app.startWithArchives(['data']);
  const socket = await socketPromise;
  const { id: circleId } = edition.findCircle();

  await Promise.all([
    socket.waitForEvent('framereceived', ({ payload }) =>
      payload.includes('checklistChanged'),
    ),
    api.replaceChecklist([{ circleId, colorIndex: 1 }]),
  ]);
  await app.openTab('Circles');

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('the language and the appearance last across a restart', async ({
  app,
  page,
}) => {
  await app.startSignedIn();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('radio', { name: '日本語' }).tap();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  await app.start();

  await expect(page.getByRole('heading', { name: '設定' })).toHaveCSS(
    'color',
    'rgb(244, 241, 232)',
  );
});
