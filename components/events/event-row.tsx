import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupLogo } from '@/components/groups/group-logo';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { deviceMoment } from '@/core/calendar';
import type { EventSummary } from '@/core/events/event';
import { useWhen } from '@/hooks/sessions/use-when';

type Props = { event: EventSummary; onPress: () => void };

export function EventRow({ event, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { title, startsAt, place, host, cancelled, going, answer } = event;
  const lines = [
    [
      when(deviceMoment(startsAt)),
      cancelled ? t('events.cancelled') : t('events.goingCount', { count: going }),
    ],
    [place.name, host?.name],
  ];
  const plainIcon = answer === 'going' ? 'calendar-check-outline' : 'calendar-outline';
  const icon = cancelled ? 'calendar-remove-outline' : plainIcon;
  return (
    <ListRow
      title={title}
      subtitle={lines.map((facts) => facts.filter(Boolean).join(' · ')).join('\n')}
      leading={
        host?.logoUrl && !cancelled ? <GroupLogo url={host.logoUrl} /> : <IconBadge icon={icon} />
      }
      onPress={onPress}
      testID="event-row"
    />
  );
}
