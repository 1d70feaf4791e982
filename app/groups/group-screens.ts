import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { GroupFormRoutes, GroupRoutes } from '@/lib/groups/group-routes';

export const groupScreens: ScreenTable<GroupRoutes> = {
  Groups: {
    path: 'groups',
    title: 'groups.title',
    component: onDemand(async () => (await import('./groups-screen')).GroupsScreen),
  },
  Group: {
    path: 'groups/:id',
    title: 'groups.one',
    component: onDemand(async () => (await import('./group-screen')).GroupScreen),
  },
  GroupMembers: {
    path: 'groups/:id/members',
    title: 'groups.members.title',
    component: onDemand(async () => (await import('./group-members-screen')).GroupMembersScreen),
  },
};

export const groupFormScreens: ScreenTable<GroupFormRoutes> = {
  NewGroup: {
    path: 'groups/new',
    title: 'groups.new',
    component: onDemand(async () => (await import('./group-editor-screens')).NewGroupScreen),
  },
  EditGroup: {
    path: 'groups/:id/edit',
    title: 'groups.edit',
    component: onDemand(async () => (await import('./group-editor-screens')).EditGroupScreen),
  },
  GroupChat: {
    path: 'groups/:id/chat',
    title: 'groups.chat.title',
    // The group's name takes the title's place, and a long one would cover the back button.
    options: { headerTitleAlign: 'left' },
    component: onDemand(async () => (await import('./group-chat-screen')).GroupChatScreen),
  },
  NewDip: {
    path: 'groups/:id/dips/new',
    title: 'groups.dips.new',
    component: onDemand(async () => (await import('./new-dip-screen')).NewDipScreen),
  },
};
