import type { Run } from '@/core/timer/run';
import { deviceValue } from '@/lib/storage/device-value';

/** The one run, from Begin until it is saved or discarded. Only run-actions.ts sets it. */
export const savedRun = deviceValue<Run | null>('run', null);
