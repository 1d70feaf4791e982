import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';

import { itemsAt } from '@/__tests__/friends/people';
import { answerDialogs, fill, pass, pick, tap } from '@/__tests__/helpers/app';
import { location, standAt } from '@/__tests__/helpers/fake-location';
import { testServer } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { App } from '@/app/app';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { savePlace } from '@/lib/places/place-writes';
import { RETRY_MS } from '@/lib/social/reconnect';

import { addEvent, addGroup, idOf, OSLO } from './club';
import { openScene } from './scene';

const server = testServer();

const adasEvent = ({ ada, place }) => addEvent(ada, place.id);

test('a link shows the host, the water and the counts, and gives no answer', async () => {
  const { me, path } = await openScene(server, async ({ ada, place }) => {
    const swim = { activity: 'nature_swim', placeId: place.id, waterTemp: 350 } as const;
    await ada.save('session', sessionAt('2027-01-06T09:10', swim));
    return addEvent(ada, place.id, { title: '<i>Dip</i>', groupId: idOf(await addGroup(ada)) });
  });
  expect(screen.getByRole('heading', { name: '<i>Dip</i>' })).toBeVisible();
  expect(screen.getByTestId('event-water')).toHaveTextContent('Water 3.5 °C, 3 hours ago');
  expect(screen.getByTestId('event-counts')).toHaveTextContent('1 going');
  expect(screen.queryByTestId('person-ada')).toBeNull();
  expect(screen.queryByTestId('event-edit')).toBeNull();
  expect((await me.get(path)).body.answer).toBeNull();

  await tap('event-host');
  await tap('group-join');
  await tap('event-row');
  await tap('person-ada');
  expect(screen.getByTestId('add-ada')).toBeVisible();
});

test('only the last answer given offline is sent', async () => {
  const { network } = await openScene(server, adasEvent);
  network.online = false;
  await tap('answer-going');
  await tap('answer-maybe');
  expect(screen.getByTestId('answer-maybe')).toBeChecked();
  expect(screen.getByTestId('write-waiting')).toBeVisible();

  network.online = true;
  const requests = jest.spyOn(globalThis, 'fetch');
  await pass(RETRY_MS);
  expect(requests.mock.calls.filter(([url]) => `${url}`.endsWith('/rsvp'))).toHaveLength(1);
  expect(screen.getByTestId('event-counts')).toHaveTextContent('1 going · 1 maybe');
  expect(screen.getByText('@mia · Maybe')).toBeVisible();
});

test('an answer to an event that was cancelled meanwhile is kept with the reason', async () => {
  const { ada, path } = await openScene(server, adasEvent);
  await ada.post(`${path}/cancel`);
  await tap('answer-going');
  expect(screen.getByTestId('write-refused')).toHaveTextContent(/has been cancelled/);
});

test('an event is planned for a group, edited and cancelled', async () => {
  const { me } = await openScene(server, async ({ me }) => {
    await savePlace({ id: randomUUID(), name: 'My tub', ...OSLO, isPublic: false });
    await addGroup(me);
    return '/friends';
  });
  await tap('open-events');
  await tap('new-event');
  await pick('field-start', '2027-01-06T11:00');
  await tap('event-save');
  for (const error of [/a title/, /still to come/, /Choose a public place/]) {
    expect(screen.getByRole('alert', { name: error })).toBeVisible();
  }
  await fill('field-title', 'Moon dip');
  await pick('field-start', '2027-03-28T08:00');
  await tap('Fjord dippers');
  await tap('field-place');
  expect(screen.queryByText('My tub')).toBeNull();
  await tap('Sørenga');
  await tap('event-save');
  expect(screen.getByText('@mia · Going')).toBeVisible();

  await tap('event-edit');
  await fill('field-title', 'Full moon dip');
  await tap('event-save');
  expect(await itemsAt(me, '/events')).toMatchObject([
    { title: 'Full moon dip', startsAt: Date.UTC(2027, 2, 28, 6), host: { name: 'Fjord dippers' } },
  ]);
  answerDialogs('yes');
  await tap('event-cancel');
  expect(screen.getByTestId('event-closed')).toBeVisible();
  expect(screen.queryByTestId('answer-going')).toBeNull();
  act(() => navigationRef.goBack());
  await pass();
  expect(screen.getByTestId('event-row')).toHaveTextContent(/Cancelled\sSørenga · Fjord dippers/);
});

test('a place added for an event is made public only on a yes, and is synced before the save', async () => {
  const { me } = await openScene(server, ({ me }) => addGroup(me));
  await tap('new-event');
  await fill('field-title', 'Pier dip');
  for (const [name, answer] of [
    ['Garden', 'no'],
    ['Pier', 'yes'],
  ] as const) {
    standAt(OSLO);
    answerDialogs(answer);
    await tap('field-place');
    await tap('place-add');
    await fill('place-name', name);
    await tap('locate');
    await tap('place-save');
  }
  await tap('event-save');
  expect(await itemsAt(me, '/events')).toMatchObject([
    { place: { name: 'Pier' }, host: { name: 'Fjord dippers' } },
  ]);
  expect((await me.get('/places')).body.places.map(({ name }) => name)).toEqual([
    'Pier',
    'Sørenga',
  ]);
});

describe('nearby events', () => {
  async function twoEvents({ ada, place }) {
    await addEvent(ada, place.id);
    await addEvent(ada, place.id, { title: 'Night dip' });
    return '/';
  }

  test('a subscriber is alerted on Today, until each is dismissed or opened', async () => {
    standAt({ lat: 59.912345, lon: 10.754321 });
    await openScene(server, twoEvents, { pro: true });
    await tap('Dismiss Night dip');

    screen.unmount();
    await pass();
    const requests = jest.spyOn(globalThis, 'fetch');
    render(<App />);
    await pass(1_000);
    await pass();
    expect(requests.mock.calls.map(([url]) => url).join()).toContain('nearby?lat=59.91&lon=10.75');
    expect(screen.getByTestId('event-alert')).toHaveTextContent(/Sunrise dip/);
    await tap('event-row');
    expect(screen.getByTestId('answer-going')).toBeVisible();
    await tap('tab-TodayTab');
    expect(screen.queryByTestId('event-alert')).toBeNull();
  });

  test('there is no alert until the subscriber allows location, which Today never asks for', async () => {
    location.position = OSLO;
    await openScene(server, twoEvents, { pro: true });
    expect([screen.queryByTestId('event-alert'), location.timesAsked]).toEqual([null, 0]);
    await tap('tab-FriendsTab');
    await tap('open-events');
    await tap('locate');
    expect(screen.getAllByTestId('event-row')).toHaveLength(2);
    await tap('tab-TodayTab');
    expect(screen.getAllByTestId('event-alert')).toHaveLength(2);
  });

  test('a free user has no alert, and is led to the Paywall, which lists them', async () => {
    standAt(OSLO);
    await openScene(server, twoEvents);
    expect(screen.queryByTestId('event-alert')).toBeNull();
    await tap('tab-FriendsTab');
    await tap('open-events');
    await tap('locked');
    expect(screen.getByTestId('buy-monthly')).toBeVisible();
    expect(screen.getByText('Alerts for events near you')).toBeVisible();
  });
});
