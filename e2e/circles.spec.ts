import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { selectWithRetry } from './support/selectWithRetry';

const getTitle = (page: Page, code: string) =>
  page.getByRole('heading', { name: `Block ${code}`, exact: true });

const getBlockButtons = (page: Page) =>
  page.getByRole('radiogroup', { name: 'Blocks' }).getByRole('radio');

test.beforeEach(async ({ app }) => {
  await app.startWithArchives(['data']);
  await app.openTab('Circles');
});

test('acceptance 3: a swipe shows the next block, and then the next district', async ({
  checklist,
  page,
  touch,
  edition,
}) => {
  const pager = page.getByTestId('pager');
  await expect(getTitle(page, 'A')).toBeVisible();

  await touch.swipe(pager, 'left');

  await expect(getTitle(page, 'B')).toBeVisible();
  const firstInB = edition.findCircle(circle => circle.blockCode === 'B');
  await expect(checklist.getCircleButton(firstInB)).toBeInViewport({
    ratio: 1,
  });

  await selectWithRetry(getBlockButtons(page).last());
  await touch.swipe(pager, 'left');

  await expect(getTitle(page, 'あ')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'District: West' }),
  ).toBeVisible();
  const firstInWest = edition.findCircle(circle => circle.district === '西');
  await expect(checklist.getCircleButton(firstInWest)).toBeInViewport({
    ratio: 1,
  });
});

test('acceptance 4: a long press adds a circle in color 3', async ({
  app,
  checklist,
  page,
  touch,
  edition,
}) => {
  const circle = edition.findCircle();

  await touch.longPress(checklist.getCircleButton(circle));
  await checklist.pickColor(3);

  const band = checklist.getCircleButton(circle).getByTestId('color-band');
  await expect(band).toHaveText('3');
  await expect(band).toHaveCSS('background-color', 'rgb(255, 247, 0)');
  await expect(getBlockButtons(page).first()).toHaveAccessibleName(
    'Block A, 1 checked',
  );

  await app.openTab('Checklist');
  await page.getByRole('checkbox', { name: /Color 3/ }).tap();

  await expect(page.getByTestId('circle-row')).toHaveCount(1);
  await expect(page.getByTestId('circle-row')).toContainText(circle.name);
});

test('the next block follows the finger, and a cancelled drag returns', async ({
  checklist,
  context,
  page,
  edition,
}) => {
  const session = await context.newCDPSession(page);
  const firstInB = edition.findCircle(circle => circle.blockCode === 'B');
  const nextCut = page
    .locator(`[aria-label$="${firstInB.name}"][aria-label*="B-"]`)
    .first();
  await expect(nextCut).toBeAttached();
  await expect(nextCut).not.toBeInViewport();

  for (const [index, x] of [300, 280, 240, 200, 160].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: 400 }],
    });
  }
  await expect(nextCut).toBeInViewport();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchCancel',
    touchPoints: [],
  });

  await expect(checklist.getCircleButton(edition.findCircle())).toBeInViewport({
    ratio: 1,
  });
  await expect(getTitle(page, 'A')).toBeVisible();
});

test('a swipe skips a block that is absent on the day', async ({
  app,
  page,
  touch,
}) => {
  await app.selectOption('Day', 'Day 2');
  await app.selectOption('District', 'South');
  await expect(getTitle(page, 'a')).toBeVisible();

  await touch.swipe(page.getByTestId('pager'), 'left');

  await expect(getTitle(page, 'c')).toBeVisible();
});

test('a swipe stops with a hint at the start of the day', async ({
  checklist,
  page,
  touch,
  edition,
}) => {
  await touch.swipe(page.getByTestId('pager'), 'right');

  await expect(
    page.getByText('This is the first block of Day 1'),
  ).toBeVisible();
  await expect(checklist.getCircleButton(edition.findCircle())).toBeInViewport({
    ratio: 1,
  });
});

test('a vertical drag scrolls the block without paging or opening a circle', async ({
  checklist,
  page,
  touch,
  edition,
}) => {
  const firstCut = checklist.getCircleButton(edition.findCircle());
  await expect(firstCut).toBeInViewport();

  await touch.drag({ x: 150, y: 650 }, { x: -30, y: -350 });

  await expect(firstCut).not.toBeInViewport();
  await expect(getTitle(page, 'A')).toBeVisible();
});

test('a tap opens the circle', async ({ touch, checklist, page, edition }) => {
  const circle = edition.findCircle();

  await touch.tap(checklist.getCircleButton(circle));

  await expect(page.getByText(circle.author)).toBeVisible();
});

test('the day and the block are restored after a restart', async ({
  app,
  page,
}) => {
  await app.selectOption('Day', 'Day 2');
  await selectWithRetry(getBlockButtons(page).last());
  const title = await getBlockButtons(page).last().getAttribute('aria-label');

  await app.start();

  await expect(page.getByRole('heading', { name: title ?? '' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Day: Day 2' })).toBeVisible();
  await expect(getBlockButtons(page).last()).toBeInViewport();
});

test('a tap on the backdrop closes the color picker', async ({
  app,
  checklist,
  page,
  touch,
  edition,
}) => {
  await touch.longPress(checklist.getCircleButton(edition.findCircle()));
  await expect(page.getByRole('dialog')).toBeVisible();

  await app.getButton('Close').tap({ position: { x: 100, y: 100 } });

  await expect(page.getByRole('dialog')).toBeHidden();
});
