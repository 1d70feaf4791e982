import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import type { Place } from '@/core/places/place';
import { placeFormSchema, type PlaceFields } from '@/core/places/place-form-schema';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { confirm } from '@/lib/dialogs/confirm';
import { attempt } from '@/lib/notices/notices';
import { removePlace, savePlace } from '@/lib/places/place-writes';

import { PositionFields } from './position-fields';

type Props = {
  initial: PlaceFields;
  onSaved: (place: Place) => void;
  /** Left out for a place that is not saved yet. */
  onDeleted?: () => void;
};

export function PlaceForm({ initial, onSaved, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm<PlaceFields, unknown, Place>({
    defaultValues: initial,
    resolver: zodResolver(placeFormSchema),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const releaseGuard = useLeaveGuard(isDirty);
  const errorAt = (name: keyof PlaceFields): string | undefined =>
    errors[name] && t(errors[name].message as ParseKeys);

  const save = form.handleSubmit(async (place) => {
    if (!(await attempt(() => savePlace(place)))) return;
    releaseGuard();
    onSaved(place);
  });

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('places.form.deleteTitle', { name: initial.name }),
      message: t('places.form.deleteMessage'),
      action: t('common.delete'),
    });
    if (!isSure || !(await attempt(() => removePlace({ id: initial.id, isOwn: true })))) return;
    releaseGuard();
    onDeleted?.();
  }

  return (
    <Screen
      footer={
        <Button
          label={t('common.save')}
          onPress={save}
          disabled={isSubmitting}
          testID="place-save"
        />
      }
    >
      <Section title={t('places.form.name')} error={errorAt('name')}>
        <Controller
          control={form.control}
          name="name"
          render={({ field: { value, onChange, ref }, fieldState: { invalid } }) => (
            <TextField
              {...{ value, ref, invalid }}
              onChangeText={onChange}
              label={t('places.form.name')}
              testID="place-name"
            />
          )}
        />
      </Section>
      <PositionFields form={form} errorAt={errorAt} />
      <Controller
        control={form.control}
        name="isPublic"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            {...{ value, onChange }}
            title={t('places.form.isPublic')}
            subtitle={t('places.form.isPublicHint')}
            testID="place-public"
          />
        )}
      />
      {onDeleted && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('places.form.delete')}
          onPress={remove}
          testID="place-delete"
        />
      )}
    </Screen>
  );
}
