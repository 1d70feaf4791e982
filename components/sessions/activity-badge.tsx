import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { kindTone } from '@/constants/theme';
import { kindOf, type Activity } from '@/core/sessions/session';

type Props = { activity: Activity; size?: number };

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  ice_bath: 'bathtub-outline',
  cold_shower: 'shower-head',
  nature_swim: 'swim',
  sauna: 'fire',
  contrast: 'sun-snowflake-variant',
};

export function ActivityBadge({ activity, size }: Props): ReactElement {
  return (
    <IconBadge icon={ACTIVITY_ICONS[activity]} tone={kindTone[kindOf(activity)]} size={size} />
  );
}
