import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { PlaceRoutes } from '@/lib/places/place-routes';

const component = onDemand(async () => () => null);

export const placeScreens: ScreenTable<PlaceRoutes> = {
  NewPlace: { path: 'places/new', title: 'common.appName', component },
};
