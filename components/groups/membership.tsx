import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Note } from '@/components/social/note';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import type { Group } from '@/core/groups/group';
import { useQueuedWrites } from '@/hooks/social/use-queued-writes';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { callApi } from '@/lib/api/call-api';

type Props = { group: Group };

/** The way in: to the chat and the members, or to join. */
export function GroupEntrance({ group: { id, role } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write, busy } = useServerWrite();
  // Someone who is no longer a member can still get at what they wrote and could not send.
  const hasUnsent = useQueuedWrites(`/groups/${id}/messages`).length > 0;
  return (
    <Row wrap>
      {(role || hasUnsent) && (
        <Button
          icon="chat-outline"
          label={t('groups.chat.title')}
          onPress={() => navigation.navigate('GroupChat', { id })}
          testID="group-chat"
          style={styles.button}
        />
      )}
      {role ? (
        <Button
          variant="secondary"
          icon="account-multiple-outline"
          label={t('groups.members.title')}
          onPress={() => navigation.navigate('GroupMembers', { id })}
          testID="group-members"
          style={styles.button}
        />
      ) : (
        <>
          <Button
            label={t('groups.join')}
            onPress={() => write(() => callApi('POST', `/groups/${id}/join`))}
            disabled={busy}
            testID="group-join"
            style={styles.button}
          />
          <Note>{t('groups.joinNote')}</Note>
        </>
      )}
    </Row>
  );
}

export function LeaveButton({ group: { id, name, role, memberCount } }: Props): ReactElement {
  const { t } = useTranslation();
  const { writeAndGoBack, busy } = useServerWrite();
  const leaver = role === 'owner' ? 'owner' : 'member';
  const question = {
    title: t('groups.leaveTitle', { name }),
    message: t(`groups.leaveMessage.${memberCount === 1 ? 'last' : leaver}`),
    action: t('groups.leave'),
  };
  return (
    <Button
      variant="danger"
      label={t('groups.leave')}
      onPress={() => writeAndGoBack(() => callApi('POST', `/groups/${id}/leave`), question)}
      disabled={busy}
      testID="group-leave"
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
