import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { Person } from '@/core/api/account';

import { Avatar } from './avatar';

type Props = {
  person: Person;
  /** Follows the handle, such as a role. */
  detail?: string;
  /** Controls go here only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function PersonRow({ person, detail, ...row }: Props): ReactElement {
  return (
    <ListRow
      title={person.displayName}
      subtitle={[`@${person.handle}`, detail].filter(Boolean).join(' · ')}
      leading={<Avatar person={person} />}
      testID={`person-${person.handle}`}
      {...row}
    />
  );
}
