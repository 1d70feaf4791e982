import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailableAsync,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import type { HealthStore } from './health-store';

const WORKOUTS = 'HKWorkoutTypeIdentifier';

async function mayWrite(): Promise<boolean> {
  return authorizationStatusFor(WORKOUTS) === AuthorizationStatus.sharingAuthorized;
}

/** Apple Health. Android and the web have twins. */
export const systemHealth: HealthStore = {
  isAvailable: () => isHealthDataAvailableAsync(),
  mayWrite,
  async askToWrite() {
    // Its result says only that the question was put, not what the answer was.
    await requestAuthorization({ toShare: [WORKOUTS] });
    return mayWrite();
  },
  async write({ id, title, start, end }) {
    await saveWorkoutSample(WorkoutActivityType.preparationAndRecovery, [], start, end, undefined, {
      // A higher version replaces the workout that has the same identifier.
      HKSyncIdentifier: id,
      HKSyncVersion: Date.now(),
      HKWorkoutBrandName: title,
    });
  },
  async remove(id) {
    // With no operator it tests for equality. With no value it would match every workout of ours.
    await deleteObjects(WORKOUTS, { metadata: { withMetadataKey: 'HKSyncIdentifier', value: id } });
  },
};
