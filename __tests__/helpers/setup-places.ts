import { resetLocation } from './fake-location';

jest.mock('expo-location', () => require('./fake-location').expoLocation);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View };
});

beforeEach(resetLocation);
