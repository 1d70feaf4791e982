import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteStatus } from '@/components/social/write-status';
import { Banner } from '@/components/ui/banner';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { ANSWERS, type AnswerRequest, type EventSummary } from '@/core/events/event';
import { useQueuedWrites } from '@/hooks/social/use-queued-writes';
import { closedText } from '@/lib/events/event-words';
import { attempt } from '@/lib/notices/notices';
import { queueWrite } from '@/lib/social/write-queue';

type Props = { event: EventSummary };

export function AnswerField({ event }: Props): ReactElement {
  const { t } = useTranslation();
  const path = `/events/${event.id}/rsvp`;
  const [unsent] = useQueuedWrites<AnswerRequest>(path);
  const status = unsent && <WriteStatus write={unsent} />;
  const closed = closedText(event);
  if (closed) {
    return (
      <>
        <Banner message={closed} testID="event-closed" />
        {status}
      </>
    );
  }

  const options = ANSWERS.map((value) => ({
    value,
    label: t(`events.answers.${value}`),
    testID: `answer-${value}`,
  }));
  const answer = (request: AnswerRequest): Promise<boolean> =>
    attempt(() => queueWrite(path, request, { replace: true }));
  return (
    <Section title={t('events.question')}>
      <ChipGroup
        label={t('events.question')}
        options={options}
        value={unsent?.body.status ?? event.answer}
        onChange={(chosen) => answer({ status: chosen })}
      />
      {status}
    </Section>
  );
}
