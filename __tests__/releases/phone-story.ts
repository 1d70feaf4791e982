import { randomUUID } from 'node:crypto';

import { presetTerms } from '@/core/plans/presets';
import { defaultSetup } from '@/core/timer/setup';
import { switchHealthExport } from '@/lib/health/health-export';
import { welcomed } from '@/lib/onboarding';
import { savePlace } from '@/lib/places/place-writes';
import { startPlan } from '@/lib/plans/plan-writes';
import { loadProfile } from '@/lib/profiles/active-profile';
import { deleteSession, saveSession } from '@/lib/sessions/session-writes';
import { updateSettings } from '@/lib/settings/settings';
import { loadDeviceValues } from '@/lib/storage/device-value';
import { syncNow } from '@/lib/sync/sync-now';
import { beginRun } from '@/lib/timer/run-actions';
import { receiveMessage } from '@/lib/watch/receive-message';

import { signUpOnPhone } from '../helpers/account';
import type { TestServer } from '../helpers/server';
import { sessionAt } from '../helpers/sessions';

/** Ten days of a subscriber's phone. It ends with a timer running and a session not yet sent. */
export async function liveOnPhone(server: TestServer) {
  jest.setSystemTime(new Date('2026-12-28T06:00'));
  await loadDeviceValues();
  await loadProfile();
  await welcomed.set(true);
  await signUpOnPhone(server, { pro: true });
  await updateSettings({ units: 'F', safetyAcknowledgedAt: Date.now() });
  await switchHealthExport(true);
  await startPlan(presetTerms('tub', 'C'));
  const jetty = { id: randomUUID(), name: 'Sørenga', lat: 59.9, lon: 10.75, isPublic: true };
  await savePlace(jetty);

  jest.setSystemTime(new Date('2027-01-06T12:00'));
  for (const day of ['2026-12-28', '2026-12-30', '2027-01-01']) {
    const fields = { durationSec: 30, targetSec: 30, waterTemp: 1_000, source: 'timer' as const };
    await saveSession(sessionAt(`${day}T07:00`, fields));
  }
  const swim = { waterTemp: 215, airTemp: -650, feel: 5, note: '=Ice, "thin"\nå 🥶' };
  await saveSession(
    sessionAt('2027-01-04T08:00', { activity: 'nature_swim', placeId: jetty.id, ...swim }),
  );
  await saveSession(
    sessionAt('2027-01-05T18:00', {
      activity: 'contrast',
      durationSec: 720,
      rounds: [
        { phase: 'heat', durationSec: 600 },
        { phase: 'cold', durationSec: 120 },
      ],
      saunaTemp: 8_500,
      visibility: 'private',
    }),
  );
  const mistake = sessionAt('2027-01-05T19:00');
  await saveSession(mistake);
  await deleteSession(mistake.id);
  expect(await syncNow()).toBe(true);

  await saveSession(sessionAt('2027-01-06T07:00', { activity: 'cold_shower', durationSec: 60 }));
  const startedAt = '2027-01-06T08:00:00Z';
  await receiveMessage({ externalId: 'watch-1', activity: 'sauna', startedAt, durationSec: 900 });
  await beginRun({ ...defaultSetup('ice_bath'), targetSec: 120 });
  return { placeId: jetty.id };
}
