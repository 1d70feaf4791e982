import { useCallback, useRef, useState } from 'react';

import type { Session } from '@/core/sessions/session';
import { useLiveRead } from '@/hooks/use-live-read';
import { countHistory, readHistory, type HistoryFilter } from '@/lib/logbook/history-reads';
import { attempt } from '@/lib/notices/notices';

const PAGE_SIZE = 50;

type History = { sessions: Session[]; total: number | undefined; loadMore: () => void };

/** The log a page at a time. After a write it is reread as deep as it was, to keep its place. */
export function useHistory(filter: HistoryFilter): History {
  const reached = useRef({ filter, depth: PAGE_SIZE });
  const head = useLiveRead(
    useCallback(async () => {
      const depth = reached.current.filter === filter ? reached.current.depth : PAGE_SIZE;
      const [sessions, total] = await Promise.all([
        readHistory(filter, depth),
        countHistory(filter),
      ]);
      return { filter, sessions, total };
    }, [filter]),
  );
  const [grown, setGrown] = useState<{ head: typeof head; sessions: Session[] }>();
  const sessions = (grown?.head === head ? grown : head)?.sessions ?? [];

  const loadMore = (): void => {
    if (head?.filter !== filter || sessions.length >= head.total) return;
    reached.current = { filter, depth: sessions.length + PAGE_SIZE };
    void attempt(async () => {
      const page = await readHistory(filter, PAGE_SIZE, sessions.at(-1));
      setGrown({ head, sessions: [...sessions, ...page] });
    });
  };
  return { sessions, total: head?.total, loadMore };
}
