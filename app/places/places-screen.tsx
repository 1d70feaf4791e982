import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListedPlace } from '@/components/places/listed-place';
import { LocateButton } from '@/components/places/locate-button';
import { NearbyWater } from '@/components/places/nearby-water';
import { PlaceMap } from '@/components/places/place-map';
import { SavedPlaceAction } from '@/components/places/saved-place-action';
import { SafetyReminder } from '@/components/safety/safety-reminder';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { matchesSearch, PLACE_NAME_MAX_LENGTH, type BathingPlace } from '@/core/places/place';
import { usePickPlace } from '@/hooks/places/use-pick-place';
import { usePlaceSearch } from '@/hooks/places/use-place-search';
import { usePosition } from '@/hooks/places/use-position';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePlaceRequest } from '@/lib/places/place-request';

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickPlace = usePickPlace();
  const publicOnly = usePlaceRequest(({ request }) => request?.publicOnly);
  const phone = usePosition();
  const { position } = phone;
  const [text, setText] = useState('');
  const query = text.trim();
  const { saved, found, status, now } = usePlaceSearch(query, position);
  if (!saved) return <Screen />;

  const own = saved.filter(
    (place) => matchesSearch(place, query) && (place.isPublic || !publicOnly),
  );
  const all = [...own, ...found];
  const pick = (place: BathingPlace): Promise<void> => pickPlace(place, !found.includes(place));
  const noneFound = found.length === 0 ? t('places.picker.noneFound') : undefined;

  const footer = (
    <>
      <SafetyReminder />
      <Button
        icon="plus"
        label={t('places.add')}
        onPress={() => navigation.navigate('NewPlace', query ? { name: query } : undefined)}
        testID="place-add"
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <TextField
        label={t('places.picker.search')}
        placeholder={t('places.picker.search')}
        value={text}
        onChangeText={setText}
        maxLength={PLACE_NAME_MAX_LENGTH}
        returnKeyType="search"
        autoCorrect={false}
        testID="place-search"
      />
      {publicOnly && <Banner tone="info" message={t('places.picker.publicOnly')} />}
      {all.length > 0 && (
        <PlaceMap places={all} centre={(!query && position) || all[0]} onPressPlace={pick} />
      )}
      {!position && <LocateButton phone={phone} label={t('places.picker.locate')} />}
      {position && !query && <NearbyWater places={all} {...{ position, now }} onPick={pick} />}
      <Section
        title={t('places.picker.saved')}
        hint={query && own.length === 0 ? t('places.picker.noMatch') : undefined}
      >
        {own.map((place) => (
          <ListedPlace key={place.id} {...{ place, position, now }} onPress={() => pick(place)}>
            <SavedPlaceAction place={place} />
          </ListedPlace>
        ))}
        {!query && saved.length === 0 && (
          <EmptyState
            icon="map-marker-outline"
            title={t('places.picker.emptyTitle')}
            message={t('places.picker.emptyMessage')}
          />
        )}
      </Section>
      <Section
        title={t('places.picker.found')}
        hint={status === 'done' ? noneFound : t(`places.picker.${status}`)}
      >
        {found.map((place) => (
          <ListedPlace key={place.id} {...{ place, position, now }} onPress={() => pick(place)} />
        ))}
      </Section>
    </Screen>
  );
}
