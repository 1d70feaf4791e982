import type { CueKind } from '@/core/timer/cues';

/** A cue is an alarm with its own sound. A plan reminder is an ordinary notification. */
export type NotificationKind = CueKind | 'plan_reminder';

export type NotificationDetails = { id: string; kind: NotificationKind; body?: string };

/** How ids begin. Each feature cancels only its own. */
export const ID_PREFIX = { cue: 'cue:', plan: 'plan:', ongoing: 'ongoing' } as const;

export type NotificationService = {
  /** Replaces a pending one with the same id. If `at` has passed, it is delivered at once. */
  schedule: (at: number, title: string, details: NotificationDetails) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Asks if the system still allows asking, and tells whether notifications can be shown. */
  requestPermission: () => Promise<boolean>;
  pendingIds: () => Promise<string[]>;
  /** Takes the delivered ones whose id passes the test out of the tray. */
  dismiss: (isOver: (id: string) => boolean) => Promise<void>;
};

/** Something that would silence or delay a cue. Its wording is under `cues.problems.<id>`. */
export type CueProblem = {
  id:
    | 'permission'
    | 'soundOff'
    | 'exactAlarms'
    | 'channelMuted'
    | 'doNotDisturb'
    | 'notScheduled'
    | 'audioLocked'
    | 'browser';
  cause?: string;
  fix?: () => Promise<unknown>;
};
