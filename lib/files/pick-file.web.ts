import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from './incoming-file';

export async function pickFile(): Promise<IncomingFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
