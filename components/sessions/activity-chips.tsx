import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { ACTIVITIES, type Activity } from '@/core/sessions/session';

import { ACTIVITY_ICONS } from './activity-badge';

type Props = { value: Activity | null; onChange: (activity: Activity) => void };

export function ActivityChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = ACTIVITIES.map((activity) => ({
    value: activity,
    label: t(`sessions.activities.${activity}`),
    icon: ACTIVITY_ICONS[activity],
    testID: `activity-${activity}`,
  }));
  return (
    <ChipGroup label={t('sessions.activity')} options={options} value={value} onChange={onChange} />
  );
}
