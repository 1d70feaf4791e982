import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { color, kindTone, type Tone } from '@/constants/theme';
import { localDateOf } from '@/core/calendar';
import { formatDuration } from '@/core/duration';
import type { RecordKind } from '@/core/logbook/records';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { useLiveRead } from '@/hooks/use-live-read';
import { readRecords } from '@/lib/logbook/record-reads';

const LOOKS: Record<RecordKind, { icon: IconName; tone: Tone }> = {
  longestCold: { icon: 'timer-outline', tone: kindTone.cold },
  coldestWater: { icon: 'snowflake-thermometer', tone: kindTone.cold },
  hottestSauna: { icon: 'fire', tone: kindTone.heat },
};

export function Records(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const records = useLiveRead(readRecords);
  return (
    <>
      {records?.map(({ kind, best }) => (
        <ListRow
          key={kind}
          leading={<IconBadge {...LOOKS[kind]} />}
          title={t(`logbook.records.${kind}`)}
          subtitle={best ? format.date(localDateOf(best.session)) : t('logbook.records.none')}
          trailing={
            best && (
              <Text variant="number" testID={`record-${kind}`}>
                {(kind === 'longestCold' ? formatDuration : format.temperature)(best.value)}
              </Text>
            )
          }
          onPress={best ? () => navigation.navigate('Log', { id: best.session.id }) : undefined}
        />
      ))}
      <Text variant="note" color={color.textFaint}>
        {t('logbook.records.hint')}
      </Text>
    </>
  );
}
