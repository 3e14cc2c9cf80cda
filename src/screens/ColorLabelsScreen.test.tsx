import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@dev/testing/render';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';
import { ColorLabelsScreen } from './ColorLabelsScreen';

async function renderForm() {
  const app = await startTestApp({ kinds: [] });
  await renderScreen(app, <ColorLabelsScreen />);
  return app;
}

const getField = () => screen.getByLabelText('Color 3');

it('keeps a label after a restart', async () => {
  const app = await renderForm();
  await fireEvent.changeText(getField(), 'Must buy');
  await screen.unmount();
  await app.restart();
  await renderScreen(app, <ColorLabelsScreen />);
  expect(getField()).toHaveDisplayValue('Must buy');
});

it('cuts a label at 20 characters with a message', async () => {
  await renderForm();
  await fireEvent.changeText(getField(), 'あ'.repeat(21));
  expect(getField()).toHaveDisplayValue('あ'.repeat(20));
  expect(
    screen.getByText('A label holds up to 20 characters'),
  ).toBeOnTheScreen();
});

it('keeps the label in the form when saving fails', async () => {
  silenceWarnings();
  const app = await renderForm();
  jest
    .spyOn(app.adapters.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  await fireEvent.changeText(getField(), 'Must buy');
  await screen.findByText('Could not save');
  expect(getField()).toHaveDisplayValue('Must buy');
});
