import { expect, type Page } from '@playwright/test';

/** An element on the screen in front. Screens below it in a stack stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

/** Opens the app for the first time, with no account, optionally at a time of your choice. */
export async function firstRun(page: Page, { at = '', units = 'c' } = {}) {
  if (at) await page.clock.install({ time: new Date(at) });
  await page.goto('/');
  await shown(page, `units-${units}`).click();
  await expect(shown(page, `units-${units}`)).toBeChecked();
  await shown(page, 'skip-account').click();
  await expect(shown(page, 'streak-count')).toHaveText('0');
}

/** Logs a session through the form, from Today and back to it. */
export async function logSession(
  page: Page,
  { activity = 'ice_bath', duration = '3:00', ...fields }: Record<string, string> = {},
) {
  await shown(page, 'log-session').click();
  await shown(page, `activity-${activity}`).click();
  for (const [name, value] of Object.entries({ duration, ...fields })) {
    await shown(page, `field-${name}`).fill(value);
  }
  await shown(page, 'session-save').click();
  await expect(shown(page, 'session-save')).toHaveCount(0);
}

export async function setVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Locks the phone and unlocks it at `until`, with no JavaScript run between. Needs `firstRun`'s `at`. */
export async function lockUntil(page: Page, until: number | string) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(new Date(until));
  await setVisibility(page, 'visible');
}

export async function swipe(
  page: Page,
  row: ReturnType<typeof shown>,
  direction: 'left' | 'right',
) {
  // The row learns to swipe just after it is drawn.
  await expect(page.getByTestId('row-delete').first()).toBeAttached();
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  const [from, to] = direction === 'left' ? [0.8, 0.2] : [0.2, 0.8];
  await page.mouse.move(x + width * from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
