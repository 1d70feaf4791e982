import type { Moment } from '@/core/calendar';
import { sum } from '@/core/numbers';
import type { CentiCelsius } from '@/core/temperature';

export const ACTIVITIES = ['ice_bath', 'cold_shower', 'nature_swim', 'sauna', 'contrast'] as const;
export const PHASES = ['heat', 'cold'] as const;
export const SOURCES = ['timer', 'manual', 'watch', 'import'] as const;
export const VISIBILITIES = ['friends', 'private'] as const;

export type Activity = (typeof ACTIVITIES)[number];
export type Phase = (typeof PHASES)[number];
export type Kind = Phase | 'contrast';
export type Source = (typeof SOURCES)[number];
export type Visibility = (typeof VISIBILITIES)[number];

export const DURATION_BOUNDS = { min: 1, max: 3 * 3600 } as const;
export const FEEL_BOUNDS = { min: 1, max: 5 } as const;
export const NOTE_MAX_LENGTH = 500;
/** Six rounds, each of heat and cold. */
export const MAX_ROUND_ENTRIES = 12;

/** One stay in the sauna or in the water during a contrast session. */
export type Round = { phase: Phase; durationSec: number };

export type Session = Moment & {
  id: string;
  activity: Activity;
  durationSec: number;
  targetSec: number | null;
  /** In order. Empty for every activity but contrast. */
  rounds: Round[];
  waterTemp: CentiCelsius | null;
  airTemp: CentiCelsius | null;
  saunaTemp: CentiCelsius | null;
  placeId: string | null;
  feel: number | null;
  note: string;
  source: Source;
  externalId: string | null;
  visibility: Visibility;
};

type Essentials = Pick<Session, 'id' | 'activity' | 'durationSec' | 'source'> & Moment;
type Timed = Pick<Session, 'activity' | 'durationSec' | 'rounds'>;

/** A session with everything optional left empty. */
export function newSession(fields: Essentials & Partial<Session>): Session {
  return {
    targetSec: null,
    rounds: [],
    waterTemp: null,
    airTemp: null,
    saunaTemp: null,
    placeId: null,
    feel: null,
    note: '',
    externalId: null,
    visibility: 'friends',
    ...fields,
  };
}

export function kindOf(activity: Activity): Kind {
  if (activity === 'contrast') return 'contrast';
  return activity === 'sauna' ? 'heat' : 'cold';
}

export function hasPhase(activity: Activity, phase: Phase): boolean {
  return activity === 'contrast' || kindOf(activity) === phase;
}

function staysIn(session: Timed, phase: Phase): number[] {
  if (session.activity !== 'contrast') {
    return kindOf(session.activity) === phase ? [session.durationSec] : [];
  }
  return session.rounds.filter((round) => round.phase === phase).map((round) => round.durationSec);
}

/** The seconds that a session adds to the cold or the heat total. */
export function secondsIn(session: Timed, phase: Phase): number {
  return sum(staysIn(session, phase));
}

/** The longest unbroken stay: the session itself, or one contrast round. Zero when there is none. */
export function longestStay(session: Timed, phase: Phase): number {
  return Math.max(0, ...staysIn(session, phase));
}

export function totalSeconds(rounds: readonly Round[]): number {
  return sum(rounds.map((round) => round.durationSec));
}

/** Reads an activity from somewhere that may hold anything, such as a link. */
export function activityOr<Fallback>(value: unknown, fallback: Fallback): Activity | Fallback {
  return ACTIVITIES.find((activity) => activity === value) ?? fallback;
}
