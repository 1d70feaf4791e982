import type { ReactElement } from 'react';

import { GroupForm } from '@/components/groups/group-form';
import { FreshRecord } from '@/components/social/fresh-record';
import { socialScreen } from '@/components/social/social-screen';
import type { Group } from '@/core/groups/group';
import { useGroupPath } from '@/hooks/groups/use-group-path';

export const NewGroupScreen = socialScreen(GroupForm);

export const EditGroupScreen = socialScreen(function EditGroup(): ReactElement {
  return (
    <FreshRecord path={useGroupPath()}>{(group: Group) => <GroupForm group={group} />}</FreshRecord>
  );
});
