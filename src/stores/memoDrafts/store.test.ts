import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { failTransactions, getEntry } from '@dev/testing/checklistSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

let app;
const getState = () => app.stores.memoDrafts.getState();
const waitForWrites = () => app.stores.checklist.getState().waitUntilIdle();

function typeMemo(circleId, text) {
  const { scope } = app.stores.checklist.getState();
  getState().editMemo(scope, { circleId, circle: null }, text);
}

beforeEach(async () => {
  const edition = createFixtureEdition({ circles: [{ id: 1 }, { id: 2 }] });
  app = await startTestApp({ edition, kinds: ['data'] });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('saves after 1 second without an edit', async () => {
  typeMemo(1, 'Two copies');
  jest.advanceTimersByTime(1000);
  await waitForWrites();
  expect(getEntry(app, 1).memo).toBe('Two copies');
});

it('restarts the idle time at each edit', async () => {
  typeMemo(1, 'Two');
  jest.advanceTimersByTime(900);
  typeMemo(1, 'Two copies');
  jest.advanceTimersByTime(900);
  await waitForWrites();
  expect(getEntry(app, 1)).toBeUndefined();
});

it('saves each draft to its own circle', async () => {
  typeMemo(1, 'First');
  typeMemo(2, 'Second');
  await getState().flushMemos();
  expect([getEntry(app, 1).memo, getEntry(app, 2).memo]).toEqual([
    'First',
    'Second',
  ]);
});

it('keeps text that is typed during a save as a draft', async () => {
  typeMemo(1, 'Two');
  const saving = getState().flushMemos();
  typeMemo(1, 'Two copies');
  await saving;
  expect([...getState().drafts.values()]).toMatchObject([
    { text: 'Two copies' },
  ]);
});

it('keeps a draft whose save fails', async () => {
  silenceWarnings();
  failTransactions(app);
  typeMemo(1, 'Two copies');
  await getState().flushMemos();
  expect([...getState().drafts.values()]).toMatchObject([
    { text: 'Two copies', hasFailed: true },
  ]);
});

it('saves a draft to the account that typed it when that account signs out', async () => {
  jest.useRealTimers();
  typeMemo(1, 'Two copies');
  await app.signOut();
  await app.signIn();
  expect(getEntry(app, 1).memo).toBe('Two copies');
});
