export type AccountRoutes = { Subscribe: undefined; SignIn: undefined };
