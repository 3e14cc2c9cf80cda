import { fireEvent, screen } from '@testing-library/react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { CircleDetail } from './CircleDetail';

const CIRCLE = {
  id: 1,
  spaceNo: 12,
  side: 'b',
  name: 'Alpha',
  nameReading: 'アルファ',
  author: 'Aoi',
  publication: 'Night trains',
  supplement: 'A travel diary',
  webUrl: null,
  items: [{ title: 'Book', isNew: false, price: 500, format: 'B5' }],
};

async function renderDetail(onStep = jest.fn()) {
  const edition = createFixtureEdition({ circles: [CIRCLE] });
  await renderScreen(
    await startTestApp({ edition }),
    <CircleDetail circleId={1} circleIds={[7, 1]} onStep={onStep} />,
  );
  await screen.findByText('Book');
}

const getButton = name => screen.getByRole('button', { name });

it("shows the circle's full information", async () => {
  await renderDetail();
  for (const text of [
    'Alpha',
    'アルファ',
    'Aoi',
    /^Day 1 · /,
    'East A-12b',
    'Night trains',
    'A travel diary',
  ]) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
});

it('hides the web link of a circle without one', async () => {
  await renderDetail();
  expect(screen.queryByText('Open website')).toBeNull();
});

it('steps back through the list that it was opened from', async () => {
  const onStep = jest.fn();
  await renderDetail(onStep);
  await fireEvent.press(getButton('Previous circle'));
  expect(onStep).toHaveBeenCalledWith(7);
});

it('disables Next at the end of that list', async () => {
  await renderDetail();
  expect(getButton('Next circle')).toBeDisabled();
});

it("shows an item's kind, price and size", async () => {
  await renderDetail();
  expect(screen.getByTestId('item-row')).toHaveTextContent(/Back.*B5.*¥500/);
});
