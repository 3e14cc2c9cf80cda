// These libraries need native views, so each publishes a mock for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated imports the 'react-native' namespace. Without a prototype of its own, Babel's
// interop evaluates every lazy export, including native modules that Jest lacks.
Object.setPrototypeOf(require('react-native'), {});

// The bottom sheet causes these two warnings whatever the app does.
const IGNORED_WARNINGS = [
  // It passes dependency arrays to Reanimated's hooks.
  'Dependencies should only be used on the web',
  // It asks for the native tag of its scroll view, and the test renderer has none.
  "Couldn't find the scrollable node handle id",
];
const logWarning = console.warn;
console.warn = (...values) => {
  if (!IGNORED_WARNINGS.some(text => String(values[0]).includes(text))) {
    logWarning(...values);
  }
};
