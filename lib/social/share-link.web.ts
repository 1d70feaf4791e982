import { t } from '@/lib/i18n/i18n';
import { showNotice } from '@/lib/notices/notices';

/** Many browsers have no share sheet, and all have a clipboard. */
export async function shareLink(url: string): Promise<void> {
  await navigator.clipboard.writeText(url);
  showNotice({ message: t('friends.linkCopied') });
}
