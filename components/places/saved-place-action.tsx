import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { SavedPlace } from '@/core/places/place';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { attempt } from '@/lib/notices/notices';
import { removePlace } from '@/lib/places/place-writes';

type Props = { place: SavedPlace };

/** Edits one of the user's own places, or forgets someone else's. */
export function SavedPlaceAction({ place }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name, isOwn } = place;
  return isOwn ? (
    <IconButton
      icon="pencil-outline"
      label={t('places.picker.edit', { name })}
      onPress={() => navigation.navigate('EditPlace', { id })}
    />
  ) : (
    <IconButton
      icon="bookmark-remove-outline"
      label={t('places.picker.forget', { name })}
      onPress={() => attempt(() => removePlace(place))}
    />
  );
}
