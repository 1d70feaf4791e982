import fc from 'fast-check';

import { addDays } from '@/core/calendar';
import { formatDuration, parseDuration } from '@/core/duration';
import { parseDecimal } from '@/core/numbers';
import { suggestedRange } from '@/core/safety/guidance';
import { bestStreak, currentStreak, weekCounts } from '@/core/streaks/streak';
import { fromDegrees, toDegrees } from '@/core/temperature';

test.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  ['-1,5', -1.5],
  ['−1.5', -1.5],
  [' 0 ', 0],
  ['-0', 0],
  ['', null],
  ['.5', 0.5],
  ['1,2,3', NaN],
  ['4e1', NaN],
  ['cold', NaN],
  ['−', NaN],
])('%j reads as the number %p', (text, value) => expect(parseDecimal(text)).toBe(value));

test.each([
  ['2:30', 150],
  ['0:01', 1],
  ['3', 180],
  ['90:00', 5400],
  ['1:02:03', 3723],
  ['2:75', NaN],
  ['2.30', NaN],
  ['1:75:00', NaN],
  ['', NaN],
])('%j reads as %p seconds', (text, seconds) => expect(parseDuration(text)).toBe(seconds));

test('a duration reads back as it is shown', () => {
  for (let seconds = 0; seconds <= 10_800; seconds += 7) {
    expect(parseDuration(formatDuration(seconds))).toBe(seconds);
  }
});

test.each(['C', 'F'])('every tenth of a degree %s comes back as it was typed', (unit) => {
  for (let tenths = -760; tenths <= 2_660; tenths++) {
    expect(toDegrees(fromDegrees(tenths / 10, unit), unit)).toBe(tenths / 10);
  }
});

test.each([
  [400, 120, 240],
  [-100, 30, 30],
  [2_400, 600, 600],
])('water at %i hundredths suggests %i to %i seconds', (water, lowSec, highSec) =>
  expect(suggestedRange(water)).toEqual({ lowSec, highSec }),
);

test.each([
  [0, 0, 0, 0, false],
  [0, 0, 1, 1, true],
  [2, 0, 1, 999, false],
  [0, 11, 3, 659, false],
  [2, 11, 2, 660, true],
  [2, 11, 1, 660, false],
])(
  'asking for %i sessions and %i minutes, a week of %i and %i s counts: %p',
  (weekRuleMinSessions, weekRuleMinMinutes, sessions, coldSec, counts) => {
    const week = { monday: '2027-01-04', sessions, coldSec, heatSec: 0 };
    expect(weekCounts(week, { weekRuleMinSessions, weekRuleMinMinutes })).toBe(counts);
  },
);

test('streaks agree with counting the days one by one', () => {
  const today = '2026-04-10';
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 40 }), (bathed) => {
      const days = bathed.flatMap((did, ago) => (did ? [addDays(today, -ago)] : [])).reverse();
      const runs = bathed.map(Number).join('');
      expect(currentStreak(days, 'day', today)).toBe(/^0?(1*)/.exec(runs)![1].length);
      expect(bestStreak(days, 'day')).toBe(Math.max(...runs.split('0').map((run) => run.length)));
    }),
    { seed: 1, numRuns: 300 },
  );
});
