import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  addCircle,
  failTransactions,
  getEntry,
} from '@dev/testing/checklistSteps';
import { pressButton } from '@dev/testing/controls';
import { renderApp } from '@dev/testing/render';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

const CIRCLES = [
  {
    id: 1,
    name: 'Alpha',
    spaceNo: 1,
    webUrl: 'https://example.com/alpha',
    items: [
      { title: 'Paper', isNew: false, price: 0 },
      { title: 'Book', isNew: true, price: 500 },
    ],
  },
  { id: 2, name: 'Beta', spaceNo: 2, webUrl: 'javascript:alert(1)' },
];

const findMemoField = () => screen.findByPlaceholderText(/What to buy/);
const typeMemo = async text =>
  fireEvent.changeText(await findMemoField(), text);

/** Opens Alpha from a checklist that holds both circles. */
async function openDetail(options) {
  const edition = createFixtureEdition({ circles: CIRCLES });
  const app = await startTestApp({ edition, ...options });
  await addCircle(app, 1);
  await addCircle(app, 2);
  await renderApp(app);
  await pressButton(/Alpha/);
  await findMemoField();
  return app;
}

async function addOwnItem(title, price) {
  await pressButton('Add an item');
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await fireEvent.changeText(screen.getByLabelText('Price (yen)'), price);
  await pressButton('Save');
}

beforeEach(silenceWarnings);

describe('memo', () => {
  it('shows "Saved" after blur', async () => {
    await openDetail();
    await typeMemo('Hello');
    await fireEvent(await findMemoField(), 'blur');
    expect(await screen.findByText('Saved · 5 / 500')).toBeOnTheScreen();
  });

  it('saves when the app goes to the background', async () => {
    const app = await openDetail();
    await typeMemo('Hello');
    await act(async () => {
      for (const [event, listener] of jest.mocked(AppState.addEventListener)
        .mock.calls) {
        if (event === 'change') {
          listener('background');
        }
      }
      await app.stores.checklist.getState().waitUntilIdle();
    });
    expect(getEntry(app, 1).memo).toBe('Hello');
  });

  it('belongs to its circle after Next', async () => {
    const app = await openDetail();
    await typeMemo('For Alpha');
    await pressButton('Next circle');
    await screen.findByRole('heading', { name: 'East A-02a' });
    expect(await findMemoField()).toHaveDisplayValue('');
    await waitFor(() => expect(getEntry(app, 1).memo).toBe('For Alpha'));
  });

  it('shows its first line in the row right after going back', async () => {
    await openDetail();
    await typeMemo('First line\nSecond line');
    await pressButton('Back');
    expect(screen.getByText('First line')).toBeOnTheScreen();
  });

  it('cuts an overlong paste with a message', async () => {
    await openDetail();
    await typeMemo('🔥'.repeat(501));
    expect(await findMemoField()).toHaveDisplayValue('🔥'.repeat(500));
    expect(screen.getByText(/holds up to 500 characters/)).toBeOnTheScreen();
  });

  it('stays in the form after a failed save, leaving and returning', async () => {
    failTransactions(await openDetail());
    await typeMemo('Unsaved');
    await pressButton('Back');
    await pressButton(/Alpha/);
    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(await findMemoField()).toHaveDisplayValue('Unsaved');
  });

  it('saves on Retry', async () => {
    const endFailure = failTransactions(await openDetail());
    await typeMemo('Hello');
    await fireEvent(await findMemoField(), 'blur');
    await screen.findByText('Could not save');
    endFailure();
    await pressButton('Retry');
    expect(await screen.findByText('Saved · 5 / 500')).toBeOnTheScreen();
  });

  it('is noted as not exported for a circle outside the checklist', async () => {
    const app = await openDetail();
    await act(() =>
      app.stores.checklist.getState().removeEntry(getEntry(app, 1)),
    );
    await typeMemo('Maybe');
    expect(screen.getByText(/its memo is not exported/)).toBeOnTheScreen();
  });

  it('does not cancel the Undo of a visited tick that follows it', async () => {
    const app = await openDetail();
    await typeMemo('Hello');
    await pressButton('Mark as visited');
    await screen.findByText('Saved · 5 / 500');
    await pressButton('Undo');
    await screen.findByRole('button', { name: 'Mark as visited' });
    expect(getEntry(app, 1)).toMatchObject({ visited: false, memo: 'Hello' });
  });
});

describe('items', () => {
  it('lists new items first, and shows a price of 0 as "Free"', async () => {
    await openDetail();
    const [first, second] = await screen.findAllByTestId('item-row');
    expect(first).toHaveTextContent(/Book.*¥500/);
    expect(second).toHaveTextContent(/Paper.*Free/);
  });

  it('counts the whole quantity as bought', async () => {
    await openDetail();
    await pressButton('Quantity of Book: ×1');
    await fireEvent.press(await screen.findByRole('radio', { name: '×3' }));
    await screen.findByText('Bought ¥0 · Left ¥1,500');
    await fireEvent.press(screen.getByRole('checkbox', { name: /Book/ }));
    expect(
      await screen.findByText('Bought ¥1,500 · Left ¥0'),
    ).toBeOnTheScreen();
  });

  it('links to Settings without item data', async () => {
    await openDetail({ kinds: ['data'] });
    await pressButton('Download item data in Settings');
    expect(
      await screen.findByRole('heading', { name: 'Settings' }),
    ).toBeOnTheScreen();
  });

  it('names the error of an unreadable price', async () => {
    await openDetail();
    await addOwnItem('Stand', 'cheap');
    expect(await screen.findByText(/Enter a price from 0/)).toBeOnTheScreen();
  });

  it('keeps the form of an own item whose save fails', async () => {
    failTransactions(await openDetail());
    await addOwnItem('Stand', '800');
    await screen.findByText('Could not save');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stand');
  });

  it('edits an own item', async () => {
    const app = await openDetail();
    await addOwnItem('Stand', '800');
    await pressButton('Quantity of Stand: ×1');
    await pressButton('Edit item');
    await fireEvent.changeText(
      await screen.findByDisplayValue('800'),
      '¥1,000',
    );
    await pressButton('Save');
    await waitFor(() =>
      expect(getEntry(app, 1).purchases).toMatchObject([
        { title: 'Stand', price: 1000 },
      ]),
    );
  });

  it('deletes an own item, with Undo', async () => {
    const app = await openDetail();
    await addOwnItem('Stand', '800');
    await pressButton('Quantity of Stand: ×1');
    await pressButton('Delete');
    expect(
      await screen.findByRole('button', { name: 'Undo' }),
    ).toBeOnTheScreen();
    expect(getEntry(app, 1).purchases).toEqual([]);
  });
});

describe('web link', () => {
  it('opens an https URL', async () => {
    const app = await openDetail();
    await pressButton('Open website');
    expect(app.adapters.browser.openedUrls).toEqual([
      'https://example.com/alpha',
    ]);
  });

  it('is hidden for another scheme', async () => {
    await openDetail();
    await pressButton('Next circle');
    await screen.findByRole('heading', { name: 'East A-02a' });
    expect(screen.queryByRole('button', { name: 'Open website' })).toBeNull();
  });
});
