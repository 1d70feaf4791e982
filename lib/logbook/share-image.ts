import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareFile } from '@/lib/files/share-file';

/** Hands a picture of a view to the share sheet. A browser downloads it. */
export async function shareImage(
  view: Parameters<typeof captureRef>[0],
  name: string,
): Promise<void> {
  const result = Platform.OS === 'web' ? 'data-uri' : 'tmpfile';
  const uri = await captureRef(view, { format: 'png', result });
  // An iPhone answers with a bare path.
  const address = uri.startsWith('/') ? `file://${uri}` : uri;
  await shareFile({ name: `${name}.png`, mimeType: 'image/png', uri: address });
}
