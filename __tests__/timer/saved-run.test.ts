import { act, renderHook } from '@testing-library/react-native';

import { disk } from '@/__tests__/helpers/fake-sqlite';
import { app, begin, launch, switchOn, unlock, until } from '@/__tests__/helpers/phone/app';
import { shiftClock } from '@/__tests__/helpers/phone/clock';
import { phone } from '@/__tests__/helpers/phone/phone';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { HOUR_MS } from '@/core/calendar';
import { sessionOf } from '@/core/timer/run-session';
import { defaultSetup } from '@/core/timer/setup';
import { readLatestSessions } from '@/lib/sessions/session-reads';

const SAUNA = defaultSetup('sauna');
const saved = () => readLatestSessions(10);

async function finishedAt(seconds) {
  await begin();
  await until(seconds);
  return app.finishRun();
}

beforeEach(() => switchOn('ios'));

describe('beginning', () => {
  test('a double tap begins one run', async () => {
    const results = await Promise.all([app.beginRun(SAUNA), app.beginRun(SAUNA)]);
    expect(results).toEqual(['begun', 'under_way']);
  });

  test('a setup out of bounds is refused', async () => {
    await expect(app.beginRun({ ...SAUNA, rounds: 9 })).rejects.toThrow('rounds cannot be 9');
    expect(app.savedRun.get()).toBeNull();
  });

  test('an unsaved run is saved first', async () => {
    const { id } = await finishedAt(100);
    expect(await app.beginRun(SAUNA)).toBe('begun');
    expect(await saved()).toMatchObject([{ id, durationSec: 100, source: 'timer' }]);
  });

  test('a late run counts for nothing until its question is answered', async () => {
    await finishedAt(2400);
    expect(await app.beginRun(SAUNA)).toBe('needs_late_answer');
    expect(await saved()).toEqual([]);
    await app.answerLateFinish('target');
    await app.beginRun(SAUNA);
    expect(await saved()).toMatchObject([{ durationSec: 120 }]);
  });

  test("each activity remembers its setup, but not a plan's target", async () => {
    await begin({ targetSec: 45, leadInSec: 20 });
    await app.discardRun();
    await app.beginRun(defaultSetup('ice_bath'), { remember: false });
    await launch();
    expect(app.rememberedSetup('ice_bath')).toMatchObject({ targetSec: 45, leadInSec: 20 });
    expect(app.rememberedSetup('sauna')).toEqual(SAUNA);
  });
});

describe('saving', () => {
  test('a failed save keeps the run, and a good one clears it', async () => {
    const run = await finishedAt(100);
    const session = sessionOf(run, Date.now());
    disk.failing = /insert into "sessions"/;
    await expect(app.saveRunAsSession(session)).rejects.toThrow();
    await launch();
    expect(app.savedRun.get()).toEqual(run);
    disk.failing = null;
    await app.saveRunAsSession(session);
    expect(app.savedRun.get()).toBeNull();
    expect(await saved()).toEqual([session]);
  });

  test('the session goes to whoever began the run', async () => {
    const run = await finishedAt(100);
    app.useProfile.setState({ id: 2 });
    await app.saveRunAsSession(sessionOf(run, Date.now()));
    expect(await saved()).toHaveLength(1);
  });

  test('a form left open from an earlier run does not clear the present one', async () => {
    await begin();
    await app.saveRunAsSession(sessionAt('2027-01-05T07:00'));
    expect(app.savedRun.get().status).toBe('running');
    expect(await saved()).toHaveLength(1);
  });
});

describe('the clock', () => {
  test('set back while the app is dead, it carries on from when it was last in front', async () => {
    await begin();
    await until(40);
    phone.lock();
    await until(41);
    phone.kill();
    shiftClock(-HOUR_MS);
    await launch();
    await until(46);
    expect(app.currentRunView().elapsedSec).toBe(45);
  });

  test('set back by a few seconds, nothing is lost', async () => {
    await begin();
    await until(40.5);
    shiftClock(-3000);
    await until(45);
    expect(app.currentRunView().elapsedSec).toBe(45);
  });
});

describe('the tick', () => {
  test("falls on the run's own seconds, and rests while it is paused", async () => {
    await begin();
    await until(0.3);
    await app.pauseRun();
    const ticks: number[] = [];
    app.onRunTick(() => ticks.push(performance.now()));
    await until(5);
    await app.resumeRun();
    await until(7);
    expect(ticks).toEqual([5000, 5700, 6700]);
  });

  test('redraws the clock each second, and the rest only when it changes', async () => {
    await switchOn('android');
    await begin();
    const [clock, screen] = [jest.fn(), jest.fn()];
    const hooks = [
      renderHook(() => clock(app.useRunView()?.elapsedSec)),
      renderHook(() => screen(app.useRunValue((view) => view.status))),
    ];
    for (const seconds of [1, 2]) await act(() => until(seconds));
    await act(async () => {
      phone.lock();
      await until(50);
      await unlock();
    });
    await act(() => app.discardRun());
    expect(clock.mock.calls.flat()).toEqual([0, 1, 2, 50, undefined]);
    expect(screen.mock.calls.flat()).toEqual(['running', undefined]);
    hooks.forEach(({ unmount }) => unmount());
  });
});

test('signing in while Pause is being saved loses neither, and takes no other account’s run', async () => {
  await begin();
  await until(30);
  await Promise.all([app.pauseRun(), app.adoptRun(7)]);
  expect(app.savedRun.get()).toMatchObject({ status: 'paused', profileId: 7 });
  expect(await app.adoptRun(8)).toMatchObject({ profileId: 7 });
});
