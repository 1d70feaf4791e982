import Constants from 'expo-constants';
import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { radius } from '@/constants/theme';
import type { Place } from '@/core/places/place';
import { useAccent } from '@/hooks/use-accent';

import type { PlaceMapProps } from './place-map-props';

/** About five kilometres from top to bottom. */
const SPAN = { latitudeDelta: 0.05, longitudeDelta: 0.05 };

/** Android's map crashes in a build that has no Google Maps key. */
export function hasMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapsKey === true;
}

export function PlaceMap<Item extends Place>({
  places,
  centre,
  onPressPlace,
  onPressMap,
}: PlaceMapProps<Item>): ReactElement | null {
  const accent = useAccent();
  const { lat: latitude, lon: longitude } = centre ?? {};
  const region = useMemo(
    () =>
      latitude === undefined || longitude === undefined
        ? undefined
        : { latitude, longitude, ...SPAN },
    [latitude, longitude],
  );
  if (!hasMap()) return null;

  return (
    <View style={styles.frame}>
      <MapView
        region={region}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPressMap?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        testID="place-map"
      >
        {places.map((place) => (
          <Marker
            key={place.id}
            coordinate={{ latitude: place.lat, longitude: place.lon }}
            title={onPressPlace && place.name}
            pinColor={accent.solid}
            onCalloutPress={() => onPressPlace?.(place)}
            testID="place-pin"
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: radius.card, overflow: 'hidden' },
});
