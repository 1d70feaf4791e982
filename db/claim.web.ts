import { DatabaseUnavailableError } from './errors';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1_500;

let claimed = false;

/** Only one tab can open the database's files. It holds a lock for as long as it lives. */
export async function claimDatabase(): Promise<void> {
  if (!window.isSecureContext) throw new DatabaseUnavailableError('insecurePage');
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('rime.db', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new DatabaseUnavailableError('otherTab')));
  });
  claimed = true;
}
