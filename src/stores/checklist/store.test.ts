import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  addCircle,
  buyFirstItem,
  failTransactions,
  findReference,
  getEntry,
  saveMemo,
} from '@dev/testing/checklistSteps';
import { startTestApp } from '@dev/testing/startTestApp';

const CIRCLES = [
  { id: 1, name: 'First', spaceNo: 1, items: [{ title: 'Book', price: 500 }] },
  { id: 2, name: 'Second', spaceNo: 2 },
];

let app;
const getState = () => app.stores.checklist.getState();

async function publishCircles(circles) {
  app.server.publishEdition(createFixtureEdition({ circles }));
  await app.stores.editions.getState().refreshEditions();
}

beforeEach(async () => {
  app = await startTestApp({
    edition: createFixtureEdition({ circles: CIRCLES }),
  });
});

afterEach(() => jest.useRealTimers());

describe('color, visited and memo', () => {
  it('changes the color when a circle is added again', async () => {
    await addCircle(app, 1, 3);
    await addCircle(app, 1, 7);
    expect([...getState().entries.values()]).toMatchObject([{ colorIndex: 7 }]);
  });

  it('keeps the memo and the visited flag when the color changes', async () => {
    await saveMemo(app, 1, 'Two copies');
    await getState().setVisited(await findReference(app, 1), true);
    await addCircle(app, 1, 4);
    expect(getEntry(app, 1)).toMatchObject({
      memo: 'Two copies',
      visited: true,
    });
  });

  it('does not add a circle that only has a memo', async () => {
    await saveMemo(app, 1, 'Maybe');
    expect(app.stores.checklistView.getState().entryCount).toBe(0);
  });

  it('reads a memo back exactly as typed after a restart', async () => {
    const memo = ` 'a' "b" \\ 🔥\n\u0000after NUL `;
    await saveMemo(app, 1, memo);
    await app.restart();
    expect(getEntry(app, 1).memo).toBe(memo);
  });

  it('keeps entries in venue order, whatever the order of adding', async () => {
    await addCircle(app, 2);
    await addCircle(app, 1);
    expect([...getState().entries.keys()]).toEqual([1, 2]);
  });

  it('leaves the entry unchanged when the write fails', async () => {
    const reference = await addCircle(app, 1, 3);
    failTransactions(app);
    await expect(getState().setColor(reference, 5)).rejects.toThrow(
      'disk is full',
    );
    expect(getEntry(app, 1).colorIndex).toBe(3);
  });
});

describe('removal', () => {
  it('clears the color and the memo, and keeps the visited flag and purchases', async () => {
    const reference = await addCircle(app, 1);
    await saveMemo(app, 1, 'Two copies');
    await getState().setVisited(reference, true);
    await buyFirstItem(app, 1);
    await getState().removeEntry(reference);
    expect(getEntry(app, 1)).toMatchObject({
      colorIndex: null,
      memo: '',
      visited: true,
      purchases: [{ isPurchased: true }],
    });
  });

  it('restores the color and the memo on Undo', async () => {
    const reference = await addCircle(app, 1, 6);
    await saveMemo(app, 1, 'Two copies');
    await getState().removeEntry(reference);
    await getState().undoChange(reference);
    expect(getEntry(app, 1)).toMatchObject({
      colorIndex: 6,
      memo: 'Two copies',
    });
  });
});

describe('Undo of visited', () => {
  it('restores the recorded value instead of toggling', async () => {
    const reference = await addCircle(app, 1);
    await getState().setVisited(reference, true);
    await addCircle(app, 1, 2);
    await getState().setVisited(reference, true);
    await getState().undoChange(reference);
    expect(getEntry(app, 1).visited).toBe(true);
  });

  it('is cancelled by a later write to the same circle', async () => {
    const reference = await addCircle(app, 1);
    await getState().setVisited(reference, true);
    await addCircle(app, 1, 2);
    await getState().undoChange(reference);
    expect(getEntry(app, 1).visited).toBe(true);
  });

  it('survives a write to another circle', async () => {
    const reference = await addCircle(app, 1);
    await getState().setVisited(reference, true);
    await addCircle(app, 2);
    await getState().undoChange(reference);
    expect(getEntry(app, 1).visited).toBe(false);
  });

  it('expires after 4 seconds', async () => {
    const reference = await addCircle(app, 1);
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    await getState().setVisited(reference, true);
    jest.advanceTimersByTime(3999);
    expect(getState().undos.size).toBe(1);
    jest.advanceTimersByTime(1);
    expect(getState().undos.size).toBe(0);
  });
});

describe('catalog changes', () => {
  it('keeps a purchase when item data is deleted', async () => {
    await buyFirstItem(app, 1);
    await app.deleteArchive('items');
    expect(getEntry(app, 1).totals.purchasedTotal).toBe(500);
  });

  it('keeps the price of a purchase when item data is updated', async () => {
    await buyFirstItem(app, 1);
    await publishCircles([
      { ...CIRCLES[0], items: [{ title: 'Book', price: 900 }] },
    ]);
    await app.installArchive('items');
    expect(getEntry(app, 1).totals).toMatchObject({
      newTotal: 900,
      purchasedTotal: 500,
    });
  });

  it('keeps a delisted circle under its last known name and space', async () => {
    await addCircle(app, 2);
    await publishCircles([CIRCLES[0], { id: 2, name: 'Renamed', spaceNo: 9 }]);
    await app.installArchive('data');
    await publishCircles([CIRCLES[0]]);
    await app.installArchive('data');
    expect(getEntry(app, 2)).toMatchObject({
      isDelisted: true,
      circle: { name: 'Renamed', spaceNo: 9 },
    });
  });
});

describe('isolation', () => {
  it('hides entries from another edition that reuses the circle ID', async () => {
    await addCircle(app, 1);
    app.server.publishEdition(
      createFixtureEdition({ editionNumber: 100, circles: CIRCLES }),
    );
    await app.stores.editions.getState().refreshEditions();
    await app.selectEdition('E100');
    expect(getState().entries.size).toBe(0);
  });

  it('hides entries from another account', async () => {
    await addCircle(app, 1);
    await app.signOut();
    await app.signIn('second@example.com');
    await app.selectEdition('E101');
    expect(getState().entries.size).toBe(0);
  });
});
