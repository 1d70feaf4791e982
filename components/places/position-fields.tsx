import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import type { Coordinates, Place } from '@/core/places/place';
import {
  coordinateTexts,
  placeFormSchema,
  splitCoordinates,
  type PlaceFields,
} from '@/core/places/place-form-schema';
import { usePosition } from '@/hooks/places/use-position';

import { LocateButton } from './locate-button';
import { hasMap, PlaceMap } from './place-map';

type Props = {
  form: UseFormReturn<PlaceFields, unknown, Place>;
  errorAt: (name: keyof PlaceFields) => string | undefined;
};

const AXES = ['lat', 'lon'] as const;

/** Where a place is: from the phone's location, a tap on the map, or typed coordinates. */
export function PositionFields({ form, errorAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, getValues } = form;
  const phone = usePosition();
  const [lat, lon] = useWatch({ control, name: AXES });
  const name = t('places.field.label');
  const pin = placeFormSchema.safeParse({ ...getValues(), name, lat, lon }).data;

  function fill(texts: Record<keyof Coordinates, string>): void {
    for (const axis of AXES) {
      setValue(axis, texts[axis], { shouldDirty: true, shouldValidate: true });
    }
  }
  const moveTo = (point: Coordinates): void => fill(coordinateTexts(point));

  return (
    <>
      <Section
        title={t('places.form.where')}
        hint={hasMap() ? t('places.form.mapHint') : undefined}
      >
        <LocateButton phone={phone} label={t('places.location.use')} onFound={moveTo} />
        <PlaceMap places={pin ? [pin] : []} centre={pin ?? phone.position} onPressMap={moveTo} />
      </Section>
      {AXES.map((axis) => (
        <Section
          key={axis}
          title={t(`places.form.${axis}`)}
          error={errorAt(axis)}
          hint={axis === 'lon' ? t('places.form.coordinatesHint') : undefined}
        >
          <Controller
            control={control}
            name={axis}
            render={({ field: { value, onChange, ref }, fieldState: { invalid } }) => (
              <TextField
                {...{ value, ref, invalid }}
                onChangeText={(text) => {
                  // Typed key by key, a pair would be split before its second number was whole.
                  const pasted = text.length > value.length + 1 && splitCoordinates(text);
                  return pasted ? fill(pasted) : onChange(text);
                }}
                label={t(`places.form.${axis}`)}
                // The iPhone's decimal pad has no minus key.
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                testID={`place-${axis}`}
              />
            )}
          />
        </Section>
      ))}
    </>
  );
}
