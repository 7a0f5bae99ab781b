const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@hookform',
  'react-redux',
  'immer',
  'uuid',
  'd3-',
  'internmap',
  'simple-statistics',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/modules', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  testTimeout: 120000,
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['./test/support/setupJest.ts'],
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};
