import { expect, test, type Page } from '@playwright/test';

import { firstRun, lockUntil, shown } from './helpers/app';

/** A morning, counted from Monday 9 March 2026. The clocks go forward at the end of week 3. */
const morning = (week: number, weekday: number) =>
  Date.parse('2026-03-09T07:00Z') + ((week - 1) * 7 + weekday - 1) * 86_400_000;

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

async function startPlan(page: Page, preset: string, units: string) {
  // A plan's steps set records, and each opens the share card.
  await page.addLocatorHandler(shown(page, 'share-done'), (done) => done.click());
  await firstRun(page, { at: new Date(morning(1, 1)).toISOString(), units });
  await shown(page, 'tab-PlansTab').click();
  await shown(page, `plan-preset-${preset}`).click();
  await shown(page, 'plan-start').click();
  await shown(page, 'safety-check').click();
  await shown(page, 'safety-continue').click();
  await expect(shown(page, 'plan-weeks-done')).toContainText('0/');
  await shown(page, 'tab-TodayTab').click();
}

async function save(page: Page) {
  await shown(page, 'session-save').click();
  await expect(shown(page, 'session-save')).toHaveCount(0);
}

/** Starts from the plan's card, locks the phone for the target's length, and saves. */
async function timeSession(page: Page, seconds: number, water?: string) {
  await shown(page, 'today-plan-begin').click();
  if (water) await shown(page, 'timer-water').fill(water);
  await expect(shown(page, 'timer-begin')).toContainText(clock(seconds));
  await shown(page, 'timer-begin').click();
  await expect(shown(page, 'timer-elapsed')).toBeVisible();
  await lockUntil(page, (await page.evaluate(() => Date.now())) + seconds * 1000);
  await shown(page, 'timer-finish').click();
  await save(page);
}

async function logAsPlanned(page: Page, water?: string) {
  await shown(page, 'today-plan-log').click();
  if (water) await shown(page, 'field-water').fill(water);
  await save(page);
}

test('a beginner finishes the shower plan, with a week of illness', async ({ page }) => {
  test.slow();
  await startPlan(page, 'shower', 'c');
  const advice = shown(page, 'today-plan-advice');
  const illWeek = 4;

  for (const [index, target] of [30, 45, 60, 75, 60, 75, 90, 105, 120].entries()) {
    const week = index + 1;
    if (week > 1) await lockUntil(page, morning(week, 1));
    await expect(advice).toContainText(`${clock(target)} today`);
    if (week === illWeek) continue;
    if (week === illWeek + 1) await expect(advice).toContainText('a step easier than 1:15');

    await timeSession(page, target);
    await expect(shown(page, 'plan-effect')).toContainText('day 1 of 3');
    for (const weekday of [3, 5]) {
      await lockUntil(page, morning(week, weekday));
      await logAsPlanned(page);
    }
    await expect(shown(page, 'plan-effect')).toContainText('it completes');
  }

  await shown(page, 'tab-PlansTab').click();
  await expect(shown(page, 'plan-weeks-done')).toHaveText('8/8');
  await page.getByRole('button', { name: 'Show all 9 weeks' }).click();
  await expect(page.getByText('No day counted, so the target eased to 1:00.')).toBeVisible();
  await page.getByRole('button', { name: 'Keep it up at 2:00' }).click();
  await expect(shown(page, 'plan-weeks-done')).toHaveText('0/8');
  await expect(shown(page, 'plan-target')).toHaveText('2:00');
});

test('a Fahrenheit user steps down to 50 °F, repeating a week that was too warm', async ({
  page,
}) => {
  test.slow();
  await startPlan(page, 'colder', 'f');
  const warmWeek = 3;

  for (const [index, degrees] of [60, 58, 56, 56, 54, 52, 50].entries()) {
    const week = index + 1;
    if (week > 1) await lockUntil(page, morning(week, 1));
    await expect(shown(page, 'today-plan-advice')).toContainText(`2:00 at ${degrees} °F today`);
    await (week <= 2 ? timeSession(page, 120, String(degrees)) : logAsPlanned(page));

    await lockUntil(page, morning(week, 3));
    await logAsPlanned(page, String(degrees + (week === warmWeek ? 1.5 : 0.8)));
    await expect(shown(page, 'plan-effect')).toContainText(
      week === warmWeek ? 'warmer than 56 °F' : 'day 2 of 3',
    );
    await lockUntil(page, morning(week, 5));
    await logAsPlanned(page);
  }

  await expect(shown(page, 'plan-effect')).toContainText('it completes your plan');
  await shown(page, 'tab-PlansTab').click();
  await expect(shown(page, 'plan-weeks-done')).toHaveText('6/6');
});
