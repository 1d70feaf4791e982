import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { Group } from '@/core/groups/group';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { groupFacts } from '@/lib/groups/group-words';

import { GroupLogo } from './group-logo';

type Props = { group: Group };

export function GroupRow({ group }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={group.name}
      subtitle={groupFacts(group)}
      leading={<GroupLogo url={group.logoUrl} />}
      onPress={() => navigation.navigate('Group', { id: group.id })}
      testID="group-row"
    />
  );
}
