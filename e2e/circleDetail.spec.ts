import { expect, test } from './support/fixtures';

const MEMO = 'Two copies, "signed" 🔥\nSells out early';

test.beforeEach(async ({ app, checklist, edition }) => {
  await app.startWithArchives(['data']);
  await app.openTab('Circles');
  await checklist.getCircleButton(edition.findCircle()).tap();
});

test('acceptance 5: keeps the color, the visited flag and the memo of a circle', async ({
  app,
  checklist,
  edition,
}) => {
  await app.getButton('Choose a color').tap();
  await checklist.pickColor(1);
  await app.getButton('Mark as visited').tap();
  await checklist.getMemoField().fill(MEMO);

  await checklist.goBack();
  await checklist.getCircleButton(edition.findCircle()).tap();

  await expect(app.getButton('Change color: Color 1')).toBeVisible();
  await expect(app.getButton(/^Visited$/)).toBeVisible();
  await expect(checklist.getMemoField()).toHaveValue(MEMO);
});

test('keeps a memo that showed "Saved" when the app is killed', async ({
  app,
  checklist,
  edition,
  page,
}) => {
  await checklist.getMemoField().fill(MEMO);
  await expect(page.getByText('Saved · 38 / 500')).toBeVisible();

  await app.start();
  await checklist.getCircleButton(edition.findCircle()).tap();

  await expect(checklist.getMemoField()).toHaveValue(MEMO);
});

test('keeps an IME composition open across a save', async ({
  checklist,
  context,
  page,
}) => {
  const session = await context.newCDPSession(page);
  await checklist.getMemoField().tap();
  await session.send('Input.imeSetComposition', {
    text: 'しんかん',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await expect(page.getByText('Saved · 4 / 500')).toBeVisible();

  await session.send('Input.insertText', { text: '新刊' });

  await expect(checklist.getMemoField()).toHaveValue('新刊');
});

test('adds an own item with a price typed in full-width digits', async ({
  app,
  page,
}) => {
  await app.getButton('Add an item').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Acrylic stand');
  await page.getByRole('textbox', { name: 'Price' }).fill('１，０００円');

  await app.getButton('Save').tap();

  await expect(page.getByTestId('item-row')).toContainText(
    /Acrylic stand.*¥1,000/,
  );
});
