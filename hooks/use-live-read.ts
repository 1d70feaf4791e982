import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import isEqual from 'react-fast-compare';

import { onDatabaseChange } from '@/db/connection';
import { useProfile } from '@/lib/profiles/active-profile';

type Outcome<Value> = { profileId?: number; value?: Value; error?: unknown };

/**
 * What `read` finds in the database: `undefined` at first, then kept up to date while the screen
 * is in view. `read` must keep its identity between renders. A failure goes to the error boundary.
 */
export function useLiveRead<Value>(read: () => Promise<Value>): Value | undefined {
  const profileId = useProfile((profile) => profile.id);
  const [outcome, setOutcome] = useState<Outcome<Value>>({});

  useFocusEffect(
    useCallback(() => {
      let latest = 0;
      // Most writes change nothing that this screen shows, and then it is not redrawn.
      const keep = (next: Outcome<Value>): void =>
        setOutcome((shown) => (isEqual(shown, next) ? shown : next));
      const refresh = (): void => {
        const turn = ++latest;
        read().then(
          (value) => turn === latest && keep({ profileId, value }),
          (error: unknown) => turn === latest && setOutcome({ error }),
        );
      };
      refresh();
      const stop = onDatabaseChange(refresh);
      return () => {
        latest = NaN;
        stop();
      };
    }, [read, profileId]),
  );

  if (outcome.error) throw outcome.error;
  return outcome.profileId === profileId ? outcome.value : undefined;
}
