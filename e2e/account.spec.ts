import { expect, test } from '@playwright/test';

import { signIn, signUp } from './helpers/account';
import { logSession, shown } from './helpers/app';

test('acceptance check 9: a session logged offline appears on a second device', async ({
  page,
  context,
  browser,
}) => {
  const handle = await signUp(page);
  // A browser fetches a screen's code on first use, where a phone has it all.
  await logSession(page, { activity: 'sauna', duration: '10:00' });
  await expect(page.getByTestId('row-delete')).toBeAttached();
  await context.setOffline(true);
  await logSession(page, { duration: '3:00' });
  await expect(shown(page, 'cold-minutes')).toHaveText('3/11');

  const uploaded = page.waitForResponse((reply) =>
    /ice_bath/.test(reply.request().postData() ?? ''),
  );
  await context.setOffline(false);
  await uploaded;
  const second = await (await browser.newContext()).newPage();
  await signIn(second, handle);
  await expect(shown(second, 'cold-minutes')).toHaveText('3/11');
});
