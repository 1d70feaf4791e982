import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { PlanTerms } from '@/core/plans/plan';
import { suggestedStart } from '@/core/plans/starting-point';
import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import { readRecentSessions } from '@/lib/plans/plan-reads';
import { valueText } from '@/lib/plans/plan-words';

type Props = { preset: PlanTerms; startValue: number; onAccept: (startValue: number) => void };

/** Offers to start from what the user already does, unless the plan starts there. */
export function StartSuggestion({ preset, startValue, onAccept }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { activity } = preset;
  const recent = useLiveRead(
    useCallback(() => readRecentSessions({ activity }, today), [activity, today]),
  );
  const suggestion = suggestedStart(preset, recent ?? []);
  if (suggestion === null || suggestion === startValue) return null;
  const step = valueText(preset, suggestion);
  return (
    <Banner
      tone="info"
      icon="history"
      message={t('plans.setup.suggestion', { step })}
      action={{
        label: t('plans.setup.useSuggestion', { step }),
        onPress: () => onAccept(suggestion),
      }}
    />
  );
}
