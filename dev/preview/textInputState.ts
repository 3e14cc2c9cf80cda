import { TextInput } from 'react-native';

/** Adds the method that a sheet's text field calls on blur, which react-native-web lacks. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
