import { getCenter, type Point } from '@/domain/map/geometry';
import { formatCircle } from '@/i18n/catalogText';

import { expect, test } from './support/fixtures';

/** The center of the part of the map that no control covers, on the large phone. */
const FRAME_CENTER = { x: 195, y: 383 };

function expectNear(point: Point, expected: Point): void {
  expect(Math.hypot(point.x - expected.x, point.y - expected.y)).toBeLessThan(
    6,
  );
}

test.beforeEach(async ({ app }) => {
  await app.startWithArchives(['data']);
});

test('acceptance 8: ticks a tapped cut, and Undo restores it', async ({
  app,
  checklist,
  edition,
  map,
  page,
}) => {
  const circle = edition.findCircleAt('A-12b');
  await checklist.addCircle(circle, 1);
  await app.openTab('Map');
  await app.disableToastExpiry();

  await map.tapCut(circle);

  await expect(map.getTick(circle)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'Visited: East A-12b こもれび通信',
  );

  await app.getButton('Undo').tap();

  await expect(map.getTick(circle)).toBeHidden();
  await expect(page.getByText('Next · 1 left in this hall')).toBeVisible();
});

test('acceptance 9: opens the circle at an unchecked space', async ({
  app,
  edition,
  map,
  page,
  t,
}) => {
  const circle = edition.findCircleAt('A-12b');
  await app.openTab('Map');

  await map.tapSpace(circle);
  const sheet = page.getByRole('dialog');
  await expect(
    sheet.getByRole('button', { name: /^East A-12[ab] / }),
  ).toHaveCount(2);
  await sheet.getByRole('button', { name: formatCircle(t, circle) }).tap();

  await expect(page.getByText(circle.author)).toBeVisible();
});

test('opens a circle that takes a whole table without asking', async ({
  app,
  checklist,
  edition,
  map,
}) => {
  const circle = edition.findCircle(
    ({ side, name }) =>
      side === 'b' &&
      edition.circles.filter(other => other.name === name).length === 2,
  );
  await checklist.addCircle(circle, 1);
  await app.openTab('Map');

  await map.tapSpace(circle);

  await expect(checklist.getMemoField()).toBeVisible();
});

test.describe('with a checked circle', () => {
  test.beforeEach(async ({ app, checklist, edition, map }) => {
    await checklist.addCircle(edition.findCircleAt('A-12b'), 1);
    await app.openTab('Map');
    await map.getSettledBox();
  });

  test('pinches about the fingers', async ({ edition, map, touch }) => {
    const circle = edition.findCircleAt('A-14a');
    const point = await map.getSpacePoint(circle);

    await touch.pinch(point, 2.5);

    expect(await map.getScale()).toBeGreaterThan(1.6);
    expectNear(await map.getSpacePoint(circle), point);
  });

  test('zooms on a double tap, and opens nothing', async ({
    edition,
    map,
    page,
    touch,
  }) => {
    const circle = edition.findCircleAt('A-14a');
    const point = await map.getSpacePoint(circle);

    await touch.doubleTap(point);

    await expect.poll(() => map.getScale()).toBeCloseTo(2.2);
    expectNear(await map.getSpacePoint(circle), point);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('ticks nothing when a pan starts and ends on a cut', async ({
    edition,
    map,
    touch,
  }) => {
    const circle = edition.findCircleAt('A-12b');
    const start = await map.getSettledBox();

    await touch.drag(await map.getCutPoint(circle), { x: -60 });

    expect((await map.getSettledBox()).x).toBeLessThan(start.x - 40);
    await expect(map.getTick(circle)).toBeHidden();
  });

  test('shows color marks for the whole hall, where a tap zooms in', async ({
    app,
    edition,
    map,
    page,
  }) => {
    const circle = edition.findCircleAt('A-12b');

    await app.getButton('Show the whole hall').tap();

    const box = await map.getSettledBox();
    expect(box.width).toBeCloseTo(366);
    expectNear(getCenter(box), FRAME_CENTER);
    await expect(map.getMark(circle)).toBeVisible();

    await map.tapSpace(circle);

    await expect.poll(() => map.getScale()).toBeCloseTo(1.1);
    await expect(map.getTick(circle)).toBeHidden();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('centers each circle that the card steps to', async ({
  app,
  checklist,
  edition,
  map,
}) => {
  const first = edition.findCircle();
  const last = edition.findCircle(({ blockCode }) => blockCode === 'G');
  await app.openTab('Map');
  await checklist.addCircle(last, 2);
  await checklist.addCircle(first, 1);
  await app.openTab('Map');
  expectNear(await map.getSpacePoint(first), FRAME_CENTER);

  await app.getButton('Next unvisited circle').tap();

  expectNear(await map.getSpacePoint(last), FRAME_CENTER);
});

test('pans to the far corner after switching from a small hall to a large one', async ({
  app,
  edition,
  map,
  touch,
}) => {
  await app.openTab('Map');
  await app.selectOption('District', 'South');
  const smallBox = await map.getSettledBox();
  await app.selectOption('District', 'East');
  await app.selectOption('Hall', 'Hall 1-3');

  for (let dragIndex = 0; dragIndex < 6; dragIndex += 1) {
    await touch.drag({ x: 370, y: 600 }, { x: -350, y: -350 });
  }

  const { x, y, width, height } = await map.getSettledBox();
  expect(width).toBeCloseTo(1.1 * (edition.areas[1]?.mapWidth ?? NaN));
  expect(width).toBeGreaterThan(smallBox.width);
  expectNear({ x: x + width, y: y + height }, FRAME_CENTER);
});

test('centers an unchecked circle of another day from its mini-map, twice in a row', async ({
  app,
  checklist,
  edition,
  map,
  page,
  touch,
}) => {
  const circle = edition.findCircle(
    ({ day, district }) => day === 2 && district === '西',
  );
  const miniMap = app.getButton(/^Show .* on the map$/);
  await checklist.openCircle(circle);
  await miniMap.tap();
  await expect(
    page.getByRole('img', { name: 'Map of West 1-2, Day 2' }),
  ).toBeVisible();
  expectNear(await map.getSpacePoint(circle), FRAME_CENTER);

  await touch.drag(FRAME_CENTER, { x: -120 });
  await map.getSettledBox();
  await checklist.getCircleButton(circle).tap();
  await miniMap.tap();

  await expect(async () => {
    expectNear(await map.getSpacePoint(circle), FRAME_CENTER);
  }).toPass();
});
