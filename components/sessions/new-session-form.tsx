import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { deviceMoment } from '@/core/calendar';
import { activityOr, newSession, type Activity } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';
import { returnToToday, useAppNavigation } from '@/hooks/use-app-navigation';
import { saveSession } from '@/lib/sessions/session-writes';

import { SessionForm } from './session-form';

type Props = { activity?: Activity; durationSec?: number; waterTemp?: CentiCelsius };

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
  return (
    <SessionForm initial={draft} onSave={saveSession} onDone={() => returnToToday(navigation)} />
  );
}
