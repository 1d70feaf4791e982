import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { attempt } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';
import { shareLink } from '@/lib/social/share-link';

type Props = {
  /** The page's address on the user's server, such as `/challenges/…`. */
  path: string;
  label?: string;
};

export function ShareLinkButton({ path, label }: Props): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useProfile((profile) => profile.serverUrl);
  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label={label ?? t('friends.shareLink')}
      onPress={() => attempt(() => shareLink(`${serverUrl}${path}`))}
      testID="share-link"
    />
  );
}
