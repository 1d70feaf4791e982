import { useServerList, type ServerRead } from './use-server-read';

/** Often enough for news from friends to appear while their tab is open. */
export const NEWS_POLL_MS = 30_000;

const PREVIEW_ITEMS = 3;

/** The first few items of a list, and whether its own screen has more to show. */
export function usePreview<Item>(path: string): { read: ServerRead<Item[]>; hasMore: boolean } {
  const { value, ...read } = useServerList<Item>(path, { pollMs: NEWS_POLL_MS });
  return {
    read: { ...read, value: value?.slice(0, PREVIEW_ITEMS), showMore: undefined },
    hasMore: (value?.length ?? 0) > PREVIEW_ITEMS,
  };
}
