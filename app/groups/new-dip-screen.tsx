import type { ReactElement } from 'react';

import { DipForm } from '@/components/groups/dip-form';
import { FreshRecord } from '@/components/social/fresh-record';
import { socialScreen } from '@/components/social/social-screen';
import type { Group } from '@/core/groups/group';
import { useGroupPath } from '@/hooks/groups/use-group-path';

export const NewDipScreen = socialScreen(function NewDip(): ReactElement {
  return (
    <FreshRecord path={useGroupPath()}>{(group: Group) => <DipForm group={group} />}</FreshRecord>
  );
});
