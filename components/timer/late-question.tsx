import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityBadge } from '@/components/sessions/activity-badge';
import { Button } from '@/components/ui/button';
import { cardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, size, space } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import type { LateAnswer, Run } from '@/core/timer/run';
import { lateChoices } from '@/core/timer/run-session';
import { useAccent } from '@/hooks/use-accent';
import { attempt } from '@/lib/notices/notices';
import { answerLateFinish } from '@/lib/timer/run-actions';

type Props = { run: Run };

const ANSWERS = ['target', 'full'] as const;

export function LateQuestion({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [chosen, setChosen] = useState<LateAnswer>('target');
  const seconds = lateChoices(run);

  const footer = (
    <Button
      label={t('common.continue')}
      onPress={() => attempt(() => answerLateFinish(chosen))}
      testID="late-continue"
    />
  );

  return (
    <Screen footer={footer}>
      <View testID="late-finish" style={styles.question}>
        <View style={styles.words}>
          <ActivityBadge activity={run.activity} size={64} />
          <Text variant="figure" role="heading" aria-level={2} centered>
            {t('timer.late.title')}
          </Text>
          <Text color={color.textSoft} centered>
            {t('timer.late.message')}
          </Text>
        </View>
        <View role="radiogroup" aria-label={t('timer.late.title')} style={styles.answers}>
          {ANSWERS.map((answer) => {
            const isChosen = answer === chosen;
            const look = isChosen && { borderColor: accent.solid, backgroundColor: accent.tint };
            return (
              <Touchable
                key={answer}
                role="radio"
                aria-checked={isChosen}
                onPress={() => setChosen(answer)}
                testID={`late-${answer}`}
                style={[cardStyles.card, styles.answer, look]}
              >
                <Icon
                  name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={size.iconLarge}
                  color={isChosen ? accent.solid : color.textFaint}
                />
                <Text variant="strong" style={styles.label}>
                  {t(`timer.late.${answer}`)}
                </Text>
                <Text variant="figure">{formatDuration(seconds[answer])}</Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.section },
  words: { alignItems: 'center', gap: space.gap },
  answers: { gap: space.gap },
  answer: { flexDirection: 'row', alignItems: 'center', minHeight: 72 },
  label: { flex: 1 },
});
