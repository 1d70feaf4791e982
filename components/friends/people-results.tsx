import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { color } from '@/constants/theme';
import type { Contact } from '@/core/friends/friends';
import { useServerList } from '@/hooks/social/use-server-read';
import { useSettled } from '@/hooks/social/use-settled';

import { ContactList } from './contact-list';

type Props = { typed: string };

export function PeopleResults({ typed }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useSettled(typed);
  const read = useServerList<Contact>(`/people?q=${encodeURIComponent(text)}`, { cached: false });
  return (
    <ContactList
      title={t('friends.search.results')}
      read={read}
      empty={<Text color={color.textSoft}>{t('friends.search.none', { text })}</Text>}
    />
  );
}
