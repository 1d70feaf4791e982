import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { StatsTabRoutes, HistoryRoutes, ShareRoutes } from '@/lib/logbook/logbook-routes';

const component = onDemand(async () => () => null);

export const statsTabScreens: ScreenTable<StatsTabRoutes> = {
  Stats: { path: 'stats', title: 'common.appName', component },
};

export const historyScreens: ScreenTable<HistoryRoutes> = {
  History: { path: 'history', title: 'common.appName', component },
};

export const shareScreens: ScreenTable<ShareRoutes> = {
  Share: { path: 'share/:id', title: 'common.appName', component },
};
