import { wipeDisk } from './fake-sqlite';

jest.mock('expo-sqlite', () => require('./fake-sqlite'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageCode: 'en', languageTag: 'en-GB', temperatureUnit: 'celsius' },
  ]),
  getCalendars: () => [{ timeZone: process.env.TZ }],
}));

beforeEach(wipeDisk);
