import { act, fireEvent, screen } from '@testing-library/react-native';

import { itemsAt } from '@/__tests__/friends/people';
import { answerDialogs, fill, pass, tap } from '@/__tests__/helpers/app';
import { testServer } from '@/__tests__/helpers/server';
import { CHAT_POLL_MS } from '@/components/groups/chat-log';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { RETRY_MS } from '@/lib/social/reconnect';

import { addGroup, say } from './club';
import { openScene } from './scene';

const server = testServer();

async function openChat(arrange = ({ me, ada }) => addGroup(ada, [me])) {
  const scene = await openScene(server, arrange);
  await tap('group-chat');
  return scene;
}

async function send(text) {
  await fill('chat-draft', text);
  await tap('chat-send');
}

const textsOnServer = async (user, group) =>
  (await itemsAt(user, `${group}/messages`)).map(({ text }) => text);

test('messages arrive while the chat is open, as text, and polling stops when it closes', async () => {
  const { ada, path } = await openChat();
  expect(screen.getByText('No messages yet')).toBeVisible();
  await say(ada, path, '<img src=x> **{{name}}**');
  await pass(CHAT_POLL_MS);
  expect(screen.getByText('<img src=x> **{{name}}**')).toBeVisible();
  expect(screen.queryByLabelText('Remove the message from ada')).toBeNull();

  act(() => navigationRef.goBack());
  await pass(1_000);
  const requests = jest.spyOn(globalThis, 'fetch');
  await pass(3 * CHAT_POLL_MS);
  expect(requests.mock.calls.filter(([url]) => `${url}`.includes('/messages'))).toEqual([]);
});

test('messages written offline wait, and go once and in order though a reply is lost', async () => {
  const { ada, path, network } = await openChat();
  network.online = false;
  await send('First');
  await send('Second');
  await pass(CHAT_POLL_MS);
  expect(screen.getByTestId('offline-label')).toBeVisible();
  expect(screen.getAllByTestId('write-waiting')).toHaveLength(2);

  Object.assign(network, { online: true, losesReplies: true });
  await pass(RETRY_MS);
  network.losesReplies = false;
  await pass(RETRY_MS);
  expect(await textsOnServer(ada, path)).toEqual(['Second', 'First']);
  expect(screen.getAllByTestId('message')).toHaveLength(2);
  expect(screen.queryByTestId('unsent-message')).toBeNull();
});

test('a message that is too long stays in the field, with the reason', async () => {
  const { ada, path } = await openChat();
  await send('x'.repeat(1001));
  expect(screen.getByText('A message can have up to 1,000 characters.')).toBeVisible();
  expect(screen.getByTestId('chat-draft').props.value).toHaveLength(1001);
  expect(await textsOnServer(ada, path)).toEqual([]);
});

test('someone who is removed loses the chat, and keeps the message that was refused', async () => {
  const { me, ada, path } = await openChat();
  await say(ada, path, 'For members');
  await pass(CHAT_POLL_MS);
  await ada.delete(`${path}/members/${me.id}`);
  await send('Still here?');
  await pass(CHAT_POLL_MS);
  expect(screen.queryByText('For members')).toBeNull();
  expect(screen.getByTestId('unsent-message')).toHaveTextContent(
    /Still here\?That is only for the group’s members\./,
  );
});

test('an organiser removes a message, and a quiet poll reads only the newest page', async () => {
  const { ada, path } = await openChat(async ({ me, ada }) => {
    const group = await addGroup(me, [ada]);
    for (let count = 1; count <= 32; count++) await say(ada, group, `Number ${count}`);
    return group;
  });
  answerDialogs('yes');
  await tap('show-more');
  const loaded = () => screen.getByTestId('chat-log').props.data.length;
  const requests = jest.spyOn(globalThis, 'fetch');
  await pass(CHAT_POLL_MS);
  expect(requests.mock.calls.filter(([url]) => `${url}`.includes('/messages'))).toHaveLength(1);
  expect(loaded()).toBe(32);

  await say(ada, path, 'Newest');
  await pass(CHAT_POLL_MS);
  expect(loaded()).toBe(33);
  fireEvent.press(screen.getAllByLabelText('Remove the message from ada')[0]);
  await pass();
  expect(screen.queryByText('Newest')).toBeNull();
  expect((await textsOnServer(ada, path))[0]).toBe('Number 32');
});
