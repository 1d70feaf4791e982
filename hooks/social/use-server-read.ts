import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Page } from '@/core/api/page';
import { useProfile } from '@/lib/profiles/active-profile';
import { accountKeyOf } from '@/lib/social/account-storage';
import {
  followRead,
  type Follower,
  type ReadOptions,
  type ReadState,
} from '@/lib/social/follow-read';

export type ServerRead<Value> = Omit<ReadState<unknown>, 'pages'> & {
  /** The latest reply, or the cached one until it comes. `undefined` when there is neither. */
  value: Value | undefined;
  refresh: () => void;
  /** Present while a list has a further page. */
  showMore?: () => void;
};

const BLANK: ReadState<never> = { pages: [], offline: false, refusal: null, loadingMore: false };

type Pages<Reply> = Omit<ServerRead<never>, 'value'> & { pages: Reply[] };

function usePages<Reply>(path: string, { pollMs, cached }: ReadOptions): Pages<Reply> {
  const account = useProfile(accountKeyOf);
  const key = account + path;
  const [shown, setShown] = useState<{ key: string; state: ReadState<Reply> }>();
  const follower = useRef<{ key: string; current: Follower<Reply> }>(null);

  useFocusEffect(
    useCallback(() => {
      const earlier = follower.current?.key === key ? follower.current.current.state() : BLANK;
      const current = followRead<Reply>({ account, path, pollMs, cached }, earlier, (state) =>
        setShown({ key, state }),
      );
      follower.current = { key, current };
      return current.stop;
    }, [account, path, key, pollMs, cached]),
  );

  return {
    ...(shown?.key === key ? shown.state : BLANK),
    refresh: () => void follower.current?.current.refresh(),
    showMore: () => void follower.current?.current.showMore(),
  };
}

/** What a GET route answers, read again whenever the screen comes into view and after each write. */
export function useServerRead<Reply>(path: string, options: ReadOptions = {}): ServerRead<Reply> {
  const { pages, ...read } = usePages<Reply>(path, options);
  return { ...read, value: pages[0], showMore: undefined };
}

/** The same for a route that answers with a `Page`. Its value is the items of every page shown. */
export function useServerList<Item>(path: string, options: ReadOptions = {}): ServerRead<Item[]> {
  const { pages, showMore, ...read } = usePages<Page<Item>>(path, options);
  return {
    ...read,
    value: pages.length > 0 ? pages.flatMap((page) => page.items) : undefined,
    showMore: pages.at(-1)?.next ? showMore : undefined,
  };
}
