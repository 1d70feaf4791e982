import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import type { Totals } from '@/lib/logbook/totals';

type Props = { totals: Totals };

/** Two fit side by side on the narrowest phone. */
const STREAK_TILE_WIDTH = 130;

export function TotalsSection({ totals: { achievements, streak } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const tile = (name: string, label: string, value: number, flexBasis?: number): ReactElement => (
    <Card key={name} accessible style={[styles.tile, { flexBasis }]}>
      <Text variant="figure" testID={`total-${name}`}>
        {format.number(value)}
      </Text>
      <Text variant="note" color={color.textSoft}>
        {label}
      </Text>
    </Card>
  );

  return (
    <Section title={t('logbook.totals.title')}>
      <Row style={styles.tiles}>
        {(['current', 'best'] as const).map((name) =>
          tile(name, t(`logbook.totals.${name}.${streak.unit}`), streak[name], STREAK_TILE_WIDTH),
        )}
      </Row>
      <Row style={styles.tiles}>
        {(['sessions', 'coldMinutes', 'heatMinutes'] as const).map((name) =>
          tile(name, t(`logbook.badges.groups.${name}`), achievements[name]),
        )}
      </Row>
      <ListRow
        leading={<IconBadge icon="history" />}
        title={t('logbook.history.title')}
        subtitle={t('logbook.history.subtitle')}
        onPress={() =>
          navigation.navigate('TodayTab', { screen: 'History', initial: false, pop: true })
        }
        testID="stats-history"
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', flexWrap: 'wrap' },
  tile: { flexGrow: 1, gap: 0 },
});
