export type PlansTabRoutes = {
  /** `show` picks the plan when a cold and a heat plan are both running. */
  Plans: { show?: string } | undefined;
  EarlierPlan: { id: string };
};

export type PlanFormRoutes = {
  PlanSetup: { preset?: string } | undefined;
};
