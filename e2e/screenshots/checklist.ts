import { serveDataWithoutCircle } from '../support/downloads';
import { expect, test } from '../support/screenshots';
import { selectWithRetry } from '../support/selectWithRetry';

const MEMO = 'Two copies, one for my sister.\nSells out early 🔥';

test('checklist', async ({
  app,
  capture,
  checklist,
  edition,
  page,
  t,
  touch,
}) => {
  const featured = edition.findCircleAt('A-12b');
  await app.startWithArchives();
  await app.openTab('Checklist');
  await capture('empty');

  await checklist.addCircle(edition.findCircleAt('A-1b'), 1);
  await checklist.addCircle(edition.findCircleAt('A-2a'), 5);
  await checklist.addCircle(edition.findCircleAt('A-10a'), 7);
  await checklist.addCircle(featured, 1);
  await checklist.addCircle(edition.findCircleAt('B-6a'), 4);
  await checklist.addCircle(edition.findCircleAt('あ-3a'), 3);
  await checklist.addCircle(
    edition.findCircle(({ day }) => day === 2),
    2,
  );
  await checklist.openCircle(featured);
  await checklist.getMemoField().fill(MEMO);
  await page.getByTestId('item-row').getByRole('checkbox').first().tap();
  await checklist.goBack();
  await app.openTab('Checklist');
  await capture('undo', {
    prepare: () => checklist.getTick(edition.findCircleAt('A-2a')).tap(),
  });
  await checklist.getTick(edition.findCircleAt('A-2a')).tap();
  await expect(app.getButton(t('common.undo'))).toBeHidden();
  await capture('list');

  await app.setDeviceState({ textScale: 1.5 });
  await capture('large-text');
  await app.setDeviceState({ textScale: 1 });

  await touch.swipe(checklist.getRow(featured), 'left');
  await page.waitForTimeout(500);
  await app.getButton(t('catalog.remove')).tap();
  await capture('remove-confirmation');
  await app.getButton(t('common.cancel')).tap();

  await page
    .getByRole('radio', { name: t('catalog.dayNumber', { day: 1 }) })
    .tap();
  await page.getByRole('checkbox', { name: '9: ' }).tap();
  await capture('no-matches');

  await page.getByRole('checkbox', { name: '1: ' }).tap();
  await capture('swiped', {
    prepare: async () => {
      // A change of the window size remounts the list.
      await page.waitForTimeout(500);
      await touch.swipe(checklist.getRow(edition.findCircleAt('A-1b')), 'left');
    },
  });

  await touch.swipe(checklist.getRow(edition.findCircleAt('A-1b')), 'right');
  await selectWithRetry(checklist.getTick(edition.findCircleAt('A-1b')));
  await checklist.getTick(featured).tap();
  await page.getByRole('checkbox', { name: t('checklist.hideVisited') }).tap();
  await expect(page.getByText(t('checklist.allVisited'))).toBeVisible();
  await capture('all-visited');
});

test('color labels', async ({ app, capture, page, t }) => {
  const getField = (colorIndex: number) =>
    page.getByRole('textbox', {
      name: t('catalog.colorNumber', { colorIndex }),
    });
  await app.startSignedIn();
  await app.getButton(t('checklist.colorLabels.title')).tap();
  await getField(1).fill('Must buy');
  await getField(2).fill('おつかい');
  await getField(3).fill('A label that is far too long');
  await capture('color-labels');
});

test('entries that the catalog lacks', async ({
  api,
  app,
  capture,
  checklist,
  edition,
  page,
  sync,
  t,
}) => {
  const circle = edition.findCircle();
  await app.startWithArchives();
  await sync.importEntries([
    { circleId: circle.id, colorIndex: 4, memo: 'Ask about the reprint' },
    {
      circleId: edition.findCircle(({ spaceNo }) => spaceNo === 3).id,
      colorIndex: 1,
      memo: '',
    },
    { circleId: 987654, colorIndex: 6, memo: 'From last year' },
  ]);
  await serveDataWithoutCircle(page, await api.getArchive('data'), circle.id);
  await app.start();
  await app.openTab('Settings');
  await app.getButton(t('downloads.update')).tap();
  await app.waitForArchive('data');
  await app.openTab('Checklist');
  await capture('delisted-and-unknown');

  await checklist.getCircleButton(circle).tap();
  await capture('delisted-detail');
});

test('launch with large text on the small phone', async ({
  app,
  capture,
  checklist,
  edition,
  emulatePhone,
  sync,
}) => {
  await app.startWithArchives(['data']);
  await sync.importEntries(
    edition.circles
      .slice(0, 12)
      .map(({ id }) => ({ circleId: id, colorIndex: 1 })),
  );
  await app.setDeviceState({ textScale: 1.5 });
  await emulatePhone('small');
  await capture('large-text-launch', {
    prepare: async () => {
      await app.start();
      await checklist.getRows().first().waitFor();
    },
  });
});
