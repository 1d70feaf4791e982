import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthStore } from './health-store';

const WRITING = { accessType: 'write', recordType: 'ExerciseSession' } as const;
const { recordType } = WRITING;

/** Every call but `getSdkStatus` is rejected until the client exists. */
async function connected<Result>(call: () => Promise<Result>): Promise<Result> {
  await initialize();
  return call();
}

function includesWriting(granted: { accessType: string; recordType: string }[]): boolean {
  return granted.some((each) => each.accessType === 'write' && each.recordType === recordType);
}

/** Health Connect. */
export const systemHealth: HealthStore = {
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
  askToWrite: () => connected(() => requestPermission([WRITING])).then(includesWriting),
  mayWrite: () => connected(getGrantedPermissions).then(includesWriting),
  async write({ id, title, start, end }) {
    await connected(() =>
      insertRecords([
        {
          recordType,
          exerciseType: ExerciseType.OTHER_WORKOUT,
          title,
          startTime: start.toISOString(),
          endTime: end.toISOString(),
          // A higher version replaces the record that has the same client id.
          metadata: { clientRecordId: id, clientRecordVersion: Date.now() },
        },
      ]),
    );
  },
  remove: (id) => connected(() => deleteRecordsByUuids(recordType, [], [id])),
};
