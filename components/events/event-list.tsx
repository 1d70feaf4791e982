import type { ReactElement } from 'react';

import { Note } from '@/components/social/note';
import { ServerFrame } from '@/components/social/server-frame';
import type { EventSummary } from '@/core/events/event';
import { useServerList } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { EventRow } from './event-row';

type Props = { path: string; empty: string; quiet?: boolean; cached?: boolean };

export function EventList({ path, empty, quiet, cached }: Props): ReactElement {
  const navigation = useAppNavigation();
  const read = useServerList<EventSummary>(path, { cached });
  const row = (event: EventSummary): ReactElement => (
    <EventRow
      key={event.id}
      event={event}
      onPress={() => navigation.navigate('Event', { id: event.id })}
    />
  );
  return (
    <ServerFrame read={read} empty={<Note>{empty}</Note>} quiet={quiet}>
      {(events) => events.map(row)}
    </ServerFrame>
  );
}
