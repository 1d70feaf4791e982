import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { PlanFormRoutes, PlansTabRoutes } from '@/lib/plans/plan-routes';

export const plansTabScreens: ScreenTable<PlansTabRoutes> = {
  Plans: {
    path: 'plans',
    title: 'plans.title',
    component: onDemand(async () => (await import('./plans-screen')).PlansScreen),
  },
  EarlierPlan: {
    path: 'plans/earlier/:id',
    title: 'plans.earlierTitle',
    component: onDemand(async () => (await import('./earlier-plan-screen')).EarlierPlanScreen),
  },
};

export const planFormScreens: ScreenTable<PlanFormRoutes> = {
  PlanSetup: {
    path: 'plans/new',
    title: 'plans.setup.title',
    component: onDemand(async () => (await import('./plan-setup-screen')).PlanSetupScreen),
  },
};
