import { createLocalWatchLink, type WatchLink } from './watch-link';

/** The watch library works on iOS alone, which has a twin. */
export const systemWatch: WatchLink = createLocalWatchLink('unavailable');
