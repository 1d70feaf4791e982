import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';

import { App } from '@/app/app';
import type { Session } from '@/core/sessions/session';
import type { Settings } from '@/core/settings/settings';
import { transact } from '@/db/connection';
import { switchLanguage } from '@/lib/i18n/i18n';
import { showNotice } from '@/lib/notices/notices';
import { welcomed } from '@/lib/onboarding';
import { loadProfile } from '@/lib/profiles/active-profile';
import { useJustSaved, writeSessions } from '@/lib/sessions/session-writes';
import { currentSettings, updateSettings } from '@/lib/settings/settings';
import { loadDeviceValues } from '@/lib/storage/device-value';

// With an empty cache, the first test also waits for Babel to compile the app's libraries.
jest.setTimeout(300_000);

type Options = {
  /** A time in Oslo. The clock is jest's, and moves only with `pass`. */
  now?: string;
  /** The link that opens the app, such as `/settings`. */
  path?: string;
  sessions?: Session[];
  settings?: Partial<Settings>;
  firstRun?: boolean;
  /** Anything else to put in the database first. */
  prepare?: () => Promise<unknown>;
};

/** Lets time pass, along with every read, write and redraw that follows. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // A redraw can load a screen, which reads the database, which redraws again.
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Opens the whole app, on its real navigators and database. */
export async function openApp(options: Options = {}) {
  const { now = '2027-01-06T12:00', path, sessions = [], settings, firstRun, prepare } = options;
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `rime:/${path}` : null);
  showNotice(null);
  useJustSaved.setState({ session: null });
  await loadDeviceValues();
  await loadProfile();
  if (!firstRun) await welcomed.set(true);
  if (settings) await updateSettings(settings);
  await switchLanguage(currentSettings().locale);
  await transact((tx) => writeSessions(tx, sessions));
  await prepare?.();
  render(<App />);
  await pass();
}

/** Presses the control with this test id or, failing that, this text or label. */
export async function tap(target: string | RegExp) {
  const control =
    screen.queryByTestId(target) ?? screen.queryByText(target) ?? screen.getByLabelText(target);
  fireEvent.press(control);
  await pass();
}

export async function fill(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await pass();
}

/** Sets a date or time picker, with a time in Oslo. */
export async function pick(testId: string, time: string) {
  fireEvent(screen.getByTestId(testId), 'valueChange', {}, new Date(time));
  await pass();
}

/** Answers each `confirm` from now on. */
export function answerDialogs(answer: 'yes' | 'no') {
  return jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons![answer === 'yes' ? 1 : 0].onPress!(),
    );
}

afterEach(() => {
  cleanup();
  jest.useRealTimers();
});
