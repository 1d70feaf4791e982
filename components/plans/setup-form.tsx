import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { planPhase } from '@/core/plans/plan';
import { problemsIn } from '@/core/plans/plan-schema';
import { presetTerms, type Preset } from '@/core/plans/presets';
import { startingAt } from '@/core/plans/starting-point';
import { fieldsOf, readTerms, writeTerms } from '@/core/plans/terms-text';
import { useCurrentPlans } from '@/hooks/plans/use-plan-states';
import { useStartPlan } from '@/hooks/plans/use-start-plan';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { fieldLabel, problemText } from '@/lib/plans/field-words';
import { planName, termsText } from '@/lib/plans/plan-words';
import { useSettings } from '@/lib/settings/settings';

import { PlanHeading } from './plan-heading';
import { PlanRules } from './plan-rules';
import { StartSuggestion } from './start-suggestion';
import { StepsPreview } from './steps-preview';
import { TermsField } from './terms-field';

type Props = { preset: Preset };

export function SetupForm({ preset }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const base = presetTerms(preset, units);
  const [text, setText] = useState(() => writeTerms(base, units));
  const [isCustom, setCustom] = useState(false);
  const [hasTyped, setTyped] = useState(false);
  const [hasTried, setTried] = useState(false);
  const { start, isStarting } = useStartPlan(useLeaveGuard(hasTyped));
  const replaced = useCurrentPlans()?.find(
    ({ plan, status }) => status === 'active' && planPhase(plan) === planPhase(base),
  );

  const terms = readTerms(base, text, units);
  const problems = problemsIn(terms);
  const [problem] = problems;
  // The usual water limits the targets, so it is asked even of someone who customises nothing.
  const fields = fieldsOf(base).filter((field) => isCustom || field === 'usualWaterTemp');

  const footer = (
    <>
      {problem === 'lastStep' && <Banner tone="danger" message={problemText(terms, problem)} />}
      {problem && problem !== 'lastStep' && hasTried && (
        <Banner
          tone="danger"
          title={fieldLabel(terms, problem)}
          message={problemText(terms, problem)}
        />
      )}
      <Button
        label={t('plans.setup.start')}
        testID="plan-start"
        disabled={isStarting}
        onPress={() => (problem ? setTried(true) : start(terms))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <PlanHeading terms={base} detail={problem ? t('plans.setup.custom') : termsText(terms)} />
      <Text>{t(`plans.presets.${preset}.about`)}</Text>
      {replaced && !isStarting && (
        <Banner message={t('plans.setup.replaces', { name: planName(replaced.plan) })} />
      )}
      <StartSuggestion
        preset={base}
        startValue={terms.startValue}
        onAccept={(value) => setText(writeTerms(startingAt(problem ? base : terms, value), units))}
      />
      {fields.map((field) => (
        <TermsField
          key={field}
          terms={terms}
          field={field}
          value={text[field] ?? ''}
          invalid={problems.includes(field)}
          onChange={(typed) => {
            setText((before) => ({ ...before, [field]: typed }));
            setTyped(true);
          }}
        />
      ))}
      <Section title={t('plans.setup.preview')} hint={problem && t('plans.setup.noPreview')}>
        {!problem && <StepsPreview terms={terms} />}
        {!isCustom && (
          <Button
            label={t('plans.setup.customise')}
            icon="tune-variant"
            variant="secondary"
            testID="plan-customise"
            onPress={() => setCustom(true)}
          />
        )}
      </Section>
      <PlanRules terms={problem ? base : terms} />
    </Screen>
  );
}
