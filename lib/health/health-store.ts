/** All that leaves the app: no note, place, feeling or temperature. */
export type Workout = { id: string; title: string; start: Date; end: Date };

/** The phone's health data store, for writing only. */
export type HealthStore = {
  isAvailable: () => Promise<boolean>;
  /** Shows the system's question if it is still open, and tells whether the app may write. */
  askToWrite: () => Promise<boolean>;
  mayWrite: () => Promise<boolean>;
  /** Replaces any workout with the same id. */
  write: (workout: Workout) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

/** A store in memory, for tests and for a device that has none. */
export function createLocalHealthStore(
  isAvailable: boolean,
): HealthStore & { workouts: Map<string, Workout> } {
  const workouts = new Map<string, Workout>();
  const answer = async (): Promise<boolean> => isAvailable;
  return {
    workouts,
    isAvailable: answer,
    askToWrite: answer,
    mayWrite: answer,
    write: async (workout) => void workouts.set(workout.id, workout),
    remove: async (id) => void workouts.delete(id),
  };
}
