import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LineField } from '@/components/social/form-fields';
import { MeetingForm } from '@/components/social/meeting-form';
import { MeetingPlaceField } from '@/components/social/meeting-place-field';
import type { Group } from '@/core/groups/group';
import { groupFormSchema, type GroupRequest } from '@/core/groups/group-schema';
import { useOpenPage } from '@/hooks/social/use-open-page';
import { callApi } from '@/lib/api/call-api';

import { LogoField } from './logo-field';

/** Without a group, it makes a new one. */
type Props = { group?: Group };

export function GroupForm({ group }: Props): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  // One id for every try, so that a lost reply cannot make two groups.
  const [id] = useState(() => group?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: group?.name ?? '', place: group?.place ?? null },
  });
  const save = (body: GroupRequest): Promise<void> =>
    group
      ? callApi('PUT', `/groups/${id}`, { body })
      : callApi('POST', '/groups', { body: { ...body, id } });

  return (
    <MeetingForm
      form={form}
      action={t(group ? 'common.save' : 'groups.form.create')}
      send={({ place, ...fields }) => save({ ...fields, placeId: place?.id })}
      onSaved={() => openPage('Group', id)}
      testID="group-save"
    >
      <LineField name="name" label={t('groups.form.name')} hint={t('groups.form.nameHint')} />
      <LogoField savedUrl={group?.logoUrl ?? null} />
      <MeetingPlaceField optional />
    </MeetingForm>
  );
}
