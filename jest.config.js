const expoPreset = require('jest-expo/jest-preset');

const [, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
];

module.exports = {
  // With an empty cache, the first screen test spends a minute in Babel.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      setupFiles: ['<rootDir>/dev/testing/seedPropertyTests.ts'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
        ...otherIgnorePatterns,
      ],
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/dev/testing/seedPropertyTests.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.ts'],
    },
  ],
};
