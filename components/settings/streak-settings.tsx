import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { clamp } from '@/core/numbers';
import { STREAK_MODES, WEEK_RULE_BOUNDS } from '@/core/settings/settings';
import { attempt } from '@/lib/notices/notices';
import { updateSettings, useSettings } from '@/lib/settings/settings';

const RULES = ['weekRuleMinSessions', 'weekRuleMinMinutes'] as const;

export function StreakSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const modes = STREAK_MODES.map((value) => ({
    value,
    label: t(`settings.streakMode.${value}`),
    testID: `streak-${value}`,
  }));
  const step = (rule: (typeof RULES)[number], direction: number): Promise<boolean> =>
    attempt(() =>
      updateSettings((stored) => ({
        [rule]: clamp(stored[rule] + direction, WEEK_RULE_BOUNDS[rule]),
      })),
    );

  return (
    <>
      <Section title={t('settings.streak')} hint={t(`settings.streakHint.${settings.streakMode}`)}>
        <ChipGroup
          label={t('settings.streak')}
          options={modes}
          value={settings.streakMode}
          onChange={(streakMode) => attempt(() => updateSettings({ streakMode }))}
        />
      </Section>
      {settings.streakMode === 'weekly' && (
        <Section title={t('settings.weekRule')} hint={t('settings.weekRuleHint')}>
          {RULES.map((rule) => (
            <Stepper
              key={rule}
              label={t(`settings.${rule}.label`)}
              onStep={(direction) => step(rule, direction)}
              testID={rule}
            >
              <Text variant="number" centered>
                {settings[rule] === 0
                  ? t(`settings.${rule}.off`)
                  : t(`settings.${rule}.atLeast`, { count: settings[rule] })}
              </Text>
            </Stepper>
          ))}
        </Section>
      )}
    </>
  );
}
