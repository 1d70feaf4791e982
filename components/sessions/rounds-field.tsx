import type { ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DurationInput } from '@/components/ui/duration-input';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color, kindTone } from '@/constants/theme';
import { DURATION_BOUNDS, MAX_ROUND_ENTRIES } from '@/core/sessions/session';
import { useErrorAt } from '@/hooks/sessions/use-error-at';
import type { SessionFormApi } from '@/hooks/sessions/use-session-form';

type Props = { form: SessionFormApi };

const STEP_SEC = { heat: 30, cold: 5 };

/** The stays of a contrast session, in the order that they were done. */
export function RoundsField({ form }: Props): ReactElement {
  const { control } = form;
  const errorAt = useErrorAt(form);
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'rounds' });
  const nextPhase = fields.at(-1)?.phase === 'heat' ? 'cold' : 'heat';

  return (
    <Section
      title={t('sessions.rounds')}
      error={fields.length > 0 ? errorAt('durationSec') : undefined}
    >
      {fields.map(({ id, phase }, index) => {
        const number = fields.slice(0, index + 1).filter((round) => round.phase === phase).length;
        const label = t(`sessions.roundOf.${phase}`, { number });
        const error = errorAt(`rounds.${index}.durationSec`);
        return (
          <Card key={id} style={styles.round}>
            <Row>
              <Icon name={phase === 'heat' ? 'fire' : 'snowflake'} color={kindTone[phase].solid} />
              <Text variant="strong" style={styles.label}>
                {label}
              </Text>
              <IconButton
                icon="close"
                label={t('sessions.removeRound', { label })}
                onPress={() => remove(index)}
              />
            </Row>
            <Controller
              control={control}
              name={`rounds.${index}.durationSec`}
              render={({ field: { value, onChange, ref } }) => (
                <DurationInput
                  {...{ value, onChange, ref, label }}
                  invalid={Boolean(error)}
                  stepSec={STEP_SEC[phase]}
                  bounds={DURATION_BOUNDS}
                  testID={`field-round-${index}`}
                />
              )}
            />
            {error && (
              <Text variant="note" color={color.danger} role="alert">
                {error}
              </Text>
            )}
          </Card>
        );
      })}
      {fields.length < MAX_ROUND_ENTRIES && (
        <Button
          variant="secondary"
          icon="plus"
          testID="add-round"
          label={t(`sessions.addRound.${nextPhase}`)}
          onPress={() => append({ phase: nextPhase, durationSec: '' })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  round: { paddingTop: 0, gap: 0 },
  label: { flex: 1 },
});
