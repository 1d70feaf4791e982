import { expect } from '@playwright/test';
import { format, subDays } from 'date-fns';

import { logSession, shown, swipe } from '../helpers/app';

import type { Leg } from './tourist';

const PLACE = 'Sørenga sjøbad';

// This leg talks to the server, so it keeps the real date.
const daysAgo = (days: number, time: string) =>
  `${format(subDays(new Date(), days), 'yyyy-MM-dd')}T${time}`;

/** Six weeks of cooling water and some saunas, and one row that is refused. */
function earlierLog() {
  const rows = Array.from({ length: 18 }, (_, index) => {
    const days = 3 + index * 2 + (index % 3 === 0 ? 0 : 1);
    return index % 3 === 0
      ? `sauna,${daysAgo(days, '18:30')},900,,${78 + (index % 4) * 3}`
      : `nature_swim,${daysAgo(days, '07:15')},${90 + index * 3},${(4.5 + index * 0.3).toFixed(1)},`;
  });
  const header = 'activity,startedAt,durationSec,waterTempC,saunaTempC';
  return [header, ...rows, `ice_bath,${daysAgo(50, '07:00')},120,45,`].join('\n');
}

export const logbookLeg: Leg = {
  welcome: (you) => you.arrive(),
  async 'sign-up-errors'(you) {
    await you.tap('sign-up');
    await expect(shown(you.page, 'auth-handle')).toBeFocused();
  },
  async 'form-with-errors'(you) {
    await you.tap('skip-account', 'log-session');
    await you.fill({ 'field-water': '45' });
    await you.tap('session-save');
    await you.read('sessions.checkFields');
  },
  async 'places-empty'(you) {
    await you.fill({
      'field-start': daysAgo(1, '07:20'),
      'field-duration': '2:00',
      'field-water': '4.2',
    });
    await you.tap('field-place');
    await you.read('places.picker.emptyTitle');
  },
  async 'place-form'(you) {
    await you.tap('place-add');
    await you.fill({ 'place-name': PLACE, 'place-lat': '59.9010, 10.7510' });
  },
  async places(you) {
    await you.tap('place-save');
    await you.save();
    await you.tap('log-session', 'field-place');
    await you.see('place-row');
  },
  async 'edit-place'(you) {
    await you.pressIcon('places.picker.edit', { name: PLACE });
    await you.see('place-delete');
  },
  async 'share-card'(you) {
    await you.back();
    await you.tap('place-row');
    await you.fill({ 'field-duration': '1:45', 'field-water': '3.6' });
    await you.save();
    await you.see('share-card');
  },
  async 'swiped-row'(you) {
    await you.tap('share-done');
    await logSession(you.page, { activity: 'sauna', duration: '15:00' });
    await swipe(you.page, shown(you.page, 'session-row').first(), 'left');
    await you.page.waitForTimeout(400);
  },
  async deleted(you) {
    await you.tap('row-delete');
    await you.see('notice');
  },
  async 'edit-form'(you) {
    await you.press('common.undo');
    await you.tap('session-row');
    await you.see('session-delete');
  },
  async 'friends-signed-out'(you) {
    await you.back();
    await you.tap('tab-FriendsTab');
    await you.read('account.required.title');
  },
  async 'stats-free'(you) {
    await you.tap('tab-StatsTab');
    await you.see('badge-count');
  },
  async 'paywall-signed-out'(you) {
    await you.tap('locked-records');
    await you.see('open-sign-in');
  },
  async 'password-recovery'(you) {
    await you.tap('open-sign-in');
    await you.press('account.forgot');
    await you.tap('recover');
    await you.read('account.errors.recoveryCode');
  },
  async 'recovery-code'(you) {
    await you.press('account.backToSignIn');
    await you.signUp();
  },
  async 'local-log-question'(you) {
    await you.tap('recovery-continue');
    await you.see('join-log');
  },
  async paywall(you) {
    await you.tap('join-log');
    await you.see('buy-monthly');
  },
  async settings(you) {
    await you.tap('buy-monthly');
    await you.see('subscribed');
    await you.back();
    await you.tap('tab-TodayTab', 'open-settings');
    const chooser = you.page.waitForEvent('filechooser');
    await you.tap('csv-import');
    const buffer = Buffer.from(earlierLog());
    await (await chooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer });
    await you.see('import-result');
  },
  async account(you) {
    await you.tap('open-account');
    await you.see('sync-status');
  },
  async stats(you) {
    await you.back();
    await you.tap('tab-StatsTab');
    await you.page.getByTestId('chart-waterTemp').locator('svg').waitFor();
  },
  async history(you) {
    await you.tap('stats-history');
    await you.see('heatmap');
  },
  async 'history-filters'(you) {
    await you.tap('history-filters', 'filter-activity-sauna');
  },
};
