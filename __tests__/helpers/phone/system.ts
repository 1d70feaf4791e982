/** What the user can change in the phone's settings, and how well the phone behaves. */
const defaultSettings = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined' | 'provisional',
  /** What the user says when asked. */
  allowsWhenAsked: true,
  /** iOS */
  allowsSound: true,
  silentSwitch: false,
  focus: false,
  /** Android. The filter is 1 for off, 2 priority only, 3 total silence and 4 alarms only. */
  notificationsEnabled: true,
  exactAlarms: true,
  interruptionFilter: 1,
  /** How long a call takes to reach the system, and a clip to start. Needs the phone's own clock. */
  callMs: 0,
  audioStartMs: 0,
  /** Calls whose names match are refused. */
  failingCalls: null as RegExp | null,
  audioFails: false,
});

/** What dies with the app. */
export const newProcess = () => ({
  appStateListeners: new Set<(state: string) => void>(),
  tapListeners: new Set<(response: unknown) => void>(),
  handler: null as any,
  lastTap: null as any,
  players: new Set<any>(),
  audioMode: {} as any,
});

const newSystem = () => ({
  os: 'ios' as 'ios' | 'android',
  settings: defaultSettings(),
  appState: 'active',
  leftFrontAt: 0,
  process: newProcess() as ReturnType<typeof newProcess> | null,
  events: [] as any[],
  /** The sum of the changes made to the clock. */
  clockShiftMs: 0,
  pending: new Map<string, any>(),
  presented: new Map<string, any>(),
  channels: new Map<string, any>(),
  categories: new Map<string, any[]>(),
  tasks: new Set<string>(),
  heard: [] as { sound: string; at: number; by: 'app' | 'system' }[],
  haptics: [] as string[],
  calls: [] as string[],
});

// On the global object, so that it outlives jest.resetModules() as a phone outlives its apps.
export const system: ReturnType<typeof newSystem> = ((globalThis as any).rimePhone ??= newSystem());

export function resetSystem() {
  Object.assign(system, newSystem());
}

/** Notes a sound by its cue's kind, at the true time whatever the clock has been set to. */
export function hear(file: string, by: 'app' | 'system', at = Date.now()) {
  const sound = file.replace(/^cue_|\.wav$/g, '');
  system.heard.push({ sound, by, at: at - system.clockShiftMs });
}
