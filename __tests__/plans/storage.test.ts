import { AppState } from 'react-native';

import { sessionAt } from '@/__tests__/helpers/sessions';
import { presetTerms } from '@/core/plans/presets';
import { db, transact } from '@/db/connection';
import { recordVersions } from '@/db/schema/record-versions';
import { notifications } from '@/lib/notifications/notifications';
import { chooseReminder } from '@/lib/plans/chosen-reminders';
import { readCurrentPlans, readPlanSessions, readPlans } from '@/lib/plans/plan-reads';
import { putPlanRows } from '@/lib/plans/plan-rows';
import { deletePlan, endPlan, startPlan } from '@/lib/plans/plan-writes';
import { startPlans } from '@/lib/plans/start-plans';
import { LOCAL_PROFILE_ID, loadProfile } from '@/lib/profiles/active-profile';
import { saveSession } from '@/lib/sessions/session-writes';
import { loadDeviceValues } from '@/lib/storage/device-value';

import { planOf } from './plan-log';

jest.mock('@/lib/notifications/notifications', () => ({
  notifications:
    require('@/lib/notifications/recording-notifications').createRecordingNotifications(),
}));

const start = (preset) => startPlan(presetTerms(preset, 'C'));
const arrive = (plans) => transact((tx) => putPlanRows(tx, LOCAL_PROFILE_ID, plans));
const currentIds = async () => (await readCurrentPlans()).map(({ id }) => id);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-03-09T06:00') });
  await loadDeviceValues();
  await loadProfile();
});
afterEach(() => jest.useRealTimers());

it('runs one cold and one heat plan, and stamps each change for sync', async () => {
  const [shower, sauna, tub] = [await start('shower'), await start('sauna'), await start('tub')];
  expect(await currentIds()).toEqual([tub, sauna]);
  await deletePlan(shower);
  const versions = await db.select().from(recordVersions);
  expect(Object.fromEntries(versions.map(({ id, deleted }) => [id, deleted]))).toEqual({
    [shower]: true,
    [sauna]: false,
    [tub]: false,
  });
});

it('stores a plan from the server as it came, without a stamp', async () => {
  const plan = planOf('colder', { stayWeeks: ['2026-03-09'] }, 'F');
  await arrive([plan]);
  expect(await readPlans()).toEqual([plan]);
  expect(await db.select().from(recordVersions)).toEqual([]);
});

it('never revives a plan that a synced one displaced', async () => {
  const newer = planOf('tub', { createdAt: 2 });
  await arrive([planOf('shower'), newer]);
  expect(await currentIds()).toEqual([newer.id]);
  await deletePlan(newer.id);
  expect(await currentIds()).toEqual([]);
});

it('lets a new plan replace one from a phone whose clock ran ahead', async () => {
  await arrive([planOf('tub', { createdAt: Date.now() + 86_400_000 })]);
  const shower = await start('shower');
  expect(await currentIds()).toEqual([shower]);
});

it('reads only the sessions of the plan’s activities and dates', async () => {
  const needed = [
    sessionAt('2026-03-09T07:00'),
    sessionAt('2026-03-10T07:00', { activity: 'contrast' }),
  ];
  const others = [
    sessionAt('2026-03-08T07:00'),
    sessionAt('2026-03-11T07:00'),
    sessionAt('2026-03-09T08:00', { activity: 'sauna' }),
  ];
  for (const session of [...needed, ...others]) await saveSession(session);
  expect(await readPlanSessions(planOf('tub', { endedAt: '2026-03-10' }))).toEqual(needed);
});

it('keeps reminders in step with the log and the plan, and leaves cues alone', async () => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const pendingTimes = async () => {
    await jest.advanceTimersByTimeAsync(1_000);
    const reminders = [...notifications.pending.values()].filter(
      ({ kind }) => kind === 'plan_reminder',
    );
    return reminders.map(({ at }) => at).sort();
  };
  await notifications.schedule(Date.now() + 60_000, 'Halfway', { id: 'cue:1', kind: 'halfway' });
  const stop = startPlans();
  const id = await start('shower');
  expect(await pendingTimes()).toEqual([]);

  await chooseReminder(id, { weekdays: [1, 3, 5], time: '07:00' });
  expect(await pendingTimes()).toHaveLength(16);
  expect((await pendingTimes())[0]).toBe(Date.parse('2026-03-09T07:00'));

  notifications.calls.length = 0;
  await saveSession(sessionAt('2026-03-09T05:50', { activity: 'cold_shower' }));
  expect((await pendingTimes())[0]).toBe(Date.parse('2026-03-11T07:00'));
  expect(notifications.calls.map(({ method }) => method)).toEqual(['cancel', 'schedule']);

  await endPlan(id);
  await pendingTimes();
  expect(await notifications.pendingIds()).toEqual(['cue:1']);
  stop();
});
