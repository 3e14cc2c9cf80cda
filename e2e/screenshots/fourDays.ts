import { expect, test } from '../support/screenshots';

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
  for (const day of [1, 2, 3, 4]) {
    await page.getByRole('searchbox').fill(`Day ${day} East A-0${day}a`);
    const row = checklist.getRows().filter({ hasText: `A-0${day}a` });
    await checklist.setColor(row.getByRole('button').first(), day);
  }

  await page.getByRole('searchbox').fill('ねこ');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await capture('search');

  await app.openTab('Checklist');
  await capture('checklist');

  await app.setDeviceState({ textScale: 1.5 });
  await capture('checklist-large-text');
  await app.openTab('Search');
  await capture('search-large-text');
});
