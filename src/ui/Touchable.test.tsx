import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GestureTouchable } from './Touchable';

it("accepts TalkBack's press, which has no touch position", async () => {
  const onPress = jest.fn();
  await render(
    <GestureHandlerRootView>
      <GestureTouchable aria-label="Open" onPress={onPress} />
    </GestureHandlerRootView>,
  );
  const button = screen.getByRole('button', { name: 'Open' });
  const layout = { x: 0, y: 0, width: 100, height: 50 };
  await fireEvent(button, 'layout', { nativeEvent: { layout } });

  const event = { nativeEvent: { x: 0, y: 0 } };
  await fireEvent(button, 'buttonPressIn', event);
  await fireEvent(button, 'buttonPress', event);

  expect(onPress).toHaveBeenCalledTimes(1);
});
