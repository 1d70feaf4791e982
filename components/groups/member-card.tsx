import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonLink } from '@/components/friends/person-link';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { outranks, ROLES, type Group, type Member, type Role } from '@/core/groups/group';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { callApi } from '@/lib/api/call-api';

type Props = { group: Group; member: Member };

function MemberActions({ group, member }: Props): ReactElement {
  const { t } = useTranslation();
  const { write, busy } = useServerWrite();
  const path = `/groups/${group.id}/members/${member.id}`;
  const name = member.displayName;
  const roles = group.role === 'owner' ? ROLES.filter((role) => role !== member.role) : [];
  const handOver = {
    title: t('groups.members.handOverTitle', { name }),
    message: t('groups.members.handOverMessage'),
    action: t('groups.members.make.owner'),
  };
  const removal = {
    title: t('groups.members.removeTitle', { name }),
    message: t('groups.members.removeMessage'),
    action: t('groups.remove'),
  };
  const give = (role: Role): Promise<boolean> =>
    write(() => callApi('PUT', path, { body: { role } }), role === 'owner' ? handOver : undefined);

  return (
    <>
      {roles.map((role) => (
        <Button
          key={role}
          variant="secondary"
          label={t(`groups.members.make.${role}`)}
          onPress={() => give(role)}
          disabled={busy}
          testID={`make-${role}`}
        />
      ))}
      <Button
        variant="danger"
        label={t('groups.members.remove')}
        onPress={() => write(() => callApi('DELETE', path), removal)}
        disabled={busy}
        testID="remove-member"
      />
    </>
  );
}

export function MemberCard({ group, member }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const manages = outranks(group.role, member.role);
  return (
    <Card>
      <Row>
        <PersonLink
          person={member}
          detail={`@${member.handle} · ${t(`groups.roles.${member.role}`)}`}
        />
        {manages && (
          <IconButton
            icon={isOpen ? 'close' : 'dots-horizontal'}
            label={t('groups.members.manage', { name: member.displayName })}
            onPress={() => setOpen(!isOpen)}
            testID={`manage-${member.handle}`}
          />
        )}
      </Row>
      {manages && isOpen && <MemberActions {...{ group, member }} />}
    </Card>
  );
}
