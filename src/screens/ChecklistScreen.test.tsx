import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  addCircle,
  buyFirstItem,
  getEntry,
  saveMemo,
} from '@dev/testing/checklistSteps';
import { pressControl, runAccessibilityAction } from '@dev/testing/controls';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { ChecklistScreen } from './ChecklistScreen';

const CIRCLES = [
  {
    id: 1,
    name: 'Alpha',
    spaceNo: 1,
    items: [{ title: 'Book', isNew: true, price: 500 }],
  },
  { id: 2, name: 'Beta', spaceNo: 2 },
  { id: 3, name: 'Gamma', block: 'あ', spaceNo: 1 },
];

async function startWithEntries(circleIds, options) {
  const edition = createFixtureEdition({ circles: CIRCLES });
  const app = await startTestApp({ edition, ...options });
  for (const circleId of circleIds) {
    await addCircle(app, circleId, circleId);
  }
  return app;
}

const renderChecklist = app => renderScreen(app, <ChecklistScreen />);
const getRow = name => screen.getByRole('button', { name: new RegExp(name) });
const requestRemoval = name => runAccessibilityAction(getRow(name), 'remove');

it('shows the empty state without entries', async () => {
  await renderChecklist(await startWithEntries([]));
  expect(
    screen.getByText('No circles checked yet — long-press a cut in the list'),
  ).toBeOnTheScreen();
});

it('shows only the rows of the chosen district', async () => {
  await renderChecklist(await startWithEntries([1, 2, 3]));
  await pressControl('radio', 'West 1');
  expect(screen.getAllByTestId('circle-row')).toHaveLength(1);
  expect(getRow('Gamma')).toBeOnTheScreen();
});

it('shows every row again after Clear filters', async () => {
  await renderChecklist(await startWithEntries([1, 2]));
  await pressControl('checkbox', '9: Color 9');
  await pressControl('button', 'Clear filters');
  expect(screen.getAllByTestId('circle-row')).toHaveLength(2);
});

it('counts a ticked row in the footer and plays a haptic', async () => {
  const app = await startWithEntries([1, 2]);
  await renderChecklist(app);
  await pressControl('checkbox', /Alpha/);
  expect(await screen.findByText('2 circles · 1 visited')).toBeOnTheScreen();
  expect(app.adapters.haptics.playedEffects).toEqual(['success']);
});

it('unticks the row on Undo', async () => {
  await renderChecklist(await startWithEntries([1]));
  await pressControl('checkbox', /Alpha/);
  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  expect(await screen.findByText('1 circle · 0 visited')).toBeOnTheScreen();
});

it('counts the circles without price data', async () => {
  await renderChecklist(await startWithEntries([1, 2, 3]));
  expect(screen.getByText('2 circles without price data')).toBeOnTheScreen();
});

it('shows no totals without item data', async () => {
  await renderChecklist(await startWithEntries([1], { kinds: ['data'] }));
  expect(screen.queryByText(/Total/)).toBeNull();
});

it('counts a purchase at a circle outside the checklist as bought', async () => {
  const app = await startWithEntries([2]);
  await buyFirstItem(app, 1);
  await renderChecklist(app);
  expect(screen.getByText('Bought ¥500 · Left to buy ¥0')).toBeOnTheScreen();
});

it('removes an entry without a memo at once', async () => {
  const app = await startWithEntries([1]);
  await renderChecklist(app);
  await requestRemoval('Alpha');
  await waitFor(() => expect(getEntry(app, 1).colorIndex).toBeNull());
});

it('asks before removing an entry with a memo', async () => {
  const app = await startWithEntries([1]);
  await saveMemo(app, 1, 'Two copies');
  await renderChecklist(app);
  await requestRemoval('Alpha');
  expect(
    await screen.findByText('Its memo will be deleted too.'),
  ).toBeOnTheScreen();
  expect(getEntry(app, 1).colorIndex).toBe(1);
});

it('marks a circle that has left the catalog', async () => {
  const app = await startWithEntries([1]);
  app.server.publishEdition(
    createFixtureEdition({ circles: CIRCLES.slice(1) }),
  );
  await app.stores.editions.getState().refreshEditions();
  await app.installArchive('data');
  await renderChecklist(app);
  expect(getRow('East A-01a Alpha')).toHaveAccessibleName(/No longer listed/);
});

it('shows an ID that the catalog never listed as an unknown circle', async () => {
  const app = await startWithEntries([]);
  await app.stores.checklist
    .getState()
    .setColor({ circleId: 999, circle: null }, 1);
  await renderChecklist(app);
  expect(getRow('Unknown circle')).toHaveTextContent(/ID 999/);
});

it('shares the filtered list as text', async () => {
  const app = await startWithEntries([1, 2]);
  await saveMemo(app, 1, 'Two copies');
  await renderChecklist(app);
  await pressControl('checkbox', '1: Color 1');
  await pressControl('button', 'Share this list');
  expect(app.adapters.share.sharedTexts).toEqual([
    [
      'Winter Comic Fair 101',
      '',
      'Day 1 · East 7',
      '☐ East A-01a Alpha [Color 1]',
      '    Two copies',
      '    ☐ Book ¥500 ×1',
    ].join('\n'),
  ]);
});
