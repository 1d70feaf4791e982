import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/social/person-row';
import { ServerFrame } from '@/components/social/server-frame';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import type { Challenge, Leaderboard } from '@/core/challenges/challenge';
import { NEWS_POLL_MS } from '@/hooks/social/use-preview';
import { useServerRead } from '@/hooks/social/use-server-read';
import { useToday } from '@/hooks/use-today';
import { useSignedInUser } from '@/lib/account/signed-in';

import { InviteFriends } from './invite-friends';
import { StandingRow } from './standing-row';

type Props = { challenge: Challenge };

/** The leaderboard, who is still to answer, and who else can be asked. */
export function Members({ challenge }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const today = useToday();
  const { id, goal, endsOn } = challenge;
  const read = useServerRead<Leaderboard>(`/challenges/${id}/leaderboard`, {
    pollMs: NEWS_POLL_MS,
  });

  const draw = ({ standings, invited }: Leaderboard): ReactElement => (
    <>
      {standings.some(({ person, total }) => person.id === user?.id && total >= goal) && (
        <Banner tone="success" message={t('challenges.youReached')} testID="goal-reached" />
      )}
      <Section title={t('challenges.leaderboard')} hint={t('challenges.rules')}>
        {standings.map((standing) => (
          <StandingRow key={standing.person.id} standing={standing} goal={goal} />
        ))}
      </Section>
      {today <= endsOn && (
        <>
          {invited.length > 0 && (
            <Section title={t('challenges.invited')}>
              {invited.map((person) => (
                <PersonRow key={person.id} person={person} />
              ))}
            </Section>
          )}
          <InviteFriends
            challengeId={id}
            members={[...standings.map(({ person }) => person), ...invited]}
          />
        </>
      )}
    </>
  );

  return (
    <ServerFrame read={read} quiet>
      {draw}
    </ServerFrame>
  );
}
