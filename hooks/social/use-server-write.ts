import { useState } from 'react';

import { attemptOnline } from '@/lib/api/show-api-failure';
import { refreshOpenReads } from '@/lib/social/open-reads';

export type ServerWrite = {
  /** Shows any failure, repeats the reads in view, and tells whether the work succeeded. */
  write: (work: () => Promise<unknown>) => Promise<boolean>;
  busy: boolean;
};

/** For a change that needs the server's answer now, and so is never queued. */
export function useServerWrite(): ServerWrite {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async write(work) {
      setBusy(true);
      const done = await attemptOnline(work);
      // A refusal often means that the screen is out of date.
      const refreshed = refreshOpenReads();
      if (done) await refreshed;
      setBusy(false);
      return done;
    },
  };
}
