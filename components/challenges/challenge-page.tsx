import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { Challenge } from '@/core/challenges/challenge';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { callApi } from '@/lib/api/call-api';
import { datesText, goalText, statusText } from '@/lib/challenges/challenge-words';

import { Members } from './members';

type Props = { challenge: Challenge };

export function ChallengePage({ challenge }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { write, writeAndGoBack, busy } = useServerWrite();
  const { id, invitedBy } = challenge;

  const leave = (): Promise<unknown> => callApi('POST', `/challenges/${id}/leave`);
  const leaveQuestion = {
    title: t('challenges.leaveTitle'),
    message: t('challenges.leaveMessage'),
    action: t('challenges.leave'),
  };

  return (
    <>
      <Card tinted>
        <Text variant="figure" role="heading" aria-level={2}>
          {goalText(challenge)}
        </Text>
        <Text color={color.textSoft}>{datesText(challenge, format)}</Text>
        <Text variant="label" testID="challenge-status">
          {statusText(challenge, today, format)}
        </Text>
      </Card>
      {invitedBy ? (
        <Section
          title={t('challenges.invitedBy', { name: invitedBy.displayName })}
          hint={t('challenges.joinNote')}
        >
          <Button
            label={t('challenges.join')}
            onPress={() => write(() => callApi('POST', `/challenges/${id}/join`))}
            disabled={busy}
            testID="challenge-join"
          />
          <Button
            variant="secondary"
            label={t('challenges.decline')}
            onPress={() => writeAndGoBack(leave)}
            disabled={busy}
            testID="challenge-decline"
          />
        </Section>
      ) : (
        <>
          <Members challenge={challenge} />
          <Button
            variant="danger"
            label={t('challenges.leave')}
            onPress={() => writeAndGoBack(leave, leaveQuestion)}
            disabled={busy}
            testID="challenge-leave"
          />
        </>
      )}
    </>
  );
}
