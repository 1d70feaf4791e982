import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { EventFormRoutes, EventRoutes } from '@/lib/events/event-routes';

export const eventScreens: ScreenTable<EventRoutes> = {
  Events: {
    path: 'events',
    title: 'events.title',
    component: onDemand(async () => (await import('./events-screen')).EventsScreen),
  },
  Event: {
    path: 'events/:id',
    title: 'events.one',
    component: onDemand(async () => (await import('./event-screen')).EventScreen),
  },
};

export const eventFormScreens: ScreenTable<EventFormRoutes> = {
  NewEvent: {
    path: 'events/new',
    title: 'events.new',
    component: onDemand(async () => (await import('./event-editor-screens')).NewEventScreen),
  },
  EditEvent: {
    path: 'events/:id/edit',
    title: 'events.edit',
    component: onDemand(async () => (await import('./event-editor-screens')).EditEventScreen),
  },
};
