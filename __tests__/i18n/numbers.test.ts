import { t } from '@/lib/i18n/i18n';

test('large numbers in a string are grouped, but a year or a line number is not', () => {
  expect(t('logbook.sessionCount', { count: 20_000 })).toBe('20,000 sessions');
  expect(t('logbook.sessionCount', { count: 20_000, lng: 'de' })).toMatch(/^20\.000\s/);
  expect(t('challenges.progress', { total: 950, goal: 10_000 })).toBe('950/10,000');
  expect(t('logbook.heatmap.days', { count: 2, year: 2027 })).toBe('Sessions on 2 days in 2027');
  expect(t('csv.rowProblem', { line: 1200, problem: 'x' })).toBe('Line 1200: x');
});
