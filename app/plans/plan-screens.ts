import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { PlanFormRoutes, PlansTabRoutes } from '@/lib/plans/plan-routes';

const component = onDemand(async () => () => null);

export const plansTabScreens: ScreenTable<PlansTabRoutes> = {
  Plans: { path: 'plans', title: 'common.tabs.plans', component },
};

export const planFormScreens: ScreenTable<PlanFormRoutes> = {
  PlanSetup: { path: 'plans/new', title: 'common.tabs.plans', component },
};
