import { act, screen } from '@testing-library/react-native';

import { connect, SERVER_URL, signUpOnPhone } from '@/__tests__/helpers/account';
import { answerDialogs, fill, openApp, pass, tap } from '@/__tests__/helpers/app';
import { disk } from '@/__tests__/helpers/fake-sqlite';
import { PASSWORD, testServer } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { saveSession } from '@/lib/sessions/session-writes';

const server = testServer();
const uploaded = async () =>
  (await server.sql('select handle from sessions, users where users.id = user_id')).map(
    ({ handle }) => handle,
  );

async function enter(button, handle, password = PASSWORD) {
  if (screen.queryByTestId('auth-server')) await fill('auth-server', SERVER_URL);
  await fill('auth-handle', handle);
  await fill('auth-password', password);
  await tap(button);
  await pass(1_000);
}

async function logDip() {
  await tap('log-session');
  await fill('field-duration', '3:00');
  await tap('session-save');
  await pass(1_000);
}

test('signing up names bad input, shows the recovery code and asks about the local log', async () => {
  connect(server);
  await openApp({ firstRun: true, sessions: [sessionAt('2027-01-05T07:00')] });
  await enter('sign-up', 'a!', 'short');
  expect(screen.getByText(/A handle has 3 to 20/)).toBeVisible();
  expect(screen.getByText(/A password has 8 to 200/)).toBeVisible();
  await enter('sign-up', 'owner');
  await tap('recovery-continue');
  expect(await uploaded()).toEqual([]);
  await tap('join-log');
  await pass(1_000);
  expect(screen.getByTestId('cold-minutes')).toHaveTextContent('3/11');
  expect(await uploaded()).toEqual(['owner']);
});

test('a wrong password is named, and the recovery code sets a new one', async () => {
  connect(server);
  const { recoveryCode } = await server.signUp('owner');
  await openApp({ path: '/sign-in' });
  await enter('sign-in', 'owner', 'not the password');
  expect(screen.getByText('That handle and password do not match.')).toBeVisible();
  await tap('Forgot your password?');
  await fill('auth-recoveryCode', recoveryCode);
  await enter('recover', 'owner', 'a new password');
  expect(screen.getByTestId('recovery-code')).not.toHaveTextContent(recoveryCode);

  act(() => navigationRef.goBack());
  await pass();
  await tap('recovery-continue');
  expect(screen.getByTestId('streak-count')).toBeVisible();
});

test('after a 401, unsent work waits for its owner and is uploaded once', async () => {
  await server.signUp('other');
  await openApp({ prepare: () => signUpOnPhone(server) });
  await server.sql('delete from tokens');
  await logDip();
  await enter('sign-in', 'other');
  expect(screen.getByTestId('cold-minutes')).toHaveTextContent('0/11');
  expect(await uploaded()).toEqual([]);

  for (const step of ['open-settings', 'open-account', 'sign-out', 'open-settings', 'open-account'])
    await tap(step);
  await enter('sign-in', 'owner');
  expect(await uploaded()).toEqual(['owner']);
});

test('unsent and refused changes are shown, and being offline signs nobody out', async () => {
  let network;
  const prepare = async () => {
    network = await signUpOnPhone(server);
    await saveSession(sessionAt('2027-01-08T07:00'));
  };
  await openApp({ prepare });
  await pass(1_000);
  network.online = false;
  await logDip();
  await tap('See why');
  expect(screen.getByText('A session cannot start in the future.')).toBeVisible();
  expect(screen.getByTestId('sync-status')).toHaveTextContent(
    /2 changes are not sent yet.*could not be reached/,
  );
  network.online = true;
  await tap('Sync now');
  expect(await uploaded()).toEqual(['owner']);
});

test('the account can be renamed, and deleted with its password', async () => {
  await openApp({ path: '/account', prepare: () => signUpOnPhone(server) });
  await fill('field-name', 'New name');
  await tap('Save');
  expect(await server.sql('select display_name from users')).toEqual([
    { display_name: 'New name' },
  ]);
  answerDialogs('yes');
  await fill('delete-password', 'wrong');
  await tap('delete-account');
  expect(screen.getByTestId('notice')).toHaveTextContent(/not your password/);
  await fill('delete-password', PASSWORD);
  await tap('delete-account');
  expect(await server.sql('select * from users')).toEqual([]);
  expect(disk.sqlite.prepare('select id from profiles').all()).toEqual([{ id: 1 }]);
});

test('the Paywall buys, restores, ends and gives the reason for a failure', async () => {
  await openApp({ path: '/subscribe', prepare: () => signUpOnPhone(server) });
  await tap('Restore purchases');
  expect(screen.getByText(/no subscription to restore/)).toBeVisible();
  await tap('buy-yearly');
  expect(screen.getByTestId('subscribed')).toBeVisible();
  await tap('End the subscription');
  await server.configure({ LOCAL_BILLING: 'false' });
  await tap('buy-monthly');
  expect(screen.getByText('Purchases are unavailable on this server.')).toBeVisible();
});
