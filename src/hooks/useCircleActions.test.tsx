import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { addCircle, failTransactions } from '@dev/testing/checklistSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { runAccessibilityAction } from '@dev/testing/controls';
import { renderApp } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

async function renderChecklist() {
  const edition = createFixtureEdition({
    circles: [
      { id: 1, name: 'Alpha' },
      { id: 2, name: 'Beta' },
    ],
  });
  const app = await startTestApp({ edition, kinds: ['data'] });
  const reference = await addCircle(app, 1);
  await addCircle(app, 2);
  await renderApp(app);
  return { app, reference };
}

const tickAlpha = async () =>
  fireEvent.press(await screen.findByRole('checkbox', { name: /Alpha/ }));

it('asks before removing a circle whose memo could not be saved', async () => {
  const { app, reference } = await renderChecklist();
  const { checklist, memoDrafts } = app.stores;
  failTransactions(app);
  await act(() =>
    memoDrafts.getState().editMemo(checklist.getState().scope, reference, 'Hi'),
  );
  await runAccessibilityAction(
    await screen.findByRole('button', { name: /Alpha/ }),
    'remove',
  );
  expect(await screen.findByText('Remove this circle?')).toBeOnTheScreen();
});

it('repeats a failed tick on Retry', async () => {
  const { app } = await renderChecklist();
  const endFailure = failTransactions(app);
  await tickAlpha();
  await screen.findByText('Could not save');
  endFailure();
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('2 circles · 1 visited')).toBeOnTheScreen();
});

it('takes a ticked circle off the tab badge', async () => {
  await renderChecklist();
  await screen.findByLabelText('2 left to visit');
  await tickAlpha();
  expect(await screen.findByLabelText('1 left to visit')).toBeOnTheScreen();
});
