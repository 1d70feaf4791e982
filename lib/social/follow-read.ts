import isEqual from 'react-fast-compare';
import { AppState } from 'react-native';

import type { Page } from '@/core/api/page';
import { createSerialQueue } from '@/core/serial';

import { activeAccountKey, readStored, store } from './account-storage';
import { askServer, type Failure } from './ask-server';
import { registerRead } from './open-reads';
import { onReconnect, RETRY_MS } from './reconnect';

export type ReadOptions = {
  /**
   * Reads again this long after each reply, while the app is in front. A poll that finds the first
   * page unchanged leaves the later ones as they are.
   */
  pollMs?: number;
  /** `false` keeps no copy on the phone, which suits a search. */
  cached?: boolean;
};

export type ReadState<Reply> = {
  pages: Reply[];
  /** The server is out of reach or slow, so `pages` may be old. */
  offline: boolean;
  /** Why the server said no, in the user's words. */
  refusal: string | null;
  loadingMore: boolean;
};

export type Follower<Reply> = {
  state: () => ReadState<Reply>;
  refresh: () => Promise<void>;
  showMore: () => Promise<void>;
  stop: () => void;
};

const SLOW_MS = 3_000;

const cursorAfter = (page: unknown): string | null => (page as Page<unknown>).next ?? null;

function withCursor(path: string, cursor: string | null): string {
  if (cursor === null) return path;
  return `${path}${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`;
}

/** Keeps a GET route's reply current until it is stopped. Only the first page is cached. */
export function followRead<Reply>(
  { account, path, pollMs, cached = true }: ReadOptions & { account: string; path: string },
  earlier: ReadState<Reply>,
  onChange: (state: ReadState<Reply>) => void,
): Follower<Reply> {
  const inTurn = createSerialQueue();
  let state = earlier;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waiting: Promise<void> | null = null;

  const isCurrent = (): boolean => !stopped && account === activeAccountKey();
  const update = (change: Partial<ReadState<Reply>>): void => {
    if (!isCurrent()) return;
    state = { ...state, ...change };
    onChange(state);
  };

  // The cache only saves a wait, so the screen works on when storage fails.
  const remember = (page: Reply | null): void => {
    if (cached && isCurrent()) store(account, path, page).catch(() => undefined);
  };
  const recall = async (): Promise<void> => {
    const page = await readStored<Reply>(account, path).catch(() => null);
    if (page !== null) update({ pages: [page] });
  };

  const fail = (failure: Failure): void => {
    if (failure.status === 'offline') return update({ offline: true });
    // What may no longer be seen must not stay readable offline.
    if (failure.denied) remember(null);
    update({ offline: false, refusal: failure.message, ...(failure.denied && { pages: [] }) });
  };

  /** Adds pages to `kept` until there are `count`, or no more. */
  const readPages = async (kept: Reply[], count: number, isPoll: boolean): Promise<void> => {
    const pages = [...kept];
    do {
      const cursor = pages.length > 0 ? cursorAfter(pages.at(-1)) : null;
      if (pages.length > 0 && cursor === null) break;
      const answer = await askServer<Reply>('GET', withCursor(path, cursor));
      if (answer.status !== 'ok') return fail(answer);
      const isUnchanged = isPoll && cursor === null && isEqual(answer.reply, state.pages[0]);
      pages.push(...(isUnchanged ? state.pages : [answer.reply]));
    } while (pages.length < count && isCurrent());
    const changed = !isEqual(pages, state.pages);
    if (changed) remember(pages[0] ?? null);
    if (changed || state.offline || state.refusal) update({ pages, offline: false, refusal: null });
  };

  const load = async (kept: Reply[], count: number, isPoll = false): Promise<void> => {
    if (!isCurrent()) return;
    clearTimeout(timer);
    timer = setTimeout(() => update({ offline: true }), SLOW_MS);
    await readPages(kept, count, isPoll);
    clearTimeout(timer);
    const delay = pollMs ?? (state.offline ? RETRY_MS : undefined);
    if (delay === undefined || stopped) return;
    timer = setTimeout(() => AppState.currentState !== 'background' && poll(), delay);
  };

  const poll = (): Promise<void> => inTurn(() => load([], state.pages.length, !state.offline));

  /** Calls made while a read is under way share the one that follows it. */
  const refresh = (): Promise<void> =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return load([], state.pages.length);
    }));

  if (cached && state.pages.length === 0) void inTurn(recall);
  void refresh();
  onChange(state);
  const stops = [registerRead(refresh), onReconnect(refresh)];

  return {
    state: () => ({ ...state, loadingMore: false }),
    refresh,
    async showMore() {
      update({ loadingMore: true });
      await inTurn(() => load(state.pages, state.pages.length + 1));
      update({ loadingMore: false });
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    },
  };
}
