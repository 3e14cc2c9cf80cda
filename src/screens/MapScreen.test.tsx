import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  addCircle,
  findReference,
  getEntry,
} from '@dev/testing/checklistSteps';
import {
  FRAME_CENTER,
  layOutMap,
  runGesture,
  tapMap,
  waitForFrames,
} from '@dev/testing/mapSteps';
import { renderApp } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';

const edition = createFixtureEdition({
  circles: [
    { id: 1, name: 'Aster', spaceNo: 5 },
    { id: 2, name: 'Birch', spaceNo: 5, side: 'b' },
    { id: 3, name: 'Cedar', spaceNo: 6 },
    { id: 4, name: 'Dahlia', block: 'B', spaceNo: 5 },
    { id: 5, name: 'Elm', block: 'あ', spaceNo: 3 },
    { id: 6, name: 'Fern', day: 2, spaceNo: 5 },
    { id: 7, name: 'Ginkgo', block: 'ア', spaceNo: 1 },
  ],
});

// Offsets in dp from side a of A-05, where the map opens when Aster is checked.
const ASTER_CUT = { x: FRAME_CENTER.x + 60, y: FRAME_CENTER.y };
const CEDAR_SPACE = { x: FRAME_CENTER.x, y: FRAME_CENTER.y - 44 };
const DAHLIA_SPACE = { x: FRAME_CENTER.x + 167, y: FRAME_CENTER.y };

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function openMap(circleIds = [], { visitedIds = [], ...options } = {}) {
  const app = await startTestApp({ edition, kinds: ['data'], ...options });
  for (const circleId of circleIds) {
    await addCircle(app, circleId);
  }
  for (const circleId of visitedIds) {
    await app.stores.checklist
      .getState()
      .setVisited(await findReference(app, circleId), true);
  }
  await renderApp(app);
  await fireEvent.press(await screen.findByRole('tab', { name: /Map/ }));
  await layOutMap();
  return app;
}

async function selectOption(selector, option) {
  await press(new RegExp(`^${selector}: `));
  await fireEvent.press(
    await screen.findByRole('radio', { name: new RegExp(`^${option}`) }),
  );
}

const findMap = name => screen.findByRole('img', { name: `Map of ${name}` });
const findDetail = spaceCode =>
  screen.findByRole('button', { name: `Show ${spaceCode} on the map` });

describe('opening', () => {
  it('shows the first hall when nothing is checked', async () => {
    await openMap();

    expect(await findMap('East 7, Day 1')).toBeOnTheScreen();
    expect(screen.getByText('Nothing checked here')).toBeOnTheScreen();
  });

  it('shows the hall of the first unvisited circle', async () => {
    await openMap([1, 5], { visitedIds: [1] });

    expect(await findMap('West 1-2, Day 1')).toBeOnTheScreen();
  });

  it('draws no marker for a visited circle that is not in the checklist', async () => {
    await openMap([1], { visitedIds: [3] });

    expect(screen.getAllByTestId(/^map-cut-/)).toHaveLength(1);
  });

  it('offers Retry when the hall cannot be read', async () => {
    const app = await openMap();
    const { database } = app.stores.catalog.getState().catalog;
    jest
      .spyOn(database, 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));

    await selectOption('District', 'West');
    await press('Retry');

    expect(await findMap('West 1-2, Day 1')).toBeOnTheScreen();
  });
});

