const { join } = require('node:path');

/** These packages are published as source or as ES modules. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  'lucide-react-native',
  '@reduxjs',
  'immer',
  'jail-monkey',
  'react-redux',
  'gifted-charts-core',
  'standard-navigation',
  'd3-',
];

/** Every test runs once as each platform, so `Platform.OS` and `.android.ts` files are the real ones. */
const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: join(__dirname, 'babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  clearMocks: true,
});

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 120_000,
};
