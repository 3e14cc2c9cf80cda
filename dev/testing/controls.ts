import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits for the control, then presses it. */
export async function pressControl(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** A tab's accessible name also holds its badge and position, so `label` is matched as a part. */
export function getTab(label: string) {
  return screen.getByRole('tab', { name: new RegExp(label) });
}

export function openTab(label: string): Promise<void> {
  return pressControl('tab', new RegExp(label));
}

/** Runs one of the element's custom actions, as a screen reader does. */
export async function runAccessibilityAction(
  element: Parameters<typeof fireEvent>[0],
  actionName: string,
): Promise<void> {
  await fireEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
