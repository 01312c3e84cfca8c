import {
  deleteRecordsByTimeRange,
  deleteRecordsByUuids,
  DeviceType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore } from './types';

const recordType = 'ExerciseSession';

/** Every other call rejects until `initialize` has made the client. */
async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

export const healthStore: HealthStore | null = {
  isAvailable,

  async mayWrite() {
    const granted = (await isAvailable()) ? await getGrantedPermissions() : [];
    return granted.some(
      (permission) => permission.accessType === 'write' && permission.recordType === recordType,
    );
  },

  async askToWrite() {
    await requestPermission([{ accessType: 'write', recordType }]);
  },

  async write({ id, title, start, end, isRace }) {
    await insertRecords([
      {
        recordType,
        title,
        exerciseType: isRace ? ExerciseType.BOOT_CAMP : ExerciseType.CALISTHENICS,
        startTime: start.toISOString(),
        endTime: end.toISOString(),
        metadata: {
          clientRecordId: id,
          // Only a higher version replaces a record.
          clientRecordVersion: Date.now(),
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
          device: { type: DeviceType.TYPE_PHONE },
        },
      },
    ]);
  },

  remove: (id) => deleteRecordsByUuids(recordType, [], [id]),

  // Health Connect limits a deletion to the caller's own records.
  removeAll: () =>
    deleteRecordsByTimeRange(recordType, { operator: 'after', startTime: new Date(0).toISOString() }),
};
