// Packages that are published as ES modules or with JSX, which Jest must compile.
const COMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@sentry',
  '@shopify',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
