import { useShallow } from 'zustand/react/shallow';

import { useProfile } from '@/lib/profiles/active-profile';
import { accountKeyOf } from '@/lib/social/account-storage';
import { useWriteQueues, type QueuedWrite } from '@/lib/social/write-queue';

/**
 * The unsent writes to one path, oldest first. A sent write stays until the reads in view have
 * been repeated, so for a moment it can be both here and in a list.
 */
export function useQueuedWrites<Body>(path: string): QueuedWrite<Body>[] {
  const account = useProfile(accountKeyOf);
  return useWriteQueues(
    useShallow((queues) => (queues[account] ?? []).filter((write) => write.path === path)),
  ) as QueuedWrite<Body>[];
}
