// Ahead of UTC, so that a date which slips a day on its way through a Date fails its test.
process.env.TZ = 'Europe/Paris';

const publishedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'sonner-native',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/testing/nativeModules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gift-discovery/domain/(.*)$': '<rootDir>/../domain/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${publishedAsModules.join('|')})`],
});

// With a cold cache, the first test to open the whole app also waits for it to compile.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
