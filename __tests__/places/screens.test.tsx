import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { answerDialogs, fill, openApp, pass, pick, tap } from '@/__tests__/helpers/app';
import { location, standAt } from '@/__tests__/helpers/fake-location';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { isShown, part } from '@/__tests__/timer/screens';
import { hasMap } from '@/components/places/place-map';
import { readSavedPlaces } from '@/lib/places/place-reads';
import { savePlace } from '@/lib/places/place-writes';
import { readLatestSessions } from '@/lib/sessions/session-reads';

import { placeNamed } from './places';

const pier = placeNamed('Pier');
const lake = placeNamed('Lake', { lat: 60.1 });
const prepare = () => Promise.all([pier, lake].map(savePlace));
const atPier = (time, fields = {}) =>
  sessionAt(time, { placeId: pier.id, waterTemp: 400, airTemp: -350, ...fields });
const sessions = [atPier('2027-01-06T10:00')];

describe('adding and changing a place', () => {
  it('adds a private place from the form, and saves the session there', async () => {
    await openApp({ path: '/log' });
    await fill('field-duration', '2:00');
    await tap('field-place');
    await fill('place-search', 'Jetty');
    await tap('place-add');
    await fill('place-lat', '95');
    await tap('place-save');
    expect(screen.getByText(/latitude from −90 to 90/)).toBeTruthy();
    expect(screen.getByText(/longitude from −180 to 180/)).toBeTruthy();

    await fill('place-lat', '59.9075, -10.7531');
    await tap('place-save');
    expect(part('field-place')).toHaveTextContent(/Jetty/);
    await tap('session-save');

    const [place] = await readSavedPlaces();
    expect(place).toMatchObject({ name: 'Jetty', lat: 59.9075, lon: -10.7531, isPublic: false });
    expect(await readLatestSessions(1)).toMatchObject([{ placeId: place.id, durationSec: 120 }]);
    expect(location.timesAsked).toBe(0);
  });

  it('takes the position from the phone or from the map', async () => {
    await openApp({ path: '/places/new' });
    await tap('locate');
    expect(part('location-problem')).toHaveTextContent(/could not be found/);
    location.position = { lat: 61.5, lon: 9 };
    await tap('locate');
    expect(part('place-lat')).toHaveDisplayValue('61.50000');

    const coordinate = { latitude: 62, longitude: 8.25 };
    fireEvent(part('place-map'), 'press', { nativeEvent: { coordinate } });
    await pass();
    expect(part('place-lon')).toHaveDisplayValue('8.25000');
  });

  it('renames a place, and deletes it without its sessions', async () => {
    await openApp({ path: '/places', prepare, sessions });
    await tap('Edit Pier');
    await fill('place-name', 'Steps');
    await tap('place-public');
    await tap('place-save');
    expect((await readSavedPlaces())[1]).toMatchObject({ name: 'Steps', isPublic: true });

    await tap('Edit Steps');
    answerDialogs('yes');
    await tap('place-delete');
    expect(screen.queryByText('Steps')).toBeNull();
    expect(await readLatestSessions(1)).toHaveLength(1);
  });

  it('says so when a link names no place of the user’s', async () => {
    await openApp({ path: `/places/${pier.id}/edit` });
    expect(screen.getByText('This place is not one of yours')).toBeTruthy();
  });
});

describe('the picker', () => {
  it('shows the latest water, which a shower is not, and the range nearby', async () => {
    standAt({ lat: 59.91, lon: 10.75 });
    const shower = atPier('2027-01-06T11:00', { activity: 'cold_shower', waterTemp: 1200 });
    const earlier = atPier('2027-01-05T10:00', { waterTemp: 600 });
    await openApp({ path: '/places', prepare, sessions: [...sessions, shower, earlier] });
    expect(part('nearby-water')).toHaveTextContent(/Pier.*4\.0.°C, 2 hours ago/);
    expect(part('suggested-range')).toHaveTextContent(/2:00.*4:00/);
    expect(screen.getByText(/· 1\.1 km away/)).toBeTruthy();
  });

  it('gives no range for a reading over 48 hours old', async () => {
    standAt(pier);
    await openApp({ path: '/places', prepare, sessions: [atPier('2027-01-03T10:00')] });
    expect(screen.getByText(/3 days ago/)).toBeTruthy();
    expect(screen.queryByText(/General guidance/)).toBeNull();
  });

  it('searches with location denied, and shows nothing nearby', async () => {
    Object.assign(location, { answer: 'denied', position: pier });
    await openApp({ path: '/places', prepare, sessions });
    await tap('locate');
    expect(part('location-problem')).toHaveTextContent(/not allowed/);
    expect(isShown('nearby-water')).toBe(false);
    await fill('place-search', ' LAK');
    expect(part('place-row')).toHaveTextContent(/Lake/);
  });

  it('has no map on Android without a key', () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    expect(hasMap()).toBe(false);
    android.restore();
  });
});

describe('the air temperature', () => {
  it('follows the place and the start, within 10 km and 3 hours', async () => {
    await openApp({ path: '/log', prepare, sessions });
    expect(part('field-air')).toHaveDisplayValue('');
    await tap('field-place');
    await tap('Pier');
    expect(part('field-air')).toHaveDisplayValue('−3.5');
    await pick('field-start', '2027-01-06T06:00');
    expect(part('field-air')).toHaveDisplayValue('');
  });

  it('goes by the phone’s position, and leaves what was typed', async () => {
    standAt(pier);
    await openApp({ path: '/log', prepare, sessions });
    expect(part('field-air')).toHaveDisplayValue('−3.5');
    await tap('field-place');
    await tap('Lake');
    expect(part('field-air')).toHaveDisplayValue('');
    await fill('field-air', '1');
    await tap('field-place-clear');
    expect(part('field-air')).toHaveDisplayValue('1');
  });

  it('is not added to a session that is being edited', async () => {
    const edited = atPier('2027-01-06T11:00', { airTemp: null });
    await openApp({ path: `/log?id=${edited.id}`, prepare, sessions: [...sessions, edited] });
    expect(part('field-air')).toHaveDisplayValue('');
  });
});
