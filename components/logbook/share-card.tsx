import type { ComponentRef, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_ICONS } from '@/components/sessions/activity-badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { color, kindTone, radius, space } from '@/constants/theme';
import { localDateOf } from '@/core/calendar';
import { formatDuration } from '@/core/duration';
import { kindOf } from '@/core/sessions/session';
import { useFormat } from '@/hooks/use-format';
import type { ShareCardData } from '@/lib/logbook/share-card';
import { TREND_FIELDS } from '@/lib/logbook/trend-reads';

type Props = { card: ShareCardData; ref: Ref<ComponentRef<typeof View>> };

/** The picture has a fixed shape, so its text does not follow the phone's text size. */
const ink = { color: color.onSolid, allowFontScaling: false };

/** A session in the proportions of a story. It never shows the place or the note. */
export function ShareCard({ card: { session, records, strip }, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const backgroundColor = kindTone[kindOf(session.activity)].solid;
  const figures = [
    ...TREND_FIELDS.flatMap((field) => {
      const value = session[field];
      return value === null ? [] : [{ name: field, text: format.temperature(value) }];
    }),
    { name: 'time', text: formatDuration(session.durationSec) } as const,
  ];
  const count = strip.filter((day) => day.hasSession).length;

  return (
    <View
      ref={ref}
      collapsable={false}
      testID="share-card"
      style={[styles.card, { backgroundColor }]}
    >
      <View style={styles.group}>
        <Row>
          <Icon name={ACTIVITY_ICONS[session.activity]} size={40} color={color.onSolid} />
          <View style={styles.heading}>
            <Text variant="figure" {...ink}>
              {t(`sessions.activities.${session.activity}`)}
            </Text>
            <Text {...ink}>{format.date(localDateOf(session))}</Text>
          </View>
        </Row>
        {records.map((kind) => (
          <Row key={kind} style={styles.record}>
            <Icon name="star" size={16} color={color.warningText} />
            <Text variant="label" {...ink} color={color.warningText}>
              {t(`logbook.share.record.${kind}`)}
            </Text>
          </Row>
        ))}
      </View>
      <Row wrap style={styles.figures}>
        {figures.map(({ name, text }, index) => (
          <View key={name} style={index === 0 && styles.lead}>
            <Text variant="label" {...ink}>
              {t(`logbook.share.${name}`)}
            </Text>
            <Text variant={index === 0 ? 'display' : 'figure'} {...ink} testID={`share-${name}`}>
              {text}
            </Text>
          </View>
        ))}
      </Row>
      <View style={styles.group}>
        <View style={styles.strip}>
          {strip.map(({ date, hasSession }) => (
            <View key={date} testID="share-day" style={[styles.day, !hasSession && styles.rest]} />
          ))}
        </View>
        <Text variant="label" {...ink}>
          {t('logbook.share.days', { count, total: strip.length })}
        </Text>
      </View>
      <Text variant="header" {...ink}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 288,
    height: 512,
    alignSelf: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.section,
    // A story's own controls cover its top and bottom.
    paddingVertical: space.section * 2,
  },
  group: { gap: space.gap },
  heading: { flex: 1 },
  record: {
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.warningTint,
  },
  figures: { columnGap: space.section },
  lead: { width: '100%' },
  strip: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: 32,
  },
  day: { width: 6, height: '100%', borderRadius: radius.pill, backgroundColor: color.onSolid },
  rest: { height: 6, opacity: 0.5 },
});
