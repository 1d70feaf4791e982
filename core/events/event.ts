import type { Person } from '@/core/api/account';
import type { WaterReading } from '@/core/api/places';
import { HOUR_MS } from '@/core/calendar';
import type { Group } from '@/core/groups/group';
import type { MeetingPlace } from '@/core/places/meeting-place';

export const EVENT_TITLE_MAX_LENGTH = 80;

/** An event stays listed, and can be answered, for this long after its start. */
export const EVENT_LASTS_MS = 2 * HOUR_MS;

/** Which events a subscriber is alerted to. */
export const NEARBY_EVENTS = { km: 25, days: 14 } as const;

export const ANSWERS = ['going', 'maybe', 'no'] as const;
export type Answer = (typeof ANSWERS)[number];

export type EventSummary = {
  id: string;
  title: string;
  startsAt: number;
  cancelled: boolean;
  place: MeetingPlace;
  host: Pick<Group, 'id' | 'name' | 'logoUrl'> | null;
  going: number;
  maybe: number;
  /** The user's own. */
  answer: Answer | null;
};

export type EventDetails = EventSummary & {
  /** The latest reading at the place that the user may see. */
  water: WaterReading | null;
  canEdit: boolean;
  canSeeAttendees: boolean;
};

export type Attendee = Person & { answer: Exclude<Answer, 'no'> };

/** `POST /events/:id/rsvp`. */
export type AnswerRequest = { status: Answer };

export function isOver({ startsAt }: Pick<EventSummary, 'startsAt'>, now: number): boolean {
  return startsAt + EVENT_LASTS_MS <= now;
}
