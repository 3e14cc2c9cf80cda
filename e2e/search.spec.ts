import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getScope = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

test.beforeEach(async ({ app }) => {
  await app.startWithArchives(['data']);
  await app.openTab('Search');
});

test('acceptance 10: an author search finds the circle, and a tap opens it', async ({
  app,
  checklist,
  page,
  edition,
}) => {
  const circle = edition.findCircle(({ name }) => name === 'こもれび通信');
  await getScope(page, 'Name').tap();
  await getScope(page, 'Publication').tap();

  await page.getByRole('searchbox').fill(circle.author);

  const row = checklist.getCircleButton(circle);
  await expect(row).toContainText(`Author: ${circle.author}`);

  await row.tap();

  await expect(page.getByRole('heading', { name: 'East A-12b' })).toBeVisible();
  await app.getButton('Back').tap();
  await expect(row).toBeVisible();
});

test('acceptance 11: the Items scope works once item data is downloaded', async ({
  app,
  checklist,
  page,
  edition,
}) => {
  const circle = edition.findCircle(({ items }) => items.length > 0);
  const title = circle.items[0]?.title ?? '';
  await expect(getScope(page, 'Items')).toBeDisabled();

  await app.openTab('Settings');
  await app.downloadArchive('items');
  await app.openTab('Search');
  for (const scope of ['Items', 'Name', 'Author', 'Publication']) {
    await getScope(page, scope).tap();
  }
  await page.getByRole('searchbox').fill(title);

  await expect(checklist.getCircleButton(circle)).toContainText(
    `Items: ${title}`,
  );
});

test('a pasted space code finds its circle', async ({ page }) => {
  await page.getByRole('searchbox').fill('(土)東７Ａ－１２ｂ');

  await expect(
    page.getByRole('heading', { name: 'At this space' }),
  ).toBeVisible();
  await expect(page.getByTestId('circle-row')).toHaveText([/こもれび通信/]);
});

test('text that an IME is composing is searched and left intact', async ({
  context,
  page,
}) => {
  const session = await context.newCDPSession(page);
  const composeText = (text: string) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await page.getByRole('searchbox').tap();

  await composeText('ねこ');
  await expect(page.getByTestId('search-match').first()).toHaveText('ねこ');
  await composeText('ねこまた');
  await session.send('Input.insertText', { text: 'ねこまた亭' });

  await expect(page.getByRole('searchbox')).toHaveValue('ねこまた亭');
  await expect(page.getByTestId('search-match').first()).toHaveText(
    'ねこまた亭',
  );
});

test('a long press on a result adds it to the checklist', async ({
  checklist,
  page,
  touch,
  edition,
}) => {
  const circle = edition.findCircle();
  await page.getByRole('searchbox').fill('Day 1 East A-01a');

  await touch.longPress(checklist.getCircleButton(circle));
  await checklist.pickColor(5);

  await expect(
    page.getByTestId('circle-row').getByTestId('color-band'),
  ).toHaveText('5');
});

test('the tick of a result marks it as visited', async ({
  checklist,
  edition,
}) => {
  const circle = edition.findCircle();
  await checklist.addCircle(circle, 1);

  await checklist.getTick(circle).tap();

  await expect(checklist.getTick(circle)).toBeChecked();
});

test('capped results scroll to the last of 500, and a new query starts at the top', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('ん');
  await expect(
    page.getByRole('heading', { name: 'Refine your search' }),
  ).toBeVisible();

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 40_000);
    await expect(page.getByText('to see the rest')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await page.getByRole('searchbox').fill('い');

  await expect(
    page.getByRole('heading', { name: 'First 500 circles' }),
  ).toBeInViewport();
});

test('a submitted search is offered again after a restart', async ({
  app,
  page,
}) => {
  await page.getByRole('searchbox').fill('星屑書房');
  await page.getByRole('searchbox').press('Enter');

  await app.start();
  await app.openTab('Search');
  await page.getByRole('button', { name: '星屑書房', exact: true }).tap();

  await expect(page.getByTestId('circle-row').first()).toContainText(
    'East A-01a',
  );
});
