export type EventRoutes = { Events: undefined; Event: { id: string } };

export type EventFormRoutes = {
  NewEvent: { groupId?: string } | undefined;
  EditEvent: { id: string };
};
