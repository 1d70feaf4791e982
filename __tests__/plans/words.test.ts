import { replay } from '@/core/plans/progress';
import { problemText } from '@/lib/plans/field-words';
import { effectOf, outcomeText, verdictText } from '@/lib/plans/history-words';
import { adviceForToday, targetReason } from '@/lib/plans/target-reason';

import { dayOf, logOf, planOf, thrice } from './plan-log';

const plain = (text) => text.replaceAll('\u00a0', ' ');
const on = (plan, weeks, week, weekday = 1) =>
  replay(plan, logOf(plan, weeks), dayOf(week, weekday));

const shower = planOf('shower');
const steady = planOf('shower', { stepPerWeek: 0 });
const swim = planOf('swim', { startValue: 100 });
const colder = planOf('colder', {}, 'F');
const coldDip = { durationSec: 45, waterTemp: 150 };
const dipAt = (waterTemp) => ({ durationSec: 120, waterTemp });
const badDay = { durationSec: 30, feel: 1 };

it.each([
  [on(shower, [], 1), null, '0:30 today: your first step.'],
  [on(shower, [], 2), null, '0:30 today: your first step.'],
  [on(steady, [thrice(30)], 2), null, '0:30 today: this plan keeps you at the same time.'],
  [on(shower, [thrice(30)], 2), null, '0:45 today, up from 0:30 because you finished last week.'],
  [on(shower, [[30]], 2), null, '0:30 today, the same as last week, when 1 of 3 days counted.'],
  [on(shower, [thrice(30)], 3), null, 'a step easier than 0:45 because no day counted last week'],
  [on(shower, [[30, 30, badDay]], 2), null, 'the same as last week because a session felt bad'],
  [on(swim, [], 1), 150, '0:45 today, shortened from 1:40 because the water is 1.5 °C.'],
  [on(swim, [], 1), null, '0:30 today, shortened from 1:40 until you enter the water temperature.'],
  [on(swim, [[coldDip, coldDip]], 2), 900, 'because the water shortened your target'],
  [on(planOf('tub', { startValue: 90, usualWaterTemp: 200 }), [], 1), null, 'usually 2.0 °C'],
  [on(colder, [thrice(dipAt(1556))], 2), null, '2:00 at 58 °F today, down from 60 °F'],
  [on(colder, [], 1), 1700, 'Aim for 60 °F this week.'],
  [on(colder, [], 1), 200, 'the water is 35.6 °F. This week asks only for 60 °F.'],
])('says why the target is what it is (%#)', (progress, water, reason) => {
  expect(plain(targetReason(progress, water))).toContain(reason);
});

it.each([
  [on(shower, [[30]], 1), 'Done for today. 2 more days complete the week.'],
  [on(shower, [thrice(30)], 1, 4), 'more is optional. On Monday you move to 0:45.'],
  [on(shower, [[30, 30, badDay]], 1, 4), 'A session felt bad, so you stay on 0:30 next week.'],
  [on(steady, [thrice(30)], 1, 4), 'This week is done, and more is optional.'],
  [on(shower, [], 1, 6), 'Your first full week starts on Monday.'],
  [on(shower, [thrice(30)], 2, 6), 'no need to catch up. One day keeps you on this step.'],
  [on(shower, [thrice(30), [45]], 2, 7), 'no need to catch up. You stay on this step.'],
])('says what today asks (%#)', (progress, advice) => {
  expect(adviceForToday(progress, null)).toContain(advice);
});

it('tells each past week in a sentence', () => {
  const sentences = (progress) => progress.pastWeeks.map((week) => outcomeText(progress, week));
  expect(sentences(on(shower, [[], thrice(30), [45], []], 5))).toEqual([
    'No day counted, so the target stayed the same.',
    'Done, so you moved on to 0:45.',
    '1 of 3 days counted, so you repeated the week.',
    'No day counted, so the target eased to 0:30.',
  ]);
  expect(sentences(on(steady, [thrice(30)], 2))).toEqual(['Done.']);
});

it('counts the one day of a plan that ended in the singular', () => {
  const progress = { ...on({ ...shower, daysPerWeek: 1 }, [[30]], 1, 7), status: 'ended' };
  expect(outcomeText(progress, progress.week)).toBe('The plan ended with 1 of 1 day counted.');
});

it('says why a session did or did not count', () => {
  const verdicts = (progress) =>
    progress.week.visits.map((visit) => plain(verdictText(progress, progress.week, visit)));
  expect(
    verdicts(
      on(
        colder,
        [[dipAt(1700), dipAt(null), { durationSec: 100, waterTemp: 1500 }, coldDip]],
        1,
        7,
      ),
    ),
  ).toEqual([
    'Did not count: the water was warmer than 60 °F.',
    'Did not count: it has no water temperature. Tap to add one.',
    'Did not count: it was under 1:48, for a target of 2:00.',
    'Counted. The water shortened the target to 0:45.',
  ]);
});

it.each([
  [[[30]], 1, 'That counted: day 1 of 3 this week.'],
  [[thrice(30)], 1, 'That counted, and it completes the week.'],
  [[[30, 30, 30, 30]], 1, 'That week was already done'],
  [[[30]], 2, 'That counted for the week of 9 Mar'],
  [[thrice(30), thrice(45)], 2, 'That counted, and it completes your plan.'],
  [[[20]], 1, 'as it was under 0:27. Getting out early is always fine.'],
])('says what saving the last of %j did', (weeks, week, message) => {
  const plan = planOf('shower', { weeks: 2 });
  const log = logOf(plan, weeks);
  const progress = replay(plan, log, dayOf(week, 7));
  expect(effectOf(progress, log.at(-1).id).message).toContain(message);
  expect(effectOf(progress, 'another')).toBeNull();
});

it.each([
  [shower, 'startValue', 'Enter a time from 0:10 to 3:00, as minutes:seconds.'],
  [shower, 'weeks', 'Enter a whole number from 2 to 12.'],
  [colder, 'stepPerWeek', 'Enter a value from 1 °F to 2 °F.'],
  [planOf('tub'), 'usualWaterTemp', 'Enter a value from −2.0 °C to 40.0 °C.'],
  [
    { ...colder, weeks: 12 },
    'lastStep',
    'would be 38 °F, and this plan goes no further than 41 °F',
  ],
])('names the bounds that a number broke (%#)', (terms, problem, message) => {
  expect(plain(problemText(terms, problem))).toContain(message);
});
