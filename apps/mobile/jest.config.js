const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SHIPPED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@gorhom|nativewind|jsbarcode|standard-navigation';

const project = ({ watchPlugins: _, ...preset }) => ({
  ...preset,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/jest/no-styles.js',
    '^@/(.*)': '<rootDir>/$1',
    ...preset.moduleNameMapper,
  },
  modulePathIgnorePatterns: ['<rootDir>/(\\.expo|dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNCOMPILED})`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/phone.ts'],
  clearMocks: true,
});

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  // The first test of a file also compiles React Native.
  testTimeout: 300_000,
};
