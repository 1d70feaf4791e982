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
import { pass } from '@/__tests__/helpers/phone/clock';
import { phone } from '@/__tests__/helpers/phone/phone';
import { system } from '@/__tests__/helpers/phone/system';
import { HOUR_MS } from '@/core/calendar';
import { createRecordingNotifications } from '@/lib/notifications/recording-notifications';

const LONGEST_CONTRAST = {
  activity: 'contrast',
  rounds: 6,
  heatSec: 1200,
  coldSec: 600,
  leadInSec: 10,
  changeoverSec: 30,
} as const;

const remind = (day) =>
  app.notifications.schedule(BEGIN_AT + day * 24 * HOUR_MS, 'Dip', {
    id: `plan:${day}`,
    kind: 'plan_reminder',
  });

describe('a 2:00 run hands the system cues for 1:00 and 2:00, with sound', () => {
  test('iOS gets time-sensitive intervals', async () => {
    await switchOn('ios');
    await begin();
    const cue = (seconds, title, sound) => ({
      content: { title, sound, interruptionLevel: 'timeSensitive' },
      trigger: { type: 'timeInterval', seconds },
    });
    expect(phone.pending).toMatchObject([
      cue(60, 'Halfway', 'cue_halfway.wav'),
      cue(120, 'Time’s up', 'cue_times_up.wav'),
      cue(180, 'The timer is still running', 'cue_still_running.wav'),
    ]);
  });

  test('Android gets alarm clocks, each on an alarm channel with its own sound', async () => {
    await switchOn('android');
    await begin();
    const kinds = ['halfway', 'times_up', 'still_running'];
    expect(phone.pending.map(({ trigger }) => trigger)).toEqual(
      kinds.map((kind, index) => ({
        type: 'date',
        date: BEGIN_AT + (index + 1) * 60_000,
        delivery: 'alarmClock',
        channelId: `${kind}_v1`,
      })),
    );
    const channels = [...system.channels.values()];
    expect(channels).toMatchObject(
      kinds.map((kind) => ({ sound: `cue_${kind}.wav`, audioAttributes: { usage: 4 } })),
    );
    expect(new Set(channels.map((channel) => String(channel.vibrationPattern))).size).toBe(3);
  });

  test('the recording version keeps the same calls', async () => {
    await switchOn('ios');
    const recording = createRecordingNotifications();
    Object.assign(app.notifications, recording);
    await begin();
    expect([...recording.pending.values()].slice(0, 2)).toMatchObject([
      { kind: 'halfway', at: BEGIN_AT + 60_000 },
      { kind: 'times_up', at: BEGIN_AT + 120_000 },
    ]);
    await app.pauseRun();
    await pass(0);
    expect(recording.pending.size).toBe(0);
    expect(recording.calls.filter(({ method }) => method === 'cancel')).toHaveLength(3);
  });
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => switchOn(os));

  test('the longest run and 16 reminders fit together, and reminders are left alone', async () => {
    for (let day = 1; day <= 16; day++) await remind(day);
    await begin(LONGEST_CONTRAST);
    await app.goToNextPhase();
    await pass(0);
    expect(phone.pending).toHaveLength(16 + 36);
    await app.finishRun();
    await pass(0);
    expect(await app.notifications.pendingIds()).toHaveLength(16);
  });

  test('a reminder is an ordinary notification', async () => {
    await remind(1);
    expect(phone.pending[0].trigger.delivery).toBeUndefined();
    expect(phone.pending[0].content.interruptionLevel).toBeUndefined();
    await pass(25 * HOUR_MS);
    expect(phone.heard).toMatchObject([{ sound: 'default' }]);
  });

  test('Finish takes the delivered cues out of the tray, and leaves a reminder there', async () => {
    await app.notifications.schedule(BEGIN_AT + 1000, 'Dip', {
      id: 'plan:0',
      kind: 'plan_reminder',
    });
    await begin();
    lock();
    await until(200);
    await unlock();
    expect(system.presented.size).toBe(4);
    await app.finishRun();
    await pass(0);
    expect([...system.presented.keys()]).toEqual(['plan:0']);
  });

  test('cues outlive a reboot', async () => {
    await begin();
    await until(10);
    phone.reboot();
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });

  test('after a force stop, opening the app arms the cues again', async () => {
    await begin();
    phone.forceStop();
    await until(30);
    await launch();
    lock();
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });

  test('a cue due within 2 s is left alone', async () => {
    await begin();
    await until(58.5);
    const [halfway, timesUp] = phone.pending;
    await app.reconcileCues();
    expect(phone.pending).toContain(halfway);
    expect(phone.pending.some((request) => request === timesUp)).toBe(false);
  });

  test('a background task can pause and resume with the app dead', async () => {
    const inTask = async (action) => {
      await launch('background');
      await app[action]();
      await app.reconcileCues();
      phone.kill();
    };
    await begin();
    phone.kill();
    await until(30);
    await inTask('pauseRun');
    await until(100);
    await inTask('resumeRun');
    await until(200);
    expect(heard()).toEqual(['halfway 130', 'times_up 190']);
  });

  test('a cue that falls due while Resume is being handed over still sounds', async () => {
    await begin();
    await until(59.95);
    await app.pauseRun();
    await until(70);
    phone.settings.callMs = 60;
    await app.resumeRun();
    phone.lock();
    await until(80);
    expect(phone.heard).toMatchObject([{ sound: 'halfway', by: 'system' }]);
    expect(phone.heard[0].at - BEGIN_AT).toBeLessThan(71_000);
  });

  test('permission granted in the middle of a run covers the rest of it', async () => {
    phone.settings.permission = 'denied';
    await begin();
    lock();
    await until(70);
    phone.settings.permission = 'granted';
    await unlock();
    lock();
    await until(130);
    expect(heard()).toEqual(['times_up 120']);
  });

  test('while locked the app has no timer set and makes no call', async () => {
    await begin();
    const onTick = jest.fn();
    app.onRunTick(onTick);
    await until(5);
    expect(onTick).toHaveBeenCalledTimes(5);
    phone.lock();
    await pass(0);
    onTick.mockClear();
    system.calls.length = 0;
    expect(system.events.filter(({ kind }) => kind !== 'system')).toEqual([]);
    await until(600);
    expect(onTick).not.toHaveBeenCalled();
    expect(system.calls).toEqual([]);
  });
});

describe('Android alarms', () => {
  beforeEach(() => switchOn('android', { exactAlarms: false, allowsWhenAsked: false }));

  test('granting exact alarms in the settings upgrades the cues that are already set', async () => {
    await begin();
    lock();
    phone.settings.exactAlarms = true;
    await unlock();
    lock();
    await until(130);
    expect(heard()).toEqual(['halfway 60', 'times_up 120']);
  });

  test('a late alarm is not cancelled because its time has passed', async () => {
    await begin();
    lock();
    await until(125);
    await unlock();
    lock();
    await until(300);
    expect(heard()).toEqual(['halfway 240', 'times_up 300']);
  });

  test('a late alarm does not repeat a cue that the app played', async () => {
    await begin();
    await until(70);
    lock();
    await until(250);
    expect(heard()).toEqual(['halfway 60']);
  });
});

test('a cue passes a Focus on iOS, and "alarms only" on Android', async () => {
  for (const os of ['ios', 'android'] as const) {
    await switchOn(os, { focus: true, interruptionFilter: 4 });
    await app.discardRun();
    await begin();
    lock();
    await until(60);
    expect(heard()).toEqual(['halfway 60']);
  }
});
