const { readdirSync } = require('node:fs');

// A zone with daylight saving, so that day arithmetic is tested where it can go wrong.
process.env.TZ = 'Europe/Oslo';

const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@exodus',
  'victory',
];

/** Each feature fakes the device modules that it uses. */
const deviceFakes = readdirSync(`${__dirname}/__tests__/helpers`)
  .filter((file) => file.startsWith('setup'))
  .map((file) => `<rootDir>/__tests__/helpers/${file}`);

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: deviceFakes,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 60_000,
  // The web twins run in Chromium, under e2e/.
  collectCoverageFrom: ['{app,components,core,db,hooks,lib}/**/*.{ts,tsx}', '!**/*.{web,d}.*'],
  coverageReporters: ['text-summary', 'json-summary'],
  coverageThreshold: { global: { statements: 90, lines: 91, functions: 88, branches: 86 } },
};
