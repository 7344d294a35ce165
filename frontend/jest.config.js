const SHIPPED_AS_SOURCE =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation';

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/phone.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/lifecycle.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
