import type { ReactElement } from 'react';

import { EventPage } from '@/components/events/event-page';
import { ServerFrame } from '@/components/social/server-frame';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import type { EventDetails } from '@/core/events/event';
import { NEWS_POLL_MS } from '@/hooks/social/use-preview';
import { useServerRead } from '@/hooks/social/use-server-read';
import { useParams } from '@/hooks/use-params';
import { pathSegment } from '@/lib/social/path-segment';

export const EventScreen = socialScreen(function OneEvent(): ReactElement {
  const { id } = useParams<'Event'>();
  const read = useServerRead<EventDetails>(`/events/${pathSegment(id)}`, { pollMs: NEWS_POLL_MS });
  return (
    <Screen>
      <ServerFrame read={read}>{(event) => <EventPage event={event} />}</ServerFrame>
    </Screen>
  );
});
