import * as z from 'zod';
import { notYetSchema } from '../contract/notYet';
import { attemptSummarySchema, runSchema } from '../contract/race';
import { savedStationSchema } from '../contract/savedStation';
import { settingsSchema } from '../contract/settings';
import { stationSchema } from '../contract/station';
import { workoutSchema } from '../contract/workout';
import { ownExerciseSchema } from '../exercises/own';
import { planSchema } from '../plans/plan';
import { ownRoutineSchema, stepsIntoBlock } from '../workouts/routine';
import type { RecordFormat } from './format';

/** Format 1 did not note where a workout was done. */
const addUnknownOffset = (workout: object): Record<string, unknown> => ({
  utcOffsetMinutes: null,
  ...workout,
});

/** The settings that follow an athlete from device to device. */
const preferencesSchema = settingsSchema
  .pick({ units: true, level: true })
  .extend({ id: z.literal('training') });

/** What an athlete makes. A kind's name is in storage keys and exports, so it never changes. */
export const RECORD_KINDS = {
  workouts: { schema: workoutSchema, migrations: [addUnknownOffset] },
  routines: { schema: ownRoutineSchema, migrations: [stepsIntoBlock] },
  exercises: { schema: ownExerciseSchema },
  'not-yet': { schema: notYetSchema },
  plans: { schema: planSchema },
  spots: { schema: stationSchema },
  'saved-stations': { schema: savedStationSchema },
  preferences: { schema: preferencesSchema },
  runs: { schema: runSchema },
  attempts: { schema: attemptSummarySchema },
} satisfies Record<string, RecordFormat<{ id: string }>>;
