import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { color, radius } from '@/constants/theme';
import { useProfile } from '@/lib/profiles/active-profile';

type Props = {
  /** A path on the user's server, or the `data:` address of a picture that is not saved yet. */
  url: string | null;
  large?: boolean;
};

export function GroupLogo({ url, large }: Props): ReactElement {
  const serverUrl = useProfile((profile) => profile.serverUrl);
  const side = large ? 64 : 40;
  if (!url) return <IconBadge icon="account-group-outline" size={side} />;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: url.startsWith('data:') ? url : `${serverUrl}${url}` }}
      style={[styles.logo, { width: side, height: side }]}
      testID="group-logo"
    />
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: radius.pill, backgroundColor: color.inset },
});
