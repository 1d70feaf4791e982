import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { SERVER_URL } from '@/__tests__/helpers/account';
import { answerDialogs, fill, pass, pick, tap } from '@/__tests__/helpers/app';
import { testServer } from '@/__tests__/helpers/server';
import { itemsAt } from '@/__tests__/friends/people';
import { navigationRef } from '@/lib/navigation/navigation-ref';

import { addGroup } from './club';
import { openScene } from './scene';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Europe/Oslo' }],
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ base64: await mockPicture() }) };
  const context = { renderAsync: async () => image };
  return { SaveFormat: { PNG: 'png' }, ImageManipulator: { manipulate: () => context } };
});
const mockPicture = async () =>
  require('node:fs').readFileSync('assets/images/favicon.png').toString('base64');

const server = testServer();
const picker = jest.mocked(launchImageLibraryAsync);

test('a group is found by search, joined and left, with markup in its name kept as text', async () => {
  const name = '<b>Ice</b> & {{name}}';
  await openScene(server, async ({ ada }) => {
    await addGroup(ada, [], { name });
    await addGroup(ada);
    return '/friends';
  });
  await tap('open-groups');
  await fill('group-search', 'zz');
  await pass(300);
  expect(screen.getByText('No group’s name or place has “zz” in it.')).toBeVisible();
  await fill('group-search', '</B> &');
  await pass(300);
  await tap('group-row');
  expect(screen.getByRole('heading', { name })).toBeVisible();
  await tap('group-join');
  expect(screen.getByTestId('group-facts')).toHaveTextContent('2 members');
  expect(screen.queryByTestId('group-edit')).toBeNull();

  const dialogs = answerDialogs('yes');
  await tap('group-leave');
  expect(dialogs.mock.lastCall![0]).toBe(`Leave ${name}?`);
  expect(screen.getByTestId('group-row')).toHaveTextContent(/1 member/);
});

test('a link shows a group and does not join it', async () => {
  const { me } = await openScene(server, ({ ada }) => addGroup(ada));
  expect(screen.getByTestId('group-join')).toBeVisible();
  expect(screen.queryByTestId('group-chat')).toBeNull();
  expect(await itemsAt(me, '/groups?mine=joined')).toEqual([]);
});

test('a joined group is listed once, above the others', async () => {
  await openScene(server, async ({ me, ada }) => {
    await addGroup(ada, [me]);
    await addGroup(ada, [], { name: 'Frost' });
    return '/groups';
  });
  const listed = screen.getAllByTestId('group-row');
  expect(listed).toHaveLength(2);
  expect(listed[1]).toHaveTextContent(/Frost/);
  expect(screen.getByText('Other groups')).toBeVisible();
});

test('a group is made with a logo and a place, through a lost reply, and then edited', async () => {
  const { me, network } = await openScene(server, () => '/groups');
  expect(screen.getByText('No groups yet')).toBeVisible();
  await tap('new-group');
  await tap('group-save');
  expect(screen.getByText('Give the group a name.')).toBeVisible();
  await fill('field-name', ' Frost ');

  picker.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('logo-choose');
  picker.mockRejectedValueOnce(new Error('Unsupported'));
  await tap('logo-choose');
  expect(screen.getByText(/That picture could not be read/)).toBeVisible();
  picker.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///photo.jpg' }] } as any);
  await tap('logo-choose');
  await tap('field-place');
  await tap('Sørenga');

  network.losesReplies = true;
  await tap('group-save');
  network.losesReplies = false;
  await tap('group-save');
  const [group, ...others] = await itemsAt(me, '/groups');
  expect([group.name, others]).toEqual(['Frost', []]);
  expect(screen.getByTestId('group-facts')).toHaveTextContent('1 member · Sørenga');
  const logo = () => screen.queryByTestId('group-logo', { includeHiddenElements: true });
  expect(logo()!.props.source.uri).toBe(SERVER_URL + group.logoUrl);

  await tap('group-edit');
  await fill('field-name', 'Rime frost');
  await tap('Remove the logo');
  await tap('Clear the place');
  await tap('group-save');
  expect(screen.getByRole('heading', { name: 'Rime frost' })).toBeVisible();
  expect(await itemsAt(me, '/groups')).toMatchObject([{ logoUrl: null, place: null }]);

  const dialogs = answerDialogs('yes');
  await tap('group-leave');
  expect(dialogs.mock.lastCall![1]).toMatch(/the group is deleted/);
  expect(navigationRef.getCurrentRoute()!.name).toBe('Groups');
  expect(screen.getByText('No groups yet')).toBeVisible();
});

test('a recurring dip is added at the group’s place, shows its next start, and is removed', async () => {
  await openScene(server, ({ me, place }) => addGroup(me, [], { placeId: place.id }));
  await tap('new-dip');
  await pick('field-firstAt', '2027-01-03T08:00');
  await tap('dip-save');
  expect(screen.getByText('Choose a time that is still to come.')).toBeVisible();
  await pick('field-firstAt', '2027-01-10T09:30');
  await tap('Every two weeks');
  await tap('dip-save');
  expect(screen.getByTestId('dip-row')).toHaveTextContent(
    /Every two weeksNext: Sun,? 10 Jan, 09:30\sSørenga/,
  );
  answerDialogs('yes');
  await tap('Remove the dip at Sørenga');
  expect(screen.getByText('This group has no recurring dips.')).toBeVisible();
});

test('the owner gives a role, removes a member, lets them back and hands the group over', async () => {
  const { ada, path } = await openScene(server, ({ me, ada }) => addGroup(me, [ada]));
  await tap('group-members');
  await tap('manage-ada');
  await tap('make-admin');
  expect(screen.getByText('@ada · Admin')).toBeVisible();
  answerDialogs('no');
  await tap('remove-member');
  expect(screen.getByText('@ada · Admin')).toBeVisible();
  answerDialogs('yes');
  await tap('remove-member');
  expect((await ada.post(`${path}/join`)).status).toBe(403);
  await tap('let-back-ada');
  await ada.post(`${path}/join`);

  act(() => navigationRef.goBack());
  await pass();
  await tap('group-members');
  await tap('manage-ada');
  await tap('make-owner');
  expect(screen.getByText('@mia · Admin')).toBeVisible();
  expect(screen.queryByTestId('manage-ada')).toBeNull();
});
