import type { ReactElement } from 'react';

import { EventForm } from '@/components/events/event-form';
import { FreshRecord } from '@/components/social/fresh-record';
import { socialScreen } from '@/components/social/social-screen';
import type { EventDetails } from '@/core/events/event';
import type { Group } from '@/core/groups/group';
import { useParams } from '@/hooks/use-params';
import { pathSegment } from '@/lib/social/path-segment';

export const NewEventScreen = socialScreen(function NewEvent(): ReactElement {
  const { groupId } = useParams<'NewEvent'>();
  if (!groupId) return <EventForm />;
  return (
    <FreshRecord path={`/groups/${pathSegment(groupId)}`}>
      {(group: Group) => <EventForm host={group} />}
    </FreshRecord>
  );
});

export const EditEventScreen = socialScreen(function EditEvent(): ReactElement {
  const { id } = useParams<'EditEvent'>();
  return (
    <FreshRecord path={`/events/${pathSegment(id)}`}>
      {(event: EventDetails) => <EventForm event={event} />}
    </FreshRecord>
  );
});
