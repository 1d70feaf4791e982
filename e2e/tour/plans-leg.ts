import { lockUntil, shown } from '../helpers/app';

import type { Leg, Tourist } from './tourist';

/** A morning, counted from Monday 4 January 2027. */
export const morning = (week: number, weekday: number) =>
  Date.parse('2027-01-04T07:10+01:00') + ((week - 1) * 7 + weekday - 1) * 86_400_000;

/** From Today, logs the plan's session on each of these days of a week. */
export async function followPlan(you: Tourist, week: number, weekdays: number[], water = '8') {
  for (const weekday of weekdays) {
    await lockUntil(you.page, morning(week, weekday));
    await you.tap('today-plan-log');
    await you.fill({ 'field-water': water });
    await you.save();
  }
}

/** A plan's steps set records, and each opens the share card. */
export const skipShareCards = ({ page }: Tourist) =>
  page.addLocatorHandler(shown(page, 'share-done'), (done) => done.click());

export const plansLeg: Leg = {
  async presets(you) {
    await you.arrive(morning(1, 1));
    await skipShareCards(you);
    await you.tap('skip-account', 'tab-PlansTab');
    await you.see('plan-preset-tub');
  },
  async 'colder-setup'(you) {
    await you.tap('plan-preset-colder');
    await you.see('plan-step');
  },
  async 'custom-setup'(you) {
    await you.back();
    await you.tap('plan-preset-tub', 'plan-customise');
    await you.fill({ 'plan-field-weeks': '3' });
  },
  async 'first-week'(you) {
    await you.tap('plan-start', 'safety-check', 'safety-continue');
    await you.see('plan-target');
  },
  async 'today-with-plan'(you) {
    await you.tap('tab-TodayTab');
    await followPlan(you, 1, [1, 3, 5]);
    await followPlan(you, 2, [2]);
    await followPlan(you, 3, [1]);
    await you.see('plan-effect');
  },
  async 'timer-with-target'(you) {
    await lockUntil(you.page, morning(3, 3));
    await you.tap('today-plan-begin');
    await you.fill({ 'timer-water': '1' });
    await you.see('timer-plan-reason');
  },
  async 'under-way'(you) {
    await you.back();
    await you.tap('tab-PlansTab');
    await you.read('plans.pastWeeks');
  },
  async finished(you) {
    await you.tap('tab-TodayTab');
    await followPlan(you, 3, [3, 5]);
    await followPlan(you, 4, [1, 3, 5]);
    await you.tap('tab-PlansTab');
    await you.read('plans.summary.finished');
  },
  async earlier(you) {
    await you.press('plans.summary.putAway');
    await you.tap('earlier-plan');
    await you.read('plans.options.delete');
  },
  async 'twelve-weeks'(you) {
    await you.back();
    await you.tap('plan-preset-sauna', 'plan-customise');
    await you.fill({ 'plan-field-weeks': '12' });
    await you.tap('plan-start');
    await you.see('plan-target');
  },
  async lapsed(you) {
    await lockUntil(you.page, morning(12, 1));
    await you.read('plans.summary.lapsed');
  },
};
