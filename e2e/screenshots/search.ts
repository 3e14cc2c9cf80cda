import { expect, test } from '../support/screenshots';
import { suspendDatabases } from '../support/suspendDatabases';

test('search', async ({ app, checklist, page, t, touch, edition, capture }) => {
  async function captureQuery(
    name: string,
    query: string,
    shown = page.getByTestId('circle-row').first(),
  ) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('searchbox').press('Enter');
    await expect(shown).toBeVisible();
    await capture(name);
  }

  await app.startWithArchives(['data', 'cuts']);
  await app.openTab('Search');
  await capture('start');

  await app.openTab('Settings');
  await app.downloadArchive('items');
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('ねこ');
  const circle = edition.findCircle(({ name }) => name === 'ねこまた亭');
  await touch.longPress(checklist.getCircleButton(circle));
  await checklist.pickColor(1);
  await capture('results');

  await captureQuery('space-code', '東A-12');
  await captureQuery('block-variant', '西ア3a');
  await captureQuery('capped', 'ん');
  await captureQuery('no-match', 'ぬぬぬ', page.getByText(t('search.noMatch')));

  await app.getButton(t('search.searchEverything')).tap();
  await captureQuery('several-fields', '新刊 ねこ B5');

  await app.getButton(t('search.clear')).tap();
  await capture('recent');

  await app.setDeviceState({ textScale: 1.5 });
  await captureQuery('large-text', 'ねこ');

  await app.setDeviceState({ textScale: 1 });
  await app.getButton(t('search.clear')).tap();
  await suspendDatabases(page);
  await captureQuery('loading', 'ねこ', page.getByRole('progressbar'));
});
