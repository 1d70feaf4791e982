// On the global object, so that the system's side outlives jest.resetModules(), as it does a kill.
const system = ((globalThis as any).rimeDevice ??= { health: {}, watch: {} });

/** Apple Health: its settings, and what it holds. */
export const appleHealth = system.health;
/** WatchConnectivity: what it has queued, and who listens. */
export const appleWatch = system.watch;

function reset() {
  Object.assign(appleHealth, {
    isAvailable: true,
    userAllows: true,
    isAuthorized: false,
    asked: [],
    workouts: [],
    saves: 0,
    refuses: () => false,
  });
  Object.assign(appleWatch, { hasApp: false, queued: [], listener: null });
}
beforeEach(reset);

/** After the library's CoreModule.swift and WorkoutsModule.swift, and Apple's sync identifiers. */
jest.mock('@kingstinct/react-native-healthkit', () => {
  const { health } = (globalThis as any).rimeDevice;
  return {
    AuthorizationStatus: { sharingDenied: 1, sharingAuthorized: 2 },
    WorkoutActivityType: { preparationAndRecovery: 33 },
    isHealthDataAvailableAsync: async () => health.isAvailable,
    authorizationStatusFor: () => (health.isAuthorized ? 2 : 1),
    async requestAuthorization(request) {
      health.asked.push(request);
      health.isAuthorized = health.userAllows;
      return true;
    },
    async saveWorkoutSample(type, _quantities, start, end, _totals, metadata) {
      if (!health.isAuthorized || health.refuses(metadata)) throw new Error('Store is locked');
      const id = metadata.HKSyncIdentifier;
      const held = health.workouts.find((each) => each.metadata.HKSyncIdentifier === id);
      health.saves += 1;
      if (held?.metadata.HKSyncVersion >= metadata.HKSyncVersion) return;
      health.workouts = health.workouts.filter((each) => each !== held);
      health.workouts.push({ type, start, end, metadata });
    },
    async deleteObjects(_type, { metadata: { withMetadataKey, value } }) {
      health.workouts = health.workouts.filter(
        ({ metadata }) => value !== undefined && metadata[withMetadataKey] !== value,
      );
    },
  };
});

/** After the library's subscriptions.ts: what was queued arrives as one list, a moment later. */
jest.mock('react-native-watch-connectivity', () => {
  const { watch } = (globalThis as any).rimeDevice;
  return {
    getIsWatchAppInstalled: async () => watch.hasApp,
    watchEvents: {
      on(event, listener) {
        if (event !== 'user-info') throw new Error(`The watch sends no ${event}`);
        watch.listener = listener;
        Promise.resolve().then(() => watch.queued.length && listener(watch.queued.splice(0)));
        return () => (watch.listener = null);
      },
    },
  };
});
