import { Platform } from 'react-native';

import { deviceValue } from '@/lib/storage/device-value';

/** Loopback and home networks, where a server under development has no certificate. */
const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** The last server signed in to, where that is not the build's own. */
export const chosenServer = deviceValue<string | null>('server', null);

/** Empty in a phone build that names no server. The web app is served by its own. */
export function builtInServer(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? location.origin : '');
}

/** One spelling for each server, or `null` if a password could not be sent there safely. */
export function parseServerAddress(typed: string): string | null {
  const text = typed.trim();
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    const isSafe =
      url.protocol === 'https:' || (url.protocol === 'http:' && LOCAL_HOST.test(url.hostname));
    return isSafe ? url.origin : null;
  } catch {
    return null;
  }
}
