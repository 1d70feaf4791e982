export function GroupsOverview(): null {
  return null;
}
