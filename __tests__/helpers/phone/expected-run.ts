import type { Setup } from '@/core/timer/setup';

type Stretch = { phase: 'heat' | 'cold' | null; lengthMs: number; spentMs: number };
export type ExpectedCue = { sound: string; at: number; nextTapAt: number; stoppedAt: number };

/**
 * What a person with a stopwatch would expect of a run. It shares no code with the app, and knows
 * nothing of locking or killing. Stretches must be long enough that no cues merge.
 */
export function expectedRun(setup: Setup) {
  const stretch = (phase, seconds) => ({ phase, lengthMs: seconds * 1000, spentMs: 0 });
  const round = [
    stretch('heat', setup.heatSec),
    stretch(null, setup.changeoverSec),
    stretch('cold', setup.coldSec),
    stretch(null, setup.changeoverSec),
  ];
  const stays =
    setup.activity === 'contrast'
      ? Array.from({ length: setup.rounds }, () => round)
          .flat()
          .slice(0, -1)
      : [stretch(setup.activity === 'sauna' ? 'heat' : 'cold', setup.targetSec)];
  const stretches: Stretch[] = [stretch(null, setup.leadInSec), ...stays]
    .filter(({ lengthMs }) => lengthMs > 0)
    .map((each) => ({ ...each }));

  const cues: ExpectedCue[] = [];
  const last = stretches.at(-1)!;
  const graceMs =
    last.phase === 'heat' ? 300_000 : Math.max(60, Math.floor(last.lengthMs / 2000)) * 1000;
  let index = 0;
  let running = true;
  let time = 0;

  function marks(): [number, string][] {
    const { phase, lengthMs } = stretches[index];
    if (!phase) return [[lengthMs, 'start']];
    const halfway: [number, string] = [lengthMs / 2, 'halfway'];
    if (stretches[index] !== last) {
      return [halfway, [lengthMs, phase === 'heat' ? 'to_cold' : 'to_heat']];
    }
    return [halfway, [lengthMs, 'times_up'], [lengthMs + graceMs, 'still_running']];
  }

  const nextMark = () => marks().find(([ms]) => ms > stretches[index].spentMs);

  function advanceTo(target: number) {
    while (running && time < target) {
      const current = stretches[index];
      const [markMs, sound] = nextMark() ?? [Infinity, ''];
      const stepMs = Math.min(target - time, markMs - current.spentMs);
      time += stepMs;
      current.spentMs += stepMs;
      if (current.spentMs === markMs) {
        cues.push({ sound, at: time, nextTapAt: Infinity, stoppedAt: Infinity });
      }
      if (current !== last && current.spentMs === current.lengthMs) index += 1;
    }
    time = target;
  }

  function note(field: 'nextTapAt' | 'stoppedAt') {
    for (const cue of cues) cue[field] = Math.min(cue[field], time);
  }

  return {
    cues,
    advanceTo,
    msToNextCue: () => (running && nextMark() ? nextMark()![0] - stretches[index].spentMs : 0),
    isInLeadIn: () => index === 0 && stretches[0].phase === null,
    stop() {
      note('nextTapAt');
      note('stoppedAt');
      running = false;
    },
    resume() {
      running = true;
    },
    nextPhase() {
      if (stretches[index] === last) return;
      note('nextTapAt');
      index += 1;
      running = true;
    },
    isLate: () => Math.floor(last.spentMs / 1000) * 1000 > last.lengthMs + graceMs,
    /** Whole seconds in each stay, with or without the overtime. */
    stays: (withOvertime: boolean) =>
      stretches
        .filter(({ phase }) => phase)
        .map(({ phase, lengthMs, spentMs }) => ({
          phase,
          durationSec: Math.floor((withOvertime ? spentMs : Math.min(spentMs, lengthMs)) / 1000),
        }))
        .filter(({ durationSec }) => durationSec > 0),
  };
}
