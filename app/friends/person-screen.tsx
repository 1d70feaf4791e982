import type { ReactElement } from 'react';

import { PersonPage } from '@/components/friends/person-page';
import { ServerFrame } from '@/components/social/server-frame';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import type { Contact } from '@/core/friends/friends';
import { useServerRead } from '@/hooks/social/use-server-read';
import { useParams } from '@/hooks/use-params';
import { pathSegment } from '@/lib/social/path-segment';

export const PersonScreen = socialScreen(function Person(): ReactElement {
  const { handle } = useParams<'Person'>();
  const read = useServerRead<Contact>(`/people/${pathSegment(handle)}`);
  return (
    <Screen>
      <ServerFrame read={read}>{(contact) => <PersonPage contact={contact} />}</ServerFrame>
    </Screen>
  );
});
