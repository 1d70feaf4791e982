import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { PRESETS, presetTerms } from '@/core/plans/presets';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { termsText } from '@/lib/plans/plan-words';
import { useSettings } from '@/lib/settings/settings';

import { PlanLink } from './plan-link';

type Props = { title: string };

export function PresetList({ title }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { units } = useSettings();
  return (
    <Section title={title}>
      {PRESETS.map((preset) => {
        const terms = presetTerms(preset, units);
        return (
          <PlanLink
            key={preset}
            terms={terms}
            detail={termsText(terms)}
            testID={`plan-preset-${preset}`}
            onPress={() => navigation.navigate('PlanSetup', { preset })}
          >
            <Text variant="note" color={color.textSoft}>
              {t(`plans.presets.${preset}.about`)}
            </Text>
          </PlanLink>
        );
      })}
    </Section>
  );
}
