import { randomUUID } from 'node:crypto';

import { expect, test, type APIRequestContext, type Page } from '@playwright/test';

import { signUp } from './helpers/account';
import { logSession, shown } from './helpers/app';

async function signUpThroughApi(request: APIRequestContext) {
  const data = { handle: `u${randomUUID().slice(0, 8)}`, password: 'cold water 4 degrees' };
  const { user, token } = await (await request.post('/api/auth/signup', { data })).json();
  return { ...user, headers: { Authorization: `Bearer ${token}` } };
}

async function sendRequest(page: Page, handle: string) {
  await shown(page, 'friend-search').fill(handle);
  await shown(page, `add-${handle}`).click();
}

test('acceptance check 7: a sixth friend request on a free account opens the Paywall', async ({
  page,
  request,
}) => {
  const handle = await signUp(page);
  await page.goto('/friends');
  for (let count = 0; count < 5; count++) {
    const { headers, ...friend } = await signUpThroughApi(request);
    await sendRequest(page, friend.handle);
    await expect(shown(page, `person-${friend.handle}`)).toContainText('Request sent');
    const { id } = await (await request.get(`/api/people/${handle}`, { headers })).json();
    await expect(await request.post(`/api/friends/${id}/accept`, { headers })).toBeOK();
  }
  await sendRequest(page, (await signUpThroughApi(request)).handle);
  await expect(shown(page, 'buy-monthly')).toBeVisible();
});

test('two users become friends, cheer and finish a challenge', async ({ page, browser }) => {
  const second = await (await browser.newContext()).newPage();
  const [handle, friend] = await Promise.all([signUp(page), signUp(second)]);
  await page.goto('/friends');
  await sendRequest(page, friend);
  await expect(shown(page, `person-${friend}`)).toContainText('Request sent');

  const uploaded = second.waitForResponse((reply) =>
    /ice_bath/.test(reply.request().postData() ?? ''),
  );
  await logSession(second);
  await uploaded;
  await second.goto('/friends');
  await shown(second, `accept-${handle}`).click();
  await expect(shown(second, `accept-${handle}`)).toHaveCount(0);

  await shown(page, 'clear-search').click();
  await shown(page, 'send-snowflake').click();
  await expect(shown(page, 'snowflake-sent')).toBeVisible();
  await shown(second, 'open-snowflakes').click();
  await expect(shown(second, 'snowflake-row')).toContainText(handle);

  await shown(page, 'new-challenge').click();
  await shown(page, 'template-custom').click();
  await shown(page, 'field-goal').fill('1');
  await shown(page, 'challenge-create').click();
  await shown(page, `invite-${friend}`).click();
  await expect(shown(page, `invite-${friend}`)).toHaveCount(0);

  await second.goto('/challenges');
  await shown(second, 'challenge-row').click();
  await shown(second, 'challenge-join').click();
  await expect(shown(second, 'goal-reached')).toBeVisible();
  await expect(shown(second, `standing-${handle}`)).toContainText('0/1');
});
