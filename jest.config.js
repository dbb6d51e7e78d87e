const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native',
  '@gorhom',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@scure',
  '@shopify',
  'age-encryption',
  'd3-',
  'immer',
  'internmap',
  'nativewind',
  'plist',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testTimeout: 120000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.css$': '<rootDir>/test/support/cssTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
  ],
};
