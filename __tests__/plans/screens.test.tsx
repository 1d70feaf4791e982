import { act, screen } from '@testing-library/react-native';

import { answerDialogs, fill, openApp, pass, pick, tap } from '@/__tests__/helpers/app';
import { transact } from '@/db/connection';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { chosenReminders } from '@/lib/plans/chosen-reminders';
import { readPlans } from '@/lib/plans/plan-reads';
import { putPlanRows } from '@/lib/plans/plan-rows';
import { LOCAL_PROFILE_ID } from '@/lib/profiles/active-profile';
import { deleteSession, writeSessions } from '@/lib/sessions/session-writes';

import { dayOf, logOf, planOf, thrice } from './plan-log';

const shower = planOf('shower');

const type = (field, text) => fill(`plan-field-${field}`, text);
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const reads = (id, text) => expect(screen.getByTestId(id)).toHaveTextContent(text);

const openOn = (date, plans = [], sessions = [], path = '/plans') =>
  openApp({
    now: `${date}T18:00`,
    path,
    sessions,
    prepare: () => transact((tx) => putPlanRows(tx, LOCAL_PROFILE_ID, plans)),
  });

async function change(write) {
  await act(write);
  await pass();
}

it('takes a beginner from a preset, through the safety rules, to a first counted day', async () => {
  await openOn(dayOf(1));
  await tap('plan-preset-shower');
  expect(screen.getAllByTestId('plan-step')).toHaveLength(8);
  sees('6:45 min a week');
  await tap('plan-start');
  await tap('safety-check');
  expect(await readPlans()).toEqual([]);
  await tap('safety-continue');
  reads('plan-target', '0:30');
  reads('plan-weeks-done', '0/8');

  await tap('plan-log');
  await tap('session-save');
  sees('That counted: day 1 of 3 this week.');
  reads('today-plan-advice', 'Done for today. 2 more days complete the week.');
  expect(screen.queryByTestId('today-plan-begin')).toBeNull();
});

it('refuses a custom plan out of bounds, with the reason, and keeps what was typed', async () => {
  await openOn(dayOf(1), [shower]);
  await tap('plan-preset-colder');
  sees(/ends your current plan, Cold showers/);
  await tap('plan-customise');
  await type('weeks', '12');
  sees(/The last step would be 4.°C/);
  await type('holdSec', '9:00');
  await tap('plan-start');
  expect(screen.getAllByText(/Enter a time from 0:30 to 2:30/)).toHaveLength(2);
  expect(screen.getByTestId('plan-field-holdSec')).toHaveDisplayValue('9:00');

  await type('holdSec', '1:30');
  await type('startValue', '14,5');
  await tap('plan-field-stepPerWeek-minus');
  await tap('plan-start');
  await tap('safety-check');
  await tap('safety-continue');
  reads('plan-target', /14.5.°C/);
  expect(await readPlans()).toMatchObject([
    { startValue: 14.5, stepPerWeek: 0.5, weeks: 12, holdSec: 90, endedAt: null },
    { id: shower.id, endedAt: dayOf(1) },
  ]);
});

it('offers a start from recent sessions, and previews what the water allows', async () => {
  await openOn(dayOf(2), [], logOf(planOf('tub'), [[125, 130, 140]]));
  await tap('plan-preset-tub');
  await tap('Start from 2:10');
  sees('2:10 to 3:55 · 3 days a week · 8 weeks');
  await type('usualWaterTemp', '5');
  sees(/In water at 5.0.°C, a target is never longer than 2:30/);
});

it('is corrected at once when a session is deleted, back-logged or edited', async () => {
  const log = logOf(shower, [thrice(30), thrice(45)]);
  await openOn(dayOf(3), [shower], log);
  reads('plan-target', '1:00');
  await change(() => deleteSession(log[0].id));
  reads('plan-target', '0:45');
  reads('plan-weeks-done', '1/8');

  await change(() => transact((tx) => writeSessions(tx, [{ ...log[0], durationSec: 20 }])));
  await tap('Week of 9 Mar · 0:30');
  await tap('Did not count: it was under 0:27, for a target of 0:30.');
  await fill('field-duration', '0:30');
  await tap('session-save');
  await tap('tab-PlansTab');
  reads('plan-weeks-done', '2/8');
});

it('shortens today’s swim for the water last logged, and opens the timer with the plan', async () => {
  const swim = planOf('swim', { startValue: 100 });
  const sauna = planOf('sauna');
  await openOn(
    dayOf(1, 2),
    [swim, sauna],
    logOf(swim, [[{ durationSec: 45, waterTemp: 150 }]]),
    '',
  );
  sees(/0:45 today, shortened from 1:40 because the water is 1.5.°C/);
  await tap('Sauna time');
  reads('plan-target', '8:00');
  await tap('plan-begin');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Timer',
    params: { activity: 'sauna', planId: sauna.id },
  });
});

it('stays on a step, ends a plan, and deletes it from the earlier plans', async () => {
  answerDialogs('yes');
  await openOn(dayOf(1, 4), [shower], logOf(shower, [thrice(30)]));
  await tap('plan-stay');
  reads('plan-advice', /You have chosen to stay on 0:30/);
  await tap('plan-stay');
  reads('plan-advice', /On Monday you move to 0:45/);

  await tap('plan-end');
  await tap('earlier-plan');
  sees('The plan ended with 3 of 3 days counted.');
  await tap('Delete this plan');
  sees('Build up at your own pace');
  expect(await readPlans()).toEqual([]);
});

it('sets reminders on chosen weekdays, at a chosen time', async () => {
  await openOn(dayOf(1), [shower]);
  await tap('Remind me');
  await tap('plan-reminder-day-6');
  await tap('plan-reminder-day-1');
  await pick('plan-reminder-time', '2026-03-09T18:30');
  expect(chosenReminders.get()[shower.id]).toEqual({ weekdays: [3, 5, 6], time: '18:30' });
  await tap('Remind me');
  expect(chosenReminders.get()[shower.id]).toBeUndefined();
});

it('sums up a finished plan and keeps it up', async () => {
  const plan = planOf('shower', { weeks: 4 });
  await openOn(dayOf(5), [plan], logOf(plan, [30, 45, 60, 75].map(thrice)), '');
  await tap('Plan finished');
  await tap('Show all 4 weeks');
  sees('Done, so you moved on to 0:45.');
  await tap('Keep it up at 1:15');
  reads('plan-advice', '1:15 today: this plan keeps you at the same time.');
  sees(/4 of 4 weeks done/);
});

it('offers a fresh start after a lapse, by way of the safety rules', async () => {
  await openOn(dayOf(8), [shower], logOf(shower, [thrice(30)]));
  await tap('Start afresh');
  await tap('safety-check');
  await tap('safety-continue');
  await tap('plan-start');
  reads('plan-advice', '0:30 today: your first step.');
});

it('says so when a link names no plan', async () => {
  await openOn(dayOf(1), [], [], '/plans/earlier/gone');
  await tap('See your plans');
  sees('Build up at your own pace');
});
