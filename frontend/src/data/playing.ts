import type { Workout } from '@ows/core/contract/workout';
import type { EquipmentId } from '@ows/core/stations/equipment';
import type { Routine } from '@ows/core/workouts/routine';
import { router } from 'expo-router';
import { create } from 'zustand';

export interface PlayRequest extends Pick<Workout, 'planDay'> {
  /** Played as it is, so adapt it to the place first. */
  routine: Routine;
  stationId?: string | null;
  /** What swaps may use. Unless given, the station's working pieces, or anything. */
  equipment?: readonly EquipmentId[] | null;
}

/** In the player's address, in place of a routine's id: the workout that was just asked for or is under way. */
export const CURRENT = 'current';
/** The collection that holds a workout under way. */
export const PLAYS = 'plays';

/** Waits here until the player takes it. */
export const usePlayRequest = create<PlayRequest | { joins: Workout } | null>(() => null);

/** Plays a workout that is stored nowhere. */
export function playWorkout(request: PlayRequest): void {
  usePlayRequest.setState(request, true);
  router.navigate(`/play/${CURRENT}`);
}

/** Adds a set to a saved workout, and comes back to this screen. */
export function playAnotherSet(joins: Workout): void {
  usePlayRequest.setState({ joins }, true);
  router.navigate(`/play/${CURRENT}`);
}
