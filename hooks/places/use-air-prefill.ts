import { useCallback, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import type { SessionFormApi } from '@/hooks/sessions/use-session-form';
import { useFormat } from '@/hooks/use-format';
import { useLiveRead } from '@/hooks/use-live-read';
import { readNearbyAir, readPlace } from '@/lib/places/place-reads';
import { readSession } from '@/lib/sessions/session-reads';

import { usePosition } from './use-position';

/**
 * Keeps a new session's air temperature at the last one logged near its place, or near the phone,
 * until the user types their own. Tells whether the field holds such a value.
 */
export function useAirPrefill({ control, getValues, setValue, original }: SessionFormApi): boolean {
  const { position } = usePosition();
  const [placeId, start, text] = useWatch({ control, name: ['placeId', 'startedAt', 'airTemp'] });
  const air = useLiveRead(
    useCallback(async () => {
      const where = placeId ? await readPlace(placeId) : position;
      const time = new Date(start).getTime();
      if (!where || Number.isNaN(time) || (await readSession(original.id))) return null;
      return readNearbyAir(where, time);
    }, [placeId, position, start, original.id]),
  );
  const suggested = useFormat().degrees(air ?? null);
  const lastSuggested = useRef('');

  useEffect(() => {
    if (getValues('airTemp') === lastSuggested.current) setValue('airTemp', suggested);
    lastSuggested.current = suggested;
  }, [suggested, getValues, setValue]);

  return suggested !== '' && text === suggested;
}
