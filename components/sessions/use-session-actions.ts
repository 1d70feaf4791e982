import { useTranslation } from 'react-i18next';

import type { SwipeAction } from '@/components/ui/swipe-row';
import { color } from '@/constants/theme';
import type { Session } from '@/core/sessions/session';
import { useAccent } from '@/hooks/use-accent';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attempt } from '@/lib/notices/notices';
import { deleteWithUndo } from '@/lib/sessions/delete-with-undo';

type Actions = { open: () => void; leading: SwipeAction[]; trailing: SwipeAction[] };

export function useSessionActions(session: Session): Actions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accent = useAccent();
  const open = (): void => navigation.navigate('Log', { id: session.id });
  const remove = (): void => void attempt(() => deleteWithUndo(session));
  return {
    open,
    leading: [
      {
        label: t('logbook.share.title'),
        icon: 'share-variant-outline',
        color: accent.solid,
        onPress: () => navigation.navigate('Share', { id: session.id }),
        testID: 'row-share',
      },
    ],
    trailing: [
      {
        label: t('common.edit'),
        icon: 'pencil-outline',
        color: color.textSoft,
        onPress: open,
        testID: 'row-edit',
      },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        color: color.danger,
        onPress: remove,
        testID: 'row-delete',
      },
    ],
  };
}
