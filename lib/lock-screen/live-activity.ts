import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { color, kindTone } from '@/constants/theme';
import { formatDuration } from '@/core/duration';
import { kindOf } from '@/core/sessions/session';
import { timeOf, type Run } from '@/core/timer/run';
import { stageAt } from '@/core/timer/stages';
import { t } from '@/lib/i18n/i18n';

import type { LockScreen } from './follow-run';
import { liveActivityLayout, type LiveActivityProps } from './live-activity-layout';
import { summaryOf } from './summary';

const TIMER_LINK = 'rime://timer';
const SYMBOLS = {
  cold: 'snowflake',
  heat: 'flame.fill',
  contrast: 'arrow.left.arrow.right',
} as const;
/** The user has turned Live Activities off in Settings, or has just swiped this one away. */
const DECLINED = ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_LIVE_ACTIVITY_NOT_FOUND'];

const activities = createLiveActivity('Timer', liveActivityLayout);

/** The countdown to time's up. It holds still through a lead-in, which is not counted. */
function clockOf(run: Run): LiveActivityProps['clock'] {
  const first = stageAt(run.stages, 0);
  const fromMs = first.kind === 'lead_in' ? first.toMs : 0;
  const { toMs } = stageAt(run.stages, Infinity);
  if (run.status === 'running') return { from: timeOf(run, fromMs), to: timeOf(run, toMs) };
  const leftMs = Math.max(0, toMs - Math.max(fromMs, run.ranMs));
  return formatDuration(Math.ceil(leftMs / 1000));
}

function propsOf(run: Run): LiveActivityProps {
  const kind = kindOf(run.activity);
  return {
    ...summaryOf(run),
    timeIsUp: t('lockScreen.timeIsUp'),
    symbol: run.status === 'paused' ? 'pause.fill' : SYMBOLS[kind],
    ground: kindTone[kind].solid,
    ink: color.onSolid,
    clock: clockOf(run),
  };
}

async function show(run: Run): Promise<void> {
  const props = propsOf(run);
  // The system draws the layout again when it goes stale, which is how it says "time's up" by itself.
  const staleDate = typeof props.clock === 'string' ? undefined : new Date(props.clock.to);
  const [current] = activities.getInstances();
  if (current) await current.update(props, staleDate);
  // iOS lets only an app in front start one.
  else if (AppState.currentState !== 'background') activities.start(props, TIMER_LINK, staleDate);
}

async function clear(): Promise<void> {
  await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
}

function unlessDeclined(error: { code?: string }): void {
  if (!DECLINED.includes(error.code ?? '')) throw error;
}

export const liveActivity: LockScreen = {
  show: (run) => show(run).catch(unlessDeclined),
  clear: () => clear().catch(unlessDeclined),
};
