import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { deviceMoment } from '@/core/calendar';
import { activityOr, newSession, type Activity } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';
import { usePlace } from '@/hooks/places/use-place';
import { returnToToday, useAppNavigation } from '@/hooks/use-app-navigation';
import { usualPlaceId } from '@/lib/places/usual-place';
import { saveSession } from '@/lib/sessions/session-writes';

import { SessionForm } from './session-form';

type Props = { activity?: Activity; durationSec?: number; waterTemp?: CentiCelsius };

/** Opened for an activity, as by a plan, it begins at the place where the timer would. */
export function NewSessionForm({ activity, durationSec, waterTemp }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [draft] = useState(() =>
    newSession({
      id: randomUUID(),
      source: 'manual',
      ...deviceMoment(Date.now()),
      activity: activityOr(activity, 'ice_bath'),
      durationSec: durationSec || 0,
      waterTemp: Number.isFinite(waterTemp) ? waterTemp : null,
    }),
  );
  const [usualId] = useState(() => activity && usualPlaceId(activity));
  const place = usePlace(usualId);
  if (usualId && place === undefined) return <Screen />;

  return (
    <SessionForm
      initial={{ ...draft, placeId: place?.id ?? null }}
      onSave={saveSession}
      onDone={() => returnToToday(navigation)}
    />
  );
}
