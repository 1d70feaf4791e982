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

/** Starts a group from the Friends tab, with a logo and a new public place, and opens its page. */
async function startGroup(page: Page, name: string) {
  await shown(page, 'open-groups').click();
  await shown(page, 'new-group').click();
  await shown(page, 'field-name').fill(name);
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'logo-choose').click();
  await (await chooser).setFiles('assets/images/icon.png');
  await expect(shown(page, 'group-logo')).toBeVisible();
  await shown(page, 'field-place').click();
  await shown(page, 'place-add').click();
  await shown(page, 'place-name').fill(`Pier of ${name}`);
  await shown(page, 'place-lat').fill('69.65');
  await shown(page, 'place-lon').fill('18.96');
  await shown(page, 'place-public').click();
  await shown(page, 'place-save').click();
  const logo = page.waitForResponse(/\/api\/logos\//);
  await shown(page, 'group-save').click();
  expect((await logo).status()).toBe(200);
}

async function say(page: Page, text: string) {
  await shown(page, 'chat-draft').fill(text);
  await shown(page, 'chat-send').click();
}

test('a link to a group opens after sign-up, and joins nobody', async ({ page, request }) => {
  const { headers } = await signUpThroughApi(request);
  const data = { id: randomUUID(), name: 'Linked' };
  await request.post('/api/groups', { headers, data });
  await page.goto(`/groups/${data.id}`);
  await shown(page, 'auth-handle').fill(`u${randomUUID().slice(0, 8)}`);
  await shown(page, 'auth-password').fill('cold water 4 degrees');
  await shown(page, 'sign-up').click();
  await shown(page, 'recovery-continue').click();
  await expect(shown(page, 'group-join')).toBeVisible();
  await expect(shown(page, 'group-facts')).toHaveText('1 member');
});

test('two users become friends, cheer, join a group, chat, answer an event and finish a challenge', async ({
  page,
  browser,
}) => {
  test.slow();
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

  await startGroup(page, `<b>${handle}</b>`);
  await second.goto('/groups');
  await shown(second, 'group-search').fill(handle);
  await shown(second, 'group-row')
    .filter({ hasText: `<b>${handle}</b>` })
    .click();
  await shown(second, 'group-join').click();
  for (const each of [page, second]) await shown(each, 'group-chat').click();
  await say(page, '<img src=x> Sunday?');
  await expect(shown(second, 'message')).toContainText('<img src=x> Sunday?');
  await say(second, 'Count me in');
  await expect(shown(page, 'message')).toHaveCount(2);

  await page.goBack();
  await shown(page, 'new-event').click();
  await shown(page, 'field-title').fill('Sunrise dip');
  await shown(page, 'event-save').click();
  await expect(shown(page, 'event-counts')).toHaveText('1 going');
  await second.goto(page.url());
  await shown(second, 'answer-going').click();
  await expect(shown(second, 'event-counts')).toHaveText('2 going');
  await expect(shown(second, `person-${handle}`)).toContainText('Going');

  await page.goto('/friends');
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
