import { expect, test } from './support/fixtures';

test('acceptance 6: filters the checklist by day and color', async ({
  app,
  checklist,
  edition,
  page,
}) => {
  const dayOneCircle = edition.findCircle(({ day }) => day === 1);
  const match = edition.findCircle(({ day }) => day === 2);
  const otherColor = edition.findCircle(
    ({ day, spaceNo }) => day === 2 && spaceNo === 5,
  );
  await app.startWithArchives(['data']);
  await checklist.addCircle(dayOneCircle, 1);
  await checklist.addCircle(match, 1);
  await checklist.addCircle(otherColor, 2);
  await app.openTab('Checklist');
  await expect(checklist.getRows()).toHaveCount(3);

  await page.getByRole('radio', { name: 'Day 2' }).tap();
  await page.getByRole('checkbox', { name: '1: Color 1' }).tap();

  await expect(checklist.getRows()).toHaveText([new RegExp(match.name)]);
  await expect(checklist.getFooter()).toContainText('1 circle · 0 visited');
});

test('acceptance 7: totals the new and back items of the checked circles', async ({
  app,
  checklist,
  edition,
}) => {
  await app.startWithArchives(['data', 'items']);
  await checklist.addCircle(
    edition.findCircle(({ name }) => name === '星屑書房'),
    1,
  );
  await checklist.addCircle(
    edition.findCircle(({ name }) => name === 'ねこまた亭'),
    2,
  );

  await app.openTab('Checklist');

  await expect(checklist.getFooter()).toContainText(
    'New ¥500 / Back ¥300 / Total ¥800',
  );
});

test.describe('with one checked circle', () => {
  test.beforeEach(async ({ app, checklist, edition }) => {
    await app.startWithArchives(['data']);
    await checklist.addCircle(edition.findCircle(), 3);
    await app.openTab('Checklist');
  });

  test('keeps a ticked row under Hide visited until its Undo expires', async ({
    app,
    checklist,
    edition,
    page,
  }) => {
    await page.getByRole('checkbox', { name: 'Hide visited' }).tap();

    await checklist.getTick(edition.findCircle()).tap();

    await expect(app.getButton('Undo')).toBeVisible();
    await expect(checklist.getRows()).toHaveCount(1);
    await expect(page.getByText('You have visited them all')).toBeVisible();
  });

  test('removes a swiped row, and Undo restores it', async ({
    app,
    checklist,
    edition,
    page,
    touch,
  }) => {
    const row = checklist.getRow(edition.findCircle());
    await app.disableToastExpiry();
    await touch.swipe(row, 'left');
    await app.getButton('Remove').tap();
    await expect(page.getByText('No circles checked yet')).toBeVisible();

    await app.getButton('Undo').tap();

    await expect(row).toBeVisible();
  });

  test('keeps the filter after a restart', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'Day 2' }).tap();
    await expect(
      page.getByText('No circles match these filters'),
    ).toBeVisible();

    await app.start();

    await expect(page.getByRole('radio', { name: 'Day 2' })).toBeChecked();
  });
});

test('scrolls the title away under large text on a small phone', async ({
  app,
  checklist,
  edition,
  emulatePhone,
  page,
  sync,
  touch,
}) => {
  const title = page.getByRole('heading', { name: 'Checklist' });
  await app.startWithArchives(['data']);
  await sync.importEntries(
    edition.circles
      .slice(0, 12)
      .map(({ id }) => ({ circleId: id, colorIndex: 1 })),
  );
  await app.setDeviceState({ textScale: 1.5 });
  await emulatePhone('small');
  await app.start();
  await expect(checklist.getRows().first()).toBeAttached();
  // A trial tap fails when another element, such as the sticky hall header, covers the title.
  await title.tap({ trial: true });

  await touch.drag({ x: 160, y: 360 }, { y: -300 });

  await expect(title).not.toBeInViewport();
  await expect(checklist.getRows().nth(2)).toBeInViewport();
});

test('opens a circle from a row that was recycled while swiped open', async ({
  app,
  checklist,
  edition,
  page,
  touch,
}) => {
  const swipedCircle = edition.findCircle();
  const otherCircle = edition.findCircle(({ spaceNo }) => spaceNo === 2);
  await app.startWithArchives(['data']);
  await checklist.addCircle(swipedCircle, 1);
  await checklist.addCircle(otherCircle, 2);
  await app.openTab('Checklist');
  await touch.swipe(checklist.getRow(swipedCircle), 'left');
  await expect(app.getButton('Remove')).toBeVisible();

  // Retries because Chromium drops a tap that closely follows a swipe.
  await expect(async () => {
    await page.getByRole('checkbox', { name: '2: Color 2' }).tap();
    await expect(checklist.getRows()).toHaveCount(1, { timeout: 1000 });
  }).toPass();
  await checklist.getRow(otherCircle).tap();

  await expect(app.getButton('Mark as visited')).toBeVisible();
});
