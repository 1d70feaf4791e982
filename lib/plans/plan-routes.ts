export type PlansTabRoutes = { Plans: undefined };

export type PlanFormRoutes = { PlanSetup: { preset?: string } | undefined };
