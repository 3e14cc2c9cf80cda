import { expect, test } from './support/fixtures';

test('keeps the checklist and its cuts across a restart with the server stopped', async ({
  apiServer,
  app,
  checklist,
  edition,
}) => {
  const circle = edition.findCircle();
  await app.startWithArchives();
  await app.openTab('Circles');
  await checklist.setColor(app.getButton(circle.name), 3);

  await apiServer.stop();
  await app.start();

  await expect(app.getTab('Checklist')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(checklist.getRows()).toHaveCount(1);
  await expect(checklist.getRow(circle).locator('img')).toHaveJSProperty(
    'naturalWidth',
    211,
  );
});

test('keeps every archive Ready across a restart with the server stopped', async ({
  apiServer,
  app,
}) => {
  await app.startWithArchives();

  await apiServer.stop();
  await app.start();
  await app.openTab('Settings');

  await expect(app.getDownloadRow('data')).toContainText('Ready');
  await expect(app.getDownloadRow('cuts')).toContainText('Ready');
  await expect(app.getDownloadRow('items')).toContainText('Ready');
});

test('shows cuts for the first time in airplane mode', async ({
  app,
  context,
  edition,
}) => {
  await app.startWithArchives(['data', 'cuts']);

  await context.setOffline(true);
  await app.openTab('Circles');

  await expect(
    app.getButton(edition.findCircle().name).locator('img'),
  ).toHaveJSProperty('naturalWidth', 211);
});
