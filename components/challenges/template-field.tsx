import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { TEMPLATES, termsOf } from '@/core/challenges/challenge';
import type { Choice } from '@/hooks/challenges/use-challenge-form';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { datesText, goalText } from '@/lib/challenges/challenge-words';

type Props = { choice: Choice; onChoose: (choice: Choice) => void };

const CHOICES = [...Object.keys(TEMPLATES), 'custom'] as Choice[];

export function TemplateField({ choice, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const title = t('challenges.form.template');
  const terms = choice !== 'custom' && termsOf(choice, today);
  const options = CHOICES.map((value) => ({
    value,
    label: t(`challenges.templates.${value}`),
    testID: `template-${value}`,
  }));
  return (
    <Section title={title}>
      <ChipGroup label={title} options={options} value={choice} onChange={onChoose} />
      {terms && (
        <Card tinted testID="template-terms">
          <Text variant="strong">{goalText(terms)}</Text>
          <Text variant="note" color={color.textSoft}>
            {datesText(terms, format)}
          </Text>
        </Card>
      )}
    </Section>
  );
}
