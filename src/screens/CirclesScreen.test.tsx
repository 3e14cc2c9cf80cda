import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { addCircle, getEntry, saveMemo } from '@dev/testing/checklistSteps';
import { pressControl, runAccessibilityAction } from '@dev/testing/controls';
import { failNextCatalogQuery } from '@dev/testing/failNextCatalogQuery';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { CirclesScreen } from './CirclesScreen';

const CIRCLES = [
  { id: 1, name: 'Alpha', spaceNo: 1 },
  { id: 2, name: 'Beta', spaceNo: 2, hasCut: false },
  { id: 3, name: 'Gamma', block: 'C' },
  { id: 4, name: 'Delta', block: 'ア' },
  { id: 5, name: 'Epsilon', block: 'あ' },
  { id: 6, name: 'Zeta', block: 'B', day: 2 },
  { id: 7, name: 'Eta', block: 'C', day: 2 },
];

const HIDDEN = { includeHiddenElements: true };

const startApp = (options = {}) =>
  startTestApp({
    edition: createFixtureEdition({ circles: CIRCLES }),
    ...options,
  });
const findCut = name => screen.findByRole('button', { name: new RegExp(name) });
const findTitle = code =>
  screen.findByRole('heading', { name: `Block ${code}` });
const runAction = async (name, actionName) =>
  runAccessibilityAction(await findCut(name), actionName);

async function renderCircles(app) {
  await renderScreen(app, <CirclesScreen />);
  await screen.findAllByTestId('cut-cell');
}

function dragPager(translationX, velocityX = 0) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('pager-pan'), [
      { translationX, velocityX },
    ]),
  );
}

describe('paging', () => {
  it('starts at the first block, with its neighbor loaded but hidden', async () => {
    await renderCircles(await startApp());

    expect(await screen.findByText('Hall 7 · 2 circles')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/Gamma/, HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Gamma/ })).toBeNull();
  });

  it('skips an absent block, and continues into the next hall and district', async () => {
    await renderCircles(await startApp());

    for (const code of ['C', 'ア', 'あ']) {
      await dragPager(-400);
      expect(await findTitle(code)).toBeOnTheScreen();
    }
    expect(await findCut('West あ-05a Epsilon')).toBeOnTheScreen();
  });

  it('goes back to the last block of the previous district', async () => {
    await renderCircles(await startApp());
    await pressControl('button', 'District: East');
    await pressControl('radio', /West/);

    await dragPager(400);

    expect(await findTitle('ア')).toBeOnTheScreen();
  });

  it.each([
    ['pages for a short fling', -40, -2000, 'C'],
    ['stays for a short, slow drag', -40, 0, 'A'],
    ['stays for a drag that is flung back', -400, 3000, 'A'],
  ])('%s', async (_, translationX, velocityX, expectedCode) => {
    await renderCircles(await startApp());

    await dragPager(translationX, velocityX);

    expect(await findTitle(expectedCode)).toBeOnTheScreen();
  });

  it('stops with a hint at the start of the day', async () => {
    await renderCircles(await startApp());

    await dragPager(400);

    expect(
      await screen.findByText('This is the first block of Day 1'),
    ).toBeOnTheScreen();
    expect(await findTitle('A')).toBeOnTheScreen();
  });

  it('stops at the end of the day, and offers the next day', async () => {
    await renderCircles(await startApp());
    await pressControl('button', 'District: East');
    await pressControl('radio', /West/);

    await dragPager(-400);
    await screen.findByText('This is the last block of Day 1');
    await pressControl('button', 'Day 2');

    expect(await findCut('Zeta')).toBeOnTheScreen();
  });

  it('pages through a screen reader action', async () => {
    await renderCircles(await startApp());

    await runAction('Alpha', 'nextBlock');

    expect(await findTitle('C')).toBeOnTheScreen();
  });
});

describe('selectors', () => {
  it('keeps the block when the day changes', async () => {
    await renderCircles(await startApp());
    await pressControl('radio', 'Block C');

    await pressControl('button', 'Day: Day 1');
    await pressControl('radio', 'Day 2');

    expect(await findCut('C-07a Eta')).toBeOnTheScreen();
  });

  it('marks the blocks that hold checked circles', async () => {
    const app = await startApp();
    await addCircle(app, 3, 1);

    await renderCircles(app);

    const labels = screen
      .getAllByRole('radio')
      .map(radio => radio.props.accessibilityLabel);
    expect(labels).toEqual(['Block A', 'Block C, 1 checked', 'Block ア']);
  });

  it('restores the block after a restart', async () => {
    const app = await startApp();
    await renderCircles(app);
    await pressControl('radio', 'Block ア');
    await findCut('Delta');
    await screen.unmount();

    await app.restart();
    await renderCircles(app);

    expect(await findTitle('ア')).toBeOnTheScreen();
  });
});

describe('cuts', () => {
  it('shows the band of the color that a long press picks', async () => {
    await renderCircles(await startApp());

    await fireEvent(await findCut('Alpha'), 'longPress');
    await pressControl('radio', '3: Color 3');

    const cut = await findCut('Alpha, Color 3');
    expect(within(cut).getByTestId('color-band', HIDDEN)).toHaveTextContent(
      '3',
    );
    expect(
      screen.getByText('Hall 7 · 2 circles · 1 checked'),
    ).toBeOnTheScreen();
  });

  it("shows the user's label and the current color in the picker", async () => {
    const app = await startApp();
    await app.stores.preferences
      .getState()
      .updatePreferences({ colorLabels: { 2: 'Must buy' } });
    await addCircle(app, 1, 2);
    await renderCircles(app);

    await runAction('Alpha', 'longpress');

    expect(
      await screen.findByRole('radio', { name: '2: Must buy' }),
    ).toBeChecked();
  });

  it('asks before removing a circle with a memo', async () => {
    const app = await startApp();
    await addCircle(app, 1, 2);
    await saveMemo(app, 1, 'Two copies');
    await renderCircles(app);
    await fireEvent(await findCut('Alpha'), 'longPress');

    await pressControl('button', 'Remove');

    expect(await screen.findByText('Remove this circle?')).toBeOnTheScreen();
    expect(getEntry(app, 1).colorIndex).toBe(2);
  });

  it('names a visited circle as visited', async () => {
    const app = await startApp();
    await addCircle(app, 1, 2);
    await app.stores.checklist.getState().setVisited(getEntry(app, 1), true);

    await renderCircles(app);

    expect(await findCut('Alpha, Color 2, Visited')).toBeOnTheScreen();
  });

  it('shows a placeholder only for the circle without a cut', async () => {
    await renderCircles(await startApp());

    expect(screen.getByText('Beta', HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByText('Alpha', HIDDEN)).toBeNull();
  });

  it('shows placeholders and a hint while cuts are not downloaded', async () => {
    await renderCircles(await startApp({ kinds: ['data'] }));

    expect(screen.getByText('Alpha', HIDDEN)).toBeOnTheScreen();
    expect(screen.getByText(/Download color cuts/)).toBeOnTheScreen();
  });
});

it('offers Retry when a block cannot be read', async () => {
  const app = await startApp();
  failNextCatalogQuery(app);
  await renderScreen(app, <CirclesScreen />);

  await pressControl('button', 'Retry');

  await waitFor(() =>
    expect(screen.getAllByTestId('cut-cell')).toHaveLength(2),
  );
});

it('warns of an untested data format', async () => {
  const edition = createFixtureEdition({ circles: CIRCLES, formatVersion: 2 });

  await renderCircles(await startApp({ edition }));

  expect(screen.getByText(/data format is untested/)).toBeOnTheScreen();
});
