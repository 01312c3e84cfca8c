import { attemptSummarySchema, runSchema } from '../contract/race';
import { savedStationSchema } from '../contract/savedStation';
import { stationSchema } from '../contract/station';
import { workoutSchema } from '../contract/workout';
import { ownRoutineSchema } from '../workouts/routine';
import type { RecordFormat } from './format';

/** Format 1 did not note where a workout was done. */
const addUnknownOffset = (workout: object): Record<string, unknown> => ({
  utcOffsetMinutes: null,
  ...workout,
});

/** What an athlete makes. A kind's name is in storage keys and exports, so it never changes. */
export const RECORD_KINDS = {
  workouts: { schema: workoutSchema, migrations: [addUnknownOffset] },
  routines: { schema: ownRoutineSchema },
  spots: { schema: stationSchema },
  'saved-stations': { schema: savedStationSchema },
  runs: { schema: runSchema },
  attempts: { schema: attemptSummarySchema },
} satisfies Record<string, RecordFormat<{ id: string }>>;
