import type { Leg } from './tourist';

export const timerLeg: Leg = {
  async 'today-empty'(you) {
    await you.arrive(Date.parse('2027-01-06T07:00+01:00'));
    await you.tap('skip-account');
    await you.read('today.emptyTitle');
  },
  async safety(you) {
    await you.tap('start-nature_swim');
    await you.see('safety-check');
  },
  async setup(you) {
    await you.tap('safety-check', 'safety-continue', 'target-120');
    await you.fill({ 'timer-water': '4' });
    await you.see('suggested-range');
  },
  async 'sound-check'(you) {
    await you.tap('sound-check');
    await you.see('sound-check-waiting');
  },
  async 'lead-in'(you) {
    await you.tap('sound-check-cancel', 'setup-leadInSec-plus', 'setup-leadInSec-plus');
    await you.tap('timer-begin');
    await you.read('timer.run.stages.lead_in');
  },
  async running(you) {
    await you.tap('timer-next');
    await you.see('timer-remainder');
    await you.wait(45);
  },
  async paused(you) {
    await you.tap('timer-pause');
    await you.see('timer-paused');
  },
  async 'today-with-run'(you) {
    await you.tap('timer-resume', 'timer-leave');
    await you.see('run-banner');
  },
  async 'times-up'(you) {
    await you.tap('run-banner');
    await you.wait(85);
    await you.see('timer-times-up');
  },
  async 'late-finish'(you) {
    await you.wait(600);
    await you.tap('timer-finish');
    await you.see('late-finish');
  },
  async 'finished-form'(you) {
    await you.tap('late-continue', 'feel-4');
  },
  async 'contrast-setup'(you) {
    await you.save();
    await you.tap('start-contrast');
    await you.see('contrast-total');
  },
  async 'contrast-running'(you) {
    await you.tap('timer-begin');
    await you.see('timer-round');
    await you.wait(250);
  },
  async 'splash-guard'(you) {
    await you.wait(370);
    await you.tap('timer-guard');
    await you.see('timer-unlock');
  },
  async 'contrast-paused'(you) {
    await you.page.getByTestId('timer-unlock').press('Enter');
    await you.tap('timer-pause');
    await you.see('timer-paused');
  },
  async 'contrast-form'(you) {
    await you.tap('timer-finish');
    await you.see('field-round-1');
  },
};
