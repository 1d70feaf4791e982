import { useState } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attemptOnline } from '@/lib/api/show-api-failure';
import { confirm } from '@/lib/dialogs/confirm';
import type { Question } from '@/lib/dialogs/question';
import { refreshOpenReads } from '@/lib/social/open-reads';

/** Asks any question first, shows any failure, and tells if it worked. */
type Write = (work: () => Promise<unknown>, question?: Question) => Promise<boolean>;

export type ServerWrite = {
  /** Then repeats the reads in view. */
  write: Write;
  /** Then closes the screen. The one beneath repeats its own reads as it comes into view. */
  writeAndGoBack: Write;
  busy: boolean;
};

/** For a change that needs the server's answer now, and so is never queued. */
export function useServerWrite(): ServerWrite {
  const navigation = useAppNavigation();
  const [busy, setBusy] = useState(false);

  function writeThen(onDone: () => unknown): Write {
    return async (work, question) => {
      if (question && !(await confirm(question))) return false;
      setBusy(true);
      const done = await attemptOnline(work);
      if (done) await onDone();
      // A refusal often means that the screen is out of date.
      else void refreshOpenReads();
      setBusy(false);
      return done;
    };
  }

  return {
    write: writeThen(refreshOpenReads),
    writeAndGoBack: writeThen(() => navigation.goBack()),
    busy,
  };
}
