import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/friends/contact-list';
import { ShareLinkButton } from '@/components/social/share-link-button';
import { socialScreen } from '@/components/social/social-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { Contact } from '@/core/friends/friends';
import { useServerList } from '@/hooks/social/use-server-read';
import { useSignedInUser } from '@/lib/account/signed-in';

export const FriendListScreen = socialScreen(function FriendList(): ReactElement {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const friends = useServerList<Contact>('/friends');
  const sent = useServerList<Contact>('/friends?relation=sent');
  const blocked = useServerList<Contact>('/friends?relation=blocked');
  return (
    <Screen>
      <ShareLinkButton path={`/friends/${user?.handle}`} label={t('friends.list.shareOwn')} />
      <ContactList
        title={t('friends.list.friends')}
        read={friends}
        hint={user?.isPro ? undefined : t('friends.refusals.friend_limit')}
        empty={
          <EmptyState
            icon="account-plus-outline"
            title={t('friends.list.emptyTitle')}
            message={t('friends.list.empty')}
          />
        }
      />
      <ContactList title={t('friends.list.sent')} read={sent} />
      <ContactList title={t('friends.list.blocked')} read={blocked} />
    </Screen>
  );
});
