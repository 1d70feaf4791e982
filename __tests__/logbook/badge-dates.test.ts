import fc from 'fast-check';

import { addDays } from '@/core/calendar';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { transact } from '@/db/connection';
import { sessions as table } from '@/db/schema/sessions';
import { readTotals } from '@/lib/logbook/totals';
import { loadProfile } from '@/lib/profiles/active-profile';
import { writeSessions } from '@/lib/sessions/session-writes';

import { sessionAt } from '../helpers/sessions';

const nameOf = ({ group, threshold }) => `${group} ${threshold}`;
const add = (log) => transact((tx) => writeSessions(tx, log));

async function readBadges(rule = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...rule };
  return (await readTotals(settings, '2027-01-06')).badges;
}

async function readDates(rule = {}) {
  const dated = (await readBadges(rule)).filter(({ earnedOn }) => earnedOn);
  return Object.fromEntries(dated.map((badge) => [nameOf(badge), badge.earnedOn]));
}

beforeEach(loadProfile);

test('a week in a row is earned on the day that the week came to count', async () => {
  const days = ['12-21', '12-22', '12-28', '12-30', '12-31'];
  await add(days.map((day) => sessionAt(`2026-${day}T07:00`)));
  expect(await readDates({ weekRuleMinSessions: 2 })).toEqual({
    'sessions 1': '2026-12-21',
    'sessions 3': '2026-12-28',
    'sessions 5': '2026-12-31',
    'coldMinutes 11': '2026-12-30',
    'weeks 2': '2026-12-30',
  });
});

test('each date is the day on which the badge first showed as earned', async () => {
  const visit = fc.record({
    gap: fc.constantFrom(0, 1, 1, 1, 2, 6, 15),
    activity: fc.constantFrom('ice_bath' as const, 'sauna' as const),
    durationSec: fc.integer({ min: 1, max: 1500 }),
  });
  const rules = fc.record({ weekRuleMinSessions: fc.nat(2), weekRuleMinMinutes: fc.nat(20) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(visit, { minLength: 20, maxLength: 30 }),
      rules,
      async (log, rule) => {
        await transact(async (tx) => void (await tx.delete(table)));
        const firstSeen = {};
        let day = '2026-02-01';
        for (const { gap, ...fields } of log) {
          day = addDays(day, gap);
          await add([sessionAt(`${day}T07:00`, fields)]);
          for (const badge of await readBadges(rule)) {
            if (badge.earned) firstSeen[nameOf(badge)] ??= day;
          }
        }
        expect(await readDates(rule)).toEqual(firstSeen);
      },
    ),
    { seed: 1, numRuns: 10 },
  );
});
