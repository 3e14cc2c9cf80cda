import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { addCircle, saveMemo } from '@dev/testing/checklistSteps';
import { pressControl } from '@dev/testing/controls';
import { failNextCatalogQuery } from '@dev/testing/failNextCatalogQuery';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { SearchScreen } from './SearchScreen';

const CIRCLES = [
  { id: 1, name: 'ねこまた亭', author: '朝比奈' },
  {
    id: 2,
    name: '黒猫郵便局',
    author: '黒ﾈｺミケ',
    items: [{ title: '切手の本' }],
  },
  {
    id: 3,
    name: '豆電球',
    day: 2,
    publication: '雨とねこ',
    supplement: '東A-01aの隣',
  },
];

const startApp = (options = {}) =>
  startTestApp({
    edition: createFixtureEdition({ circles: CIRCLES }),
    ...options,
  });
const renderSearch = app => renderScreen(app, <SearchScreen />);
const getInput = () => screen.getByLabelText('Search circles');
const typeQuery = query => fireEvent.changeText(getInput(), query);
const findRow = name => screen.findByRole('button', { name: new RegExp(name) });
const getMatches = () =>
  screen.getAllByTestId('search-match').map(match => match.props.children);

async function submitQuery(query) {
  await typeQuery(query);
  await fireEvent(getInput(), 'submitEditing');
  await pressControl('button', 'Clear search');
}

describe('results', () => {
  it('names the field that matched, and highlights its original spelling', async () => {
    await renderSearch(await startApp());

    await typeQuery('ネコ');

    expect(
      await findRow('黒猫郵便局, Day 1, Author: 黒ﾈｺミケ'),
    ).toBeOnTheScreen();
    expect(getMatches()).toEqual(['ねこ', 'ﾈｺ', 'ねこ']);
    expect(screen.getByText('3 circles')).toBeOnTheScreen();
  });

  it('follows the day filter', async () => {
    await renderSearch(await startApp());
    await typeQuery('ねこ');

    await pressControl('radio', 'Day 2');

    await screen.findByText('1 circle');
    expect(screen.getByTestId('circle-row')).toHaveTextContent(/豆電球/);
  });

  it('shows the circle at a space code above the text matches', async () => {
    await renderSearch(await startApp());
    await pressControl('checkbox', 'Supplement');

    await typeQuery('東A-01a');

    await screen.findByText('At this space');
    const [first, second] = screen.getAllByTestId('circle-row');
    expect(first).toHaveTextContent(/ねこまた亭/);
    expect(second).toHaveTextContent(/Supplement: 東A-01aの隣/);
  });

  it('says when it shows a variant of the typed block', async () => {
    await renderSearch(await startApp());

    await typeQuery('east a1');

    expect(await screen.findByText('Did you mean block A?')).toBeOnTheScreen();
  });

  it('asks to refine a search with more than 500 matches', async () => {
    const edition = createFixtureEdition({
      circleCount: 600,
      supplementSuffix: '¶',
    });
    await renderSearch(await startApp({ edition, kinds: ['data'] }));
    await pressControl('checkbox', 'Supplement');

    await typeQuery('¶');

    expect(await screen.findByText('Refine your search')).toBeOnTheScreen();
  });

  it('widens a search that matches nothing', async () => {
    await renderSearch(await startApp());
    await pressControl('radio', 'Day 2');
    await typeQuery('切手');
    await screen.findByText('No circles match');

    await pressControl('button', 'Search everything');

    expect(await findRow('Items: 切手の本')).toBeOnTheScreen();
  });

  it('opens the color picker on a long press', async () => {
    await renderSearch(await startApp());
    await typeQuery('豆');

    await fireEvent(await findRow('豆電球'), 'longPress');
    await pressControl('radio', '4: Color 4');

    expect(await findRow('豆電球, Color 4')).toBeOnTheScreen();
  });

  it('never lets a slow result replace a newer one', async () => {
    const app = await startApp();
    const { database } = app.stores.catalog.getState().catalog;
    const { execute } = database;
    let releaseQuery;
    const executeSpy = jest
      .spyOn(database, 'execute')
      .mockImplementationOnce(async (...parameters) => {
        await new Promise(resolve => (releaseQuery = resolve));
        return execute(...parameters);
      });
    await renderSearch(app);
    await typeQuery('亭');
    await typeQuery('豆');
    await findRow('豆電球');

    await act(async () => {
      releaseQuery();
      await executeSpy.mock.results[0].value;
      await new Promise(resolve => setTimeout(resolve, 100));
    });

    expect(getMatches()).toEqual(['豆']);
  });

  it('offers Retry when the search fails', async () => {
    const app = await startApp();
    failNextCatalogQuery(app);
    await renderSearch(app);
    await typeQuery('豆');

    await pressControl('button', 'Retry');

    expect(await findRow('豆電球')).toBeOnTheScreen();
  });
});

describe('scopes', () => {
  it('enables Items when item data becomes Ready', async () => {
    const app = await startApp({ kinds: ['data'] });
    await renderSearch(app);
    expect(screen.getByRole('checkbox', { name: 'Items' })).toBeDisabled();

    await act(() => app.installArchive('items'));

    expect(screen.getByRole('checkbox', { name: 'Items' })).toBeEnabled();
  });

  it('drops item matches when item data is deleted', async () => {
    const app = await startApp();
    await renderSearch(app);
    await pressControl('checkbox', 'Items');
    await typeQuery('切手');
    await findRow('黒猫郵便局');

    await act(() => app.deleteArchive('items'));

    expect(await screen.findByText('No circles match')).toBeOnTheScreen();
  });

  it('finds a memo that is saved while the results are open', async () => {
    const app = await startApp();
    await addCircle(app, 3, 1);
    await renderSearch(app);
    await pressControl('checkbox', 'Memo');
    await typeQuery('sister');
    await screen.findByText('No circles match');

    await act(() => saveMemo(app, 3, 'For my Sister'));

    expect(await findRow('Memo: For my Sister')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('shows a hint before anything is typed', async () => {
    await renderSearch(await startApp());

    expect(screen.getByText(/such as East A-12b/)).toBeOnTheScreen();
  });

  it('repeats a submitted search', async () => {
    await renderSearch(await startApp());
    await submitQuery('豆');

    await pressControl('button', '豆');

    expect(await findRow('豆電球')).toBeOnTheScreen();
  });

  it('removes one search', async () => {
    const app = await startApp();
    await renderSearch(app);
    await submitQuery('豆');
    await submitQuery('亭');

    await pressControl('button', 'Remove “豆”');

    expect(app.stores.preferences.getState().values.recentSearches).toEqual([
      '亭',
    ]);
  });

  it('clears all searches', async () => {
    await renderSearch(await startApp());
    await submitQuery('豆');

    await pressControl('button', 'Clear all');

    await waitFor(() =>
      expect(screen.queryByText('Recent searches')).toBeNull(),
    );
  });
});
