import { useEffect, useState } from 'react';

import { onForeground } from '@/lib/app-state';
import { showFailure } from '@/lib/notices/notices';

/** Asks the device now and on each return to the app, since its settings may have changed. */
export function useDeviceAnswer<Answer>(ask: () => Promise<Answer>): Answer | undefined {
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    const refresh = (): void => void ask().then(setAnswer, showFailure);
    refresh();
    return onForeground(refresh);
  }, [ask]);
  return answer;
}
