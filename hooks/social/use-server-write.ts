import { useState } from 'react';

import { attemptOnline } from '@/lib/api/show-api-failure';
import { confirm } from '@/lib/dialogs/confirm';
import type { Question } from '@/lib/dialogs/question';
import { refreshOpenReads } from '@/lib/social/open-reads';

export type ServerWrite = {
  /** Asks any question first, shows any failure, repeats the reads in view, and tells if it worked. */
  write: (work: () => Promise<unknown>, question?: Question) => Promise<boolean>;
  busy: boolean;
};

/** For a change that needs the server's answer now, and so is never queued. */
export function useServerWrite(): ServerWrite {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async write(work, question) {
      if (question && !(await confirm(question))) return false;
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
