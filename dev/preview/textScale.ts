import { Dimensions } from 'react-native';

import { getDeviceState } from './device';

// react-native-web always reports a fontScale of 1 and has no setter for it.
function overrideFontScale(): void {
  Dimensions.get('window').fontScale = getDeviceState().textScale;
}

/** Applies the current textScale to rendered text and to useWindowDimensions. */
export function applyTextScale(): void {
  const percentage = `${getDeviceState().textScale * 100}%`;
  document.documentElement.style.setProperty('--text-scale', percentage);
  // A fontScale that differs from the measured one makes the resize emit a change.
  Dimensions.get('window').fontScale = 0;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Call before rendering, so that this listener precedes those of components. */
export function installTextScale(): void {
  Dimensions.addEventListener('change', overrideFontScale);
  applyTextScale();
}
