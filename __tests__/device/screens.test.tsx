import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { linkToOpen } from '@/lib/device/incoming-links';
import { navigationRef } from '@/lib/navigation/navigation-ref';

import { fill, openApp, pass, tap } from '../helpers/app';
import { appleHealth, appleWatch } from '../helpers/setup-device';
import { become, settle } from './people';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { linkDomain: 'rime.example.com' } } },
}));

const FRIENDS_LINK = 'https://rime.example.com/friends';
const route = () => navigationRef.getCurrentRoute().name;
const launchedBy = (url) => async () => Linking.getInitialURL.mockResolvedValue(url);

async function follow(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await pass();
}

beforeEach(() => Linking.addEventListener.mockClear());

describe('Settings', () => {
  test('with health export on, a session from the form reaches Health', async () => {
    await openApp({ path: '/settings' });
    await tap('health-export');
    expect(screen.getByTestId('health-export')).toBeChecked();
    await follow('rime://log');
    await fill('field-duration', '3:00');
    await tap('session-save');
    await settle();
    expect(appleHealth.workouts).toHaveLength(1);
  });

  test('a refusal leaves the switch off and says why', async () => {
    appleHealth.userAllows = false;
    await openApp({ path: '/settings' });
    await tap('health-export');
    expect(screen.getByTestId('health-export')).not.toBeChecked();
    expect(screen.getByTestId('health-problem')).toHaveTextContent(/not allowed/);
  });

  test('it says what is missing, and the watch link leads to the Paywall', async () => {
    appleHealth.isAvailable = false;
    await openApp({ path: '/settings' });
    expect(screen.getByText(/no health app to save to/)).toBeOnTheScreen();
    expect(screen.getByTestId('watch-link')).toHaveTextContent(/watch app has not been made/);
    await tap('watch-link');
    expect(route()).toBe('Subscribe');
  });

  test('it counts the sessions that wait for a subscription', async () => {
    const startedAt = '2027-01-06T06:00:00Z';
    appleWatch.hasApp = true;
    appleWatch.queued.push({ externalId: 'a', activity: 'sauna', startedAt, durationSec: 600 });
    await openApp({ path: '/settings' });
    expect(screen.getByText(/^1 session from your watch will be added/)).toBeOnTheScreen();
  });
});

describe('a web link', () => {
  test('opens its page from a cold start', async () => {
    await openApp({ prepare: launchedBy(FRIENDS_LINK) });
    expect(route()).toBe('Friends');
  });

  test('opens in the running app, unless it is for another domain', async () => {
    await openApp();
    await follow('https://other.example.com/friends');
    expect(route()).toBe('Today');
    await follow(FRIENDS_LINK);
    expect(route()).toBe('Friends');
  });

  test('that launched the app waits behind the welcome screen', async () => {
    await openApp({ firstRun: true, prepare: launchedBy(FRIENDS_LINK) });
    await tap('skip-account');
    expect(route()).toBe('Friends');
  });

  test('that arrives on the welcome screen waits too', async () => {
    await openApp({ firstRun: true });
    await follow(FRIENDS_LINK);
    await tap('skip-account');
    expect(route()).toBe('Friends');
  });

  test('is kept through sign-in, and forgotten at sign-out', async () => {
    await openApp({ firstRun: true, prepare: launchedBy(FRIENDS_LINK) });
    await act(() => become(2));
    expect(await linkToOpen()).toBe(FRIENDS_LINK);
    await act(() => become(1));
    expect(await linkToOpen()).toBeNull();
  });
});
