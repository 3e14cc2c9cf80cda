import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCircle, getEntry } from '@dev/testing/checklistSteps';
import {
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '@dev/testing/controls';
import { failNextCatalogQuery } from '@dev/testing/failNextCatalogQuery';
import { tapMap } from '@dev/testing/mapSteps';
import {
  ASTER_CUT,
  CEDAR_SPACE,
  findDetail,
  openMap,
} from '@dev/testing/openMap';

async function selectOption(selector, option) {
  await pressButton(new RegExp(`^${selector}: `));
  await pressControl('radio', new RegExp(`^${option}`));
}

const findMap = name => screen.findByRole('img', { name: `Map of ${name}` });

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
    failNextCatalogQuery(app);

    await selectOption('District', 'West');
    await pressButton('Retry');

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

    await pressButton(/^District: /);

    expect(
      await screen.findByRole('radio', { name: /^East/ }),
    ).toHaveTextContent(/2 left to visit/);
  });
});

describe('card', () => {
  it('steps over visited circles and other halls', async () => {
    await openMap([1, 3, 4, 5], { visitedIds: [3] });

    await pressButton('Next unvisited circle');

    expect(
      screen.getByRole('button', {
        name: 'East B-05a Dahlia, Color 1, Next · 2 left in this hall',
      }),
    ).toBeOnTheScreen();
  });

  it('opens its circle', async () => {
    await openMap([3]);

    await pressButton(/^East A-06a Cedar.*Next/);

    expect(await findDetail('East A-06a')).toBeOnTheScreen();
  });

  it('does not skip the circle that follows a visit', async () => {
    await openMap([1, 3, 4]);
    await tapMap({ ...ASTER_CUT, y: ASTER_CUT.y + 20 });
    await screen.findByText('Visited: East A-05a Aster');

    await pressButton('Next unvisited circle');

    expect(
      screen.getByRole('button', { name: /^East A-06a Cedar.*Next/ }),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader mark its circle as visited', async () => {
    const app = await openMap([1]);

    await runAccessibilityAction(
      screen.getByRole('button', { name: /Aster.*Next/ }),
      'visit',
    );

    expect(
      await screen.findByText('All visited in this hall'),
    ).toBeOnTheScreen();
    expect(getEntry(app, 1).visited).toBe(true);
  });

  it('links to the next hall with circles left', async () => {
    await openMap([1, 5]);
    await tapMap(ASTER_CUT);

    await pressButton(/Go to West 1-2 · 1 left/);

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
