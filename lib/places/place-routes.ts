export type PlaceRoutes = { NewPlace: undefined };
