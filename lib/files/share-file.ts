import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from './outgoing-file';

/** Opens the share sheet. The file stays in the cache, since the receiving app may read it later. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, outgoing.name);
  file.create({ overwrite: true });
  await file.write('text' in outgoing ? outgoing.text : await new File(outgoing.uri).bytes());
  await shareAsync(file.uri, { mimeType: outgoing.mimeType });
}
