import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/social/person-row';
import { ServerFrame } from '@/components/social/server-frame';
import type { Attendee } from '@/core/events/event';
import { NEWS_POLL_MS } from '@/hooks/social/use-preview';
import { useServerList } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';

type Props = { eventId: string };

export function Attendees({ eventId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const read = useServerList<Attendee>(`/events/${eventId}/attendees`, { pollMs: NEWS_POLL_MS });
  const row = (person: Attendee): ReactElement => (
    <PersonRow
      key={person.id}
      person={person}
      detail={t(`events.answers.${person.answer}`)}
      onPress={() => navigation.navigate('Person', { handle: person.handle })}
    />
  );
  return (
    <ServerFrame read={read} quiet>
      {(people) => people.map(row)}
    </ServerFrame>
  );
}
