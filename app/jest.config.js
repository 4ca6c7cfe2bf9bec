module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/nativeModules.ts',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  // These ship JSX, Flow, TypeScript or only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation|@shopify|@reduxjs|react-redux|immer|@noble|@hookform|@ungap|d3-|uuid))',
  ],
  // An app never shuts down, so its cache timers outlive the test that starts it.
  forceExit: true,
  testTimeout: 60_000,
  maxWorkers: 2,
};
