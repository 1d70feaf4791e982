import { Alert } from 'react-native';

import { t } from '@/lib/i18n/i18n';

import type { Question } from './question';

export function confirm({ title, message, action }: Question): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: 'destructive', onPress: () => resolve(true) },
      ],
      { onDismiss: () => resolve(false) },
    ),
  );
}
