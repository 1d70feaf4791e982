import { MINUTE_MS } from '@/core/calendar';

import type { OutgoingFile } from './outgoing-file';

/** A browser downloads the file. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.download = outgoing.name;
  if ('text' in outgoing) {
    link.href = URL.createObjectURL(new Blob([outgoing.text], { type: outgoing.mimeType }));
    // Safari reads the address only once the user has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  } else {
    link.href = outgoing.uri;
  }
  link.click();
}
