import { create } from 'zustand';

import { createSerialQueue } from '@/core/serial';
import { causeOf } from '@/lib/notices/notices';
import { ID_PREFIX } from '@/lib/notifications/notification-service';
import { notifications } from '@/lib/notifications/notifications';

import { isClaimed } from './claims';
import { plannedCues, type PlannedCue } from './planned-cues';
import { usesSessionSound } from './session-sound';

/** Re-arming a cue this close to its time could lose it or sound it twice. */
const IMMINENT_MS = 2000;
/** With the session sound the app plays each cue, and its notification stands this far behind. */
const BACKSTOP_MS = 3000;

/** Why the system's schedule does not match the run, or `null` when it does. */
export const useSchedulingFailure = create<{ cause: string | null }>(() => ({ cause: null }));

const inTurn = createSerialQueue();
/** Ids that the system is known to have had, including those that it has since delivered. */
const handedOver = new Set<string>();

function needsArming(cue: PlannedCue, now: number): boolean {
  if (isClaimed(cue)) return false;
  // Being listed proves nothing: the alarm may be inexact, or dead after a force stop.
  if (cue.dueAt - now > IMMINENT_MS) return true;
  // A cue that was a moment away at Resume can fall due before it gets here.
  const isStillOwed = cue.dueAt > now || now - cue.plannedAt < IMMINENT_MS;
  return isStillOwed && !handedOver.has(cue.id);
}

async function arm({ id, kind, dueAt, title, body }: PlannedCue): Promise<void> {
  const at = dueAt + (usesSessionSound() ? BACKSTOP_MS : 0);
  await notifications.schedule(at, title, { id, kind, body });
  handedOver.add(id);
}

function isStale(id: string, cues: PlannedCue[]): boolean {
  return id.startsWith(ID_PREFIX.cue) && !cues.some((cue) => cue.id === id);
}

async function matchSchedule(): Promise<void> {
  const pending = (await notifications.pendingIds()).filter((id) => id.startsWith(ID_PREFIX.cue));
  pending.forEach((id) => handedOver.add(id));
  const cues = plannedCues();
  const stale = pending.filter((id) => isStale(id, cues));
  // Cancelling comes first, to stay within the 64 that iOS keeps. One failure stops nothing else.
  const cancelled = await Promise.allSettled(stale.map((id) => notifications.cancel(id)));
  const armed = await Promise.allSettled(
    cues.filter((cue) => needsArming(cue, Date.now())).map(arm),
  );
  const failure = [...armed, ...cancelled].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Makes the system's schedule match the saved run. A failure is stored for the screen, not thrown. */
export async function reconcileCues(): Promise<void> {
  await inTurn(matchSchedule).then(
    () => useSchedulingFailure.setState({ cause: null }),
    (error: unknown) => useSchedulingFailure.setState({ cause: causeOf(error) }),
  );
  // Out of turn and with no warning, since a cue left in the tray must delay or silence nothing.
  await notifications.dismiss((id) => isStale(id, plannedCues())).catch(() => undefined);
}
