import {
  BEGIN_AT,
  app,
  begin,
  heard,
  launch,
  lock,
  switchOn,
  unlock,
  until,
} from '@/__tests__/helpers/phone/app';
import { shiftClock } from '@/__tests__/helpers/phone/clock';
import { phone } from '@/__tests__/helpers/phone/phone';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { HOUR_MS } from '@/core/calendar';
import { secondsIn } from '@/core/sessions/session';
import { lateChoices, needsLateAnswer, sessionOf } from '@/core/timer/run-session';
import { saveSession } from '@/lib/sessions/session-writes';

const CONTRAST = {
  activity: 'contrast',
  rounds: 2,
  heatSec: 600,
  coldSec: 60,
  changeoverSec: 30,
} as const;

const shown = () => app.currentRunView().elapsedSec;
const finished = async () => sessionOf(await app.finishRun(), Date.now());

async function pauseBetween(from, to) {
  await until(from);
  await app.pauseRun();
  await until(to);
  await app.resumeRun();
}

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => switchOn(os));

  test('locked from 5 to 150: both cues sound, it shows 2:30, and nothing plays at unlock', async () => {
    await begin();
    await until(5);
    lock();
    await until(150);
    await unlock();
    expect(shown()).toBe(150);
    await until(160);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
    expect(phone.heard.map(({ by }) => by)).toEqual(['system', 'system']);
  });

  describe.each(['open', 'locked'])('with the phone %s after Resume', (state) => {
    async function waitUntil(seconds) {
      if (state === 'locked') lock();
      await until(seconds);
      await unlock();
    }

    test('paused from 30 to 50', async () => {
      await begin();
      await pauseBetween(30, 50);
      await waitUntil(150);
      expect(heard()).toEqual(['halfway 80', 'times_up 140']);
      expect(shown()).toBe(130);
    });

    test('paused from 70 to 100', async () => {
      await begin();
      await pauseBetween(70, 100);
      await waitUntil(160);
      expect(heard()).toEqual(['halfway 60', 'times_up 150']);
    });
  });

  test('a lead-in of 30 ends with a cue and is not counted', async () => {
    await begin({ leadInSec: 30 });
    lock();
    await until(150);
    await unlock();
    expect(heard()).toEqual(['start 30', 'halfway 90', 'times_up 150']);
    expect(await finished()).toMatchObject({ startedAt: BEGIN_AT + 30_000, durationSec: 120 });
  });

  test('killed at 20 and opened at 90', async () => {
    await begin();
    await until(20);
    phone.kill();
    await until(90);
    await launch();
    expect(shown()).toBe(90);
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });

  test.each([59.4, 59.9, 59.999, 60, 60.1])(
    'being locked at %d, halfway sounds once',
    async (at) => {
      await begin();
      await until(at);
      lock();
      await until(90);
      await unlock();
      await until(100);
      expect(heard()).toEqual(['halfway 60']);
    },
  );

  test('Finish at 170 is 2:50, with no question and no reminder', async () => {
    await begin();
    await until(170);
    expect(await finished()).toMatchObject({ durationSec: 170, targetSec: 120 });
    expect(needsLateAnswer(app.savedRun.get())).toBe(false);
    await until(300);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });

  test('Finish at 2,400 follows one reminder, and asks', async () => {
    await begin();
    lock();
    await until(2400);
    await unlock();
    const run = await app.finishRun();
    expect(heard()).toEqual(['halfway 60', 'times_up 120', 'still_running 180']);
    expect(needsLateAnswer(run)).toBe(true);
    expect(lateChoices(run)).toEqual({ target: 120, full: 2400 });
  });

  test.each(['open', 'locked'])('the clock is set back an hour at 40, then %s', async (state) => {
    await begin();
    await until(40);
    shiftClock(-HOUR_MS);
    await until(41);
    expect(shown()).toBe(41);
    if (state === 'locked') lock();
    await until(125);
    await unlock();
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
    expect(await finished()).toMatchObject({ durationSec: 125, startedAt: BEGIN_AT - HOUR_MS });
  });

  test('a target of 2 has no halfway cue', async () => {
    await begin({ targetSec: 2 });
    await until(10);
    expect(heard()).toEqual(['times_up 2']);
  });

  test('contrast, locked until 1,410', async () => {
    await begin(CONTRAST);
    lock();
    await until(1410);
    await unlock();
    expect(heard()).toEqual([
      'halfway 300',
      'to_cold 600',
      'start 630',
      'halfway 660',
      'to_heat 690',
      'start 720',
      'halfway 1020',
      'to_cold 1320',
      'start 1350',
      'halfway 1380',
      'times_up 1410',
    ]);
    const session = await finished();
    expect([secondsIn(session, 'heat'), secondsIn(session, 'cold')]).toEqual([1200, 120]);
  });

  test('contrast, finished at 750', async () => {
    await begin(CONTRAST);
    await until(750);
    expect((await finished()).rounds).toEqual([
      { phase: 'heat', durationSec: 600 },
      { phase: 'cold', durationSec: 60 },
      { phase: 'heat', durationSec: 30 },
    ]);
  });

  test('editing a session or changing profile leaves the run and its cues untouched', async () => {
    const yesterday = sessionAt('2027-01-05T07:00');
    await saveSession(yesterday);
    await begin();
    const run = app.savedRun.get();
    await until(10);
    await saveSession({ ...yesterday, note: 'Edited' });
    app.useProfile.setState({ id: 2 });
    await until(130);
    expect(app.savedRun.get()).toBe(run);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });
});
