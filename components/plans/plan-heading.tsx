import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_ICONS } from '@/components/sessions/activity-badge';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { color, kindTone, space } from '@/constants/theme';
import { planPhase, type PlanTerms } from '@/core/plans/plan';
import { planName } from '@/lib/plans/plan-words';

type Props = { terms: PlanTerms; detail: string; children?: ReactNode };

/** A plan's icon and name over one line of detail. `children` stand at the end of the row. */
export function PlanHeading({ terms, detail, children }: Props): ReactElement {
  const icon =
    terms.type === 'colder' ? 'thermometer-chevron-down' : ACTIVITY_ICONS[terms.activity];
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={kindTone[planPhase(terms)]} />
      <View style={styles.words}>
        <Text variant="strong">{planName(terms)}</Text>
        <Text variant="note" color={color.textSoft}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  words: { flex: 1 },
});
