import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { SessionFormApi } from '@/hooks/sessions/use-session-form';

import { PlaceField } from './place-field';

type Props = { form: SessionFormApi };

export function SessionPlaceField({ form: { control } }: Props): ReactElement {
  return (
    <Controller
      control={control}
      name="placeId"
      render={({ field: { value, onChange } }) => (
        <PlaceField value={value} onChange={(place) => onChange(place?.id ?? null)} />
      )}
    />
  );
}
