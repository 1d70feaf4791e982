export type StatsTabRoutes = { Stats: undefined };

export type HistoryRoutes = { History: undefined };

export type ShareRoutes = { Share: { id: string } };
