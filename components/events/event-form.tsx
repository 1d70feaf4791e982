import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { LineField, TimeField } from '@/components/social/form-fields';
import { MeetingForm } from '@/components/social/meeting-form';
import { MeetingPlaceField } from '@/components/social/meeting-place-field';
import { deviceMoment, wallTimeOf } from '@/core/calendar';
import type { EventSummary } from '@/core/events/event';
import { eventFormSchema, type EventRequest } from '@/core/events/event-schema';
import type { Group } from '@/core/groups/group';
import { useOpenPage } from '@/hooks/social/use-open-page';
import { callApi } from '@/lib/api/call-api';
import { instantOf, isToCome, tomorrowMorning } from '@/lib/events/start-time';

import { HostField } from './host-field';

/** It edits `event`, or else plans a new one, for which `host` is the group first chosen. */
type Props = { event?: EventSummary; host?: Group };

export function EventForm({ event, host }: Props): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const [id] = useState(() => event?.id ?? randomUUID());
  const savedStart = event && wallTimeOf(deviceMoment(event.startsAt));
  const start = eventFormSchema.shape.start.refine(
    (time) => time === savedStart || isToCome(time),
    'events.errors.past',
  );
  const form = useForm({
    resolver: zodResolver(eventFormSchema.extend({ start })),
    defaultValues: {
      title: event?.title ?? '',
      start: savedStart ?? tomorrowMorning(),
      place: (event ?? host)?.place ?? null,
      groupId: host?.id ?? null,
    },
  });

  function send({ title, start, place, groupId }: z.output<typeof eventFormSchema>): Promise<void> {
    // The hour in which the clocks go back has two instants for each reading.
    const startsAt = event && start === savedStart ? event.startsAt : instantOf(start);
    const body: EventRequest = { title, startsAt, placeId: place.id };
    return event
      ? callApi('PUT', `/events/${id}`, { body })
      : callApi('POST', '/events', { body: { ...body, id, groupId } });
  }

  return (
    <MeetingForm
      form={form}
      action={t(event ? 'common.save' : 'events.form.create')}
      send={send}
      onSaved={() => openPage('Event', id)}
      testID="event-save"
    >
      <LineField name="title" label={t('events.form.title')} hint={t('events.form.titleHint')} />
      <TimeField name="start" label={t('events.form.start')} />
      <MeetingPlaceField />
      {!event && <HostField />}
    </MeetingForm>
  );
}
