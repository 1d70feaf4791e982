import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color, space } from '@/constants/theme';
import type { PlanTerms } from '@/core/plans/plan';
import { hasWaterCap } from '@/core/plans/target';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { terms: PlanTerms };

export function PlanRules({ terms }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rules = [
    t('plans.rules.days', { count: terms.daysPerWeek }),
    t(terms.stepPerWeek === 0 ? 'plans.rules.steady' : 'plans.rules.up'),
    t('plans.rules.repeat'),
    t(hasWaterCap(terms) ? 'plans.rules.water' : 'plans.rules.feel'),
    t('plans.rules.out'),
  ];
  return (
    <Section title={t('plans.rules.title')}>
      {rules.map((rule, index) => (
        <View key={rule} style={styles.rule}>
          <Text variant="number" color={color.textFaint}>
            {index + 1}
          </Text>
          <Text style={styles.words}>{rule}</Text>
        </View>
      ))}
      <Text variant="note" color={color.textSoft}>
        {t('plans.rules.guidance')}
      </Text>
      <Button
        label={t('plans.rules.safety')}
        variant="quiet"
        onPress={() => navigation.navigate('Safety')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: space.card },
  words: { flex: 1 },
});
