export type GroupTabRoutes = { Groups: undefined };

export type GroupFormRoutes = { NewGroup: undefined };
