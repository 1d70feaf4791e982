import { act, screen } from '@testing-library/react-native';

import { openApp, pass } from '@/__tests__/helpers/app';
import { phone } from '@/__tests__/helpers/phone/phone';
import { defaultSetup, type Setup } from '@/core/timer/setup';
import { beginRun } from '@/lib/timer/run-actions';

/** Opens the timer on a run that has just begun: by default a 2:00 ice bath. */
export function openRun(setup: Partial<Setup> = {}) {
  const prepare = () =>
    beginRun({ ...defaultSetup(setup.activity ?? 'ice_bath'), targetSec: 120, ...setup });
  return openApp({ path: '/timer', prepare });
}

/** No JavaScript runs until the phone is unlocked. */
export async function lockFor(seconds: number) {
  act(() => phone.lock());
  await pass();
  jest.setSystemTime(Date.now() + seconds * 1000);
  act(() => phone.unlock());
  await pass();
}

export const part = (testId: string) => screen.getByTestId(testId);
export const isShown = (testId: string) => screen.queryByTestId(testId) !== null;
