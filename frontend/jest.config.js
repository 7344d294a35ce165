const SHIPPED_AS_SOURCE =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation';

// Android is the stricter, and runs every test. iOS repeats those with code of its own, and renders every route.
const TESTS = { android: '*', ios: '{routes,device,dateInput,signIn,home}' };

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: [`<rootDir>/tests/${TESTS[platform]}.test.jsx`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/phone.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/lifecycle.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

// On a first run each worker compiles the whole app, so more of them only add work.
module.exports = { projects: Object.keys(TESTS).map(onPlatform), testTimeout: 120_000, maxWorkers: 2 };
