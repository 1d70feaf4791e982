import { act } from '@testing-library/react-native';

import { activeProfileId } from '@/lib/profiles/active-profile';
import { updateProfile } from '@/lib/profiles/update-profile';

import { pass } from '../helpers/app';
import { sessionAt } from '../helpers/sessions';

export const smallLog = () => [
  sessionAt('2026-03-03T07:10', { waterTemp: 800, durationSec: 300 }),
  sessionAt('2027-01-04T07:00', { waterTemp: 400 }),
  sessionAt('2027-01-05T07:30', { waterTemp: 40 }),
  sessionAt('2027-01-05T19:00', { activity: 'sauna', durationSec: 900, saunaTemp: 8500 }),
];

export async function setSubscribed(isPro: boolean) {
  await act(() => updateProfile(activeProfileId(), { user: { isPro } as any }));
  await pass();
}
