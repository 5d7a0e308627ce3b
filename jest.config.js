const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'd3-',
  'immer',
  'internmap',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

const androidProject = {
  rootDir: 'mobile',
  roots: ['<rootDir>', '<rootDir>/../dev/app'],
  preset: 'jest-expo/android',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: {name: 'metro', bundler: 'metro', platform: 'android'},
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  // The first test of a file also transforms React Native when the cache is empty.
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{common,server}/src/**/*.test.ts',
        '<rootDir>/test/**/*.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'server',
      globalSetup: '<rootDir>/server/test/support/globalSetup.ts',
      globalTeardown: '<rootDir>/server/test/support/globalTeardown.ts',
      testMatch: [
        '<rootDir>/server/test/**/*.test.ts',
        '<rootDir>/dev/server/**/*.test.ts',
      ],
    },
    {
      ...androidProject,
      displayName: 'app-unit',
      testMatch: [
        '<rootDir>/{src,plugins}/**/*.test.{ts,tsx}',
        '**/dev/app/**/*.test.ts',
      ],
    },
    {
      ...androidProject,
      displayName: 'app-integration',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    },
  ],
};
