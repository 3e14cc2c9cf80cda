import { expect, test } from '../support/screenshots';

test('search', async ({ app, checklist, page, t, edition, capture }) => {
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
  await checklist.setColor(checklist.getCircleButton(circle), 1);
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
  await app.setDeviceState({ queryFault: { type: 'stall' } });
  await captureQuery('loading', 'ねこ', page.getByRole('progressbar'));
});
