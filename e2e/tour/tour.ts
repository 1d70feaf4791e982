import { test, type Page } from '@playwright/test';

import type { Language } from '@/core/settings/settings';

import { friendsLeg } from './friends-leg';
import { groupsLeg } from './groups-leg';
import { logbookLeg } from './logbook-leg';
import { plansLeg } from './plans-leg';
import { timerLeg } from './timer-leg';
import { touristOn } from './tourist';

/** Every screen and main state of the app. Each leg begins on a new phone. */
const LEGS = {
  logbook: logbookLeg,
  plans: plansLeg,
  timer: timerLeg,
  groups: groupsLeg,
  friends: friendsLeg,
};

/** Declares one test for each leg, which calls `visit` at each stop, such as `timer-07-paused`. */
export function tour(language: Language, visit: (page: Page, stop: string) => Promise<void>) {
  for (const [leg, stops] of Object.entries(LEGS)) {
    test(leg, async ({ page }) => {
      test.slow();
      const you = await touristOn(page, language);
      for (const [index, [name, reach]] of Object.entries(stops).entries()) {
        await test.step(name, async () => {
          await reach(you);
          await visit(page, `${leg}-${String(index + 1).padStart(2, '0')}-${name}`);
        });
      }
    });
  }
}
