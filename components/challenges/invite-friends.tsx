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

type Props = { challengeId: string; members: Person[] };

export function InviteFriends({ challengeId, members }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { write, busy } = useServerWrite();
  const friends = useServerList<Person>('/friends');
  const others = friends.value?.filter(({ id }) => !members.some((member) => member.id === id));
  if (!others?.length && !friends.showMore) return null;

  const invite = (personId: string): Promise<void> =>
    callApi('POST', `/challenges/${challengeId}/invitations`, { body: { personId } });

  return (
    <Section title={t('challenges.inviteFriends')}>
      <ServerFrame read={{ ...friends, value: others }} quiet>
        {(people) =>
          people.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              trailing={
                <Button
                  variant="secondary"
                  label={t('challenges.invite')}
                  onPress={() => write(() => invite(person.id))}
                  disabled={busy}
                  testID={`invite-${person.handle}`}
                />
              }
            />
          ))
        }
      </ServerFrame>
    </Section>
  );
}
