import { wipeDisk } from './fake-sqlite';

jest.mock('expo-sqlite', () => require('./fake-sqlite'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageCode: 'en', languageTag: 'en-GB', temperatureUnit: 'celsius' },
  ]),
  getCalendars: () => [{ timeZone: process.env.TZ }],
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `rime://${path.replace(/^\//, '')}`,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// There is no UI thread in jest for gesture-handler to bind to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

beforeEach(wipeDisk);
