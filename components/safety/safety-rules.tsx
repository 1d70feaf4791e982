import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { IconBadge } from '@/components/ui/icon-badge';
import { space } from '@/constants/theme';

const RULES = [
  ['company', 'account-multiple-outline'],
  ['health', 'heart-pulse'],
  ['fit', 'glass-cocktail-off'],
  ['entry', 'stairs-down'],
  ['breathing', 'weather-windy'],
  ['signs', 'exit-run'],
  ['after', 'tshirt-crew-outline'],
  ['sauna', 'fire'],
] as const;

export function SafetyRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rules}>
      <Banner message={t('safety.disclaimer')} />
      {RULES.map(([rule, icon]) => (
        <ListRow
          key={rule}
          leading={<IconBadge icon={icon} />}
          title={t(`safety.rules.${rule}.title`)}
          subtitle={t(`safety.rules.${rule}.text`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: space.gap },
});
