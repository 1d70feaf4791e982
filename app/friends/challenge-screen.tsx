import type { ReactElement } from 'react';

import { ChallengePage } from '@/components/challenges/challenge-page';
import { ServerFrame } from '@/components/social/server-frame';
import { socialScreen } from '@/components/social/social-screen';
import { Screen } from '@/components/ui/screen';
import type { Challenge } from '@/core/challenges/challenge';
import { useServerRead } from '@/hooks/social/use-server-read';
import { useParams } from '@/hooks/use-params';
import { pathSegment } from '@/lib/social/path-segment';

export const ChallengeScreen = socialScreen(function OneChallenge(): ReactElement {
  const { id } = useParams<'Challenge'>();
  const read = useServerRead<Challenge>(`/challenges/${pathSegment(id)}`);
  return (
    <Screen>
      <ServerFrame read={read}>
        {(challenge) => <ChallengePage challenge={challenge} />}
      </ServerFrame>
    </Screen>
  );
});
