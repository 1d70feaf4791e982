import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/social/form-fields';
import { MeetingForm } from '@/components/social/meeting-form';
import { MeetingPlaceField } from '@/components/social/meeting-place-field';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { REPEATS } from '@/core/groups/dip';
import type { Group } from '@/core/groups/group';
import { dipFormSchema, type NewDip } from '@/core/groups/group-schema';
import { useOpenPage } from '@/hooks/social/use-open-page';
import { callApi } from '@/lib/api/call-api';
import { isToCome, tomorrowMorning } from '@/lib/events/start-time';

type Props = { group: Group };

const schema = dipFormSchema.extend({
  firstAt: dipFormSchema.shape.firstAt.refine(isToCome, 'events.errors.past'),
});

export function DipForm({ group }: Props): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { firstAt: tomorrowMorning(), repeat: 'weekly', place: group.place },
  });
  const { value, onChange } = useController({ control: form.control, name: 'repeat' }).field;
  const options = REPEATS.map((repeat) => ({
    value: repeat,
    label: t(`groups.dips.repeats.${repeat}`),
  }));
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const save = (body: NewDip): Promise<void> =>
    callApi('POST', `/groups/${group.id}/dips`, { body });

  return (
    <MeetingForm
      form={form}
      action={t('common.save')}
      send={({ place, ...fields }) => save({ ...fields, id, timeZone, placeId: place.id })}
      onSaved={() => openPage('Group', group.id)}
      testID="dip-save"
    >
      <TimeField name="firstAt" label={t('groups.dips.first')} hint={t('groups.dips.firstHint')} />
      <Section title={t('groups.dips.repeat')}>
        <ChipGroup label={t('groups.dips.repeat')} {...{ options, value, onChange }} />
      </Section>
      <MeetingPlaceField />
    </MeetingForm>
  );
}
