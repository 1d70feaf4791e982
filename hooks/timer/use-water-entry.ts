import { useCallback, useState } from 'react';

import { HOUR_MS } from '@/core/calendar';
import type { Place } from '@/core/places/place';
import { usesPlaceWater } from '@/core/places/readings';
import type { Activity } from '@/core/sessions/session';
import { temperatureSchemas } from '@/core/sessions/session-schema';
import { parseTemperature, type CentiCelsius } from '@/core/temperature';
import { useFormat } from '@/hooks/use-format';
import { useLiveRead } from '@/hooks/use-live-read';
import { attempt } from '@/lib/notices/notices';
import { chooseUsualPlace, readConditions, usualPlaceId } from '@/lib/places/usual-place';
import { sessionErrorText } from '@/lib/sessions/session-errors';

export type WaterEntry = {
  text: string;
  setText: (text: string) => void;
  /** `null` while the field is empty or wrong. */
  waterTemp: CentiCelsius | null;
  /** The age of the user's last reading, until they type over it. A place shows its own. */
  hoursOld?: number;
  error?: string;
  placeId: string | null;
  choosePlace: (place: Place | null) => void;
  isLoading: boolean;
};

/** The place and its water before Begin: the last ones known, or what the user enters. */
export function useWaterEntry(activity: Activity): WaterEntry {
  const format = useFormat();
  const [typed, setText] = useState<string>();
  const [chosenId, setChosenId] = useState(() => usualPlaceId(activity));
  const known = useLiveRead(
    useCallback(async () => {
      const { place, water } = await readConditions(activity, chosenId);
      const isOwn = water && !(place && usesPlaceWater(activity));
      const hoursOld = isOwn ? Math.floor((Date.now() - water.observedAt) / HOUR_MS) : undefined;
      return { placeId: place?.id, waterTemp: water?.waterTemp, hoursOld };
    }, [activity, chosenId]),
  );

  const entry = {
    setText,
    placeId: known?.placeId ?? null,
    choosePlace(place: Place | null): void {
      setChosenId(place?.id);
      void attempt(() => chooseUsualPlace(activity, place?.id));
    },
    isLoading: known === undefined,
  };
  if (typed === undefined) {
    const waterTemp = known?.waterTemp ?? null;
    return { ...entry, text: format.degrees(waterTemp), waterTemp, hoursOld: known?.hoursOld };
  }
  const parsed = temperatureSchemas.waterTemp.safeParse(parseTemperature(typed, format.unit));
  const issue = parsed.error?.issues[0];
  return {
    ...entry,
    text: typed,
    waterTemp: parsed.data ?? null,
    error: issue && sessionErrorText(issue.message, format),
  };
}
