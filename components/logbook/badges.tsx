import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color, kindTone, radius, space } from '@/constants/theme';
import { BADGE_GROUPS, type BadgeGroup } from '@/core/logbook/badges';
import { useAccent } from '@/hooks/use-accent';
import { useFormat } from '@/hooks/use-format';
import type { DatedBadge } from '@/lib/logbook/badge-dates';

type Props = { badges: DatedBadge[] };

const LOOKS: Record<BadgeGroup, { icon: IconName; fill?: string }> = {
  sessions: { icon: 'waves' },
  coldMinutes: { icon: 'snowflake', fill: kindTone.cold.solid },
  heatMinutes: { icon: 'fire', fill: kindTone.heat.solid },
  weeks: { icon: 'calendar-week' },
  days: { icon: 'calendar-check' },
};

export function Badges({ badges }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accent = useAccent();

  const medal = ({ group, threshold, earned, earnedOn }: DatedBadge): ReactElement => {
    const { icon, fill = accent.solid } = LOOKS[group];
    const ink = earned ? color.onSolid : color.textFaint;
    const words = {
      group: t(`logbook.badges.groups.${group}`),
      threshold: format.number(threshold),
      date: earnedOn && format.date(earnedOn),
    };
    return (
      <View
        key={threshold}
        accessible
        role="img"
        aria-label={t(`logbook.badges.${earned ? 'earned' : 'notEarned'}`, words)}
        style={styles.badge}
      >
        <View
          testID={`badge-${group}-${threshold}`}
          style={[styles.medal, earned ? { backgroundColor: fill } : styles.open]}
        >
          <Icon name={icon} color={ink} />
          <Text variant="label" color={ink}>
            {words.threshold}
          </Text>
        </View>
        {words.date ? (
          <Text variant="caption" color={color.textSoft} centered>
            {words.date}
          </Text>
        ) : null}
      </View>
    );
  };
  const tally = (
    <Text variant="label" color={color.textSoft} testID="badge-count">
      {t('logbook.badges.earnedOf', {
        earned: badges.filter(({ earned }) => earned).length,
        total: badges.length,
      })}
    </Text>
  );

  return (
    <Section title={t('logbook.badges.title')} trailing={tally}>
      {BADGE_GROUPS.map((group) => (
        <Card key={group}>
          <Text variant="label">{t(`logbook.badges.groups.${group}`)}</Text>
          <View style={styles.grid}>
            {badges.filter((badge) => badge.group === group).map(medal)}
          </View>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.card },
  badge: { width: '25%', alignItems: 'center', gap: space.xs, paddingHorizontal: 2 },
  medal: {
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
  },
  open: { borderWidth: 1, borderStyle: 'dashed', borderColor: color.fieldBorder },
});
