import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, space } from '@/constants/theme';
import { allWeeks, type Progress } from '@/core/plans/progress';
import type { PlanWeek } from '@/core/plans/week';
import { mondayText, outcomeText } from '@/lib/plans/history-words';
import { stepText } from '@/lib/plans/plan-words';

import { VisitRow } from './visit-row';

type Props = { progress: Progress };

const WEEKS_AT_FIRST = 3;

function PastWeek({ progress, week }: Props & { week: PlanWeek }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const hasVisits = week.visits.length > 0;
  const Header = hasVisits ? Touchable : View;
  return (
    <Card>
      <Header
        {...(hasVisits && { 'aria-expanded': isOpen, onPress: () => setOpen(!isOpen) })}
        style={styles.row}
      >
        <Icon
          name={week.done ? 'check-circle' : 'circle-outline'}
          color={week.done ? color.success : color.textFaint}
        />
        <View style={styles.words}>
          <Text variant="strong">
            {t('plans.weekOf', {
              date: mondayText(progress, week),
              step: stepText(progress.plan, week.level),
            })}
          </Text>
          <Text variant="note" color={color.textSoft}>
            {outcomeText(progress, week)}
          </Text>
        </View>
        {hasVisits && (
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={color.textFaint} />
        )}
      </Header>
      {isOpen && hasVisits && (
        <View style={styles.visits}>
          {week.visits.map((visit) => (
            <VisitRow key={visit.id} progress={progress} week={week} visit={visit} />
          ))}
        </View>
      )}
    </Card>
  );
}

/** Each closed week's outcome, newest first. A week opens to show its sessions. */
export function PastWeeks({ progress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const weeks = progress.status === 'active' ? progress.pastWeeks : allWeeks(progress);
  const shown = weeks.slice(showsAll ? 0 : -WEEKS_AT_FIRST).reverse();
  if (weeks.length === 0) return null;
  return (
    <Section title={t('plans.pastWeeks')}>
      {shown.map((week) => (
        <PastWeek key={week.monday} progress={progress} week={week} />
      ))}
      {shown.length < weeks.length && (
        <Button
          label={t('plans.showAllWeeks', { total: weeks.length })}
          variant="quiet"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  visits: {
    gap: space.gap,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
  words: { flex: 1 },
});
