import { useLayoutEffect, type ReactElement } from 'react';

import { ChatLog } from '@/components/groups/chat-log';
import { Composer } from '@/components/groups/composer';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import { isOrganiser, type Group } from '@/core/groups/group';
import { useGroupPath } from '@/hooks/groups/use-group-path';
import { useServerRead } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export const GroupChatScreen = socialScreen(function GroupChat(): ReactElement {
  const navigation = useAppNavigation();
  const groupPath = useGroupPath();
  const path = `${groupPath}/messages`;
  const group = useServerRead<Group>(groupPath).value;
  const title = group?.name;

  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <Screen scroll={false} footer={group?.role && <Composer path={path} />}>
      <ChatLog path={path} moderates={isOrganiser(group?.role ?? null)} />
    </Screen>
  );
});
