export type GroupRoutes = {
  Groups: undefined;
  Group: { id: string };
  GroupMembers: { id: string };
};

export type GroupFormRoutes = {
  NewGroup: undefined;
  EditGroup: { id: string };
  GroupChat: { id: string };
  /** `id` is the group's. */
  NewDip: { id: string };
};
