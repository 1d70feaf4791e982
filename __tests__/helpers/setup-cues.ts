import { releaseClock } from './phone/clock';
import { phone } from './phone/phone';
import { system as mockSystem } from './phone/system';

jest.mock('expo-notifications', () => require('./phone/fake-notifications'));
jest.mock('expo-audio', () => require('./phone/fake-audio'));

jest.mock('expo-haptics', () => {
  const feel = async (style = 'selection') => void mockSystem.haptics.push(style);
  return {
    ...jest.requireActual('expo-haptics'),
    impactAsync: feel,
    notificationAsync: feel,
    selectionAsync: feel,
  };
});

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    get currentState() {
      return mockSystem.appState;
    },
    addEventListener(type, listener) {
      const { appStateListeners } = mockSystem.process!;
      if (type === 'change') appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  },
}));

// Jest gives every asset the same number, and the phone must tell the sounds apart.
for (const file of require('node:fs').readdirSync('assets/sounds')) {
  jest.doMock(`@/assets/sounds/${file}`, () => file);
}

beforeEach(() => phone.reset());
afterEach(releaseClock);
