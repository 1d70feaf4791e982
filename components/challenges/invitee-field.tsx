import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServerFrame } from '@/components/social/server-frame';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { Person } from '@/core/api/account';
import type { ChallengeForm } from '@/hooks/challenges/use-challenge-form';
import { useServerList } from '@/hooks/social/use-server-read';

type Props = { form: ChallengeForm };

export function InviteeField({ form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  const friends = useServerList<Person>('/friends');
  const { field, fieldState } = useController({ control, name: 'inviteeIds' });
  const setInvited = (id: string, invited: boolean): void =>
    field.onChange(invited ? [...field.value, id] : field.value.filter((other) => other !== id));
  const empty = (
    <Text variant="note" color={color.textSoft}>
      {t('challenges.noOneToInvite')}
    </Text>
  );

  return (
    <Section
      title={t('challenges.inviteFriends')}
      hint={t('challenges.joinNote')}
      error={fieldState.error && t('challenges.errors.full')}
    >
      <ServerFrame read={friends} empty={empty}>
        {(people) =>
          people.map(({ id, handle, displayName }) => (
            <SwitchRow
              key={id}
              title={displayName}
              subtitle={`@${handle}`}
              value={field.value.includes(id)}
              onChange={(invited) => setInvited(id, invited)}
              testID={`invitee-${handle}`}
            />
          ))
        }
      </ServerFrame>
    </Section>
  );
}
