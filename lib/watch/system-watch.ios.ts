import { getIsWatchAppInstalled, watchEvents } from 'react-native-watch-connectivity';

import type { WatchLink } from './watch-link';

export const systemWatch: WatchLink = {
  status: async () => ((await getIsWatchAppInstalled()) ? 'linked' : 'noWatchApp'),
  // The watch queues user info until the phone is in reach, where a plain message would be lost.
  listen: (onMessages) => watchEvents.on('user-info', onMessages),
};
