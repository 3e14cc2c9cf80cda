import { fireEvent, screen } from '@testing-library/react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { saveMemo } from '@dev/testing/checklistSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { CircleDetail } from '@/sections/circleDetail/CircleDetail';

beforeEach(silenceWarnings);

async function renderDetailAfterFailedLoad() {
  const edition = createFixtureEdition({ circles: [{ id: 1 }] });
  const app = await startTestApp({ edition, kinds: ['data'] });
  await saveMemo(app, 1, 'Two copies');
  await app.restart(() =>
    app.device.setCallListener((name, [sql]) => {
      if (name === 'execute' && sql.includes('FROM entries')) {
        throw new Error('disk I/O error');
      }
    }),
  );
  app.device.setCallListener(null);
  await renderScreen(
    app,
    <CircleDetail circleId={1} circleIds={[1]} onStep={jest.fn()} />,
  );
}

it('offers no empty memo field over a memo that failed to load', async () => {
  await renderDetailAfterFailedLoad();
  await screen.findByText(/^(Could not read the data on this phone|Memo)$/);
  expect(screen.queryByPlaceholderText(/What to buy/)).toBeNull();
});

it('shows the stored memo after Retry', async () => {
  await renderDetailAfterFailedLoad();
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByDisplayValue('Two copies')).toBeOnTheScreen();
});
