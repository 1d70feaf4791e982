import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { HistoryRoutes, ShareRoutes, StatsTabRoutes } from '@/lib/logbook/logbook-routes';

export const statsTabScreens: ScreenTable<StatsTabRoutes> = {
  Stats: {
    path: 'stats',
    title: 'common.tabs.stats',
    component: onDemand(async () => (await import('./stats-screen')).StatsScreen),
  },
};

export const historyScreens: ScreenTable<HistoryRoutes> = {
  History: {
    path: 'history',
    title: 'logbook.history.title',
    component: onDemand(async () => (await import('./history-screen')).HistoryScreen),
  },
};

export const shareScreens: ScreenTable<ShareRoutes> = {
  Share: {
    path: 'share/:id',
    title: 'logbook.share.title',
    component: onDemand(async () => (await import('./share-screen')).ShareScreen),
  },
};
