import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { positionAt, type Run } from '@/core/timer/run';
import { viewOf, type RunView } from '@/core/timer/run-view';
import { attempt } from '@/lib/notices/notices';

import { withSteadyClock } from './clock-watch';
import { saveProgress } from './run-actions';
import { savedRun } from './run-store';

const listeners = new Set<() => void>();
let shown: { run: Run; view: RunView } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let stopWatching: (() => void) | undefined;

function look(run: Run): RunView {
  const now = Date.now();
  shown = { run, view: viewOf(withSteadyClock(run, now), now) };
  return shown.view;
}

/** The saved run as of the last tick. It is the same object until the next one. */
export function currentRunView(): RunView | null {
  const run = savedRun.get();
  if (!run) return null;
  return shown?.run === run ? shown.view : look(run);
}

function tick(): void {
  clearTimeout(timer);
  // `inactive` still shows the app, behind a system dialog or in the app switcher.
  if (AppState.currentState === 'background') return;
  const run = savedRun.get();
  if (run?.status === 'running') {
    const now = Date.now();
    const steady = withSteadyClock(run, now);
    if (steady !== run) void attempt(saveProgress);
    timer = setTimeout(tick, 1000 - (positionAt(steady, now) % 1000));
  }
  shown = undefined;
  listeners.forEach((listener) => listener());
}

function watch(): () => void {
  const unsubscribe = savedRun.subscribe(tick);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') void attempt(saveProgress);
    tick();
  });
  tick();
  return () => {
    unsubscribe();
    appState.remove();
    clearTimeout(timer);
    shown = undefined;
  };
}

/** Calls `listener` on each of the run's seconds and at each change, while the app is in front. */
export function onRunTick(listener: () => void): () => void {
  stopWatching ??= watch();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopWatching?.();
    stopWatching = undefined;
  };
}

/** Redraws once a second: call it in the clock, not in the screen around it. */
export function useRunView(): RunView | null {
  return useSyncExternalStore(onRunTick, currentRunView);
}

/** One plain value from the view, such as the phase. Redraws only when that value changes. */
export function useRunValue<Value extends string | number | boolean | null>(
  pick: (view: RunView) => Value,
): Value | undefined {
  return useSyncExternalStore(onRunTick, () => {
    const view = currentRunView();
    return view ? pick(view) : undefined;
  });
}
