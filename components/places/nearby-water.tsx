import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RangeGuidance } from '@/components/safety/range-guidance';
import { Section } from '@/components/ui/section';
import type { BathingPlace, Coordinates } from '@/core/places/place';
import { nearestWithWater } from '@/core/places/readings';
import { useFormat } from '@/hooks/use-format';
import { waterText } from '@/lib/places/place-words';

import { PlaceRow } from './place-row';

type Props = {
  places: readonly BathingPlace[];
  position: Coordinates;
  now: number;
  onPick: (place: BathingPlace) => void;
};

/** The suggested range for the closest water with a fresh reading, if there is any nearby. */
export function NearbyWater({ places, position, now, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const place = nearestWithWater(places, position, now);
  if (!place?.water) return null;
  return (
    <Section title={t('places.picker.nearby')}>
      <PlaceRow
        title={place.name}
        subtitle={waterText(place.water, format)}
        onPress={() => onPick(place)}
        testID="nearby-water"
      />
      <RangeGuidance reading={place.water} />
    </Section>
  );
}
