import { test } from '../support/screenshots';

test('an edition of four days', async ({
  app,
  capture,
  checklist,
  page,
  t,
}) => {
  await app.startSignedIn();
  await app.selectOption(t('settings.edition'), '100');
  await app.downloadArchive('data');
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('ん');
  for (const day of [1, 2, 3, 4]) {
    const dayLabel = t('catalog.dayNumber', { day });
    await page.getByRole('radio', { name: dayLabel }).tap();
    const row = checklist.getRows().filter({ hasText: dayLabel }).first();
    await checklist.setColor(row.getByRole('button'), day);
  }
  await capture('search');

  await app.openTab('Checklist');
  await capture('checklist');

  await app.setDeviceState({ textScale: 1.5 });
  await capture('checklist-large-text');
  await app.openTab('Search');
  await capture('search-large-text');
});
