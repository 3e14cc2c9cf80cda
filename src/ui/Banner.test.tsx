import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';

it('announces an error to VoiceOver, but not a notice', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await render(
    <>
      <Banner icon="history" message="A notice" />
      <Banner isError icon="wifi-off" message="No connection" />
    </>,
  );
  expect(announce.mock.calls).toEqual([['No connection']]);
});
