import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { pressButton } from '@dev/testing/controls';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Quantity">
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  await renderScreen(await startTestApp({ kinds: [] }), <SheetOpener />);
  await pressButton('Open');
  await screen.findByText('Content');
}

const getUnderlay = () =>
  screen.getByTestId('sheet-underlay', { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard when it opens and when it closes', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismiss).toHaveBeenCalledTimes(1);
  await pressButton('Close');
  expect(dismiss).toHaveBeenCalledTimes(2);
});

it('hides the screen from TalkBack only while it is open', async () => {
  await openSheet();
  expect(getUnderlay()).toHaveProp(
    'importantForAccessibility',
    'no-hide-descendants',
  );
  await pressButton('Close');
  expect(getUnderlay()).toHaveProp('importantForAccessibility', 'auto');
});

it('announces its title', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  announce.mockClear();
  await openSheet();
  expect(announce.mock.calls).toEqual([['Quantity']]);
});

it('closes when VoiceOver activates the backdrop', async () => {
  await openSheet();
  await fireEvent(
    screen.getByRole('button', { name: 'Close' }),
    'accessibilityTap',
  );
  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

it('keeps a sheet mounted when the sheet before it finishes closing', async () => {
  const onMount = jest.fn();
  function SecondContent() {
    useEffect(onMount, []);
    return <Text>Second content</Text>;
  }
  function TwoSheets() {
    const [step, setStep] = useState(1);
    return (
      <>
        <Sheet isOpen={step === 1} onClose={() => setStep(2)} title="First">
          <Text>First content</Text>
        </Sheet>
        <Sheet isOpen={step === 2} onClose={() => setStep(3)} title="Second">
          <SecondContent />
        </Sheet>
      </>
    );
  }
  await renderScreen(await startTestApp({ kinds: [] }), <TwoSheets />);

  await pressButton('Close');

  await waitFor(() =>
    expect(
      screen.queryByText('First content', { includeHiddenElements: true }),
    ).toBeNull(),
  );
  expect(onMount).toHaveBeenCalledTimes(1);
});
