import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/lib/dialogs/confirm';

/** Asks before typed changes are thrown away. Call the result once they are saved. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
    };
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
