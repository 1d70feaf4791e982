import { render, screen } from '@testing-library/react-native';
import { NavigationContainer } from '@react-navigation/native';

import { signUpOnPhone } from '@/__tests__/helpers/account';
import { fill, openApp, pass, tap } from '@/__tests__/helpers/app';
import { testServer } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { isShown, part } from '@/__tests__/timer/screens';
import { Stack } from '@/app/navigation/stack';
import { SetupForm } from '@/components/timer/setup-form';
import { readPlaceRows } from '@/lib/places/place-rows';
import { removePlace, savePlace } from '@/lib/places/place-writes';
import { chooseUsualPlace } from '@/lib/places/usual-place';
import { readCurrentStates } from '@/lib/plans/plan-reads';
import { startPlan } from '@/lib/plans/plan-writes';
import { readLatestSessions } from '@/lib/sessions/session-reads';

import { placeNamed } from './places';

const pier = placeNamed('Pier');
const lake = placeNamed('Lake');
const sessions = [
  sessionAt('2027-01-05T08:00', { placeId: pier.id, waterTemp: 150 }),
  sessionAt('2027-01-05T18:00', { waterTemp: 1000 }),
];
const terms = { startValue: 120, stepPerWeek: 15, weeks: 4, daysPerWeek: 3 };
const plan = { ...terms, type: 'minutes', activity: 'ice_bath', usualWaterTemp: 1000 };
const prepare = () => Promise.all([pier, lake].map(savePlace));

async function choose(name) {
  await tap('timer-place');
  await tap(name);
}

it('uses the chosen place’s water and no other, and carries the place into the form', async () => {
  await openApp({ path: '/timer', prepare, sessions });
  await choose('Lake');
  expect(part('timer-water')).toHaveDisplayValue('');
  await choose('Pier');
  expect(part('suggested-range')).toHaveTextContent(/0:45.*1:30/);

  await tap('timer-begin');
  await pass(5000);
  await tap('timer-finish');
  await tap('session-save');
  expect(await readLatestSessions(1)).toMatchObject([{ placeId: pier.id, waterTemp: 150 }]);
  await tap('start-ice_bath');
  expect(part('timer-place')).toHaveTextContent(/Pier/);
});

it('shortens a plan’s target for the water at the chosen place', async () => {
  await openApp({ path: '/plans', sessions, prepare: () => prepare().then(() => startPlan(plan)) });
  await tap('plan-begin');
  expect(part('timer-target')).toHaveTextContent('2:00');
  await choose('Pier');
  expect(part('timer-target')).toHaveTextContent('0:45');
  expect(await readCurrentStates('2027-01-06')).toMatchObject([{ recentWater: 150 }]);
});

it.each([
  ['carries the plan’s place and its water', async () => {}, { placeId: pier.id, waterTemp: 150 }],
  [
    'leaves out a deleted place',
    () => removePlace({ id: pier.id, isOwn: true }),
    { placeId: null },
  ],
])('“Log as planned” %s', async (_name, afterwards, saved) => {
  const prepareAll = async () => {
    await prepare();
    await startPlan(plan);
    await chooseUsualPlace('ice_bath', pier.id);
    await afterwards();
  };
  await openApp({ path: '/plans', sessions, prepare: prepareAll });
  await tap('plan-log');
  await tap('session-save');
  expect(await readLatestSessions(1)).toMatchObject([saved]);
});

it('shows the ordinary setup when its plan is gone', async () => {
  await openApp();
  screen.unmount();
  const component = () => (
    <SetupForm activity="ice_bath" planId="gone">
      {null}
    </SetupForm>
  );
  render(
    <NavigationContainer>
      <Stack screens={{ Timer: { title: 'today.timer', component } }} />
    </NavigationContainer>,
  );
  await pass();
  expect(part('timer-target')).toHaveTextContent('1:00');
});

describe('with the server’s places', () => {
  const server = testServer();
  const beach = placeNamed('Beach', { isPublic: true });
  let swimmer;
  let network;

  function swimAtBeach(time, waterTemp) {
    const swim = { activity: 'nature_swim', visibility: 'friends', placeId: beach.id, waterTemp };
    return swimmer.save('session', sessionAt(time, swim));
  }

  async function openPicker() {
    await openApp({
      path: '/timer',
      prepare: async () => {
        swimmer = await server.signUp();
        await swimmer.save('place', beach);
        await swimAtBeach('2027-01-06T09:00', 400);
        network = await signUpOnPhone(server);
      },
    });
    await tap('timer-place');
    await pass(300);
  }

  it('remembers one without syncing it, and begins while the server is away', async () => {
    await openPicker();
    network.online = false;
    await tap('Beach');
    expect(part('timer-water')).toHaveDisplayValue('4.0');
    expect(await readPlaceRows(1)).toEqual([]);
    await tap('timer-begin');
    expect(isShown('timer-elapsed')).toBe(true);
  });

  it('takes a newer reading when it comes, and can forget the place', async () => {
    await openPicker();
    await swimAtBeach('2027-01-06T11:00', 250);
    await tap('Beach');
    await pass(300);
    expect(part('timer-water')).toHaveDisplayValue('2.5');
    await tap('timer-place');
    await tap('Remove Beach from your places');
    expect(screen.queryByLabelText('Remove Beach from your places')).toBeNull();
  });

  it('says when the search fails', async () => {
    await openPicker();
    network.online = false;
    await fill('place-search', 'be');
    await pass(300);
    expect(screen.getByText(/could not be searched/)).toBeTruthy();
  });
});
