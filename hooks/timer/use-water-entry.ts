import { useCallback, useState } from 'react';

import { HOUR_MS } from '@/core/calendar';
import { hasPhase, type Activity } from '@/core/sessions/session';
import { temperatureSchemas } from '@/core/sessions/session-schema';
import { parseTemperature, type CentiCelsius } from '@/core/temperature';
import { useFormat } from '@/hooks/use-format';
import { useLiveRead } from '@/hooks/use-live-read';
import { sessionErrorText } from '@/lib/sessions/session-errors';
import { readRecentWater } from '@/lib/sessions/session-reads';

export type WaterEntry = {
  text: string;
  setText: (text: string) => void;
  /** `null` while the field is empty or wrong. */
  waterTemp: CentiCelsius | null;
  /** The age of the logged reading, until the user types over it. */
  hoursOld?: number;
  error?: string;
  isLoading: boolean;
};

/** The water temperature before Begin: the last one logged, or what the user types. */
export function useWaterEntry(activity: Activity): WaterEntry {
  const format = useFormat();
  const [typed, setText] = useState<string>();
  const recent = useLiveRead(
    useCallback(async () => {
      const now = Date.now();
      const reading = hasPhase(activity, 'cold') ? await readRecentWater(activity, now) : null;
      if (!reading) return null;
      const hoursOld = Math.floor((now - reading.observedAt) / HOUR_MS);
      return { waterTemp: reading.waterTemp, hoursOld };
    }, [activity]),
  );

  if (typed === undefined) {
    const waterTemp = recent?.waterTemp ?? null;
    const isLoading = recent === undefined;
    return { ...recent, text: format.degrees(waterTemp), setText, waterTemp, isLoading };
  }
  const parsed = temperatureSchemas.waterTemp.safeParse(parseTemperature(typed, format.unit));
  const issue = parsed.error?.issues[0];
  return {
    text: typed,
    setText,
    waterTemp: parsed.data ?? null,
    error: issue && sessionErrorText(issue.message, format),
    isLoading: false,
  };
}
