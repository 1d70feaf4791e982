import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { shown } from './app';

async function enter(page: Page, handle: string, button: string) {
  await page.goto('/');
  await shown(page, 'auth-handle').fill(handle);
  await shown(page, 'auth-password').fill('cold water 4 degrees');
  await shown(page, button).click();
  if (button === 'sign-up') await shown(page, 'recovery-continue').click();
  await expect(shown(page, 'streak-count')).toBeVisible();
  return handle;
}

/** From the first run to Today. Gives the handle. */
export const signUp = (page: Page, handle = `u${randomUUID().slice(0, 8)}`) =>
  enter(page, handle, 'sign-up');
export const signIn = (page: Page, handle: string) => enter(page, handle, 'sign-in');

/** Buys the monthly plan, and returns to Today. */
export async function subscribe(page: Page) {
  await page.goto('/subscribe');
  await shown(page, 'buy-monthly').click();
  await expect(shown(page, 'subscribed')).toBeVisible();
  await page.goto('/');
  await expect(shown(page, 'streak-count')).toBeVisible();
}
