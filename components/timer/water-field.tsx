import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RangeGuidance } from '@/components/safety/range-guidance';
import { Section } from '@/components/ui/section';
import { TemperatureInput } from '@/components/ui/temperature-input';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { WaterEntry } from '@/hooks/timer/use-water-entry';
import { useFormat } from '@/hooks/use-format';

type Props = { water: WaterEntry; error?: string; staySec: number };

export function WaterField({ water, error, staySec }: Props): ReactElement {
  const { t } = useTranslation();
  const { waterTemp, hoursOld } = water;
  const label = t('sessions.waterTemp', { unit: useFormat().unitSymbol });
  const hint = water.text === '' ? t('timer.setup.waterHint') : undefined;
  return (
    <Section title={label} error={error} hint={hint}>
      <TemperatureInput
        label={label}
        measures="waterTemp"
        value={water.text}
        onChange={water.setText}
        invalid={error !== undefined}
        testID="timer-water"
      />
      {hoursOld !== undefined && (
        <Text variant="note" color={color.textFaint}>
          {hoursOld < 1
            ? t('timer.setup.loggedJustNow')
            : t('timer.setup.loggedHoursAgo', { count: hoursOld })}
        </Text>
      )}
      {waterTemp !== null && <RangeGuidance reading={{ waterTemp }} staySec={staySec} />}
    </Section>
  );
}
