import { test } from '../support/screenshots';

test('circle detail', async ({ app, capture, checklist, edition, page, t }) => {
  const circle = edition.findCircle(({ name }) => name === 'こもれび通信');
  const itemRows = page.getByTestId('item-row');
  const chooseQuantity = async (rowIndex: number, name: string) => {
    await itemRows.nth(rowIndex).getByRole('button').tap();
    await page.getByRole('radio', { name }).tap();
    await app.waitForSheetToClose();
  };
  await app.startWithArchives();
  await app.openTab('Circles');
  await checklist.getCircleButton(edition.findCircle()).tap();
  for (let step = 0; step < edition.circles.indexOf(circle); step += 1) {
    await app.getButton(t('detail.next')).tap();
  }
  await app.getButton(t('catalog.chooseColor')).tap();
  await checklist.pickColor(1);
  await checklist
    .getMemoField()
    .fill('Two copies, one for my sister.\nSells out early 🔥');
  await chooseQuantity(0, '×2');
  await chooseQuantity(2, t('detail.items.skip'));
  await itemRows.getByRole('checkbox').first().tap();
  await capture('checked');

  await app.setDeviceState({ textScale: 1.5 });
  await capture('large-text');
  await app.setDeviceState({ textScale: 1 });

  await app.getButton(t('detail.items.add')).tap();
  await page
    .getByRole('textbox', { name: t('detail.items.titleField') })
    .fill('アクリルスタンド');
  await app.getButton(t('common.save')).tap();
  await capture('own-item-form');
  await page
    .getByRole('textbox', { name: t('detail.items.priceField') })
    .fill('0');
  await app.getButton(t('common.save')).tap();
  await itemRows.nth(3).getByRole('button').tap();
  await capture('quantity');
  await page.getByRole('radio', { name: '×1' }).tap();

  await app.getButton(t('catalog.markVisited')).tap();
  await capture('visited', {
    prepare: () =>
      app.getButton(t('detail.openWebsite')).scrollIntoViewIfNeeded(),
  });
});

test('circle detail without cuts or items', async ({
  app,
  capture,
  checklist,
  edition,
  page,
  t,
}) => {
  await app.startWithArchives(['data']);
  await checklist.openCircle(edition.findCircleAt('A-10a'));
  await capture('long-name');

  await app.setDeviceState({ isStorageFailing: true });
  await checklist.getMemoField().fill('Ask about the reprint');
  const error = page.getByText(t('common.couldNotSave'));
  await capture('could-not-save', {
    prepare: () => error.scrollIntoViewIfNeeded(),
  });
});
