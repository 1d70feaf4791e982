import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { offersSessionSound, sessionSound } from '@/lib/cues/session-sound';
import { attempt } from '@/lib/notices/notices';

export function SessionSoundSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const isOn = sessionSound.use();
  if (!offersSessionSound()) return null;
  return (
    <SwitchRow
      title={t('timer.check.sessionSound')}
      subtitle={t('timer.check.sessionSoundHint')}
      value={isOn}
      onChange={(next) => attempt(() => sessionSound.set(next))}
      testID="session-sound"
    />
  );
}
