import type { ReactElement } from 'react';

import { GroupPage } from '@/components/groups/group-page';
import { ServerFrame } from '@/components/social/server-frame';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import type { Group } from '@/core/groups/group';
import { useGroupPath } from '@/hooks/groups/use-group-path';
import { useServerRead } from '@/hooks/social/use-server-read';

export const GroupScreen = socialScreen(function OneGroup(): ReactElement {
  const read = useServerRead<Group>(useGroupPath());
  return (
    <Screen>
      <ServerFrame read={read}>{(group) => <GroupPage group={group} />}</ServerFrame>
    </Screen>
  );
});
