import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/social/person-row';
import { ServerFrame } from '@/components/social/server-frame';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import type { Person } from '@/core/api/account';
import { useServerList } from '@/hooks/social/use-server-read';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { callApi } from '@/lib/api/call-api';

type Props = { groupId: string };

export function RemovedPeople({ groupId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { write, busy } = useServerWrite();
  const path = `/groups/${groupId}/removed`;
  const read = useServerList<Person>(path);
  if (!read.value?.length) return null;

  const letBack = ({ id, handle }: Person): ReactElement => (
    <Button
      variant="quiet"
      label={t('groups.members.letBack')}
      onPress={() => write(() => callApi('DELETE', `${path}/${id}`))}
      disabled={busy}
      testID={`let-back-${handle}`}
    />
  );
  return (
    <Section title={t('groups.members.removed')}>
      <ServerFrame read={read} quiet>
        {(people) =>
          people.map((person) => (
            <PersonRow key={person.id} person={person} trailing={letBack(person)} />
          ))
        }
      </ServerFrame>
    </Section>
  );
}
