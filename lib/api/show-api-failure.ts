import { ERROR_STATUSES } from '@/core/api/errors';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { showFailure, showNotice } from '@/lib/notices/notices';

import { RefusedError, UnreachableError } from './api-errors';

/** Every limit of the free tier is refused with the same status, whatever its code. */
function needsSubscription(error: unknown): error is RefusedError {
  return error instanceof RefusedError && error.status === ERROR_STATUSES.subscription_required;
}

/** Shows why a call failed. A limit of the free tier opens the Paywall, which names it. */
function showApiFailure(error: unknown): void {
  if (needsSubscription(error) && navigationRef.isReady()) {
    navigationRef.navigate('Subscribe', { refusal: error.code });
  } else if (error instanceof RefusedError || error instanceof UnreachableError) {
    showNotice({ message: error.message, failed: true });
  } else {
    showFailure(error);
  }
}

/** As `attempt`, for work that calls the server. */
export async function attemptOnline(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    showApiFailure(error);
    return false;
  }
}
