import { useEffect, useState } from 'react';

import type { EventSummary } from '@/core/events/event';
import { useServerList } from '@/hooks/social/use-server-read';
import { attempt, showFailure } from '@/lib/notices/notices';
import { readStored, store } from '@/lib/social/account-storage';

const STORAGE_NAME = 'seen events';
/** Far more than are ever nearby at once, so only those that are over are forgotten. */
const MAX_REMEMBERED = 200;

type Alerts = { alerts: EventSummary[]; markSeen: (id: string) => void };

/** The events at `path` that the user has not answered, opened or dismissed. */
export function useEventAlerts(account: string, path: string): Alerts {
  const events = useServerList<EventSummary>(path, { cached: false }).value ?? [];
  const [seen, setSeen] = useState<string[]>();

  useEffect(() => {
    readStored<string[]>(account, STORAGE_NAME).then((ids) => setSeen(ids ?? []), showFailure);
  }, [account]);

  return {
    alerts: events.filter(({ id, answer }) => !answer && seen && !seen.includes(id)),
    markSeen(id) {
      const ids = [...(seen ?? []), id].slice(-MAX_REMEMBERED);
      setSeen(ids);
      void attempt(() => store(account, STORAGE_NAME, ids));
    },
  };
}
