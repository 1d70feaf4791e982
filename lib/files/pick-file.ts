import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { IncomingFile } from './incoming-file';

/** Offers every file, since providers disagree on a CSV file's type. `null` when cancelled. */
export async function pickFile(): Promise<IncomingFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? new File(asset.uri) : null;
}
