import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { GroupTabRoutes, GroupFormRoutes } from '@/lib/groups/group-routes';

const component = onDemand(async () => () => null);

export const groupTabScreens: ScreenTable<GroupTabRoutes> = {
  Groups: { path: 'groups', title: 'common.appName', component },
};

export const groupFormScreens: ScreenTable<GroupFormRoutes> = {
  NewGroup: { path: 'groups/new', title: 'common.appName', component },
};
