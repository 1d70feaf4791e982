import type { Place } from './place';

/** A public place as it was when a group, dip or event chose it. The copy outlives the place. */
export type MeetingPlace = Omit<Place, 'isPublic'>;
