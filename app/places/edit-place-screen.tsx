import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceForm } from '@/components/places/place-form';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { SavedPlace } from '@/core/places/place';
import { coordinateTexts } from '@/core/places/place-form-schema';
import { usePlace } from '@/hooks/places/use-place';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useParams } from '@/hooks/use-params';

export function EditPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stored = usePlace(useParams<'EditPlace'>().id);
  // The form outlives a deletion made elsewhere, so that nothing typed is lost.
  const [place, setPlace] = useState<SavedPlace>();
  if (stored?.isOwn && stored.id !== place?.id) setPlace(stored);

  if (place) {
    const { id, name, isPublic } = place;
    return (
      <PlaceForm
        key={id}
        initial={{ id, name, isPublic, ...coordinateTexts(place) }}
        onSaved={() => navigation.goBack()}
        onDeleted={navigation.goBack}
      />
    );
  }
  return (
    <Screen>
      {stored !== undefined && (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('places.form.missingTitle')}
          message={t('places.form.missingMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
