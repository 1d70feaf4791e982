import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerFrame } from '@/components/social/server-frame';
import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { Challenge } from '@/core/challenges/challenge';
import type { ServerRead } from '@/hooks/social/use-server-read';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { goalText, statusText } from '@/lib/challenges/challenge-words';

type Props = { read: ServerRead<Challenge[]>; quiet?: boolean };

export function ChallengeList({ read, quiet }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const empty = (
    <Text variant="note" color={color.textSoft}>
      {t('challenges.empty')}
    </Text>
  );
  return (
    <>
      <ServerFrame read={read} empty={empty} quiet={quiet}>
        {(challenges) =>
          challenges.map((challenge) => (
            <ListRow
              key={challenge.id}
              title={goalText(challenge)}
              subtitle={statusText(challenge, today, format)}
              leading={<IconBadge icon={challenge.invitedBy ? 'email-outline' : 'flag-outline'} />}
              onPress={() => navigation.navigate('Challenge', { id: challenge.id })}
              testID="challenge-row"
            />
          ))
        }
      </ServerFrame>
      <Button
        variant="secondary"
        icon="plus"
        label={t('challenges.new')}
        onPress={() => navigation.navigate('NewChallenge')}
        testID="new-challenge"
      />
    </>
  );
}
