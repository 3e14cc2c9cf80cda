const expoPreset = require('jest-expo/jest-preset');

// Keeps Node's fetch in UI tests, so that they reach a local server. Expo's needs a device.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/bench'];

/** @type {import('jest').Config} */
module.exports = {
  // With an empty cache, a file's first test also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // The timer that expires an Undo outlives the last test by up to 4 seconds.
  openHandlesTimeout: 5_000,
  projects: [
    {
      roots,
      displayName: 'logic',
      restoreMocks: true,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      transform: expoPreset.transform,
      // The preset derives the '@/' and '@dev/' aliases from tsconfig.json.
      moduleNameMapper: expoPreset.moduleNameMapper,
    },
    {
      roots,
      displayName: 'ui',
      restoreMocks: true,
      testMatch: ['**/*.test.tsx', '**/*.bench.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/jest.setup.js',
      ],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom))',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
