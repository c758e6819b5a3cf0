const { watchPlugins, ...expoPreset } = require('jest-expo/ios/jest-preset');

const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that publish only ES modules or untranspiled source, so Babel must process them. */
const transpiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@rnmapbox',
  '@shopify',
  'rn-emoji-keyboard',
  'd3-',
  'internmap',
  'p-queue',
  'p-timeout',
];
const transformIgnorePatterns = [`/node_modules/(?!(${transpiledPackages.join('|')}))`];

const moduleTransform = { '\\.mjs$': 'babel-jest' };

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: sourceAlias,
  transform: { '\\.[jt]sx?$': 'babel-jest', ...moduleTransform },
  transformIgnorePatterns,
};

module.exports = {
  watchPlugins,
  testTimeout: 60_000,
  // Each test file leaves its own CanvasKit and sql.js memory in the worker.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/e2e/'],
    },
    {
      ...expoPreset,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/screens/setUpScreenTests.ts'],
      transform: { ...expoPreset.transform, ...moduleTransform },
      transformIgnorePatterns,
    },
    {
      ...nodeProject,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.ts',
    },
  ],
};
