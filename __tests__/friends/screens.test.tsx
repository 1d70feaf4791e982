import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { SERVER_URL, signUpOnPhone } from '@/__tests__/helpers/account';
import { answerDialogs, fill, openApp, pass, pick, tap } from '@/__tests__/helpers/app';
import { PASSWORD, testServer } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { RETRY_MS } from '@/lib/social/reconnect';

import { ask, befriend, itemsAt } from './people';

const server = testServer();

/** Signs the phone up, and lets `arrange` act for its user and for Ada before the app opens. */
async function openWith(path, arrange) {
  const scene: any = {};
  const prepare = async () => {
    scene.network = await signUpOnPhone(server);
    const { body } = await server.post('/auth/signin', { handle: 'owner', password: PASSWORD });
    scene.owner = { ...server.as(body.token), id: body.user.id };
    scene.ada = await server.signUp('ada');
    await arrange(scene);
  };
  await openApp({ path, prepare });
  await pass(1_000);
  return scene;
}

const friends = ({ owner, ada }) => befriend(owner, ada);
const dip = sessionAt('2027-01-06T07:00', { waterTemp: 400 });
async function friendWithDip(scene) {
  await friends(scene);
  await scene.ada.save('session', dip);
}

async function search(text) {
  await fill('friend-search', text);
  await pass(300);
}

test('a search finds a handle, whose request can be sent and withdrawn', async () => {
  const { ada } = await openWith('/friends', () => undefined);
  await search('zz');
  expect(screen.getByText('No handle starts with “zz”.')).toBeVisible();
  await search('@AD');
  await tap('add-ada');
  expect(screen.getByText('@ada · Request sent')).toBeVisible();
  expect(await itemsAt(ada, '/friends?relation=received')).toHaveLength(1);
  await tap('clear-search');
  await tap('open-friend-list');
  await tap('person-ada');
  await tap('withdraw-ada');
  expect(await itemsAt(ada, '/friends?relation=received')).toEqual([]);
});

test('a friend is accepted, removed and blocked, with markup in their name kept as text', async () => {
  const name = '<b>Ada</b> & {{name}}';
  const { ada } = await openWith('/friends', async ({ owner, ada }) => {
    await server.sql("update users set display_name = $1 where handle = 'ada'", [name]);
    await ada.save('session', dip);
    await ask(ada, owner);
  });
  await tap('accept-ada');
  expect(screen.getByLabelText(`Send ${name} a snowflake`)).toBeVisible();
  await tap(name);
  answerDialogs('no');
  await tap('remove-ada');
  expect(await itemsAt(ada, '/friends')).toHaveLength(1);
  answerDialogs('yes');
  await tap('remove-ada');
  expect(await itemsAt(ada, '/friends')).toEqual([]);
  await tap('block-ada');
  expect(screen.getByTestId('relation')).toHaveTextContent(
    `You have blocked ${name}. You are hidden from each other.`,
  );
  await tap('unblock-ada');
  expect(screen.getByTestId('add-ada')).toBeVisible();
});

test('your own page shares its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openWith('/friends/owner', () => undefined);
  await tap('share-link');
  expect(share).toHaveBeenCalledWith({ message: `${SERVER_URL}/friends/owner` });
});

test('a link to nobody shows the refusal', async () => {
  await openWith('/friends/nobody', () => undefined);
  expect(screen.getByTestId('read-refusal')).toBeVisible();
});

test('the feed is paged, and its first page is shown offline with a label', async () => {
  const { network } = await openWith('/friends', async (scene) => {
    await friends(scene);
    const minutes = Array.from({ length: 35 }, (_, index) => index + 10);
    await scene.ada.save('session', ...minutes.map((at) => sessionAt(`2027-01-05T07:${at}`)));
  });
  expect(screen.getAllByTestId('feed-item')).toHaveLength(3);
  await tap('all-feed');
  const firstPage = screen.getAllByTestId('feed-item').length;
  await tap('show-more');
  expect(screen.getAllByTestId('feed-item')).toHaveLength(35);
  network.online = false;
  await tap('tab-FriendsTab');
  await pass(1_000);
  await tap('all-feed');
  expect(screen.getByText('Offline. This is what was last loaded.')).toBeVisible();
  expect(screen.getAllByTestId('feed-item')).toHaveLength(firstPage);
  network.online = true;
  await pass(RETRY_MS);
  expect(screen.queryByTestId('offline-label')).toBeNull();
});

