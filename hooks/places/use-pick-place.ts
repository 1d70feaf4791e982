import { useEffect } from 'react';

import type { BathingPlace } from '@/core/places/place';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attempt } from '@/lib/notices/notices';
import { usePlaceRequest } from '@/lib/places/place-request';
import { rememberPlace } from '@/lib/places/place-writes';

/** Keeps a place from the server on this phone, and hands a place to the field that asked. */
export function usePickPlace(): (place: BathingPlace, isSaved: boolean) => Promise<void> {
  const navigation = useAppNavigation();

  useEffect(() => {
    const { request } = usePlaceRequest.getState();
    return () => {
      // A field may open the picker again while this one is still closing.
      if (usePlaceRequest.getState().request === request) {
        usePlaceRequest.setState({ request: null });
      }
    };
  }, []);

  return async (place, isSaved) => {
    if (!isSaved && !(await attempt(() => rememberPlace(place)))) return;
    const { request } = usePlaceRequest.getState();
    if (!request || !navigation.isFocused()) return;
    request.onPick(place);
    navigation.goBack();
  };
}
