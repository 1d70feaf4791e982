import { Platform } from 'react-native';

import { onLanguageChange } from '@/lib/i18n/i18n';
import { attempt } from '@/lib/notices/notices';

import { renameChannels } from './android-channels';

/** Android's settings list every channel, also those that will not be used again for weeks. */
export function keepChannelNames(): () => void {
  return onLanguageChange(() => Platform.OS === 'android' && void attempt(renameChannels));
}
