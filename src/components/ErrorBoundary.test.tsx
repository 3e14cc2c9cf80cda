import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/ui/Text';
import { renderScreen } from '@dev/testing/render';
import { startTestApp } from '@dev/testing/startTestApp';
import { ErrorBoundary } from './ErrorBoundary';

it('replaces a crashed screen with a notice, and renders it again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderScreen(
    await startTestApp({ kinds: [] }),
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
