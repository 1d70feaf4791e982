import { act, screen } from '@testing-library/react-native';

import { fill, openApp, pass, tap } from '@/__tests__/helpers/app';
import { phone } from '@/__tests__/helpers/phone/phone';
import { deviceMoment } from '@/core/calendar';
import { presetTerms, type Preset } from '@/core/plans/presets';
import { newSession, type Activity } from '@/core/sessions/session';
import { defaultSetup } from '@/core/timer/setup';
import { sessionSound } from '@/lib/cues/session-sound';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { startPlan } from '@/lib/plans/plan-writes';
import { rememberedSetup, rememberSetup } from '@/lib/timer/remembered-setups';
import { savedRun } from '@/lib/timer/run-store';

import { isShown, lockFor, part } from './screens';

test('Today to running is two taps, with the last setup', async () => {
  await openApp({ prepare: () => rememberSetup({ ...defaultSetup('sauna'), targetSec: 900 }) });
  await tap('start-sauna');
  expect(isShown('timer-water')).toBe(false);
  await tap('timer-begin');
  expect(screen.getByText('Target 15:00')).toBeOnTheScreen();
});

test('a preset, the stepper and a lead-in are begun and remembered', async () => {
  await openApp({ path: '/timer?activity=nonsense' });
  await tap('target-120');
  await tap('timer-target-plus');
  await tap('setup-leadInSec-plus');
  await tap('timer-begin');
  expect(part('timer-phase')).toHaveTextContent('Get ready');
  expect(rememberedSetup('ice_bath')).toMatchObject({ targetSec: 135, leadInSec: 10 });
});

test('contrast totals its rounds, without the changeovers', async () => {
  await openApp({ path: '/timer' });
  await tap('activity-contrast');
  await tap('setup-rounds-minus');
  await tap('setup-changeoverSec-plus');
  expect(part('contrast-total')).toHaveTextContent(
    '22:00 in all: 20:00 in the sauna and 2:00 in the cold.',
  );
});

test('acceptance check 5: switching to a first nature swim is blocked until the box is ticked', async () => {
  await openApp({ path: '/timer' });
  await tap('activity-nature_swim');
  await tap('safety-continue');
  expect(isShown('timer-begin')).toBe(false);
  await tap('safety-check');
  await tap('safety-continue');
  await tap('timer-begin');
  expect(part('timer-phase')).toHaveTextContent('Nature swim');
});

test('the setup says never to bathe alone, and leads to the rules', async () => {
  await openApp({ path: '/timer' });
  expect(part('safety-link')).toHaveTextContent(/Never bathe alone/);
  await tap('safety-link');
  expect(isShown('safety-check')).toBe(true);
});

describe('the water temperature', () => {
  test('is the last one logged, with its age and range, and is carried to the form', async () => {
    const earlier = newSession({
      id: '6f1c2a34-5b6d-4e7f-8a9b-0c1d2e3f4a5b',
      activity: 'ice_bath',
      source: 'manual',
      durationSec: 60,
      waterTemp: 400,
      ...deviceMoment(new Date('2027-01-06T07:00').getTime()),
    });
    await openApp({ path: '/timer', sessions: [earlier] });
    expect(screen.getByText('As you logged it 5 hours ago.')).toBeOnTheScreen();
    expect(part('suggested-range')).toHaveTextContent(/2:00 to 4:00 at 4.0.*general guidance/);
    await tap('target-300');
    expect(part('suggested-range')).toHaveTextContent(/longer than/);
    await tap('timer-begin');
    await lockFor(60);
    await tap('timer-finish');
    expect(part('field-water')).toHaveDisplayValue('4.0');
  });

  test('stops Begin when it is wrong, and keeps what was typed', async () => {
    await openApp({ path: '/timer' });
    await fill('timer-water', '55');
    await tap('timer-begin');
    expect(screen.getByText(/Water must be a number from −2.0/)).toBeOnTheScreen();
    expect(part('timer-water')).toHaveDisplayValue('55');
    expect(savedRun.get()).toBeNull();
    await fill('timer-water', '0,5');
    expect(part('suggested-range')).toHaveTextContent(/Up to 0:30/);
    await tap('timer-begin');
    expect(savedRun.get()?.waterTemp).toBe(50);
  });
});

test('a link to a plan that is gone falls back to the user’s own target', async () => {
  await openApp({ path: '/timer?activity=sauna&planId=gone' });
  expect(screen.getByText(/no target for today/)).toBeOnTheScreen();
  expect(part('timer-target')).toHaveTextContent('10:00');
});

test('a readiness problem is named before Begin, and its button fixes it', async () => {
  phone.settings.permission = 'undetermined';
  await openApp({ path: '/timer' });
  await tap('fix-permission');
  expect(phone.settings.permission).toBe('granted');
  expect(isShown('cue-problem-permission')).toBe(false);
});

describe('the sound check', () => {
  test('offers advice and the session sound when the cue was missed', async () => {
    await openApp({ path: '/timer' });
    await tap('sound-check');
    await lockFor(12);
    await tap('sound-check-no');
    expect(part('sound-check-missed')).toHaveTextContent(/silent mode/);
    await tap('session-sound');
    expect(sessionSound.get()).toBe(true);
  });

  test('in Settings, passes only with the phone locked', async () => {
    phone.reset('android');
    await openApp({ path: '/settings' });
    expect(isShown('session-sound')).toBe(false);
    await tap('sound-check');
    await pass(10_000);
    expect(isShown('sound-check-notLocked')).toBe(true);
    await tap('sound-check-again');
    await lockFor(12);
    await tap('sound-check-yes');
    await tap('sound-check-done');
    expect(isShown('sound-check')).toBe(true);
  });
});

describe('a plan’s target', () => {
  async function openPlan(preset: Preset, activity: Activity) {
    await openApp();
    const planId = await act(() => startPlan({ ...presetTerms(preset, 'C'), startValue: 300 }));
    act(() => navigationRef.navigate('Timer', { activity, planId }));
    await pass();
  }

  test('follows the water, can be set aside, and is not remembered', async () => {
    await openPlan('tub', 'ice_bath');
    expect(isShown('timer-plan-reason')).toBe(true);
    await fill('timer-water', '4');
    expect(part('timer-target')).toHaveTextContent('2:00');
    await tap('target-30');
    expect(part('timer-target')).toHaveTextContent('0:30');
    await tap('timer-follow-plan');
    await tap('setup-leadInSec-plus');
    await tap('timer-begin');
    expect(savedRun.get()?.targetSec).toBe(120);
    expect(rememberedSetup('ice_bath')).toMatchObject({ targetSec: 30, leadInSec: 10 });
  });

  test('stays with the plan’s own activity, whatever a link says', async () => {
    await openPlan('sauna', 'ice_bath');
    expect(part('activity-sauna')).toBeChecked();
    await tap('activity-ice_bath');
    expect(part('timer-target')).toHaveTextContent('1:00');
  });
});
