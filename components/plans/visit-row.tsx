import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { color, space } from '@/constants/theme';
import type { Progress } from '@/core/plans/progress';
import type { JudgedVisit, PlanWeek } from '@/core/plans/week';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { verdictText, visitText } from '@/lib/plans/history-words';

type Props = { progress: Progress; week: PlanWeek; visit: JudgedVisit };

/** A session and what the plan made of it. It opens the session, to be corrected. */
export function VisitRow({ progress, week, visit }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counted = visit.verdict === 'counted';
  return (
    <Touchable onPress={() => navigation.navigate('Log', { id: visit.id })} style={styles.row}>
      <Icon
        name={counted ? 'check-circle' : 'minus-circle-outline'}
        color={counted ? color.success : color.textFaint}
      />
      <View style={styles.words}>
        <Text>{visitText(progress, visit)}</Text>
        <Text variant="note" color={color.textSoft}>
          {verdictText(progress, week, visit)}
        </Text>
        {visit.feltBad && (
          <Text variant="note" color={color.warningText}>
            {t('plans.verdict.feltBad')}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color={color.textFaint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  words: { flex: 1 },
});
