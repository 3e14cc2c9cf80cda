import { test } from '../support/screenshots';

test('circle list', async ({
  app,
  checklist,
  page,
  t,
  touch,
  edition,
  capture,
}) => {
  const getCircle = (index: number) =>
    edition.findCircle(circle => circle === edition.circles[index]);
  await app.startWithArchives(['data']);
  await app.openTab('Circles');
  for (const [index, colorIndex] of [
    [1, 1],
    [6, 5],
    [9, 3],
  ] as const) {
    await checklist.setColor(
      checklist.getCircleButton(getCircle(index)),
      colorIndex,
    );
  }
  await app.openTab('Checklist');
  await touch.tap(checklist.getTick(getCircle(6)));
  await app.getButton(t('common.undo')).waitFor();
  await app.getButton(t('common.undo')).waitFor({ state: 'hidden' });
  await app.openTab('Circles');
  await capture('placeholders');

  await app.openTab('Settings');
  await app.downloadArchive('cuts');
  await app.openTab('Circles');
  await capture('grid');

  await touch.longPress(checklist.getCircleButton(getCircle(1)));
  await capture('color-picker');
  await checklist.pickColor(1);

  await app.getButton(`${t('catalog.district')}: `).tap();
  await capture('districts');
  await page.getByRole('dialog').getByRole('radio').last().tap();
  await app.waitForSheetToClose();
  await touch.tap(
    page
      .getByRole('radiogroup', { name: t('circles.blocks') })
      .getByRole('radio')
      .last(),
  );
  await capture('end-of-day', {
    prepare: () => touch.swipe(page.getByTestId('pager'), 'left'),
  });

  await app.setDeviceState({ textScale: 1.5 });
  await capture('large-text');

  await app.setDeviceState({ textScale: 1 });
  await app.setDeviceState({ queryFault: { type: 'stall' } });
  await page.getByRole('radio').first().tap();
  await capture('loading');
});
