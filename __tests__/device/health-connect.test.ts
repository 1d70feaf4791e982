import { systemHealth } from '@/lib/health/system-health.android';

const WRITING = { accessType: 'write', recordType: 'ExerciseSession' };
let mockPhone;

/** After HealthConnectManager.kt, which rejects calls until it is initialised. */
jest.mock('react-native-health-connect', () => {
  const call =
    (name, answer = () => undefined) =>
    async (...args) => {
      if (!mockPhone.initialised) throw new Error('Health Connect client is not initialized');
      mockPhone.calls.push([name, ...args]);
      return answer();
    };
  return {
    ...jest.requireActual('../../node_modules/react-native-health-connect/src/constants'),
    getSdkStatus: async () => mockPhone.status,
    initialize: async () => (mockPhone.initialised = true),
    requestPermission: call('ask', () => mockPhone.granted),
    getGrantedPermissions: call('granted', () => mockPhone.granted),
    insertRecords: call('insert'),
    deleteRecordsByUuids: call('delete'),
  };
});

beforeEach(() => {
  mockPhone = { status: 3, granted: [], calls: [] };
});

test.each([
  [1, false],
  [2, false],
  [3, true],
])('SDK status %i is available: %s', async (status, isAvailable) => {
  mockPhone.status = status;
  expect(await systemHealth.isAvailable()).toBe(isAvailable);
});

test('it asks only to write exercise, and reads the answer', async () => {
  expect(await systemHealth.askToWrite()).toBe(false);
  expect(mockPhone.calls).toEqual([['ask', [WRITING]]]);
  mockPhone.granted = [{ ...WRITING, accessType: 'read' }];
  expect(await systemHealth.mayWrite()).toBe(false);
  mockPhone.granted = [WRITING];
  expect(await systemHealth.mayWrite()).toBe(true);
});

test("a workout is written and removed by the session's id, as the client's id", async () => {
  const [start, end] = [new Date('2027-01-06T07:00'), new Date('2027-01-06T07:03')];
  await systemHealth.write({ id: 'abc', title: 'Ice bath', start, end });
  await systemHealth.remove('abc');
  const record = {
    recordType: 'ExerciseSession',
    exerciseType: 0,
    title: 'Ice bath',
    startTime: '2027-01-06T06:00:00.000Z',
    endTime: '2027-01-06T06:03:00.000Z',
    metadata: { clientRecordId: 'abc', clientRecordVersion: expect.any(Number) },
  };
  expect(mockPhone.calls).toEqual([
    ['insert', [record]],
    ['delete', 'ExerciseSession', [], ['abc']],
  ]);
});