describe('selectors', () => {
  it('offers a hall only in a district that has several', async () => {
    await openMap();
    expect(
      screen.getByRole('button', { name: 'Hall: Hall 7' }),
    ).toBeOnTheScreen();

    await selectOption('District', 'West');

    expect(screen.queryByRole('button', { name: /^Hall: / })).toBeNull();
  });

  it("shows each day's own circles in the same hall", async () => {
    await openMap([1, 6]);

    await selectOption('Day', 'Day 2');

    expect(await screen.findByTestId('map-cut-6')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-cut-1')).toBeNull();
  });

  it('counts what is left to visit in each option', async () => {
    await openMap([1, 3, 5]);

    await press(/^District: /);

    expect(
      await screen.findByRole('radio', { name: /^East/ }),
    ).toHaveTextContent(/2 left to visit/);
  });
});

describe('taps', () => {
  it('marks a circle as visited, and names it in a toast', async () => {
    await openMap([1]);

    await tapMap(ASTER_CUT);

    expect(
      await screen.findByText('Visited: East A-05a Aster'),
    ).toBeOnTheScreen();
    expect(
      within(screen.getByTestId('map-cut-1')).getByTestId('visited-tick'),
    ).toBeOnTheScreen();
  });

  it('opens the only circle of a table', async () => {
    await openMap([1]);

    await tapMap(CEDAR_SPACE);

    expect(await findDetail('East A-06a')).toBeOnTheScreen();
  });

  it('offers both circles of a shared table', async () => {
    await openMap([1]);

    await tapMap(FRAME_CENTER);
    await press('East A-05b Birch');

    expect(await findDetail('East A-05b')).toBeOnTheScreen();
  });

  it('opens a circle of a block on the day that has the block', async () => {
    await openMap([1]);

    await tapMap(DAHLIA_SPACE);

    expect(await findDetail('East B-05a')).toBeOnTheScreen();
  });

  it('opens nothing where a block is absent on that day', async () => {
    await openMap([6]);

    await tapMap(DAHLIA_SPACE);
    await tapMap(ASTER_CUT);

    expect(
      await screen.findByText('Visited: East A-05a Fern'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Dahlia')).toBeNull();
  });
});

it('replaces cuts with color marks when zoomed far out', async () => {
  await openMap([1, 3], { visitedIds: [3] });

  await runGesture(
    'map-pinch',
    [1, 0.2].map(scale => ({ scale, focalX: 195, focalY: 362 })),
  );

  expect(await screen.findByTestId('map-mark-1')).toHaveTextContent('1');
  expect(
    within(screen.getByTestId('map-mark-3')).getByTestId('visited-mark'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('map-cut-1')).toBeNull();
});

describe('momentum', () => {
  const getOffsetX = () =>
    getAnimatedStyle(screen.getByTestId('hall')).transform[0].translateX;

  async function flingMap(velocityX) {
    const pan = createGestureController('map-pan');
    await act(() => {
      pan.begin();
      pan.activate();
      pan.end({ velocityX, velocityY: 0 });
    });
  }

  it('keeps the map moving after a fling', async () => {
    await openMap([1]);
    const startX = getOffsetX();

    await flingMap(-800);

    await waitFor(() => expect(getOffsetX()).toBeLessThan(startX - 10));
  });

  it('ignores the touch that stops the map', async () => {
    const app = await openMap([1]);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await runGesture('map-pan', [{ translationX: 0 }, { translationX: -5 }]);

    await act(() => createGestureController('map-pan').begin());
    await tapMap(ASTER_CUT);
    await waitForFrames(3);

    jest.mocked(Date.now).mockRestore();
    expect(app.adapters.haptics.playedEffects).toEqual([]);
  });
});

describe('card', () => {
  it('steps over visited circles and other halls', async () => {
    await openMap([1, 3, 4, 5], { visitedIds: [3] });

    await press('Next unvisited circle');

    expect(
      screen.getByRole('button', {
        name: 'East B-05a Dahlia, Color 1, Next · 2 left in this hall',
      }),
    ).toBeOnTheScreen();
  });

  it('opens its circle', async () => {
    await openMap([3]);

    await press(/^East A-06a Cedar.*Next/);

    expect(await findDetail('East A-06a')).toBeOnTheScreen();
  });

  it('does not skip the circle that follows a visit', async () => {
    await openMap([1, 3, 4]);
    await tapMap({ ...ASTER_CUT, y: ASTER_CUT.y + 20 });
    await screen.findByText('Visited: East A-05a Aster');

    await press('Next unvisited circle');

    expect(
      screen.getByRole('button', { name: /^East A-06a Cedar.*Next/ }),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader mark its circle as visited', async () => {
    const app = await openMap([1]);

    await fireEvent(
      screen.getByRole('button', { name: /Aster.*Next/ }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'visit' },
      },
    );

    expect(
      await screen.findByText('All visited in this hall'),
    ).toBeOnTheScreen();
    expect(getEntry(app, 1).visited).toBe(true);
  });

  it('leads to the next hall with circles left', async () => {
    await openMap([1, 5]);
    await tapMap(ASTER_CUT);

    await press(/Go to West 1-2 · 1 left/);

    expect(await findMap('West 1-2, Day 1')).toBeOnTheScreen();
  });

  it('follows a circle that is checked while the map is open', async () => {
    const app = await openMap();

    await act(() => addCircle(app, 3));

    expect(
      await screen.findByText('Next · 1 left in this hall'),
    ).toBeOnTheScreen();
  });
});

describe('mini-map', () => {
  async function openCedarOnMap() {
    await tapMap(CEDAR_SPACE);
    await fireEvent.press(await findDetail('East A-06a'));
  }

  it('opens the map on a circle that is not in the checklist', async () => {
    await openMap([1]);

    await openCedarOnMap();

    expect(
      await screen.findByRole('button', {
        name: /^East A-06a Cedar, Selected/,
      }),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByTestId('space-highlight-fill')).toBeOnTheScreen(),
    );
  });
});
