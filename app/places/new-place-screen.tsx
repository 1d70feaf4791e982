import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { PlaceForm } from '@/components/places/place-form';
import type { Place } from '@/core/places/place';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';
import { usePlaceRequest } from '@/lib/places/place-request';

export function NewPlaceScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { name = '' } = useParams<'NewPlace'>();
  const { request } = usePlaceRequest();
  const [id] = useState(randomUUID);

  /** A place that is added from a field is the one that the field wanted. */
  function finish(place: Place): void {
    if (!request) return navigation.goBack();
    request.onPick(place);
    navigation.pop(2);
  }

  return <PlaceForm initial={{ id, name, lat: '', lon: '', isPublic: false }} onSaved={finish} />;
}
