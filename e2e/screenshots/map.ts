import { formatCircle, formatDistrict, formatHall } from '@/i18n/catalogText';

import { expect, test } from '../support/screenshots';

test('map', async ({
  app,
  capture,
  checklist,
  edition,
  map,
  page,
  t,
  touch,
}) => {
  const featured = edition.findCircleAt('A-12b');
  const westCircle = edition.findCircle(({ district }) => district === '西');
  const wallCircles = edition.circles.filter(
    ({ day, blockCode, layout }) =>
      day === 1 && blockCode === 'G' && layout === 1,
  );
  await app.startWithArchives(['data', 'cuts']);
  await app.openTab('Map');
  await map.getSettledBox();
  await capture('nothing-checked');

  const circles = [
    featured,
    edition.findCircleAt('A-12a'),
    edition.findCircleAt('A-9b'),
    edition.findCircleAt('B-10a'),
    edition.findCircleAt('B-14b'),
    edition.findCircleAt('B-25a'),
    edition.findCircleAt('D-4a'),
    edition.findCircleAt('E-30b'),
    ...wallCircles.slice(0, 2),
    westCircle,
  ];
  for (const [index, circle] of circles.entries()) {
    await checklist.addCircle(circle, ((index * 4) % 9) + 1);
  }
  await app.openTab('Map');
  await map.tapCut(edition.findCircleAt('A-9b'));
  await expect(map.getTick(edition.findCircleAt('A-9b'))).toBeVisible();
  await app.getButton(t('map.next')).tap();
  await app.getButton(t('map.next')).tap();
  await expect(app.getButton(t('common.undo'))).toBeHidden();
  await capture('checked');
  await capture('undo', {
    prepare: () => map.tapCut(edition.findCircleAt('A-12a')),
  });
  await expect(app.getButton(t('common.undo'))).toBeHidden();

  await app.setDeviceState({ textScale: 1.5 });
  await capture('large-text');
  await app.setDeviceState({ textScale: 1 });

  await touch.pinch(await map.getSpacePoint(featured), 2.2);
  await capture('zoomed-in');
  await map.tapSpace(featured);
  await capture('shared-table');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: formatCircle(t, featured) })
    .tap();
  const miniMap = app.getButton(t('map.openMap'));
  await capture('mini-map', {
    prepare: () => miniMap.evaluate(element => element.scrollIntoView()),
  });
  await miniMap.tap();
  await capture('whole-hall', {
    prepare: () => app.getButton(t('map.fit')).tap(),
  });

  await app.selectOption(t('catalog.hall'), formatHall(t, '1-3'));
  await capture('other-hall');

  await app.selectOption(t('catalog.district'), formatDistrict(t, '西'));
  await map.tapCut(westCircle);
  await expect(map.getTick(westCircle)).toBeVisible();
  await expect(app.getButton(t('common.undo'))).toBeHidden();
  await capture('all-visited');
});

test('crowded aisle without cuts', async ({
  app,
  capture,
  checklist,
  edition,
  map,
  t,
}) => {
  await app.startWithArchives(['data']);
  const circles = edition.circles.slice(0, 24);
  for (const [index, circle] of circles.entries()) {
    if (index < 9 || index > 20) {
      await checklist.addCircle(circle, (index % 9) + 1);
    }
  }
  await checklist.openCircle(
    edition.findCircle(circle => circle === circles[11]),
  );
  await app.getButton(t('map.openMap')).tap();
  await map.getSettledBox();
  await capture('crowded');
});
