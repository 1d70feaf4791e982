import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';

import { CueProblems } from './cue-problems';
import { SessionSoundSwitch } from './session-sound-switch';
import { SoundCheck } from './sound-check';

export function CueSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('timer.check.section')}>
      <CueProblems />
      <SoundCheck offersSwitch={false} />
      <SessionSoundSwitch />
    </Section>
  );
}
