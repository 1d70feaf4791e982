import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeList } from '@/components/challenges/challenge-list';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { Challenge } from '@/core/challenges/challenge';
import { useServerList } from '@/hooks/social/use-server-read';

export const ChallengesScreen = socialScreen(function Challenges(): ReactElement {
  const { t } = useTranslation();
  const read = useServerList<Challenge>('/challenges');
  return (
    <Screen>
      <Section title={t('challenges.yours')}>
        <ChallengeList read={read} />
      </Section>
    </Screen>
  );
});
