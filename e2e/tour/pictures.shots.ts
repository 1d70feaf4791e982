import { test } from '@playwright/test';

import type { Language } from '@/core/settings/settings';

import { tour } from './tour';

// TOUR_LANGUAGE=fi TOUR_SIZE=320x568 npx playwright test --config e2e/tour
const language = (process.env.TOUR_LANGUAGE ?? 'en') as Language;
const size = process.env.TOUR_SIZE ?? '390x844';
const folder = `${process.env.TOUR_DIR ?? 'dist/tour'}/${language}-${size}`;
const [width = 0, height = 0] = size.split('x').map(Number);

test.use({ viewport: { width, height }, locale: language === 'en' ? 'en-GB' : language });

/** Scrolls the screen in front to its nth screenful, and tells whether there is one. */
function scrollTo(screenful: number) {
  let scroller = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
    scroller = scroller.parentElement;
  }
  if (!scroller) return screenful === 0;
  const before = scroller.scrollTop;
  scroller.scrollTop = screenful * (scroller.clientHeight - 40);
  return screenful === 0 || scroller.scrollTop > before;
}

tour(language, async (page, stop) => {
  for (let screenful = 0; await page.evaluate(scrollTo, screenful); screenful++) {
    const path = `${folder}/${stop}-${screenful + 1}.png`;
    await page.screenshot({ path });
  }
  await page.evaluate(scrollTo, 0);
});
