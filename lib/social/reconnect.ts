import { addNetworkStateListener } from 'expo-network';

import { onForeground } from '@/lib/app-state';

/** A server can come back with no change on the phone, so waiting work also tries this often. */
export const RETRY_MS = 15_000;

/** Calls `listener` when the app comes to the front or the phone finds a network. */
export function onReconnect(listener: () => void): () => void {
  const stopForeground = onForeground(listener);
  const network = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => {
    stopForeground();
    network.remove();
  };
}
