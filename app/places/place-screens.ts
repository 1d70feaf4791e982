import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { PlaceRoutes } from '@/lib/places/place-routes';

export const placeScreens: ScreenTable<PlaceRoutes> = {
  Places: {
    path: 'places',
    title: 'places.title',
    component: onDemand(async () => (await import('./places-screen')).PlacesScreen),
  },
  NewPlace: {
    path: 'places/new',
    title: 'places.add',
    component: onDemand(async () => (await import('./new-place-screen')).NewPlaceScreen),
  },
  EditPlace: {
    path: 'places/:id/edit',
    title: 'places.form.editTitle',
    component: onDemand(async () => (await import('./edit-place-screen')).EditPlaceScreen),
  },
};
