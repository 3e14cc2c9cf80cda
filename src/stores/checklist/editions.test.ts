import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { addCircle, getEntry } from '@dev/testing/checklistSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';
import { DEFAULT_FILTER } from '@/domain/checklist';

const circles = [{ id: 1, items: [{ price: 500 }] }];

let app;

beforeEach(silenceWarnings);

beforeEach(async () => {
  app = await startTestApp({ edition: createFixtureEdition({ circles }) });
  app.server.publishEdition(
    createFixtureEdition({ editionNumber: 100, circles }),
  );
  await app.stores.editions.getState().refreshEditions();
});

it('hides a toast, whose Retry would write to the next edition', async () => {
  app.stores.toast.getState().showToast({ message: 'Could not save' });
  await app.selectEdition('E100');
  expect(app.stores.toast.getState().toast).toBeNull();
});

it('keeps a separate filter for each edition', async () => {
  const getColorFilter = () =>
    app.stores.checklistView.getState().filter.colorIndexes;
  await app.stores.preferences.getState().updateEditionPreferences('E101', {
    filter: { ...DEFAULT_FILTER, colorIndexes: [3] },
  });
  await app.selectEdition('E100');
  const otherFilter = getColorFilter();
  await app.selectEdition('E101');
  expect([otherFilter, getColorFilter()]).toEqual([[], [3]]);
});

it('loads the checklist without prices when the item data is damaged', async () => {
  await addCircle(app, 1);
  const { itemCatalog } = app.stores.catalog.getState();
  await itemCatalog.database.execute('DROP TABLE items');
  await app.restart();
  expect(app.stores.checklist.getState().status).toBe('ready');
  expect(getEntry(app, 1)).toMatchObject({ colorIndex: 1, items: [] });
});
