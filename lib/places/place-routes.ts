export type PlaceRoutes = {
  Places: undefined;
  NewPlace: { name?: string } | undefined;
  EditPlace: { id: string };
};
