import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';

import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type ParseKeys } from 'i18next';

import type { Language } from '@/core/settings/settings';

import { lockUntil, shown } from '../helpers/app';

const PASSWORD = 'cold water 4 degrees';

/** Uses the app in one language. Controls are found by test id or catalogue key, never by English. */
export async function touristOn(page: Page, language: Language) {
  const catalogue = createRequire(__filename)(`../../locales/${language}.json`);
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: catalogue } },
    interpolation: { escapeValue: false },
  });
  const find = (id: string) => shown(page, id).first();
  const words = (key: ParseKeys, values = {}): Locator =>
    page.getByText(t(key, values), { exact: true }).filter({ visible: true }).first();

  const tourist = {
    page,
    language,
    handle: `dipper_${randomUUID().slice(0, 4)}`,
    see: (id: string) => expect(find(id)).toBeVisible(),
    read: (key: ParseKeys, values = {}) => expect(words(key, values)).toBeVisible(),
    gone: (id: string) => expect(shown(page, id)).toHaveCount(0),
    press: (key: ParseKeys, values = {}) => words(key, values).click(),
    pressIcon: (key: ParseKeys, values = {}) =>
      page.getByLabel(t(key, values), { exact: true }).filter({ visible: true }).click(),
    back: () => page.getByLabel(/back$/i).filter({ visible: true }).first().click(),

    async tap(...ids: string[]) {
      for (const id of ids) await find(id).click();
    },
    async fill(fields: Record<string, string>) {
      for (const [id, text] of Object.entries(fields)) await find(id).fill(text);
    },
    /** Lets time pass with the phone locked. Needs `arrive`'s `at`. */
    async wait(seconds: number) {
      await lockUntil(page, (await page.evaluate(() => Date.now())) + seconds * 1000);
    },
    /** Opens the app for the first time, optionally at a time of your choice. */
    async arrive(at?: number) {
      if (at) await page.clock.install({ time: at });
      page.on('dialog', (dialog) => dialog.accept());
      await page.goto('/');
      await tourist.tap(`language-${language}`);
      await tourist.read('settings.welcome');
    },
    async signUp() {
      await tourist.fill({ 'auth-handle': tourist.handle, 'auth-password': PASSWORD });
      await tourist.tap('sign-up');
      await tourist.see('recovery-code');
    },
    async save() {
      await tourist.tap('session-save');
      await tourist.gone('session-save');
    },
  };
  return tourist;
}

export type Tourist = Awaited<ReturnType<typeof touristOn>>;

/** Signs you up, and someone else on a second phone, who is returned. */
export async function joinWithFriend(you: Tourist) {
  const otherPhone = await you.page.context().browser()!.newContext();
  you.page.once('close', () => void otherPhone.close());
  const friend = await touristOn(await otherPhone.newPage(), you.language);
  const join = async (newcomer: Tourist) => {
    await newcomer.arrive();
    await newcomer.signUp();
    await newcomer.tap('recovery-continue');
    await newcomer.see('streak-count');
  };
  await Promise.all([you, friend].map(join));
  return friend;
}

/** Named stops, in order. Each goes on from the one before, and ends once its screen is drawn. */
export type Leg = Record<string, (you: Tourist) => Promise<unknown>>;
