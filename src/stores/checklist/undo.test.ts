import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  addCircle,
  failTransactions,
  getEntry,
  saveMemo,
} from '@dev/testing/checklistSteps';
import { startTestApp } from '@dev/testing/startTestApp';
import { runSync, setRemoteRows } from '@dev/testing/syncSteps';

let app;
let reference;
const getState = () => app.stores.checklist.getState();

beforeEach(async () => {
  const edition = createFixtureEdition({ circles: [{ id: 1 }] });
  app = await startTestApp({ edition, kinds: ['data'] });
  reference = await addCircle(app, 1, 6);
  await saveMemo(app, 1, 'Two copies');
});

afterEach(() => jest.useRealTimers());

it('restores a removed memo when a failed Undo is retried after 4 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await getState().removeEntry(reference);
  const endFailure = failTransactions(app);
  await expect(getState().undoChange(reference)).rejects.toThrow('full');
  endFailure();
  jest.advanceTimersByTime(4000);
  await getState().undoChange(reference);
  expect(getEntry(app, 1).memo).toBe('Two copies');
});

it('restores a removed memo after a reload, as at the end of a download', async () => {
  await getState().removeEntry(reference);
  await getState().loadChecklist();
  await getState().undoChange(reference);
  expect(getEntry(app, 1).memo).toBe('Two copies');
});

it('is cancelled by an import that changes the circle', async () => {
  setRemoteRows(app, [[1, 2, 'From the web']]);
  await getState().removeEntry(reference);
  await runSync(app, 'import');
  await getState().undoChange(reference);
  expect(getEntry(app, 1).memo).toBe('From the web');
});

it('restores the entry after a double tap on Remove', async () => {
  await Promise.all([
    getState().removeEntry(reference),
    getState().removeEntry(reference),
  ]);
  await getState().undoChange(reference);
  expect(getEntry(app, 1)).toMatchObject({ colorIndex: 6, memo: 'Two copies' });
});
