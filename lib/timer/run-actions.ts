import { randomUUID } from 'expo-crypto';

import { createSerialQueue } from '@/core/serial';
import type { Session } from '@/core/sessions/session';
import type { CentiCelsius } from '@/core/temperature';
import {
  finish,
  markReached,
  newRun,
  nextPhase,
  pause,
  reopen,
  resume,
  type LateAnswer,
  type Run,
} from '@/core/timer/run';
import { needsLateAnswer, sessionOf, withLateAnswer } from '@/core/timer/run-session';
import { invalidField, type Setup } from '@/core/timer/setup';
import { activeProfileId, LOCAL_PROFILE_ID } from '@/lib/profiles/active-profile';
import { writeSessions } from '@/lib/sessions/session-writes';

import { withSteadyClock } from './clock-watch';
import { rememberSetup } from './remembered-setups';
import { savedRun } from './run-store';

export type BeginOptions = {
  /** The water and the place are carried to the form. */
  waterTemp?: CentiCelsius | null;
  placeId?: string | null;
  /** Off for a target that the user did not choose, such as a plan's. */
  remember?: boolean;
};

/** Nothing begins while a run is under way, or while a late Finish waits for its answer. */
export type BeginResult = 'begun' | 'under_way' | 'needs_late_answer';

const inTurn = createSerialQueue();

/** Applies a transition to the saved run, and resolves to the run as it then stands. */
function change(transition: (run: Run, now: number) => Run | null): Promise<Run | null> {
  return inTurn(async () => {
    const run = savedRun.get();
    const now = Date.now();
    const next = run && transition(withSteadyClock(run, now), now);
    if (next !== run) await savedRun.set(next);
    return next;
  });
}

/** Begins a run. A finished one that was never saved is saved in the same transaction. */
export function beginRun(
  setup: Setup,
  { waterTemp = null, placeId = null, remember = true }: BeginOptions = {},
): Promise<BeginResult> {
  return inTurn(async () => {
    const invalid = invalidField(setup);
    if (invalid) throw new RangeError(`${invalid} cannot be ${setup[invalid]}`);
    const unsaved = savedRun.get();
    if (unsaved && unsaved.status !== 'finished') return 'under_way';
    if (unsaved && needsLateAnswer(unsaved)) return 'needs_late_answer';

    const now = Date.now();
    const details = { id: randomUUID(), profileId: activeProfileId(), waterTemp, placeId };
    const run = newRun(setup, details, now);
    await savedRun.set(run, async (tx) => {
      if (unsaved) await writeSessions(tx, [sessionOf(unsaved, now)], unsaved.profileId);
    });
    if (remember) await rememberSetup(setup);
    return 'begun';
  });
}

export const pauseRun = (): Promise<Run | null> => change(pause);
export const resumeRun = (): Promise<Run | null> => change(resume);
export const goToNextPhase = (): Promise<Run | null> => change(nextPhase);
/** Resolves to `null` during the lead-in, which leaves nothing to save. */
export const finishRun = (): Promise<Run | null> => change(finish);
export const undoFinish = (): Promise<Run | null> => change(reopen);
export const discardRun = (): Promise<Run | null> => change(() => null);

export function answerLateFinish(answer: LateAnswer): Promise<Run | null> {
  return change((run) => withLateAnswer(run, answer));
}

/** Gives a run that was begun with no account to this profile, so that it is not saved out of sight. */
export function adoptRun(profileId: number): Promise<Run | null> {
  return change((run) => (run.profileId === LOCAL_PROFILE_ID ? { ...run, profileId } : run));
}

/** Saves how far the run has come, so that no change of the clock can take it back. */
export const saveProgress = (): Promise<Run | null> => change(markReached);

/** Saves the form's session for the run's owner, and clears its run in the same transaction. */
export function saveRunAsSession(session: Session): Promise<void> {
  return inTurn(async () => {
    const run = savedRun.get();
    const isItsRun = run?.id === session.id;
    const owner = isItsRun ? run.profileId : activeProfileId();
    await savedRun.set(isItsRun ? null : run, (tx) => writeSessions(tx, [session], owner));
  });
}