test('a snowflake waits offline, and arrives once though a reply is lost', async () => {
  const { network, ada } = await openWith('/friends', friendWithDip);
  expect(screen.getByTestId('feed-item')).toHaveTextContent(/Ice bath.*Water 4.*3:00/);
  network.online = false;
  await tap('send-snowflake');
  expect(screen.getByTestId('write-waiting')).toBeVisible();
  Object.assign(network, { online: true, losesReplies: true });
  await pass(RETRY_MS);
  network.losesReplies = false;
  await pass(RETRY_MS);
  expect(screen.getByTestId('snowflake-sent')).toBeVisible();
  expect(screen.queryByTestId('write-waiting')).toBeNull();
  expect(await itemsAt(ada, '/snowflakes?box=received')).toHaveLength(1);
  await tap('open-snowflakes');
  expect(screen.getByText('No snowflakes yet')).toBeVisible();
  await tap('snowflakes-sent');
  await tap('snowflake-row');
  expect(screen.getByTestId('remove-ada')).toBeVisible();
});

test('a refused snowflake is kept with its reason until it is discarded', async () => {
  const { ada } = await openWith('/friends', friendWithDip);
  await ada.remove('session', dip.id);
  await tap('send-snowflake');
  await tap('write-retry');
  expect(screen.getByTestId('write-refused')).toHaveTextContent(/no longer shared with you/);
  await tap('write-discard');
  expect(screen.queryByTestId('write-refused')).toBeNull();
});

test('a custom challenge names bad terms, then starts with a friend invited', async () => {
  const { ada } = await openWith('/challenges', friends);
  await tap('new-challenge');
  await tap('invitee-ada');
  await tap('template-cold');
  expect(screen.getByTestId('template-terms')).toHaveTextContent(/44 cold minutes/);
  await tap('template-custom');
  await tap('metric-sessions');
  await fill('field-goal', '0');
  await tap('challenge-create');
  expect(screen.getByText(/Enter a whole number/)).toBeVisible();
  await fill('field-goal', '5');
  await pick('field-startsOn', '2027-01-01T12:00');
  await pick('field-endsOn', '2027-01-02T12:00');
  await tap('challenge-create');
  expect(screen.getByText('The last day has already passed.')).toBeVisible();
  await pick('field-endsOn', '2027-01-08T12:00');
  await tap('challenge-create');
  expect(screen.getByTestId('challenge-status')).toHaveTextContent('3 days left');
  expect(screen.getByTestId('standing-owner')).toHaveTextContent(/0\/5/);
  expect(await itemsAt(ada, '/challenges')).toMatchObject([{ goal: 5, membership: 'invited' }]);
});

test('a friend is invited later, and a second free challenge opens the Paywall', async () => {
  const { ada } = await openWith('/friends', friends);
  await tap('new-challenge');
  await tap('challenge-create');
  await tap('invite-ada');
  expect(await itemsAt(ada, '/challenges')).toHaveLength(1);
  expect(screen.queryByTestId('invite-ada')).toBeNull();
  await tap('tab-FriendsTab');
  await pass(1_000);
  await tap('new-challenge');
  await tap('challenge-create');
  expect(screen.getByTestId('buy-monthly')).toBeVisible();
});

async function invitedToChallenge(scene) {
  await friendWithDip(scene);
  await scene.ada.post('/challenges', {
    id: randomUUID(),
    metric: 'sessions',
    goal: 1,
    startsOn: '2027-01-04',
    endsOn: '2027-01-10',
    timeZone: 'Europe/Oslo',
    inviteeIds: [scene.owner.id],
  });
}

test('an invitation is declined once, however fast the taps come', async () => {
  const { owner } = await openWith('/friends', invitedToChallenge);
  await tap('challenge-row');
  fireEvent.press(screen.getByTestId('challenge-decline'));
  expect(screen.getByTestId('challenge-decline')).toBeDisabled();
  await pass(1_000);
  expect(screen.getByTestId('new-challenge')).toBeVisible();
  expect(screen.queryByTestId('challenge-row')).toBeNull();
  expect(await itemsAt(owner, '/challenges')).toEqual([]);
});

test('an invitation is joined, shows the leaderboard, and is left', async () => {
  const { owner } = await openWith('/friends', invitedToChallenge);
  expect(screen.getByTestId('challenge-row')).toHaveTextContent(/You are invited/);
  await tap('challenge-row');
  await tap('challenge-join');
  expect(screen.getByTestId('standing-ada')).toHaveTextContent(/Goal reached.*1\/1/);
  expect(screen.getByTestId('standing-owner')).toHaveTextContent(/No\. 2.*0\/1/);
  answerDialogs('yes');
  await tap('challenge-leave');
  expect(screen.queryByTestId('challenge-row')).toBeNull();
  expect(await itemsAt(owner, '/challenges')).toEqual([]);
});
