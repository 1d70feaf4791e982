import type { ReactElement } from 'react';

import { MemberCard } from '@/components/groups/member-card';
import { RemovedPeople } from '@/components/groups/removed-people';
import { ServerFrame } from '@/components/social/server-frame';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { isOrganiser, type Group, type Member } from '@/core/groups/group';
import { useGroupPath } from '@/hooks/groups/use-group-path';
import { useServerList, useServerRead } from '@/hooks/social/use-server-read';

export const GroupMembersScreen = socialScreen(function GroupMembers(): ReactElement {
  const path = useGroupPath();
  const read = useServerRead<Group>(path);
  const members = useServerList<Member>(`${path}/members`);
  const draw = (group: Group): ReactElement => (
    <>
      <Section title={group.name}>
        <ServerFrame read={members} quiet>
          {(list) => list.map((member) => <MemberCard key={member.id} {...{ group, member }} />)}
        </ServerFrame>
      </Section>
      {isOrganiser(group.role) && <RemovedPeople groupId={group.id} />}
    </>
  );
  return (
    <Screen>
      <ServerFrame read={read}>{draw}</ServerFrame>
    </Screen>
  );
});
