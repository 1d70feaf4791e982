import type { Group } from '@/core/groups/group';
import { t } from '@/lib/i18n/i18n';

/** `12 members · Sørenga` */
export function groupFacts({ memberCount, place }: Group): string {
  return [t('groups.memberCount', { count: memberCount }), place?.name].filter(Boolean).join(' · ');
}
