import { act, screen, waitFor, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { pressButton } from '@dev/testing/controls';
import {
  FRAME_CENTER,
  runGesture,
  tapMap,
  waitForFrames,
} from '@dev/testing/mapSteps';
import {
  ASTER_CUT,
  CEDAR_SPACE,
  DAHLIA_SPACE,
  findDetail,
  openMap,
} from '@dev/testing/openMap';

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
    await pressButton('East A-05b Birch');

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

    expect(app.adapters.haptics.playedEffects).toEqual([]);
  });
});
