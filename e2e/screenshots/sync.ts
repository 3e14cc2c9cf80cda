import assert from 'node:assert/strict';

import { CORS_HEADERS } from '../support/downloads';
import { expect, test } from '../support/screenshots';
import { CHECKLIST_URL } from '../support/sync';

test('section', async ({
  api,
  app,
  capture,
  checklist,
  edition,
  page,
  sync,
  t,
}) => {
  const [first, second, third] = edition.circles.map(({ id }) => ({
    circleId: id,
    colorIndex: 1,
  }));
  assert(first && second && third);
  const captureSection = (name: string) =>
    capture(name, {
      prepare: () =>
        sync
          .getButton('import')
          .evaluate(button => button.scrollIntoView({ block: 'center' })),
    });
  await app.startWithArchives(['data']);
  await api.replaceChecklist([first, second]);
  await expect(page.getByText(t('sync.importHint'))).toBeVisible();
  await captureSection('import-hint');

  await sync.runSync('import');
  await checklist.addCircle(
    edition.findCircle(circle => circle.blockCode === 'B'),
    4,
  );
  await page.route(CHECKLIST_URL, route => route.abort());
  await sync.runSync('export');
  await captureSection('offline');

  await page.unroute(CHECKLIST_URL);
  await api.replaceChecklist([first, third]);
  await sync.runSync('export');
  await captureSection('summary');

  await page.route(CHECKLIST_URL, route =>
    route.fulfill({
      json: [],
      headers: {
        ETag: '"0"',
        ...CORS_HEADERS,
        'Access-Control-Expose-Headers': 'ETag',
      },
    }),
  );
  await sync.runSync('import');
  await captureSection('rolled-back');

  await page.route(CHECKLIST_URL, () => undefined);
  await sync.startSync('export');
  await captureSection('exporting');
});

test('conflicts', async ({
  api,
  app,
  capture,
  checklist,
  edition,
  sync,
  t,
}) => {
  const [first, second, third] = edition.circles;
  assert(first && second && third);
  await app.startWithArchives(['data']);
  await sync.importEntries([
    { circleId: first.id, colorIndex: 1, memo: '新刊を2冊' },
    { circleId: second.id, colorIndex: 2 },
  ]);
  await checklist.addCircle(first, 5);
  await api.replaceChecklist([
    {
      circleId: first.id,
      colorIndex: 4,
      memo: '新刊を2冊。Sells out early, go first 🔥',
    },
    { circleId: second.id, colorIndex: 2 },
  ]);
  await sync.startSync('export');
  await expect(sync.getSheet()).toBeVisible();
  await capture('one-conflict');
  await app.getButton(t('common.cancel')).tap();

  await checklist.addCircle(second, 9);
  await checklist.addCircle(third, 3);
  await api.replaceChecklist([
    { circleId: first.id, colorIndex: 1, memo: '新刊を2冊' },
    {
      circleId: third.id,
      colorIndex: 6,
      memo: '既刊の在庫を聞く。'.repeat(8),
    },
  ]);
  await sync.startSync('import');
  await expect(sync.getSheet()).toBeVisible();
  await capture('conflicts');

  await app.setDeviceState({ textScale: 1.5 });
  await capture('conflicts-large-text');
});
