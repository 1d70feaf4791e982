import { Linking } from 'react-native';

import { LOCAL_PROFILE_ID, useProfile } from '@/lib/profiles/active-profile';

/** `undefined` stands for the link that launched the app, and `null` for none. */
let latest: string | null | undefined;

/** What a navigator opens when it appears: at launch, or after signing in. */
export async function linkToOpen(): Promise<string | null> {
  return latest === undefined ? ((await Linking.getInitialURL()) ?? null) : latest;
}

/** Keeps the latest link, since the sign-in screen may be standing in the navigator's place. */
export function keepLinks(): () => void {
  const links = Linking.addEventListener('url', ({ url }) => (latest = url));
  const stopWatching = useProfile.subscribe(({ id }, previous) => {
    const hasSignedOut = id === LOCAL_PROFILE_ID && previous.id !== id;
    if (hasSignedOut) latest = null;
  });
  return () => {
    links.remove();
    stopWatching();
    latest = undefined;
  };
}
