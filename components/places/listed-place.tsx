import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BathingPlace, Coordinates } from '@/core/places/place';
import { freshWater } from '@/core/places/readings';
import { useFormat } from '@/hooks/use-format';
import { distanceText, rangeText, waterText } from '@/lib/places/place-words';

import { PlaceRow } from './place-row';

type Props = {
  place: BathingPlace;
  position: Coordinates | null;
  now: number;
  onPress: () => void;
  children?: ReactNode;
};

/** A place in the picker: its water, the range for that water, and how far away it is. */
export function ListedPlace({ place, position, now, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fresh = freshWater(place, now);
  const facts = [
    t(place.isPublic ? 'places.public' : 'places.private'),
    position && distanceText(position, place, format),
  ];
  const lines = [
    waterText(place.water, format),
    fresh && rangeText(fresh),
    facts.filter(Boolean).join(' · '),
  ];
  return (
    <PlaceRow
      {...row}
      icon={place.isPublic ? undefined : 'lock-outline'}
      title={place.name}
      subtitle={lines.filter(Boolean).join('\n')}
      testID="place-row"
    />
  );
}
