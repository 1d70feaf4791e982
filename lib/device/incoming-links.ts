import { Linking } from 'react-native';

import { navigationRef } from '@/lib/navigation/navigation-ref';
import { welcomed } from '@/lib/onboarding';

/** What the next navigator opens: a link, nothing (`null`), or the link that launched the app. */
let kept: string | null | undefined;

export async function linkToOpen(): Promise<string | null> {
  return kept === undefined ? ((await Linking.getInitialURL()) ?? null) : kept;
}

/** Keeps a link that arrives while the welcome screen stands in the navigator's place. */
export function keepLinks(): () => void {
  const links = Linking.addEventListener('url', ({ url }) => {
    if (!navigationRef.isReady()) kept = url;
  });
  // The system goes on reporting the launch link, which the next person did not ask for.
  const stopWatching = welcomed.subscribe((isIn) => {
    if (!isIn) kept = null;
  });
  return () => {
    links.remove();
    stopWatching();
    kept = undefined;
  };
}
