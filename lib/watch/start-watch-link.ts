import { createSerialQueue } from '@/core/serial';
import { attempt } from '@/lib/notices/notices';
import { useProfile } from '@/lib/profiles/active-profile';

import { systemWatch } from './system-watch';
import { emptyInbox } from './watch-inbox';

export function startWatchLink(): () => void {
  const inTurn = createSerialQueue();
  const take = (messages: unknown[] = []): void =>
    void inTurn(async () => {
      for (const message of messages) {
        // On demand, since its schema brings in zod.
        await attempt(async () => (await import('./receive-message')).receiveMessage(message));
      }
      await attempt(emptyInbox);
    });

  const stops = [systemWatch.listen(take), useProfile.subscribe(() => take())];
  take();
  return () => stops.forEach((stop) => stop());
}
