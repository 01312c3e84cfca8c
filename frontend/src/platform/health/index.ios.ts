import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  currentAppSource,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import type { HealthStore } from './types';

async function remove(id: string): Promise<void> {
  const metadata = {
    withMetadataKey: 'HKExternalUUID',
    operatorType: ComparisonPredicateOperator.equalTo,
    value: id,
  };
  await deleteObjects(WorkoutTypeIdentifier, { metadata });
}

export const healthStore: HealthStore | null = {
  isAvailable: async () => isHealthDataAvailable(),

  mayWrite: async () =>
    isHealthDataAvailable() &&
    authorizationStatusFor(WorkoutTypeIdentifier) === AuthorizationStatus.sharingAuthorized,

  async askToWrite() {
    await requestAuthorization({ toShare: [WorkoutTypeIdentifier] });
  },

  async write({ id, start, end, isRace }) {
    // A killed app may have written it already. HealthKit can report finding nothing as an error.
    await remove(id).catch(() => undefined);
    const activity = isRace
      ? WorkoutActivityType.crossTraining
      : WorkoutActivityType.functionalStrengthTraining;
    await saveWorkoutSample(activity, [], start, end, undefined, { HKExternalUUID: id });
  },

  remove,

  async removeAll() {
    await deleteObjects(WorkoutTypeIdentifier, { sources: [currentAppSource()] });
  },
};
