import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import type { Place } from '@/core/places/place';
import { usePlace } from '@/hooks/places/use-place';
import { useWaterRefresh } from '@/hooks/places/use-water-refresh';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { usePlaceRequest } from '@/lib/places/place-request';
import { waterText } from '@/lib/places/place-words';

import { PlaceRow } from './place-row';

type Props = {
  /** The chosen place's id. */
  value: string | null;
  onChange: (place: Place | null) => void;
  showsWater?: boolean;
  testID?: string;
};

/** A form's labelled field, which shows the chosen place and opens the picker. */
export function PlaceField({
  value,
  onChange,
  showsWater,
  testID = 'field-place',
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const place = usePlace(value);
  useWaterRefresh(showsWater ? place : null);
  const chosenName = place?.name ?? (place === null ? t('places.field.unknown') : '');

  function openPicker(): void {
    usePlaceRequest.setState({ request: { onPick: onChange } });
    navigation.navigate('Places');
  }

  return (
    <Section title={t('places.field.label')}>
      <PlaceRow
        title={value ? chosenName : t('places.field.choose')}
        subtitle={showsWater && place ? waterText(place.water, format) : undefined}
        onPress={openPicker}
        testID={testID}
      >
        {value ? (
          <IconButton
            icon="close"
            label={t('places.field.clear')}
            onPress={() => onChange(null)}
            testID={`${testID}-clear`}
          />
        ) : null}
      </PlaceRow>
    </Section>
  );
}
