import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Person } from '@/core/api/account';
import { useServerWrite } from '@/hooks/social/use-server-write';
import { RELATION_CHANGES, type RelationChange } from '@/lib/friends/relation-changes';

type Props = { person: Person; change: RelationChange };

const VARIANTS = {
  add: 'primary',
  accept: 'primary',
  decline: 'secondary',
  withdraw: 'secondary',
  unblock: 'secondary',
  remove: 'danger',
  block: 'danger',
} as const;

export function RelationButton({ person, change }: Props): ReactElement {
  const { t } = useTranslation();
  const { write, busy } = useServerWrite();
  const label = t(`friends.actions.${change}`);

  const question =
    change === 'remove' || change === 'block'
      ? {
          title: t(`friends.questions.${change}.title`, { name: person.displayName }),
          message: t(`friends.questions.${change}.message`),
          action: label,
        }
      : undefined;

  return (
    <Button
      variant={VARIANTS[change]}
      label={label}
      onPress={() => write(() => RELATION_CHANGES[change](person), question)}
      disabled={busy}
      testID={`${change}-${person.handle}`}
    />
  );
}
