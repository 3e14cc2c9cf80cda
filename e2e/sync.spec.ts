import { expect, test } from './support/fixtures';
import { CHECKLIST_URL } from './support/sync';

test('acceptance 12: an export fails offline, then carries quotes and emoji unchanged', async ({
  api,
  app,
  checklist,
  context,
  edition,
  page,
  sync,
}) => {
  const memo = '"2冊" \'取り置き\' \\ 🔥👩‍👩‍👧';
  const circle = edition.findCircle();
  await app.startWithArchives(['data']);
  await checklist.addCircle(circle, 3);
  await checklist.openCircle(circle);
  await checklist.getMemoField().fill(memo);
  await checklist.goBack();

  await context.setOffline(true);
  await sync.runSync('export');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByText('1 change not exported yet')).toBeVisible();
  expect(await api.getChecklist()).toEqual([]);

  await context.setOffline(false);
  await sync.runSync('export');
  await expect(page.getByText('Exported: 1 added')).toBeVisible();
  const exportedEntries = await api.getChecklist();
  expect(exportedEntries).toMatchObject([
    { circleId: circle.id, colorIndex: 3, memo },
  ]);

  // Clearing the memo in between shows that the last import is what brings it back.
  await sync.importEntries([{ circleId: circle.id, colorIndex: 3 }]);
  await expect(page.getByText('Imported: 0 added, 1 changed')).toBeVisible();
  await sync.importEntries(exportedEntries);
  await checklist.openCircle(circle);
  await expect(checklist.getMemoField()).toHaveValue(memo);
});

test('recognizes an export whose reply was lost, after a restart', async ({
  api,
  app,
  checklist,
  edition,
  page,
  sync,
}) => {
  await app.startWithArchives(['data']);
  await checklist.addCircle(edition.findCircle(), 3);
  await page.route(CHECKLIST_URL, async route => {
    if (route.request().method() !== 'PUT') {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  });
  await sync.runSync('export');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.unroute(CHECKLIST_URL);
  await api.replaceChecklist([]);
  await app.start();

  await sync.runSync('export');

  await expect(
    page.getByText('Imported: 0 added, 0 changed, 1 removed'),
  ).toBeVisible();
  expect(await api.getChecklist()).toEqual([]);
});

test('hints at a change from another phone until it is imported', async ({
  api,
  app,
  edition,
  page,
  sync,
  t,
}) => {
  const hint = page.getByText(t('sync.importHint'));
  await app.startWithArchives(['data']);

  await api.replaceChecklist([
    { circleId: edition.findCircle().id, colorIndex: 1 },
  ]);
  await expect(hint).toBeVisible();

  await sync.runSync('import');
  await expect(hint).toBeHidden();
});

test('keeps the choice in reach with 300 conflicts on a small phone', async ({
  api,
  app,
  edition,
  emulatePhone,
  page,
  sync,
  touch,
}) => {
  const circles = edition.circles.slice(0, 300);
  const createEntries = (colorIndex: number) =>
    circles.map(({ id }) => ({ circleId: id, colorIndex }));
  await app.startWithArchives(['data']);
  await sync.importEntries(createEntries(1));
  await emulatePhone('small');
  // Other entries at a lower revision discard the merge base, so every circle conflicts.
  await page.route(CHECKLIST_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      headers: { ...response.headers(), etag: '"0"' },
    });
  });
  await api.replaceChecklist(createEntries(2));

  await sync.startSync('import');
  const sheet = sync.getSheet();
  const rows = sheet.getByRole('group');
  await expect(sheet.getByRole('heading')).toHaveText('300 circles differ');
  await expect(app.getButton("Take catalog's")).toBeInViewport({ ratio: 1 });
  expect(await rows.count()).toBeLessThan(50);
  // A tap during the momentum of a scroll only stops the scroll.
  const scrollEnd = sheet.evaluate(
    element =>
      new Promise<void>(resolve =>
        element.addEventListener('scrollend', () => resolve(), true),
      ),
  );
  await touch.drag({ x: 160, y: 380 }, { y: -300 });
  await scrollEnd;
  await expect(sheet.getByRole('heading')).not.toBeInViewport();
  await expect(app.getButton("Take catalog's")).toBeInViewport({ ratio: 1 });
  await app.getButton("Take catalog's").tap();

  await expect(page.getByText('Imported: 0 added, 300 changed')).toBeVisible();
});
