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

// The bottom sheet passes dependency arrays to Reanimated's hooks, which warn at every call site.
const logWarning = console.warn;
console.warn = (...values) => {
  if (
    !String(values[0]).includes('Dependencies should only be used on the web')
  ) {
    logWarning(...values);
  }
};
