import { expect, test } from '@playwright/test';

import { lockUntil, shown } from '../helpers/app';
import { followPlan, morning, skipShareCards } from '../tour/plans-leg';
import { touristOn, type Tourist } from '../tour/tourist';

const EVENING_MS = 11.5 * 3_600_000;

/** The plan's days and the water in each week. The third week falls short, and is repeated. */
const WEEKS = [
  { days: [1, 3, 5], water: '10.0' },
  { days: [1, 4, 6], water: '9.2' },
  { days: [2, 5], water: '8.5' },
  { days: [1, 3, 6], water: '8.1' },
  { days: [1, 3, 5], water: '7.4' },
  { days: [1, 3], water: '6.8' },
];

test.use({ deviceScaleFactor: 1.5 });

async function logSauna(you: Tourist, week: number, weekday: number) {
  await lockUntil(you.page, morning(week, weekday) + EVENING_MS);
  await you.tap('log-session', 'activity-sauna');
  await you.fill({ 'field-duration': '18:00', 'field-sauna': '82' });
  await you.save();
}

test('the README’s pictures', async ({ page }) => {
  test.slow();
  const you = await touristOn(page, 'en');
  const shoot = (name: string) => page.screenshot({ path: `docs/images/${name}.png` });

  await you.arrive(morning(1, 1));
  await skipShareCards(you);
  await you.tap('skip-account', 'tab-PlansTab', 'plan-preset-tub', 'plan-start');
  await you.tap('safety-check', 'safety-continue', 'tab-TodayTab');
  for (const [index, { days, water }] of WEEKS.entries()) {
    await followPlan(you, index + 1, days, water);
  }
  await logSauna(you, WEEKS.length, 3);
  await logSauna(you, WEEKS.length, 4);

  await lockUntil(page, morning(WEEKS.length, 5) - 60_000);
  await page.reload();
  await you.see('today-plan-begin');
  await page.waitForLoadState('networkidle');
  await shoot('today');

  await you.tap('tab-PlansTab');
  await you.see('plan-target');
  await shoot('plan');

  await you.tap('plan-begin');
  await you.see('timer-begin');
  await page.clock.pauseAt(morning(WEEKS.length, 5));
  await you.tap('timer-begin');
  await you.see('timer-elapsed');
  // Only a browser shows this warning, and the picture stands for the phone.
  await page.addStyleTag({ content: '[data-testid="cue-problem-browser"] { display: none }' });
  await you.wait(52);
  await expect(shown(page, 'timer-elapsed')).toHaveText('0:52');
  await shoot('timer');
});
