import type { Activity } from '@/core/sessions/session';
import { defaultSetup, type Setup } from '@/core/timer/setup';
import { deviceValue } from '@/lib/storage/device-value';

const lastSetups = deviceValue<Partial<Record<Activity, Setup>>>('timerSetups', {});

/** The setup that the activity was last begun with. */
export function rememberedSetup(activity: Activity): Setup {
  return lastSetups.get()[activity] ?? defaultSetup(activity);
}

export function rememberSetup(setup: Setup): Promise<void> {
  return lastSetups.set({ ...lastSetups.get(), [setup.activity]: setup });
}
