import { runDraftSchema, type Run, type RunDraft, type RunStop } from '../contract/race';
import { isOwnExercise } from '../exercises/ids';
import { distanceM, type LatLon } from '../stations/geo';

/** The straight line from each stop to the next. */
export function legLengthsM(stops: readonly LatLon[]): number[] {
  return stops.slice(1).map((stop, index) => distanceM(stops[index] ?? stop, stop));
}

export function courseDistanceM(stops: readonly LatLon[]): number {
  return Math.round(sum(legLengthsM(stops)));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Equal for two lists of stops exactly when times on them can be compared. Names do not matter. */
export function courseKey(stops: readonly RunStop[]): string {
  return stops
    .map(({ lat, lon, targets }) =>
      [lat.toFixed(6), lon.toFixed(6), ...targets.map((each) => `${each.exerciseId}=${each.target}`)].join(),
    )
    .join(';');
}

/** What a new course must meet. Stored runs are not held to it, so that each still opens. */
export const raceableDraftSchema = runDraftSchema
  .refine(({ stops }) => stops.length < 2 || courseDistanceM(stops) > 0, {
    path: ['stops'],
    message: 'These stops are all in one place. Add one to run to',
  })
  .refine(
    ({ stops }) => !stops.some(({ targets }) => targets.some((each) => isOwnExercise(each.exerciseId))),
    {
      path: ['stops'],
      message: 'A run takes only exercises from the library',
    },
  );

/** A run from its draft, with the stops numbered and measured. */
export function buildRun(draft: RunDraft, identity: Pick<Run, 'id' | 'ownerId' | 'createdAt'>): Run {
  return {
    id: identity.id,
    ownerId: identity.ownerId,
    title: draft.title,
    visibility: draft.visibility,
    stops: draft.stops.map((stop, order) => ({ ...stop, order })),
    distanceM: courseDistanceM(draft.stops),
    createdAt: identity.createdAt,
    deletedAt: null,
    locked: false,
  };
}
